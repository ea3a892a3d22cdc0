import { EVENTS } from "@webhook-inbox/contract/events";
import { quietStateOf } from "../../accounts/settings.js";
import { queueDeliveries } from "../../delivery/queue.js";
import {
  groupRows,
  inChunks,
  insertRows,
} from "../../platform/database/rows.js";
import {
  afterCommit,
  lockUsers,
} from "../../platform/database/transactions.js";
import { composeDigest } from "./compose.js";

// Small enough that sends are answered promptly between passes.
const USERS_PER_PASS = 50;
const DIGEST_COLUMNS = [
  "id",
  "userId",
  "read",
  "heldFor",
  "reach",
  "critical",
  "position",
  "title",
  "url",
  "sourceName",
  "count",
  "lastAt",
];

/** Marks the locked users' held cards and queues their digests, all in `trx`. */
async function release(services, trx, users) {
  const now = services.clock.now();
  const userIds = users.map(({ id }) => id);
  const held = () =>
    trx("notifications").whereIn("userId", userIds).where({ state: "held" });
  const cards = await held().select(DIGEST_COLUMNS).forNoKeyUpdate();
  const unread = groupRows(
    cards.filter((card) => !card.read),
    "userId",
  );
  const destinations = groupRows(
    await trx("destinations").whereIn("userId", userIds).orderBy("id"),
    "userId",
  );
  const composed = users
    .filter(({ id }) => unread.has(id))
    .map((user) =>
      composeDigest(
        user,
        unread.get(user.id),
        destinations.get(user.id) ?? [],
        now,
      ),
    );

  await insertRows(
    trx,
    "digests",
    composed.map(({ digest }) => digest),
  );
  await insertRows(
    trx,
    "digestCards",
    composed.flatMap(({ digest, cards }) =>
      cards.map(({ id }) => ({ digestId: digest.id, notificationId: id })),
    ),
  );
  const released = { state: "delivered", heldFor: null, alertedAt: now };
  for (const { digest, cards } of composed) {
    for (const ids of inChunks(cards.map(({ id }) => id))) {
      await trx("notifications")
        .whereIn("id", ids)
        .update({ ...released, digestId: digest.id });
    }
  }
  // What is left was read while held, and is in no digest.
  await held().update(released);
  await trx("users").whereIn("id", userIds).update({ releaseAt: null });
  await queueDeliveries(
    services,
    trx,
    composed.flatMap(({ deliveries }) => deliveries),
  );
  afterCommit(trx, () =>
    userIds.forEach((id) => services.events.publish(id, EVENTS.inboxChanged)),
  );
}

/** Releases one user's held cards, quiet or not. */
export function releaseNow(services, userId) {
  return services.db.transaction(async (trx) =>
    release(services, trx, await lockUsers(trx, [userId])),
  );
}

/** One pass over users with held cards whose quiet may have ended. */
export async function releaseDue(services) {
  const { db, clock } = services;
  const due = await db("users")
    .where("releaseAt", "<=", clock.now())
    .orderBy("releaseAt")
    .limit(USERS_PER_PASS)
    .pluck("id");
  if (due.length === 0) return false;

  await db.transaction(async (trx) => {
    const awake = [];
    for (const user of await lockUsers(trx, due).whereNotNull("releaseAt")) {
      const { active, until } = quietStateOf(user, clock.now());
      if (active)
        await trx("users").where({ id: user.id }).update({ releaseAt: until });
      else awake.push(user);
    }
    await release(services, trx, awake);
  });
  return due.length === USERS_PER_PASS;
}
