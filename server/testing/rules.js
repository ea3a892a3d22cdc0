/** A rule with one condition. */
export const ruleIf = (field, op, value, then) => ({
  when: [{ field, op, value }],
  then,
});

export const ifTitleHas = (text, then) =>
  ruleIf("title", "contains", text, then);
