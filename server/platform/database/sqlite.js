import { join } from "node:path";
import BetterSqliteClient from "knex/lib/dialects/better-sqlite3/index.js";
import { LRUCache } from "lru-cache";

export const DATABASE_FILE = "inbox.sqlite";

const PRAGMAS = [
  "journal_mode = WAL",
  // An answered send must outlive a power cut.
  "synchronous = FULL",
  "foreign_keys = ON",
  "temp_store = MEMORY",
  // A longer log means that a busy page is copied to the main file less often.
  "wal_autocheckpoint = 8000",
];

/** Knex's driver, with prepared statements kept and run for many rows. */
class SqliteClient extends BetterSqliteClient {
  async acquireRawConnection() {
    const connection = await super.acquireRawConnection();
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    const prepare = connection.prepare.bind(connection);
    const statements = new LRUCache({
      max: 500,
      memoMethod: (sql) => prepare(sql),
    });
    connection.prepare = (sql) => statements.memo(sql);
    return connection;
  }

  async _query(connection, query) {
    if (query.sql === "BEGIN;") {
      // A commit that failed can leave its transaction open.
      if (connection.inTransaction) connection.exec("ROLLBACK");
      // Taking the write lock first waits for another process instead of failing.
      query.sql = "BEGIN IMMEDIATE;";
    }
    // A full disk rolls back by itself; failing here would hide that cause.
    if (query.sql === "ROLLBACK" && !connection.inTransaction) return query;
    const rows = query.options?.forEachRow;
    if (!rows) return super._query(connection, query);
    const statement = connection.prepare(query.sql);
    for (const values of rows) statement.run(...this._formatBindings(values));
    return { ...query, context: {} };
  }
}

export function sqliteSettings(dataDir) {
  return {
    client: SqliteClient,
    connection: { filename: join(dataDir, DATABASE_FILE) },
    pool: { min: 1, max: 1 },
    useNullAsDefault: true,
  };
}
