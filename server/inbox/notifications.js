import { EVENTS } from "@webhook-inbox/contract/events";
import { COUNT_CAP, OCCURRENCES_KEPT } from "@webhook-inbox/contract/limits";
import { quietStateOf } from "../accounts/settings.js";
import { toIso } from "../platform/clock.js";
import { readPage } from "../platform/database/pages.js";
import { countRows } from "../platform/database/rows.js";
import { orNotFound } from "../platform/errors.js";
import { cardDeliveries, findDigest } from "./digests/read.js";
import { presentCard } from "./present.js";

export function listCards(
  { db },
  userId,
  { limit, cursor, digestId, ...filters },
) {
  const cards = db("notifications").where({ userId, ...filters });
  if (digestId)
    cards
      .join("digestCards", "notificationId", "id")
      .where("digestCards.digestId", digestId)
      .select("notifications.*", "place");
  const rank = digestId ? "place" : "position";
  return readPage(cards, { limit, cursor }, presentCard, rank);
}

/** Unread cards in `state`. Silent ones ask for no attention and don't count. */
export function countUnread({ db }, userId, state) {
  const unread = db("notifications")
    .where({ userId, state })
    // Spelled as in the partial index, so that the index is used.
    .whereRaw("read = false and reach <> 'silent'")
    .select("userId")
    .limit(COUNT_CAP);
  return countRows(db.from(unread.as("unread")));
}

async function occurrencesOf(db, card) {
  if (card.count === 1) return [{ at: toIso(card.firstAt), body: card.body }];
  const rows = await db("occurrences")
    .where({ notificationId: card.id })
    .whereNotBetween("number", [2, card.count - OCCURRENCES_KEPT])
    .orderBy("number", "desc");
  return rows.map(({ at, body }) => ({ at: toIso(at), body }));
}

export async function readCard({ db, clock }, owner, id) {
  const card = orNotFound(
    await db("notifications").where({ id, userId: owner.id }).first(),
  );
  const { digestId } = card;
  return {
    ...presentCard(card),
    heldUntil:
      card.state === "held"
        ? toIso(quietStateOf(owner, clock.now()).until)
        : null,
    digest: digestId && (await findDigest(db, owner.id, digestId)),
    occurrences: await occurrencesOf(db, card),
    deliveries: await cardDeliveries(db, card),
  };
}

export async function markCard({ db, events }, userId, id, read) {
  const [card] = await db("notifications")
    .where({ id, userId })
    .update({ read })
    .returning("*");
  events.publish(
    userId,
    EVENTS.notificationUpdated,
    presentCard(orNotFound(card)),
  );
}

export async function deleteCard({ db, events }, userId, id) {
  orNotFound(await db("notifications").where({ id, userId }).delete());
  events.publish(userId, EVENTS.notificationDeleted, { id });
}
