import { foldPageText } from "../../text.js";
import { elementAt, lineage, linesOf, rangeOf, sizeOf } from "../outline.js";
import { anyPhrase, markupWords } from "../words.js";
import { offersOn } from "./offers.js";
import {
  buyButtonOf,
  distanceFromTitle,
  isElsewhere,
  leadsAway,
  nearestToTitle,
} from "./product.js";
import {
  BARE_IN_STOCK,
  IN_STOCK,
  NONE_IN_STOCK,
  ON_ORDER,
  OUT_OF_STOCK,
  STOCK_WORDING,
} from "./stockWords.js";

const STATEMENT_MAX_CHARS = 160;
const NEAR_TITLE_CHARS = 1500;
const DECLARED = new Map([
  [IN_STOCK, /instock|limitedavailability|onlineonly|instoreonly|^available$/],
  [ON_ORDER, /preorder|presale|backorder|madetoorder|availablefororder/],
  [OUT_OF_STOCK, /outofstock|soldout|discontinued|reserved|^oos$/],
]);
const VARIANT_MARKUP = anyPhrase("swatch*, size, sizes, filter*");
const OTHER_SUBJECT =
  /^(?:if|wenn|falls|si) |\?$|(?:pickup|pick-up|collect|collection|delivery|shipping|wrap|wrapping|image|video|reviews?):? (?:is |are )?(?:currently )?(?:not |un)available/;

/**
 * Whether the page's own product can be had, or null: `{level, text}`, where
 * `text` is the wording that says so. Metadata decides, unless the page plainly
 * says that the product cannot be bought: templates often declare "in stock"
 * for everything.
 */
export function stockOn(outline) {
  const statement = nearestToTitle(outline, statementsOn(outline));
  const button = buyButtonOf(outline);
  const canBuy = Boolean(button) && !button.disabled;
  const isNear =
    statement && distanceFromTitle(outline, statement) <= NEAR_TITLE_CHARS;
  if (isNear && statement.level === OUT_OF_STOCK && !canBuy) return statement;

  const level = declaredLevel(outline);
  if (level)
    return level === statement?.level ? statement : { level, text: level };
  if (isNear || !button || statement?.start < button.start)
    return statement ?? null;
  return { level: canBuy ? IN_STOCK : OUT_OF_STOCK, text: button.text };
}

/** Positive when a product has become easier to get, negative when harder. */
export function stockTrend(before, after) {
  const levels = [...STOCK_WORDING.keys()];
  return levels.indexOf(after) - levels.indexOf(before);
}

/** A product with variants is as available as the best of them. */
function declaredLevel(outline) {
  const stated = offersOn(outline).filter((offer) => offer.availability);
  const terms = stated
    .filter(({ source }) => source === stated[0].source)
    .map(({ availability }) =>
      availability.toLowerCase().replace(/[\s_-]/g, ""),
    )
    .filter((term) => !term.includes("notinstock"));
  return [...DECLARED].find(([, sign]) =>
    terms.some((term) => sign.test(term)),
  )?.[0];
}

function statementsOn(outline) {
  return linesOf(outline).flatMap((line) => {
    const level = isBrief(line.text) && levelSaidBy(line.text);
    const counts =
      level && !isElsewhere(outline, line) && !isChoice(outline, line);
    return counts ? { ...line, level } : [];
  });
}

/** An ideograph says about as much as a word. */
function isBrief(text) {
  return (
    text.length * (/\p{Ideographic}/u.test(text) ? 5 : 1) <= STATEMENT_MAX_CHARS
  );
}

function levelSaidBy(text) {
  const words = foldPageText(text);
  if (NONE_IN_STOCK.test(words)) return OUT_OF_STOCK;
  const said = [...STOCK_WORDING].find(([, wording]) => wording.test(words));
  if (said) return OTHER_SUBJECT.test(words) ? null : said[0];
  return BARE_IN_STOCK.test(words) ? IN_STOCK : null;
}

/** One size among several, or a link such as a menu's "Pre-order". */
function isChoice(outline, line) {
  return lineage(elementAt(outline, line.start), 3).some((element) => {
    const range = rangeOf(outline, element);
    return leadsAway(element)
      ? range.end >= line.end && !/btn|button/.test(element.attribs.class)
      : sizeOf(range) <= STATEMENT_MAX_CHARS &&
          VARIANT_MARKUP.test(
            markupWords(element).replace(/(?:a|font|text|is) size/g, ""),
          );
  });
}
