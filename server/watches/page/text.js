import { foldText } from "../../policy/text.js";
import { isHidden } from "./hidden.js";

const BLOCK_TAGS = new Set(
  `address article aside blockquote body br button caption center dd details
  dialog dir div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6
  header hgroup hr legend li main menu nav ol optgroup option p pre search
  section select summary table tbody td text textarea tfoot th thead tr ul`.split(
    /\s+/,
  ),
);
const BUTTON_INPUT = /^(?:submit|button|reset)$/i;
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- finding them is the point
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;
const NOT_SPACE = /\S/;
const NOT_SEPARATOR = /[^\s|·•,/›»>-]/;
// Two figures in neighbouring tags, such as a date and a count, are not one.
const FIGURE_END = /^[\d/:-]\d\d$/;
const FIGURE_START = /^\d(?:[.,]\d|\d\d|\d?[kKM]|\d? \p{Ll}{4})/u;

function tidy(text) {
  return text
    .trim()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(UNTIDY_SPACE, " ")
    .trim();
}

function linkTexts(links, whole) {
  const texts = links.length > 1 ? links.map(tidy).filter(Boolean) : [];
  return texts.length > 1 ? texts : [whole];
}

/**
 * The visible text under a node as `[{text, element, links}]`: one block for
 * each paragraph, heading, cell or line, with the nearest element that holds
 * it. `links` has the text of each link when the block has no other words.
 * `joint` goes wherever an inline tag divides the text.
 */
export function textBlocks(root, joint = "") {
  const blocks = [];
  let pending = "";
  let lastPiece = "";
  let links = [];
  let hasOwnWords = false;

  function endBlock(element) {
    if (!pending) return;
    const text = tidy(pending);
    if (text) {
      blocks.push({
        text,
        element,
        links: hasOwnWords ? null : linkTexts(links, text),
      });
    }
    [pending, links, hasOwnWords] = ["", [], false];
  }

  function write(data, holder, inLink) {
    if (holder.name === "pre" && data.includes("\n")) {
      for (const [index, line] of data.split("\n").entries()) {
        if (index > 0) endBlock(holder);
        write(line, holder, inLink);
      }
    } else if (pending || NOT_SPACE.test(data)) {
      if (FIGURE_START.test(data) && FIGURE_END.test(lastPiece.slice(-3)))
        pending += " ";
      pending += data + joint;
      lastPiece = data;
      if (inLink) links.push((links.pop() ?? "") + data);
      else hasOwnWords ||= NOT_SEPARATOR.test(data);
    }
  }

  function visit(node, holder, inLink) {
    if (node.type === "text") write(node.data, holder, inLink);
    if (!node.attribs || isHidden(node)) return;
    const isButton =
      node.name === "input" && BUTTON_INPUT.test(node.attribs.type);
    const isBlock = isButton || BLOCK_TAGS.has(node.name);
    const opensLink = node.name === "a" && !inLink;
    if (isBlock) endBlock(holder);
    if (isButton) write(node.attribs.value ?? "", node, inLink);
    if (opensLink) links.push("");
    for (const child of node.children) {
      visit(child, isBlock ? node : holder, inLink || opensLink);
    }
    if (isBlock) endBlock(node);
  }

  for (const node of root.type === "root" ? root.children : [root]) {
    visit(node, root, false);
  }
  endBlock(root);
  return blocks;
}

/** The visible text under a node, on one line. */
export function visibleText(node) {
  return textBlocks(node)
    .map((block) => block.text)
    .join(" ");
}

/** Like foldText, and the styles of quotes and dashes don't count either. */
export function foldPageText(text) {
  return foldText(text.replace(INVISIBLE_CHARACTERS, "").replace(/´/g, "'"))
    .replace(/[‘’‚‛ʼ`′‹›]/g, "'")
    .replace(/[“”„‟]|« ?| ?»/g, '"')
    .replace(/[‐-―−]/g, "-");
}
