import { trackPart } from "./anchors.js";
import { locate } from "./locate.js";
import { priceWithin, productPriceOn } from "./shop/price.js";
import { stockOn } from "./shop/stock.js";
import { pricedThing, subjectOf } from "./subject.js";

/**
 * What a watch's selector names on a page: `{type, found, memory}`, where `type`
 * is "price", "stock" or "text", or `{rivals}` when there is not exactly one
 * such thing. Given the `memory` of the last reading, it looks for the same
 * thing again and settles for nothing less.
 */
export function findPart(outline, selector, memory) {
  const mayBe = (type) => !memory || memory.type === type;
  const price = mayBe("price") && findPrice(outline, selector, memory);
  if (price) {
    const { text, value, sure = false } = price;
    return {
      type: "price",
      found: price,
      memory: { type: "price", text, value, sure },
    };
  }
  const stock =
    mayBe("stock") && subjectOf(selector) === "stock" && stockOn(outline);
  if (stock) return { type: "stock", found: stock, memory: { type: "stock" } };
  if (!mayBe("text")) return { rivals: [] };

  const { part, anchors, rivals } = trackPart(
    outline,
    selector,
    memory?.anchors,
  );
  if (!part) return { rivals };
  // Some line with the word "price" in it is not the price.
  if (subjectOf(selector) && anchors.loose) return { rivals: [] };
  return { type: "text", found: part, memory: { type: "text", anchors } };
}

function findPrice(outline, selector, memory) {
  const price =
    subjectOf(selector) === "price"
      ? productPriceOn(outline)
      : priceOfThing(outline, selector);
  if (!price || !memory) return price;
  // The rest of the page must not change how the same "3.350" is read.
  if (price.text === memory.text) return { ...price, value: memory.value };
  const isStandIn = memory.sure && !price.sure && price.value !== memory.value;
  return isStandIn ? null : price;
}

function priceOfThing(outline, selector) {
  const thing = pricedThing(selector);
  if (!thing) return null;
  const named = locate(outline, selector, { exactly: true }).parts;
  const prices = (named.length > 0 ? named : locate(outline, thing).parts)
    .map((part) => priceWithin(outline, part))
    .filter(Boolean);
  return prices.every(({ value }) => value === prices[0].value)
    ? prices[0]
    : null;
}
