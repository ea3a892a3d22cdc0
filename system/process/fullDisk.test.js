import assert from "node:assert/strict";
import { test } from "node:test";
import { startWithSource } from "../../server/testing/server.js";

test("a full disk gives 503, never a false 200, and sends work again once there is room", async (t) => {
  const { server, owner, source } = await startWithSource(
    t,
    {},
    { env: { DATABASE_URL: "" } },
  );
  const { db, log } = server.services;
  log.level = "silent";
  // SQLite then fails to grow exactly as it does on a full disk.
  await db.raw("pragma max_page_count = 1");

  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      source.trySend({ title: `Send ${n}`, body: "x".repeat(n * 100) }),
    ),
  );

  const stored = answers.filter(({ status }) => status === 200);
  const refused = answers.filter(({ status }) => status !== 200);
  assert.ok(refused.length > 0);
  for (const { status, body, headers } of refused) {
    assert.deepEqual([status, body.error.code], [503, "unavailable"]);
    assert.equal(headers.get("retry-after"), "5");
  }
  assert.deepEqual(
    (await owner.cards()).map(({ id }) => id).sort(),
    stored.map(({ body }) => body.id).sort(),
  );

  await db.raw("pragma max_page_count = 1000000");
  const { count } = await source.send({
    title: "Room",
    body: "x".repeat(4000),
  });
  assert.equal(count, 1);
});
