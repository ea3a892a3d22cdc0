import { EventEmitter } from "node:events";

/** Carries `{type, data}` to whoever is listening for one user. */
export function createEvents() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    /** False when nobody can hear, so that busy paths can skip the work. */
    isHeard: (userId) => emitter.listenerCount(userId) > 0,

    publish(userId, type, data = {}) {
      emitter.emit(userId, { type, data });
    },

    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
  };
}
