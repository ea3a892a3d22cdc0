import { trackPart } from "./anchors.js";
import { trackPrice } from "./shop/namedPrice.js";
import { isElsewhere, titleOf } from "./shop/product.js";
import { stockOn } from "./shop/stock.js";
import { UNSTATED } from "./shop/stockWords.js";
import { subjectOf } from "./subject.js";
import { nameKey } from "./words.js";

const PRODUCT_MAX_CHARS = 200;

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

function findPrice(outline, selector, memory) {
  const tracked = trackPrice(outline, selector, memory);
  return tracked && finding("price", tracked.price, () => tracked.notes);
}

function findStock(outline, selector) {
  const stock = subjectOf(selector) === "stock" && stockOn(outline);
  return stock && stockFinding(outline, stock);
}

/** Some shops only take their "Sold out" away, and put nothing in its place. */
export function findUnstatedStock(outline, memory) {
  const isSameProduct = memory?.product === productOf(outline);
  const stock = { level: UNSTATED, text: "", start: 0, end: 0 };
  return isSameProduct && memory.product && stockFinding(outline, stock);
}

const productOf = (outline) =>
  nameKey(titleOf(outline).text.slice(0, PRODUCT_MAX_CHARS));

const stockFinding = (outline, stock) =>
  finding("stock", stock, () => ({ product: productOf(outline) }));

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
