import { mayBeEmpty, wantsCritical } from "~/containers/RuleSentence";

export const BLANK_CONDITION = { field: "title", op: "contains", value: "" };

/** A rule to start from: one that holds for `card`, if there is one. */
export function startingRule(source, card) {
  const when = card
    ? [
        { ...BLANK_CONDITION, value: card.title },
        card.event && { field: "event", op: "equals", value: card.event },
      ].filter(Boolean)
    : [BLANK_CONDITION];
  return { when, then: { reach: source.reach } };
}

/** In the form every effect has a value, and null leaves a send as it is. */
export function toFields({ enabled = true, when, then }) {
  return {
    enabled,
    when: when.map((condition) =>
      condition.field === "critical"
        ? { field: "critical", op: "equals", value: wantsCritical(condition) }
        : condition,
    ),
    outcome: then.discard ? "discard" : (then.reach ?? null),
    critical: then.critical ?? null,
    destinationIds: then.destinationIds ?? null,
  };
}

function toEffects({ outcome, critical, destinationIds }) {
  if (outcome === "discard") return { discard: true };
  const chosen = Object.entries({
    reach: outcome,
    critical,
    destinationIds,
  }).filter(([, value]) => value !== null);
  // A rule that changes nothing still keeps later rules off its sends.
  return chosen.length > 0 ? Object.fromEntries(chosen) : { discard: false };
}

export function toRule({ enabled, when, ...effects }) {
  return { enabled, when, then: toEffects(effects) };
}

/** `condition` moved to `field`, keeping what still makes sense there. */
export function withField(condition, field) {
  if (field === condition.field) return condition;
  if (field === "critical") return { field, op: "equals", value: true };
  return {
    ...(condition.field === "critical" ? BLANK_CONDITION : condition),
    field,
  };
}

export const isFilledIn = ({ op, value }) =>
  mayBeEmpty(op) || String(value).trim() !== "";

/** The server's complaint about the rule at `place`, in the form's own terms. */
export function ownFault(error, place) {
  const prefix = `rules[${place}].`;
  if (!error?.field?.startsWith(prefix)) return null;
  return {
    field: error.field.slice(prefix.length),
    message: error.message.replace(/^Rule \d+: (.)/, (_, first) =>
      first.toUpperCase(),
    ),
  };
}
