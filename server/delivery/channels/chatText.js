import { cutText } from "../../policy/text.js";
import { digestText, headline } from "./digestText.js";

const ZERO_WIDTH_SPACE = "\u200b";
const LINK = /(https?:\/\/[^\s<>[\]]+)/;
// An @ after a letter or digit is part of an email address, and calls nobody.
const MENTION_SIGN = /(?<![\p{L}\p{N}])@/gu;
const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

function mapParts(text, ofWords, ofLink) {
  return text
    .split(LINK)
    .map((part, index) => (index % 2 ? ofLink(part) : ofWords(part)))
    .join("");
}

/** Entities are enough for Slack. Mattermost also acts on @name and [text](link). */
export function escapeForSlack(text) {
  return mapParts(
    text,
    (words) =>
      words
        .replace(MENTION_SIGN, `@${ZERO_WIDTH_SPACE}`)
        .replace(/\](?=[(:])/g, `]${ZERO_WIDTH_SPACE}`),
    (link) => link.replace(MENTION_SIGN, "%40"),
  ).replace(/[&<>]/g, (sign) => ENTITIES[sign]);
}

/** Only Markdown: the request itself turns Discord's mentions off. */
export function escapeForDiscord(text) {
  return mapParts(
    text,
    (words) => words.replace(/[\\*_~|`[\]<]|^[#>-]/gm, "\\$&"),
    (link) => link,
  );
}

/** Cuts before escaping, so that no escape is cut in half. */
function fitted(text, maxChars, escape) {
  for (let chars = maxChars; chars > 1;) {
    const escaped = escape(cutText(text, chars));
    if (escaped.length <= maxChars) return escaped;
    chars = Math.floor(
      (Math.min(chars, text.length) * maxChars) / escaped.length,
    );
  }
  return "";
}

/** A card or digest as one chat message of at most `maxChars`. */
export function chatText(content, maxChars, escape) {
  if (content.type === "digest") {
    const room = maxChars - content.title.length - 1;
    return `${content.title}\n${digestText(content, room, { escape })}`;
  }
  const head = escape(`${content.sourceName}: ${headline(content)}`);
  const link = escape(content.url ?? "");
  // A cut link would lead somewhere else, so a very long one is left out.
  const tail = link.length <= maxChars / 2 ? link : "";
  const body = fitted(
    content.body,
    maxChars - head.length - tail.length - 2,
    escape,
  );
  return [head, body, tail].filter(Boolean).join("\n");
}
