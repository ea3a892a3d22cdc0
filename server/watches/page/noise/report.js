import { cutText, oneLine } from "../../../policy/text.js";
import { ZONE_REASONS, textOf } from "../lines.js";

const ENTRIES_MAX = 20;
const SIDE_MAX_CHARS = 200;
export const RESTYLED = "Spacing, case or style of quotes";
export const REORDERED = "Reordered";

const entry = (reason, before, after) => ({
  reason,
  before: oneLine(cutText(before, SIDE_MAX_CHARS)),
  after: oneLine(cutText(after, SIDE_MAX_CHARS)),
});

/** Collects what a comparison ignored, as a bounded `[{reason, before, after}]`. */
export function ignoredReport() {
  const entries = [];
  function add(reason, before, after) {
    if (entries.length < ENTRIES_MAX && (before || after))
      entries.push(entry(reason, before, after));
  }
  const addLines = (reason, removed, added) =>
    add(reason, textOf(removed), textOf(added));

  return {
    entries,
    addLines,

    /** Two lines with one key differ in their noise, or else in style. */
    addTwins(before, after) {
      if (before.text === after.text) return;
      const [was, now] = [before, after].map(({ text, spans }) =>
        spans.map(({ start, end }) => text.slice(start, end)),
      );
      const changed = [...was.keys()].filter((at) => was[at] !== now[at]);
      for (const at of changed)
        add(before.spans[at].reason, was[at], now[at] ?? "");
      if (changed.length === 0) add(RESTYLED, before.text, after.text);
    },

    addOutside(removed, added) {
      for (const [zone, reason] of Object.entries(ZONE_REASONS)) {
        const inZone = (line) => line.zone === zone;
        addLines(reason, removed.filter(inZone), added.filter(inZone));
      }
    },
  };
}
