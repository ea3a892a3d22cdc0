import { LRUCache } from "lru-cache";
import { quietStateOf } from "../../accounts/settings.js";
import { groupRows } from "../../platform/database/rows.js";
import { lockUsers } from "../../platform/database/transactions.js";
import { senderOf } from "../../sources/senders.js";

// By revision, which `changeSetup` renews: an entry is never out of date.
const setups = new LRUCache({
  maxSize: 30_000,
  sizeCalculation: (setup) => 1 + setup.keys.size,
});

async function readSetups(trx, userIds) {
  const byUser = async (query) =>
    groupRows(await query.whereIn("userId", userIds), "userId");
  const users = await trx("users").whereIn("id", userIds);
  const sources = await byUser(trx("sources"));
  const keys = await byUser(
    trx("sourceKeys")
      .join("sources", "sources.id", "sourceId")
      .select("sourceKeys.*", "userId"),
  );
  const destinations = await byUser(trx("destinations").orderBy("id"));
  return users.map((user) => ({
    user,
    senders: new Map(
      sources.get(user.id)?.map((source) => [source.id, senderOf(source)]),
    ),
    keys: new Map(keys.get(user.id)?.map((key) => [key.hash, key])),
    destinations: destinations.get(user.id) ?? [],
  }));
}

/** Locks these users and gives, by id, all that deciding their sends needs. */
export async function lockOwners(trx, userIds, now) {
  const locked = await lockUsers(trx, userIds).select(
    "id",
    "revision",
    "trialNotificationsUsed",
    "paywallDue",
    "releaseAt",
  );
  const found = new Map(
    locked.map(({ id, revision }) => [id, setups.get(revision)]),
  );
  const unknown = [...found.keys()].filter((id) => !found.get(id));
  for (const setup of unknown.length > 0
    ? await readSetups(trx, unknown)
    : []) {
    setups.set(setup.user.revision, setup);
    found.set(setup.user.id, setup);
  }

  return new Map(
    locked.map((counters) => {
      const setup = found.get(counters.id);
      const user = { ...setup.user, ...counters };
      return [user.id, { ...setup, user, quiet: quietStateOf(user, now) }];
    }),
  );
}
