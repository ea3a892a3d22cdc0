import { candidatesOn } from "../page/part/candidates.js";
import { findPart, findUnstatedStock } from "../page/part/find.js";
import {
  aboutOf,
  excerptOf,
  goneError,
  readOutline,
} from "../page/part/reading.js";
import { subjectOf } from "../page/part/subject.js";
import { PART_TYPES } from "../page/part/types.js";

const STOCK_CONDITIONS = {
  appears: "It comes back in stock",
  disappears: "It goes out of stock",
};

function nameOf({ selector }) {
  const subject = subjectOf(selector);
  return subject ? `The ${subject}` : `“${selector}”`;
}

function whyNotFound({ selector }, rivals) {
  const subject = subjectOf(selector);
  if (subject === "price") return "The page has no single price.";
  if (subject === "stock")
    return "The page does not say whether this is in stock.";
  return rivals.length > 1
    ? `“${selector}” matches several places on the page.`
    : `“${selector}” was not found on the page.`;
}

/** To someone waiting for stock to come or go, the notice's absence is a value. */
function findWatched(outline, { selector, direction }, memory) {
  const finding = findPart(outline, selector, memory);
  if (finding.found || !direction) return finding;
  return findUnstatedStock(outline, memory) || finding;
}

function readPart(outline, watch, baseline) {
  const { type, found, remember, rivals } = findWatched(
    outline,
    watch,
    baseline?.state,
  );
  const reading = found && {
    value: PART_TYPES[type].valueOf(found),
    state: { ...remember(), text: found.text, about: aboutOf(outline) },
    excerpt: excerptOf(outline, found),
  };
  if (baseline) return reading ?? goneError(nameOf(watch), rivals, baseline);

  const candidates = candidatesOn(outline, {
    wanted: watch.selector,
    read: (selector) => findPart(outline, selector).found,
  });
  if (!reading) return { error: whyNotFound(watch, rivals), candidates };
  return {
    ...reading,
    warnings: PART_TYPES[type].warnings(found, watch),
    candidates,
  };
}

export const pagePart = {
  version: 1,
  label: "One part of a page",
  confirms: true,
  describe: (watch) =>
    (subjectOf(watch.selector) === "stock" &&
      STOCK_CONDITIONS[watch.direction]) ||
    `${nameOf(watch)} changes`,
  read: (response, watch, baseline) =>
    readOutline(response, watch, baseline, readPart),
  compare: (baseline, reading, watch) =>
    PART_TYPES[reading.state.type].compare(baseline, reading, watch),
  agree: (baseline, first, second, watch) =>
    PART_TYPES[second.state.type].agree(baseline, first, second, watch),
};
