import { sizeOf } from "../outline.js";
import { anyPhrase } from "../words.js";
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

const PROSE_MIN_CHARS = 140;
const PRICE_MARKUP =
  /price|preis|prix|precio|prezzo|preco|prijs|\bpris|\bcena|fiyat|\bcost\b/;
const CURRENT_MARKUP = anyPhrase(
  "current, final, special, sale, sales, now, new, our, actual, main, offer, selling, discounted, reduced, saleprice, ourprice",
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
const STARTING = /^(?:from|starting at|reduced|ab|dès|desde)\b/;
const SURCHARGE = /(?:^|[\s(])\+ ?$/;
const TIMES = /\d ?[x×] ?$/;
const MID_SENTENCE = /(?:\p{L}+ ){3}$/u;
// "Save $15" and "Delivery included" say nothing of the amount before them.
const SELF_CONTAINED =
  /incl|free|gratu|gratis|frei|offert|^\W?(?!off)\p{L}+:? \p{Sc}?\d/u;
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
    ({ after, runsOn }) =>
      runsOn &&
      OTHER_SUM.exec(after)?.index <= 1 &&
      !SELF_CONTAINED.test(after),
  ],
  [
    -5,
    ({ label, after }) =>
      INSTALMENT.test(`${label} ${after.slice(0, 16)}`) || TIMES.test(label),
  ],
  [
    -1,
    ({ label, markup }) =>
      MID_SENTENCE.test(label) &&
      !PRICE.test(label) &&
      !PRICE_MARKUP.test(markup),
  ],
  [-5, ({ label }) => SURCHARGE.test(label)],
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

export function scoreOf(context) {
  return EVIDENCE.reduce(
    (sum, [weight, applies]) => (applies(context) ? sum + weight : sum),
    0,
  );
}

export function isBarePrice({ markup, label, after }) {
  if (NOT_MONEY.test(after)) return false;
  return PRICE_MARKUP.test(markup) || PRICE.test(label.slice(-10));
}

/** What a sum is for, when nothing calls it a price: "gift cards" before $10. */
export function captionOf({ markup, label, after }) {
  const isCalledPrice =
    PRICE_MARKUP.test(markup) ||
    CURRENT_MARKUP.test(markup) ||
    [PRICE, CURRENT, BUY, STARTING].some((words) => words.test(label));
  if (isCalledPrice) return null;
  if (/\p{L}{3}/u.test(label)) return label;
  return after.startsWith(" for ") ? after : null;
}

export function isStruck({ wrappers, markup }) {
  return (
    STRUCK_MARKUP.test(markup) ||
    wrappers.some(
      ({ name, attribs }) =>
        /^(?:del|s|strike)$/.test(name) ||
        /line-through/i.test(attribs.style ?? ""),
    )
  );
}
