import { compileRules } from "../policy/rules.js";

/** A source's row as the sender that `decide` takes. */
export function senderOf(source) {
  let rules;
  return {
    ...source,
    sourceId: source.id,
    destinationIds: JSON.parse(source.destinationIds),
    // Most of an account's sources are idle, so rules compile on first use.
    findRule: (send) =>
      (rules ??= compileRules(JSON.parse(source.rules))).first(send),
  };
}

/** The sender of one of the app's own notices about a source. */
export function noticeAbout(
  { sourceId, name, destinationIds, mutedUntil },
  why,
) {
  return {
    sourceId,
    name,
    destinationIds,
    mutedUntil,
    why,
    reach: "banner",
    notice: true,
  };
}
