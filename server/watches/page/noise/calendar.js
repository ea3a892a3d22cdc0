import { EDGE, anyOf, literal, wordsOf } from "../patterns.js";

const LOCALES = `en de fr es it pt nl pl cs sk sl hr hu ro sv da nb fi et tr el
  ru uk bg id vi ja zh zh-Hant ko`.split(/\s+/);
const UNITS = ["second", "minute", "hour", "day", "week", "month", "year"];
// One count for each plural form that these languages have.
const COUNTS = [1, 2, 3, 5, 21];
const STYLES = ["long", "short"];

function longestFirst(phrases) {
  const sorted = [...new Set(phrases)].sort((a, b) => b.length - a.length);
  const sources = sorted.map((phrase) =>
    literal(phrase).replaceAll("\\.", "\\.?").replace(/\s/g, " ?"),
  );
  return `(?:${sources.join("|")})`;
}

function namesIn(locale, style) {
  const names = (options, count, dateOf) => {
    const { format } = new Intl.DateTimeFormat(locale, options);
    return Array.from({ length: count }, (_, index) => format(dateOf(index)));
  };
  return [
    ...names({ weekday: style }, 7, (day) => new Date(2024, 0, day + 1)),
    ...names(
      { month: style, day: "numeric" },
      12,
      (month) => new Date(2024, month, 9),
    ),
  ].flatMap((name) => name.toLowerCase().match(/\p{L}[\p{L}-]{2,}/gu) ?? []);
}

function pastPhrasesIn(locale, style) {
  const formatter = new Intl.RelativeTimeFormat(locale, { style });
  return UNITS.flatMap((unit) =>
    COUNTS.map((count) => formatter.format(-count, unit).split(/\d+/)),
  );
}

const inEveryLocale = (list) =>
  LOCALES.flatMap((locale) => STYLES.flatMap((style) => list(locale, style)));

const COUNT =
  anyOf(String.raw`\d{1,4}, an?, one, a few, une?, quelques, eine[mr],
  wenigen, una, unos, uma?, een`);

function pastPhrases() {
  const endings = new Map();
  for (const [opening, ending] of inEveryLocale(pastPhrasesIn)) {
    if (ending) endings.set(opening, [...(endings.get(opening) ?? []), ending]);
  }
  return [...endings]
    .map(
      ([opening, list]) => longestFirst([opening]) + COUNT + longestFirst(list),
    )
    .join("|");
}

const ENGLISH_UNIT = anyOf(`sec(?:ond)?s?, min(?:ute)?s?, h(?:ou)?rs?, days?,
  w(?:ee)?ks?, mo(?:nth)?s?, y(?:ea)?rs?, [smhdwy]`);

// What follows is pattern source, to be matched in any case.

/** "2 hours, ", "5m" */
export const DURATION_PART = `${COUNT} ?${ENGLISH_UNIT}(?:,? and |,? |)`;

/** "5 minutes ago", "il y a 6 jours", "3天前", but not "3日前まで" (until 3 days before). */
export const TIME_AGO = `${EDGE}(?:(?:about |almost |less than (?=a ))?(?:${DURATION_PART}){1,3}ago|${pastPhrases()})${EDGE}(?![ぁ-ゖ]|까지)`;

export const DATE_NAME = `${EDGE}${longestFirst(inEveryLocale(namesIn))}${EDGE}`;

export const TIME_OF_DAY = String.raw`\d(?:[:h时時]\d\d| ?[ap]\.?m\b|\.\d\d uhr)`;

const ZONE =
  wordsOf(String.raw`[ap]\.?m, utc, gmt, [ecmp][sd]?t, [cew]es?t, [bij]st,
  ae[sd]t, mes?z, msk, uhr, hrs`);
const NUMBER = String.raw`\d{1,10}(?!\d)(?:st|nd|rd|th|er|[ap]m|[thz](?![a-z])|[年月日时時分秒])?`;
const LINK = wordsOf(
  "at, on, of, the, à, le, um, am, den, de, a las, alle, om, às, в",
);
const CLOCK = String.raw`\d\d?(?:[:h]\d\d(?::\d\d(?:\.\d{1,9})?)?|(?= ?[ap]\.?m\b)|\.\d\d(?= uhr))(?:z|[ap]m|\+\d\d:?\d\d)?(?: \(?${ZONE}\.?\)?){0,2}`;
const DAY = String.raw`(?:\d{1,4}[-/.年] ?\d\d?[-/.月] ?\d{1,4}[t日]?|\d\d?(?:st|nd|rd|th|er|\.)? (?:de |of )?${DATE_NAME}\.?(?:,? (?:de )?\d{4})?|${DATE_NAME}\.?(?: ${NUMBER}(?![:./-]\d)(?:,? \d{4})?)?|today|yesterday)`;

/** A date, a time or both. It ends before any other number, which may be the news. */
export const MOMENT = `(?:${DAY}|${CLOCK})(?:[ ,|–-]{0,3}(?:${LINK} )?(?:${DAY}|${CLOCK})){0,3}`;

/** What stands between a label and its moment. */
export const LEAD_IN = `[ :：,|–-]{0,4}(?:${LINK}:? ){0,2}`;
