import { SECOND_MS } from "@webhook-inbox/contract/time";
import { inChunks, insertRows } from "../platform/database/rows.js";
import { afterCommit } from "../platform/database/transactions.js";
import { newId } from "../platform/ids.js";
import { isDevice, reasonToSkip, stateOf } from "./destinations/state.js";

// For this long the decision to deliver stands, even if quiet hours begin.
const ON_TIME_MS = 10 * SECOND_MS;

export const deliveryJobOf = (kind) => `deliver to ${kind}`;

function deliveryRow(destination, content, skipReason, now) {
  const subjectId = content.test ? null : content.id;
  return {
    id: newId(),
    destinationId: destination.id,
    notificationId: content.type === "notification" ? subjectId : null,
    digestId: content.type === "digest" ? subjectId : null,
    status: skipReason ? "skipped" : "pending",
    error: skipReason,
    reach: content.reach,
    critical: content.critical,
    lateAt: now + ON_TIME_MS,
    dueAt: skipReason ? null : now,
    content: skipReason ? null : JSON.stringify(content),
  };
}

function startDelivering({ jobs, push }, destinations) {
  for (const destination of destinations) {
    const { kind, userId, deviceToken } = destination;
    if (isDevice(destination)) push.wake({ userId, deviceToken });
    else jobs.wake(deliveryJobOf(kind));
  }
}

/**
 * Stores deliveries in the transaction that made their card or digest, which
 * holds their users' locks. Each is `{destination, content}`, where `content`
 * is all that a channel needs:
 * `{type: "notification", id, title, body, url, critical, reach, sourceName, count, at}` or
 * `{type: "digest", id, title, critical, reach, count, at, timeZone, items}`.
 */
export async function queueDeliveries(services, trx, deliveries) {
  const now = services.clock.now();
  const rows = [];
  const awaited = new Set();
  for (const { destination, content } of deliveries) {
    if (stateOf(services, destination) === "signed_out") continue;
    const skipReason = reasonToSkip(services, destination);
    rows.push(deliveryRow(destination, content, skipReason, now));
    if (!skipReason) awaited.add(destination);
  }
  await insertRows(trx, "deliveries", rows);
  if (awaited.size === 0) return;

  // A device needs no mark: it is served when it is woken or connects.
  const remote = [...awaited].filter((destination) => !isDevice(destination));
  for (const ids of inChunks(remote.map(({ id }) => id))) {
    await trx("destinations")
      .whereIn("id", ids)
      .where((idle) => idle.whereNull("dueAt").orWhere("dueAt", ">", now))
      .update({ dueAt: now });
  }
  afterCommit(trx, () => startDelivering(services, awaited));
}
