import { DAY_MS } from "@webhook-inbox/contract/time";
import moment from "moment-timezone";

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
  let text = "";
  let shown = 0;
  for (const item of digest.items) {
    const opensGroup = item.sourceName !== digest.items[shown - 1]?.sourceName;
    const lines = [
      opensGroup && item.sourceName,
      itemLine(item, digest),
      withLinks && item.url && `  ${item.url}`,
    ];
    const longer = `${text}\n${escape(lines.filter(Boolean).join("\n"))}`;
    if (longer.length + andMore(digest.count - shown - 1).length > maxChars)
      break;
    text = longer;
    shown += 1;
  }
  return (text + andMore(digest.count - shown)).slice(1);
}
