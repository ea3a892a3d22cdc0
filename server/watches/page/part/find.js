import { trackPart } from "./anchors.js";
import { EXACT_WAYS, locate } from "./locate.js";
import { priceWithin, productPriceOn } from "./shop/price.js";
import { isElsewhere, titleOf } from "./shop/product.js";
import { stockOn } from "./shop/stock.js";
import { pricedThing, subjectOf } from "./subject.js";
import { hasWords, nameKey, stemsOf } from "./words.js";

/**
 * What a watch's selector names on a page: `{type, found, remember()}`, where
 * `type` is "price", "stock" or "text", or `{rivals}` when there is not exactly
 * one such thing. Given the `memory` that the last reading's `remember` gave,
 * it looks for the same thing again and settles for nothing less.
 */
export function findPart(outline, selector, memory) {
  const mayBe = (type) => !memory || memory.type === type;
  return (
    (mayBe("price") && findPrice(outline, selector, memory)) ||
    (mayBe("stock") && findStock(outline, selector)) ||
    (mayBe("text") && findText(outline, selector, memory)) || { rivals: [] }
  );
}

function finding(type, found, notes = () => ({})) {
  return { type, found, remember: () => ({ type, ...notes() }) };
}

function findStock(outline, selector) {
  const stock = subjectOf(selector) === "stock" && stockOn(outline);
  return stock && finding("stock", stock);
}

function findText(outline, selector, memory) {
  const { part, way, takeAnchors, rivals } = trackPart(
    outline,
    selector,
    memory?.anchors,
  );
  if (!part) return { rivals };
  // "Price: on request" will do, but not a line or a class with the word in it.
  const isLabelled = way === "label" || way === "text";
  if (
    !memory &&
    subjectOf(selector) &&
    (!isLabelled || isElsewhere(outline, part))
  )
    return null;
  return finding("text", part, () => ({ anchors: takeAnchors() }));
}

function findPrice(outline, selector, memory) {
  const { price, place } = memory
    ? priceAt(outline, memory.place)
    : firstPrice(outline, selector);
  if (!price) return null;
  const { text, sure = false } = price;
  // The rest of the page must not change how the same "3.350" is read.
  const { value } = text === memory?.text ? memory : price;
  const isStandIn = memory?.sure && !sure && value !== memory.value;
  if (isStandIn) return null;
  const notes = () => ({ text, value, sure, place });
  return finding("price", { ...price, value }, notes);
}

/** "Team price" is a label, the price under "Team", or that of a product so named. */
function firstPrice(outline, selector) {
  if (subjectOf(selector) === "price") return priceAt(outline, null);
  const thing = pricedThing(selector);
  if (!thing) return {};
  const title = nameKey(titleOf(outline).text);
  const isProduct = hasWords(title, stemsOf(nameKey(thing)));
  const places = [
    { name: selector, ways: EXACT_WAYS },
    ...(title === nameKey(thing) ? [] : [{ name: thing, ways: EXACT_WAYS }]),
    isProduct ? null : { name: thing },
  ];
  for (const place of places) {
    const found = priceAt(outline, place);
    if (found.price) return found;
  }
  return {};
}

/** The one price under a name, or with no place that of the page's product. */
function priceAt(outline, place) {
  if (!place) return { price: productPriceOn(outline), place };
  const { parts, ways } = locate(outline, place.name, place.ways);
  const prices = parts.flatMap((part) => priceWithin(outline, part) ?? []);
  const areOne = prices.every(({ value }) => value === prices[0].value);
  return { price: areOne && prices[0], place: { name: place.name, ways } };
}
