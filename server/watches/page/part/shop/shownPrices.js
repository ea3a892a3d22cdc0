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
import { anyPhrase, markupWords } from "../words.js";
import {
  BEFORE_TAX,
  BUY,
  CURRENT,
  FORMER,
  INSTALMENT,
  OTHER_SUM,
  PRICE,
} from "./priceWords.js";
import { leadsAway } from "./product.js";

const CONTEXT_CHARS = 40;
const WRAPPERS_MAX = 5;
/** An element with more text than this describes more than the price in it. */
const WRAPPER_MAX_CHARS = 80;
const PROSE_MIN_CHARS = 140;

const PRICE_MARKUP =
  /price|preis|prix|precio|prezzo|preco|prijs|\bpris|\bcena|fiyat|\bcost\b/;
const CURRENT_MARKUP = anyPhrase(
  "current, final, special, sale, sales, now, new, our, actual, main, offer, selling, saleprice, ourprice",
);
const FORMER_MARKUP = anyPhrase(
  "old*, was, before, previous, original, compare*, rrp, msrp, mrp, uvp, list price, listprice, retail, market",
);
const STRUCK_MARKUP = anyPhrase("strike*, line through, linethrough, crossed");
const OTHER_MARKUP = anyPhrase(
  "shipping, delivery, saving*, save, instal*, financ*, monthly, credit, unit price, per unit, coupon, points, percent*, qty, quantity, rating",
);
const PER_UNIT =
  /^\W{0,3}(?:\/|per |pro |par |a |al )\s?(?:\d+ ?)?(?:k?g|m?l|lit(?:re|er)|oz|lb|mo|mth|month|monat|mois|mes|mese|мес|кг)(?![a-z])/;
const NOT_MONEY = /^\s?(?:%|[x×折]|(?!in[ck]|ex|each)\p{L})/u;
const TIMES = /\d ?[x×] ?$/;
const INCLUDED = /\b(?:in[ck]l|with|after)\b/;

/** What speaks for and against an amount being the price that a buyer pays. */
const EVIDENCE = [
  [3, ({ currency }) => currency],
  [2, ({ markup }) => PRICE_MARKUP.test(markup)],
  [2, ({ label }) => PRICE.test(label)],
  [
    1,
    ({ markup, label }) => CURRENT_MARKUP.test(markup) || CURRENT.test(label),
  ],
  [
    0.5,
    ({ wrappers }) =>
      wrappers.some(({ name }) => /^(?:h\d|b|strong|ins|big)$/.test(name)),
  ],
  [-2.5, ({ markup }) => FORMER_MARKUP.test(markup)],
  [-3.5, ({ label }) => FORMER.test(label)],
  [-3, ({ markup }) => OTHER_MARKUP.test(markup)],
  [
    -8,
    ({ label }) =>
      OTHER_SUM.test(label) &&
      ![BUY, CURRENT, INCLUDED].some((words) => words.test(label)),
  ],
  [
    -8,
    ({ after }) =>
      OTHER_SUM.exec(after)?.index <= 1 &&
      !/incl|free|gratu|gratis|frei|offert/.test(after),
  ],
  [
    -5,
    ({ label, after }) =>
      INSTALMENT.test(`${label} ${after.slice(0, 16)}`) || TIMES.test(label),
  ],
  [-1.5, ({ endsRange }) => endsRange],
  [-2, ({ after }) => PER_UNIT.test(after)],
  [
    -2.5,
    ({ label, after }) =>
      BEFORE_TAX.test(label) || BEFORE_TAX.exec(after)?.index <= 2,
  ],
  [-2, ({ wrappers }) => wrappers.some(leadsAway)],
  [-2.5, ({ line }) => sizeOf(line) >= PROSE_MIN_CHARS],
];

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
    const score = EVIDENCE.reduce(
      (sum, [weight, applies]) => (applies(context) ? sum + weight : sum),
      0,
    );
    const price = { ...asPrice(amount), score, struck: isStruck(context) };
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
    markup: wrappers.map(markupWords).join(" "),
    label: text
      .slice(from, start)
      .toLowerCase()
      .split(/[!|•·]|[a-z]{5}\. /)
      .at(-1),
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

function isBarePrice({ markup, label, after }) {
  if (NOT_MONEY.test(after)) return false;
  return PRICE_MARKUP.test(markup) || PRICE.test(label.slice(-10));
}

function isStruck({ wrappers, markup }) {
  return (
    STRUCK_MARKUP.test(markup) ||
    wrappers.some(
      ({ name, attribs }) =>
        /^(?:del|s|strike)$/.test(name) ||
        /line-through/i.test(attribs.style ?? ""),
    )
  );
}
