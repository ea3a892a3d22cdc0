#!/usr/bin/env node
import { readConfig } from "./config.js";
import { StartError } from "./platform/errors.js";
import { startServer } from "./server.js";

try {
  const app = await startServer(readConfig(process.env));
  const { jobs, print, config, mailer } = app.services;
  jobs.start();
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => app.close());
  print(`Webhook Inbox is ready. Open ${config.publicUrl}/app/`);
  if (!mailer) print("Mail is not set up, so sign-in codes are printed here.");
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
