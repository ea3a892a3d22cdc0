import { newId } from "../../platform/ids.js";
import { digestReach, digestTitle, shortlist } from "../../policy/digest.js";
import { heldReachFor } from "../../policy/merge.js";
import { reachesKind } from "../../policy/reach.js";

// More than any channel shows; the digest's count still covers the rest.
const LISTED_CARDS_MAX = 200;
const NO_SHARE = { count: 0, reach: "silent", items: [] };

/** `shares` holds, by destination id, the part that was meant for it. */
export function emptyDigest(userId) {
  return {
    id: newId(),
    userId,
    count: 0,
    criticalCount: 0,
    reach: "silent",
    sources: [],
    shares: {},
  };
}

function itemOf({ read, heldFor, reach, ...card }) {
  return { ...card, critical: Boolean(card.critical) };
}

function addToShare(share = NO_SHARE, cards, destination) {
  const reachOf = (card) => heldReachFor(card.heldFor, destination.id);
  const meant = cards.filter((card) =>
    reachesKind(reachOf(card), destination.kind),
  );
  return {
    count: share.count + meant.length,
    reach: digestReach([share.reach, ...meant.map(reachOf)]),
    items: shortlist([...share.items, ...meant.map(itemOf)], LISTED_CARDS_MAX),
  };
}

function addToSources(sources, cards) {
  const counts = new Map(sources.map(({ name, count }) => [name, count]));
  for (const { sourceName } of cards)
    counts.set(sourceName, (counts.get(sourceName) ?? 0) + 1);
  return [...counts]
    .map(([name, count]) => ({ name, count }))
    .sort((a, b) => b.count - a.count);
}

/** `digest` with more cards. Its size is bounded, however many it has taken in. */
export function addToDigest(digest, cards, destinations) {
  return {
    ...digest,
    count: digest.count + cards.length,
    criticalCount:
      digest.criticalCount + cards.filter((card) => card.critical).length,
    reach: digestReach([digest, ...cards].map(({ reach }) => reach)),
    sources: addToSources(digest.sources, cards),
    shares: Object.fromEntries(
      destinations.map((destination) => [
        destination.id,
        addToShare(digest.shares[destination.id], cards, destination),
      ]),
    ),
  };
}

/** What each destination is told of a finished digest. */
export function digestDeliveries({ id, at, shares }, user, destinations) {
  return destinations
    .filter((destination) => shares[destination.id].count > 0)
    .map((destination) => {
      const { count, reach, items } = shares[destination.id];
      const content = {
        type: "digest",
        id,
        title: digestTitle(count),
        critical: false,
        reach,
        count,
        at,
        timeZone: user.timeZone,
        items: items.map(({ position, ...item }) => item),
      };
      return { destination, content };
    });
}
