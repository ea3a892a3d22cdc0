import { setImmediate as nextTurn } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { checkRules } from "../policy/checkRules.js";
import { applyRule } from "../policy/decide.js";
import { isPayloadField } from "../policy/ruleFields.js";
import { compileRules } from "../policy/rules.js";
import { recentSends } from "./activity.js";
import { senderOf } from "./senders.js";

const TOO_LARGE = {
  tooLarge: true,
  changed: false,
  before: null,
  after: null,
  matchingRules: [],
};

function effectOf({ discard, reach, critical, destinationIds }) {
  return (
    discard || {
      reach,
      critical,
      destinations: destinationIds && new Set(destinationIds),
    }
  );
}

function readsPayload({ enabled, when }) {
  return enabled !== false && when.some(({ field }) => isPayloadField(field));
}

/** A function that tries `rules` on a send. Null if they need a payload that was not kept. */
function trialOf(sender, rules) {
  const compiled = compileRules(rules);
  return (send) => {
    const matching = compiled.all(send);
    const [winner] = matching;
    const consulted = winner ? rules.slice(0, winner.index + 1) : rules;
    if (send.tooLarge && consulted.some(readsPayload)) return null;
    return {
      ...applyRule(sender, send.message, winner),
      matchingRules: matching.map(({ index }) => index),
    };
  };
}

function compare(before, after) {
  if (!before || !after) return TOO_LARGE;
  return {
    tooLarge: false,
    changed: !isDeepStrictEqual(effectOf(before), effectOf(after)),
    before,
    after,
    matchingRules: after.matchingRules,
  };
}

/** How the source's latest sends fare under its saved rules and under `rules`. */
export async function previewRules(services, source, rules) {
  checkRules(rules);
  const sender = senderOf(source);
  const trySaved = trialOf(sender, JSON.parse(source.rules));
  const tryDrafted = trialOf(sender, rules);

  const items = [];
  for (const { id, at, title, send } of await recentSends(
    services,
    source.id,
  )) {
    items.push({ id, at, title, ...compare(trySaved(send), tryDrafted(send)) });
    // Costly patterns must not hold up other requests for all fifty sends.
    await nextTurn();
  }
  return { items };
}
