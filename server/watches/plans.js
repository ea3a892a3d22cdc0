import { CAPPED_WATCHES } from "@webhook-inbox/contract/limits";
import { countRows } from "../platform/database/rows.js";
import { IS_RUNNING, changeWatches, revise } from "./rows.js";

const USERS_PER_PASS = 100;

export const RESUMED = {
  state: "active",
  pausedByPlan: false,
  consecutiveErrors: 0,
};

// Unlike the trial that it falls back to, an expired plan pauses every watch.
const standingOf = ({ plan, planExpiresAt }, now) =>
  planExpiresAt !== null && planExpiresAt <= now ? "expired" : plan;

/** `standingOf` in SQL, for a row of users. */
export const planStanding = (db, now) =>
  db.raw("case when ?? <= ? then 'expired' else ?? end", [
    "planExpiresAt",
    now,
    "plan",
  ]);

async function fitWatches(trx, userId, standing) {
  const running = () => trx("watches").where({ userId }).whereRaw(IS_RUNNING);
  const waiting = () => trx("watches").where({ userId, pausedByPlan: true });
  if (standing === "watch") return revise(waiting(), RESUMED);

  const places = standing === "expired" ? 0 : CAPPED_WATCHES;
  const oldest = (query, count) =>
    query.orderBy("id").limit(count).select("id");
  await revise(running().whereNotIn("id", oldest(running(), places)), {
    state: "paused",
    pausedByPlan: true,
  });
  const free = places - (await countRows(running()));
  return revise(waiting().whereIn("id", oldest(waiting(), free)), RESUMED);
}

/** Pauses or resumes a user's watches, once for each change of their plan. */
export async function followPlan(services, user) {
  const { clock } = services;
  if (user.watchesFittedTo === standingOf(user, clock.now())) return;
  await changeWatches(services, user.id, async (trx, locked) => {
    const standing = standingOf(locked, clock.now());
    if (locked.watchesFittedTo === standing) return;
    await fitWatches(trx, user.id, standing);
    await trx("users")
      .where({ id: user.id })
      .update({ watchesFittedTo: standing });
  });
}

/** One pass. It sees plans that ran out, and those that any process changed. */
export async function followPlans(services) {
  const { db, clock } = services;
  const users = await db("users")
    .whereNot("watchesFittedTo", planStanding(db, clock.now()))
    .limit(USERS_PER_PASS);
  for (const user of users) await followPlan(services, user);
  return users.length === USERS_PER_PASS;
}
