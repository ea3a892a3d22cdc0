import { LISTING_AMOUNTS, amountsOn } from "./amounts.js";
import { findPart } from "./find.js";
import { locate } from "./locate.js";
import { itemsIn, lineAt, textIn } from "./outline.js";
import { priceWithin, productPriceOn } from "./shop/price.js";
import { buyButtonOf, isElsewhere } from "./shop/product.js";
import { subjectOf } from "./subject.js";
import { nameKey, stemsOf } from "./words.js";

const CONTEXT_CHARS = 60;
const OUT_OF = /^ ?(?:\/|of|out of) ?$/;
const LINKING_WORDS = /(?: (?:is|are|was|at|now|currently|stands))+$/;

/**
 * The one number that a selector names, or without a selector the page's only
 * one: `{amount, remember}`. Otherwise `{rivals}`, the numbers that it might be.
 */
export function findNumber(outline, selector, memory) {
  const name = memory ? memory.name : (selector ?? impliedName(outline));
  const { amounts, remember } = name
    ? namedNumbers(outline, name, memory?.part)
    : { amounts: amountsOn(outline).filter((a) => !isElsewhere(outline, a)) };
  if (!areOne(amounts)) return { rivals: amounts };
  const { text } = amounts[0];
  // The rest of the page must not change how the same "3.350" is read.
  const { value } = text === memory?.text ? memory : amounts[0];
  return {
    amount: { ...amounts[0], value },
    remember: () => ({ name, text, value, part: remember?.() }),
  };
}

function areOne(amounts) {
  return (
    amounts.length < LISTING_AMOUNTS &&
    new Set(amounts.map(({ value }) => value)).size === 1
  );
}

/** On a product's page, "drops below 50" speaks of the price. */
function impliedName(outline) {
  const price = productPriceOn(outline);
  const isShop = price?.declared || (price?.sure && buyButtonOf(outline));
  return isShop ? "price" : null;
}

function namedNumbers(outline, selector, memory) {
  // "Stock below 5" asks for a count, not for whether there is any.
  if (subjectOf(selector) !== "stock" && memory?.type !== "places") {
    const { type, found, remember } = findPart(outline, selector, memory);
    if (found) {
      const amounts =
        type === "price" ? [found] : numbersIn(outline, found, selector);
      return { amounts, remember };
    }
    if (memory || subjectOf(selector)) return { amounts: [] };
  }
  // Of several places with this name, perhaps only one has a number.
  const { parts, ways } = locate(outline, selector, memory?.ways);
  return {
    amounts: parts.flatMap((part) => numbersIn(outline, part, selector)),
    remember: () => ({ type: "places", ways }),
  };
}

/** A part's numbers, cut down to one where its wording leaves no doubt. */
function numbersIn(outline, part, selector) {
  const all = itemsIn(amountsOn(outline), part, LISTING_AMOUNTS);
  if (all.length < 2 || all.length === LISTING_AMOUNTS) return all;
  const price =
    all.every(({ currency }) => currency) && priceWithin(outline, part);
  const main = all.filter(
    (amount, index) => !isAside(outline, amount, all[index - 1]),
  );
  const choices = [
    main,
    main.filter((amount) => isBesideName(outline, amount, selector)),
    price ? [price] : [],
  ];
  return choices.find(areOne) ?? all;
}

function sidesOf(outline, { start, end }) {
  const line = lineAt(outline, start);
  return [
    textIn(outline, {
      start: Math.max(line.start, start - CONTEXT_CHARS),
      end: start,
    }),
    textIn(outline, {
      start: end,
      end: Math.min(line.end, end + CONTEXT_CHARS),
    }),
  ];
}

/** "(70 °F)", "5 minutes ago", and the 40 of "12 of 40". */
function isAside(outline, amount, previous) {
  const [before, after] = sidesOf(outline, amount);
  return (
    before.lastIndexOf("(") > before.lastIndexOf(")") ||
    /^ ?[a-z]+ ago\b/.test(after) ||
    (previous &&
      OUT_OF.test(textIn(outline, { start: previous.end, end: amount.start })))
  );
}

function isBesideName(outline, amount, selector) {
  const name = stemsOf(nameKey(selector)).join(" ");
  const [before, after] = sidesOf(outline, amount).map((side) =>
    side.split(/[,;|·•]|\. | and /),
  );
  const phrase = (key) => ` ${stemsOf(key).join(" ")} `;
  return (
    phrase(nameKey(before.at(-1)).replace(LINKING_WORDS, "")).endsWith(
      ` ${name} `,
    ) || phrase(nameKey(after[0])).startsWith(` ${name} `)
  );
}
