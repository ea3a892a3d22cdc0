import { foldText } from "../../policy/text.js";
import { isHidden } from "./hidden.js";

const BLOCK_TAGS = new Set(
  `address article aside blockquote body br button caption center dd details
  dialog dir div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6
  header hgroup hr legend li main menu nav ol optgroup option p pre search
  section select summary table tbody td textarea tfoot th thead tr ul`.split(
    /\s+/,
  ),
);
const BUTTON_INPUT = /^(?:submit|button|reset)$/i;
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- finding them is the point
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;

function tidy(text) {
  return text
    .trim()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(UNTIDY_SPACE, " ")
    .trim();
}

/**
 * The visible text under a node as `[{text, element}]`: one block for each
 * paragraph, heading, cell or line, with the nearest element that holds it.
 */
export function textBlocks(root) {
  const blocks = [];
  let pending = "";

  function endBlock(element) {
    const text = pending && tidy(pending);
    if (text) blocks.push({ text, element });
    pending = "";
  }

  function visit(node, holder) {
    if (node.type === "text") pending += node.data;
    if (!node.attribs || isHidden(node)) return;
    const isButton =
      node.name === "input" && BUTTON_INPUT.test(node.attribs.type);
    const isBlock = isButton || BLOCK_TAGS.has(node.name);
    if (isBlock) endBlock(holder);
    if (isButton) pending = node.attribs.value ?? "";
    for (const child of node.children) visit(child, isBlock ? node : holder);
    if (isBlock) endBlock(node);
  }

  for (const node of root.type === "root" ? root.children : [root]) {
    visit(node, root);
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
