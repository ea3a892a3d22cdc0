import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { claimRows } from "../../platform/database/claims.js";
import { Refusal } from "../../platform/errors.js";
import { planStanding } from "../plans.js";
import { IS_RUNNING } from "../rows.js";
import { createHostPacing } from "./hosts.js";

const JOB = "check due watches";
/** Each may hold a page of 2 MB. */
const CHECKS_AT_ONCE = 64;
/** Outlasts two slow reads. A killed process's checks run again after it. */
export const LEASE_MS = MINUTE_MS;

function dueWatches(db, now) {
  // No watch runs between its plan's end and the pause that follows.
  const isPlanFitted = db("users")
    .where("users.id", db.ref("watches.userId"))
    .where("watchesFittedTo", planStanding(db, now));
  return db("watches")
    .whereRaw(IS_RUNNING)
    .where("nextCheckAt", "<=", now)
    .where("leasedUntil", "<=", now)
    .whereExists(isPlanFitted);
}

async function claimDue({ db, clock }, hosts, limit) {
  const now = clock.now();
  const due = await dueWatches(db, now)
    .whereNotIn("host", hosts.busyHosts())
    .orderBy("nextCheckAt")
    .limit(limit)
    .select("id", "host");
  const entered = new Map();
  for (const { id, host } of due) if (hosts.enter(host)) entered.set(id, host);
  if (entered.size === 0) return { claimed: [], hasMore: false };

  try {
    const claimed = await claimRows(
      db,
      "watches",
      dueWatches(db, now).whereIn("id", [...entered.keys()]),
      { leasedUntil: now + LEASE_MS },
    );
    for (const { id } of claimed) entered.delete(id);
    return { claimed, hasMore: due.length === limit };
  } finally {
    for (const host of entered.values()) hosts.leave(host);
  }
}

/** Starts checks as they fall due, and never waits for one to end. */
export function scheduleChecks(services, check) {
  const { db, jobs } = services;
  const hosts = createHostPacing(services);
  let running = 0;

  async function run(watch) {
    running += 1;
    try {
      await check(watch);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The server is shutting down, and the next one need not wait.
      await db("watches").where({ id: watch.id }).update({ leasedUntil: 0 });
    } finally {
      running -= 1;
      hosts.leave(watch.host);
      jobs.wake(JOB);
    }
  }

  jobs.add(JOB, SECOND_MS, async () => {
    const room = CHECKS_AT_ONCE - running;
    if (room === 0) return false;
    const { claimed, hasMore } = await claimDue(services, hosts, room);
    for (const watch of claimed) jobs.track(run(watch));
    return hasMore;
  });
}
