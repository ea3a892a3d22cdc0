// A stored text has a line for each block. One outside the content starts with
// its zone and a tab, which visible text never holds.
import { noiseSpans } from "./noise/spans.js";
import { foldPageText } from "./text.js";

export const ZONE_REASONS = {
  menu: "Menu or links outside the content",
  margin: "Header or footer",
  promotion: "Promotion",
  cookies: "Cookie dialog",
};
const ZONE_MARK = new RegExp(`^(${Object.keys(ZONE_REASONS).join("|")})\t`);
// A gap between digits keeps "1 2" apart from "12".
const GAP = /(?<!\d) | (?!\d)/g;

export const lineOutside = (zone, text) => `${zone}\t${text}`;

/** `[{source, text, zone}]`, where `source` is the line as stored. */
export function splitLines(stored) {
  return stored
    .split("\n")
    .filter(Boolean)
    .map((source) => {
      const zone = ZONE_MARK.exec(source)?.[1];
      return {
        source,
        zone,
        text: zone ? source.slice(zone.length + 1) : source,
      };
    });
}

export const textOf = (lines) => lines.map((line) => line.text).join("\n");

export const contentOf = (lines) => lines.filter((line) => !line.zone);

/** The form in which case, spacing, cell borders and the style of quotes don't count. */
export const keyOf = (text) =>
  foldPageText(text).replaceAll(" | ", " ").replace(GAP, "");

function analyse(text, above, twoAbove) {
  const spans = noiseSpans(text, above, twoAbove);
  let [masked, copied] = ["", 0];
  for (const { start, end, reason } of spans) {
    masked += `${text.slice(copied, start)}⟦${reason}⟧`;
    copied = end;
  }
  return { spans, key: keyOf(masked + text.slice(copied)) };
}

/**
 * Gives the lines of each version their noise `spans` and a `key`, equal for
 * lines that differ only in noise. What the versions share is analysed once.
 */
export function keyLines(...versions) {
  const known = new Map();
  return versions.map((lines) =>
    lines.map(({ source, zone, text }, index) => {
      const [above, twoAbove] = [
        lines[index - 1]?.text,
        lines[index - 2]?.text,
      ];
      let found = known.get(text);
      const dependsOnPlace =
        found &&
        /\d/.test(text) &&
        (found.above !== above || found.twoAbove !== twoAbove);
      if (!found || dependsOnPlace) {
        const { spans, key } = analyse(text, above, twoAbove);
        known.set(text, (found = { spans, key, above, twoAbove }));
      }
      return { source, zone, text, index, spans: found.spans, key: found.key };
    }),
  );
}
