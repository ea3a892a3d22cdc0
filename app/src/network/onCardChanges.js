import { EVENTS } from "@webhook-inbox/contract/events";

import createBatcher from "~/lib/createBatcher";
import stopAll from "~/lib/stopAll";

import { liveEvents } from "./liveSocket";

/**
 * Hands `handler` the cards that changed, a deleted one as `{id, deleted}`, at
 * most once per `intervalMs`. Returns the function that stops it.
 */
export default function onCardChanges(handler, intervalMs) {
  const changes = createBatcher(handler, intervalMs);
  return stopAll([
    liveEvents.on(EVENTS.notificationCreated, changes.add),
    liveEvents.on(EVENTS.notificationUpdated, changes.add),
    liveEvents.on(EVENTS.notificationDeleted, ({ id }) =>
      changes.add({ id, deleted: true }),
    ),
    // These start a reload, which older changes must not be laid over.
    liveEvents.on(EVENTS.inboxChanged, changes.flushNow),
    liveEvents.on(EVENTS.ready, changes.flushNow),
    changes.cancel,
  ]);
}
