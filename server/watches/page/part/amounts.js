import { decimalMarkOf, findNumbers } from "../numbers.js";
import { oncePerOutline } from "./outline.js";

const either = (list) => list.trim().split(/\s+/).join("|");
const CODES = either(`USD EUR GBP JPY CNY RMB CHF CAD AUD NZD SEK NOK DKK ISK
  PLN CZK HUF RON BGN HRK RSD BAM MKD MDL RUB UAH BYN KZT GEL AZN TRY ILS AED
  SAR QAR KWD BHD OMR JOD EGP MAD TND DZD ZAR NGN KES INR PKR BDT LKR NPR IDR
  MYR SGD THB VND PHP HKD TWD KRW BRL MXN ARS CLP COP PEN UYU`);
const LEADING = either(
  String.raw`Rs\.? Rp\.? RM R KD [Kk]r\.? S?Fr\. S/\.? KSh Ksh Tk\.?`,
);
const TRAILING =
  either(String.raw`[Ee]uros? [Ee]ur usd pln Fr Br dollars? pounds zł Kč Ft
  [Kk]r kn [Ll]ei LEI лв [Рр]уб(?:лей|ля|ль)? (?:б\.)?[Рр] грн тг [Dd]in(?:ara)?
  дин TL Dhs? DH [đĐ] VNĐ vnđ บาท تومان ریال ريال درهم جنيه ر\.س د\.إ ש"ח`);
// A code on a line of its own heads a row of rates.
const CURRENCY_BEFORE = new RegExp(
  String.raw`((?<!\p{L})(?:(?:${CODES})(?!\n)|${LEADING}|[A-Z]{1,3}\$)|\p{Sc})[:\s]?$`,
  "u",
);
const CURRENCY_AFTER = new RegExp(
  String.raw`^(?:[.,][-–]{1,2})?\s?(\p{Sc}|[円元원]|(?:(?<!\n)(?:${CODES})|${TRAILING})(?!\p{L}))|^[,:][-–]`,
  "u",
);
const MILLS = /KW?D|BHD|OMR|JOD|TND/;
// "31.500" has no reason for its last zero, unless the currency has mills.
const ROUND_THOUSANDS = /\d\d[.,]\d\d0/;
const DOT_WITHOUT_ENGLISH_SIGN = /^(?![A-Z]{0,3}[$£€]).*\d\.\d/;
const RANGE_DASH = /^ ?[-–—~～] ?$/;
const CURRENCY_MAX_CHARS = 12;
/** A part with this many amounts is a listing, and none of them is "the" one. */
export const LISTING_AMOUNTS = 50;
// "119. 95" and "19€99", as text comes out when the cents are set apart.
const LOOSE_CENTS = /^(?:\s?[.,]\s?|\s?(€) ?)(\d\d)(?![\d%]|[.,]\d| ?[a-z]{4})/;

/**
 * The numbers of a text as `findNumbers` gives them, each with its `currency`
 * as written, or null. `text`, `start` and `end` take in the currency. Digits
 * inside a word ("CO2") are left out. The 20 of "10–20 €" has `endsRange`.
 */
export function findAmounts(text, hints) {
  const amounts = [];
  let taken = 0;
  for (const number of findNumbers(text, hints)) {
    if (number.start < taken) continue;
    const amount = withCurrency(text, number, taken);
    if (!amount.currency && /[a-z_]/i.test(text[number.start - 1] ?? ""))
      continue;
    const previous = amounts.at(-1);
    if (
      previous &&
      amount.start - taken <= 3 &&
      RANGE_DASH.test(text.slice(taken, amount.start))
    ) {
      previous.currency ??= amount.currency;
      amount.endsRange = true;
    }
    amounts.push(amount);
    taken = amount.end;
  }
  return amounts;
}

/** With nothing to settle it, "1.299 €" is a thousand: few prices have mills. */
export function asPrice(amount) {
  if (!amount.ambiguous || !/\d\.\d/.test(amount.text)) return amount;
  return { ...amount, value: Math.round(amount.value * 1000) };
}

/** A page's amounts, with "3.350" read as the rest of the page suggests. */
export const amountsOn = oncePerOutline(({ text, page }) => {
  const amounts = findAmounts(text);
  const decimalMark =
    amounts.some((amount) => amount.ambiguous) &&
    conventionOf(amounts, page.lang);
  return decimalMark ? findAmounts(text, { decimalMark }) : amounts;
});

/** Prices come first: templates leave `lang` at "en" and ratings at "4.5". */
function conventionOf(amounts, language) {
  const doubtful = amounts.filter((a) => a.ambiguous && a.currency);
  const alike = amounts.filter((a) => a.currency === doubtful[0]?.currency);
  const groupedBy = (sign) => {
    const price = doubtful.find(
      (a) => sign.test(a.text) && !MILLS.test(a.text),
    );
    return price && (/\d\.\d/.test(price.text) ? "," : ".");
  };
  return (
    groupedBy(ROUND_THOUSANDS) ??
    decimalMarkOf(alike) ??
    groupedBy(DOT_WITHOUT_ENGLISH_SIGN) ??
    decimalMarkOf([], language) ??
    decimalMarkOf(amounts)
  );
}

function withCurrency(text, number, taken) {
  let { value, start, end } = number;
  const following = () => text.slice(end, end + CURRENCY_MAX_CHARS);
  const lead = CURRENCY_BEFORE.exec(
    text.slice(Math.max(taken, start - CURRENCY_MAX_CHARS), start),
  );
  let currency = lead?.[1] ?? /\p{Sc}/u.exec(number.text)?.[0];
  start -= lead?.[0].length ?? 0;

  const cents =
    !/[.,]\d\d?$/.test(number.text) && LOOSE_CENTS.exec(following());
  if (
    cents &&
    (currency || cents[1] || currencyAt(text, end + cents[0].length))
  ) {
    value = Number(`${Math.trunc(asPrice(number).value)}.${cents[2]}`);
    currency ??= cents[1];
    end += cents[0].length;
  }
  const trail = !currency && currencyAt(text, end);
  if (trail) {
    currency = trail[1] ?? trail[0];
    end += trail[0].length;
  }
  return {
    value,
    start,
    end,
    text: text.slice(start, end).replaceAll("\n", ""),
    currency: currency ?? null,
    decimalMark: number.decimalMark,
    ambiguous: number.ambiguous && value === number.value,
  };
}

/** In "Pack of 2 $15" the sign belongs to the number after it. */
function currencyAt(text, position) {
  const following = text.slice(position, position + CURRENCY_MAX_CHARS);
  const leadsNext = /^(?:\s\p{Sc}|\s[$£¥₹] |\n\S{1,3} )\d/u.test(following);
  return leadsNext ? null : CURRENCY_AFTER.exec(following);
}
