import { cutText, oneLine } from "../../policy/text.js";
import { EDGE, literal, wordsOf } from "./patterns.js";
import { foldPageText, textBlocks } from "./text.js";

const SIDE_CHARS = 80;
const PIECE = /[^]{1,40}\S{0,40}\s?/gu;
const NEGATION = wordsOf(
  "not(?: yet| currently)?, no longer, nicht(?: mehr)?, pas, non, niet",
);

/** The page's own wording around a place in its folded text. */
function excerptAt(text, { index, 0: found }) {
  // Folding changes lengths, so the place is found again piece by piece.
  let [folded, place] = [0, 0];
  for (const { 0: piece, index: start } of text.matchAll(PIECE)) {
    place = start + Math.min(index - folded, piece.length);
    folded += foldPageText(`x${piece}x`).length - 2;
    if (folded > index) break;
  }
  const start = Math.max(0, place - SIDE_CHARS);
  const excerpt = cutText(
    text.slice(start),
    place - start + found.length + SIDE_CHARS,
  );
  return oneLine(
    start > 0 ? `…${excerpt.replace(/^\S{0,20}\s/, "")}` : excerpt,
  ).toWellFormed();
}

/**
 * Looks for words as a reader would. Gives `{isPresent, excerpt}`; the excerpt
 * of absent words shows a near miss, such as "unavailable" or "not available".
 */
export function searchPage(page, words) {
  const letters = [...foldPageText(words).replaceAll(" ", "")];
  const loose = letters.map(literal).join(" ?");
  const folded = foldPageText(page.text);
  const nearMiss = new RegExp(loose).exec(folded);
  if (!nearMiss) return { isPresent: false, excerpt: null };

  // Version 2.0 is also written "v2.0".
  const whole = new RegExp(
    `${EDGE}(?:v(?=\\d))?(?=${loose})(?<!${NEGATION}[ -])${loose}(?:(?<=[a-z]{4})s)?${EDGE}`,
  );
  const match = whole.exec(folded);
  if (match) return { isPresent: true, excerpt: excerptAt(page.text, match) };
  // Style sheets part words that the markup runs together.
  const parted = textBlocks(page.root, " ")
    .map((block) => block.text)
    .join("\n");
  const partedMatch = whole.exec(foldPageText(parted));
  return partedMatch
    ? { isPresent: true, excerpt: excerptAt(parted, partedMatch) }
    : { isPresent: false, excerpt: excerptAt(page.text, nearMiss) };
}
