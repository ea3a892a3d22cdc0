import { groupRows } from "../platform/database/rows.js";
import { louderOf } from "./reach.js";

export function digestTitle(count) {
  return `${count} held notification${count === 1 ? "" : "s"}`;
}

/** The loudest of `reaches`, but a digest never breaks through. */
export function digestReach(reaches) {
  const loudest = reaches.reduce(
    (reach, other) => louderOf(reach, other),
    "silent",
  );
  return loudest === "breakthrough" ? "banner" : loudest;
}

/** Grouped by sender; critical before the rest and then newest first, at both levels. */
function inDigestOrder(cards) {
  const ranked = cards.toSorted(
    (a, b) => b.critical - a.critical || b.position - a.position,
  );
  return [...groupRows(ranked, "sourceName").values()].flat();
}

/**
 * Cuts a digest's `items`, keeping their order. `take(item)` says whether one
 * more fits. It is offered critical items first, and the senders' in turn, so
 * that one noisy sender hides no other.
 */
export function cutDigest(items, take) {
  const offered = [...groupRows(items, "sourceName").values()]
    .flatMap((group) => group.map((item, turn) => ({ item, turn })))
    .sort((a, b) => !a.item.critical - !b.item.critical || a.turn - b.turn);
  const taken = new Set();
  for (const { item } of offered) {
    if (!take(item)) break;
    taken.add(item);
  }
  return items.filter((item) => taken.has(item));
}

/** The `limit` cards that most deserve a line, in a digest's order. */
export function shortlist(cards, limit) {
  let room = limit;
  return cutDigest(inDigestOrder(cards), () => (room -= 1) >= 0);
}
