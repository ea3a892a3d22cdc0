import { compile } from "css-select";
import { labelsOf } from "./labels.js";
import {
  elementAt,
  holds,
  lineage,
  linesOf,
  rangeOf,
  textIn,
} from "./outline.js";
import { nameKey } from "./words.js";

/** Between a section's name and a name inside it: "North branch › Phone". */
export const WITHIN = " › ";

const LOOKS_LIKE_CSS =
  /^(?:[#.[*:]|[a-z][a-z\d-]*(?:[#.[]|:[a-z]| ?[>+~] ?| [#.[]))/i;
const ONLY_TAGS = /^[a-z][a-z\d]*(?:,? [a-z][a-z\d]*)*$/;
const NAMING_ATTRIBUTES = ["id", "aria-label", "data-testid", "itemprop"];
const FILLER =
  /^(?:the|a|an|of|in|on|for|and|current|number|count|section|part|row|column|table|list|box|field|line|plan|value)$/;
const LINE_MAX_CHARS = 300;
// A name that is used more often than this picks out nothing.
const MATCHES_MAX = 50;

const EXACT_WAYS = [
  labelled((label, key) => label.key === key && label.form !== "text"),
  byAttribute,
  labelled((label, key) => label.key === key),
];
const LOOSE_WAYS = [
  labelled(
    (label, key, words) =>
      label.form !== "text" && stemsOf(label.key).join() === words.join(),
  ),
  labelled(
    (label, key, words) => label.form === "field" && hasWords(label.key, words),
  ),
  byHeadingWords,
  byLineWords,
];

/**
 * What a selector picks out: `{parts, loose}`. A part is `{text, start, end}`.
 * Several parts mean that the name is ambiguous. `loose` says that only some of
 * a label's words matched, which `exactly` rules out.
 */
export function locate(outline, selector, { exactly = false } = {}) {
  if (LOOKS_LIKE_CSS.test(selector)) {
    const parts = byCss(outline, selector);
    if (parts.length > 0 || /^[#.[]/.test(selector))
      return { parts, loose: false };
  }
  const found = byName(outline, selector, exactly);
  if (found.parts.length > 0 && !found.loose) return found;
  const tags = ONLY_TAGS.test(selector) ? byCss(outline, selector) : [];
  return tags.length > 0 ? { parts: tags, loose: false } : found;
}

/** The part that some ranges make together. */
export function partOf(outline, ranges) {
  const trimmed = ranges.map((range) => {
    const whole = textIn(outline, range);
    const rest = whole.replace(/^\s*(?:[:：]\s*)?/, "");
    const start = range.start + whole.length - rest.length;
    const text = rest.trimEnd();
    return { text, start, end: start + text.length };
  });
  const filled = trimmed.filter(({ text }) => text);
  return {
    text: filled.map(({ text }) => text).join("\n"),
    start: filled[0]?.start ?? 0,
    end: filled.at(-1)?.end ?? 0,
  };
}

/** The words of a name that tell it from others, without plural endings. */
export function stemsOf(key) {
  const words = key.split(" ");
  const telling = words.filter((word) => !FILLER.test(word));
  return (telling.length > 0 ? telling : words).map((word) =>
    word.length > 3 ? word.replace(/s$/, "") : word,
  );
}

function byName(outline, selector, exactly) {
  const cut = selector.lastIndexOf(WITHIN);
  const scopes =
    cut < 0
      ? [rangeOf(outline, outline.page.root)]
      : locate(outline, selector.slice(0, cut), { exactly }).parts;
  const key = nameKey(selector.slice(Math.max(cut, 0)));
  const inScope = (range) => scopes.some((scope) => holds(scope, range));
  for (const way of exactly ? EXACT_WAYS : [...EXACT_WAYS, ...LOOSE_WAYS]) {
    const parts = (key ? way(outline, key, inScope) : [])
      .map((ranges) => partOf(outline, ranges))
      .filter(({ text }) => text);
    if (parts.length > 0) return { parts, loose: LOOSE_WAYS.includes(way) };
  }
  return { parts: [], loose: false };
}

function labelled(matches) {
  return (outline, key, inScope) => {
    const words = stemsOf(key);
    return labelsOf(outline)
      .filter((label) => matches(label, key, words) && inScope(label))
      .slice(0, MATCHES_MAX)
      .map((label) => label.values());
  };
}

/** The heading is read too, since its other words may be the news: "Status: open". */
function byHeadingWords(outline, key, inScope) {
  const words = stemsOf(key);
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

function byLineWords(outline, key, inScope) {
  const words = stemsOf(key);
  const isMenuItem = (line) =>
    !/\d/.test(line.text) &&
    lineage(elementAt(outline, line.start), 3).some(({ name }) => name === "a");
  return linesOf(outline)
    .filter((line) => line.text.length <= LINE_MAX_CHARS && inScope(line))
    .filter((line) => {
      const lineKey = nameKey(line.text);
      return lineKey !== key && hasWords(lineKey, words) && !isMenuItem(line);
    })
    .slice(0, MATCHES_MAX)
    .map((line) => [line]);
}

function hasWords(key, words) {
  if (!words.every((word) => key.includes(word))) return false;
  const present = [...key.split(" "), ...stemsOf(key)];
  // Chinese, Japanese and Thai have no spaces to tell where a word ends.
  return words.every((word) => present.includes(word) || /\p{Lo}/u.test(word));
}

function byAttribute(outline, key, inScope) {
  const squash = (name) => name.toLowerCase().replace(/[\s_-]/g, "");
  const wanted = squash(key);
  const isNamed = ({ attribs }) =>
    [
      ...NAMING_ATTRIBUTES.map((attribute) => attribs[attribute]),
      ...(attribs.class?.split(/\s+/) ?? []),
    ].some((name) => name?.length >= wanted.length && squash(name) === wanted);
  return outermost(
    outline,
    (element) => element.name !== "body" && isNamed(element),
  )
    .filter(inScope)
    .slice(0, MATCHES_MAX)
    .map((range) => [range]);
}

function byCss(outline, selector) {
  let matches;
  try {
    matches = compile(selector);
  } catch {
    // What only looks like CSS ("v2.0 notes") may still be a name.
    return [];
  }
  const ranges = outermost(outline, matches);
  return ranges.length > 0 ? [partOf(outline, ranges)] : [];
}

function outermost(outline, matches) {
  const found = [];
  let covered = 0;
  for (const [element, range] of outline.ranges) {
    if (range.start < covered || !matches(element)) continue;
    found.push(range);
    covered = range.end;
  }
  return found;
}
