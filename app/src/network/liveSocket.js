import { EVENTS, SIGNED_OUT_CLOSE_CODE } from "@webhook-inbox/contract/events";

import createEmitter from "~/lib/createEmitter";

const PING_AFTER_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * The server's messages by type, as `(data, reply)`. `ready` follows every
 * (re)connection.
 */
export const liveEvents = createEmitter();

// Spread out, so that a restarted server is not met by every app at once.
function retryDelay(failures) {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

/** Keeps one connection to /live open until `close` is called. */
export function openLiveSocket({ serverUrl, hello, onDrop, onSignedOut }) {
  let socket = null;
  let failures = 0;
  // Always the next thing to do: ping, give up on an answer, or reconnect.
  let timer;

  function schedule(step, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function send(type, data = {}) {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify({ type, data }));
    }
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function drop() {
    close();
    schedule(connect, retryDelay(failures++));
    onDrop();
  }

  function ping() {
    send(EVENTS.ping);
    schedule(drop, ANSWER_WITHIN_MS);
  }

  function connect() {
    close();
    socket = new WebSocket(`${serverUrl.replace(/^http/, "ws")}/live`);
    schedule(drop, ANSWER_WITHIN_MS);
    socket.onopen = () => send(EVENTS.hello, hello);
    socket.onmessage = (message) => {
      const { type, data } = JSON.parse(message.data);
      if (type === EVENTS.ready) failures = 0;
      schedule(ping, PING_AFTER_MS);
      liveEvents.emit(type, data, send);
    };
    socket.onclose = ({ code }) => {
      if (code !== SIGNED_OUT_CLOSE_CODE) return drop();
      close();
      onSignedOut();
    };
  }

  connect();
  return {
    send,
    close,
    reconnect: connect,
    /** Tests a connection that looks open, and skips the wait on a lost one. */
    check: () => (socket ? ping() : connect()),
  };
}
