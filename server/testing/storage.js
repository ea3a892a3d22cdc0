import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { connectDatabase } from "../platform/database/open.js";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty installation: on SQLite, or in a new database of the
 * PostgreSQL server that TEST_DATABASE_URL names.
 */
export async function createStorage() {
  const env = {
    DATA_DIR: await mkdtemp(join(tmpdir(), "webhook-inbox-test-")),
  };
  const name = `inbox_test_${randomBytes(8).toString("hex")}`;
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(name, process.env.TEST_DATABASE_URL).href;
    env.SECRET_KEY = randomBytes(16).toString("hex");
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true });
      if (env.DATABASE_URL)
        await administer(`drop database ${name} with (force)`);
    },
  };
}

export const connectStorage = (env) =>
  connectDatabase({ databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR });

/** Every row of every table, by the table's name. */
export async function readTables(db) {
  const names = await (db.client.dialect === "sqlite3"
    ? db("sqlite_master").where({ type: "table" }).pluck("name")
    : db("pg_tables").where({ schemaname: "public" }).pluck("tablename"));
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await db(name)])),
  );
}
