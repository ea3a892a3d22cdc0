import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@webhook-inbox/contract/time";
import { ifTitleHas } from "../testing/rules.js";
import { startTestServer } from "../testing/server.js";

async function startHourlySource(t) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const source = await owner.addSource({
    reach: "silent",
    expectEveryMin: 60,
    rules: [ifTitleHas("ping", { discard: true })],
  });
  async function noticesAfter(ms) {
    await server.advance(ms);
    return (await owner.cards()).length;
  }
  return { server, owner, source, noticesAfter };
}

test("each silence is told once, also across a restart, and a discarded send ends it", async (t) => {
  const { server, source, noticesAfter } = await startHourlySource(t);
  assert.equal(await noticesAfter(HOUR_MS), 0);
  await source.send({ title: "Ping" });
  assert.equal(await noticesAfter(HOUR_MS), 0);

  await server.restart();
  assert.equal(await noticesAfter(1), 1);
  assert.equal(await noticesAfter(DAY_MS), 1);

  await source.send({ title: "Ping" });
  assert.equal(await noticesAfter(HOUR_MS + 1), 2);
});

test("the notice is a free Banner, even for a Silent source that never sent", async (t) => {
  const { owner, noticesAfter } = await startHourlySource(t);
  await noticesAfter(HOUR_MS + 1);

  const [{ title, body, reach }] = await owner.cards();
  assert.deepEqual(
    [title, body, reach],
    [
      "Backups has gone silent",
      "Nothing has arrived from it for more than 1 hour.",
      "banner",
    ],
  );
  assert.equal((await owner.get("/me")).trialNotificationsUsed, 0);
});

test("a sender that is refused for its old key counts as silent", async (t) => {
  const { server, owner, source, noticesAfter } = await startHourlySource(t);
  await owner.post(`/sources/${source.id}/rotate`);
  await server.advance(HOUR_MS);
  await source.trySend({ title: "Ping" });
  assert.equal(await noticesAfter(1), 1);
});

test("turning the option off cancels the notice", async (t) => {
  const { owner, source, noticesAfter } = await startHourlySource(t);
  await owner.patch(`/sources/${source.id}`, { expectEveryMin: null });
  assert.equal(await noticesAfter(DAY_MS), 0);
});
