import { refusal } from "../errors.js";
import { newId } from "../ids.js";

export function afterCommit(trx, effect) {
  // A failed transaction is reported to whoever started it.
  trx.executionPromise.then(effect, () => {});
}

/**
 * A query for these users' rows that makes other writers wait until `trx`
 * ends. Locking them first, and in order, keeps processes from deadlocking.
 */
export function lockUsers(trx, userIds) {
  return trx("users").whereIn("id", userIds).orderBy("id").forNoKeyUpdate();
}

/**
 * Runs `change(trx, user)` under the user's lock and tells their open apps.
 * Every write to a user's plan, settings, sources or destinations goes through
 * here: the new revision is what makes each process drop its copy of them.
 */
export function changeSetup({ db, events }, userId, eventType, change) {
  return db.transaction(async (trx) => {
    const [user] = await trx("users")
      .where({ id: userId })
      .update({ revision: newId() })
      .returning("*");
    if (!user) throw refusal("signed_out");
    afterCommit(trx, () => events.publish(userId, eventType));
    return change(trx, user);
  });
}
