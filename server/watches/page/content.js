import { storedLine } from "./lines.js";
import { finderOf } from "./patterns.js";

const CAPTION_MAX_CHARS = 60;
const CELL_MAX_CHARS = 200;

const SELLS =
  finderOf(`\\d\\d? ?% (?:off|de r[ée]\\S+|rabatt|de descuento|di sconto), save (?:up to )?.?\\d+, sale, deals?,
  free (?:shipping|delivery|trial), (?:shop|buy|order) now, (?:use|promo|with) code, coupon, black friday,
  newsletter, subscribe, soldes, promos?, livraison (?:gratuite|offerte), offres?, gutschein, angebote?,
  kostenloser versand, rebajas, ofertas?, envío gratis, saldi, korting, promocja, скидк\\S+`);
const WARNS =
  finderOf(`clos(?:ed|ure|ing), (?:re)?open(?:s|ed)?, cancell?ed, postponed, delay(?:s|ed)?, outage,
  recall, warning, suspended, strike, fermée?, ouvert, annulée?, grève, geschlossen, geöffnet,
  abgesagt, störung, cerrado, abierto, cancelado, chiuso, gesloten`);
const STOCK = finderOf(
  "sold out, (?:in|out of) stock, add to (?:cart|basket|bag)",
);
const MASTHEAD_DATE =
  /^\p{L}{3,12},? (?:\d\d?\.? \p{L}{3,12}|\p{L}{3,12} \d\d?),? \d{4}$|^\d\d?:\d\d:\d\d$/u;

/** Around the content, links and captions are set aside, but facts and notices are not. */
function zoneOf({ text, links }, region) {
  if (region === "main" || region === "page") return null;
  if (region !== "side" && region !== "margin") return region;
  if (STOCK.test(text)) return null;
  if (SELLS.test(text)) return "promotion";
  if (WARNS.test(text) && (!links || text.split(" ", 4).length > 3))
    return null;
  if (links) return "menu";
  if (region === "side" || text.length > CAPTION_MAX_CHARS) return null;
  return !/[\d:]/.test(text) || MASTHEAD_DATE.test(text) ? "margin" : null;
}

const shareRow = (left, right) =>
  left.element !== right.element &&
  left.element.parent === right.element.parent &&
  /^(?:t[dh] t[dh]|dt dd)$/.test(
    `${left.element.name} ${right.element.name}`,
  ) &&
  Math.max(left.text.length, right.text.length) <= CELL_MAX_CHARS;

/**
 * A page's lines, with those outside its content marked. A table's row is
 * one line, and a row of links is a line for each, since those move as units.
 */
export function markedLines(page) {
  const lines = [];
  let previous = null;
  let hasContent = false;
  for (const block of page.blocks) {
    const zone = zoneOf(block, page.regions.get(block.element));
    if (!zone && previous && shareRow(previous, block)) {
      lines.push(`${lines.pop()} | ${block.text}`);
    } else {
      for (const text of block.links ?? [block.text]) {
        lines.push(storedLine(text, zone, /^h\d$/.test(block.element.name)));
      }
    }
    hasContent ||= !zone;
    previous = zone ? null : block;
  }
  // On a page of nothing but menus, the menus are the content.
  return hasContent ? lines : page.text.split("\n");
}
