import { wordDiff } from "./diff.js";
import { foldPageText } from "./text.js";

/** Whether a text changed in more than case, spacing and quotes. */
export function compareTexts(before, after) {
  if (foldPageText(before) === foldPageText(after))
    return { changed: false, ignored: [] };
  return { changed: true, diff: wordDiff(before, after), ignored: [] };
}
