import { foldText } from "../../policy/text.js";

const DECIMAL = new Intl.NumberFormat("en", {
  useGrouping: false,
  maximumSignificantDigits: 21,
  signDisplay: "negative",
});

/** A number as a numeric watch stores it: no grouping and no exponent. */
export function plainDecimal(number) {
  return DECIMAL.format(number);
}

/** The condition as the rest of a sentence: "goes above 100". */
export function describeThreshold({ operator, threshold, inclusive, text }) {
  if (text != null) {
    return `${operator === "ne" ? "stops being" : "becomes"} “${text}”`;
  }
  if (threshold == null) {
    return { lt: "falls", gt: "rises" }[operator] ?? "changes";
  }
  const limit = plainDecimal(threshold);
  const wording = {
    lt: inclusive ? `falls to ${limit} or less` : `falls below ${limit}`,
    gt: inclusive ? `reaches ${limit} or more` : `goes above ${limit}`,
    eq: `becomes ${limit}`,
    ne: `stops being ${limit}`,
  };
  return wording[operator] ?? `crosses ${limit}`;
}

/** Warns when the watch has to come back over its threshold before it fires. */
export function thresholdWarnings(value, watch) {
  if (!hasLimit(watch) || !watch.operator || !meets(value, watch)) return [];
  return [
    `The value is ${value}, so the condition already holds. You will be told after it stops holding and then holds again.`,
  ];
}

/**
 * A numeric kind's `compare`. Both readings' values come from `plainDecimal`;
 * `subject` names the number in the message: "Price", "queue.depth".
 */
export function compareThreshold(baseline, reading, watch, subject) {
  const changed = baseline.value !== reading.value;
  if (!changed || !crosses(baseline.value, reading.value, watch)) {
    return { changed, message: null };
  }
  const change = `${baseline.value} → ${reading.value}`;
  return {
    changed,
    message: {
      title: `${subject}: ${change}`,
      body: `${change}. You asked to be told when it ${describeThreshold(watch)}.`,
      url: watch.targetUrl,
    },
  };
}

function hasLimit({ threshold, text }) {
  return threshold != null || text != null;
}

function crosses(before, after, watch) {
  const { operator } = watch;
  if (!hasLimit(watch)) {
    return !operator || meets(after, { operator, threshold: Number(before) });
  }
  const [held, holds] = [meets(before, watch), meets(after, watch)];
  return operator ? holds && !held : holds !== held;
}

function meets(value, { operator, threshold, inclusive, text }) {
  const number = Number(value);
  const equal =
    text == null ? number === threshold : foldText(value) === foldText(text);
  if (operator === "eq") return equal;
  if (operator === "ne") return !equal;
  if (equal) return Boolean(inclusive) || !operator;
  return operator === "lt" ? number < threshold : number > threshold;
}
