import { diffArrays } from "diff";

const EDITS_MAX = 600;
// Myers' algorithm takes up to length × edits steps.
const STEPS_MAX = 4_000_000;

/** The stretch of two lists that is left without their common start and end. */
export function differingRange(before, after) {
  let [from, to, end] = [0, before.length, after.length];
  while (from < to && from < end && before[from] === after[from]) from += 1;
  while (from < to && from < end && before[to - 1] === after[end - 1]) {
    to -= 1;
    end -= 1;
  }
  return { from, to, start: from, end };
}

function fewestEdits(before, after, { from, to, start, end }) {
  const parts = diffArrays(before.slice(from, to), after.slice(start, end), {
    maxEditLength: Math.min(EDITS_MAX, STEPS_MAX / (to - from + end - start)),
  });
  if (!parts) return null;
  const edits = [];
  let edit = null;
  for (const { added, removed, count } of parts) {
    if (!added && !removed) edit = null;
    else if (!edit) edits.push((edit = { from, start }));
    if (!added) from += count;
    if (!removed) start += count;
    if (edit) Object.assign(edit, { to: from, end: start });
  }
  return edits;
}

/** In one pass: keeps an item where both lists have it next, and drops what the other has fewer of. */
function greedyEdits(before, after, { from, to, start, end }) {
  const surplus = new Map();
  const count = (item, step) =>
    surplus.set(item, (surplus.get(item) ?? 0) + step);
  for (let at = from; at < to; at += 1) count(before[at], 1);
  for (let at = start; at < end; at += 1) count(after[at], -1);
  const edits = [];
  let edit = null;
  while (from < to || start < end) {
    if (from < to && start < end && before[from] === after[start]) {
      [from, start, edit] = [from + 1, start + 1, null];
      continue;
    }
    if (!edit) edits.push((edit = { from, start }));
    const isAdded =
      from === to || (start < end && surplus.get(after[start]) < 0);
    if (isAdded) count(after[start++], 1);
    else count(before[from++], -1);
    [edit.to, edit.end] = [from, start];
  }
  return edits;
}

/**
 * The edits between two lists of strings: each puts `after[start..end]` in
 * place of `before[from..to]`. They are the fewest possible unless there are very many.
 */
export function align(before, after) {
  const range = differingRange(before, after);
  return fewestEdits(before, after, range) ?? greedyEdits(before, after, range);
}

/**
 * The edits between keyed lines as `[{from, to, removed, added}]`. Where as
 * many lines come as go, each is an edit of its own.
 */
export function lineEdits(before, after) {
  const keys = (lines) => lines.map((line) => line.key);
  return align(keys(before), keys(after)).flatMap(
    ({ from, to, start, end }) => {
      const [removed, added] = [
        before.slice(from, to),
        after.slice(start, end),
      ];
      if (removed.length !== added.length) return { from, to, removed, added };
      return removed.map((line, at) => ({
        from: from + at,
        to: from + at + 1,
        removed: [line],
        added: [added[at]],
      }));
    },
  );
}
