import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { connectDatabase } from "../platform/database/open.js";
import { DATABASE_FILE } from "../platform/database/sqlite.js";
import { StartError } from "../platform/errors.js";
import { print } from "../platform/print.js";
import { SECRET_FILE } from "../platform/secrets.js";
import { readInstalledConfig } from "./installed.js";

async function copyDatabase(config, file) {
  // Not migrated: a backup is often taken just before an upgrade.
  const db = connectDatabase(config);
  const unfinished = `${file}.unfinished`;
  try {
    await rm(unfinished, { force: true });
    await db.raw("vacuum into ?", [unfinished]);
    await rename(unfinished, file);
  } finally {
    await db.destroy();
  }
}

export default async function backUp(typedFolder) {
  const config = readInstalledConfig();
  if (config.databaseUrl)
    throw new StartError(
      "Back PostgreSQL up with pg_dump, and keep SECRET_KEY.",
    );
  const folder = resolve(typedFolder);
  const file = join(folder, DATABASE_FILE);
  if (existsSync(file))
    throw new StartError(`${file} exists already. Choose a new folder.`);

  try {
    await mkdir(folder, { recursive: true });
    if (!config.secretKey) {
      const secret = await readFile(join(config.dataDir, SECRET_FILE));
      await writeFile(join(folder, SECRET_FILE), secret, { flush: true });
    }
    await copyDatabase(config, file);
  } catch (cause) {
    throw new StartError(`The backup failed: ${cause.message}`, { cause });
  }
  const secretNote = config.secretKey ? " and the same SECRET_KEY" : "";
  print(`Backed up. To restore, start with DATA_DIR=${folder}${secretNote}`);
}
