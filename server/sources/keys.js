import { hash, randomBytes } from "node:crypto";
import { LRUCache } from "lru-cache";
import { refusal } from "../platform/errors.js";

const PREFIX_CHARS = 8;
// Old keys are remembered so that their use shows in the source's activity.
const OLD_KEYS_KEPT = 5;

export const hashKey = (key) => hash("sha256", key, "base64url");

export async function addKey(trx, sourceId) {
  const key = randomBytes(20).toString("hex");
  await trx("sourceKeys").insert({
    hash: hashKey(key),
    sourceId,
    prefix: key.slice(0, PREFIX_CHARS),
  });
  return key;
}

export async function revokeKeys(keys, now) {
  await keys.clone().where("endsAt", ">", now).update({ endsAt: now });
  await keys.clone().whereNull("endsAt").update({ endsAt: now });
  // The flag holds even on a process whose clock is behind.
  await keys.clone().update({ revoked: true });
}

/** Only the key being replaced gets the grace, and a revoked one stays dead. */
export async function replaceKey(trx, sourceId, graceMs, now) {
  const keys = () => trx("sourceKeys").where({ sourceId });
  await keys().where("age", ">=", OLD_KEYS_KEPT).delete();
  await revokeKeys(graceMs ? keys().where("age", ">", 0) : keys(), now);
  await keys()
    .whereNull("endsAt")
    .update({ endsAt: now + graceMs });
  await keys().increment("age");
  return addKey(trx, sourceId);
}

export function isWorking(key, now) {
  return !key.revoked && (key.endsAt === null || key.endsAt > now);
}

/** The 401 for a stored key that no longer works, or null. */
export function keyRefusal(key, now) {
  if (isWorking(key, now)) return null;
  return refusal(
    "revoked_key",
    key.age > 0 && { message: "This key was replaced by a newer one." },
  );
}

/**
 * A function from a key to its `{userId, sourceId, keyHash}`. That never
 * changes, so it is remembered; whether the key still works is settled in the
 * transaction that records the send.
 */
export function createKeyDirectory(db) {
  const holders = new LRUCache({ max: 20_000 });
  return async (key) => {
    if (!key) throw refusal("missing_key");
    const keyHash = hashKey(key);
    let holder = holders.get(keyHash);
    if (!holder) {
      holder = await db("sourceKeys")
        .join("sources", "sources.id", "sourceId")
        .where({ hash: keyHash })
        .first("userId", "sourceId", { keyHash: "hash" });
      if (!holder) throw refusal("unknown_key");
      holders.set(keyHash, holder);
    }
    return holder;
  };
}

/** For doors that must know before reading a body. Throws if the key has ended. */
export async function admitKeyHolder({ db, clock, secrets }, { keyHash }) {
  const row = await db("sourceKeys")
    .join("sources", "sources.id", "sourceId")
    .where({ hash: keyHash })
    .first("sourceKeys.*", "name", "kind", "signingSecretEnc");
  const refused = row ? keyRefusal(row, clock.now()) : refusal("unknown_key");
  if (refused) throw refused;
  return {
    name: row.name,
    kind: row.kind,
    signingSecret: row.signingSecretEnc && secrets.unseal(row.signingSecretEnc),
  };
}
