import { find, is, textOf } from "./terms.js";

/** Terms that surround a condition and are no part of it. */
export const FRAME =
  "ask alert watch check ensure polite when because pause schedule duration";
/** Terms that may stand between a subject and the word that tells its fate. */
const LINKING = "be helper stay filler not back pronoun to fall rise";
const UNNAMING = `${LINKING} article place or anything page called new change target`;
const KIND_OF_NAME = "part wording field quantity";

export function trim(terms, leading, trailing = leading) {
  const start = terms.findIndex((term) => !is(term, leading));
  const end = terms.findLastIndex((term) => !is(term, trailing));
  return start < 0 ? [] : terms.slice(start, end + 1);
}

/** From `term` to the end of its phrase; a colon may open the phrase. */
export function wordsAfter(terms, term) {
  const rest = terms.slice(terms.indexOf(term) + 1);
  const end = rest.findIndex(
    (next, index) =>
      is(next, `${FRAME} target`) && (index > 0 || next.text !== ":"),
  );
  return end < 0 ? rest : rest.slice(0, end);
}

/** The run of terms with these roles that ends just before `term`. */
function runBefore(terms, term, roles) {
  const before = terms.slice(0, terms.indexOf(term));
  return before.slice(before.findLastIndex((other) => !is(other, roles)) + 1);
}

/** "Sold out" in "when Sold out on example.org is no longer shown". */
export function subjectOf(terms, verb) {
  const links = runBefore(terms, verb, `${LINKING} target`);
  const before = terms.slice(0, terms.indexOf(verb) - links.length);
  const start = before.findLastIndex((term) => is(term, `${FRAME} target`));
  return before.slice(start + 1);
}

/** "The price" in "watch the price on example.org and tell me if it changes". */
export function topicOf(terms) {
  const verb = find(terms, "watch check");
  return verb ? wordsAfter(terms, verb) : [];
}

export function isNegated(terms, term) {
  const links = runBefore(
    terms,
    term,
    `${LINKING} target article page respond show`,
  );
  return links.filter((link) => is(link, "not")).length % 2 === 1;
}

/** What a phrase calls a part, field or number; null for "it" or "the page". */
export function nameIn(phrase) {
  const exact = find(phrase, "css path") ?? find(phrase, "quote");
  if (exact) return exact.quoted ?? exact.text;
  const words = trim(phrase, `${UNNAMING} ${KIND_OF_NAME}`, UNNAMING);
  const noun = words.findLastIndex((term) => is(term, "part field"));
  if (noun > 0) return textOf(words.slice(0, noun));
  if (is(words[0], "price")) return "price";
  if (is(words[0], "stock") && !is(words[1], "price")) return "stock";
  const name = trim(words, "", `${UNNAMING} wording`);
  return textOf(name) || titleIn(phrase);
}

/** "Updates" in "the Updates section", though the lexicon knows the word. */
function titleIn(phrase) {
  const noun = phrase.findLastIndex((term) => is(term, "part field"));
  const words =
    noun < 0
      ? phrase.filter((term) => is(term, "quantity"))
      : phrase.slice(0, noun);
  const start = words.findLastIndex((term) => is(term, "article place"));
  return textOf(words.slice(start + 1)) || null;
}
