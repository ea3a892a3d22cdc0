import { Readable } from "node:stream";
import { SEND_MAX_BYTES } from "@webhook-inbox/contract/limits";
import pLimit from "p-limit";
import { LARGE_BODIES_AT_ONCE } from "../limits.js";

async function* pausedWhenLarge(payload, takeTurn) {
  let size = 0;
  let turn;
  for await (const chunk of payload) {
    size += chunk.length;
    if (size > SEND_MAX_BYTES) await (turn ??= takeTurn());
    yield chunk;
  }
}

/**
 * A preParsing hook under which large bodies take turns, so that they cannot
 * fill memory. The rest of one that waits stays unread in its sender's hands.
 */
export function queueLargeBodies() {
  const inTurn = pLimit(LARGE_BODIES_AT_ONCE);
  const lastOfUser = new Map();

  // One for each account, so that slow uploads hold up only their owner's.
  const takeTurn = (userId, answered) =>
    new Promise((begin) => {
      const last = Promise.resolve(lastOfUser.get(userId)).then(async () => {
        await inTurn(() => {
          begin();
          return answered;
        });
        if (lastOfUser.get(userId) === last) lastOfUser.delete(userId);
      });
      lastOfUser.set(userId, last);
    });

  return ({ headers, keyHolder }, reply, payload, done) => {
    if (headers["content-length"] <= SEND_MAX_BYTES) return done(null, payload);
    const answered = new Promise((resolve) => reply.raw.once("close", resolve));
    const chunks = pausedWhenLarge(payload, () =>
      takeTurn(keyHolder.userId, answered),
    );
    const body = Readable.from(chunks, { objectMode: false });
    // Fastify stops listening once it has refused a body, which may then break off.
    body.on("error", () => {});
    done(null, body);
  };
}
