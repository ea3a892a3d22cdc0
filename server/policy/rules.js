import { createPatternSet } from "./patterns.js";
import { fieldReader, foldForRules, toNumber } from "./ruleFields.js";
import { cutText, literal } from "./text.js";

const QUOTED_VALUE_MAX_CHARS = 60;
const LETTER = String.raw`[\p{L}\p{N}]`;

export const OP_WORDS = {
  contains: "contains",
  notContains: "does not contain",
  equals: "is",
  notEquals: "is not",
  matches: "matches",
  gt: "is above",
  lt: "is below",
};

/** Spaces on both sides ask for whole words: " ok " is not in "token". */
function searchFor(wanted, written) {
  if (!/^\s.*\s$/s.test(written))
    return ({ folded }) => folded.includes(wanted);
  const words = new RegExp(
    `(?<!${LETTER})${literal(wanted)}(?!${LETTER})`,
    "u",
  );
  return ({ folded }) => words.test(folded);
}

function compileTest({ op, value: written }, patterns) {
  if (op === "matches") {
    const number = patterns.add(String(written));
    return (forms) =>
      (forms.matched ??= patterns.match(forms.text)).includes(number);
  }
  const wanted = foldForRules(String(written));
  const bound = toNumber(written);
  // The number 1.5 is "1.50", but the version "1.5" is not.
  const equals = ({ folded, value }) => folded === wanted || value === bound;
  const contains = searchFor(wanted, written);
  return {
    contains,
    notContains: (forms) => !contains(forms),
    equals,
    notEquals: (forms) => !equals(forms),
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

/**
 * Prepares a source's rules for many sends. `first(send)` gives the rule that
 * decides a send, if any, and `all(send)` every rule that holds for it.
 */
export function compileRules(rules) {
  const enabled = rules
    .map((rule, index) => ({ ...rule, index }))
    .filter((rule) => rule.enabled !== false);
  const fields = [
    ...new Set(enabled.flatMap(({ when }) => when.map(({ field }) => field))),
  ];
  const readers = fields.map(fieldReader);
  const patterns = fields.map(() => createPatternSet(fields.length));
  const compiled = enabled.map((rule) => ({
    index: rule.index,
    name: nameRule(rule, rule.index),
    effects: rule.then,
    conditions: rule.when.map((condition) => {
      const slot = fields.indexOf(condition.field);
      return { slot, test: compileTest(condition, patterns[slot]) };
    }),
  }));

  function holdsFor(send) {
    const known = [];
    const holds = ({ slot, test }) =>
      test((known[slot] ??= readers[slot](send)));
    return (rule) => rule.conditions.every(holds);
  }

  return {
    first: (send) => compiled.find(holdsFor(send)),
    all: (send) => compiled.filter(holdsFor(send)),
  };
}
