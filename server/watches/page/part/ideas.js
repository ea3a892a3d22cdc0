import { labelsOf } from "./labels.js";
import { WITHIN } from "./locate.js";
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
import { buyButtonOf } from "./shop/product.js";
import { shownPricesOn } from "./shop/shownPrices.js";
import { nameKey } from "./words.js";

const SOURCE_MAX_ITEMS = 2000;
const COLUMNS_MAX = 8;
const LABEL_MAX_CHARS = 60;
const PRICE_LINE_MAX_CHARS = 120;
const PAIRED_MAX_CHARS = 30;
const HOOKED_MAX_CHARS = 200;
const CELL_DEPTH_MAX = 8;
const PRODUCT_FACTS = [
  { selectors: ["price"], weight: 8 },
  { selectors: ["stock"], weight: 7 },
];
const FORM_WEIGHTS = { field: 3, heading: 3, text: 2 };

/**
 * What might be worth watching on a page, as `{selectors, weight, range?}`:
 * `selectors` are the ways to say it, the shortest first.
 */
export function ideasOn(outline, { wanted, numeric }) {
  return [
    ...productFacts(outline),
    ...sectionPrices(outline),
    ...cellsOfRow(outline, wanted),
    ...labelled(outline, numeric),
    ...hooked(outline, numeric),
  ];
}

/** Any article may name a sum or say "coming soon". */
function productFacts(outline) {
  const isShop = productPriceOn(outline)?.sure || buyButtonOf(outline);
  return isShop ? PRODUCT_FACTS : [];
}

function sectionPrices(outline) {
  const headings = shownPricesOn(outline)
    .slice(0, SOURCE_MAX_ITEMS)
    .filter(
      (price) => sizeOf(lineAt(outline, price.start)) <= PRICE_LINE_MAX_CHARS,
    )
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
    .slice(0, COLUMNS_MAX)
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
  const line = lineAt(outline, label.start);
  const { end } = lineAt(outline, label.end + 1);
  const isBoxed = (range) => wrappersOf(outline, range).length > 0;
  return (
    /^\p{L}/u.test(label.key) &&
    line.start === label.start &&
    end - label.end <= PAIRED_MAX_CHARS &&
    isBoxed(label) &&
    (line.end > label.end || isBoxed({ start: label.start, end }))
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
