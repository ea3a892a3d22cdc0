import { HINTS, unresolved } from "../hints.js";
import {
  awaitsAnEnd,
  isNegated,
  subjectOf,
  trim,
  wordsAfter,
} from "../phrases.js";
import { find, is, matchRoles, textOf } from "../terms.js";

const DESCRIBED =
  "anything new feed release statusPage outage trouble change page";

export function pageText(text, disappears) {
  if (!text) return unresolved(HINTS.noText);
  return {
    kind: "page_text",
    text,
    direction: disappears ? "disappears" : "appears",
  };
}

/** `"Add to cart" shows up`, `no longer says sold out`, `changes to "Open"`. */
export function readQuotedText({ cues, terms }) {
  const verb = find(cues, "vanish") ?? find(cues, "say appear show back");
  const quote = soughtQuote(cues) ?? (verb && soughtQuote(terms));
  if (!quote) return readEndOfText(cues, terms);
  const index = terms.indexOf(quote);
  if (terms.some((_, at) => matchRoles(terms, at, "quote or quote"))) {
    return unresolved(HINTS.twoConditions);
  }
  if (verb) {
    const negated = isNegated(terms, verb) || isNegated(terms, quote);
    return pageText(quote.quoted, is(verb, "vanish") !== negated);
  }
  const previous = terms[index - 1];
  if (find(cues, "fall rise") && !find(cues, "wording label")) return null;
  if (is(previous, "unequal") || find(cues, "fall"))
    return pageText(quote.quoted, true);
  if (find(cues, "change") && !isOutcome(terms, index)) return null;
  if (is(terms[index + 1], "part") || is(previous, "part")) return null;
  // In `"Beta" expires`, a verb unknown here tells what becomes of the text.
  const [fate] = trim(
    terms.slice(index + 1),
    "target label wording be helper filler",
    "",
  );
  if (is(fate, "word down")) return unresolved(HINTS.noDirection);
  return pageText(
    quote.quoted,
    Boolean(find(cues, "not unequal")) && !is(previous, "to"),
  );
}

/** `It says "Coming soon". Tell me when it doesn't`, or `when that changes`. */
function readEndOfText(cues, terms) {
  const quote = terms.find(
    (term, index) => is(term, "quote") && is(terms[index - 1], "say show"),
  );
  return quote && awaitsAnEnd(cues) ? pageText(quote.quoted, true) : null;
}

function soughtQuote(terms) {
  const quotes = terms.filter((term) => is(term, "quote"));
  const spoken = quotes.find((quote) =>
    is(terms[terms.indexOf(quote) - 1], "say show to"),
  );
  return spoken ?? quotes[0];
}

/** `it changes to "Open"`, as against `any changes to "Opening hours"`. */
function isOutcome(terms, index) {
  const subject = terms[index - 3];
  return (
    is(terms[index - 1], "to") &&
    Boolean(subject) &&
    !is(subject, "article place watch ask be when pause show")
  );
}

/** `Add to cart appears`, `the word sale is on`, `sold out is no longer on`. */
export function readBareText({ cues, terms }) {
  const verb = find(cues, "vanish") ?? find(cues, "appear say show");
  if (!verb) return readVerblessText(cues, terms);
  // In "customers say example.org is down", it is not the page that speaks.
  if (matchRoles(terms, terms.indexOf(verb), "say target")) return null;
  const subject = trim(
    subjectOf(terms, verb),
    "or article wording label",
    "wording label",
  );
  const object = trim(
    wordsAfter(terms, verb),
    "article wording place filler",
    "wording label filler to",
  );
  const words = subject.length > 0 ? subject : object;
  if (isDescription(words, verb)) return null;
  if (words.length === 0 && /^exist/.test(verb.word))
    return { kind: "http_status" };
  if (is(verb, "say")) return unresolved(HINTS.noText);
  return pageText(textOf(words), is(verb, "vanish") !== isNegated(terms, verb));
}

/** "A new job appears" describes what to wait for; "New arrivals appears" spells it out. */
function isDescription(words, verb) {
  if (is(words.at(-1), "part or")) return true;
  const isTitled =
    words[0]?.start > 0 &&
    /^\p{Lu}/u.test(words[0].text) &&
    verb.text === verb.word;
  if (
    words.length > 1 &&
    (isTitled || is(verb, "vanish")) &&
    !find(words, "part anything")
  )
    return false;
  return is(words[0], DESCRIBED) || is(words.at(-1), DESCRIBED);
}

function readVerblessText(cues, terms) {
  const target = find(cues, "target");
  const isOnPage =
    target?.word === "on" && is(terms[terms.indexOf(target) - 1], "be not");
  if (isOnPage) {
    const words = trim(
      subjectOf(terms, target),
      "article wording",
      "wording label",
    );
    return pageText(textOf(words), isNegated(terms, target));
  }
  const noun = find(cues, "wording");
  if (!noun || find(cues, "change")) return null;
  const words = trim(wordsAfter(terms, noun), "pause", "filler");
  return words.length > 0
    ? pageText(textOf(words), isNegated(terms, noun))
    : null;
}
