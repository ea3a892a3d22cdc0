import { DAY_MS } from "@webhook-inbox/contract/time";

import { titleOf } from "./entries.js";

/** Remembered besides the entries that the feed holds now. */
export const DEPARTED_IDS_KEPT = 2000;
const LISTED_ENTRIES = 10;

/** A feed's reading. Its `news` are the entries never seen before, newest first. */
export function readNews({ name, entries }, previous, at) {
  const current = [
    ...new Map(entries.map((entry) => [entry.id, entry])).values(),
  ];
  current.sort((a, b) => b.datedAt - a.datedAt);
  // An old entry that slides into the feed's window is not news. A day's
  // grace allows for dates written in the wrong time zone.
  const oldBefore =
    previous?.oldBefore ?? Math.min(at - DAY_MS, current[0]?.datedAt ?? at);
  const known = new Set(previous?.seen);
  const news = current.filter(
    ({ id, spareId, datedAt }) =>
      previous &&
      !known.has(id) &&
      !known.has(spareId) &&
      (datedAt ?? at) >= oldBefore,
  );
  const held = new Set(current.flatMap(({ id, spareId }) => [id, spareId]));
  const seen = [...new Set([...held, ...known])];
  const latest = news[0] ?? current[0];
  return {
    value: latest ? titleOf(latest) : "No entries yet",
    state: {
      oldBefore,
      seen: seen.slice(0, held.size + DEPARTED_IDS_KEPT),
    },
    excerpt: [name, ...current.slice(0, 3).map(bullet)].join("\n"),
    news: { name, count: news.length, entries: news.slice(0, LISTED_ENTRIES) },
  };
}

/** One message for all the news; `announce` words it when there is one entry. */
export function compareNews({ name, count, entries }, plural, announce) {
  if (count === 0) return { changed: false, message: null };
  const unlisted = count - entries.length;
  const lines = [
    ...entries.map(bullet),
    ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
  ];
  const list = lines.join("\n");
  const wording =
    count === 1
      ? announce(entries[0])
      : { title: `${count} new ${plural}: ${name}`, body: list };
  return {
    changed: true,
    message: { ...wording, url: entries[0].url },
    diff: [{ op: "added", text: list }],
  };
}

function bullet(entry) {
  return `• ${titleOf(entry)}`;
}
