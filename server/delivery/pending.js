import { REACHES } from "@webhook-inbox/contract/enums";
import { DELIVERY_WAIT_MAX_MS } from "@webhook-inbox/contract/limits";
import { isHeld } from "../policy/reach.js";

const EXPIRED_PER_PASS = 1000;
const LOUDNESSES = REACHES.flatMap((reach) => [
  [reach, false],
  [reach, true],
]);

/** The columns of a delivery that is over. */
export const ended = (status, error = null) => ({
  status,
  error,
  dueAt: null,
  content: null,
});

export function pendingFor(db, destinationIds) {
  return db("deliveries")
    .whereIn("destinationId", destinationIds)
    .whereNotNull("dueAt");
}

/** Pending deliveries, but for the late ones whose cards `quiet` would hold. */
function unheldFor(db, destinationIds, quiet, now) {
  const pending = pendingFor(db, destinationIds);
  if (!quiet.active) return pending;
  const passing = LOUDNESSES.filter(
    ([reach, critical]) => !isHeld({ reach, critical }, quiet),
  );
  return pending.where((unheld) =>
    unheld.where("lateAt", ">", now).orWhereIn(["reach", "critical"], passing),
  );
}

export function dueFor(db, destinationIds, quiet, now) {
  return unheldFor(db, destinationIds, quiet, now).where("dueAt", "<=", now);
}

/** When a destination next has something to attempt, or null. */
export async function nextDueAt(db, destinationId, quiet, now) {
  const first = async (query) =>
    (await query.orderBy("dueAt").first("dueAt"))?.dueAt ?? null;
  const earliest = await first(pendingFor(db, [destinationId]));
  if (earliest === null || !quiet.active) return earliest;
  const unheld = await first(unheldFor(db, [destinationId], quiet, now));
  return Math.min(unheld ?? Infinity, quiet.until);
}

/** Gives up on some of what has waited too long. True when there may be more. */
export async function expireOverdue({ db, clock }, destinationIds) {
  const overdue = pendingFor(db, destinationIds)
    .where("dueAt", "<=", clock.now() - DELIVERY_WAIT_MAX_MS)
    .limit(EXPIRED_PER_PASS)
    .select("id");
  const expired = await db("deliveries")
    .whereIn("id", overdue)
    .update(ended("failed", "It could not be delivered within a week."));
  return expired === EXPIRED_PER_PASS;
}
