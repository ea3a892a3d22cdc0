import { fileURLToPath } from "node:url";
import knex from "knex";
import { StartError } from "../errors.js";
import { DATABASE_PATIENCE_MS } from "./outage.js";
import { oneProcessAtATime, postgresSettings } from "./postgres.js";
import { sqliteSettings } from "./sqlite.js";

const MIGRATIONS = fileURLToPath(new URL("../migrations", import.meta.url));

export function connectDatabase({ databaseUrl, dataDir }) {
  return knex({
    ...(databaseUrl ? postgresSettings(databaseUrl) : sqliteSettings(dataDir)),
    acquireConnectionTimeout: DATABASE_PATIENCE_MS,
    // Otherwise an error's message would quote the values, secrets included.
    compileSqlOnError: false,
    // Knex prints what it also throws, and the catcher reports that.
    log: { warn() {}, error() {} },
  });
}

/** With another secret, all that is sealed in the database would be unreadable. */
async function checkSecret(db, secrets) {
  const secretDigest = secrets.digest("installation");
  if (!(await db("installation").first()))
    await db("installation").insert({ id: 1, secretDigest });
  if (!(await db("installation").where({ secretDigest }).first())) {
    throw new Error(
      "it was made with another secret. Restore its secret.key or SECRET_KEY.",
    );
  }
}

/** Connects, and brings the tables up to this release. */
export async function openDatabase(config, secrets) {
  const db = connectDatabase(config);
  async function prepare() {
    await db.migrate.latest({ directory: MIGRATIONS });
    await checkSecret(db, secrets);
  }
  try {
    await (config.databaseUrl ? oneProcessAtATime(db, prepare) : prepare());
    return db;
  } catch (cause) {
    await db.destroy();
    throw new StartError(
      `The database could not be opened: ${cause.message || cause.code}`,
      { cause },
    );
  }
}
