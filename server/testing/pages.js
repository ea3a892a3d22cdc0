import { pageAny } from "../watches/kinds/pageAny.js";

export const PAGE_URL = "https://site.example/page";

/** What a kind is given for a page, without a socket. */
export function pageResponse(html, overrides) {
  return {
    status: 200,
    url: PAGE_URL,
    headers: { "content-type": "text/html" },
    body: Buffer.from(html),
    at: 0,
    ...overrides,
  };
}

/** An any-change watch's verdict on two pages, or `{unreadable}` with the failed reading. */
export function comparePages(before, after, settings) {
  const watch = { targetUrl: PAGE_URL, ...settings };
  const baseline = pageAny.read(pageResponse(before), watch, null);
  if (!baseline.state) return { unreadable: baseline };
  const reading = pageAny.read(pageResponse(after), watch, baseline);
  return reading.state
    ? pageAny.compare(baseline, reading, watch)
    : { unreadable: reading };
}
