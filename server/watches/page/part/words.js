import { foldPageText } from "../text.js";

// Scripts that put spaces between words; in the others a phrase may start anywhere.
const LETTER = "[a-zß-ɏͰ-ӿḀ-ỿ]";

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
  return new RegExp(`(?<!${LETTER})(?:${phrases.join("|")})(?!${LETTER})`);
}

/** The form in which names are compared: "Opening hours:" is "opening-hours". */
export function nameKey(text) {
  return foldPageText(text)
    .replace(/[^\p{L}\p{M}\d+]+/gu, " ")
    .trim();
}

/** The words that an element's author gave it: "oldPrice" is "old price". */
export function markupWords({ attribs }) {
  const { id = "", class: classes = "", itemprop = "" } = attribs;
  return `${id} ${classes} ${itemprop} ${attribs["data-testid"] ?? ""}`
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ");
}
