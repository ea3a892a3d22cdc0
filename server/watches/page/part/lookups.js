import { cssRanges } from "./css.js";
import { labelsOf } from "./labels.js";
import {
  elementAt,
  holds,
  lineage,
  linesOf,
  oncePerOutline,
  outermost,
  sizeOf,
} from "./outline.js";
import { hasWords, nameKey, stemsOf } from "./words.js";

const LOOKS_LIKE_CSS = /[#.[*>+~]|:[a-z]/;
const ONLY_TAGS = /^[a-z][a-z\d-]*(?:,? [a-z][a-z\d-]*)*$/;
const NAMING_ATTRIBUTES = ["id", "aria-label", "data-testid", "itemprop"];
const HEADLINE = /^(?:the )?(?:(?:main|top|page) )?(?:headline|heading|title)$/;
const NAME_MAX_WORDS = 10;
const LINE_MAX_CHARS = 300;
// A name that is used more often than this picks out nothing.
const MATCHES_MAX = 50;

/**
 * The ways to look a name up, the most telling first. Each takes the outline
 * and `{selector, key, words, inScope}`, and gives the ranges of every match.
 */
export const EXACT_LOOKUPS = {
  css: byCss(LOOKS_LIKE_CSS),
  label: labelled((label, { key }) => label.key === key && isMarked(label)),
  attribute: byAttribute,
  text: labelled((label, { key }) => label.key === key && !isMarked(label)),
  tag: byCss(ONLY_TAGS),
};
export const LOOSE_LOOKUPS = {
  labelStems: labelled((label, name) => isMarked(label) && isAkin(label, name)),
  textStems: labelled((label, name) => !isMarked(label) && isAkin(label, name)),
  twoNames: byTwoNames,
  headline: byHeadline,
  fieldWords: labelled(
    (label, { words }) => label.form === "field" && hasWords(label.key, words),
  ),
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

function isAkin({ key }, { words }) {
  return hasWords(key, words) && stemsOf(key).length === words.length;
}

function isMarked(label) {
  return label.form !== "text";
}

function labelled(matches) {
  return (outline, name) =>
    valuesOf(
      labelsOf(outline).filter((label) => matches(label, name)),
      name.inScope,
    );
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

/** Two names in either order, one inside the other: "phone of the North branch". */
function byTwoNames(outline, { words, inScope }) {
  const labels = labelsOf(outline)
    .filter(({ key }) => key.includes(words[0]) || key.includes(words.at(-1)))
    .map((label) => [stemsOf(label.key).join(), label]);
  const named = (stems) =>
    labels.filter(([own]) => own === stems.join()).map(([, label]) => label);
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
  return labelsOf(outline)
    .filter((label) => label.form === "heading")
    .filter((label) => hasWords(label.key, words) && inScope(label))
    .slice(0, MATCHES_MAX)
    .map((label) =>
      /: \S/.test(label.text) && nameKey(label.text.split(":")[0]) === key
        ? [label]
        : [label, ...label.values()],
    );
}

const keyedLinesOf = oncePerOutline((outline) =>
  linesOf(outline)
    .filter((line) => line.text.length <= LINE_MAX_CHARS)
    .map((line) => [nameKey(line.text), line]),
);

function byLineWords(outline, { key, words, inScope }) {
  const isMenuItem = (line) =>
    !/\d/.test(line.text) &&
    lineage(elementAt(outline, line.start), 3).some(({ name }) => name === "a");
  return keyedLinesOf(outline)
    .filter(([lineKey]) => lineKey !== key && hasWords(lineKey, words))
    .filter(([, line]) => inScope(line) && !isMenuItem(line))
    .slice(0, MATCHES_MAX)
    .map(([, line]) => [line]);
}

const squash = (name) => name.toLowerCase().replace(/[\s_-]/g, "");

const elementsByName = oncePerOutline((outline) => {
  const index = new Map();
  for (const element of outline.ranges.keys()) {
    if (element.name === "body" || element.name === "html") continue;
    const { attribs } = element;
    const names = NAMING_ATTRIBUTES.map((attribute) => attribs[attribute])
      .concat(attribs.class?.split(/\s+/))
      .filter(Boolean);
    for (const name of names.map(squash)) {
      if (!index.has(name)) index.set(name, []);
      index.get(name).push(element);
    }
  }
  return index;
});

function byAttribute(outline, { key, inScope }) {
  return outermost(outline, elementsByName(outline).get(squash(key)) ?? [])
    .filter(inScope)
    .slice(0, MATCHES_MAX)
    .map((range) => [range]);
}
