import { quietStateOf } from "../../accounts/settings.js";
import { dueFor, expireOverdue, pendingFor } from "../pending.js";
import { backlogParcel, singleParcels } from "./parcels.js";

// A device that is this far behind gets no more until it answers.
const UNANSWERED_MAX = 200;

/** All that a device missed is late, and need not wait for its retry. */
async function gatherMissed(services, destinationIds) {
  while (await expireOverdue(services, destinationIds));
  const now = services.clock.now();
  for (const column of ["lateAt", "dueAt"]) {
    await pendingFor(services.db, destinationIds)
      .where(column, ">", now)
      .update(column, now);
  }
}

/**
 * What to send a device now, given the parcels that it has not yet answered.
 * `isCut` says that an answer may make room for more.
 */
export async function planRound(services, device, unanswered, hasReturned) {
  const { db, clock } = services;
  const rows = await db("destinations")
    .join("users", "users.id", "userId")
    .where(device)
    .select("users.*", { destinationId: "destinations.id" });
  const destinationIds = rows.map(({ destinationId }) => destinationId);
  if (rows.length === 0) return { destinationIds, parcels: [] };
  if (hasReturned) await gatherMissed(services, destinationIds);

  const now = clock.now();
  const quiet = quietStateOf(rows[0], now);
  const busyIds = unanswered.flatMap(({ ids }) => ids);
  const dueIn = (lateness) => (trx) =>
    dueFor(trx, destinationIds, quiet, now)
      .where("lateAt", lateness, now)
      .whereNotIn("id", busyIds);

  const awaitsBacklog = unanswered.some(({ isBacklog }) => isBacklog);
  const backlog = awaitsBacklog ? null : await backlogParcel(db, dueIn("<="));
  const { parcels, isCut } = await singleParcels(
    db,
    dueIn(">"),
    UNANSWERED_MAX - busyIds.length,
  );
  return {
    destinationIds,
    parcels: backlog ? [backlog, ...parcels] : parcels,
    isCut: isCut || awaitsBacklog,
    isQuiet: quiet.active,
  };
}
