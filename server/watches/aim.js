const AIM_FIELDS = [
  "kind",
  "targetUrl",
  "text",
  "direction",
  "selector",
  "jsonPath",
  "operator",
  "threshold",
];

/** A watch's target and condition: what its baseline depends on. */
export function aimOf(watch) {
  return {
    ...Object.fromEntries(AIM_FIELDS.map((field) => [field, watch[field]])),
    inclusive: watch.inclusive == null ? null : Boolean(watch.inclusive),
  };
}

/** A watch's row as its kind takes it. */
export function forKind(watch) {
  return {
    ...aimOf(watch),
    everyChange: Boolean(watch.everyChange),
    ignores: JSON.parse(watch.ignores ?? "[]"),
  };
}
