import { STATUS_CODES } from "node:http";

import { HINTS, unresolved } from "../hints.js";
import { nameIn, subjectOf } from "../phrases.js";
import { find, is } from "../terms.js";

const HTTP_STATUS = { kind: "http_status" };

/** `stops returning 200`, `gives a 503`, `status code != 204`. */
export function readStatusCode({ cues, terms }) {
  const code = cues.find(
    (term) => is(term, "number") && term.text in STATUS_CODES,
  );
  const isNamed = Boolean(find(cues, "httpStatus"));
  if (find(terms, "path field css price")) return null;
  if (!code) return isNamed ? HTTP_STATUS : null;
  if (!isNamed && !isAnswer(cues, terms, code)) return null;

  const isExpected =
    find(cues, "not unequal") || find(terms, "ensure") || code.value < 300;
  const isFailure = code.value === 404 || code.value >= 500;
  if (code.value >= 300 && code.value < 400) return unresolved(HINTS.redirect);
  if (!isExpected || isFailure || code.value === 200) return HTTP_STATUS;
  return { ...HTTP_STATUS, threshold: code.value };
}

function isAnswer(cues, terms, code) {
  if (
    find(cues, "below above atMost atLeast orLess orMore fall rise reach cross")
  ) {
    return false;
  }
  const index = terms.indexOf(code);
  if (
    find(cues, "respond") ||
    find([terms[index - 1], terms[index + 1]], "error")
  )
    return true;
  const subject = nameIn(subjectOf(terms, find(cues, "equal unequal") ?? code));
  return !subject || /^status$/i.test(subject);
}

/** `is slow`, `takes longer than 2 seconds`: said clearly, but not on offer. */
export function readSpeed({ cues, terms }) {
  return find(cues, "slow") && !find(terms, "path field css")
    ? unresolved(HINTS.speed)
    : null;
}

/** `goes down`, `is back up`, `stops responding`, `goes live`. */
export function readReachability({ cues, terms, shape }) {
  const state = find(cues, "down up error respond outage unavailable back");
  if (!state || find(cues, "change part")) return null;
  const target = find(terms, "target");
  // "The lifts are down on example.org" is about what the page says.
  const isOnPage = /^(?:on|in)$/.test(target?.word) && shape === "page";
  const subject = subjectOf(terms, state);
  const isAboutContent = isOnPage && !find(subject, "page") && nameIn(subject);
  return isAboutContent ? null : HTTP_STATUS;
}
