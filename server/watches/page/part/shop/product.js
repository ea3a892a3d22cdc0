import { foldPageText } from "../../text.js";
import { amountsOn } from "../amounts.js";
import {
  elementAt,
  holds,
  lineAt,
  lineage,
  linesOf,
  oncePerOutline,
  rangeOf,
  sizeOf,
  textIn,
} from "../outline.js";
import { headingOver, headingsOf } from "../sections.js";
import { anyPhrase, markupWords, nameKey } from "../words.js";
import { BUY, OTHER_PRODUCTS } from "./priceWords.js";

const TITLE_MAX_CHARS = 250;
const HEADING_MAX_CHARS = 80;
const BUTTON_MAX_CHARS = 80;
const CARD_MAX_CHARS = 600;
const BUY_MARKUP = /add ?(?:to)? ?(?:cart|basket|bag)/;
const SURROUNDING_TAGS = new Set(["nav", "footer", "select"]);
const SURROUNDING_MARKUP = anyPhrase(`related, similar, recommend*, upsell*, up
  sell*, crosssell*, cross sell*, also, recently, viewed, accessories,
  bestseller*, suggest*, minicart, mini cart, minibasket, mini basket, header
  cart, cart total, cart summary, cart drawer, subtotal, navbar, megamenu,
  newsletter, cookie*`);

/** The share of words that two names have in common, from 0 to 1. */
export function likeness(one, other) {
  const [a, b] = [one, other].map(
    (name) => new Set(nameKey(name.slice(0, TITLE_MAX_CHARS)).split(" ")),
  );
  const shared = [...a].filter((word) => word && b.has(word));
  return (2 * shared.length) / (a.size + b.size);
}

/** Where the page names its product: the heading most like the page's title. */
export const titleOf = oncePerOutline((outline) => {
  const { title } = outline.page;
  let best = null;
  let bestFit = 0.3;
  for (const heading of headingsOf(outline)) {
    const fit = likeness(heading.text, title) + (heading.level === 1 ? 0.4 : 0);
    if (fit > bestFit) [best, bestFit] = [heading, fit];
  }
  const repeatsTitle = ({ text }) =>
    text.length > title.length / 3 &&
    title.slice(0, TITLE_MAX_CHARS).includes(text);
  return (
    best ??
    linesOf(outline).find(repeatsTitle) ?? { text: "", start: 0, end: 0 }
  );
});

/** How far a range is from the title. What stands above it is rarely about it. */
export function distanceFromTitle(outline, { start }) {
  const title = titleOf(outline);
  return start >= title.start
    ? Math.max(0, start - title.end)
    : 300 + 5 * (title.start - start);
}

/** Whether an element belongs to the site's frame or to some other product. */
export function isSurrounding(outline, element) {
  return surroundingsOf(outline).has(element);
}

/** The same for a range of text, which may also stand under a telling heading. */
export function isElsewhere(outline, { start }) {
  const heading = headingOver(outline, start);
  return (
    isSurrounding(outline, elementAt(outline, start)) ||
    otherProductHeadingsOf(outline).has(heading)
  );
}

/** The product's buy button as `{text, start, end, disabled}`, if it has one. */
export const buyButtonOf = oncePerOutline((outline) => {
  const buttons = [];
  for (const [element, range] of outline.ranges) {
    if (sizeOf(range) > BUTTON_MAX_CHARS || !isButton(element)) continue;
    const { attribs } = element;
    const text =
      textIn(outline, range) ||
      (attribs["aria-label"] ?? attribs.alt ?? attribs.title ?? "");
    const buys = /\p{L}/u.test(text)
      ? BUY.test(foldPageText(text))
      : BUY_MARKUP.test(markupWords(element));
    if (!buys || isSurrounding(outline, element)) continue;
    if (sizeOf(range) > 0 && isElsewhere(outline, range)) continue;
    const disabled =
      "disabled" in attribs ||
      attribs["aria-disabled"] === "true" ||
      /(?:^|[\s-])disabled(?!\S)/.test(attribs.class ?? "");
    buttons.push({ ...range, text, disabled });
  }
  return nearestToTitle(outline, buttons);
});

export function nearestToTitle(outline, ranges) {
  return ranges.toSorted(
    (a, b) => distanceFromTitle(outline, a) - distanceFromTitle(outline, b),
  )[0];
}

function isButton({ name, attribs, parent }) {
  if (name === "input") return /^(?:submit|button|image)$/i.test(attribs.type);
  if (name === "img") return parent.name === "a";
  return (
    name === "button" ||
    attribs.role === "button" ||
    (name === "a" &&
      /cart|basket|buy|add|#$|javascript:/i.test(
        `${attribs.class} ${attribs.href}`,
      )) ||
    /(?:^|\s)(?:btn|button)(?!\S)/.test(attribs.class ?? "")
  );
}

const otherProductHeadingsOf = oncePerOutline((outline) => {
  const title = titleOf(outline);
  const found = new Set();
  for (const heading of headingsOf(outline)) {
    if (heading === title || holds(heading.body, title)) continue;
    const words = foldPageText(heading.text.slice(0, HEADING_MAX_CHARS));
    if (found.has(heading.parent) || OTHER_PRODUCTS.test(words))
      found.add(heading);
  }
  return found;
});

const surroundingsOf = oncePerOutline((outline) => {
  const title = titleOf(outline);
  const cards = cardsOf(outline);
  const found = new Set();
  for (const [element, range] of outline.ranges) {
    if (holds(range, title)) continue;
    if (
      found.has(element.parent) ||
      cards.has(element) ||
      SURROUNDING_TAGS.has(element.name) ||
      (element.name === "header" && range.end <= title.start) ||
      SURROUNDING_MARKUP.test(markupWords(element))
    ) {
      found.add(element);
    }
  }
  return found;
});

/** Siblings of one shape, each with a price and a name or picture of its own. */
function cardsOf(outline) {
  const priced = withAncestors(
    amountsOn(outline)
      .filter((amount) => amount.currency)
      .map((amount) => elementAt(outline, amount.start)),
  );
  const named = withAncestors(
    [...outline.ranges.keys()].filter((element) =>
      namesProduct(outline, element),
    ),
  );
  const firstOfShape = new Map();
  const cards = new Set();
  for (const element of priced) {
    if (
      !named.has(element) ||
      sizeOf(rangeOf(outline, element)) > CARD_MAX_CHARS
    )
      continue;
    const { parent, name, attribs, children } = element;
    const shape = [
      name,
      attribs.class?.trim().split(/[\s\d]/)[0],
      children.find((child) => child.attribs)?.name,
    ].join();
    if (!firstOfShape.has(parent)) firstOfShape.set(parent, new Map());
    const twin = firstOfShape.get(parent).get(shape);
    if (twin) cards.add(twin).add(element);
    else firstOfShape.get(parent).set(shape, element);
  }
  return cards;
}

function namesProduct(outline, element) {
  if (element.name === "img") return lineage(element, 4).some(leadsAway);
  const isName = /^h[2-6]$/.test(element.name) || leadsAway(element);
  const range = rangeOf(outline, element);
  // A link within a line ("plus shipping") is a remark, not a name.
  return (
    isName &&
    lineAt(outline, range.start).start === range.start &&
    /\p{L}{3}/u.test(textIn(outline, range))
  );
}

/** Whether an element is a link to another page. */
export function leadsAway({ name, attribs }) {
  return name === "a" && /^(?!#|javascript:)./i.test(attribs.href ?? "");
}

function withAncestors(elements) {
  const all = new Set();
  for (let node of elements) {
    for (; node.attribs && !all.has(node); node = node.parent) all.add(node);
  }
  return all;
}
