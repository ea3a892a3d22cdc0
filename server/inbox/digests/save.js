import { EVENTS } from "@webhook-inbox/contract/events";
import { queueDeliveries } from "../../delivery/queue.js";
import { insertRows } from "../../platform/database/rows.js";
import { afterCommit } from "../../platform/database/transactions.js";
import { digestDeliveries } from "./compose.js";

// Thirty years of positions, so that one number sorts critical cards first.
const CRITICAL_LEAD = 1e15;

const digestRow = ({ digest, staysOpen }) => ({
  ...digest,
  sources: JSON.stringify(digest.sources),
  shares: staysOpen ? JSON.stringify(digest.shares) : null,
});

const cardRows = ({ digest, unread }) =>
  unread.map(({ id, critical, position, heldFor }) => ({
    digestId: digest.id,
    notificationId: id,
    place: position + (critical ? CRITICAL_LEAD : 0),
    heldFor: JSON.stringify(heldFor),
  }));

async function markReleased(trx, cards, columns) {
  if (cards.length === 0) return;
  const ids = cards.map(({ id }) => id);
  await trx("notifications")
    .whereIn("id", ids)
    .update({ state: "delivered", heldFor: null, ...columns });
}

async function setReleaseAt(trx, gathered, releaseAt) {
  if (gathered.length === 0) return;
  const ids = gathered.map(({ user }) => user.id);
  await trx("users").whereIn("id", ids).update({ releaseAt });
}

/** Marks the gathered cards and queues the finished digests, all in `trx`. */
export async function saveDigests(services, trx, gathered, now) {
  const filled = gathered.filter(({ digest }) => digest.count > 0);
  await insertRows(trx, "digests", filled.map(digestRow), (insert) =>
    insert.onConflict("id").merge(),
  );
  await insertRows(trx, "digestCards", filled.flatMap(cardRows));
  for (const { digest, unread, read } of gathered) {
    await markReleased(trx, unread, { alertedAt: now, digestId: digest.id });
    await markReleased(trx, read, { alertedAt: now });
  }

  const mayHoldMore = ({ wasOpen, staysOpen }) => wasOpen || staysOpen;
  const emptied = gathered.filter((each) => !mayHoldMore(each));
  await setReleaseAt(trx, gathered.filter(mayHoldMore), now);
  await setReleaseAt(trx, emptied, null);

  const finished = gathered.filter(({ staysOpen }) => !staysOpen);
  await queueDeliveries(
    services,
    trx,
    finished.flatMap(({ digest, user, destinations }) =>
      digestDeliveries(digest, user, destinations),
    ),
  );
  afterCommit(trx, () => {
    for (const { user } of finished)
      services.events.publish(user.id, EVENTS.inboxChanged);
  });
}
