const CUT_MARK = "…";
/* eslint-disable no-control-regex -- finding them is the point */
// ECMA-48's three forms. Node's stripVTControlCharacters garbles links, window
// titles and colours written with colons.
const TERMINAL_CODES =
  /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b\n]*(?:\x07|\x1b\\)|[ -/]*[0-~])/g;
const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f-\x9f\ufeff]/g;
/* eslint-enable no-control-regex */
// Unicode's own bound for a run of accents, which no language comes near.
const PILED_MARKS = /[\p{M}\uff9e\uff9f]{31,}/gu;
const graphemes = new Intl.Segmenter("en", { granularity: "grapheme" });

/** Text without colour codes, control characters or mixed line endings. */
export function cleanText(text) {
  return text
    .replace(TERMINAL_CODES, "")
    .replace(/\r\n?/g, "\n")
    .replace(CONTROL_CHARACTERS, "")
    .toWellFormed()
    .trim();
}

/** Copying from a page, a chat or a contact brings invisible characters along. */
export function cleanAddress(text) {
  return cleanText(text.replace(/\p{Cf}/gu, ""));
}

/** False for text of only spaces and zero-width marks. */
export function isVisible(text) {
  return /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text);
}

export function oneLine(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Pattern source that matches `text` itself. */
export const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/** Normalising sorts each run of accents, in time that grows with its square. */
export function normaliseText(text, form) {
  return text
    .replace(PILED_MARKS, (marks) => marks.slice(0, 30))
    .normalize(form);
}

/** The form in which two texts are compared: case and spacing don't count. */
export function foldText(text) {
  return oneLine(normaliseText(text, "NFKC")).toLowerCase();
}

/** At most `maxChars` code points, cut between whole characters and marked. */
export function cutText(text, maxChars) {
  if (text.length <= maxChars) return text;
  const points = Array.from(text.slice(0, 2 * maxChars + 2));
  if (points.length <= maxChars) return text;
  const end = points.slice(0, maxChars - 1).join("").length;
  const { index } = graphemes.segment(text.slice(0, end + 2)).containing(end);
  return text.slice(0, index) + CUT_MARK;
}
