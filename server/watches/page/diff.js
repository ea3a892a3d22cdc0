import { diffWordsWithSpace } from "diff";

/** `[{op, text}]` from one text to another; lines are split by "\n". */
export function wordDiff(before, after) {
  const parts = diffWordsWithSpace(before, after, { maxEditLength: 200 }) ?? [
    { removed: true, value: before },
    { added: true, value: after },
  ];
  return parts.map(({ added, removed, value }) => ({
    op: added ? "added" : removed ? "removed" : "same",
    text: value.slice(0, 500),
  }));
}
