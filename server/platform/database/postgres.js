import { SECOND_MS } from "@webhook-inbox/contract/time";
import pg from "pg";
import { DATABASE_PATIENCE_MS } from "./outage.js";

export function postgresSettings(connectionString) {
  // Times and counts are bigints that fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    client: "pg",
    connection: () => ({
      connectionString,
      types,
      connectionTimeoutMillis: DATABASE_PATIENCE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND_MS,
      // Frees the locks of a process whose machine has vanished.
      idle_in_transaction_session_timeout: 30 * SECOND_MS,
    }),
    pool: { min: 0, max: 10 },
  };
}

export function oneProcessAtATime(db, work) {
  return db.transaction(async (trx) => {
    await trx.raw("set local idle_in_transaction_session_timeout = 0");
    await trx.raw("select pg_advisory_xact_lock(hashtext('webhook-inbox'))");
    await work();
  });
}
