import { nameKey } from "./words.js";

const PRICE = /^(?:the )?(?:(?:current|product|item|sale) )?(?:price|cost)$/;
const STOCK = /^(?:the )?(?:stock(?: status| level)?|availability)$/;
const PRICE_OF =
  /^(?:the )?(?:price|cost) (?:of|for) (?:the )?(.+)$|^(?:the )?(.+?)(?: ›)? (?:price|cost)$/i;

/** "price" or "stock" when a selector asks for that of the page's product. */
export function subjectOf(selector) {
  if (!selector || /[#.[]/.test(selector)) return null;
  const key = nameKey(selector);
  if (PRICE.test(key)) return "price";
  return STOCK.test(key) ? "stock" : null;
}

/** "Team" for "the price of Team", "Team price" and "Team › price". */
export function pricedThing(selector) {
  const match = PRICE_OF.exec(selector);
  return match?.[1] ?? match?.[2];
}

/** "The value" means the only number, where nothing bears that name. */
export const mayMeanAnyNumber = (name) =>
  /^(?:number|value|amount|count|counter)$/i.test(name);
