import { randomInt } from "node:crypto";
import {
  PREVIEW_PAYLOAD_MAX_BYTES,
  PREVIEW_SENDS,
} from "@webhook-inbox/contract/limits";
import { LRUCache } from "lru-cache";
import { toIso } from "../platform/clock.js";
import { readPage } from "../platform/database/pages.js";
import { insertRows } from "../platform/database/rows.js";
import { newId } from "../platform/ids.js";

// Trimming now and then costs far less than trimming on every request.
const WRITES_BETWEEN_TRIMS = 100;
const writesSinceTrim = new LRUCache({ max: 20_000 });

function sealSend(secrets, { message, payload }, decided) {
  if (!message) return null;
  const json = JSON.stringify((decided && payload) || null);
  const tooLarge = Buffer.byteLength(json) > PREVIEW_PAYLOAD_MAX_BYTES;
  const rest = tooLarge ? '"tooLarge":true' : `"payload":${json}`;
  return secrets.seal(`{"message":${JSON.stringify(message)},${rest}}`);
}

function openEntry(secrets, row) {
  const send = row.sendEnc && JSON.parse(secrets.unseal(row.sendEnc));
  return {
    ...row,
    at: toIso(row.at),
    title: send?.message.title ?? null,
    send,
  };
}

function isTrimDue({ sourceId, decided }) {
  const list = decided ? sourceId : `${sourceId} undecided`;
  const writes = writesSinceTrim.get(list);
  // A random start keeps senders that run in step from all trimming at once.
  const next = (writes ?? randomInt(WRITES_BETWEEN_TRIMS)) + 1;
  writesSinceTrim.set(list, next % WRITES_BETWEEN_TRIMS);
  return !writes;
}

/** Each entry is `{key, send, outcome, reason, notificationId?}`. */
export async function logActivity({ secrets }, trx, entries, at) {
  const rows = entries.map(
    ({ key, send, outcome, reason, notificationId = null }) => {
      const decided = outcome !== "refused" && outcome !== "repeated";
      return {
        sourceId: key.sourceId,
        decided,
        id: newId(),
        at,
        outcome,
        reason,
        keyPrefix: key.prefix,
        notificationId,
        sendEnc: sealSend(secrets, send, decided),
      };
    },
  );
  await insertRows(trx, "activity", rows);

  for (const { sourceId, decided } of rows.filter(isTrimDue)) {
    const list = () => trx("activity").where({ sourceId, decided });
    const oldestKept = list()
      .orderBy("id", "desc")
      .offset(PREVIEW_SENDS - 1)
      .limit(1)
      .select("id");
    await list().where("id", "<", oldestKept).delete();
  }
}

export function listActivity({ db, secrets }, sourceId, paging) {
  return readPage(db("activity").where({ sourceId }), paging, (row) =>
    openEntry(secrets, row),
  );
}

/** The latest requests that reached the source's rules, newest first. */
export async function recentSends({ db, secrets }, sourceId) {
  const rows = await db("activity")
    .where({ sourceId, decided: true })
    .orderBy("id", "desc")
    .limit(PREVIEW_SENDS);
  return rows.map((row) => openEntry(secrets, row));
}
