import { isDeepStrictEqual } from "node:util";

import { shapeOf } from "./addresses.js";
import { HINTS, unresolved } from "./hints.js";
import { readChange, readTopic } from "./readers/change.js";
import {
  readReachability,
  readSpeed,
  readStatusCode,
} from "./readers/httpStatus.js";
import { readJsonValue } from "./readers/jsonValue.js";
import { readOutcome } from "./readers/outcome.js";
import { readStock } from "./readers/stock.js";
import { readFeed, readReleases } from "./readers/subscription.js";
import { readBareText, readQuotedText } from "./readers/text.js";
import { readMovement, readThreshold } from "./readers/threshold.js";
import { find, is } from "./terms.js";

// From the most telling evidence to the least. A reader looks for its words
// among the `cues`, and may take their subject from anywhere in the `terms`.
const READERS = [
  readSpeed,
  readStatusCode,
  readThreshold,
  readJsonValue,
  readQuotedText,
  readBareText,
  readReleases,
  readFeed,
  readStock,
  readMovement,
  readReachability,
  readOutcome,
  readChange,
  readTopic,
];

/** The watch's kind and fields, or `{kind: null, hint}`. */
export function readCondition(terms, url) {
  const shape = url ? shapeOf(url) : "page";
  const read = (cues) => {
    for (const reader of READERS) {
      const condition = reader({ cues, terms, url, shape });
      if (condition)
        return find(terms, "ensure") ? breachOf(condition) : condition;
    }
    return null;
  };
  const clauses = whenClauses(terms);
  const alternatives = (clauses.length > 0 ? clauses : [terms])
    .flatMap((clause) => split(clause, "or"))
    .flatMap((cues) => read(cues) ?? []);
  if (alternatives.length > 1) return alternatives.reduce(reconcile);
  return (
    clauses.map(read).find(Boolean) ??
    read(terms) ??
    unresolved(HINTS.noCondition)
  );
}

/** "Make sure it says Welcome" asks to hear when it does not. */
function breachOf(condition) {
  if (!condition.direction) return condition;
  const direction =
    condition.direction === "appears" ? "disappears" : "appears";
  return { ...condition, direction };
}

/** What follows each "when" or "if" outranks the small talk around it. */
function whenClauses(terms) {
  return split(terms, "when")
    .slice(1)
    .map((rest) => split(rest, "pause because ask")[0]);
}

function split(terms, roles) {
  const pieces = [[]];
  for (const term of terms) {
    if (is(term, roles)) pieces.push([]);
    else pieces.at(-1).push(term);
  }
  return pieces;
}

/** One watch that covers both conditions, where there is one. */
function reconcile(first, second) {
  if (isDeepStrictEqual(first, second)) return first;
  const differOnlyIn = (field) =>
    isDeepStrictEqual(
      { ...first, [field]: null },
      { ...second, [field]: null },
    );
  if (first.kind === "page_part" && differOnlyIn("direction")) {
    return { ...first, direction: null };
  }
  if (first.threshold == null && differOnlyIn("operator")) {
    return { ...first, operator: null };
  }
  return unresolved(HINTS.twoConditions);
}
