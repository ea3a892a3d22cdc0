import { cutText, oneLine } from "../../../policy/text.js";
import { labelsOf } from "./labels.js";
import { WITHIN, isPlainlyCss } from "./locate.js";
import { namesOf, spoken, uniqueHooksOf } from "./names.js";
import {
  elementAt,
  holds,
  lineAt,
  lineage,
  rangeOf,
  sizeOf,
  textIn,
  wrappersOf,
} from "./outline.js";
import { headingOver } from "./sections.js";
import { productPriceOn } from "./shop/price.js";
import { buyButtonOf, distanceFromTitle, isElsewhere } from "./shop/product.js";
import { shownPricesOn } from "./shop/shownPrices.js";
import { nameKey, stemsOf } from "./words.js";

const CANDIDATES_MAX = 8;
/** Each try searches the page, so their number is fixed. */
const TRIES_MAX = 32;
const SOURCE_MAX_ITEMS = 2000;
const LABEL_MAX_CHARS = 60;
const TEXT_MAX_CHARS = 120;
const PAIRED_MAX_CHARS = 30;
const HOOKED_MAX_CHARS = 200;
const CELL_DEPTH_MAX = 8;
const PRODUCT_FACTS = [
  { selectors: ["price"], weight: 8 },
  { selectors: ["stock"], weight: 7 },
];
const FORM_WEIGHTS = { field: 3, heading: 3, text: 2 };

/**
 * The parts that someone is likeliest to want, as `{selector, label, text}`,
 * those most like `wanted` first. `read(selector)` gives what a watch
 * with that selector would find, so every one offered is known to work.
 */
export function candidatesOn(outline, { wanted, numeric = false, read }) {
  const wantedWords = wanted ? stemsOf(nameKey(wanted)).filter(Boolean) : [];
  const ranked = [
    ...productFacts(outline),
    ...sectionPrices(outline),
    ...cellsOfRow(outline, wanted),
    ...labelled(outline, numeric),
    ...hooked(outline, numeric),
  ]
    .map((idea) => ({ ...idea, rank: rankOf(outline, idea, wantedWords) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, TRIES_MAX);

  const byPlace = new Map();
  for (const { selectors } of ranked) {
    for (const selector of selectors) {
      const found = read(selector);
      if (!found?.text) continue;
      const place = `${found.start}-${found.end ?? selector}`;
      if (!byPlace.has(place)) byPlace.set(place, offer(selector, found.text));
      break;
    }
    if (byPlace.size === CANDIDATES_MAX) break;
  }
  return [...byPlace.values()];
}

function offer(selector, text) {
  const name = isPlainlyCss(selector)
    ? nameKey(selector.replace("data-testid", ""))
    : selector;
  return {
    selector,
    label: name[0].toUpperCase() + name.slice(1),
    text: oneLine(cutText(text, TEXT_MAX_CHARS)),
  };
}

function rankOf(outline, { selectors, weight, range }, wantedWords) {
  const name = selectors[0].toLowerCase();
  // The first letters are enough, which forgives endings and many typing slips.
  const begun = wantedWords.filter((word) => name.includes(word.slice(0, 4)));
  const whole = begun.filter((word) => name.includes(word));
  const fit = weight + 10 * begun.length + 3 * whole.length;
  if (!range) return fit;
  const nearness = 1000 / (1000 + distanceFromTitle(outline, range));
  return fit + 2 * nearness - (isElsewhere(outline, range) ? 2 : 0);
}

/** Any article may name a sum or say "coming soon". */
function productFacts(outline) {
  const isShop = productPriceOn(outline)?.sure || buyButtonOf(outline);
  return isShop ? PRODUCT_FACTS : [];
}

function sectionPrices(outline) {
  const headings = shownPricesOn(outline)
    .slice(0, SOURCE_MAX_ITEMS)
    .filter((price) => sizeOf(lineAt(outline, price.start)) <= TEXT_MAX_CHARS)
    .map((price) => headingOver(outline, price.start))
    .filter((heading) => heading && sizeOf(heading) <= LABEL_MAX_CHARS);
  return [...new Set(headings)].map((heading) => ({
    selectors: [`${spoken(heading)}${WITHIN}price`],
    range: heading,
    weight: 3.5,
  }));
}

/** Someone who named a table's row may mean one of its columns. */
function cellsOfRow(outline, wanted) {
  const labels = labelsOf(outline);
  const key = nameKey(wanted ?? "");
  const row = labels.find((label) => label.key === key);
  const table = lineage(
    row && elementAt(outline, row.start),
    CELL_DEPTH_MAX,
  ).find(({ name }) => name === "table");
  if (!table) return [];
  return labels
    .filter(({ form }) => form === "column")
    .filter((column) => holds(rangeOf(outline, table), column))
    .slice(0, CANDIDATES_MAX)
    .map((column) => ({
      selectors: [spoken(row) + WITHIN + spoken(column)],
      range: row,
      weight: 3.5,
    }));
}

function labelled(outline, numeric) {
  const isNearDigit = ({ start, end }) =>
    /\d/.test(
      textIn(outline, { start: Math.max(0, start - 8), end: end + 12 }),
    );
  const isUseful = (label) =>
    numeric
      ? /^\p{L}/u.test(label.key) && isNearDigit(label)
      : label.form !== "text" || hasOwnBox(outline, label);
  return labelsOf(outline)
    .filter(
      (label) =>
        label.form in FORM_WEIGHTS &&
        sizeOf(label) <= LABEL_MAX_CHARS &&
        isUseful(label),
    )
    .slice(0, SOURCE_MAX_ITEMS)
    .map((label) => ({
      selectors: namesOf(outline, label),
      range: label,
      weight: FORM_WEIGHTS[label.form],
    }));
}

/** As in a status page's "API  Operational". */
function hasOwnBox(outline, label) {
  const { end } = lineAt(outline, label.end + 1);
  return (
    /^\p{L}/u.test(label.key) &&
    end - label.end <= PAIRED_MAX_CHARS &&
    [label, { start: label.start, end }].every(
      (range) => wrappersOf(outline, range).length > 0,
    )
  );
}

function hooked(outline, numeric) {
  return [...uniqueHooksOf(outline)]
    .map(([hook, element]) => ({
      selectors: [hook],
      range: rangeOf(outline, element),
      weight: /^\.|\d/.test(hook) ? -1 : 1.5,
    }))
    .filter(
      ({ range }) => sizeOf(range) > 0 && sizeOf(range) <= HOOKED_MAX_CHARS,
    )
    .filter(({ range }) => !numeric || /\d/.test(textIn(outline, range)))
    .slice(0, SOURCE_MAX_ITEMS);
}
