import { EDGE, anyOf, literal, wordsOf } from "../patterns.js";

const LOCALES = `en de fr es it pt nl pl cs sk sl hr hu ro sv da nb fi et tr el
  ru uk bg he hi th id vi ja zh zh-Hant ko`.split(/\s+/);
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

const COUNT = String.raw`(?:\d{1,4}|${wordsOf(`an?, one, a few, une?, quelques, eine[mr], wenigen, una,
  unos, uma?, een, en, ett?`)}['’]?)`;
const ROUGHLY = `(?:${anyOf(`about, almost, over, less than(?= a ), environ, presque, plus de, etwa, fast,
  más de, alrededor de, cerca de, circa, ongeveer, około, около`)} )?`;

// Spares a table of figures from trying every unit at every digit.
const BEFORE_A_WORD = "(?= ?[^ -@|])";

const PAST_PHRASES = inEveryLocale(pastPhrasesIn).filter(
  ([, ending]) => ending,
);

function pastPhrases() {
  const endings = new Map();
  for (const [opening, ending] of PAST_PHRASES) {
    endings.set(opening, [...(endings.get(opening) ?? []), ending]);
  }
  return [...endings]
    .map(
      ([opening, list]) =>
        longestFirst([opening]) +
        ROUGHLY +
        COUNT +
        BEFORE_A_WORD +
        longestFirst(list),
    )
    .join("|");
}

const ENGLISH_UNIT = anyOf(`sec(?:ond)?s?, min(?:ute)?s?, h(?:ou)?rs?, days?,
  w(?:ee)?ks?, mo(?:nth)?s?, y(?:ea)?rs?, [smhdwy]`);

/** Pattern source for "2 hours, ", "5m" */
export const DURATION_PART = `${COUNT} ?${ENGLISH_UNIT}(?:,? and |[,.]? |)`;

/** Pattern source for "5 minutes ago", "il y a 6 jours", "3天前", but not "3日前まで" (until 3 days before). */
export const TIME_AGO = `${EDGE}(?:${ROUGHLY}(?:${DURATION_PART}){1,6}ago|${pastPhrases()})${EDGE}(?![ぁ-ゖ]|까지)`;

/** Finds a word such as "ago" or "vor", which is far quicker than finding TIME_AGO. */
export const PAST_WORD = new RegExp(
  EDGE +
    longestFirst(
      PAST_PHRASES.map(
        ([opening, ending]) => opening.trim() || ending.split(/\s/).at(-1),
      ),
    ) +
    EDGE,
  "i",
);

const DATE_NAMES = new Set([...inEveryLocale(namesIn), "today", "yesterday"]);

/** Whether a word names a month or a day in one of the languages. */
export const isDateName = (word) => DATE_NAMES.has(word.toLowerCase());

const ZONE =
  anyOf(String.raw`[ap]\.?m, utc, gmt, [ecmp][sd]?t, [cew]es?t, [bij]st,
  ae[sd]t, mes?z, msk, uhr, hrs`);
const LINK = anyOf(
  "is, at, on, of, the, à, le, um, am, den, de, el, a las, alle, om, às, в",
);
const NAME = "([a-zà-ӿ-]{3,15})";
const CLOCK = String.raw`\d\d?(?:[:h]\d\d(?::\d\d(?:\.\d{1,9})?)?|(?= ?[ap]\.?m\b)|\.\d\d(?= uhr))(?:z|\+\d\d:?\d\d)?(?: ?\(?${ZONE}\b(?:(?<=\.m)\.)?\)?){0,2}`;
const DAY = String.raw`\d{1,4}[-/.年] ?\d\d?[-/.月] ?\d{1,4}[t日]?|\d\d?(?:st|nd|rd|th|er|\.)? (?:de |of )?${NAME}\.?(?:,? (?:de )?\d{4})?|${NAME}\.?(?: {1,2}\d\d?(?:st|nd|rd|th)?(?![:./-]?\d)(?:,? \d{4})?)?`;
const MOMENT_PART = new RegExp(
  `([ :：,|–-]{0,4}(?:${LINK}:? ){0,2})(?:(${CLOCK})|${DAY}|(?<=:\\d\\d:\\d\\d(?: [a-z]{3,4})? )20\\d\\d\\b)`,
  "iy",
);
const MOMENT_MAX_PARTS = 5;

/**
 * The date, time or both that follow a label, as `{start, end, hasTime}`. It
 * ends before any other number, which may be the news.
 */
export function momentAt(text, position) {
  let moment = null;
  MOMENT_PART.lastIndex = position;
  for (let count = 0; count < MOMENT_MAX_PARTS; count += 1) {
    const [part, leadIn, clock, ...names] = MOMENT_PART.exec(text) ?? [];
    if (!part || !names.every((name) => !name || isDateName(name))) break;
    if (clock && moment?.hasTime) break;
    moment ??= { start: position + leadIn.length, hasTime: false };
    moment.end = MOMENT_PART.lastIndex;
    moment.hasTime ||= Boolean(clock);
  }
  return moment;
}
