import {
  BODY_MAX_CHARS,
  LINK_MAX_CHARS,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import { invalid } from "../platform/errors.js";
import { parseWebUrl } from "../platform/webUrl.js";
import { cleanText, cutText, isVisible, oneLine } from "./text.js";

function webLink(text) {
  const link = parseWebUrl(text);
  if (!link || link.href.length > LINK_MAX_CHARS) return null;
  return link.href === `${text}/` ? text : link.href;
}

/**
 * The one shape that every sender's input takes. What is too long is cut, not
 * refused, because a cron job never reads its error; `warnings` says so.
 */
export function normaliseMessage(input) {
  const warnings = [];
  function fit(field, text, maxChars) {
    const fitted = cutText(text, maxChars);
    if (fitted !== text)
      warnings.push(`${field} was cut to ${maxChars} characters.`);
    return fitted;
  }

  const body = input.body ? cleanText(input.body) : "";
  const given = input.title ? cleanText(input.title) : "";
  const title = isVisible(given) ? given : body.split("\n").find(isVisible);
  if (!title) throw invalid("Give a title or a body.", "title");

  const link = input.url?.trim();
  const url = link ? webLink(link) : null;
  if (link && !url) {
    warnings.push(
      `url was dropped: it must be an http or https address of at most ${LINK_MAX_CHARS} characters.`,
    );
  }

  const event = input.event && oneLine(cleanText(input.event));
  const message = {
    title: fit("title", oneLine(title), TITLE_MAX_CHARS),
    body: fit("body", body, BODY_MAX_CHARS),
    url,
    critical: input.critical === true,
    event: event ? cutText(event, TITLE_MAX_CHARS) : null,
  };
  return { message, warnings };
}
