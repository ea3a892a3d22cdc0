import { toIso } from "../platform/clock.js";
import { readPage } from "../platform/database/pages.js";
import { groupRows } from "../platform/database/rows.js";
import { orNotFound } from "../platform/errors.js";
import { isWorking } from "./keys.js";

function ownSources(db, userId) {
  const lastSeenAt = db("activity")
    .where({ sourceId: db.ref("sources.id"), decided: true })
    .orderBy("activity.id", "desc")
    .limit(1)
    .select("at");
  return db("sources").where({ userId }).select("*", { lastSeenAt });
}

async function presentSources(db, sources, now) {
  const ids = sources.map(({ id }) => id);
  const keys = groupRows(
    await db("sourceKeys").whereIn("sourceId", ids).orderBy("age"),
    "sourceId",
  );
  // A source deleted between the two queries has no keys.
  return sources
    .filter(({ id }) => keys.has(id))
    .map((source) => {
      const [key, oldKey] = keys.get(source.id);
      return {
        ...source,
        rules: JSON.parse(source.rules),
        destinationIds: JSON.parse(source.destinationIds),
        mutedUntil: source.mutedUntil > now ? toIso(source.mutedUntil) : null,
        createdAt: toIso(source.createdAt),
        lastSeenAt: toIso(source.lastSeenAt),
        signed: source.signingSecretEnc !== null,
        keyPrefix: key.prefix,
        revoked: key.revoked,
        oldKey: oldKey
          ? {
              prefix: oldKey.prefix,
              working: isWorking(oldKey, now),
              endsAt: toIso(oldKey.endsAt),
              lastUsedAt: toIso(oldKey.lastUsedAt),
            }
          : null,
      };
    });
}

export async function findSource(db, userId, id) {
  return orNotFound(await ownSources(db, userId).where({ id }).first());
}

export async function readSource({ db, clock }, userId, id) {
  const [source] = await presentSources(
    db,
    [await findSource(db, userId, id)],
    clock.now(),
  );
  return orNotFound(source);
}

export async function listSources({ db, clock }, userId, paging) {
  const page = await readPage(ownSources(db, userId), paging, (row) => row);
  return { ...page, items: await presentSources(db, page.items, clock.now()) };
}
