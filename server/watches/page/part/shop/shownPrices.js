import { amountsOn, asPrice } from "../amounts.js";
import {
  elementAt,
  lineAt,
  lineage,
  linesOf,
  oncePerOutline,
  rangeOf,
  sizeOf,
} from "../outline.js";
import { markupWords } from "../words.js";
import { captionOf, isBarePrice, isStruck, scoreOf } from "./evidence.js";
import { PRICE } from "./priceWords.js";

const CONTEXT_CHARS = 40;
const WRAPPERS_MAX = 5;
/** An element with more text than this describes more than the price in it. */
const WRAPPER_MAX_CHARS = 80;
// "20% off" and "Free shipping" say nothing of the amount after them.
const PHRASE_END =
  /[!|•·]|[a-z]{5}\. |%(?: \p{L}+)?\W*$|free (?:shipping|delivery)\s*$/u;

/**
 * The amounts on a page that may be prices, each with `struck` and a `score`
 * for how its own wording and markup make it look like a selling price.
 */
export const shownPricesOn = oncePerOutline((outline) => {
  const amounts = amountsOn(outline);
  const prices = [];
  let previousEnd = 0;
  for (const amount of amounts) {
    if (amount.value <= 0) continue;
    const context = contextOf(outline, amount, previousEnd);
    if (!amount.currency && !isBarePrice(context)) continue;
    previousEnd = amount.end;
    const price = {
      score: scoreOf(context),
      struck: isStruck(context),
      caption: captionOf(context),
      ...asPrice(amount),
    };
    const dearer =
      prices.length > 0 && dearerOfPair(outline, prices.at(-1), price);
    if (dearer) dearer.score -= 1.5;
    prices.push(price);
  }
  return prices;
});

/** Of two prices side by side, a style sheet usually strikes out the dearer. */
function dearerOfPair({ text }, first, second) {
  const [low, high] =
    first.value < second.value ? [first, second] : [second, first];
  const isPair =
    second.start - first.end <= 4 &&
    !/\p{L}/u.test(text.slice(first.end, second.start)) &&
    low.value < high.value &&
    low.value > high.value / 4;
  return isPair ? high : null;
}

function contextOf(outline, amount, previousEnd) {
  const { text } = outline;
  const { start, end, currency, endsRange } = amount;
  const line = lineAt(outline, start);
  const digitsAt =
    start + Math.max(0, text.slice(start, end).search(/\p{Nd}/u));
  const wrappers = lineage(elementAt(outline, digitsAt), WRAPPERS_MAX).filter(
    (element) => sizeOf(rangeOf(outline, element)) <= WRAPPER_MAX_CHARS,
  );
  const from = Math.max(
    labelStart(outline, line, start),
    previousEnd,
    start - CONTEXT_CHARS,
  );
  return {
    currency,
    endsRange,
    line,
    wrappers,
    runsOn:
      elementAt(outline, end - 1) === elementAt(outline, end + 1) ||
      !/^ ?\p{Lu}\p{Ll}{3}/u.test(text.slice(end, end + 5)),
    markup: wrappers.map(markupWords).join(" "),
    label: text.slice(from, start).toLowerCase().split(PHRASE_END).at(-1),
    after: text
      .slice(end, end + CONTEXT_CHARS)
      .split("\n")[0]
      .toLowerCase(),
  };
}

/** A price that starts its line may be labelled by the line or cell before. */
function labelStart(outline, line, start) {
  const previous = linesOf(outline)[line.index - 1];
  if (!previous || start > line.start + 1 || sizeOf(previous) > CONTEXT_CHARS) {
    return line.start;
  }
  const isLabel =
    /[:：]$/.test(previous.text) ||
    PRICE.test(previous.text.toLowerCase()) ||
    lineage(elementAt(outline, previous.start), 2).some(
      (element) =>
        /^(?:t[dh]|dt)$/.test(element.name) &&
        rangeOf(outline, element).end === previous.end,
    );
  return isLabel ? previous.start : line.start;
}
