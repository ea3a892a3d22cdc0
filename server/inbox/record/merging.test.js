import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { startTestServer, startWithSource } from "../../testing/server.js";

const inParallel = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

test("a repeat merges, turns unread and moves to the top", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const { id } = await source.send({ title: "Café deploy", body: "first" });
  await source.send({ title: "Other" });
  await owner.patch(`/notifications/${id}`, { read: true });
  await server.advance(3 * MINUTE_MS);

  const answer = await source.send({
    title: " CAFE\u0301   Deploy ",
    body: "second",
  });

  assert.deepEqual(answer, { id, state: "delivered", count: 2 });
  const cards = await owner.cards();
  assert.deepEqual(
    cards.map(({ title, body, read }) => [title, body, read]),
    [
      ["Café deploy", "second", false],
      ["Other", "", false],
    ],
  );
  assert.deepEqual((await owner.get(`/notifications/${id}`)).occurrences, [
    { at: "2027-01-06T12:03:00.000Z", body: "second" },
    { at: "2027-01-06T12:00:00.000Z", body: "first" },
  ]);
});

test("the ten minutes count from the latest repeat", async (t) => {
  const { server, source } = await startWithSource(t);
  const counts = [];
  for (const waitMs of [0, 9 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS + 1]) {
    await server.advance(waitMs);
    counts.push((await source.send({ title: "Deploy" })).count);
  }
  assert.deepEqual(counts, [1, 2, 3, 1]);
});

test("another source's card and a deleted card are not merged into", async (t) => {
  const { owner, source } = await startWithSource(t);
  const other = await owner.addSource({ name: "CI" });
  const { id } = await source.send({ title: "Deploy" });
  assert.equal((await other.send({ title: "Deploy" })).count, 1);
  await owner.delete(`/notifications/${id}`);
  assert.equal((await source.send({ title: "Deploy" })).count, 1);
});

test("fifty parallel sends of one title give one card, which survives a restart", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const answers = await inParallel(50, () => source.send({ title: "Deploy" }));
  assert.equal(new Set(answers.map(({ count }) => count)).size, 50);

  await server.restart();
  assert.deepEqual(
    (await owner.cards()).map(({ count }) => count),
    [50],
  );
  assert.equal((await source.send({ title: "Deploy" })).count, 51);
});

test("a card keeps its first and its latest 200 occurrences", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const { id } = await source.send({ title: "Tick", body: "first" });
  for (let round = 0; round < 6; round += 1) {
    await inParallel(50, () =>
      source.send({ title: "Tick", body: `round ${round}` }),
    );
  }

  const { count, occurrences } = await owner.get(`/notifications/${id}`);
  assert.equal(count, 301);
  assert.equal(occurrences.length, 201);
  assert.deepEqual(
    [0, 199, 200].map((index) => occurrences[index].body),
    ["round 5", "round 2", "first"],
  );
  assert.equal((await server.services.db("occurrences")).length, 202);
});

test("parallel sends never pass the trial limit", async (t) => {
  const owner = await (await startTestServer(t)).signIn();
  const source = await owner.addSource();
  const answers = await inParallel(40, (index) =>
    source.trySend({ title: `Job ${index}` }),
  );

  const withStatus = (wanted) =>
    answers.filter(({ status }) => status === wanted).length;
  assert.deepEqual([withStatus(200), withStatus(402)], [10, 30]);
  assert.equal((await owner.cards()).length, 10);
  const { trialNotificationsUsed, paywallDue } = await owner.get("/me");
  assert.deepEqual([trialNotificationsUsed, paywallDue], [10, true]);
});

test("a merged group counts once, a used-up trial refuses merges, and paid sends are not counted", async (t) => {
  const owner = await (await startTestServer(t)).signIn();
  const source = await owner.addSource();
  const used = async () => (await owner.get("/me")).trialNotificationsUsed;
  await inParallel(5, () => source.send({ title: "Deploy" }));
  assert.equal(await used(), 1);

  await inParallel(9, (index) => source.send({ title: `Job ${index}` }));
  assert.equal(
    (await source.trySend({ title: "Deploy" })).body.error.code,
    "trial_used",
  );

  await owner.post("/billing/purchase", { productId: "send_monthly" });
  await source.send({ title: "Paid" });
  assert.equal(await used(), 10);
});
