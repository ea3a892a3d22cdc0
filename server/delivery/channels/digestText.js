import { DAY_MS } from "@webhook-inbox/contract/time";
import moment from "moment-timezone";
import { cutDigest } from "../../policy/digest.js";

const andMore = (count) => (count > 0 ? `\nand ${count} more` : "");

/** A card's title with its marks, as every channel of text shows it. */
export function headline({ title, critical, count }) {
  return `${critical ? "[Critical] " : ""}${title}${count > 1 ? ` ×${count}` : ""}`;
}

function itemLine(item, { at, timeZone }) {
  const format = at - item.lastAt < DAY_MS ? "HH:mm" : "D MMM HH:mm";
  return `• ${headline(item)} (${moment.tz(item.lastAt, timeZone).format(format)})`;
}

/**
 * A digest's items under their sources' names, in at most `maxChars` after
 * `escape`. Whole items are left out, and counted in the last line.
 */
export function digestText(
  digest,
  maxChars,
  { escape = (text) => text, withLinks = false } = {},
) {
  const headed = new Set();
  const texts = new Map();
  let room = maxChars;
  const shown = cutDigest(digest.items, (item) => {
    const lines = [
      !headed.has(item.sourceName) && item.sourceName,
      itemLine(item, digest),
      withLinks && item.url && `  ${item.url}`,
    ];
    const text = `\n${escape(lines.filter(Boolean).join("\n"))}`;
    headed.add(item.sourceName);
    texts.set(item, text);
    room -= text.length;
    return room >= andMore(digest.count - texts.size).length;
  });
  const listed = shown.map((item) => texts.get(item)).join("");
  return (listed + andMore(digest.count - shown.length)).slice(1);
}
