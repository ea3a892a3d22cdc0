import { STATUS_CODES } from "node:http";
import { Document, Element, Text } from "domhandler";
import { appendChild, findOne, textContent } from "domutils";
import { oneLine } from "../../policy/text.js";
import { decodeBody } from "./decode.js";
import { parseHtml } from "./parse.js";
import { textBlocks } from "./text.js";
import { findWall } from "./walls.js";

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

/**
 * Gives `{page}`, or `{unreadable}`: a reading (`{error}` or `{follow}`) for a
 * kind to return as it is. A page that needs scripts also comes as `shell`,
 * since its metadata may still serve.
 */
export function readPage(response) {
  const { status, url, headers } = response;
  if (status < 200 || status > 299) {
    const answer = `${status} ${STATUS_CODES[status] ?? ""}`.trim();
    return cannotRead(`The site answered ${answer}.`);
  }
  const source = decodeBody(response);
  if (source.slice(0, 1024).includes("\0")) {
    return cannotRead("This address is a file, not a page with text.");
  }
  const isPlain = /json|text\/plain/.test(headers["content-type"]);
  const root = isPlain ? plainTextTree(source) : parseHtml(source);
  if (!root) return cannotRead("The page is nested too deeply to read.");

  const first = (name) => findOne((node) => node.name === name, root.children);
  const blocks = textBlocks(root);
  const page = {
    url,
    root,
    blocks,
    text: blocks.map((block) => block.text).join("\n"),
    title: oneLine(textContent(first("title") ?? [])),
    lang: first("html")?.attribs.lang ?? null,
  };
  const wall = findWall(page);
  if (wall) return cannotRead(wall);
  if (blocks.length === 0) {
    return { ...cannotRead("The page needs scripts."), shell: page };
  }
  return { page };
}
