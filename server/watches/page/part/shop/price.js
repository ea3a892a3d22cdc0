import { LISTING_AMOUNTS, asPrice } from "../amounts.js";
import { holds, itemsIn, oncePerOutline } from "../outline.js";
import { offersOn } from "./offers.js";
import { buyButtonOf, distanceFromTitle, isElsewhere } from "./product.js";
import { shownPricesOn } from "./shownPrices.js";

const PLAUSIBLE_SCORE = 2.5;
const SURE_SCORE = 6;
/** Marked as the price, with a currency, and beside the title. */
const PLAIN_SCORE = 8;
const REPRICING_MAX_RATIO = 5;
/** Nearness counts half at this distance. */
const NEAR_TITLE_CHARS = 600;
const NEAR_BUTTON_CHARS = 150;
const RANKED_MAX = 500;

/**
 * The price of the page's own product, or null: `{value, text, currency, sure,
 * declared}`, with `start` and `end` where the page shows it.
 */
export const productPriceOn = oncePerOutline((outline) => {
  const shown = rankedPricesOn(outline);
  const best = shown.find(
    ({ struck, score }) => !struck && score >= PLAUSIBLE_SCORE,
  );
  const declared = declaredPrice(outline, shown, best);
  if (declared)
    return { ...declared, ambiguous: false, sure: true, declared: true };
  return best ? { ...best, declared: false } : null;
});

export function isProductPage(outline) {
  const price = productPriceOn(outline);
  return Boolean(price?.declared || (price?.sure && buyButtonOf(outline)));
}

/** The one selling price in a part of the page, or null. */
export function priceWithin(outline, part) {
  const prices = itemsIn(shownPricesOn(outline), part, LISTING_AMOUNTS);
  if (prices.length === LISTING_AMOUNTS) return null;
  // "Shipping: $4" is no selling price, but it is what "shipping cost" asks for.
  const [best, ...others] = prices
    .filter(
      (price) => !price.struck && (price.score > -2 || holds(price, part)),
    )
    .sort((a, b) => b.score - a.score);
  const isTied = others.some(
    ({ score, value }) => score === best.score && value !== best.value,
  );
  return best && !isTied ? best : null;
}

/** The sums shown for the page's own product, the likeliest price first. */
export const rankedPricesOn = oncePerOutline((outline) => {
  const button = buyButtonOf(outline);
  const nearness = (distance, half) => half / (half + Math.abs(distance));
  let ahead = 0;
  return shownPricesOn(outline)
    .filter((price) => !isElsewhere(outline, price))
    .map((price) => ({ price, distance: distanceFromTitle(outline, price) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, RANKED_MAX)
    .map(({ price, distance }) => {
      const place =
        (3 + 1 / (1 + ahead)) * nearness(distance, NEAR_TITLE_CHARS) +
        (button
          ? 1.5 * nearness(button.start - price.end, NEAR_BUTTON_CHARS)
          : 0);
      if (!price.struck && price.score >= PLAUSIBLE_SCORE) ahead += 1;
      const score = price.score + place;
      const sure = price.score >= PLAUSIBLE_SCORE && score >= SURE_SCORE;
      return { ...price, score, sure };
    })
    .sort((a, b) => b.score - a.score);
});

/** Metadata decides, unless the page shows that it is out of date or in cents. */
function declaredPrice(outline, shown, best) {
  const priced = offersOn(outline).filter((offer) => offer.amount);
  const offers = priced[0]?.chosen ? [priced[0]] : priced;
  if (offers.length === 0) return null;
  const values = new Set(
    offers.flatMap(({ amount }) => [
      amount.value,
      asPrice(amount).value,
      Number(amount.value.toFixed(2)),
    ]),
  );
  const echoes = shown.filter(({ value }) => values.has(value));
  const struck = new Set(
    echoes.filter((echo) => echo.struck).map(({ value }) => value),
  );
  const standing = echoes.find(
    (echo) => !echo.struck && (echo === best || !struck.has(echo.value)),
  );
  if (standing) return standing;

  const [
    {
      amount: { value },
      currency = null,
    },
  ] = offers;
  const isReduced = struck.has(value) && best?.value < value;
  const isInCents = Math.round(best?.value * 100) === value;
  if (isReduced || isInCents || (best && supersedes(best, value))) return best;
  const code = /^[a-z]{3}$/i.test(currency) ? currency.toUpperCase() : null;
  return {
    value,
    currency: code,
    text: [priceDigits(value), code].join(" ").trim(),
  };
}

/** A shown price that only lost its cents or its separator is a misreading. */
function supersedes({ score, value }, declared) {
  const isRounded = Number.isInteger(value) && Math.abs(value - declared) < 1;
  const ratio = Math.max(value / declared, declared / value);
  return score >= PLAIN_SCORE && !isRounded && ratio < REPRICING_MAX_RATIO;
}

/** A price as a plain decimal, with both digits of its cents. */
export function priceDigits(value) {
  return value.toLocaleString("en", {
    useGrouping: false,
    minimumFractionDigits: Number.isInteger(value) ? 0 : 2,
    maximumFractionDigits: 10,
  });
}
