import { EVENTS } from "@webhook-inbox/contract/events";
import { SECOND_MS } from "@webhook-inbox/contract/time";

export const HEARTBEAT_MS = 20 * SECOND_MS;
// Past two heartbeats, so a dead connection is closed before it can fail an alert.
export const ACK_WITHIN_MS = 45 * SECOND_MS;
// A reader this far behind is dropped; the app catches up when it reconnects.
const UNREAD_MAX_BYTES = 4 * 2 ** 20;

/** The sending side of one socket, which ends a dead or stalled connection. */
export function createLink(socket) {
  const awaited = new Map();
  let isAlive = true;

  const heartbeat = setInterval(() => {
    if (!isAlive) return socket.terminate();
    isAlive = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on("pong", () => (isAlive = true));
  socket.on("close", () => {
    clearInterval(heartbeat);
    for (const id of awaited.keys()) conclude(id, "reject");
  });

  function conclude(id, how) {
    const wait = awaited.get(id);
    if (!wait) return false;
    awaited.delete(id);
    clearTimeout(wait.timer);
    wait[how]();
    return true;
  }

  function send(type, data = {}) {
    if (socket.bufferedAmount > UNREAD_MAX_BYTES) socket.terminate();
    else socket.send(JSON.stringify({ type, data }));
  }

  return {
    send,
    isOpen: () => socket.readyState === socket.OPEN,

    /** Resolves when the device acknowledges; rejects if it is silent or leaves. */
    alert: (alert) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(conclude, ACK_WITHIN_MS, alert.id, "reject");
        awaited.set(alert.id, { resolve, reject, timer });
        send(EVENTS.alert, alert);
      }),

    /** False when no such alert was waiting for its answer. */
    acknowledge: (id) => conclude(id, "resolve"),
  };
}
