import { differingRange, lineEdits } from "./align.js";
import { wordDiff } from "./diff.js";
import { ignoreRuleFor, ruleCovering } from "./ignores.js";
import {
  contentOf,
  keyLines,
  keyOf,
  splitLines,
  textOf,
  withNoiseOf,
} from "./lines.js";
import { isEmailMasked, isGarbled } from "./noise/garbled.js";
import { isShuffledList, matchLines, movedLines } from "./noise/order.js";
import { REORDERED, RESTYLED, ignoredReport } from "./noise/report.js";

const CONTEXT_LINES = 8;

const byText = (line) => line.text;
const sideOf = (edits, side) => edits.flatMap((edit) => edit[side]);
const except = (lines, dropped) => lines.filter((line) => !dropped.has(line));

function withoutPairs(edits, pairs) {
  if (pairs.length === 0) return edits;
  const dropped = new Set(pairs.flat());
  return edits
    .map((edit) => ({
      ...edit,
      removed: except(edit.removed, dropped),
      added: except(edit.added, dropped),
    }))
    .filter(({ removed, added }) => removed.length + added.length > 0);
}

/** Gives each edit the line `above` it, and the `gap` between unchanged lines that it lies in. */
function placedEdits(before, after) {
  const edits = lineEdits(before, after);
  for (const [index, edit] of edits.entries()) {
    const previous = edits[index - 1];
    edit.above = before[edit.from - 1];
    edit.gap =
      previous?.to === edit.from
        ? previous.gap
        : { under: edit.above, lines: 0, edits: [] };
    edit.gap.over = before[edit.to];
    edit.gap.lines += Math.max(edit.removed.length, edit.added.length);
    edit.gap.edits.push(edit);
  }
  return edits;
}

/** The same words, broken into lines at other places. */
function isRewrapped(gap) {
  const keyFor = (side) => keyOf(textOf(sideOf(gap.edits, side)));
  return (gap.isRewrapped ??= keyFor("removed") === keyFor("added"));
}

function reasonToIgnore(edit, { ignores = [] }) {
  const { removed, added, gap } = edit;
  if (isRewrapped(gap)) return RESTYLED;
  const texts = [removed, added].map(textOf);
  if (isShuffledList(...texts)) return REORDERED;
  if (isGarbled(...texts)) return "Garbled characters";
  if (isEmailMasked(...texts)) return "Masked email address";
  const rule = ruleCovering(edit, ignores);
  return rule && `Your rule: ${rule.label}`;
}

/** Leaves out the start and the end that both versions share, but for some context. */
function narrowed(versions) {
  const { from, to, end } = differingRange(
    ...versions.map((lines) => lines.map(byText)),
  );
  const start = Math.max(0, from - CONTEXT_LINES);
  return [to, end].map((stop, side) =>
    versions[side].slice(start, stop + CONTEXT_LINES),
  );
}

function contentEdits(versions, report) {
  const [before, after] = keyLines(...narrowed(versions));
  const edits = placedEdits(before, after);

  const twins = except(after, new Set(sideOf(edits, "added")));
  except(before, new Set(sideOf(edits, "removed"))).forEach((line, at) =>
    report.addTwins(line, twins[at]),
  );

  const moved = movedLines(before, after, edits);
  const [from, to] = [0, 1].map((side) =>
    moved.map((pair) => pair[side]).sort((a, b) => a.index - b.index),
  );
  report.addLines(REORDERED, from, to);
  return withoutPairs(edits, moved).map((edit) => {
    const { removed, added } = edit;
    if (removed.length !== 1 || added.length !== 1) return edit;
    const updated = withNoiseOf(removed[0], added[0]);
    report.addTwins(removed[0], updated);
    return { ...edit, removed: [updated] };
  });
}

function editsThatMatter(before, after, watch, report) {
  const [removed, added] = [before, after].map((lines) =>
    lines.filter((line) => line.zone),
  );
  const outside = withoutPairs(
    [{ removed, added }],
    matchLines(removed, added, byText),
  );
  const inside = contentEdits([before, after].map(contentOf), report);
  // New markup can carry unchanged words into or out of the content.
  const crossed = [
    ...matchLines(sideOf(inside, "removed"), sideOf(outside, "added"), byText),
    ...matchLines(sideOf(outside, "removed"), sideOf(inside, "added"), byText),
  ];
  const edits = withoutPairs(inside, crossed).filter((edit) => {
    const reason = reasonToIgnore(edit, watch);
    if (reason) report.addLines(reason, edit.removed, edit.added);
    return !reason;
  });
  const setAside = withoutPairs(outside, crossed);
  report.addOutside(sideOf(setAside, "removed"), sideOf(setAside, "added"));
  return edits;
}

/**
 * Compares two texts of one line for each block. Gives `{changed, ignored}`,
 * and with a change its `diff` and the rule that would `ignore` its like.
 */
export function compareTexts(before, after, watch) {
  if (before === after) return { changed: false, ignored: [] };
  const versions = [before, after].map(splitLines);
  const report = ignoredReport();
  const edits = watch.everyChange
    ? placedEdits(
        ...versions.map((lines) =>
          lines.map(({ text }) => ({ text, key: text })),
        ),
      )
    : editsThatMatter(...versions, watch, report);
  if (edits.length === 0) return { changed: false, ignored: report.entries };
  return {
    changed: true,
    diff: wordDiff(edits),
    ignored: report.entries,
    ignore: watch.everyChange ? undefined : ignoreRuleFor(edits),
  };
}
