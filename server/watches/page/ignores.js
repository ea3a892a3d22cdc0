// "Ignore changes like this" keeps a rule `{label, spots}`. A spot is the
// narrowest description of one edit that also fits the next of its kind.
import { cutText, oneLine } from "../../policy/text.js";
import { differingRange } from "./align.js";
import { splitWords } from "./diff.js";
import { isDateName } from "./noise/calendar.js";

const SPOTS_MAX = 12;
const ANCHOR_CHARS = 200;
const FIGURES_LINE_MAX_CHARS = 1000;
const QUOTED_CHARS = 50;
const NUMBER_OR_WORD = /\d+(?:[.,:]\d+)*(?:st|nd|rd|th| ?[ap]m\b)?|\p{L}+/giu;
const NAMES_ITSELF = /\p{L}{3}/u;
const DATE_JOINT = /^[ ,./-]{1,2}$/;

const quote = (text) =>
  `“${cutText(oneLine(text), QUOTED_CHARS)}”`.toWellFormed();
const anchorOf = (line) =>
  line?.key.slice(0, ANCHOR_CHARS).replace(/\d+/g, "#") ?? "";
const isOneLine = ({ removed, added }) =>
  removed.length === 1 && added.length === 1;

/** A line as its wording, with "#" for each number or date, and those figures. */
function figuresOf({ text }) {
  const figures = [];
  let [shape, copied] = ["", 0];
  for (const { 0: word, index } of text.matchAll(NUMBER_OR_WORD)) {
    if (!/\d/.test(word) && !isDateName(word)) continue;
    const between = text.slice(copied, index);
    const continues = figures.length > 0 && DATE_JOINT.test(between);
    figures.push(continues ? figures.pop() + between + word : word);
    if (!continues) shape += `${between}#`;
    copied = index + word.length;
  }
  return { shape: shape + text.slice(copied), figures };
}

/** The wording and the places of the changed figures, when nothing else changed. */
function changedFigures(edit) {
  const lines = [edit.removed[0], edit.added[0]];
  if (
    !isOneLine(edit) ||
    lines.some(({ text }) => text.length > FIGURES_LINE_MAX_CHARS)
  )
    return null;
  const [before, after] = lines.map(figuresOf);
  if (before.shape !== after.shape) return null;
  const places = [...before.figures.keys()].filter(
    (at) => before.figures[at] !== after.figures[at],
  );
  const under = NAMES_ITSELF.test(before.shape) ? null : anchorOf(edit.above);
  return { shape: before.shape, places, under };
}

function spotOf(edit) {
  const { removed, added, above, gap } = edit;
  const figures = changedFigures(edit);
  if (figures) {
    const place = figures.under
      ? `under ${quote(above.text)}`
      : `in ${quote(figures.shape)}`;
    return { label: `Numbers ${place}`, ...figures };
  }
  if (isOneLine(edit)) {
    const words = splitWords(removed[0].text);
    const { from } = differingRange(words, splitWords(added[0].text));
    const [opening] = /^.{3,200}[:|]|/.exec(words.slice(0, from).join(""));
    if (opening) return { label: `The words after ${quote(opening)}`, opening };
  }
  // With nothing around it, the rule would silence the whole watch.
  if (!gap.under && !gap.over) return null;
  const place = gap.under
    ? `under ${quote(gap.under.text)}`
    : `above ${quote(gap.over.text)}`;
  return {
    label: `The text ${place}`,
    under: anchorOf(gap.under),
    over: anchorOf(gap.over),
    lines: gap.lines,
  };
}

/** The rule that ignores edits like these, unless they are too many to describe. */
export function ignoreRuleFor(edits) {
  if (edits.length > SPOTS_MAX) return undefined;
  const spots = edits.map(spotOf);
  if (spots.includes(null)) return undefined;
  const [first, ...others] = new Set(spots.map((spot) => spot.label));
  return {
    label: others.length > 0 ? `${first} and ${others.length} more` : first,
    spots: spots.map(({ label, ...spot }) => spot),
  };
}

/** The user's rule that covers an edit, if any. */
export function ruleCovering(edit, rules) {
  if (rules.length === 0) return undefined;
  const { removed, added, gap } = edit;
  const figures = changedFigures(edit);
  function covers({ shape, places, opening, under, over, lines }) {
    if (shape) {
      return (
        figures?.shape === shape &&
        figures.under === under &&
        figures.places.every((at) => places.includes(at))
      );
    }
    if (opening)
      return (
        isOneLine(edit) &&
        [removed[0], added[0]].every(({ text }) => text.startsWith(opening))
      );
    return (
      gap.lines <= lines &&
      anchorOf(gap.under) === under &&
      anchorOf(gap.over) === over
    );
  }
  return rules.find(({ spots }) => spots.some(covers));
}
