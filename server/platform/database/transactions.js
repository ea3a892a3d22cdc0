import { refusal } from "../errors.js";
import { newId } from "../ids.js";

/**
 * Like `db.transaction`, whose building of a whole Knex instance each time costs
 * more than a lone send's queries. This `trx` has only `trx(table)` and `raw`.
 */
export async function leanTransaction(db, work) {
  const { client } = db;
  const connection = await client.acquireConnection();
  const run = (sql) => client.query(connection, sql);
  const trx = (table) => db(table).connection(connection);

  async function execute() {
    try {
      await run("BEGIN;");
      const result = await work(trx);
      await run("COMMIT;");
      return result;
    } catch (error) {
      // It fails only on a lost connection, which `error` already tells of.
      await run("ROLLBACK").catch(() => {});
      throw error;
    } finally {
      client.releaseConnection(connection);
    }
  }
  trx.raw = (...parts) => db.raw(...parts).connection(connection);
  trx.client = client;
  return (trx.executionPromise = execute());
}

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
