import { invalid, orNotFound, refusal } from "../platform/errors.js";
import { requireRoomToAdd, requireRoomToRun } from "./allowance.js";
import { listChecks } from "./checks/history.js";
import { RESUMED } from "./plans.js";
import { obstacleIn } from "./preview.js";
import { changeWatch, changeWatches, findWatch, isRunning } from "./rows.js";
import { LEASE_MS } from "./schedule/due.js";

function requireConfirmed({ state }) {
  if (state === "draft")
    throw refusal("conflict", { message: "Confirm this watch first." });
}

export function requireResolved(watch, field) {
  const obstacle = obstacleIn(watch);
  if (obstacle) throw invalid(obstacle, field);
}

/** The request takes the baseline itself; the schedule does if it is cut short. */
export const awaitingBaseline = (now) => ({ nextCheckAt: now + LEASE_MS });

/** Runs the first check of a running watch that has had none. Gives its row. */
export async function takeBaseline({ db }, check, watch) {
  if (!isRunning(watch) || watch.lastCheckedAt !== null) return watch;
  await check(watch);
  return findWatch(db, watch.userId, watch.id);
}

export function confirmWatch(services, userId, id, choices) {
  return changeWatch(services, userId, id, async (watch, trx, user) => {
    if (watch.state !== "draft") return {};
    const now = services.clock.now();
    await requireRoomToAdd(trx, user, now);
    requireResolved(watch, "sentence");
    return {
      ...choices,
      ...awaitingBaseline(now),
      state: "active",
      expiresAt: null,
    };
  });
}

export function pauseWatch(services, userId, id) {
  return changeWatch(services, userId, id, (watch) => {
    requireConfirmed(watch);
    return { state: "paused", pausedByPlan: false };
  });
}

export function resumeWatch(services, userId, id) {
  return changeWatch(services, userId, id, async (watch, trx, user) => {
    requireConfirmed(watch);
    await requireRoomToRun(trx, user, watch, services.clock.now());
    return isRunning(watch) ? {} : RESUMED;
  });
}

export function deleteWatch(services, userId, id) {
  return changeWatches(services, userId, async (trx) =>
    orNotFound(await trx("watches").where({ id, userId }).delete()),
  );
}

export async function checkNow({ db, clock }, check, owner, id) {
  async function attempt() {
    const watch = await findWatch(db, owner.id, id);
    requireConfirmed(watch);
    await requireRoomToRun(db, owner, watch, clock.now());
    return check(watch);
  }
  // A check that overtakes the second attempt began after this request did.
  return (
    (await attempt()) ??
    (await attempt()) ??
    orNotFound((await listChecks(db, id, { limit: 1 })).items[0])
  );
}
