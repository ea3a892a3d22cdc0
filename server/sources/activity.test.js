import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { activityOf } from "../testing/doors.js";
import { ifTitleHas } from "../testing/rules.js";
import { startWithSource } from "../testing/server.js";

test("activity says what became of each request, and why", async (t) => {
  const { owner, source } = await startWithSource(t, {
    rules: [ifTitleHas("ping", { discard: true })],
  });
  await source.send({ title: "Done" }, { "idempotency-key": "run-1" });
  await source.send({ title: "Done" }, { "idempotency-key": "run-1" });
  await source.send({ title: "Done" });
  await source.send({ title: "Ping" });
  await source.trySend({ title: " " });
  await owner.post(`/sources/${source.id}/revoke`);
  await source.trySend({ title: "Late" });

  assert.deepEqual(
    (await activityOf(owner, source))
      .reverse()
      .map(({ outcome, reason }) => `${outcome}: ${reason}`),
    [
      "accepted: The source's reach is Banner.",
      "repeated: This request had already been received, so it was answered as before.",
      "merged: The source's reach is Banner. The latest repeat merged without a new alert.",
      "discarded: Rule 1 (title contains ping) discarded it.",
      "refused: Give a title or a body.",
      "refused: This key was revoked.",
    ],
  );
});

test("activity stays bounded, and refusals never push out the sends that previews use", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  for (const title of ["Tick", ""]) {
    for (let round = 0; round < 8; round += 1)
      await Promise.all(
        Array.from({ length: 50 }, () => source.trySend({ title })),
      );
  }
  await server.runJobs();

  assert.ok((await server.services.db("activity")).length <= 300);
  const { items } = await owner.post(`/sources/${source.id}/preview`, {
    rules: [],
  });
  assert.equal(items.length, 50);
});

test("an Idempotency-Key holds for three days, and for its own source only", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const send = (from) =>
    from.send({ title: "Paid" }, { "idempotency-key": "order-1" });
  const [first, second] = await Promise.all([send(source), send(source)]);
  assert.deepEqual(second, first);
  assert.notEqual((await send(await owner.addSource())).id, first.id);

  await server.advance(3 * DAY_MS - 1);
  assert.deepEqual(await send(source), first);
  await server.advance(1);
  assert.notEqual((await send(source)).id, first.id);
});
