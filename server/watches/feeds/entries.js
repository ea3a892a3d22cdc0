import { hash } from "node:crypto";

import { parseFeed } from "feedsmith";

import { TITLE_MAX_CHARS } from "@webhook-inbox/contract/limits";

import { cutText, oneLine } from "../../policy/text.js";
import { parseHtml } from "../page/parse.js";
import { visibleText } from "../page/text.js";
import { webLink } from "./links.js";

const SUMMARY_MAX_CHARS = 300;
const MARKUP_READ_CHARS = 8000;
const ID_CHARS = 12;
// Date.parse makes something of other languages' dates too, and it is wrong.
const TRUSTED_DATE =
  /^\d{4}-\d\d-\d\d|\d (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d{4}/;

const digest = (text) => hash("sha256", text, "base64").slice(0, ID_CHARS);

const fromRss = (item) => ({
  id: item.guid?.value ?? item.rdf?.about,
  link: item.link ?? item.enclosures?.[0]?.url,
  title: item.title,
  html: item.description ?? item.content?.encoded,
  date: item.pubDate ?? item.dc?.dates?.[0],
});

const FIELDS_BY_FORMAT = {
  rss: fromRss,
  rdf: fromRss,
  atom: (entry) => ({
    id: entry.id,
    link: entry.links?.find(({ rel = "alternate" }) => rel === "alternate")
      ?.href,
    title: entry.title,
    html: (entry.summary ?? entry.content)?.value,
    date: entry.published ?? entry.updated,
  }),
  json: (item) => ({
    id: item.id,
    link: item.url,
    title: item.title,
    html: item.summary ?? item.content_html ?? item.content_text,
    date: item.date_published,
  }),
};

/** An RSS, Atom or JSON feed as `{name, entries}`; null for anything else. */
export function parseEntries(source, feedUrl) {
  let format, feed;
  try {
    ({ format, feed } = parseFeed(source));
  } catch {
    return null;
  }
  const items = (feed.items ?? feed.entries ?? []).map(
    FIELDS_BY_FORMAT[format],
  );
  const shared = sharedLinks([feed, ...items]);
  return {
    name: titleText(feed.title) || new URL(feedUrl).host,
    entries: items.map((item) => toEntry(item, feedUrl, shared)),
  };
}

/** Untitled entries, as on microblogs, go by their first words. */
export function titleOf(entry) {
  return titleText(entry.title) || titleText(summaryOf(entry)) || "Untitled";
}

export function summaryOf({ html }) {
  return cutText(htmlText(html), SUMMARY_MAX_CHARS);
}

/** Some feeds point every entry at one page, and such a link identifies none. */
function sharedLinks(items) {
  const [seen, shared] = [new Set(), new Set()];
  for (const { link } of items) (seen.has(link) ? shared : seen).add(link);
  return shared;
}

function toEntry({ id, link, title, html = "", date }, feedUrl, shared) {
  const ownLink = shared.has(link) ? null : link;
  const content = id ?? JSON.stringify([link, title, html]);
  return {
    id: digest(id ?? ownLink ?? content),
    // A link stops being the entry's own when a later entry has it too.
    spareId: digest(content),
    url: webLink(link, feedUrl),
    title,
    html: html.slice(0, MARKUP_READ_CHARS),
    datedAt: (TRUSTED_DATE.test(date) && Date.parse(date)) || null,
  };
}

/** Atom titles are `{value, type}`; the other formats' are plain strings. */
function titleText(title = "") {
  const { value = "", type } =
    typeof title === "string" ? { value: title } : title;
  return cutText(
    /html/.test(type) ? htmlText(value) : oneLine(value),
    TITLE_MAX_CHARS,
  );
}

function htmlText(html) {
  return oneLine(visibleText(parseHtml(html.slice(0, MARKUP_READ_CHARS))));
}
