import { REACH_NAMES, isHeld } from "./reach.js";

function explain(sender, rule) {
  const byDefault =
    sender.why ??
    `The ${sender.watchId ? "watch" : "source"}'s reach is ${REACH_NAMES[sender.reach]}.`;
  if (!rule) return byDefault;
  const { reach, critical, destinationIds, discard } = rule.effects;
  if (discard) return `${rule.name} discarded it.`;
  const effects = [
    reach && `made it ${REACH_NAMES[reach]}`,
    critical === true && "marked it critical",
    critical === false && "cleared its critical mark",
    destinationIds && "chose its destinations",
  ].filter(Boolean);
  const sentence = `${rule.name} ${effects.join(" and ") || "kept it"}.`;
  return reach ? sentence : `${sentence} ${byDefault}`;
}

/** What `rule`, or else the sender's own choices, make of a message at any time. */
export function applyRule(sender, message, rule) {
  return {
    discard: rule?.effects.discard ?? false,
    reach: rule?.effects.reach ?? sender.reach,
    critical: rule?.effects.critical ?? message.critical,
    destinationIds:
      rule?.effects.destinationIds ?? sender.destinationIds ?? null,
    held: false,
    reason: explain(sender, rule),
  };
}

/**
 * How loud one send is, where it goes, whether it waits, and why.
 * `sender` is `{reach, findRule?, destinationIds?, mutedUntil?, why?}`.
 */
export function decide(sender, send, quiet, now) {
  const ruled = applyRule(sender, send.message, sender.findRule?.(send));
  if (ruled.discard || ruled.reach === "silent") return ruled;
  if (sender.mutedUntil > now) {
    return {
      ...ruled,
      reach: "silent",
      reason: "The source was muted, so this was only stored.",
    };
  }
  if (!quiet.active) return ruled;
  if (isHeld(ruled, quiet)) {
    return {
      ...ruled,
      held: true,
      reason: `${ruled.reason} Quiet hours held it.`,
    };
  }
  const cause = quiet.allowCritical
    ? '"Allow critical" was on'
    : "it was marked critical";
  return {
    ...ruled,
    reason: `${ruled.reason} It broke through quiet hours because ${cause}.`,
  };
}
