import { nestingError } from "../json/parse.js";
import { decodeBody } from "../page/decode.js";
import { readPage } from "../page/document.js";
import { parseEntries } from "./entries.js";
import { feedLinksOf } from "./links.js";
import { readNews } from "./news.js";

const FEED_OPENING = /<(?:rss|feed|rdf:RDF)[\s>]|jsonfeed\.org/;
const NESTED_ENTITY = /<!ENTITY[^<>]*&(?!amp;|lt;|gt;|quot;|apos;)\w/;
const OPENING_CHARS = 2000;

/** Whether the answer is a feed that can be read. */
export function isFeed(response) {
  const opening = response.body.toString("utf8", 0, OPENING_CHARS);
  return FEED_OPENING.test(opening) && Boolean(readFeed(response)?.news);
}

/** A feed's reading; null when the answer is not a feed. */
export function readFeed(response, baseline) {
  if (response.status > 299) return null;
  const source = decodeFeed(response);
  const error = nestingError(source) ?? entityError(source);
  if (error) return { error };
  const feed = parseEntries(source, response.url);
  if (feed) return readNews(feed, baseline?.state, response.at);
  if (FEED_OPENING.test(source.slice(0, OPENING_CHARS))) {
    return { error: "The feed is malformed, cut short or nested too deeply." };
  }
  return null;
}

/**
 * Old feeds are Latin-1 without saying so. Unlike a page, a feed can be read
 * again that way with no false alarm, since its entries go by id.
 */
function decodeFeed(response) {
  const source = decodeBody(response);
  return source.includes("\uFFFD") && !/[^\p{ASCII}\uFFFD]/u.test(source)
    ? decodeBody({ ...response, headers: { "content-type": "charset=latin1" } })
    : source;
}

function entityError(source) {
  const prolog = source.slice(0, Math.max(0, source.search(FEED_OPENING)));
  return NESTED_ENTITY.test(prolog)
    ? "The feed defines XML entities within entities, which are not read."
    : null;
}

/** Leads from a page to the feed that `isWanted`, or to watching the page itself. */
export function leavePage(response, baseline, isWanted = () => true) {
  const { page, shell, unreadable } = readPage(response);
  const follow = (page ?? shell) && feedLinksOf(page ?? shell).find(isWanted);
  if (follow) return { follow };
  if (unreadable) return unreadable;
  return baseline
    ? { error: "This address no longer serves a feed." }
    : { becomes: { kind: "page_any" } };
}
