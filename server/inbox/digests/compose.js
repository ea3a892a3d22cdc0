import { newId } from "../../platform/ids.js";
import {
  digestReach,
  digestTitle,
  inDigestOrder,
} from "../../policy/digest.js";
import { heldReachFor } from "../../policy/merge.js";
import { reachesKind } from "../../policy/reach.js";

// More than any channel shows; the digest's count still covers the rest.
const LISTED_CARDS_MAX = 200;

function listed({ id, title, url, sourceName, count, critical, lastAt }) {
  return {
    id,
    title,
    url,
    sourceName,
    count,
    critical: Boolean(critical),
    lastAt,
  };
}

/** One user's digest of `heldCards`, and what each destination is told of it. */
export function composeDigest(user, heldCards, destinations, at) {
  const cards = heldCards.map((card) => ({
    ...card,
    heldFor: JSON.parse(card.heldFor),
  }));
  const id = newId();

  const deliveries = destinations.flatMap((destination) => {
    const reachOf = (card) => heldReachFor(card.heldFor, destination.id);
    const meant = cards.filter((card) =>
      reachesKind(reachOf(card), destination.kind),
    );
    if (meant.length === 0) return [];
    const content = {
      type: "digest",
      id,
      title: digestTitle(meant.length),
      critical: false,
      reach: digestReach(meant.map(reachOf)),
      count: meant.length,
      at,
      timeZone: user.timeZone,
      items: inDigestOrder(meant).slice(0, LISTED_CARDS_MAX).map(listed),
    };
    return { destination, content };
  });

  const reach = digestReach(cards.map((card) => card.reach));
  return {
    digest: { id, userId: user.id, count: cards.length, reach, at },
    cards,
    deliveries,
  };
}
