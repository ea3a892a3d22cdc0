import { isRepository } from "../../feeds/repositories.js";
import { HINTS, unresolved } from "../hints.js";
import {
  FRAME,
  isNegated,
  nameIn,
  subjectOf,
  topicOf,
  wordsAfter,
} from "../phrases.js";
import { find, is } from "../terms.js";
import { isJson } from "./threshold.js";

const NAMES_NOTHING = `${FRAME} target article place to page pronoun or repository forge filler`;

/** `anything changes`, `the Opening hours section changes`, `updates to`. */
export function readChange(clause) {
  const { cues, terms } = clause;
  const verb = cues.findLast((term) => is(term, "change"));
  if (!verb) return find(cues, "new anything") ? wholeTarget(clause) : null;
  if (isNegated(terms, verb)) return unresolved(HINTS.noChange);
  const name =
    nameIn(subjectOf(terms, verb)) ??
    nameIn(wordsAfter(terms, verb)) ??
    nameIn(topicOf(terms)) ??
    find(terms, "css path")?.text;
  return name ? part(clause, name) : wholeTarget(clause);
}

/** `watch the price on`, `follow example.org/feed.xml`: no event is named. */
export function readTopic(clause) {
  const { cues, terms, shape, url } = clause;
  if (cues.length < terms.length) return null;
  if (shape === "feed" || shape === "statusPage") return wholeTarget(clause);
  const words = terms.filter((term) => !is(term, NAMES_NOTHING));
  if (find(terms, "when") || find(words, "be helper")) return null;
  if (words.length > 0) {
    const isNamed = find(words, "css path price stock part field");
    const name = nameIn(topicOf(terms)) ?? (isNamed && nameIn(words));
    return name ? part(clause, name) : null;
  }
  if (!find(terms, "watch check alert")) return null;
  if (shape === "health") return { kind: "http_status" };
  if (url && isRepository(url)) return { kind: "releases" };
  return find(terms, "watch schedule") ? wholeTarget(clause) : null;
}

function part(clause, name) {
  return isJson(clause)
    ? { kind: "json_threshold", jsonPath: name }
    : { kind: "page_part", selector: name };
}

function wholeTarget({ shape, terms }) {
  if (shape === "feed" || shape === "statusPage") return { kind: "feed" };
  return { kind: find(terms, "repository") ? "releases" : "page_any" };
}
