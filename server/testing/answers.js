export const CHECKED_AT = Date.UTC(2026, 5, 15);

/** A fetched response, as a watch kind is given it. Objects are sent as JSON. */
export function answer(
  content,
  { status = 200, type = "", url = "https://example.org/a" } = {},
) {
  const isRaw = typeof content === "string" || Buffer.isBuffer(content);
  return {
    status,
    url,
    headers: { "content-type": isRaw ? type : "application/json" },
    body: Buffer.from(isRaw ? content : JSON.stringify(content)),
    at: CHECKED_AT,
  };
}

/** Gives `check(response)`, which keeps a baseline as a running watch does. */
export function checker(kind, watch = {}) {
  let baseline = null;
  return (response) => {
    const reading = kind.read(response, watch, baseline);
    if (reading.value === undefined) return reading;
    const outcome = baseline && kind.compare(baseline, reading, watch);
    baseline = JSON.parse(
      JSON.stringify({ value: reading.value, state: reading.state }),
    );
    return { ...reading, message: null, ...outcome };
  };
}
