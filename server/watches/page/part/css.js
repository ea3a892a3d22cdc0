import { compile } from "css-select";
import * as domutils from "domutils";
import { outermost, textIn } from "./outline.js";

/** Enough for `tr:nth-child(3)` in a table of 3,000 rows. */
const STEPS_MAX = 20_000_000;
const CHARS_PER_STEP = 16;

export class SelectorTooSlow extends Error {}

/**
 * The ranges of the visible elements that a CSS selector matches. Matching can
 * cost the square of the page or more, so it throws past a fixed number of steps.
 */
export function cssRanges(outline, selector) {
  let matches;
  try {
    matches = compile(selector, { adapter: meteredAdapter(outline) });
  } catch {
    // What only looks like CSS ("v2.0 notes:") may still be a name.
    return [];
  }
  return outermost(outline, outline.ranges.keys(), matches);
}

function meteredAdapter(outline) {
  let steps = 0;
  function spend(result) {
    steps += 1 + (typeof result === "string" && result.length / CHARS_PER_STEP);
    if (steps > STEPS_MAX) throw new SelectorTooSlow();
    return result;
  }
  return {
    ...domutils,
    isTag: (node) => spend(domutils.isTag(node)),
    getName: (element) => spend(element.name),
    getParent: (node) => spend(node.parent),
    getAttributeValue: (element, name) =>
      spend(domutils.getAttributeValue(element, name)),
    getText(node) {
      const range = outline.ranges.get(node);
      return spend(range ? textIn(outline, range) : (node.data ?? ""));
    },
  };
}
