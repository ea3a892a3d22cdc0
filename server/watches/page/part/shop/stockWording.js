import { foldPageText } from "../../text.js";
import { IN_STOCK, OUT_OF_STOCK, STOCK_WORDING } from "./stockWords.js";

/** "Email me when this item is back in stock". */
export const WAITING_LIST =
  /(?:notif|mail|alert|know|tell|text).{0,40} (?:when|once|as soon as) (?:[a-z']+ ){0,5}(?:in stock|available)\b|^(?:notify me|join (?:the )?wait(?:ing)? ?list|back in stock (?:alert|notification)s?)$/;
/** "Chat unavailable", as against "Item unavailable" and "Currently unavailable". */
export const FEATURE_UNAVAILABLE =
  /^(?!item|product|stock|ticket|now |[a-z]+ly )[a-z]+ (?:is )?(?:not |un)available/;
const NONE_IN_STOCK =
  /(?:stock|available|availability): ?(?:0|no|none)[.!]?$|^(?:0|no|none) (?:[a-z]+ )?(?:left|remaining|available)(?: in stock)?[.!]?$/;
const SOME_IN_STOCK =
  /(?:stock|available|availability): ?(?:[1-9]\d*\+?(?: units?| items?| pcs)?|yes)[.!]?$/;
/** These speak of stock only on their own: not in "Available in three colours". */
const BARE_IN_STOCK =
  /(?:^|: )(?:\d+ )?(?:(?:tickets|seats|units|items) )?(?:available|verfügbar|disponibles?|disponibile|disponível|beschikbaar|dostępny|διαθέσιμο|tersedia|متوفر|موجود)[.!]?$|(?:^|\bonly )[1-9]\d* (?:(?:ticket|seat|unit|item|piece)s? )?(?:left|remaining)/;
const CONDITIONAL = /^(?:if|wenn|falls|si) |\?$/;
const SERVICE =
  /pick[- ]?up|collect(?:ion)?|delivery|shipping|wrap(?:ping)?|image|video|reviews?|ratings?|description|service/;
const OTHER_SUBJECT = new RegExp(
  `(?:${SERVICE.source})(?:: ?| )(?:is |are |was )?(?:currently )?(?:not |un)?available` +
    `|(?:not |un)available (?:for|at|in) .{0,12}(?:${SERVICE.source}|store)`,
);

/** The level of stock that a short line states, or null. */
export function levelSaidBy(text) {
  const words = foldPageText(text).replace("can be backordered", "");
  if (CONDITIONAL.test(words) && !WAITING_LIST.test(words)) return null;
  const own = words.replace(OTHER_SUBJECT, "");
  if (WAITING_LIST.test(own) || NONE_IN_STOCK.test(own)) return OUT_OF_STOCK;
  const said = [...STOCK_WORDING].find(([, wording]) => wording.test(own));
  const isImplied = BARE_IN_STOCK.test(own) || SOME_IN_STOCK.test(own);
  return said?.[0] ?? (isImplied ? IN_STOCK : null);
}
