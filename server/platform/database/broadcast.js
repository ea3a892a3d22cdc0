import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { SECOND_MS } from "@webhook-inbox/contract/time";

const CHANNEL = "webhook_inbox";
// A NOTIFY carries less than 8,000 bytes, and one card can be larger.
const PIECES = /.{1,7900}/g;

/**
 * Carries JSON messages to the other processes on one PostgreSQL database.
 * `onGap` is called when this one listens again after losing its connection.
 */
export async function openBroadcast(db, log, { onMessage, onGap }) {
  const self = randomUUID();
  const outgoing = [];
  let incoming = "";
  let sending = null;
  let listener;
  let retry;
  let isClosed = false;

  // The pieces of one statement arrive together and in order.
  function receive({ payload }) {
    const [sender, piecesLeft, piece] = payload.split(" ");
    if (sender === self) return;
    incoming += piece;
    if (piecesLeft !== "1") return;
    const json = Buffer.from(incoming, "base64");
    incoming = "";
    for (const message of JSON.parse(json)) onMessage(message);
  }

  async function listen() {
    const connection = await db.client.acquireRawConnection();
    incoming = "";
    connection.on("notification", receive);
    await db.raw("listen ??", [CHANNEL]).connection(connection);
    if (isClosed) return connection.end();
    listener = connection.once("end", listenAgain);
  }

  function listenAgain() {
    if (!isClosed)
      retry = setTimeout(() => listen().then(onGap, listenAgain), SECOND_MS);
  }

  async function sendWaiting() {
    while (outgoing.length > 0) {
      await nextTurn();
      const payloads = Buffer.from(JSON.stringify(outgoing.splice(0)))
        .toString("base64")
        .match(PIECES)
        .map((piece, index, all) => `${self} ${all.length - index} ${piece}`);
      await db
        .raw("select pg_notify(?, unnest(?::text[]))", [CHANNEL, payloads])
        .catch((err) => log.error({ err }, "Live events were not passed on"));
    }
    sending = null;
  }

  await listen();
  return {
    send(message) {
      outgoing.push(message);
      sending ??= sendWaiting();
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await sending;
      await listener.end();
    },
  };
}
