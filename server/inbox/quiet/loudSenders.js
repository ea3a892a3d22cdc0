import { MUTED_FOR_GOOD } from "@webhook-inbox/contract/time";

const LOUD = "breakthrough";

const hasLoudRule = (source) =>
  JSON.parse(source.rules).some(
    ({ then }) => then.reach === LOUD && !then.discard,
  );

/** The sources and watches that can make a Break through notification. */
export async function listLoudSenders({ db }, userId) {
  const sources = await db("sources")
    .join("sourceKeys", "sources.id", "sourceId")
    .where({ userId, age: 0, revoked: false })
    .where((loud) =>
      loud.where({ reach: LOUD }).orWhere("rules", "like", `%"${LOUD}"%`),
    )
    .orderBy("sources.id")
    .select("sources.id", "name", "reach", "rules", "mutedUntil");
  const watches = await db("watches")
    .where({ userId, reach: LOUD })
    .whereIn("state", ["active", "erroring"])
    .orderBy("id")
    .select("id", "sentence");

  return {
    sources: sources
      .filter(({ mutedUntil }) => mutedUntil !== Date.parse(MUTED_FOR_GOOD))
      .map((source) => ({ ...source, byRule: source.reach !== LOUD }))
      .filter((source) => !source.byRule || hasLoudRule(source)),
    watches,
  };
}
