import { cutText, oneLine } from "../../../policy/text.js";
import { ideasOn } from "./ideas.js";
import { isPlainlyCss } from "./locate.js";
import { distanceFromTitle, isElsewhere } from "./shop/product.js";
import { nameKey, stemsOf } from "./words.js";

const CANDIDATES_MAX = 8;
/** Each try searches the page, so their number is fixed. */
const TRIES_MAX = 32;
const TEXT_MAX_CHARS = 120;

/**
 * The parts that someone is likeliest to want, as `{selector, label, text}`,
 * those most like `wanted` first. `read(selector)` gives what a watch
 * with that selector would find, so every one offered is known to work.
 */
export function candidatesOn(outline, { wanted, numeric = false, read }) {
  const wantedWords = wanted ? stemsOf(nameKey(wanted)).filter(Boolean) : [];
  const ranked = ideasOn(outline, { wanted, numeric })
    .map((idea) => ({ ...idea, rank: rankOf(outline, idea, wantedWords) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, TRIES_MAX);

  const byPlace = new Map();
  for (const { selectors } of ranked) {
    for (const selector of selectors) {
      const found = read(selector);
      if (!found?.text) continue;
      const place = `${found.start}-${found.end ?? selector}`;
      if (!byPlace.has(place)) byPlace.set(place, offer(selector, found.text));
      break;
    }
    if (byPlace.size === CANDIDATES_MAX) break;
  }
  return [...byPlace.values()];
}

function offer(selector, text) {
  const name = isPlainlyCss(selector)
    ? nameKey(selector.replace("data-testid", ""))
    : selector;
  return {
    selector,
    label: name[0].toUpperCase() + name.slice(1),
    text: oneLine(cutText(text, TEXT_MAX_CHARS)),
  };
}

function rankOf(outline, { selectors, weight, range }, wantedWords) {
  const name = selectors[0].toLowerCase();
  // The first letters are enough, which forgives endings and many typing slips.
  const begun = wantedWords.filter((word) => name.includes(word.slice(0, 4)));
  const whole = begun.filter((word) => name.includes(word));
  const fit = weight + 10 * begun.length + 3 * whole.length;
  if (!range) return fit;
  const nearness = 1000 / (1000 + distanceFromTitle(outline, range));
  return fit + 2 * nearness - (isElsewhere(outline, range) ? 2 : 0);
}
