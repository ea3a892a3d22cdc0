import { MERGE_WINDOW_MS } from "@webhook-inbox/contract/limits";
import { NO_FLOOD } from "../../policy/flood.js";
import { foldText } from "../../policy/text.js";
import { answerId, earlierAnswers } from "../../sources/answers.js";
import { lockOwners } from "./owners.js";

/** A send with its owner, key and sender looked up. Any of them may be gone. */
export function arrivalOf(send, owner) {
  const key = send.keyHash ? owner?.keys.get(send.keyHash) : null;
  const sender = key ? owner.senders.get(key.sourceId) : owner && send.sender;
  // The app's own notices each tell of a new event, so they never merge.
  const merges = sender && send.message && !sender.notice;
  return {
    send,
    owner,
    key,
    sender,
    groupKey: merges
      ? (sender.watchId ?? sender.sourceId) + foldText(send.message.title)
      : "",
    answerId:
      key && send.idempotencyKey
        ? answerId(key.sourceId, send.idempotencyKey)
        : null,
  };
}

const distinct = (values) => [...new Set(values)].filter(Boolean);

async function readOpenCards(trx, groupKeys, now) {
  const cards = await trx("notifications")
    .whereIn("groupKey", groupKeys)
    .where("lastAt", ">=", now - MERGE_WINDOW_MS)
    .forNoKeyUpdate();
  cards.sort((a, b) => a.position - b.position);
  return new Map(cards.map((card) => [card.groupKey, card]));
}

async function readFloods(trx, sourceIds) {
  const rows =
    sourceIds.length > 0
      ? await trx("sources").whereIn("id", sourceIds).select("id", "flood")
      : [];
  return new Map(
    rows.map(({ id, flood }) => [id, JSON.parse(flood) ?? NO_FLOOD]),
  );
}

/**
 * Reads, in a few queries, all that these sends depend on. They are then
 * settled one by one in memory, and `saveBatch` writes what they changed.
 */
export async function openBatch({ clock, config }, trx, sends) {
  const now = clock.now();
  const owners = await lockOwners(
    trx,
    distinct(sends.map((send) => send.userId)),
    now,
  );
  const arrivals = sends.map((send) =>
    arrivalOf(send, owners.get(send.userId)),
  );
  const metered = arrivals.map(
    ({ sender }) =>
      config.rateLimits && sender?.maxAlertsPerMinute && sender.sourceId,
  );

  return {
    now,
    arrivals,
    openCards: await readOpenCards(
      trx,
      distinct(arrivals.map((arrival) => arrival.groupKey)),
      now,
    ),
    answers: await earlierAnswers(
      trx,
      distinct(arrivals.map((arrival) => arrival.answerId)),
      now,
    ),
    floods: await readFloods(trx, distinct(metered)),

    newCards: new Set(),
    mergedCards: new Set(),
    changedUsers: new Set(),
    heardSenders: new Set(),
    usedOldKeys: new Set(),
    occurrences: [],
    deliveries: [],
    activity: [],
    newAnswers: [],
  };
}
