import { insertRows } from "../platform/database/rows.js";
import { newId } from "../platform/ids.js";

/**
 * Stores deliveries in the transaction that made their card or digest. Each is
 * `{destination, content}`, where `content` is all that a channel needs:
 * `{type: "notification", id, title, body, url, critical, reach, sourceName, count, at}` or
 * `{type: "digest", id, title, critical, reach, count, at, items}`.
 */
export async function queueDeliveries({ clock }, trx, deliveries) {
  const rows = deliveries.map(({ destination, content }) => ({
    id: newId(),
    destinationId: destination.id,
    notificationId: content.type === "notification" ? content.id : null,
    digestId: content.type === "digest" ? content.id : null,
    status: destination.paused ? "skipped" : "pending",
    error: destination.paused ? "The destination was paused." : null,
    createdAt: clock.now(),
    content: destination.paused ? null : JSON.stringify(content),
  }));
  await insertRows(trx, "deliveries", rows);
}
