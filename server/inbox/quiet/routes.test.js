import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MUTED_FOR_GOOD } from "@webhook-inbox/contract/time";
import { MORNING, startAtNight } from "../../testing/night.js";

test("only a Break through source gets through, if allowed or marked critical", async (t) => {
  const { owner, source, heard } = await startAtNight(t);
  const held = [];
  for (const reach of ["silent", "badge", "banner", "breakthrough"]) {
    await owner.patch(`/sources/${source.id}`, { reach });
    for (const allowCritical of [false, true]) {
      await owner.put("/settings", { quietHours: { allowCritical } });
      for (const critical of [false, true]) {
        const title = `${reach}${allowCritical ? " allowed" : ""}${critical ? " marked" : ""}`;
        const { state } = await source.send({ title, critical });
        if (state === "held") held.push(reach);
      }
    }
  }
  assert.deepEqual((await heard()).sort(), [
    "breakthrough allowed",
    "breakthrough allowed marked",
    "breakthrough marked",
  ]);
  assert.deepEqual(held, [
    ...Array(4).fill("badge"),
    ...Array(4).fill("banner"),
    "breakthrough",
  ]);
  assert.deepEqual(await owner.get("/notifications/counts"), {
    unread: 3,
    held: 9,
  });
});

test("the status and a held card say until when", async (t) => {
  const { owner, source } = await startAtNight(t);
  const { id } = await source.send({ title: "Backup done" });
  assert.equal((await owner.get(`/notifications/${id}`)).heldUntil, MORNING);
  assert.deepEqual(await owner.get("/quiet"), {
    active: true,
    until: MORNING,
    next: {
      start: "2027-01-07T22:00:00.000Z",
      end: "2027-01-08T07:00:00.000Z",
    },
    morning: MORNING,
    utcOffsetMin: 0,
    held: 1,
  });
});

test("releasing sends the digest and stays quiet", async (t) => {
  const { owner, source, heard } = await startAtNight(t);
  await source.send({ title: "First" });
  await owner.post("/quiet/release");
  await owner.post("/quiet/release");
  assert.equal((await source.send({ title: "Second" })).state, "held");
  assert.deepEqual(await heard(), ["1 held notification"]);
});

test("ending early gives up tonight and no other night", async (t) => {
  const { server, owner, source, heard } = await startAtNight(t);
  await source.send({ title: "Held" });
  await owner.post("/quiet/end");
  await owner.post("/quiet/end");
  await owner.put("/settings", { quietHours: { allowCritical: true } });
  assert.deepEqual(await heard(), ["1 held notification"]);
  assert.equal((await source.send({ title: "Awake" })).state, "delivered");
  await server.moveTo("2027-01-07T22:00Z");
  assert.equal((await source.send({ title: "Next night" })).state, "held");
});

test("staying quiet for longer moves the digest", async (t) => {
  const { server, owner, source, heard } = await startAtNight(t);
  await source.send({ title: "Held" });
  await owner.post("/quiet/start", { until: "2027-01-07T09:00:00+01:00" });
  await server.moveTo(MORNING);
  assert.deepEqual(await heard(), []);
  await server.advance(HOUR_MS);
  assert.deepEqual(await heard(), ["1 held notification"]);
});

test("a bad length of quiet is refused by its field", async (t) => {
  const { owner } = await startAtNight(t);
  for (const [request, field] of [
    [{}, "minutes"],
    [{ minutes: 0 }, "minutes"],
    [{ minutes: 5, until: MORNING }, "minutes"],
    [{ until: "morning" }, "until"],
    [{ until: "2027-01-06T22:00:00Z" }, "until"],
    [{ until: "2027-02-01T00:00:00Z" }, "until"],
  ]) {
    const { status, body } = await owner.request(
      "POST",
      "/quiet/start",
      request,
    );
    assert.deepEqual([status, body.error.field], [422, field]);
  }
});

test("the senders that can break through are named, by reach or by rule", async (t) => {
  const { owner } = await startAtNight(t);
  const reach = "breakthrough";
  const rule = (value, then) => ({
    when: [{ field: "title", op: "contains", value }],
    then,
  });
  await owner.addSource({ name: "Pager", reach });
  await owner.addSource({ name: "CI", rules: [rule("down", { reach })] });
  await owner.addSource({
    name: "News",
    rules: [rule(reach, { reach: "badge" })],
  });
  await owner.addSource({ name: "Muted", reach, mutedUntil: MUTED_FOR_GOOD });
  const old = await owner.addSource({ name: "Revoked", reach });
  await owner.post(`/sources/${old.id}/revoke`);

  const { sources } = await owner.get("/quiet/senders");
  assert.deepEqual(
    sources.map(({ name, byRule }) => [name, byRule]),
    [
      ["Pager", false],
      ["CI", true],
    ],
  );
});
