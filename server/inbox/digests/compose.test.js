import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { addReceiver, statusesOf } from "../../testing/deliveries.js";
import { MORNING, startAtNight } from "../../testing/night.js";
import { connectDevice } from "../../testing/socket.js";

test("a digest groups by source, critical first, with counts and local times", async (t) => {
  const { server, owner, source, receiver } = await startAtNight(t);
  await owner.put("/settings", { timeZone: "Europe/Berlin" });
  const shop = await owner.addSource({ name: "Shop" });
  const failed = await shop.send({ title: "Payment failed", critical: true });
  await server.advance(HOUR_MS);
  const started = await source.send({ title: "Started" });
  await source.send({ title: "Done" });
  const done = await source.send({ title: "Done" });
  await server.moveTo(MORNING);

  const [{ data }] = receiver.payloads();
  assert.equal(
    data.body,
    "Shop\n• [Critical] Payment failed (00:00)\nBackups\n• Done ×2 (01:00)\n• Started (01:00)",
  );
  const digest = await owner.get(`/digests/${data.id}`);
  assert.equal(digest.criticalCount, 1);
  assert.deepEqual(digest.sources, [
    { name: "Backups", count: 2 },
    { name: "Shop", count: 1 },
  ]);
  assert.deepEqual(digest.notificationIds, [failed.id, done.id, started.id]);

  const path = `/notifications?digestId=${data.id}&limit=2`;
  const first = await owner.get(path);
  const second = await owner.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    digest.notificationIds,
  );

  const other = await server.signIn({ email: "other@example.org" });
  assert.equal((await other.request("GET", `/digests/${data.id}`)).status, 404);
  assert.deepEqual((await other.get(path)).items, []);
});

test("each destination hears of the cards that were meant for it", async (t) => {
  const { server, owner, source, receiver, heard } = await startAtNight(t);
  const phone = await connectDevice(t, server, owner);
  const chat = await addReceiver(t, owner, { kind: "chat" });
  const badge = await owner.addSource({ name: "Stats", reach: "badge" });
  const pager = await owner.addSource({
    name: "Pager",
    reach: "breakthrough",
    destinationIds: [phone.destination.id],
  });
  const forAll = await source.send({ title: "For all" });
  await badge.send({ title: "For badges" });
  const forPhone = await pager.send({ title: "For the phone" });
  await owner.patch(`/destinations/${chat.destination.id}`, { paused: true });
  await server.moveTo(MORNING);
  await phone.settle();

  assert.deepEqual(
    phone.alerts.map(({ title, reach }) => [title, reach]),
    [["3 held notifications", "banner"]],
  );
  assert.deepEqual(await heard(), ["1 held notification"]);
  assert.equal(receiver.payloads()[0].data.items[0].id, forAll.id);
  assert.deepEqual(chat.requests, []);
  assert.deepEqual(await statusesOf(owner, forAll), {
    webhook: "sent 1",
    phone: "sent 1",
    chat: "skipped 0",
  });
  assert.deepEqual(await statusesOf(owner, forPhone), { phone: "sent 1" });
});

test("a digest of badge cards is only a badge", async (t) => {
  const { server, owner, source, heard } = await startAtNight(t, {
    reach: "badge",
  });
  const phone = await connectDevice(t, server, owner);
  await source.send({ title: "Stats" });
  await server.moveTo(MORNING);
  await phone.settle();
  assert.deepEqual(
    phone.alerts.map(({ reach }) => reach),
    ["badge"],
  );
  assert.deepEqual(await heard(), []);
});

test("cards read or deleted while held are left out, and with none left nothing is sent", async (t) => {
  const { server, owner, source, heard } = await startAtNight(t);
  const pathOf = async (title) =>
    `/notifications/${(await source.send({ title })).id}`;
  await owner.patch(await pathOf("Read"), { read: true });
  await owner.delete(await pathOf("Deleted"));
  await owner.post("/quiet/release");
  assert.deepEqual(await owner.all("/digests"), []);

  await owner.patch(await pathOf("Also read"), { read: true });
  await source.send({ title: "Unread" });
  await server.moveTo(MORNING);
  assert.deepEqual(await heard(), ["1 held notification"]);
  assert.deepEqual(await owner.cards("?state=held"), []);
});
