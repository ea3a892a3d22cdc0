// These walk /openapi.json, so a new route is tested as soon as it exists.
import assert from "node:assert/strict";
import { test } from "node:test";
import { startForFullAccounts } from "./testing/account.js";
import { createClient } from "./testing/client.js";
import { startWithSource } from "./testing/server.js";

const OPEN_ROUTES = [
  "GET /health",
  "POST /auth/code",
  "POST /auth/passkey/options",
  "POST /auth/passkey/verify",
  "POST /auth/verify",
  "POST /hook/{key}",
  "POST /mcp",
  "POST /send",
];

async function ownerRoutes(server) {
  const { paths } = await server.get("/openapi.json");
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, { parameters = [] }]) => {
      const method = verb.toUpperCase();
      return { name: `${method} ${path}`, method, path, parameters };
    }),
  );
  assert.ok(routes.some(({ name }) => name === "GET /sources/{id}"));
  return routes.filter(({ name }) => !OPEN_ROUTES.includes(name));
}

/** The id of what `account` owns in a collection, such as "sources". */
function idIn(account, collection) {
  const thing = {
    destinations: account.destination,
    digests: account.digest,
    ignores: account.check,
    notifications: account.card,
    passkeys: account.passkey,
    sources: account.source,
    watches: account.watch,
  }[collection];
  assert.ok(thing, `Give the full account one of ${collection}.`);
  return thing.id;
}

// A route that needs a body and has none here answers 422, and so fails.
const bodiesFor = ({ check }) => ({
  "PATCH /destinations/{id}": { paused: true },
  "PATCH /notifications/{id}": { read: true },
  "PATCH /sources/{id}": { name: "Mine now" },
  "PATCH /watches/{id}": { intervalMin: 5 },
  "POST /destinations/{id}/confirm": { code: "123456" },
  "POST /sources/{id}/preview": { rules: [] },
  "POST /watches/{id}/ignores": { checkId: check.id },
});

test("every owner route refuses no token, a source key and an ended sign-in", async (t) => {
  const { server, owner, source } = await startWithSource(t, { kind: "agent" });
  await owner.post("/auth/sign-out");

  for (const { name, method, path } of await ownerRoutes(server)) {
    for (const caller of [
      server,
      createClient(server.url, source.key),
      owner,
    ]) {
      const url = path.replace(/\{\w+\}/g, source.id);
      const { status, body } = await caller.request(method, url);
      assert.deepEqual([status, body.error.code], [401, "signed_out"], name);
    }
  }
});

test("another user's id is 404 on every route, and nothing changes", async (t) => {
  const { server, addFullAccount, readTables } = await startForFullAccounts(t);
  const theirs = await addFullAccount("first@example.org");
  const { owner } = await addFullAccount("second@example.org");
  const before = await readTables();

  const routes = await ownerRoutes(server);
  for (const { name, method, path } of routes.filter(({ path }) =>
    path.includes("{"),
  )) {
    const url = path.replace(
      /(\w+)\/\{\w+\}/g,
      (found, collection) => `${collection}/${idIn(theirs, collection)}`,
    );
    if (method === "GET") await theirs.owner.get(url);
    const { status } = await owner.request(
      method,
      url,
      bodiesFor(theirs)[name],
    );
    assert.equal(status, 404, name);
  }
  assert.deepEqual(await readTables(), before);
});

test("no list, count or filter shows anything of another user", async (t) => {
  const { server, signInAs, addFullAccount } = await startForFullAccounts(t);
  const owner = await signInAs("second@example.org");
  const reads = (await ownerRoutes(server)).filter(
    ({ method, path }) => method === "GET" && !path.includes("{"),
  );
  const alone = await Promise.all(reads.map(({ path }) => owner.get(path)));

  const { source, watch, digest } = await addFullAccount("first@example.org");
  const filters = {
    sourceId: source.id,
    watchId: watch.id,
    digestId: digest.id,
  };
  for (const [index, { path, parameters }] of reads.entries()) {
    assert.deepEqual(await owner.get(path), alone[index], path);
    for (const { name } of parameters.filter(({ name }) => /Id$/.test(name))) {
      assert.ok(filters[name], `Add ${name} to the filters.`);
      const url = `${path}?${name}=${filters[name]}`;
      const { status, body } = await owner.request("GET", url);
      if (status !== 404) assert.deepEqual(body, alone[index], url);
    }
  }
});
