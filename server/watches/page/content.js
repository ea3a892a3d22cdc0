import { storedLine } from "./lines.js";
import { isContent } from "./regions.js";
import { AVAILABILITY, LOADING, SELLS, WARNS } from "./wording.js";

const CAPTION_MAX_CHARS = 60;
const CELL_MAX_CHARS = 200;

const MASTHEAD_DATE =
  /^\p{L}{3,12},? (?:\d\d?\.? \p{L}{3,12}|\p{L}{3,12} \d\d?),? \d{4}$|^\d\d?:\d\d:\d\d$/u;
const SITE_VERSION = /^(?:version|build|v)[ :]{0,2}\d[\d.]{2,30}$/i;
const STRAY_MARK = /^[;>|·•]$/;
// As in "Compare 4.054.475 products": thousands of something that is not money.
const BOAST =
  /(?<![\d.,]|\p{Sc} ?)[1-9]\d{0,2}(?:[.,]\d{3}){1,3}\+? (?!euro|dollar|pound|kron)\p{Ll}{4}/u;

function marginZoneOf({ text, element }, isFooter) {
  const isFurniture =
    element.name === "button" ||
    MASTHEAD_DATE.test(text) ||
    BOAST.test(text) ||
    (isFooter && SITE_VERSION.test(text));
  // A heading or a sentence at the top may be a notice. At the foot it is the site's blurb.
  const isProminent =
    /^h[1-3]$/.test(element.name) || text.length > CAPTION_MAX_CHARS;
  const mayInform = /[\d:]/.test(text) || (!isFooter && isProminent);
  return mayInform && !isFurniture ? null : "margin";
}

// In a table, a mark is a value, and a ship may be "Loading".
const isFiller = ({ text, element }) =>
  element.name !== "td" &&
  (STRAY_MARK.test(text) || (LOADING.test(text) && /(?:\.\.|…)$/.test(text)));

/** Around the content, links and captions are set aside, but facts and notices are not. */
function zoneOf(block, region, isFooter) {
  const { text, links } = block;
  if (isFiller(block)) return "filler";
  if (isContent(region)) return null;
  if (region !== "side" && region !== "margin") return region;
  if (AVAILABILITY.test(text)) return null;
  if (WARNS.test(text) && (!links || text.split(" ", 3).length > 2))
    return null;
  if (SELLS.test(text)) return "promotion";
  if (links) return "menu";
  return region === "side" ? null : marginZoneOf(block, isFooter);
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
  const regions = page.blocks.map(({ element }) => page.regions.get(element));
  const contentEnd = regions.findLastIndex(isContent);
  for (const [index, block] of page.blocks.entries()) {
    const zone = zoneOf(block, regions[index], index > contentEnd);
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
