import { isHidden } from "../hidden.js";
import { markupWords } from "./words.js";

const UNSEEN = /[\p{Cc}\p{Cf}]/gu;
const WORD_END = /[\p{L}\d]$/u;
const WORD_START = /^[\p{L}\d\p{Sc}]/u;
const CENTS = /^\d\d(?!\d|[.,]\d)[^\d%]{0,5}$/;
const WHOLE_AMOUNT_END = /(?:^|[^\d.,])\d+([.,]\d{3})*$/;
const CENTS_CLASS = /\bcents?\b|fraction|decimal|penny|pence|\bsup/i;
const WRAPPERS_MAX = 8;
const TAIL_CHARS = 24;

/**
 * A page's visible text with the place of every element in it, so that a part
 * is a range `{start, end}`. Lines end with "\n". `ranges` is in page order and
 * lacks hidden elements.
 */
export function outlinePage(page) {
  const holders = new Set(page.blocks.map((block) => block.element));
  const ranges = new Map();
  const runs = [];
  const pieces = [];
  let unstarted = [];
  let length = 0;
  let gap = "";

  function write(data, element) {
    const spaced = data.replace(/\s+/g, " ").replace(UNSEEN, "");
    const text = spaced.trim();
    if (spaced.startsWith(" ")) gap ||= " ";
    if (!text) return;
    const run = { text, element, start: 0 };
    const joint = runs.length ? jointBetween(runs.at(-1), gap, run) : "";
    run.start = length + joint.length;
    for (const range of unstarted) range.start = run.start;
    unstarted = [];
    runs.push(run);
    pieces.push(joint, text);
    length = run.start + text.length;
    gap = spaced.endsWith(" ") ? " " : "";
  }

  function visit(node) {
    if (node.type === "text") write(node.data, node.parent);
    if (!node.attribs || isHidden(node)) return;
    const breaksLine = holders.has(node) || /^[bh]r$/.test(node.name);
    const range = { start: length, end: length };
    ranges.set(node, range);
    unstarted.push(range);
    if (breaksLine) gap = "\n";
    if (node.name === "input" && breaksLine) write(node.attribs.value, node);
    node.children.forEach(visit);
    if (breaksLine) gap = "\n";
    if (unstarted.at(-1) === range) unstarted.pop();
    range.end = length;
  }

  page.root.children.forEach(visit);
  return { page, text: pieces.join(""), ranges, runs };
}

/** Style sheets set apart what the markup runs together, and raise the cents. */
function jointBetween(left, gap, right) {
  if (left.element === right.element) return gap;
  const tail = left.text.slice(-TAIL_CHARS);
  if (CENTS.test(right.text) && mayHoldCents(right, left)) {
    const whole = WHOLE_AMOUNT_END.exec(tail);
    if (whole) return whole[1]?.startsWith(".") ? "," : ".";
  }
  if (gap || (left.text.length === 1 && right.text.length === 1)) return gap;
  const areSiblings =
    left.element.parent !== right.element &&
    right.element.parent !== left.element;
  const digitsMeet = /\d$/.test(tail) && /^\d/.test(right.text);
  const wordsMeet = WORD_END.test(tail) && WORD_START.test(right.text);
  return digitsMeet || (areSiblings && wordsMeet) ? " " : "";
}

function mayHoldCents({ text, element }, left) {
  const wordsOf = (node) =>
    node?.attribs ? `${node.name} ${markupWords(node)}` : "";
  const isInSamePrice =
    !/^\d\d \p{L}{3}/u.test(text) &&
    [left.element, left.element.parent].includes(element.parent) &&
    wordsOf(element.parent).includes("price");
  return isInSamePrice || CENTS_CLASS.test(wordsOf(element));
}

/** Wraps a function of an outline so that it runs once for each. */
export function oncePerOutline(compute) {
  const results = new WeakMap();
  return (outline) => {
    if (!results.has(outline)) results.set(outline, compute(outline));
    return results.get(outline);
  };
}

function countUpTo(items, position) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle].start <= position) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last of `items`, sorted by `start`, that starts at or before a position. */
export const itemAt = (items, position) =>
  items[countUpTo(items, position) - 1];

/** The first `limit` of `items`, sorted and apart, that reach into a range. */
export function itemsIn(items, range, limit) {
  const begun = countUpTo(items, range.start);
  const first = items[begun - 1]?.end > range.start ? begun - 1 : begun;
  return items.slice(
    first,
    Math.min(first + limit, countUpTo(items, range.end - 1)),
  );
}

export const linesOf = oncePerOutline((outline) => {
  let end = -1;
  return outline.text.split("\n").map((text, index) => {
    const start = end + 1;
    end = start + text.length;
    return { text, start, end, index };
  });
});

export const lineAt = (outline, position) => itemAt(linesOf(outline), position);

export const elementAt = (outline, position) =>
  itemAt(outline.runs, position)?.element;

/** The document itself, which is no element, spans the whole text. */
export const rangeOf = (outline, node) =>
  outline.ranges.get(node) ?? { start: 0, end: outline.text.length };

export const textIn = (outline, { start, end }) =>
  outline.text.slice(start, end);

export const sizeOf = ({ start, end }) => end - start;

export const holds = (outer, inner) =>
  outer.start <= inner.start && inner.end <= outer.end;

/** An element and its nearest ancestors, innermost first. */
export function lineage(element, count) {
  const elements = [];
  for (let node = element; node?.attribs; node = node.parent) {
    if (elements.push(node) === count) break;
  }
  return elements;
}

export const overlaps = (one, other) =>
  one.start < other.end && other.start < one.end;

/** The ranges of the matching `elements`, given in page order, less those inside another. */
export function outermost(outline, elements, matches = () => true) {
  const found = [];
  let covered = 0;
  for (const element of elements) {
    const range = outline.ranges.get(element);
    if (range.start < covered || !matches(element)) continue;
    found.push(range);
    covered = range.end;
  }
  return found;
}

/** The elements that hold a range and nothing more. */
export function wrappersOf(outline, range) {
  return lineage(elementAt(outline, range.start), WRAPPERS_MAX).filter(
    (element) => {
      const own = rangeOf(outline, element);
      return holds(own, range) && holds(range, own);
    },
  );
}
