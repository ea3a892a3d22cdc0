import { isRepository } from "../../feeds/repositories.js";
import { HINTS, unresolved } from "../hints.js";
import {
  FRAME,
  isNegated,
  lastNounPhrase,
  nameIn,
  subjectOf,
  topicOf,
  wordsAfter,
} from "../phrases.js";
import { find, is, textOf } from "../terms.js";
import { isJson } from "./numberName.js";

const NAMES_NOTHING = `${FRAME} target article place to page pronoun or repository forge filler`;
const NAMES_A_PART = "css path price stock part field";
const OPENS_OBJECT = `to place article pause quote ${NAMES_A_PART}`;
const SAYS_WHEN =
  /\b(?:(?:next|this|coming)(?: \w+)? (?:hour|day|week|month|year)s?|at night|future|point)$/i;
const NAMES_ITSELF = /^(?:heading|header|table)$/;

/** `anything changes`, `the Opening hours section changes`, `updates to`. */
export function readChange(clause) {
  const { cues, terms } = clause;
  const verb =
    cues.findLast((term) => is(term, "change")) ??
    (find(cues, "part") && cues.find(({ word }) => word === "added"));
  if (!verb) {
    const anything = find(cues, "anything");
    // "Tell me something" waits for nothing.
    const frames =
      anything?.word === "something" ? "when be" : "when ask watch be";
    const isNews =
      find(cues, "new publish") ||
      (anything && !find(cues, "word") && find(terms, frames));
    return isNews ? wholeTarget(clause) : null;
  }
  if (isNegated(terms, verb) && !find(terms, "ensure"))
    return unresolved(HINTS.noChange);
  const name =
    whatChanges(terms, verb) ??
    nameIn(topicOf(terms)) ??
    find(terms, "css path")?.text;
  if (name) return part(clause, name);
  const noun = find(cues, "part");
  if (!noun) return wholeTarget(clause);
  return NAMES_ITSELF.test(noun.word)
    ? part(clause, noun.text)
    : unresolved(HINTS.noPart);
}

function whatChanges(terms, verb) {
  const subject = lastNounPhrase(subjectOf(terms, verb));
  if (is(subject[0], "not")) return null;
  const next = terms[terms.indexOf(verb) + 1];
  const rest = wordsAfter(terms, verb);
  const object =
    is(next, OPENS_OBJECT) && !SAYS_WHEN.test(textOf(rest))
      ? nameIn(rest)
      : null;
  // In "the council updates example.org", the subject is who does it.
  if (is(next, "article") || (is(next, "target") && !next.isPlace))
    return object;
  // In "any small change to the menu", the words before tell its size.
  const isNoun =
    is(next, "to") ||
    (is(subject[0], "to place") && !find(terms, "part")) ||
    subject.some(({ word }) => /^(?:an?|any|some)$/.test(word));
  if (isNoun && !find(subject, NAMES_A_PART)) return object;
  return nameIn(subject) ?? object;
}

/** `watch the price on`, `follow example.org/feed.xml`: no event is named. */
export function readTopic(clause) {
  const { cues, terms, shape, url } = clause;
  if (cues.length < terms.length) return null;
  if (shape === "feed" || shape === "statusPage") return wholeTarget(clause);
  const words = terms.filter((term) => !is(term, NAMES_NOTHING));
  if (find(terms, "when") || find(words, "be helper")) return null;
  if (words.length > 0) {
    const isNamed = find(words, NAMES_A_PART);
    const name = nameIn(topicOf(terms)) ?? (isNamed && nameIn(words));
    return name ? part(clause, name) : null;
  }
  if (url && isRepository(url)) return { kind: "releases" };
  if (!find(terms, "watch check alert")) return null;
  if (shape === "health") return { kind: "http_status" };
  return find(terms, "watch schedule") ? wholeTarget(clause) : null;
}

function part(clause, name) {
  return isJson(clause)
    ? { kind: "json_threshold", jsonPath: name }
    : { kind: "page_part", selector: name };
}

function wholeTarget({ shape, cues, terms, url }) {
  if (shape === "feed" || shape === "statusPage") return { kind: "feed" };
  if (url && isRepository(url) && /\/(?:releases|tags)\b/.test(url.pathname))
    return { kind: "releases" };
  const isShorthand = terms.some((term) => is(term, "target") && !term.address);
  if (!isShorthand && !find(terms, "repository")) return { kind: "page_any" };
  return find(cues, "word trouble")
    ? unresolved(HINTS.onlyReleases)
    : { kind: "releases" };
}
