// Arabic, Persian, Devanagari, Bengali and full-width digits, each from zero.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯０-９]/g;
const OTHER_MARKS = /[٫٬．，’\u00a0\u2007\u2009\u202f]/g;
const PLAIN_MARKS = { "٫": ".", "٬": "'", "．": ".", "，": ",", "’": "'" };

const NUMBER = new RegExp(
  String.raw`(?<moment>\d{1,4}[-/]\d{1,2}[-/]\d{1,4}|\d{1,2}(?::\d\d){1,2}(?:\.\d+)?)(?!\d)` +
    String.raw`|(?<digits>[1-9]\d{0,2}(?:[ ']\d{3}(?!\d)){1,6}(?:[.,]\d+)?` +
    String.raw`|(?:(?<![\p{L}\d.)])\.)?\d(?:[\d.,]*\d)?)` +
    String.raw`(?:[eE](?<exponent>[+-]?\d{1,2})(?![\p{L}\d]))?` +
    String.raw`(?:(?<scale>[kKMB]| ?(?:bn|[Tt]housand|[MmBb]illion|[Tt]rillion))(?![\p{L}\d]))?`,
  "gu",
);
const POWERS = {
  k: 3,
  thousand: 3,
  m: 6,
  million: 6,
  b: 9,
  bn: 9,
  billion: 9,
  trillion: 12,
};
// A dash that joins two things ("10-20", "A-4") is not a sign.
const MINUS_BEFORE = /(?<![\p{L}\d%)-]|\d\p{Sc})[-−–]\p{Sc}?$/u;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WRITTEN_WITH = {
  ".": /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?$/,
  ",": /^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
};
const OTHER_MARK = { ".": ",", ",": "." };
const NUMBER_MAX_CHARS = 64;

/**
 * Every number in a text, in order. Dates, times and versions are not numbers.
 *
 * Each is `{value, text, start, end, decimalMark, ambiguous}`. `decimalMark` is
 * the convention that its spelling proves, or null. "3.350" proves nothing: it
 * is read by the `decimalMark` given here; without one it is read as English
 * and marked `ambiguous`.
 */
export function findNumbers(text, { decimalMark = null } = {}) {
  const plain = withPlainDigits(text);
  const numbers = [];
  for (const match of plain.matchAll(NUMBER)) {
    const { digits, exponent = 0, scale } = match.groups;
    const spelling = digits && readDigits(digits, decimalMark);
    if (!spelling) continue;
    const before = plain.slice(Math.max(0, match.index - 3), match.index);
    const minus = MINUS_BEFORE.exec(before)?.[0] ?? "";
    const power = Number(exponent) + (POWERS[scale?.trim().toLowerCase()] ?? 0);
    const start = match.index - minus.length;
    const end = match.index + match[0].length;
    numbers.push({
      value: Number(`${minus && "-"}${spelling.decimal}e${power}`) || 0,
      text: text.slice(start, end),
      start,
      end,
      decimalMark: spelling.proves,
      ambiguous: !decimalMark && EITHER_WAY.test(digits),
    });
  }
  return numbers;
}

/** The decimal mark that most of `numbers` prove, else the language's, or null. */
export function decimalMarkOf(numbers, language) {
  const votes = { ".": 0, ",": 0 };
  for (const { decimalMark } of numbers) {
    if (decimalMark) votes[decimalMark] += 1;
  }
  if (votes["."] === votes[","]) return decimalMarkOfLanguage(language);
  return votes["."] > votes[","] ? "." : ",";
}

/** Keeps the length, so that positions hold in the original text. */
function withPlainDigits(text) {
  return text
    .replace(OTHER_MARKS, (mark) => PLAIN_MARKS[mark] ?? " ")
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return code - ZEROS.findLast((zero) => zero <= code);
    });
}

function readDigits(digits, assumedMark) {
  if (digits.length > NUMBER_MAX_CHARS) return null;
  const joined = digits.replace(/[ ']/g, "");
  const readAs = (mark, proves) => ({
    decimal: joined.replaceAll(OTHER_MARK[mark], "").replace(mark, "."),
    proves,
  });
  if (EITHER_WAY.test(digits)) return readAs(assumedMark ?? ".", null);
  const marks = [".", ","].filter((mark) => WRITTEN_WITH[mark].test(joined));
  if (marks.length === 0) return null;
  return readAs(marks[0], marks.length === 1 ? marks[0] : null);
}

function decimalMarkOfLanguage(language) {
  const tag = /^[a-z]{2,3}(?:-[a-z]{2})?\b/i.exec(
    language?.trim().replace("_", "-") ?? "",
  );
  const [locale] = Intl.NumberFormat.supportedLocalesOf(tag?.[0]);
  if (!locale) return null;
  const half = (0.5).toLocaleString(locale, { numberingSystem: "latn" });
  return half.includes(",") ? "," : ".";
}
