import { find, is, textOf } from "./terms.js";

/** Terms that surround a condition and are no part of it. */
export const FRAME =
  "ask alert watch check ensure polite when because pause schedule duration";
/** Terms that may stand between a subject and the word that tells its fate. */
const LINKING = "be helper stay filler not back pronoun to fall rise";
const UNNAMING = `${LINKING} article place or anything page called new change target`;
/** As in "the rate shown on" or "the count returned by". */
const WHERE_FOUND = "publish show appear respond by";
/** "Of the Team plan" picks one price among several; "of this lamp" does not. */
const OWNER =
  /^(?:of|for) (?!th(?:is|at|ese|ose) |(?:the |my )?(?:item|product)$)/i;
/** "The number next to Total" goes by that label. */
const BESIDE = /^(?:next to|beside|under|after) (?:the )?(?=\p{L})/u;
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
  const phrase = before.slice(start + 1);
  // In "the price on example.org wobbles below 5", the subject came before the address.
  const followsSubject =
    before[start]?.isPlace && phrase.length === 1 && is(phrase[0], "word");
  const earlier = followsSubject ? subjectOf(terms, before[start]) : [];
  return nameIn(earlier) ? earlier : phrase;
}

/** "The price" in "watch the price on example.org and tell me if it changes". */
export function topicOf(terms) {
  const verb = find(terms, "watch check");
  if (verb) return wordsAfter(terms, verb);
  const target = find(terms, "target");
  const phrase = target ? lastNounPhrase(subjectOf(terms, target)) : [];
  return find(phrase, "part field price quantity") ? phrase : [];
}

/** "The Fees section" in "I only care about the Fees section". */
export function lastNounPhrase(phrase) {
  if (!find(phrase, "pronoun")) return phrase;
  const start = phrase.findLastIndex((term) => is(term, "article"));
  return start < 0
    ? phrase.filter((term) => is(term, "price stock"))
    : phrase.slice(start);
}

/** "That changes" and "it doesn't" wait for the end of something said before. */
export function awaitsAnEnd(cues) {
  return (
    Boolean(find(cues, "not change")) &&
    cues.every((term) =>
      is(term, `${LINKING} article wording label change polite schedule`),
    )
  );
}

export function mentionsApi(terms) {
  return terms.some(
    (term) =>
      is(term, "page target") && /(?:^| )(?:api|json)(?: |$)/i.test(term.text),
  );
}

export function isNegated(terms, term) {
  const links = runBefore(
    terms,
    term,
    `${LINKING} target article page respond show`,
  );
  // "Is it still in stock?" waits for the day that it is not.
  const reverses = (link) =>
    is(link, "not") || (link.word === "still" && !find(terms, "ensure"));
  return links.filter(reverses).length % 2 === 1;
}

/** What a phrase calls a part, field or number; null for "it" or "the page". */
export function nameIn(phrase) {
  const exact = find(phrase, "css path");
  if (exact) return exact.quoted ?? exact.text;
  const name = find(phrase, "quote")?.quoted ?? spokenName(phrase);
  // A table's row or column often shares its name with a heading.
  const noun = phrase.findLast((term) => is(term, "part"))?.word;
  const isTableLine = /^(?:row|column)$/.test(noun) && !name?.startsWith(noun);
  return name && isTableLine ? `${name} ${noun}` : name;
}

function spokenName(phrase) {
  const words = trim(
    withoutPageName(phrase),
    `${UNNAMING} ${KIND_OF_NAME} respond say show`,
    UNNAMING,
  );
  const noun = words.findLastIndex(
    (term) => is(term, "part field") || term.word === "value",
  );
  if (noun > 0) {
    // The name follows in "under the heading Fees", and leads in "fees in the table".
    const following =
      is(words[noun - 1], "article") && spokenName(words.slice(noun + 1));
    return following || textOf(trim(words.slice(0, noun), "", "article place"));
  }
  const numbered = phrase[phrase.indexOf(words[0]) - 1];
  if (is(words[0], "number") && is(numbered, "part"))
    return textOf([numbered, ...words]);
  const hasOwner = OWNER.test(textOf(words.slice(1)));
  if (is(words[0], "price") && !hasOwner) return "price";
  if (is(words[0], "stock") && !is(words[1], "price")) return "stock";
  const name = trim(words, "", `${UNNAMING} wording ${WHERE_FOUND}`);
  return textOf(name).replace(BESIDE, "") || titleIn(phrase);
}

/** "The careers page" names no part, and "the fees on the tuition page" only one. */
function withoutPageName(phrase) {
  const words = trim(phrase, "", LINKING);
  if (!is(words.at(-1), "page")) return phrase;
  const place = words.findLastIndex((term) => is(term, "place"));
  return words.slice(0, Math.max(0, place));
}

/** "Updates" in "the Updates section", though the lexicon knows the word. */
function titleIn(phrase) {
  const noun = phrase.findLastIndex((term) => is(term, "part field"));
  const words = phrase.slice(0, Math.max(0, noun));
  const start = words.findLastIndex((term) => is(term, "article place"));
  return (
    textOf(words.slice(start + 1)) || (find(phrase, "quantity")?.text ?? null)
  );
}
