import assert from "node:assert/strict";
import { test } from "node:test";
import { ifTitleHas, ruleIf } from "../testing/rules.js";
import { startWithSource } from "../testing/server.js";

test("a new source is a Banner token with every option off", async (t) => {
  const { owner, source } = await startWithSource(t, {
    name: "  Nightly \n backup ",
  });
  const { id, keyPrefix, createdAt, ...rest } = await owner.get(
    `/sources/${source.id}`,
  );
  assert.deepEqual(rest, {
    name: "Nightly backup",
    kind: "token",
    reach: "banner",
    rules: [],
    destinationIds: null,
    mutedUntil: null,
    maxAlertsPerMinute: null,
    alertAgainAfterMin: null,
    expectEveryMin: null,
    revoked: false,
    signed: false,
    userId: owner.user.id,
    lastSeenAt: null,
    oldKey: null,
  });
});

test("sources are listed newest first, a page at a time, with when each was last seen", async (t) => {
  const { owner, source } = await startWithSource(t);
  await owner.addSource({ name: "CI" });
  await source.send({ title: "Done" });

  const first = await owner.get("/sources?limit=1");
  const second = await owner.get(`/sources?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name, lastSeenAt }) => [
      name,
      lastSeenAt,
    ]),
    [
      ["CI", null],
      ["Backups", "2027-01-06T12:00:00.000Z"],
    ],
  );
  assert.equal(second.nextCursor, null);
});

test("cards follow a rename, and keep that name once the source is deleted", async (t) => {
  const { owner, source } = await startWithSource(t);
  await source.send({ title: "Done" });
  await owner.patch(`/sources/${source.id}`, { name: "Vault" });
  await owner.delete(`/sources/${source.id}`);

  assert.deepEqual(
    (await owner.cards()).map(({ sourceName }) => sourceName),
    ["Vault"],
  );
  assert.equal((await source.trySend({ title: "Done" })).status, 401);
});

test("another user's source is not found by any route", async (t) => {
  const { server, source } = await startWithSource(t);
  const stranger = await server.signIn({ email: "other@example.org" });
  for (const [method, end, body] of [
    ["GET", ""],
    ["PATCH", "", { name: "Mine" }],
    ["DELETE", ""],
    ["POST", "/rotate"],
    ["POST", "/revoke"],
    ["GET", "/activity"],
    ["GET", "/fields"],
    ["POST", "/preview", { rules: [] }],
  ]) {
    const { status } = await stranger.request(
      method,
      `/sources/${source.id}${end}`,
      body,
    );
    assert.equal(status, 404, `${method} ${end}`);
  }
  assert.equal((await source.trySend({ title: "Done" })).status, 200);
});

test("a bad change is refused whole, naming its field", async (t) => {
  const { owner, source } = await startWithSource(t);
  const path = `/sources/${source.id}`;
  for (const [field, value] of [
    ["name", " "],
    ["name", "\u200b"],
    ["name", "x".repeat(41)],
    ["kind", "agent"],
    ["mutedUntil", "tomorrow"],
    ["destinationIds", ["someone-elses"]],
    ["signingSecret", "not for a token"],
    ["maxAlertsPerMinute", 0],
    ["rules", Array(51).fill(ifTitleHas("a", { discard: true }))],
  ]) {
    const { status, body } = await owner.request("PATCH", path, {
      reach: "silent",
      [field]: value,
    });
    assert.deepEqual([status, body.error?.field], [422, field]);
  }
  assert.equal((await owner.get(path)).reach, "banner");
});

test("a bad rule is refused by its number, when saved and when previewed", async (t) => {
  const { owner, source } = await startWithSource(t);
  const then = { reach: "silent" };
  for (const [bad, complaint] of [
    [ruleIf("title", "matches", "(failed", then), /missing closing \)/],
    [ruleIf("title", "matches", "(a)\\1", then), /pattern cannot be used/],
    [ruleIf("title", "matches", ".{1000}".repeat(4), then), /too large/],
    [ruleIf("payload.load", "gt", "1,5", then), /needs a number/],
    [ruleIf("critical", "equals", "yes", then), /true or false/],
    [ruleIf("subject", "equals", "a", then), /title, body, url/],
    [ruleIf("title", "startsWith", "a", then), /must be one of contains/],
    [ifTitleHas(" ", then), /needs some text/],
    [ifTitleHas("a", {}), /must not be empty/],
  ]) {
    const rules = [ifTitleHas("fine", then), bad];
    for (const [method, end] of [
      ["PATCH", ""],
      ["POST", "/preview"],
    ]) {
      const { status, body } = await owner.request(
        method,
        `/sources/${source.id}${end}`,
        { rules },
      );
      assert.equal(status, 422);
      assert.match(body.error.field, /^rules\[1\]/);
      assert.match(body.error.message, /^Rule 2: /);
      assert.match(body.error.message, complaint);
    }
  }
});

test("rules come back as they were saved, with each value's type", async (t) => {
  const rules = [
    {
      enabled: false,
      ...ruleIf("payload.load", "gt", 0.5, { critical: true }),
    },
    ruleIf("critical", "equals", false, { discard: true }),
    ifTitleHas("007", { destinationIds: [] }),
  ];
  const { source } = await startWithSource(t, { rules });
  assert.deepEqual(source.rules, rules);
});
