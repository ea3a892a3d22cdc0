import { hash } from "node:crypto";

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
    // From the first markup that is not plainly well formed, all of the page counts.
    String.raw`<(?!/[\w:-]+\s*>)[a-z!?/][^]*`,
  ].join("|"),
  "gi",
);
const UNSEEN_TAG = /^<(?:link |meta (?:name|property)=|input type="hidden")/i;
const UNREAD_ATTRIBUTE =
  / (?:href|src|srcset|action|nonce|data-[\w-]+)="[^"]*"/g;

function readPartOf(markup, comment, rawTextTag, tag) {
  if (tag)
    return UNSEEN_TAG.test(tag) ? "<>" : tag.replace(UNREAD_ATTRIBUTE, "");
  return comment || /script|style/i.test(rawTextTag) ? "<>" : markup;
}

/**
 * Equal for answers that differ only in scripts, styles, comments, addresses
 * and tokens, as most do from one check to the next. It spares them a parse.
 */
export function fingerprintOf({ status, headers, body }) {
  const type = headers["content-type"];
  const source = body.toString("latin1");
  const read = /^text\/html/i.test(type)
    ? source.replace(MARKUP, readPartOf)
    : source;
  return hash("sha1", `${status} ${type} ${read}`, "base64");
}
