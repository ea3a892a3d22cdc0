import { EVENTS } from "@webhook-inbox/contract/events";
import { afterCommit, lockUsers } from "../platform/database/transactions.js";
import { orNotFound, refusal } from "../platform/errors.js";

/** Spelled as in the partial index, so that the index is used. */
export const IS_RUNNING = "state in ('active', 'erroring')";

export const isRunning = ({ state }) =>
  state === "active" || state === "erroring";

export async function findWatch(db, userId, id) {
  return orNotFound(await db("watches").where({ id, userId }).first());
}

/** Updates the watches of a query. Any check of them that is under way is dropped. */
export function revise(watches, columns) {
  return watches.update({ ...columns, leasedUntil: 0 }).increment("revision");
}

/** Runs `change(trx, user)` under the user's lock and tells their open apps. */
export function changeWatches({ db, events }, userId, change) {
  return db.transaction(async (trx) => {
    const [user] = await lockUsers(trx, [userId]);
    if (!user) throw refusal("signed_out");
    afterCommit(trx, () => events.publish(userId, EVENTS.watchesChanged));
    return change(trx, user);
  });
}

/** Writes what `columnsFor(watch, trx, user)` gives, and gives the new row. */
export function changeWatch(services, userId, id, columnsFor) {
  return changeWatches(services, userId, async (trx, user) => {
    const watch = await findWatch(trx, userId, id);
    const columns = await columnsFor(watch, trx, user);
    const [changed] = await revise(
      trx("watches").where({ id }),
      columns,
    ).returning("*");
    return changed;
  });
}
