import { createHash } from "node:crypto";
import {
  BODY_MAX_CHARS,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import {
  cleanText,
  cutText,
  foldText,
  isVisible,
  oneLine,
} from "../../policy/text.js";
import { capitalised, joined, words } from "./wording.js";

const WHAT_MAX_CHARS = 60;
const PLACE_MIN_CHARS = 30;
const FINGERPRINT_CHARS = 6;

const tidy = (part) => oneLine(cleanText(words(part).slice(0, BODY_MAX_CHARS)));

const titleOf = (what, subject, place) =>
  words(joined([what, subject], ": "), place && `(${place})`);

/**
 * Fits a title by cutting its subject and place, never its outcome. Cards merge
 * by title, so a fingerprint stands in for what was cut.
 */
function shortTitleOf(what, subject, place) {
  const hash = createHash("sha256").update(
    foldText(titleOf(what, subject, place)),
  );
  const mark = ` [${hash.digest("hex").slice(0, FINGERPRINT_CHARS)}]`;
  const shortWhat = cutText(what, WHAT_MAX_CHARS);
  const room = TITLE_MAX_CHARS - `${shortWhat}:  ()${mark}`.length;
  const shortPlace = cutText(
    place,
    Math.max(PLACE_MIN_CHARS, room - subject.length),
  );
  return (
    titleOf(
      shortWhat,
      cutText(subject, room - [...shortPlace].length),
      shortPlace,
    ) + mark
  );
}

const isWebLink = (link) =>
  typeof link === "string" && /^https?:\/\/./i.test(link);

/**
 * A mapper's description as a message titled "What: subject (place)", or null
 * when it found nothing in the payload to tell.
 */
export function composeCard({ lines = [], links = [], event, ...parts }) {
  const what = capitalised(tidy(parts.what));
  const subject = tidy(parts.subject);
  if (!isVisible(what + subject)) return null;
  const place = parts.place === parts.subject ? "" : tidy(parts.place);
  const whole = titleOf(what, subject, place);
  const title =
    whole.length > TITLE_MAX_CHARS ? shortTitleOf(what, subject, place) : whole;
  const body = joined([!title.includes(subject) && subject, ...lines], "\n");
  if (!subject && !place && !body) return null;
  return {
    title,
    body,
    url: links.find(isWebLink),
    event: tidy(event),
  };
}
