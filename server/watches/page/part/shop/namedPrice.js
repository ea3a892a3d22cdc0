import { EXACT_WAYS, WITHIN, locate } from "../locate.js";
import { pricedThing, subjectOf } from "../subject.js";
import { hasWords, nameKey, stemsOf } from "../words.js";
import { bystandersOf, wasBystander } from "./bystanders.js";
import { isProductPage, priceWithin, productPriceOn } from "./price.js";
import { OTHER_SUM } from "./priceWords.js";
import { isElsewhere, titleOf } from "./product.js";

/** The price that a selector names and the `notes` that find it again, or null. */
export function trackPrice(outline, selector, memory) {
  const { price, place } = memory
    ? priceAt(outline, memory.place)
    : firstPrice(outline, selector);
  if (!price) return null;
  const { text, sure = false, caption } = price;
  // The rest of the page must not change how the same "3.350" is read.
  const { value } = text === memory?.text ? memory : price;
  if (memory && value !== memory.value && isStandIn(outline, price, memory)) {
    return null;
  }
  const bystanders = place ? null : bystandersOf(outline, price);
  const notes = { text, value, sure, caption, place, bystanders };
  return { price: { ...price, value }, notes };
}

function isStandIn(outline, price, { sure, caption, bystanders }) {
  if (sure && !price.sure) return true;
  const isNewlyCaptioned = price.caption && !caption && !price.declared;
  if (isNewlyCaptioned && !namesProduct(outline, price.caption)) return true;
  return Boolean(bystanders) && wasBystander(outline, price, bystanders);
}

const namesProduct = (outline, name) =>
  hasWords(nameKey(titleOf(outline).text), stemsOf(nameKey(name)));

/** "Team price" is a label, the price under "Team", or that of a product so named. */
function firstPrice(outline, selector) {
  if (subjectOf(selector) === "price") return priceAt(outline, null);
  const thing = pricedThing(selector);
  if (!thing) return {};
  const title = nameKey(titleOf(outline).text);
  const places = [
    { name: selector, ways: EXACT_WAYS },
    ...(title === nameKey(thing) ? [] : [{ name: thing, ways: EXACT_WAYS }]),
    ...(namesProduct(outline, thing) ? [null] : []),
  ];
  for (const place of places) {
    const found = priceAt(outline, place);
    if (found.price) return found;
  }
  return likeliestPrice(outline, selector, thing);
}

/** People call "Aria WH-5" "the headphones", and so do the offers beside it. */
function likeliestPrice(outline, selector, thing) {
  const mention = priceAt(outline, { name: thing });
  const meansProduct =
    (!mention.price || isElsewhere(outline, mention.price)) &&
    !selector.includes(WITHIN) &&
    !OTHER_SUM.test(thing.toLowerCase()) &&
    isProductPage(outline);
  if (!meansProduct) return mention;
  const assumed = { thing, product: titleOf(outline).text };
  return { price: { ...productPriceOn(outline), assumed }, place: null };
}

/** The one price under a name, or with no place that of the page's product. */
function priceAt(outline, place) {
  if (!place) return { price: productPriceOn(outline), place };
  const { parts, ways } = locate(outline, place.name, place.ways);
  const prices = parts.flatMap((part) => priceWithin(outline, part) ?? []);
  const areOne = prices.every(({ value }) => value === prices[0].value);
  return { price: areOne && prices[0], place: { name: place.name, ways } };
}
