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
export function inDigestOrder(cards) {
  const ranked = cards.toSorted(
    (a, b) => b.critical - a.critical || b.position - a.position,
  );
  return [...groupRows(ranked, "sourceName").values()].flat();
}
