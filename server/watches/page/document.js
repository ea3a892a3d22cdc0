import { STATUS_CODES } from "node:http";
import { Document, Element, Text } from "domhandler";
import { appendChild, findOne, textContent } from "domutils";
import { oneLine } from "../../policy/text.js";
import { webLink } from "../feeds/links.js";
import { decodeBody } from "./decode.js";
import { parseHtml } from "./parse.js";
import { regionsOf } from "./regions.js";
import { textBlocks } from "./text.js";
import { findWall, isShell } from "./walls.js";

const STUB_MAX_CHARS = 300;
const PROMPT_REFRESH =
  /^\s*\d(?:\.\d*)?\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i;
const PLAIN_TYPE = /json|text\/(?:plain|csv|markdown)/i;

const cannotRead = (error) => ({ unreadable: { error } });

function plainTextTree(source) {
  const root = new Document([]);
  for (const line of source.split(/[\r\n]+/)) {
    const paragraph = new Element("p", {});
    appendChild(paragraph, new Text(line));
    appendChild(root, paragraph);
  }
  return root;
}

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
  const isPlain = PLAIN_TYPE.test(headers["content-type"]);
  const root = isPlain ? plainTextTree(source) : parseHtml(source);
  if (!root) return cannotRead("The page is nested too deeply to read.");
  const blocks = textBlocks(root);
  const text = blocks.map((block) => block.text).join("\n");
  const isJson = isPlain && /^\s*[[{]/.test(source);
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
  if (wall) return { ...cannotRead(wall.error), notice: wall.notice };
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
 * since its metadata may still serve, and a wall comes with its `notice`.
 */
export function readPage(response) {
  const { parsed, unreadable } = parsePage(response);
  return parsed ? vetPage(parsed) : { unreadable };
}
