import assert from "node:assert/strict";
import { test } from "node:test";
import { signIn } from "../../server/testing/client.js";
import { postRaw } from "../../server/testing/doors.js";
import { eventually } from "../../server/testing/eventually.js";
import { startSite } from "../../server/testing/site.js";
import { startSmtp } from "../../server/testing/smtp.js";
import { connectStorage, readTables } from "../../server/testing/storage.js";
import { addWatch } from "../../server/testing/watches.js";
import { createInstallation } from "../support/installation.js";

const TYPED = {
  signingSecret: "signing-secret-of-a-source",
  headerValue: "header-value-of-a-watch",
  chatPath: "path-of-a-chat-address",
  payloadField: "field-that-no-card-shows",
};

/** Fails, and quotes all that it was sent, as debugging pages do. */
const echoFailure = ({ path, headers }) => ({
  status: 500,
  json: { path, headers },
});

test("no secret is in the log, a later answer or any column", async (t) => {
  const [smtp, site] = [await startSmtp(t), await startSite(t)];
  const { start, env } = await createInstallation(t, smtp.env);
  const server = await start();
  const owner = await signIn(server.url, smtp.lastCode, { plan: "watch" });
  await server.post("/auth/code", { email: "waiting@example.org" });

  const add = (kind, target) => owner.post("/destinations", { kind, target });
  await add("email", "unconfirmed@example.org");
  await add("chat", site.serve(`/${TYPED.chatPath}`, echoFailure));
  const webhook = await add("webhook", site.serve("/hook", echoFailure));

  const source = await owner.addSource();
  const card = await source.send({ title: "Hello", other: TYPED.payloadField });
  const rotated = await owner.post(`/sources/${source.id}/rotate`);
  const { signingSecret, headerValue } = TYPED;
  const signed = await owner.addSource({ kind: "webhook", signingSecret });
  const refusals = [
    await source.trySend({ title: "With the old key" }),
    await postRaw(`${server.url}/hook/${signed.key}`, "{}"),
    await postRaw(`${server.url}/send?key=${rotated.key}`, '{"title": ['),
  ];

  const api = site.serve("/api", ({ headers }) => ({ json: headers }));
  const watch = await addWatch(owner, `any change to ${api}`, {
    headerName: "X-Token",
    headerValue,
  });
  site.serve("/api", echoFailure);
  await watch.check();
  await eventually(async () => {
    const { deliveries } = await owner.get(`/notifications/${card.id}`);
    assert.ok(deliveries.every(({ error }) => error));
  });

  const answers = await Promise.all(
    [
      "/sources",
      `/sources/${source.id}/activity`,
      `/sources/${signed.id}/activity`,
      `/notifications/${card.id}`,
      "/destinations",
      watch.path,
      `${watch.path}/checks`,
    ].map((path) => owner.get(path)),
  );
  const db = connectStorage(env);
  const tables = await readTables(db).finally(() => db.destroy());
  assert.match(JSON.stringify(tables), /Hello/);
  const places = { log: server.output(), refusals, answers, ...tables };
  const secrets = {
    ...TYPED,
    token: owner.token,
    oldKey: source.key,
    newKey: rotated.key,
    hookKey: signed.key,
    webhookSecret: webhook.signingSecret,
  };
  const codes = ["waiting@example.org", "unconfirmed@example.org"].map(
    smtp.lastCode,
  );
  for (const [place, content] of Object.entries(places)) {
    const text = JSON.stringify(content);
    for (const [name, secret] of Object.entries(secrets))
      assert.ok(!text.includes(secret), `${name} is in ${place}`);
    assert.doesNotMatch(text, new RegExp(`\\b(${codes.join("|")})\\b`));
  }
});
