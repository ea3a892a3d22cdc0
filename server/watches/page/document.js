import { STATUS_CODES } from "node:http";
import { findOne, textContent } from "domutils";
import { oneLine } from "../../policy/text.js";
import { webLink } from "../feeds/links.js";
import { decodeBody } from "./decode.js";
import { regionsOf } from "./regions.js";
import { textBlocks } from "./text.js";
import { treeOf } from "./tree.js";
import { findWall, isShell } from "./walls.js";

const STUB_MAX_CHARS = 300;
const PROMPT_REFRESH =
  /^\s*\d(?:\.\d*)?\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i;

const cannotRead = (error) => ({ unreadable: { error } });

/** Where a page that only forwards the browser leads. */
function forwardingAddress({ root, text, url }) {
  if (text.length > STUB_MAX_CHARS) return null;
  const refresh = findOne(
    ({ attribs, parent }) =>
      /^refresh$/i.test(attribs["http-equiv"]) && parent.name !== "noscript",
    root.children,
  );
  const target = webLink(
    PROMPT_REFRESH.exec(oneLine(refresh?.attribs.content ?? ""))?.[1],
    url,
  );
  return target === url ? null : target;
}

/** Gives `{parsed}`, an answer's tree and visible text, or `{unreadable}`. */
export function parsePage(response) {
  const { status, url, headers } = response;
  if (status < 200 || status > 299) {
    const answer = `${status} ${STATUS_CODES[status] ?? ""}`.trim();
    return cannotRead(`The site answered ${answer}.`);
  }
  const source = decodeBody(response);
  if (source.startsWith("%PDF-") || source.slice(0, 1024).includes("\0")) {
    return cannotRead("This address is a file, not a page with text.");
  }
  const { root, isJson } = treeOf(source, headers["content-type"]);
  if (!root) return cannotRead("The page is nested too deeply to read.");
  const blocks = textBlocks(root);
  const text = blocks.map((block) => block.text).join("\n");
  return { parsed: { url, root, blocks, text, isJson } };
}

/** The second half of readPage: tells a page from what may stand in for it. */
export function vetPage({ isJson, ...parsed }) {
  const { root, blocks } = parsed;
  const first = (name) => findOne((node) => node.name === name, root.children);
  const page = {
    ...parsed,
    regions: regionsOf(blocks),
    title: oneLine(textContent(first("title") ?? [])),
    lang: first("html")?.attribs.lang ?? null,
  };
  const follow = forwardingAddress(page);
  if (follow) return { unreadable: { follow } };
  const wall = !isJson && findWall(page);
  if (wall) {
    const { error, notice, isOutage } = wall;
    return { ...cannotRead(error), notice, outage: isOutage && page };
  }
  if (isShell(page)) {
    const error =
      "The page needs scripts to show its text, and a watch does not run them.";
    return { ...cannotRead(error), shell: page };
  }
  return blocks.length > 0
    ? { page }
    : { ...cannotRead("The page has no text."), shell: page };
}

/**
 * Gives `{page}`, or `{unreadable}`: a reading (`{error}` or `{follow}`) for a
 * kind to return as it is. A page that needs scripts also comes as `shell`,
 * since its metadata may still serve, and a wall comes with its `notice`. An error
 * or maintenance page comes as `outage`, since it may be a status report.
 */
export function readPage(response) {
  const { parsed, unreadable } = parsePage(response);
  return parsed ? vetPage(parsed) : { unreadable };
}
