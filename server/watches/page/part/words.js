import { foldPageText } from "../text.js";

// Scripts that put spaces between words; in the others a phrase may start anywhere.
const LETTER = "[a-zß-ɏͰ-ӿḀ-ỿ]";
const MARKUP_MAX_CHARS = 300;
const FILLER =
  /^(?:the|a|an|of|in|on|for|and|current|number|count|section|part|row|column|table|list|box|field|line|plan|value|rate|amount)$/;

/**
 * A pattern that finds any of the comma-separated phrases in lower-case text.
 * A `*` stands for any ending of its word.
 */
export function anyPhrase(list) {
  const phrases = list
    .trim()
    .split(/,\s*/)
    .map((phrase) =>
      phrase
        .replace(/\s+/g, " ")
        .replace(/[.+]/g, "\\$&")
        .replaceAll("*", `${LETTER}{0,20}`),
    );
  return new RegExp(
    `(?<!${LETTER}|\\d(?=\\d))(?:${phrases.join("|")})(?!${LETTER})`,
  );
}

/** The form in which names are compared: "Opening hours:" is "opening-hours". */
export function nameKey(text) {
  return foldPageText(text)
    .normalize("NFD")
    .replace(/'|[\u0300-\u036f]/g, "")
    .replace(/[^\p{L}\p{M}\d+]+/gu, " ")
    .trim();
}

/** The words that an element's author gave it: "oldPrice" is "old price". */
export function markupWords({ attribs }) {
  return [attribs.id, attribs.class, attribs.itemprop, attribs["data-testid"]]
    .map((names = "") => names.slice(0, MARKUP_MAX_CHARS))
    .join(" ")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ");
}

/** The words of a name that tell it from others, without plural endings. */
export function stemsOf(key) {
  const words = key.split(" ");
  const telling = words.filter((word) => !FILLER.test(word));
  return (telling.length > 0 ? telling : words).map((word) =>
    word.length > 3 ? word.replace(/s$/, "") : word,
  );
}

export function hasWords(key, words) {
  if (!words.every((word) => key.includes(word))) return false;
  const present = [...key.split(" "), ...stemsOf(key)];
  // Chinese, Japanese and Thai have no spaces to tell where a word ends.
  return words.every((word) => present.includes(word) || /\p{Lo}/u.test(word));
}
