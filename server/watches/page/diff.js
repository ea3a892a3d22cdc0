import { cutText } from "../../policy/text.js";
import { align, differingRange } from "./align.js";
import { textOf } from "./lines.js";

const CONTEXT_CHARS = 60;
const PART_MAX_CHARS = 1000;
const DIFF_MAX_CHARS = 8000;
const DIFF_MAX_PARTS = 200;
const SIMILAR_SHARE = 0.4;
/** Parts a diff's places from each other. */
export const BREAK = "\n\n";
export const MORE = "… and more changes";

// A number keeps its separators and signs. Chinese and Japanese go by character.
const WORD =
  /[\u3040-\u9fff]|\p{Sc}?\d+(?:[.,:/-]\d+){0,5}[%\p{Sc}a-z]{0,3}(?![a-z\d])|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\d'’]){1,200}|[^]/gu;

export const splitWords = (text) => text.match(WORD) ?? [];

/** The edits between two lists of words, or one edit when they have little in common. */
export function wordEdits(before, after) {
  const edits = [];
  for (const edit of align(before, after)) {
    const last = edits.at(-1);
    if (last && edit.from - last.to === 1 && !before[last.to].trim()) {
      Object.assign(last, { to: edit.to, end: edit.end });
    } else edits.push(edit);
  }
  const kept = edits.reduce(
    (sum, { from, to }) => sum - (to - from),
    before.length,
  );
  const isSimilar =
    kept >= SIMILAR_SHARE * Math.min(before.length, after.length);
  return isSimilar ? edits : [differingRange(before, after)];
}

const head = (text) =>
  text.length > CONTEXT_CHARS
    ? `${text.slice(0, CONTEXT_CHARS).replace(/ \S*$/, " ")}…`
    : text;
const tail = (text) =>
  text.length > CONTEXT_CHARS
    ? `…${text.slice(-CONTEXT_CHARS).replace(/^\S* /, " ")}`
    : text;

function* partsOf({ removed, added, above: previous, gap }) {
  // A line that changed too is already shown, and no longer reads as it did.
  const above = previous === gap.under && previous;
  const [before, after] = [removed, added].map((lines) =>
    splitWords(textOf(lines)),
  );
  let copied = 0;
  for (const [index, { from, to, start, end }] of wordEdits(
    before,
    after,
  ).entries()) {
    const same = before.slice(copied, from).join("");
    if (index === 0) {
      // A change that opens its line is explained by the line above.
      yield [
        "same",
        tail(above && !/\p{L}/u.test(same) ? `${above.text}\n${same}` : same),
      ];
    } else {
      yield [
        "same",
        same.length > 2 * CONTEXT_CHARS
          ? head(same) + tail(same).slice(1)
          : same,
      ];
    }
    yield ["removed", before.slice(from, to).join("")];
    yield ["added", after.slice(start, end).join("")];
    copied = to;
  }
  yield ["same", head(before.slice(copied).join(""))];
}

/** Line edits as a bounded `[{op, text}]`: the changed words with a little context. */
export function wordDiff(edits) {
  const diff = [];
  let chars = 0;
  function write(op, whole) {
    const text = cutText(whole, PART_MAX_CHARS).toWellFormed();
    chars += text.length;
    if (diff.at(-1)?.op === op) diff.at(-1).text += text;
    else if (text) diff.push({ op, text });
  }
  for (const edit of edits) {
    if (diff.length > 0) write("same", BREAK);
    for (const [op, text] of partsOf(edit)) {
      if (
        op === "removed" &&
        (chars > DIFF_MAX_CHARS || diff.length > DIFF_MAX_PARTS)
      ) {
        write("same", BREAK + MORE);
        return diff;
      }
      write(op, text);
    }
  }
  return diff;
}
