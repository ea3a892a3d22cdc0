import { isIP } from "node:net";

import { parse as parseHost } from "tldts";

const WITH_SCHEME = /^[a-z][a-z\d+]*:\/\/[^\s<>"“”«»`]*/i;
const BARE =
  /^(?:\[[\da-f:]+\]|[\p{L}\d-]+(?:\.[\p{L}\d-]+)*)(?::\d{1,5})?(?:(?:\/|[?#](?=\w))[^\s<>"“”«»`]*)?/iu;
const CONTINUES_AS_A_NAME = /^(?:[_@[]|\.\w)/;
const TRAILING_MARK = /(?:[.,;:!?…'’*。，]|['’]s)$/;
const OPENER_OF = { ")": "(", "]": "[", "}": "{" };
const UNLISTED_ENDING =
  /\.(?:example|test|invalid|localhost|local|internal|lan|corp)$/;
// Many endings are also field names (disk.free, user.id); these seldom are.
const USUAL_ENDING =
  /^www\.|\.(?:com|org|net|edu|gov|dev|example|(?!id|ms|ok|md|py|sh|rs)[a-z]{2})$/;

/**
 * The web address that `text` starts with, if any. It is `doubtful` when it
 * could as well be a JSON field, and has no `url` when it is malformed.
 */
export function readAddress(text) {
  const written = WITH_SCHEME.exec(text)?.[0];
  if (!written) return readBareAddress(text);
  const address = withoutTrailingMarks(written);
  return { text: address, url: URL.parse(address), doubtful: false };
}

function readBareAddress(text) {
  const written = BARE.exec(text)?.[0];
  if (!written || CONTINUES_AS_A_NAME.test(text.slice(written.length))) {
    return null;
  }
  const address = withoutTrailingMarks(written);
  const host = /^(?:\[.*?\]|[^:/?#]+)/.exec(address)[0].toLowerCase();
  const { isIcann, domain } = parseHost(host);
  const port = /^:(\d+)/.exec(address.slice(host.length))?.[1];
  const isMachine =
    isIP(host.replace(/[[\]]/g, "")) > 0 ||
    host === "localhost" ||
    /^[a-z][\w-]*:\d{4,5}\//i.test(address);
  const isSite = domain && (isIcann || UNLISTED_ENDING.test(host));
  if (!isMachine && !isSite) return null;

  const isPlain = port ? !port.endsWith("443") : isMachine;
  return {
    text: address,
    url: URL.parse(`${isPlain ? "http" : "https"}://${address}`),
    doubtful:
      !isMachine && address.length === host.length && !USUAL_ENDING.test(host),
  };
}

function withoutTrailingMarks(address) {
  const closer = address.at(-1);
  const isUnpaired =
    closer in OPENER_OF &&
    address.split(closer).length > address.split(OPENER_OF[closer]).length;
  const shorter = isUnpaired
    ? address.slice(0, -1)
    : address.replace(TRAILING_MARK, "");
  return shorter === address ? address : withoutTrailingMarks(shorter);
}

/** What an address suggests it serves, for sentences that leave that unsaid. */
export function shapeOf({ hostname, pathname, search }) {
  const path = pathname.toLowerCase().replace(/\/$/, "");
  if (
    /[./](?:rss|atom|feeds?)(?:\.\w+)?$|\/(?:rss|feeds)\/|(?<!sitemap)\.xml$/.test(
      path,
    ) ||
    /^(?:feeds?|rss)\./.test(hostname) ||
    /=(?:rss|atom)/.test(search)
  ) {
    return "feed";
  }
  if (
    /\/api\/v2\/(?:status|summary|incidents)\.json$/.test(path) ||
    (/^(?:\/history)?$/.test(path) && /status(?:page)?\./.test(hostname))
  ) {
    return "statusPage";
  }
  if (/\/_?(?:health|healthz|healthcheck|ping|readyz?|livez|up)$/.test(path)) {
    return "health";
  }
  if (/\.json$|\/api(?:\/|$)/.test(path) || /^api[.-]/.test(hostname)) {
    return "json";
  }
  return "page";
}
