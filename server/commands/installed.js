import { existsSync } from "node:fs";
import { join } from "node:path";
import { readConfig } from "../config.js";
import { DATABASE_FILE } from "../platform/database/sqlite.js";
import { StartError } from "../platform/errors.js";

/** The settings, for a command that must not start a new installation by mistake. */
export function readInstalledConfig() {
  const config = readConfig(process.env);
  if (!config.databaseUrl && !existsSync(join(config.dataDir, DATABASE_FILE))) {
    throw new StartError(
      `There is no database in ${config.dataDir}. Use the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  return config;
}
