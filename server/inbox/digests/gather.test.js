import assert from "node:assert/strict";
import { test } from "node:test";
import { MORNING, startAtNight } from "../../testing/night.js";
import { recordMany } from "../../testing/recordMany.js";
import { CARDS_PER_PASS } from "./gather.js";
import { releaseDue } from "./release.js";

const BACKLOG = 2 * CARDS_PER_PASS;

async function startWithBacklog(t) {
  const night = await startAtNight(t);
  const { server, owner, source } = night;
  const senders = [{ userId: owner.user.id, key: source.key }];
  await recordMany(server.services, senders, BACKLOG);
  return night;
}

function runOnePass(server) {
  server.setClock(Date.parse(MORNING) + 1);
  return releaseDue(server.services);
}

test("a backlog of several passes is one digest that hides no sender", async (t) => {
  const { owner, source, receiver, heard } = await startWithBacklog(t);
  const shop = await owner.addSource({ name: "Shop" });
  await shop.send({ title: "Order" });
  await source.send({ title: "Disk full", critical: true });
  await owner.post("/quiet/release");

  assert.deepEqual(await heard(), [`${BACKLOG + 2} held notifications`]);
  const { items, more, body } = receiver.payloads()[0].data;
  assert.deepEqual(
    [items[0], items[1], items.at(-1)].map(({ title }) => title),
    ["Disk full", `Job ${BACKLOG - 1}`, "Order"],
  );
  assert.equal(items.length + more, BACKLOG + 2);
  assert.match(body, /\nShop\n• Order \(23:00\)\nand \d+ more$/);
});

test("a restart between passes still gives one digest with every card", async (t) => {
  const { server, owner, heard } = await startWithBacklog(t);
  await runOnePass(server);
  assert.deepEqual(await owner.all("/digests"), []);
  await server.restart();

  assert.deepEqual(await heard(), [`${BACKLOG} held notifications`]);
  const [digest] = await owner.all("/digests");
  assert.equal(new Set(digest.notificationIds).size, BACKLOG);
});

test("a card that is held again between passes goes into the next digest", async (t) => {
  const { server, owner, source, heard } = await startAtNight(t);
  server.setClock("2027-01-07T06:59Z");
  const senders = [{ userId: owner.user.id, key: source.key }];
  await recordMany(server.services, senders, BACKLOG);
  await runOnePass(server);
  await owner.post("/quiet/start", { minutes: 60 });
  assert.equal((await source.send({ title: "Job 0" })).count, 2);
  assert.deepEqual(await heard(), []);

  await owner.post("/quiet/release");
  assert.deepEqual(await heard(), [`${BACKLOG} held notifications`]);
  await server.moveTo("2027-01-07T09:00Z");
  assert.deepEqual((await heard()).slice(1), ["1 held notification"]);
});

test("another user's digest does not wait for the backlog", async (t) => {
  const { server, owner } = await startWithBacklog(t);
  const other = await server.signIn({ email: "other@example.org" });
  await other.post("/quiet/start", { until: MORNING });
  await (await other.addSource()).send({ title: "Only one" });

  await runOnePass(server);
  await runOnePass(server);
  assert.equal((await other.all("/digests")).length, 1);
  assert.deepEqual(await owner.all("/digests"), []);
});
