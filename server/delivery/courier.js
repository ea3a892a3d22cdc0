import { EVENTS } from "@webhook-inbox/contract/events";
import { FETCH_TIMEOUT_MS } from "@webhook-inbox/contract/limits";
import { quietStateOf } from "../accounts/settings.js";
import { claimRows } from "../platform/database/claims.js";
import { CHANNELS } from "./channels/index.js";
import {
  changeDestinations,
  updateDestinations,
} from "./destinations/manage.js";
import { dueFor } from "./pending.js";
import { rowsWithIds } from "./settle.js";

// Outlasts a round. Other processes wait this long for one that has crashed.
const LEASE_MS = 2 * FETCH_TIMEOUT_MS;
// Small enough that sends are answered promptly between passes.
const CLAIMS_PER_PASS = 100;

async function readRound({ db, clock }, { id, userId, kind }) {
  const user = await db("users").where({ id: userId }).first();
  if (!user) return [];
  const now = clock.now();
  return dueFor(db, [id], quietStateOf(user, now), now)
    .orderBy(["dueAt", "id"])
    .limit(CHANNELS[kind].messagesAtOnce)
    .select("id", "content");
}

async function attemptRound(services, destination) {
  const { deliver } = CHANNELS[destination.kind];
  const rows = await readRound(services, destination);
  const results = await Promise.all(
    rows.map(async ({ id, content }) => ({
      id,
      ...(await deliver(services, destination, {
        id,
        content: JSON.parse(content),
      })),
    })),
  );
  // What a shutdown cut short is not the destination's failure.
  const { aborted } = services.jobs.stopping;
  return {
    sent: results.filter(({ error }) => !error),
    failed: aborted ? [] : results.filter(({ error }) => error),
  };
}

async function serveDestination(services, settle, destination) {
  const { id, userId } = destination;
  const { sent, failed } = await attemptRound(services, destination);
  const attempts = failed.map((result) => ({
    rowsIn: rowsWithIds([result.id]),
    result,
  }));
  if (sent.length > 0)
    attempts.push({
      rowsIn: rowsWithIds(sent.map((result) => result.id)),
      result: {},
    });

  const lastError =
    attempts.length > 0
      ? (failed.at(-1)?.error ?? null)
      : destination.lastError;
  // Retry-After speaks for the destination, so its other messages wait too.
  const restMs = Math.max(
    0,
    ...failed.map(({ retryAfterMs = 0 }) => retryAfterMs),
  );
  const leasedUntil = restMs && services.clock.now() + restMs;
  await settle({
    userId,
    attempts,
    destinationIds: [id],
    columns: { lastError, leasedUntil },
  });

  if (failed.some(({ final }) => final)) {
    await changeDestinations(services, userId, (trx) =>
      updateDestinations(services, trx, { id }, { paused: true }),
    );
  } else if (lastError !== destination.lastError) {
    services.events.publish(userId, EVENTS.destinationsChanged);
  }
}

/** A rest that Retry-After asked for is kept, unless it is as short as a lease. */
function endLeases({ db, clock }, kind) {
  return db("destinations")
    .where({ kind })
    .whereBetween("leasedUntil", [clock.now(), clock.now() + LEASE_MS])
    .update({ leasedUntil: 0 });
}

/**
 * The job that delivers to one kind of destination. It leases destinations
 * rather than deliveries, so a slow one with a long queue takes up one place.
 * `onRoom` is called whenever a place comes free.
 */
export function createCourier(services, settle, kind, onRoom) {
  const { db, clock, jobs, config } = services;
  let room = CHANNELS[kind].destinationsAtOnce;
  // SQLite has one server, so a lease that it finds at its start is a dead one's.
  let mayHaveDeadLeases = !config.databaseUrl;

  return async function pass() {
    if (mayHaveDeadLeases) await endLeases(services, kind);
    mayHaveDeadLeases = false;
    const now = clock.now();
    const due = db("destinations")
      .where({ kind })
      .where("dueAt", "<=", now)
      .where("leasedUntil", "<=", now)
      .orderBy("dueAt")
      .limit(Math.min(room, CLAIMS_PER_PASS));
    const claimed = await claimRows(db, "destinations", due, {
      leasedUntil: now + LEASE_MS,
    });
    room -= claimed.length;
    for (const destination of claimed) {
      jobs.track(
        serveDestination(services, settle, destination).finally(() => {
          room += 1;
          onRoom();
        }),
      );
    }
    return claimed.length === CLAIMS_PER_PASS;
  };
}
