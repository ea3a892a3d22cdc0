import { spanFinder } from "../noise/spans.js";
import { LISTING_AMOUNTS, amountsOn } from "./amounts.js";
import { findPart } from "./find.js";
import { EXACT_WAYS, locate } from "./locate.js";
import { lineAt } from "./outline.js";
import { areOne, numbersIn } from "./partNumbers.js";
import { isProductPage } from "./shop/price.js";
import { isElsewhere } from "./shop/product.js";
import { stockOn } from "./shop/stock.js";
import { OUT_OF_STOCK } from "./shop/stockWords.js";
import { mayMeanAnyNumber, subjectOf } from "./subject.js";
import { valueIn, withUnits } from "./units.js";

const FURNITURE_MAX_CHARS = 200;
const COUNTS_STOCK = /^ (?:\S+ )?(?:in stock|left|remaining|available)/i;
// "In stock, ships in 2 days" has the word and a number, but no count.
const LABELLING_WAYS = [...EXACT_WAYS, "labelStems", "textStems", "fieldWords"];

/**
 * The one number that a selector names, or without a selector the page's only
 * one: `{amount, remember}`. Otherwise `{rivals}`, the numbers that it might be.
 */
export function findNumber(outline, selector, memory) {
  // On a product's page, "drops below 50" speaks of the price.
  const name = memory
    ? memory.name
    : (selector ?? (isProductPage(outline) ? "price" : null));
  const { amounts, remember } = numbersFor(outline, name, memory?.part);
  if (!memory && amounts.length === 0 && mayMeanAnyNumber(name))
    return findNumber(outline, null);
  if (!areOne(amounts)) return { rivals: amounts };
  const [amount] = amounts;
  const unit = memory?.unit ?? amount.unit;
  const { text } = amount;
  // The rest of the page must not change how the same "3.350" is read.
  const value = text === memory?.text ? memory.value : valueIn(unit, amount);
  return {
    amount: { ...amount, value },
    remember: () => ({ name, text, value, unit, part: remember?.() }),
  };
}

function numbersFor(outline, name, memory) {
  if (!name) {
    const own = amountsOn(outline)
      .filter((amount) => !isElsewhere(outline, amount))
      .filter(
        (amount, index) =>
          index >= LISTING_AMOUNTS || !isFurniture(outline, amount),
      );
    return { amounts: withUnits(outline, own) };
  }
  if (subjectOf(name) === "stock") return stockCount(outline, name, memory);
  if (memory?.type === "places") return numbersAt(outline, name, memory);

  const { type, found, remember } = findPart(outline, name, memory);
  if (found) {
    const amounts =
      type === "price" ? [found] : numbersIn(outline, found, name);
    return { amounts, remember };
  }
  return memory || subjectOf(name) ? { amounts: [] } : numbersAt(outline, name);
}

/** "© 2026" and "5 minutes ago" are nobody's number, but a counter may be. */
function isFurniture(outline, { start }) {
  const line = lineAt(outline, start);
  const place = start - line.start;
  return (
    line.text.length <= FURNITURE_MAX_CHARS &&
    spanFinder()([line], 0).some(
      (span) =>
        span.reason !== "Counter" && span.start <= place && place < span.end,
    )
  );
}

/** Shops reword the count as it falls: "9 in stock", "Only 2 left", "Sold out". */
function stockCount(outline, name, memory) {
  const stock = stockOn(outline);
  const remember = () => memory;
  if (stock?.level === OUT_OF_STOCK) {
    return { amounts: [{ ...stock, value: 0 }], remember };
  }
  const counts = stock?.end ? numbersIn(outline, stock, name) : [];
  const amounts = counts.filter(({ end }) =>
    COUNTS_STOCK.test(outline.text.slice(end, stock.end)),
  );
  return amounts.length > 0
    ? { amounts, remember }
    : numbersAt(outline, name, { ways: LABELLING_WAYS, ...memory });
}

/** Of several places with this name, perhaps only one has a number. */
function numbersAt(outline, name, memory) {
  const { parts, ways } = locate(outline, name, memory?.ways);
  return {
    amounts: parts.flatMap((part) => numbersIn(outline, part, name)),
    remember: () => ({ type: "places", ways }),
  };
}
