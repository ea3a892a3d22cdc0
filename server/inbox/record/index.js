import { EVENTS } from "@webhook-inbox/contract/events";
import { groupCommit } from "../../platform/database/groupCommit.js";
import { afterCommit } from "../../platform/database/transactions.js";
import { presentCard } from "../present.js";
import { settleArrival } from "./admit.js";
import { openBatch } from "./batch.js";
import { saveBatch } from "./save.js";

function announce(events, { newCards, mergedCards, changedUsers }) {
  const publish = (type) => (card) => {
    if (events.isHeard(card.userId))
      events.publish(card.userId, type, presentCard(card));
  };
  newCards.forEach(publish(EVENTS.notificationCreated));
  mergedCards.forEach(publish(EVENTS.notificationUpdated));
  for (const user of changedUsers) events.publish(user.id, EVENTS.userChanged);
}

/**
 * The one way a card is made. Gives an answer or a Refusal for each send.
 *
 * A send is `{userId, message}` and says who it is from in one of two ways:
 * - `keyHash`, with any of `payload`, `idempotencyKey`, `warnings` and `signed`.
 *   A `refusal` in place of the message only enters the source's activity.
 * - `sender`: `{name, reach, watchId, lastCardId}` for a watch. With `notice`
 *   and `why` it is the app's own notice, which is free.
 */
export async function recordSends(services, trx, sends) {
  const batch = await openBatch(services, trx, sends);
  const answers = batch.arrivals.map((arrival) =>
    settleArrival(batch, arrival),
  );
  await saveBatch(services, trx, batch);
  afterCommit(trx, () => announce(services.events, batch));
  return answers;
}

/** A function that records one send, and settles once that is on disk. */
export function createRecorder(services) {
  return groupCommit(services.db, (trx, sends) =>
    recordSends(services, trx, sends),
  );
}
