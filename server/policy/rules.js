import { RE2JS } from "re2js";
import { invalid } from "../platform/errors.js";
import { fieldReader, toNumber } from "./ruleFields.js";
import { cutText, foldText } from "./text.js";

/** Matching costs the text's length times a pattern's compiled size. */
const PATTERNS_MAX_SIZE = 5000;
const QUOTED_VALUE_MAX_CHARS = 60;

const OP_WORDS = {
  contains: "contains",
  notContains: "does not contain",
  equals: "is",
  notEquals: "is not",
  matches: "matches",
  gt: "is above",
  lt: "is below",
};

const compilePattern = (value) =>
  RE2JS.compile(String(value), RE2JS.CASE_INSENSITIVE);

function compileTest({ op, value }) {
  if (op === "matches") {
    const pattern = compilePattern(value);
    return ({ text }) => pattern.test(text);
  }
  const wanted = foldText(String(value));
  const bound = toNumber(value);
  return {
    contains: ({ folded }) => folded.includes(wanted),
    notContains: ({ folded }) => !folded.includes(wanted),
    equals: ({ folded }) => folded === wanted,
    notEquals: ({ folded }) => folded !== wanted,
    gt: ({ folded }) => toNumber(folded) > bound,
    lt: ({ folded }) => toNumber(folded) < bound,
  }[op];
}

function nameRule({ when }, index) {
  const conditions = when.map(
    ({ field, op, value }) =>
      `${field} ${OP_WORDS[op]} ${cutText(String(value), QUOTED_VALUE_MAX_CHARS) || "empty"}`,
  );
  return `Rule ${index + 1} (${conditions.join(" and ") || "always"})`;
}

/** A function from a send to the first rule that holds for it, if any. */
export function compileRules(rules) {
  const compiled = rules
    .map((rule, index) => ({
      enabled: rule.enabled !== false,
      name: nameRule(rule, index),
      effects: rule.then,
      conditions: rule.when.map((condition) => ({
        field: condition.field,
        test: compileTest(condition),
      })),
    }))
    .filter((rule) => rule.enabled);

  return (message, payload) => {
    const read = fieldReader(message, payload);
    const holds = ({ field, test }) => test(read(field));
    return compiled.find((rule) => rule.conditions.every(holds));
  };
}

/** Refuses rules that fit the schema but could never do what their author means. */
export function checkRules(rules) {
  let patternsSize = 0;

  function faultOf({ field, op, value }) {
    const text = foldText(String(value));
    if (op === "gt" || op === "lt") {
      return Number.isFinite(toNumber(value))
        ? null
        : `"${OP_WORDS[op]}" needs a number, such as 90 or 0.5`;
    }
    if (field === "critical" && text !== "true" && text !== "false")
      return "critical is either true or false";
    if (!text && op !== "equals" && op !== "notEquals")
      return `"${OP_WORDS[op]}" needs some text`;
    if (op !== "matches") return null;
    try {
      patternsSize += compilePattern(value).programSize();
    } catch (error) {
      return `the pattern cannot be used (${error.message})`;
    }
    return patternsSize > PATTERNS_MAX_SIZE
      ? "this pattern makes the source's patterns too large; use smaller repeat counts"
      : null;
  }

  rules.forEach((rule, index) => {
    rule.when.forEach((condition, place) => {
      const fault = faultOf(condition);
      if (fault)
        throw invalid(
          `Rule ${index + 1}: ${fault}.`,
          `rules[${index}].when[${place}].value`,
        );
    });
  });
}
