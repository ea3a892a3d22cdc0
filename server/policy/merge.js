import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { breaksThrough, isLouder, louderOf } from "./reach.js";

const EVERY_DESTINATION = "*";

/** Why a repeat of `card` alerts although repeats are silent, or null. */
export function causeToAlertAgain(
  card,
  decision,
  { quiet, alertAgainAfterMin, now },
) {
  if (decision.held || decision.reach === "silent") return null;
  if (isLouder(decision.reach, card.reach)) return "it was louder than before";
  if (decision.critical && !card.critical)
    return "it was the first marked critical";
  if (card.state === "held") {
    return breaksThrough(decision, quiet) ? "it released the held card" : null;
  }
  const isDue =
    alertAgainAfterMin &&
    now - card.alertedAt >= alertAgainAfterMin * MINUTE_MS;
  return isDue
    ? `the card was still repeating after ${alertAgainAfterMin} min`
    : null;
}

/**
 * A held card remembers how loudly each destination was meant to hear it,
 * since rules can send each of its occurrences somewhere else.
 */
export function addHeldFor(heldFor, { reach, destinationIds }) {
  const meant = { ...heldFor };
  for (const id of destinationIds ?? [EVERY_DESTINATION])
    meant[id] = louderOf(meant[id], reach);
  return meant;
}

export function heldReachFor(heldFor, destinationId) {
  return louderOf(heldFor[EVERY_DESTINATION], heldFor[destinationId]);
}
