import { labelsOf } from "./labels.js";
import { linesOf, oncePerOutline } from "./outline.js";
import { hasWords, nameKey, stemsOf } from "./words.js";

const NAMING_ATTRIBUTES = ["id", "aria-label", "data-testid", "itemprop"];
const LINE_MAX_CHARS = 300;
const MENTIONS_MAX = 1000;

const squash = (name) => name.toLowerCase().replace(/[\s_-]/g, "");

/** A preview looks up dozens of names, so a page's items are filed once. */
function indexed(itemsOf, keysOf) {
  const indexOf = oncePerOutline((outline) => {
    const index = new Map();
    for (const item of itemsOf(outline)) {
      for (const key of keysOf(item)) {
        if (!index.has(key)) index.set(key, []);
        index.get(key).push(item);
      }
    }
    return index;
  });
  return (outline, key) => indexOf(outline).get(key) ?? [];
}

const labelsByKey = indexed(labelsOf, ({ key }) => [key]);
const labelsByStems = indexed(labelsOf, ({ key }) => [stemsOf(key).join()]);
const elementsByName = indexed(
  ({ ranges }) => ranges.keys(),
  ({ name, attribs }) =>
    name === "body" || name === "html"
      ? []
      : NAMING_ATTRIBUTES.map((attribute) => attribs[attribute])
          .concat(attribs.class?.split(/\s+/))
          .filter(Boolean)
          .map(squash),
);

export const withKey = (outline, { key }) => labelsByKey(outline, key);

export const withStems = (outline, { words }) =>
  labelsByStems(outline, words.join());

export const withWords = (outline, { words }) =>
  firstWithWords(labelsOf(outline), words);

export const linesWithWords = (outline, { words }) =>
  firstWithWords(keyedLinesOf(outline), words);

const keyedLinesOf = oncePerOutline((outline) =>
  linesOf(outline)
    .filter(({ text }) => text.length <= LINE_MAX_CHARS)
    .map((line) => ({ key: nameKey(line.text), ...line })),
);

function firstWithWords(items, words) {
  const found = [];
  for (const item of items) {
    if (hasWords(item.key, words) && found.push(item) === MENTIONS_MAX) break;
  }
  return found;
}

export const elementsNamed = (outline, key) =>
  elementsByName(outline, squash(key));
