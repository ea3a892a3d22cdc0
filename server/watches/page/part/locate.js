import { EXACT_LOOKUPS, LOOSE_LOOKUPS } from "./lookups.js";
import { holds, overlaps, rangeOf, textIn } from "./outline.js";
import { nameKey, stemsOf } from "./words.js";

/** Between a section's name and a name inside it: "North branch › Phone". */
export const WITHIN = " › ";
export const EXACT_WAYS = Object.keys(EXACT_LOOKUPS);

const LOOKUPS = { ...EXACT_LOOKUPS, ...LOOSE_LOOKUPS };

/**
 * What a selector picks out: `{parts, way, ways}`. A part is `{text, start,
 * end}`; several mean that the name is ambiguous. `way` is the lookup that found
 * them. `ways` are the lookups to allow next time: none that would settle on
 * something else once this part is gone.
 */
export function locate(outline, selector, allowed = Object.keys(LOOKUPS)) {
  const ways = isPlainlyCss(selector) ? ["css"] : allowed;
  const name = nameIn(outline, selector);
  const lookUp = (way) =>
    LOOKUPS[way](outline, name)
      .map((ranges) => partOf(outline, ranges))
      .filter(({ text }) => text || way === "css");

  for (const [index, way] of name.key ? ways.entries() : []) {
    const parts = lookUp(way);
    if (parts.length === 0) continue;
    const findsNothingElse = (other) =>
      EXACT_WAYS.includes(other) &&
      lookUp(other).every((part) => overlaps(part, parts[0]));
    const spare = ways.slice(index + 1).filter(findsNothingElse);
    return { parts, way, ways: [...ways.slice(0, index + 1), ...spare] };
  }
  return { parts: [], ways };
}

/** "#status" is no name, whereas "#1 seller" and ".NET version" may be. */
export function isPlainlyCss(selector) {
  return /^[#.[](?:[a-z_-]|[A-Z]\S*$)/.test(selector);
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

function nameIn(outline, selector) {
  const cut = selector.lastIndexOf(WITHIN);
  const scopes =
    cut < 0
      ? [rangeOf(outline, outline.page.root)]
      : locate(outline, selector.slice(0, cut), EXACT_WAYS).parts;
  const key = nameKey(selector.slice(Math.max(cut, 0)));
  const inScope = (range) => scopes.some((scope) => holds(scope, range));
  return { selector, key, words: stemsOf(key), inScope };
}
