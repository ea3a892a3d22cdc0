import { newId } from "../../platform/ids.js";
import { addHeldFor } from "../../policy/merge.js";
import { louderOf, reachesKind } from "../../policy/reach.js";

const POSITIONS_PER_MS = 1000;
let lastPosition = 0;

function nextPosition(now) {
  lastPosition = Math.max(lastPosition + 1, now * POSITIONS_PER_MS);
  return lastPosition;
}

export function addCard(batch, { send, owner, sender, groupKey }, decision) {
  const { title, body, url, event } = send.message;
  const card = {
    id: newId(),
    userId: owner.user.id,
    sourceId: sender.sourceId ?? null,
    watchId: sender.watchId ?? null,
    sourceName: sender.name,
    groupKey,
    position: nextPosition(batch.now),
    count: 1,
    firstAt: batch.now,
    lastAt: batch.now,
    alertedAt: batch.now,
    state: "delivered",
    read: false,
    reach: decision.reach,
    critical: decision.critical,
    heldFor: null,
    digestId: null,
    reason: decision.reason,
    event,
    title,
    url,
    body,
  };
  batch.newCards.add(card);
  if (groupKey) batch.openCards.set(groupKey, card);
  return card;
}

export function mergeIntoCard(batch, card, { body, url, event }, decision) {
  const keepOccurrence = () =>
    batch.occurrences.push({
      notificationId: card.id,
      number: card.count,
      at: card.lastAt,
      body: card.body,
    });
  if (card.count === 1) keepOccurrence();
  Object.assign(card, {
    position: nextPosition(batch.now),
    count: card.count + 1,
    lastAt: batch.now,
    read: false,
    reach: louderOf(card.reach, decision.reach),
    critical: Boolean(card.critical) || decision.critical,
    reason: decision.reason,
    event,
    url: url ?? card.url,
    body,
  });
  keepOccurrence();
  if (!batch.newCards.has(card)) batch.mergedCards.add(card);
  return card;
}

export function holdCard(batch, card, { user, quiet }, decision) {
  card.state = "held";
  card.heldFor = JSON.stringify(addHeldFor(JSON.parse(card.heldFor), decision));
  if (user.releaseAt === null) {
    user.releaseAt = quiet.until;
    batch.changedUsers.add(user);
  }
}

export function deliverCard(
  batch,
  card,
  owner,
  { reach, critical, destinationIds },
) {
  card.state = "delivered";
  card.heldFor = null;
  card.alertedAt = batch.now;
  const { id, title, body, url, sourceName, count } = card;
  const content = {
    type: "notification",
    id,
    title,
    body,
    url,
    critical,
    reach,
    sourceName,
    count,
    at: batch.now,
  };
  for (const destination of owner.destinations) {
    const isChosen = destinationIds?.includes(destination.id) ?? true;
    if (isChosen && reachesKind(reach, destination.kind))
      batch.deliveries.push({ destination, content });
  }
}
