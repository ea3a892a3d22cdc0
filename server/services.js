import { mkdirSync } from "node:fs";
import * as emailSignIn from "./accounts/emailSignIn.js";
import { createSocketRelay } from "./delivery/push/socketRelay.js";
import { createLocalBilling } from "./plans/localBilling.js";
import { systemClock } from "./platform/clock.js";
import { openDatabase } from "./platform/database/open.js";
import { StartError } from "./platform/errors.js";
import { openEvents } from "./platform/events.js";
import { createJobs } from "./platform/jobs.js";
import { createMailer } from "./platform/mail.js";
import { createOutbound } from "./platform/outbound/client.js";
import { print } from "./platform/print.js";
import { createSecrets } from "./platform/secrets.js";
import { createReader } from "./watches/reader/pool.js";

function openSecrets(config) {
  try {
    if (!config.databaseUrl)
      mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
    return createSecrets(config);
  } catch (cause) {
    throw new StartError(`DATA_DIR cannot be used: ${cause.message}`, {
      cause,
    });
  }
}

/** What features are given to reach the world. `standIns` replace any of them. */
export async function openServices(config, log, standIns) {
  const secrets = openSecrets(config);
  const db = await openDatabase(config, secrets);
  const events = await openEvents(config, db, log);
  const services = {
    config,
    log,
    secrets,
    db,
    clock: systemClock,
    events,
    push: createSocketRelay(events),
    jobs: createJobs(log),
    mailer: createMailer(config),
    emailSignIn,
    outbound: createOutbound(config),
    reader: createReader(log),
    print,
    ...standIns,
  };
  services.billing ??= createLocalBilling(services);
  return services;
}

export async function closeServices({ db, events, mailer, outbound, reader }) {
  await outbound.close();
  await reader.close();
  mailer?.close();
  await events.close();
  await db.destroy();
}
