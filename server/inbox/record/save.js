import { OCCURRENCES_KEPT } from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { queueDeliveries } from "../../delivery/queue.js";
import { insertRows } from "../../platform/database/rows.js";
import { logActivity } from "../../sources/activity.js";
import { rememberAnswers } from "../../sources/answers.js";

const REPEATS_BETWEEN_TRIMS = 50;
const MERGED_COLUMNS = [
  "position",
  "count",
  "lastAt",
  "alertedAt",
  "state",
  "read",
  "reach",
  "critical",
  "heldFor",
  "reason",
  "event",
  "url",
  "body",
];

async function saveCards(trx, { newCards, mergedCards, occurrences }) {
  await insertRows(trx, "notifications", [...newCards]);
  await insertRows(trx, "notifications", [...mergedCards], (insert) =>
    insert.onConflict("id").merge(MERGED_COLUMNS),
  );
  await insertRows(trx, "occurrences", occurrences);
  for (const { notificationId, number } of occurrences) {
    if (number > OCCURRENCES_KEPT && number % REPEATS_BETWEEN_TRIMS === 0) {
      await trx("occurrences")
        .where({ notificationId })
        .whereBetween("number", [2, number - OCCURRENCES_KEPT])
        .delete();
    }
  }
}

async function saveCounters(
  trx,
  { now, changedUsers, floods, heardSenders, usedOldKeys },
) {
  for (const {
    id,
    trialNotificationsUsed,
    paywallDue,
    releaseAt,
  } of changedUsers) {
    await trx("users")
      .where({ id })
      .update({ trialNotificationsUsed, paywallDue, releaseAt });
  }
  for (const [id, flood] of floods) {
    await trx("sources")
      .where({ id })
      .update({ flood: JSON.stringify(flood) });
  }
  for (const { id, expectEveryMin } of heardSenders) {
    await trx("sources")
      .where({ id })
      .update({ overdueAt: now + expectEveryMin * MINUTE_MS });
  }
  for (const hash of usedOldKeys) {
    await trx("sourceKeys").where({ hash }).update({ lastUsedAt: now });
  }
}

export async function saveBatch(services, trx, batch) {
  await saveCards(trx, batch);
  await saveCounters(trx, batch);
  await queueDeliveries(services, trx, batch.deliveries);
  await logActivity(services, trx, batch.activity, batch.now);
  await rememberAnswers(trx, batch.newAnswers, batch.now);
}
