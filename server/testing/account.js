import { addPasskey, createAuthenticator } from "./authenticator.js";
import { signIn } from "./client.js";
import { startTestServer } from "./server.js";
import { startSite } from "./site.js";
import { startSmtp } from "./smtp.js";
import { readTables } from "./storage.js";
import { addWatch, pageWith } from "./watches.js";

async function furnish(server, site, owner) {
  const passkey = await addPasskey(owner, createAuthenticator(server.url));
  await owner.post("/passkeys/options");
  const destination = await owner.post("/destinations", {
    kind: "email",
    target: "team@example.org",
  });

  const source = await owner.addSource();
  await owner.post("/quiet/start", { minutes: 5 });
  const card = await source.send({ title: "Done" }, { "idempotency-key": "1" });
  await source.send({ title: "Done" });
  await owner.post("/quiet/end");
  const [digest] = await owner.all("/digests");

  const page = site.serve("/", pageWith("<p>Open on Sundays.</p>"));
  const watch = await addWatch(owner, `anything changes on ${page}`);
  site.serve("/", pageWith("<p>Closed for repairs.</p>"));
  const check = await watch.check();
  await owner.post(`${watch.path}/ignores`, { checkId: check.id });
  await server.runJobs();
  return { owner, passkey, destination, source, card, digest, watch, check };
}

/** In a form that can be compared, since a database gives rows in any order. */
async function readSortedTables(db) {
  const tables = await readTables(db);
  for (const [name, rows] of Object.entries(tables))
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  return tables;
}

/** A server on which `addFullAccount` makes a user who owns one of everything. */
export async function startForFullAccounts(t, env) {
  const [smtp, site] = await Promise.all([startSmtp(t), startSite(t)]);
  const server = await startTestServer(t, {
    env: { ...smtp.env, RATE_LIMITS: "off", ...env },
  });
  const signInAs = (email, plan) =>
    signIn(server.url, smtp.lastCode, { email, plan });
  return {
    server,
    signInAs,
    addFullAccount: async (email) =>
      furnish(server, site, await signInAs(email, "watch")),
    readTables: () => readSortedTables(server.services.db),
  };
}
