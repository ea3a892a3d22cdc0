import { candidatesOn } from "../page/part/candidates.js";
import { findNumber } from "../page/part/number.js";
import {
  ambiguityWarnings,
  excerptOf,
  goneError,
  readOutline,
} from "../page/part/reading.js";
import { subjectOf } from "../page/part/subject.js";
import {
  compareThreshold,
  describeThreshold,
  plainDecimal,
  thresholdWarnings,
} from "./threshold.js";

function nameOf({ selector }) {
  if (subjectOf(selector) === "price") return "The price";
  return selector ? `The number for “${selector}”` : "The number";
}

function whyNotFound({ selector }, rivals) {
  if (subjectOf(selector) === "price") return "The page has no single price.";
  const place = selector ? ` for “${selector}”` : "";
  return rivals.length > 0
    ? `The page has several numbers${place}. Name the one to watch.`
    : `The page has no number${place}.`;
}

function readNumber(outline, watch, baseline) {
  const { amount, remember, rivals } = findNumber(
    outline,
    watch.selector,
    baseline?.state,
  );
  const reading = amount && {
    value: plainDecimal(amount.value),
    state: remember(),
    excerpt: excerptOf(outline, amount),
  };
  if (baseline) return reading ?? goneError(nameOf(watch), rivals, baseline);

  const candidates = candidatesOn(outline, {
    wanted: watch.selector,
    numeric: true,
    read: (selector) => findNumber(outline, selector).amount,
  });
  if (!reading) return { error: whyNotFound(watch, rivals), candidates };
  const warnings = [
    ...ambiguityWarnings(amount),
    ...thresholdWarnings(reading.value, watch),
  ];
  return { ...reading, warnings, candidates };
}

export const numberThreshold = {
  version: 1,
  label: "Number on a page",
  describe: (watch) => `${nameOf(watch)} ${describeThreshold(watch)}`,
  read: (response, watch, baseline) =>
    readOutline(response, watch, baseline, readNumber),
  compare(baseline, reading, watch) {
    const subject =
      subjectOf(watch.selector) === "price"
        ? "Price"
        : (watch.selector ?? "Number");
    return compareThreshold(baseline, reading, watch, subject);
  },
};
