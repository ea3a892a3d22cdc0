import { nameIn, subjectOf, trim, wordsAfter } from "../phrases.js";
import { find, is, textOf } from "../terms.js";
import { pageText } from "./text.js";

/** `the status changes to Approved`, `the status is no longer Pending`. */
export function readOutcome({ cues, terms }) {
  const verb = find(cues, "change") ?? find(cues, "be");
  if (!verb) return null;
  const subject = subjectOf(terms, verb);
  const rest = wordsAfter(terms, verb);
  const to = rest.findLastIndex((term) => is(term, "to"));
  const hasOutcome = is(verb, "change")
    ? to >= 0 && /^(?:the|my|status)$/.test(subject[0]?.word) && nameIn(subject)
    : /\b(?:status|state)$/i.test(nameIn(subject));
  const words = trim(rest.slice(to + 1), "not filler");
  if (!hasOutcome || !is(words[0], "word") || find(words, "part")) return null;
  return pageText(textOf(words), is(rest[0], "not"));
}
