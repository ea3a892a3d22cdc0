import { STATUS_CODES } from "node:http";

const expectedOf = ({ threshold }) => String(threshold ?? 200);

export const httpStatus = {
  version: 1,
  label: "Endpoint status",
  readsFailures: true,

  describe: (watch) => `It stops returning ${expectedOf(watch)}, or starts to`,

  read({ status, failure }, watch) {
    const value = failure ? "down" : String(status);
    const answer = failure
      ? `down (${failure})`
      : `${status} ${STATUS_CODES[status] ?? ""}`.trim();
    const expected = expectedOf(watch);
    const warning = `It does not return ${expected} now. You will be told when it does.`;
    return {
      value,
      state: { answer },
      excerpt: answer,
      warnings: value === expected ? [] : [warning],
    };
  },

  compare(baseline, reading, watch) {
    const changed = baseline.value !== reading.value;
    const [wasUp, isUp] = [baseline, reading].map(
      ({ value }) => value === expectedOf(watch),
    );
    if (wasUp === isUp) return { changed, message: null };
    // The query is left out of the title, since it may hold a token.
    const { host, pathname } = new URL(watch.targetUrl);
    const recovery = baseline.value === "404" ? "is live" : "is back up";
    return {
      changed,
      message: {
        title: `${host}${pathname.replace(/\/$/, "")} ${isUp ? recovery : "is down"}`,
        body: `${baseline.value} → ${reading.value}\nNow: ${reading.state.answer}`,
        url: watch.targetUrl,
      },
    };
  },
};
