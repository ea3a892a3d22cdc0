const SPACE = String.raw`\t\n\f\r `;
const NAME = `[^${SPACE}/>=]+(?=[${SPACE}/>=])`;
const VALUE = `"[^"]*"|'[^']*'|[^${SPACE}>"'][^${SPACE}>]*(?=[${SPACE}>])`;
const ATTRIBUTES = `(?=[${SPACE}/>])(?:[${SPACE}]*${NAME}(?: ?= ?(?:${VALUE}))?){0,100}[${SPACE}]*`;
const RAW_TEXT_TAGS = "script|style|title|textarea|xmp";
const MARKUP = new RegExp(
  [
    "(<!(?=--)[^]*?-->)",
    `<(${RAW_TEXT_TAGS})${ATTRIBUTES}>[^]*?</\\2(?=[${SPACE}>])[^>]*>`,
    `(<(?!(?:${RAW_TEXT_TAGS})${ATTRIBUTES}>)[a-z][\\w:-]*${ATTRIBUTES}/?>)`,
    String.raw`<(?:!doctype|\?xml|!\[(?:end)?if)[^>]*>`,
    // From the first markup that is not plainly well formed, all of the page stays.
    String.raw`<(?!/[\w:-]+\s*>)[a-z!?/][^]*`,
  ].join("|"),
  "gi",
);
const INDENTATION = new RegExp(`\n[${SPACE}]+`, "g");
const UNSEEN_TAG =
  /^<(?:link |img |meta (?:name|property)=|input type="hidden")/i;
// Every attribute that a page's text, regions, walls or charset depend on.
const READ_NAMES =
  "class|id|style|role|aria-label|hidden|open|type|value|charset|content|http-equiv";
const UNREAD_ATTRIBUTE = new RegExp(
  `("[^"]*"|'[^']*')| (?!(?:${READ_NAMES})=)[a-z][a-z\\d:-]*="[^"]*"(?=[${SPACE}>]|/>)`,
  "g",
);
// Keeps apart the text on its two sides.
const NOTHING = "<?>";

function readPartOf(markup, comment, rawTextTag, tag) {
  if (tag)
    return UNSEEN_TAG.test(tag) ? NOTHING : tag.replace(UNREAD_ATTRIBUTE, "$1");
  if (/script/i.test(rawTextTag)) return "<script></script>";
  return comment || /style/i.test(rawTextTag) ? NOTHING : markup;
}

/**
 * An answer with the same text, but without the code, comments, addresses and
 * tokens that are most of its bytes and most of what differs between checks.
 */
export function leanAnswer(response) {
  if (!/^text\/html/i.test(response.headers["content-type"])) return response;
  const lean = response.body
    .toString("latin1")
    .replace(MARKUP, readPartOf)
    .replace(INDENTATION, "\n");
  return { ...response, body: Buffer.from(lean, "latin1") };
}
