import { setImmediate as nextTurn } from "node:timers/promises";
import { quietStateOf } from "../../accounts/settings.js";
import { lockUsers } from "../../platform/database/transactions.js";
import { gatherDigests } from "./gather.js";
import { saveDigests } from "./save.js";

// Small enough that sends are answered promptly between passes.
const USERS_PER_PASS = 50;

/** One pass over the locked users' held cards. True when some are left. */
async function release(services, trx, users) {
  const now = services.clock.now();
  const gathered = await gatherDigests(trx, users, now);
  await saveDigests(services, trx, gathered, now);
  return (
    gathered.length < users.length ||
    gathered.some(({ staysOpen }) => staysOpen)
  );
}

/** Releases one user's held cards, quiet or not. */
export async function releaseNow(services, userId) {
  const pass = async (trx) =>
    release(services, trx, await lockUsers(trx, [userId]));
  while (await services.db.transaction(pass)) await nextTurn();
}

/** One pass over users with held cards whose quiet may have ended. */
export async function releaseDue(services) {
  const { db, clock } = services;
  const due = await db("users")
    .where("releaseAt", "<=", clock.now())
    .orderBy("releaseAt")
    .limit(USERS_PER_PASS)
    .pluck("id");
  if (due.length === 0) return false;

  const isCut = await db.transaction(async (trx) => {
    const awake = [];
    for (const user of await lockUsers(trx, due).whereNotNull("releaseAt")) {
      const { active, until } = quietStateOf(user, clock.now());
      if (active)
        await trx("users").where({ id: user.id }).update({ releaseAt: until });
      else awake.push(user);
    }
    // An open digest goes to the back, so that a huge one delays no other.
    awake.sort((a, b) => a.releaseAt - b.releaseAt);
    return release(services, trx, awake);
  });
  return isCut || due.length === USERS_PER_PASS;
}
