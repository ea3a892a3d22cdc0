import { cutText, oneLine } from "../../../policy/text.js";
import { parseJson } from "../../json/parse.js";
import { readPage } from "../document.js";
import { STATUS_PAGE } from "../walls.js";
import { SelectorTooSlow } from "./css.js";
import { lineAt, outlinePage, textIn } from "./outline.js";
import { subjectOf } from "./subject.js";

const EXCERPT_SIDE_CHARS = 80;
const EXCERPT_MAX_CHARS = 600;
const QUOTED_MAX_CHARS = 80;

/**
 * A kind's reading of a response, by way of its outline. JSON is handed to the kind
 * that reads fields. A page that needs scripts is still tried, since its
 * metadata may hold a price or the stock, and so is an outage for a watched status.
 */
export function readOutline(response, watch, baseline, read) {
  if (!baseline && parseJson(response).document instanceof Object) {
    return {
      becomes: {
        kind: "json_threshold",
        jsonPath: watch.selector,
        selector: null,
      },
    };
  }
  const { page, shell, outage, unreadable } = readPage(response);
  try {
    if (page) return read(outlinePage(page), watch, baseline);
    const standIn =
      (subjectOf(watch.selector ?? "price") && shell) ||
      (STATUS_PAGE.test(watch.selector) && outage);
    const reading = standIn && read(outlinePage(standIn), watch, baseline);
    return reading && !reading.error ? reading : unreadable;
  } catch (error) {
    if (!(error instanceof SelectorTooSlow)) throw error;
    return {
      error:
        "This selector takes too long on this page. Use an id, a class or a heading.",
    };
  }
}

/** What the page is about, for a notification to name. */
export function aboutOf({ page }) {
  return cutText(page.title, QUOTED_MAX_CHARS) || new URL(page.url).host;
}

/** What was found, with the rest of its line. */
export function excerptOf(outline, { text, start, end }) {
  if (start === undefined) return `${text} (from the page’s product data)`;
  if (start === end) return text;
  const around = {
    start: Math.max(lineAt(outline, start).start, start - EXCERPT_SIDE_CHARS),
    end: Math.min(lineAt(outline, end).end, end + EXCERPT_SIDE_CHARS),
  };
  const excerpt = text && !text.includes("\n") ? textIn(outline, around) : text;
  return cutText(excerpt, EXCERPT_MAX_CHARS).toWellFormed();
}

/** The error for something that the last check found and this one does not. */
export function goneError(what, rivals, baseline) {
  const fate =
    rivals.length > 1
      ? "now matches several places on the page"
      : "is no longer on the page";
  const last = oneLine(cutText(baseline.value, QUOTED_MAX_CHARS));
  return { error: `${what} ${fate}. It last read “${last}”.` };
}

export function ambiguityWarnings({ ambiguous, text, value }) {
  // Between comma and three digits, a thousand is all but certain.
  if (!ambiguous || !/\d\.\d/.test(text)) return [];
  return [
    `Nothing on the page says how “${text}” is meant. It is read as ${value}.`,
  ];
}
