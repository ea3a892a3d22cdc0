import { foldPageText } from "../../text.js";
import {
  elementAt,
  lineage,
  linesOf,
  rangeOf,
  sizeOf,
  textIn,
} from "../outline.js";
import { anyPhrase, markupWords } from "../words.js";
import { offersOn } from "./offers.js";
import {
  buyButtonOf,
  distanceFromTitle,
  isElsewhere,
  leadsAway,
  nearestToTitle,
} from "./product.js";
import { IN_STOCK, ON_ORDER, OUT_OF_STOCK, UNSTATED } from "./stockWords.js";
import {
  FEATURE_UNAVAILABLE,
  WAITING_LIST,
  levelSaidBy,
} from "./stockWording.js";

const STATEMENT_MAX_CHARS = 160;
const NEAR_TITLE_CHARS = 1500;
const DECLARED = new Map([
  [IN_STOCK, /instock|limitedavailability|onlineonly|instoreonly|^available$/],
  [ON_ORDER, /preorder|presale|backorder|madetoorder|availablefororder/],
  [OUT_OF_STOCK, /outofstock|soldout|discontinued|reserved|^oos$/],
]);
const VARIANT_MARKUP = anyPhrase("swatch*, size, sizes, filter*, pickup");
const DORMANT_MARKUP = anyPhrase("badge*, modal, popup, tooltip, template");
const CHOOSE = anyPhrase(
  "select, choose, wähl*, auswählen, choisi*, sélectionne*, elige, seleccion*, scegli, kies",
);
const CHOICE_MAX_CHARS = 200;
const LEVELS = [OUT_OF_STOCK, UNSTATED, ON_ORDER, IN_STOCK];

/**
 * Whether the page's own product can be had, or null: `{level, text}`, where
 * `text` is the wording that says so. Metadata decides, unless the page plainly
 * says that the product cannot be bought: templates often declare "in stock"
 * for everything.
 */
export function stockOn(outline) {
  const button = buyButtonOf(outline);
  const canBuy = Boolean(button) && !button.disabled;
  const statement = nearestToTitle(
    outline,
    statementsOn(outline).filter(
      (line) => !canBuy || !isDormant(outline, line),
    ),
  );
  const isNear =
    statement && distanceFromTitle(outline, statement) <= NEAR_TITLE_CHARS;
  if (isNear && statement.level === OUT_OF_STOCK && !canBuy) return statement;

  const level = declaredLevel(outline);
  if (level)
    return level === statement?.level ? statement : { level, text: level };
  if (isNear || !button || statement?.start < button.start)
    return statement ?? null;
  const isOpen = canBuy || awaitsChoice(outline, button);
  return { ...button, level: isOpen ? IN_STOCK : OUT_OF_STOCK };
}

/** Themes carry these on every product, and let a style sheet hide them. */
function isDormant(outline, { level, text, start }) {
  return (
    level === OUT_OF_STOCK &&
    ([WAITING_LIST, FEATURE_UNAVAILABLE].some((wording) =>
      wording.test(foldPageText(text)),
    ) ||
      lineage(elementAt(outline, start), 4).some((element) =>
        DORMANT_MARKUP.test(markupWords(element)),
      ))
  );
}

/** A buy button is also switched off until a size or colour is picked. */
function awaitsChoice(outline, { start }) {
  const from = Math.max(0, start - CHOICE_MAX_CHARS);
  return CHOOSE.test(
    textIn(outline, { start: from, end: start }).toLowerCase(),
  );
}

/** Positive when a product has become easier to get, negative when harder. */
export function stockTrend(before, after) {
  return LEVELS.indexOf(after) - LEVELS.indexOf(before);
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

/** One size among several, or a link such as a menu's "Pre-order". */
function isChoice(outline, line) {
  return lineage(elementAt(outline, line.start), 3).some((element) => {
    const range = rangeOf(outline, element);
    return leadsAway(element)
      ? range.end >= line.end && !/btn|button/.test(markupWords(element))
      : sizeOf(range) <= STATEMENT_MAX_CHARS &&
          VARIANT_MARKUP.test(
            markupWords(element).replace(/(?:a|font|text|is) size/g, ""),
          );
  });
}
