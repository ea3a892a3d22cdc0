import { anyOf } from "../patterns.js";

const VALUE_MAX_CHARS = 40;
const NAME_CHARS = 100;
const LIST_MIN_ITEMS = 3;
const FIGURE = /^\P{L}*(?:\p{Lu}{1,3}\P{L}+)?(?<=\d\D*)\p{L}{0,8}$/u;
const STATE = new RegExp(
  `^${anyOf(`yes, no, on, off, up, down, ok, open, closed, full, free, (?:un|not )?available,
    (?:in|out of) stock, sold out, operational, degraded.*, .*outage, (?:on|off)line, passed,
    failed, pending, cancell?ed, delayed, on time, oui, non, ouvert, fermé, complet, ja, nein,
    geöffnet, geschlossen, ausverkauft, verfügbar, (?:in)?disponible, abierto, cerrado, agotado,
    [^:]+: .+, \\P{L}+`)}$`,
  "iu",
);

const sameItems = (before, after) =>
  before.toSorted().join("\n") === after.toSorted().join("\n");

/** Whether a line is the same list of names in another order. */
export function isShuffledList(before, after) {
  const [first, second] = [before, after].map((line) => {
    const [label] = /^[^:,]{1,40}: |/.exec(line);
    return [label, ...line.slice(label.length).split(/, | [·•] /)];
  });
  return (
    first.length > LIST_MIN_ITEMS &&
    !first.slice(1).some(isValue) &&
    sameItems(first, second)
  );
}

function isValue(text) {
  return (
    text.length <= VALUE_MAX_CHARS && (FIGURE.test(text) || STATE.test(text))
  );
}

/** Each value with the nearest name before it, and its place after that name. */
function namedValues(lines) {
  let [name, place] = ["", 0];
  return lines.flatMap(({ text, key }) => {
    if (isValue(text)) return `${name}\t${place++}\t${key}`;
    [name, place] = [key.slice(0, NAME_CHARS), 0];
    return [];
  });
}

/** Whether the headings stayed as they were, and a line went from under one to another. */
function changedSections(before, after) {
  const headings = (lines) =>
    lines.flatMap((line) => (line.isHeading ? line.key : [])).join("\n");
  const sectioned = (lines) => {
    let section = 0;
    return lines.map(
      ({ isHeading, key }) => `${isHeading ? ++section : section}\t${key}`,
    );
  };
  return (
    headings(before) === headings(after) &&
    !sameItems(sectioned(before), sectioned(after))
  );
}

/** Pairs of a removed and an added line with one key, each line used once. */
export function matchLines(removed, added, keyOf) {
  const waiting = new Map();
  for (const line of removed.toReversed()) {
    const key = keyOf(line);
    if (!waiting.has(key)) waiting.set(key, []);
    waiting.get(key).push(line);
  }
  return added
    .map((line) => [waiting.get(keyOf(line))?.pop(), line])
    .filter(([twin]) => twin);
}

/**
 * The pairs of lines that only moved. A figure or a state has to move with its
 * name: two products that swap prices have changed.
 */
export function movedLines(before, after, edits) {
  const [removed, added] = ["removed", "added"].map((side) =>
    edits.flatMap((edit) => edit[side]),
  );
  const moved = matchLines(removed, added, (line) => line.key);
  if (moved.length === 0) return moved;
  // Lines that came or went are left out, since they fire by themselves.
  const unmatched = new Set([...removed, ...added]);
  for (const line of moved.flat()) unmatched.delete(line);
  const [first, second] = [before, after].map((lines) =>
    lines.filter((line) => !unmatched.has(line) && line.spans.length === 0),
  );
  if (changedSections(first, second)) return [];
  const keepNames =
    sameItems(namedValues(first), namedValues(second)) ||
    sameItems(namedValues(first.reverse()), namedValues(second.reverse()));
  return keepNames ? moved : [];
}
