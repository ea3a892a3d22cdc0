import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import WebSocket, { WebSocketServer } from "ws";
import { openEvents } from "../../platform/events.js";
import { createSocketRelay } from "../push/socketRelay.js";
import { ACK_WITHIN_MS, HEARTBEAT_MS, createLink } from "./link.js";

const DEVICE = { userId: "user", deviceToken: "token" };

/** Sends an alert that is never acknowledged, over a real socket with mock timers. */
async function sendUnanswered(t, clientOptions) {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(server, "listening");
  const client = new WebSocket(
    `ws://127.0.0.1:${server.address().port}`,
    clientOptions,
  );
  const [[socket]] = await Promise.all([
    once(server, "connection"),
    once(client, "open"),
  ]);
  const closed = once(socket, "close");
  t.after(() => {
    client.terminate();
    server.close();
    return closed;
  });
  t.mock.timers.enable({ apis: ["setTimeout", "setInterval"] });
  const relay = createSocketRelay(await openEvents({}));
  relay.register(DEVICE, createLink(socket));
  return { socket, outcome: relay.send(DEVICE, { id: "alert" }) };
}

test("a connection that has silently died makes the device away, which is no attempt", async (t) => {
  const { outcome } = await sendUnanswered(t, { autoPong: false });
  t.mock.timers.tick(HEARTBEAT_MS);
  t.mock.timers.tick(HEARTBEAT_MS);
  assert.equal(await outcome, "away");
});

test("a live device that does not acknowledge fails the attempt", async (t) => {
  const { socket, outcome } = await sendUnanswered(t);
  for (let beat = 0; beat < 2; beat += 1) {
    t.mock.timers.tick(HEARTBEAT_MS);
    await once(socket, "pong");
  }
  t.mock.timers.tick(ACK_WITHIN_MS - 2 * HEARTBEAT_MS);
  assert.equal(await outcome, "failed");
});
