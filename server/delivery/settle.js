import { EVENTS } from "@webhook-inbox/contract/events";
import { RETRY_DELAYS_MS } from "@webhook-inbox/contract/limits";
import { quietStateOf } from "../accounts/settings.js";
import { groupCommit } from "../platform/database/groupCommit.js";
import { afterCommit, lockUsers } from "../platform/database/transactions.js";
import { ended, nextDueAt } from "./pending.js";

async function recordAttempt(trx, { rowsIn, result }, now) {
  const { error, final, retryAfterMs = 0 } = result;
  const attempts = trx.raw("attempts + 1");
  if (!error) {
    await rowsIn(trx).update({ ...ended("sent"), attempts });
    return;
  }
  const pending = () => rowsIn(trx).whereNotNull("dueAt");
  const counts = await pending()
    .distinct()
    .orderBy("attempts", "desc")
    .pluck("attempts");
  // The most tried go first, so that no row is counted twice.
  for (const made of counts) {
    const next =
      final || made >= RETRY_DELAYS_MS.length
        ? ended("failed", error)
        : { error, dueAt: now + Math.max(RETRY_DELAYS_MS[made], retryAfterMs) };
    await pending()
      .where({ attempts: made })
      .update({ ...next, attempts });
  }
}

async function settleRound(
  trx,
  user,
  { destinationIds, attempts, columns },
  now,
) {
  for (const attempt of attempts) await recordAttempt(trx, attempt, now);
  const quiet = quietStateOf(user, now);
  for (const id of destinationIds) {
    const next = await nextDueAt(trx, id, quiet, now);
    // With more to send it goes to the back of the line, not the front.
    const dueAt = next && Math.max(next, now);
    await trx("destinations")
      .where({ id })
      .update({ ...columns, dueAt });
  }
}

export const rowsWithIds = (ids) => (db) => db("deliveries").whereIn("id", ids);

/**
 * A function that stores how a round went: `{userId, attempts, destinationIds,
 * columns?}`. The destinations get their next due time and the `columns`.
 *
 * An attempt is `{rowsIn(db), result}`, a query for its deliveries and `{}` for
 * sent or `{error, final?, retryAfterMs?}`.
 */
export function createSettler({ db, clock, events }) {
  return groupCommit(db, async (trx, rounds) => {
    // Under these locks nothing new is queued, so no due time is overwritten.
    const locked = await lockUsers(trx, [
      ...new Set(rounds.map(({ userId }) => userId)),
    ]);
    const users = new Map(locked.map((user) => [user.id, user]));
    const changed = new Set();
    for (const round of rounds.filter(({ userId }) => users.has(userId))) {
      await settleRound(trx, users.get(round.userId), round, clock.now());
      if (round.attempts.length > 0) changed.add(round.userId);
    }
    afterCommit(trx, () => {
      for (const userId of changed)
        events.publish(userId, EVENTS.deliveriesChanged);
    });
    return rounds;
  });
}
