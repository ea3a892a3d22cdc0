// Letters and digits of the scripts that put spaces between words.
const IN_WORD = "[a-z\\d\\u00c0-\\u02af\\u0370-\\u0dff\\u1e00-\\u1fff]";

/** Pattern source for any place that is not inside a word. */
export const EDGE = `(?<!${IN_WORD}(?=${IN_WORD}))`;

/** Pattern source for any of a list of patterns, split at a comma and a space. */
export const anyOf = (list) => `(?:${list.trim().split(/,\s+/).join("|")})`;

/** Like anyOf, as whole words. */
export const wordsOf = (list) => `${EDGE}${anyOf(list)}${EDGE}`;

/** Finds any of the words, in any case. */
export const finderOf = (list) => new RegExp(wordsOf(list), "i");

export { literal } from "../../policy/text.js";
