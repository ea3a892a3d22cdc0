import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { createClient } from "../testing/client.js";
import { postRaw } from "../testing/doors.js";
import { ifTitleHas } from "../testing/rules.js";
import { startWithSource } from "../testing/server.js";

async function start(t, fields) {
  const { server, owner, source } = await startWithSource(t, fields);
  const path = `/sources/${source.id}`;
  const statusOf = async ({ key }) =>
    (
      await createClient(server.url, key).request("POST", "/send", {
        title: "Hi",
      })
    ).status;
  return {
    server,
    owner,
    source,
    path,
    rotate: (graceMinutes) => owner.post(`${path}/rotate`, { graceMinutes }),
    statuses: (...holders) => Promise.all(holders.map(statusOf)),
  };
}

test("a key is shown once, and only its prefix is kept readable", async (t) => {
  const { server, owner, source, path } = await start(t);
  await source.send({ title: "Hi" });

  assert.equal(source.keyPrefix, source.key.slice(0, 8));
  const { db } = server.services;
  const everything = await Promise.all([
    owner.get(path),
    owner.get("/sources"),
    db("sources"),
    db("sourceKeys"),
    db("activity"),
  ]);
  assert.ok(!JSON.stringify(everything).includes(source.key.slice(0, 16)));
});

test("a key reads nothing", async (t) => {
  const { server, source, path } = await start(t);
  for (const read of [path, "/notifications"]) {
    assert.equal(
      (await createClient(server.url, source.key).request("GET", read)).status,
      401,
    );
  }
});

test("rotating ends the old key at once and keeps rules and history", async (t) => {
  const rules = [ifTitleHas("hi", { reach: "badge" })];
  const { owner, source, path, statuses } = await start(t, { rules });
  await source.send({ title: "Hi" });

  const rotated = await owner.post(`${path}/rotate`);

  assert.deepEqual(await statuses(source, rotated), [401, 200]);
  assert.ok(rotated.curl.includes(rotated.key));
  assert.deepEqual(rotated.rules, rules);
  assert.deepEqual(
    (await owner.cards()).map(({ count, reach }) => [count, reach]),
    [[2, "badge"]],
  );
});

test("an old key works through its grace, and its use is shown then and after", async (t) => {
  const { server, owner, source, path, rotate, statuses } = await start(t);
  await source.send({ title: "Before" });
  const rotated = await rotate(60);
  const oldKey = {
    prefix: source.keyPrefix,
    endsAt: "2027-01-06T13:00:00.000Z",
  };
  assert.deepEqual(rotated.oldKey, {
    ...oldKey,
    working: true,
    lastUsedAt: null,
  });

  await server.advance(HOUR_MS - 1);
  assert.deepEqual(await statuses(source, rotated), [200, 200]);
  assert.equal(
    (await owner.get(path)).oldKey.lastUsedAt,
    "2027-01-06T12:59:59.999Z",
  );

  await server.advance(1);
  assert.deepEqual(await statuses(source, rotated), [401, 200]);
  assert.deepEqual((await owner.get(path)).oldKey, {
    ...oldKey,
    working: false,
    lastUsedAt: oldKey.endsAt,
  });
});

test("only the key just replaced has a grace", async (t) => {
  const { source, rotate, statuses } = await start(t);
  const keys = [source, await rotate(1440), await rotate(60)];
  assert.deepEqual(await statuses(...keys), [401, 200, 200]);
});

test("revoking ends every key on the next request, and rotating revives only the source", async (t) => {
  const { server, owner, source, path, rotate, statuses } = await start(t);
  const second = await rotate(60);
  assert.deepEqual(await statuses(source, second), [200, 200]);

  assert.equal((await owner.post(`${path}/revoke`)).revoked, true);
  await server.advance(-MINUTE_MS);
  assert.deepEqual(await statuses(source, second), [401, 401]);

  const third = await rotate(60);
  assert.equal(third.revoked, false);
  assert.deepEqual(await statuses(source, second, third), [401, 401, 200]);
});

test("a signing secret is stored sealed, shuts out unsigned requests and can be removed", async (t) => {
  const { server, owner, source, path, statuses } = await start(t, {
    kind: "webhook",
  });
  const hook = async (headers) =>
    (await postRaw(source.webhookUrl, '{"a":1}', headers)).status;

  const signed = await owner.patch(path, { signingSecret: " open-sesame\n" });

  assert.equal(signed.signed, true);
  assert.doesNotMatch(
    JSON.stringify([signed, await server.services.db("sources")]),
    /sesame/,
  );
  assert.deepEqual(
    [
      await hook({ "x-gitlab-token": "open-sesame" }),
      await hook(),
      ...(await statuses(source)),
    ],
    [200, 401, 401],
  );

  await owner.patch(path, { signingSecret: null });
  assert.equal(await hook(), 200);
});
