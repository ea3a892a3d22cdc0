import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { startTestServer } from "../../testing/server.js";
import { groupCommit } from "./groupCommit.js";
import { insertRows } from "./rows.js";

async function startWriter(t) {
  const { db } = (await startTestServer(t)).services;
  await db.schema.createTable("words", (table) =>
    table.text("word").notNullable(),
  );
  const batches = [];
  const write = groupCommit(db, async (trx, words) => {
    batches.push(words);
    await insertRows(
      trx,
      "words",
      words.map((word) => ({ word })),
    );
    return words;
  });
  return {
    write,
    batches,
    stored: () => db("words").orderBy("word").pluck("word"),
  };
}

test("writes that arrive together share one transaction", async (t) => {
  const { write, batches, stored } = await startWriter(t);

  assert.deepEqual(await Promise.all(["a", "b", "c"].map(write)), [
    "a",
    "b",
    "c",
  ]);

  assert.deepEqual(batches, [await stored()]);
});

test("so do writes that trickle in, one in each turn", async (t) => {
  const { write, batches } = await startWriter(t);
  t.mock.method(performance, "now", () => 0);

  const writes = [];
  for (const word of ["a", "b", "c", "d"]) {
    writes.push(write(word));
    await nextTurn();
  }
  await Promise.all(writes);

  assert.deepEqual(batches, [["a", "b", "c", "d"]]);
});

test("a write that the database rejects does not fail its batch", async (t) => {
  const { write, stored } = await startWriter(t);

  const results = await Promise.allSettled(["a", null, "c"].map(write));

  assert.deepEqual(
    results.map(({ status }) => status),
    ["fulfilled", "rejected", "fulfilled"],
  );
  assert.deepEqual(await stored(), ["a", "c"]);
});
