import { Document, Element, Text } from "domhandler";
import { appendChild, findAll, textContent } from "domutils";
import { parseHtml } from "./parse.js";

const OPENING_CHARS = 1024;
const PLAIN_TYPE = /json|text\/(?:plain|csv|markdown)/i;
const HTML_OPENING = /^<(?:[^]*<)?(?:!doctype html|html|head|body)[\s>]/i;
const HTML_FRAGMENT = /^<(?:h1|h2|main|div|p|span|ul|table)[\s>]/i;
const HTML_ROOT = /^(?:html|head|body|meta|script|div|p)$/i;
const XML_OPENING = /^<(?:\?xml|rss|feed)[\s>]/;

function treeOfLines(lines) {
  const root = new Document([]);
  for (const line of lines) {
    const paragraph = new Element("p", {});
    appendChild(paragraph, new Text(line));
    appendChild(root, paragraph);
  }
  return root;
}

/** As HTML, an XML document would lose its titles, attributes and CDATA. */
function treeOfXml(source) {
  const root = parseHtml(source, { xmlMode: true });
  if (!root) return null;
  const elements = findAll(() => true, root.children);
  if (HTML_ROOT.test(elements[0]?.name)) return parseHtml(source);
  const lines = elements
    .flatMap(({ name, attribs, children }) => [
      ...Object.entries(attribs),
      [name, textContent(children.filter((child) => !child.attribs))],
    ])
    .filter(([name, text]) => text.trim() && !name.startsWith("xmlns"))
    .map(([name, text]) => `${name}: ${text}`);
  return treeOfLines(lines);
}

/**
 * A document as `{root, isJson}`; `root` is null for absurd nesting. Servers
 * often send a wrong content type or none, so the opening counts for more.
 */
export function treeOf(source, type = "") {
  const opening = source.slice(0, OPENING_CHARS).trimStart();
  if (XML_OPENING.test(opening)) return { root: treeOfXml(source) };
  const isHtml = HTML_OPENING.test(opening) || HTML_FRAGMENT.test(opening);
  if (!isHtml && /xml/i.test(type) && opening.startsWith("<"))
    return { root: treeOfXml(source) };
  if (isHtml || !PLAIN_TYPE.test(type)) return { root: parseHtml(source) };
  return {
    root: treeOfLines(source.split(/[\r\n]+/)),
    isJson: /^[[{]/.test(opening),
  };
}
