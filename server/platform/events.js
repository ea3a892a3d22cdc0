import { EventEmitter } from "node:events";
import { openBroadcast } from "./database/broadcast.js";

/** Between server parts only: events from another process may have been lost. */
export const EVENTS_MISSED = "events.missed";

/** Carries `{type, data}` to whoever is listening for one user, in any process. */
export async function openEvents({ databaseUrl }, db, log) {
  const emitter = new EventEmitter().setMaxListeners(0);

  function emit({ userId, ...event }) {
    for (const id of userId ? [userId] : emitter.eventNames())
      emitter.emit(id, event);
  }

  const gap = { type: EVENTS_MISSED, data: {} };
  const others = databaseUrl
    ? await openBroadcast(db, log, { onMessage: emit, onGap: () => emit(gap) })
    : null;
  // This process may replace one that died between a commit and its events.
  others?.send(gap);

  return {
    /** False when nobody can hear, so that busy paths can skip the work. */
    isHeard: (userId) => others !== null || emitter.listenerCount(userId) > 0,

    publish(userId, type, data = {}) {
      emitter.emit(userId, { type, data });
      others?.send({ userId, type, data });
    },

    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },

    close: () => others?.close(),
  };
}
