import assert from "node:assert/strict";
import { test } from "node:test";
import { SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import { startForFullAccounts } from "../testing/account.js";
import { createClient } from "../testing/client.js";
import { startWithSource } from "../testing/server.js";
import { connectDevice, connectLive } from "../testing/socket.js";

test("deleting an account removes its rows from every table, and no others", async (t) => {
  const { addFullAccount, readTables } = await startForFullAccounts(t);
  await addFullAccount("stays@example.org");
  const before = await readTables();
  for (const [table, rows] of Object.entries(before))
    assert.ok(rows.length > 0, `Give the full account a row in ${table}.`);

  const { owner } = await addFullAccount("leaves@example.org");
  await owner.delete("/me");
  assert.deepEqual(await readTables(), before);
});

test("its keys, sign-ins and sockets end, and the address starts afresh", async (t) => {
  const { server, owner, source } = await startWithSource(t, { kind: "agent" });
  const elsewhere = await server.signIn();
  const sockets = [
    await connectDevice(t, server, owner),
    await connectLive(t, server, elsewhere),
  ];
  await source.send({ title: "Before" });

  await owner.delete("/me");
  for (const { closed } of sockets)
    assert.equal(await closed, SIGNED_OUT_CLOSE_CODE);

  const anew = await server.signIn();
  assert.equal(anew.user.plan, "trial");
  assert.equal((await elsewhere.request("GET", "/me")).status, 401);
  const sender = createClient(server.url, source.key);
  for (const door of ["/send", `/hook/${source.key}`, "/mcp"]) {
    const { status } = await sender.request("POST", door, { title: "After" });
    assert.equal(status, 401, door);
  }
  assert.deepEqual(await anew.cards(), []);
});

test("sends that race the deletion are stored or refused, and leave nothing", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await connectDevice(t, server, owner);
  async function sendUntilRefused(name) {
    for (let count = 0; ; count += 1) {
      const { status } = await source.trySend({ title: `${name} ${count}` });
      if (status !== 200) return status;
    }
  }

  const senders = ["a", "b", "c", "d"].map(sendUntilRefused);
  await source.send({ title: "Under way" });
  await owner.delete("/me");
  assert.deepEqual(await Promise.all(senders), [401, 401, 401, 401]);
  assert.deepEqual(await server.services.db("notifications"), []);
});
