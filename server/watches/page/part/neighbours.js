import { partOf } from "./locate.js";
import { elementAt, lineAt, lineage, rangeOf, sizeOf } from "./outline.js";

const SIDE_CHARS = 60;
const WIDE_SIDE_CHARS = 240;
/** Shorter texts ("In stock", "$5") turn up in other places by chance. */
const TELLING_MIN_CHARS = 24;
/** How much longer than before a part may be when only its neighbours find it. */
const GROWTH_MAX = 3;
const WRAPPERS_MAX = 8;

/** The text on both sides of a part and its own opening, as far as they tell it apart. */
export function contextOf(outline, part) {
  const { text } = outline;
  const lineStart = lineAt(outline, part.start - 2)?.start ?? 0;
  const near = Math.max(lineStart, part.start - SIDE_CHARS);
  const before = [near, part.start - SIDE_CHARS, part.start - WIDE_SIDE_CHARS]
    .map((from) => wholeCharacters(text.slice(Math.max(0, from), part.start)))
    .find((side) => side && onlyPlace(text, side) >= 0);
  return {
    before: before ?? null,
    after: textAfter(outline, part),
    opening: openingOf(outline, part),
    size: sizeOf(part),
    tag: elementAt(outline, part.start).name ?? null,
  };
}

/** The part that opens with the same words, or stands between the same neighbours. */
export function byContext(outline, context) {
  const range = [byOpening, byNeighbours]
    .map((find) => find(outline, context))
    .find(
      (found) =>
        found &&
        sizeOf(found) > 0 &&
        sizeOf(found) <= GROWTH_MAX * context.size + SIDE_CHARS &&
        elementAt(outline, found.start).name === context.tag,
    );
  return range && partOf(outline, [range]);
}

/** Whether this is only what used to follow the part, moved up into its place. */
export function isSuccessor(outline, part, { after }) {
  return (
    after.trim() !== "" &&
    outline.text.startsWith(after.trim(), part.start) &&
    textAfter(outline, part) !== after
  );
}

function textAfter(outline, { end }) {
  const to = Math.min(lineAt(outline, end + 1).end, end + SIDE_CHARS);
  return wholeCharacters(outline.text.slice(end, to));
}

/** A part's first words, and how far above them the element is that holds it all. */
function openingOf(outline, part) {
  if (sizeOf(part) < TELLING_MIN_CHARS) return null;
  const words = wholeCharacters(part.text.slice(0, TELLING_MIN_CHARS));
  const height = lineage(elementAt(outline, part.start), WRAPPERS_MAX)
    .map((element) => rangeOf(outline, element))
    .findIndex(({ start, end }) => start === part.start && end === part.end);
  const tells = height >= 0 && onlyPlace(outline.text, words) >= 0;
  return tells ? { words, height } : null;
}

function byOpening(outline, { opening }) {
  const start = opening ? onlyPlace(outline.text, opening.words) : -1;
  const holder = lineage(elementAt(outline, start), WRAPPERS_MAX)[
    opening?.height
  ];
  const range = outline.ranges.get(holder);
  return range?.start === start && range;
}

function byNeighbours({ text }, { before, after }) {
  const at = before ? onlyPlace(text, before) : -1;
  if (at < 0) return null;
  const start = at + before.length;
  return { start, end: after ? text.indexOf(after, start - 1) : text.length };
}

function onlyPlace(text, words) {
  const at = text.indexOf(words);
  return text.includes(words, at + 1) ? -1 : at;
}

function wholeCharacters(slice) {
  return slice.replace(/^\p{Cs}|\p{Cs}$/gu, "");
}
