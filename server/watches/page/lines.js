// A stored text has a line for each block. A heading, or a line outside the
// content, starts with a mark and a tab, which visible text never holds.
import { spanFinder } from "./noise/spans.js";
import { foldPageText } from "./text.js";

export const ZONE_REASONS = {
  menu: "Menu or links outside the content",
  margin: "Header or footer",
  promotion: "Promotion",
  cookies: "Cookie dialog",
  filler: "Placeholder or stray mark",
};
const HEADING = "heading";
const MARK = new RegExp(
  `^(?:(${Object.keys(ZONE_REASONS).join("|")})|${HEADING})\t|`,
);
// A gap between digits keeps "1 2" apart from "12".
const GAP = /(?<!\d) | (?!\d)/g;

export function storedLine(text, zone, isHeading) {
  return zone || isHeading ? `${zone ?? HEADING}\t${text}` : text;
}

/** `[{source, text, zone, isHeading}]`, where `source` is the line as stored. */
export function splitLines(stored) {
  return stored
    .split("\n")
    .filter(Boolean)
    .map((source) => {
      const [mark, zone] = MARK.exec(source);
      return {
        source,
        text: source.slice(mark.length),
        zone,
        isHeading: Boolean(mark) && !zone,
      };
    });
}

export const textOf = (lines) => lines.map((line) => line.text).join("\n");

export const contentOf = (lines) => lines.filter((line) => !line.zone);

/** The form in which case, spacing, cell borders and the style of quotes don't count. */
export const keyOf = (text) =>
  foldPageText(text).replaceAll(" | ", " ").replace(GAP, "");

function maskedKey(text, spans) {
  let [masked, copied] = ["", 0];
  for (const { start, end, reason } of spans) {
    masked += `${text.slice(copied, start)}⟦${reason}⟧`;
    copied = end;
  }
  return keyOf(masked + text.slice(copied));
}

/**
 * Gives the lines of each version their noise `spans` and a `key`, equal for
 * lines that differ only in noise. What the versions share is analysed once.
 */
export function keyLines(...versions) {
  const spansAt = spanFinder();
  const plainKeys = new Map();
  return versions.map((lines) =>
    lines.map(({ source, text, isHeading }, index) => {
      const spans = spansAt(lines, index);
      const key =
        (spans.length === 0 && plainKeys.get(text)) || maskedKey(text, spans);
      if (spans.length === 0) plainKeys.set(text, key);
      return { source, text, isHeading, index, spans, key };
    }),
  );
}

/** A changed line with the noise of its new version, so that a diff shows only the rest. */
export function withNoiseOf(before, after) {
  const reasons = ({ spans }) => spans.map((span) => span.reason).join();
  if (before.spans.length === 0 || reasons(before) !== reasons(after))
    return before;
  let [text, copied] = ["", 0];
  const spans = before.spans.map(({ start, end, reason }, at) => {
    const noise = after.text.slice(after.spans[at].start, after.spans[at].end);
    text += before.text.slice(copied, start) + noise;
    copied = end;
    return { start: text.length - noise.length, end: text.length, reason };
  });
  return { ...before, text: text + before.text.slice(copied), spans };
}
