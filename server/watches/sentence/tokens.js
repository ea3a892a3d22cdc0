import { readAddress } from "./addresses.js";

// An apostrophe inside a word ("we're") neither opens nor closes a quotation.
const QUOTATION =
  /^(?:["“”„]([^"“”]*)["“”]|«([^»]*)»|»([^«]*)«|「([^」]*)」|`([^`]*)`|['‘’‚](.*?)['’‘](?![\p{L}\d]))/u;
const TAG =
  "(?:div|span|p|a|h[1-6]|ul|ol|li|table|tbody|tr|td|th|section|article|main|header|footer|nav|aside|button|strong|form)";
const QUALIFIER = String.raw`(?:[#.][a-z_][\w-]*|\[[a-z][^\]]*\]|:(?:nth|first|last)[a-z-]+(?:\([^)]*\))?)`;
const COMPOUND = `${TAG}?${QUALIFIER}+`;
const STEP = String.raw`(?:\.[\p{L}\w-]+|\[(?:-?\d+|\*|'[^']*'|"[^"]*")\])`;

/** Tried in this order at each position. */
const SHAPES = [
  ["word", /^[\w.+-]+@[\w-]+(?:\.[\w-]+)+|^(?:e\.g|i\.e|[ap]\.m)\b\.?/i],
  [
    "word",
    /^(?:and\/or|up\/down|[A-Z]\w*\.js|v\d+(?:\.\d+)+|[1-5](?:xx|XX))\b/,
  ],
  [
    "css",
    new RegExp(
      String.raw`^(?:${COMPOUND}|h[1-6]\b|${TAG}(?= ?> ?[a-z.#]))(?:(?: ?> ?| )${COMPOUND}| ?> ?${TAG}\b| (?:h[1-6]|li|td|tr|span|p)\b)*`,
      "i",
    ),
  ],
  [
    "path",
    new RegExp(String.raw`^(?:\$\.?|[\p{L}_][\p{L}\w-]*|\[\d+\])${STEP}+`, "u"),
  ],
  ["repo", /^(?=[\d-]*[a-z])[a-z\d][\w-]*(?:\/[\w.-]*\w)+/i],
  ["path", /^(?:[A-Za-z][A-Za-z\d]*_\w+|[a-z][a-z\d]+[A-Z][a-z]\w*)/],
  ["clock", /^\d\d?(?::\d\d(?: ?[ap]m)?| ?[ap]m)\b/i],
  [
    "number",
    /^[-−]?\p{Sc}?(?:\d{1,3}(?: \d{3}(?!\d))+|\.?\d+)(?:[.,'’]\d+)*(?:e\d+|-(?=\p{L}))?/u,
  ],
  ["word", /^[\p{L}_][\p{L}\p{M}\w]*(?:['’&-][\p{L}\p{M}\d]+)*/u],
  ["word", /^(?:[<>!=]==?|<>|[-=]>)/],
  ["pause", /^(?:[.,;:!?…()[\]{}|–—。，]|-(?![\p{L}]))/u],
  [
    "pause",
    /^[\p{Emoji_Presentation}\p{Emoji_Modifier}]|^.?\p{Variation_Selector}/u,
  ],
  ["word", /^./u],
];

/**
 * Splits a one-line sentence into `{role, text, start, end}`. Quotations and
 * addresses are single tokens, so the words inside them are never commands.
 */
export function tokenise(sentence) {
  const tokens = [];
  let start = 0;
  while (start < sentence.length) {
    const token = readToken(sentence.slice(start), sentence[start - 1] ?? " ");
    const end = start + token.text.length;
    // After a digit, a quotation mark without a partner stands for inches.
    const isStray =
      /^["“”]$/.test(token.text) && !/\d/.test(sentence[start - 1]);
    if (!isStray) tokens.push({ ...token, start, end });
    start = sentence[end] === " " ? end + 1 : end;
  }
  return tokens;
}

function readToken(rest, previous) {
  const followsWord = /[\p{L}\d.]/u.test(previous);
  if (followsWord && rest[0] === ".") return { role: "pause", text: "." };
  if (followsWord && /['’]/.test(rest[0]))
    return { role: "word", text: rest[0] };
  return readLink(rest) ?? readQuotation(rest) ?? readShape(rest);
}

function readLink(rest) {
  const wrapped = /^(?:<([^\s>]+)>|\[[^\]]*\]\((\S+)\)|\[([^\s\]]+)\])/.exec(
    rest,
  );
  const inner = wrapped && readAddress(wrapped.slice(1).join(""));
  const address = inner ?? readAddress(rest);
  if (!address) return null;
  const text = inner ? wrapped[0] : address.text;
  return {
    role: "address",
    text: text + (/^['’]s\b/i.exec(rest.slice(text.length))?.[0] ?? ""),
    address,
    otherwise: readShape(address.text).role,
  };
}

function readQuotation(rest) {
  const match = QUOTATION.exec(rest);
  if (!match) return null;
  const quoted = match.slice(1).join("").trim();
  const address = readAddress(quoted);
  return {
    role: "quote",
    text: match[0],
    quoted,
    address: address?.text === quoted ? address : null,
  };
}

function readShape(rest) {
  const [role, shape] = SHAPES.find(([, pattern]) => pattern.test(rest));
  return { role, text: shape.exec(rest)[0] };
}
