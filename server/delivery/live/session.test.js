import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { startTestServer, startWithSource } from "../../testing/server.js";
import {
  connectDevice,
  connectLive,
  openSocket,
} from "../../testing/socket.js";
import { SOCKETS_PER_USER_MAX } from "./roster.js";
import { HELLO_WITHIN_MS, MESSAGES_PER_SECOND_MAX } from "./session.js";

test("an open app hears its own new and merged cards, and nobody else's", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const live = await connectLive(t, server, owner);
  const stranger = await connectDevice(
    t,
    server,
    await server.signIn({ email: "other@example.org" }),
  );
  await connectDevice(t, server, owner);

  const { id } = await source.send({ title: "Deploy" });
  await source.send({ title: "Deploy" });

  assert.equal((await live.next("notification.created")).id, id);
  assert.equal((await live.next("notification.updated")).count, 2);
  await live.settle();
  await stranger.settle();
  assert.deepEqual(live.alerts, []);
  assert.doesNotMatch(JSON.stringify(live.messages), /phone-token/);
  assert.doesNotMatch(JSON.stringify(stranger.messages), /Deploy/);
});

test("a hello without a good sign-in is closed as signed out", async (t) => {
  const { server, source } = await startWithSource(t);
  for (const data of [
    { token: "nonsense" },
    { token: source.key },
    { token: 7 },
    "text",
    null,
  ]) {
    const live = await openSocket(t, server);
    live.send("hello", data);
    assert.equal(await live.closed, SIGNED_OUT_CLOSE_CODE);
    assert.deepEqual(live.messages, []);
  }
});

test("a socket that breaks the protocol is closed with the cause", async (t) => {
  const server = await startTestServer(t);
  const cases = [
    ["{broken", 1008],
    ["null", 1008],
    ['{"type":"ping"}', 1008],
    ["x".repeat(5000), 1009],
  ];
  for (const [text, code] of cases) {
    const live = await openSocket(t, server);
    live.socket.send(text);
    assert.equal(await live.closed, code);
  }
});

test("a socket that never says hello is closed", async (t) => {
  const server = await startTestServer(t);
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const live = await openSocket(t, server);
  t.mock.timers.tick(HELLO_WITHIN_MS);
  assert.equal(await live.closed, 1008);
  t.mock.timers.reset();
});

test("signing out closes that sign-in's sockets only, and expiry closes the rest", async (t) => {
  const server = await startTestServer(t);
  const [here, there] = [await server.signIn(), await server.signIn()];
  const leaving = await connectLive(t, server, here);
  const staying = await connectLive(t, server, there);

  await here.post("/auth/sign-out");
  assert.equal(await leaving.closed, SIGNED_OUT_CLOSE_CODE);
  await staying.settle();

  await server.advance(181 * DAY_MS);
  assert.equal(await staying.closed, SIGNED_OUT_CLOSE_CODE);
});

test("a flooding socket is dropped, and its user's other sockets go on", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const flooding = await connectLive(t, server, owner);
  const calm = await connectLive(t, server, owner);

  for (let sent = 0; sent < 5 * MESSAGES_PER_SECOND_MAX; sent += 1)
    flooding.send("ack", { id: "unknown" });
  assert.equal(await flooding.closed, 1006);

  await source.send({ title: "Still here" });
  assert.equal((await calm.next("notification.created")).title, "Still here");
});

test("a socket that stops reading is dropped instead of filling the server's memory", async (t) => {
  const { server, owner } = await startWithSource(t);
  const live = await connectLive(t, server, owner);
  live.socket.pause();

  const card = { body: "x".repeat(4000) };
  for (let sent = 0; sent < 10_000; sent += 1)
    server.services.events.publish(owner.user.id, "notification.created", card);
  live.socket.resume();

  assert.equal(await live.closed, 1006);
  assert.ok(live.messages.length < 10_000);
});

test("a user has a limited number of sockets", async (t) => {
  const { server, owner } = await startWithSource(t);
  for (let open = 0; open < SOCKETS_PER_USER_MAX; open += 1)
    await connectLive(t, server, owner);
  await assert.rejects(connectLive(t, server, owner), /closed with 1013/);
});

test("a send that offers an upgrade to HTTP/2, as Java's client does, is stored", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const sending = request(`${server.url}/send`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${source.key}`,
      connection: "Upgrade, HTTP2-Settings",
      upgrade: "h2c",
      "http2-settings": "AAMAAABk",
    },
  }).end("From Java");

  const [answer] = await once(sending, "response");
  assert.equal((await json(answer)).count, 1);
  assert.equal((await owner.cards())[0].title, "From Java");
});
