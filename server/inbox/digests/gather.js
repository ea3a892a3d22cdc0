import { groupRows } from "../../platform/database/rows.js";
import { addToDigest, emptyDigest } from "./compose.js";

// Bounds one transaction's time and memory, and so how long a send can wait.
export const CARDS_PER_PASS = 1000;
const CARD_COLUMNS = [
  "id",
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

async function readOpenDigests(trx, userIds) {
  const rows = await trx("digests")
    .whereIn("userId", userIds)
    .whereNotNull("shares");
  return new Map(
    rows.map(({ sources, shares, ...row }) => [
      row.userId,
      { ...row, sources: JSON.parse(sources), shares: JSON.parse(shares) },
    ]),
  );
}

async function readHeldCards(trx, { id, userId }) {
  const rows = await trx("notifications")
    .where({ userId })
    // Spelled as in the partial index, so that the index is used.
    .whereRaw("state = 'held'")
    // A card that repeats after this digest took it waits for the next one.
    .where((card) => card.whereNull("digestId").orWhereNot({ digestId: id }))
    .orderBy("position")
    .limit(CARDS_PER_PASS)
    .select(CARD_COLUMNS)
    .forNoKeyUpdate();
  return rows.map((row) => ({ ...row, heldFor: JSON.parse(row.heldFor) }));
}

/**
 * Takes held cards into digests, for as many of the locked `users` as one pass
 * has room for. Where a user has more, the digest stays open for the next pass.
 */
export async function gatherDigests(trx, users, at) {
  const userIds = users.map(({ id }) => id);
  const open = await readOpenDigests(trx, userIds);
  const destinationsByUser = groupRows(
    await trx("destinations").whereIn("userId", userIds).orderBy("id"),
    "userId",
  );

  const gathered = [];
  let room = CARDS_PER_PASS;
  for (const user of users) {
    if (room <= 0) break;
    const begun = open.get(user.id) ?? emptyDigest(user.id);
    const destinations = destinationsByUser.get(user.id) ?? [];
    const cards = await readHeldCards(trx, begun);
    const unread = cards.filter((card) => !card.read);
    room -= cards.length;
    gathered.push({
      user,
      destinations,
      unread,
      read: cards.filter((card) => card.read),
      digest: addToDigest({ ...begun, at }, unread, destinations),
      wasOpen: open.has(user.id),
      staysOpen: cards.length === CARDS_PER_PASS,
    });
  }
  return gathered;
}
