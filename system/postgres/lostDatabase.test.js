import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { test } from "node:test";
import { EVENTS, SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import { eventually } from "../../server/testing/eventually.js";
import { connectDevice, connectLive } from "../../server/testing/socket.js";
import { createInstallation } from "../support/installation.js";

/** A loopback relay to the test database, which can be cut or made to fall silent. */
async function startWire(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const sockets = new Set();
  let isUp = true;
  const relay = createServer((near) => {
    if (!isUp) return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on("error", () => {})
        .on("close", () => to.destroy())
        .pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;

  function takeDown(how) {
    isUp = false;
    sockets.forEach(how);
  }
  return {
    env: { DATABASE_URL: url.href },
    cut: () => takeDown((socket) => socket.destroy()),
    silence: () => takeDown((socket) => socket.pause()),
    mend() {
      isUp = true;
      for (const socket of sockets) socket.resume();
    },
  };
}

for (const fault of ["cut", "silence"]) {
  test(`a database lost by ${fault} gives 503, and the server recovers by itself`, async (t) => {
    const { start, env } = await createInstallation(t);
    const wire = await startWire(t, env.DATABASE_URL);
    const server = await start(wire.env);
    const source = await (await server.signIn()).addSource();
    await source.send({ title: "Build done" });

    wire[fault]();
    const answers = await Promise.all([
      source.trySend({ title: "Lost" }),
      server.request("GET", "/health"),
    ]);
    assert.deepEqual(
      answers.map(({ status }) => status),
      [503, 503],
    );

    wire.mend();
    const { count } = await eventually(() =>
      source.send({ title: "Build done" }),
    );
    assert.equal(count, 2);
  });
}

test("a process that was cut off catches up on alerts and sign-outs", async (t) => {
  const { start, env } = await createInstallation(t);
  const wire = await startWire(t, env.DATABASE_URL);
  const [steady, shaky] = await Promise.all([start(), start(wire.env)]);
  const owner = await steady.signIn();
  const leaving = await steady.signIn();
  const source = await owner.addSource();
  const phone = await connectDevice(t, shaky, owner);
  const tab = await connectLive(t, shaky, leaving);

  wire.cut();
  await source.send({ title: "While cut off" });
  await leaving.post("/auth/sign-out");
  wire.mend();

  assert.equal((await phone.next(EVENTS.alert)).title, "While cut off");
  assert.equal(await tab.closed, SIGNED_OUT_CLOSE_CODE);
  await source.send({ title: "Afterwards" });
  const card = await phone.next(EVENTS.notificationCreated);
  assert.equal(card.title, "Afterwards");
});
