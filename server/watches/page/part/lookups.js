import { cssRanges } from "./css.js";
import {
  elementsNamed,
  linesWithWords,
  withKey,
  withStems,
  withWords,
} from "./indexes.js";
import { elementAt, holds, lineage, outermost, sizeOf } from "./outline.js";
import { nameKey } from "./words.js";

const LOOKS_LIKE_CSS = /[#.[*>+~]|:[a-z]/;
const ONLY_TAGS = /^[a-z][a-z\d-]*(?:,? [a-z][a-z\d-]*)*$/;
const HEADLINE = /^(?:the )?(?:(?:main|top|page) )?(?:headline|heading|title)$/;
const NAME_MAX_WORDS = 10;
// A name that is used more often than this picks out nothing.
const MATCHES_MAX = 50;

const isPlain = ({ form }) => form === "text";
const isMarked = (label) => !isPlain(label);

/**
 * The ways to look a name up, the most telling first. Each takes the outline
 * and `{selector, key, words, inScope}`, and gives the ranges of every match.
 */
export const EXACT_LOOKUPS = {
  css: byCss(LOOKS_LIKE_CSS),
  label: labelled(withKey, isMarked),
  tableLine: byTableLine,
  attribute: byAttribute,
  text: labelled(withKey, isPlain),
  tag: byCss(ONLY_TAGS),
};
export const LOOSE_LOOKUPS = {
  labelStems: labelled(withStems, isMarked),
  textStems: labelled(withStems, isPlain),
  twoNames: byTwoNames,
  headline: byHeadline,
  fieldWords: labelled(withWords, ({ form }) => form === "field"),
  headingWords: byHeadingWords,
  lineWords: byLineWords,
};

/** All that a CSS selector matches is one part. */
function byCss(shape) {
  return (outline, { selector }) => {
    const ranges = shape.test(selector) ? cssRanges(outline, selector) : [];
    return ranges.length > 0 ? [ranges] : [];
  };
}

function labelled(labelsFor, isOfForm) {
  return (outline, name) =>
    valuesOf(labelsFor(outline, name).filter(isOfForm), name.inScope);
}

/** Within a row, a column's name picks out one cell. */
function valuesOf(labels, inScope) {
  return labels
    .filter((label) => label.form === "column" || inScope(label))
    .slice(0, MATCHES_MAX)
    .map(({ form, values }) =>
      form === "column" ? values().filter(inScope) : values(),
    );
}

/** "Basic row" and "Status column" pass over a heading of the same name. */
function byTableLine(outline, { key, inScope }) {
  const [, name, line] = /^(.+) (row|column)$/.exec(key) ?? [];
  const form = line === "row" ? "field" : line;
  const labels = withKey(outline, { key: name });
  return valuesOf(
    labels.filter((label) => label.form === form),
    inScope,
  );
}

/** Two names in either order, one inside the other: "phone of the North branch". */
function byTwoNames(outline, { words, inScope }) {
  const named = (half) => withStems(outline, { words: half });
  const readings = words
    .slice(1, NAME_MAX_WORDS)
    .map((_, cut) => [words.slice(0, cut + 1), words.slice(cut + 1)])
    .flatMap((halves) => [halves, halves.toReversed()])
    .map(([outer, inner]) => {
      const areas = named(outer).filter(({ form }) => form !== "column");
      const scopes = valuesOf(areas, inScope).flat().slice(0, MATCHES_MAX);
      return valuesOf(named(inner), (range) =>
        scopes.some((scope) => holds(scope, range)),
      );
    })
    .filter((found) => found.flat().length > 0);
  const breadth = (found) => sizeOf(found.flat()[0]);
  return readings.sort((a, b) => breadth(a) - breadth(b))[0] ?? [];
}

function byHeadline(outline, { key }) {
  if (!HEADLINE.test(key)) return [];
  return cssRanges(outline, "h1")
    .slice(0, MATCHES_MAX)
    .map((range) => [range]);
}

/** The heading is read too, since its other words may be the news: "Status: open". */
function byHeadingWords(outline, { key, words, inScope }) {
  return withWords(outline, { words })
    .filter((label) => label.form === "heading" && inScope(label))
    .slice(0, MATCHES_MAX)
    .map((label) =>
      /: \S/.test(label.text) && nameKey(label.text.split(":")[0]) === key
        ? [label]
        : [label, ...label.values()],
    );
}

function byLineWords(outline, { key, words, inScope }) {
  const isMenuItem = (line) =>
    !/\d/.test(line.text) &&
    lineage(elementAt(outline, line.start), 3).some(({ name }) => name === "a");
  return linesWithWords(outline, { words })
    .filter((line) => line.key !== key && inScope(line) && !isMenuItem(line))
    .slice(0, MATCHES_MAX)
    .map((line) => [line]);
}

function byAttribute(outline, { key, inScope }) {
  return outermost(outline, elementsNamed(outline, key))
    .filter(inScope)
    .slice(0, MATCHES_MAX)
    .map((range) => [range]);
}
