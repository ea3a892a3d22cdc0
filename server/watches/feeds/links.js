import { selectAll } from "css-select";
import { parseWebUrl } from "../../platform/webUrl.js";

const FEED_LINKS =
  'link[rel~="alternate" i]:is([type*="rss" i], [type*="atom" i], [type*="feed+json" i])';
const FEED_ANCHORS = 'a:is([href$=".atom"], [href$=".rss"])';

/** A link made absolute, or undefined unless it leads to the web. */
export function webLink(href, base) {
  const url = href && typeof href === "string" && parseWebUrl(href, base);
  return url ? url.href : undefined;
}

/** The feeds that a page offers, the declared ones first, without comment feeds. */
export function feedLinksOf({ root, url }) {
  return [FEED_LINKS, FEED_ANCHORS]
    .flatMap((selector) => selectAll(selector, root))
    .filter(
      ({ attribs }) =>
        !/\bcomments\b/i.test(`${attribs.title} ${attribs.href}`),
    )
    .map(({ attribs }) => webLink(attribs.href, url))
    .filter((link) => link && link !== url);
}
