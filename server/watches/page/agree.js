import { lineEdits } from "./align.js";
import { compareTexts } from "./compare.js";
import { splitWords, wordEdits } from "./diff.js";
import { keyLines, splitLines } from "./lines.js";

const placeOf = ({ from, to }) => `${from}-${to}`;
const sourcesOf = (lines) => lines.map((line) => line.source);

/** A list with each edit's stretch replaced by what `choose` gives for it. */
function rewrite(items, edits, choose) {
  const pieces = [];
  let copied = 0;
  for (const edit of edits) {
    pieces.push(items.slice(copied, edit.from), choose(edit));
    copied = edit.to;
  }
  return [...pieces, items.slice(copied)].flat();
}

/** One line may hold a real change beside words that differ on every read. */
function agreedLine(...lines) {
  const [before, first, second] = sourcesOf(lines).map(splitWords);
  const wordsOf = (read, { start, end }) => read.slice(start, end).join("");
  const inFirst = new Map(
    wordEdits(before, first).map((edit) => [
      placeOf(edit),
      wordsOf(first, edit),
    ]),
  );
  const shared = wordEdits(before, second).filter(
    (edit) => inFirst.get(placeOf(edit)) === wordsOf(second, edit),
  );
  return rewrite(before, shared, (edit) => wordsOf(second, edit)).join("");
}

function sharedChanges(before, first, second) {
  const [firstEdits, secondEdits] = [first, second].map((read) =>
    lineEdits(before, read),
  );
  const [isInFirst, isInSecond] = [firstEdits, secondEdits].map((edits) => {
    const keys = new Set(
      edits.flatMap(({ added }) => added.map((line) => line.key)),
    );
    return (line) => keys.has(line.key);
  });
  const rivals = new Map(firstEdits.map((edit) => [placeOf(edit), edit.added]));
  const goneInFirst = new Set(
    firstEdits.flatMap(({ removed, added }) =>
      added.every(isInSecond) ? removed : [],
    ),
  );

  return rewrite(sourcesOf(before), secondEdits, (edit) => {
    const { removed, added } = edit;
    const confirmed = added.filter(isInFirst);
    const rival = rivals.get(placeOf(edit));
    if (confirmed.length === added.length) {
      const kept =
        added.length > 0
          ? []
          : removed.filter((line) => !goneInFirst.has(line));
      return sourcesOf([...kept, ...added]);
    }
    if (rival?.length === added.length) {
      // Both reads have lost lines here, whatever else they show.
      if (added.length < removed.length) return sourcesOf(added);
      if (added.length === removed.length)
        return agreedLine(removed[0], rival[0], added[0]);
    }
    return sourcesOf([...removed, ...confirmed]);
  }).join("\n");
}

/**
 * The baseline with the changes that two reads both show, or null when they
 * share none. What only one read shows stays as it was, for the next check.
 */
export function agreedText(before, first, second, watch) {
  const differ = (one, other) => compareTexts(one, other, watch).changed;
  if (!differ(first, second)) return second;
  if (watch.everyChange) return differ(before, second) ? second : null;
  const agreed = sharedChanges(
    ...keyLines(...[before, first, second].map(splitLines)),
  );
  return differ(before, agreed) ? agreed : null;
}
