import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@webhook-inbox/contract/time";
import knex from "knex";
import { StartError } from "../errors.js";
import { postgresSettings } from "./postgres.js";
import { sqliteSettings } from "./sqlite.js";

const MIGRATIONS = fileURLToPath(new URL("../migrations", import.meta.url));

export async function openDatabase({ databaseUrl, dataDir }) {
  const db = knex({
    ...(databaseUrl ? postgresSettings(databaseUrl) : sqliteSettings(dataDir)),
    acquireConnectionTimeout: 10 * SECOND_MS,
    // Otherwise an error's message would quote the values, secrets included.
    compileSqlOnError: false,
    // Knex prints what it also throws, and the catcher reports that.
    log: { warn() {}, error() {} },
  });
  try {
    await db.migrate.latest({ directory: MIGRATIONS });
    return db;
  } catch (cause) {
    await db.destroy();
    throw new StartError(
      `The database could not be opened: ${cause.message || cause.code}`,
      { cause },
    );
  }
}
