const TARGET = "https://example.org/stats";
const LINES = {
  target: TARGET,
  kind: "JSON field",
  condition: "depth goes above 100",
  interval: "Every 15 minutes",
  value: "7",
};

/** A watch as the server presents it. */
export const aWatch = (fields) => ({
  id: "w1",
  sentence: `depth on ${TARGET} goes above 100`,
  state: "active",
  kind: "json_threshold",
  targetUrl: TARGET,
  threshold: 100,
  intervalMin: 15,
  reach: "banner",
  ignores: [],
  preview: Object.entries(LINES).map(([name, text]) => ({
    name,
    text,
    missing: false,
  })),
  warnings: [],
  candidates: [],
  numeric: true,
  lastValue: "7",
  ...fields,
});

/** Hourly checks that read `values` in turn, newest first. Null is a failure. */
export const checksOf = (values) =>
  values
    .map((value, hour) => ({
      id: `c${hour}`,
      at: new Date(Date.UTC(2027, 0, 6, hour)).toISOString(),
      value,
      error: value === null ? "The site answered 503." : null,
      baseline: hour === 0,
      changed: false,
      ignored: [],
    }))
    .reverse();
