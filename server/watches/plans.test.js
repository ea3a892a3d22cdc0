import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { addWatch, startWithSite } from "../testing/watches.js";

async function startOnTrial(t) {
  const { server, site, owner } = await startWithSite(t, { plan: null });
  const sentence = `${site.serve("/", "Up")} goes down`;
  return {
    server,
    site,
    owner,
    sentence,
    buy: (plan) =>
      owner.post("/billing/purchase", { productId: `${plan}_monthly` }),
    statusOf: async (path, body) =>
      (await owner.request("POST", path, body)).status,
    states: async () =>
      (await owner.get("/watches")).items
        .map(({ state }) => state)
        .reverse()
        .join(" "),
    async addWatches(count) {
      const watches = [];
      while (watches.length < count)
        watches.push(await addWatch(owner, sentence));
      return watches;
    },
  };
}

test("the trial has three watches, even when drafts are confirmed at once", async (t) => {
  const { owner, sentence, statusOf } = await startOnTrial(t);
  const drafts = await Promise.all(
    Array.from({ length: 5 }, () => owner.post("/watches", { sentence })),
  );
  const statuses = await Promise.all(
    drafts.map(({ id }) => statusOf(`/watches/${id}/confirm`)),
  );
  assert.deepEqual(statuses.toSorted(), [200, 200, 200, 402, 402]);

  const path = `/watches/${drafts[statuses.indexOf(200)].id}`;
  await owner.post(`${path}/pause`);
  assert.equal(await statusOf("/watches", { sentence }), 402);
  assert.deepEqual(await owner.get("/watches/usage"), {
    count: 3,
    limit: 3,
    canCreate: false,
  });
  await owner.delete(path);
  assert.equal(await statusOf("/watches", { sentence }), 200);
});

test("on the Send plan three watches keep running and none is added", async (t) => {
  const { owner, sentence, buy, statusOf, states, addWatches } =
    await startOnTrial(t);
  await buy("watch");
  const [first, , , fourth] = await addWatches(4);
  await buy("send");
  assert.equal(await states(), "active active active paused");
  assert.equal(await statusOf("/watches", { sentence }), 402);
  assert.equal(await statusOf(`${fourth.path}/resume`), 402);
  assert.equal(await statusOf(`${fourth.path}/check`), 402);

  await owner.post(`${first.path}/pause`);
  await owner.post(`${fourth.path}/resume`);
  assert.equal(await states(), "paused active active active");
});

test("expiry pauses watches, and renewal resumes only those", async (t) => {
  const { server, owner, buy, states, addWatches } = await startOnTrial(t);
  await buy("watch");
  const [first, second] = await addWatches(5);
  await owner.post(`${first.path}/pause`);

  await server.advance(32 * DAY_MS);
  assert.equal(await states(), "paused paused paused paused paused");
  assert.equal((await second.read()).pausedByPlan, true);
  assert.equal((await second.history()).length, 1);

  await owner.post(`${second.path}/resume`);
  await server.advance(DAY_MS);
  assert.equal(await states(), "paused active paused paused paused");
  await buy("send");
  assert.equal(await states(), "paused active active active paused");
  await buy("watch");
  assert.equal(await states(), "paused active active active active");
});

test("a watch that cannot notify keeps its history and says why", async (t) => {
  const { site, owner, addWatches } = await startOnTrial(t);
  const [watch] = await addWatches(1);
  const source = await owner.addSource();
  for (let count = 0; count < TRIAL_NOTIFICATIONS; count += 1)
    await source.send({ title: `Backup ${count}` });

  site.serve("/", { status: 500 });
  const check = await watch.check();
  assert.deepEqual([check.changed, check.notificationId], [true, null]);
  assert.match(check.note, /trial/);
  assert.match((await watch.read()).cannotNotify, /trial/);
});
