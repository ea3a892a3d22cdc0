import { partOf } from "./locate.js";
import { elementAt, lineAt, linesOf, sizeOf } from "./outline.js";

const SIDE_CHARS = 60;
/** Shorter texts ("In stock", "$5") turn up in other places by chance. */
const OWN_MIN_CHARS = 24;
const OWN_MAX_CHARS = 240;
/** How much longer than before a part may be when only its neighbours find it. */
const GROWTH_MAX = 3;

/** The text on both sides of a part, and its own where no other is like it. */
export function contextOf(outline, part) {
  const { text } = outline;
  const from = lineAt(outline, part.start - 2)?.start ?? 0;
  const to = lineAt(outline, part.end + 1).end;
  const size = sizeOf(part);
  const isTelling =
    size >= OWN_MIN_CHARS &&
    size <= OWN_MAX_CHARS &&
    onlyLine(outline, part.text);
  return {
    before: text
      .slice(Math.max(from, part.start - SIDE_CHARS), part.start)
      .replace(/^\p{Cs}/u, ""),
    after: text
      .slice(part.end, Math.min(to, part.end + SIDE_CHARS))
      .replace(/\p{Cs}$/u, ""),
    own: isTelling ? part.text : null,
    size,
    tag: elementAt(outline, part.start).name ?? null,
  };
}

/** The part that still reads the same, or stands between the same neighbours. */
export function byContext(outline, { before, after, own, size, tag }) {
  const moved = own && onlyLine(outline, own);
  if (moved) return partOf(outline, [moved]);

  const { text } = outline;
  const at = text.indexOf(before);
  if (!before || at < 0 || text.includes(before, at + 1)) return undefined;
  const start = at + before.length;
  const end = after ? text.indexOf(after, start - 1) : text.length;
  const fits = end > start && end - start <= GROWTH_MAX * size + SIDE_CHARS;
  const isAlike = fits && elementAt(outline, start).name === tag;
  return isAlike ? partOf(outline, [{ start, end }]) : undefined;
}

/** Whether this is only what used to follow the part, moved up into its place. */
export function isSuccessor({ text }, part, { after }) {
  return (
    after.trim() !== "" &&
    text.startsWith(after.trim(), part.start) &&
    !text.startsWith(after, part.end)
  );
}

function onlyLine(outline, text) {
  const lines = linesOf(outline).filter((line) => line.text === text);
  return lines.length === 1 && lines[0];
}
