import { toIso } from "../platform/clock.js";

export function presentCard(row) {
  return {
    id: row.id,
    userId: row.userId,
    sourceId: row.sourceId,
    watchId: row.watchId,
    sourceName: row.sourceName,
    title: row.title,
    body: row.body,
    url: row.url,
    critical: Boolean(row.critical),
    event: row.event,
    groupKey: row.groupKey,
    count: row.count,
    firstAt: toIso(row.firstAt),
    lastAt: toIso(row.lastAt),
    state: row.state,
    read: Boolean(row.read),
    reach: row.reach,
    reason: row.reason,
    digestId: row.digestId,
  };
}
