import { SENTENCE_MAX_CHARS } from "@webhook-inbox/contract/limits";

import { cleanText, cutText, oneLine } from "../../policy/text.js";
import { releasesFeedOf } from "../feeds/repositories.js";
import { groupAmounts } from "./amounts.js";
import { readCondition } from "./condition.js";
import { HINTS } from "./hints.js";
import { groupSchedules, readInterval } from "./interval.js";
import {
  demoteCommands,
  groupTitles,
  quoteNamedText,
  quoteSpokenText,
} from "./literals.js";
import {
  dropAsides,
  dropParticiples,
  dropReason,
  groupDurations,
  groupSpokenSelectors,
  settleUpAndDown,
} from "./senses.js";
import { readTarget } from "./target.js";
import { find, toTerms } from "./terms.js";
import { tokenise } from "./tokens.js";

const UNUSED_FIELDS = {
  text: null,
  direction: null,
  selector: null,
  jsonPath: null,
  operator: null,
  threshold: null,
  inclusive: null,
};
const STEPS = [
  tokenise,
  toTerms,
  groupTitles,
  groupAmounts,
  groupSchedules,
  groupDurations,
  groupSpokenSelectors,
  dropAsides,
  dropReason,
  settleUpAndDown,
  demoteCommands,
];

/**
 * Reads a sentence as a watch. `notes` and `missing` hold sentences for the
 * preview's lines; the watch can be confirmed when `missing` is empty.
 */
export function interpret(sentence) {
  const line = cutText(oneLine(cleanText(sentence)), SENTENCE_MAX_CHARS);
  const target = readTarget(STEPS.reduce((input, step) => step(input), line));
  const terms = quoteNamedText(quoteSpokenText(dropParticiples(target.terms)));
  const { hint, ...condition } = readCondition(terms, target.url);
  const interval = readInterval(terms);
  const url =
    target.url &&
    (condition.kind === "releases" ? releasesFeedOf(target.url) : target.url);
  const duration = find(terms, "duration");
  return {
    ...UNUSED_FIELDS,
    ...condition,
    targetUrl: url?.href ?? null,
    intervalMin: interval.intervalMin,
    notes: withoutBlanks({
      target: target.note,
      condition:
        duration &&
        `“${duration.text}” is left out: the first check that sees it tells you.`,
      interval: interval.note,
    }),
    missing: withoutBlanks({
      target: target.hint,
      kind: hint && HINTS.noKind,
      condition: hint,
    }),
  };
}

function withoutBlanks(lines) {
  return Object.fromEntries(Object.entries(lines).filter(([, text]) => text));
}
