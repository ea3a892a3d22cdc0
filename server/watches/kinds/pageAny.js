import { hash } from "node:crypto";
import {
  BODY_MAX_CHARS,
  COMPARED_LINES_MAX,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { cutText } from "../../policy/text.js";
import { isFeed } from "../feeds/source.js";
import { agreedText } from "../page/agree.js";
import { compareTexts } from "../page/compare.js";
import { markedLines } from "../page/content.js";
import { contentOf, splitLines, textOf } from "../page/lines.js";
import { changeMessage } from "../page/message.js";
import { readWholePage } from "../page/whole.js";

const EXCERPT_CHARS = 600;
const NAME_CHARS = 60;
const VERSIONS_KEPT = 8;
const FLAPPING = { visits: 3, withinMs: 60 * MINUTE_MS };
const grouped = new Intl.NumberFormat("en");

function readingOf(text, { seen, at }, baseline) {
  const content = textOf(contentOf(splitLines(text)));
  const id = hash("sha1", content, "base64");
  const earlier = baseline?.state.versions ?? [];
  const versions =
    earlier.at(-1)?.id === id
      ? earlier
      : [...earlier, { id, at }].slice(-VERSIONS_KEPT);
  const excerpt = cutText(content, EXCERPT_CHARS);
  const name = cutText(seen.title || excerpt.split("\n")[0], NAME_CHARS);
  return {
    value: `${name} (${grouped.format(content.length)} characters)`,
    state: { text, seen, at, versions },
    excerpt,
  };
}

function isFlapping({ versions, at: now }) {
  const visits = versions.filter(
    ({ id, at }) => id === versions.at(-1).id && now - at <= FLAPPING.withinMs,
  );
  return visits.length >= FLAPPING.visits;
}

function messageOf(diff, { state }, { targetUrl, everyChange }) {
  const { title, body } = changeMessage(diff);
  const { host } = new URL(targetUrl);
  // Under one title, further switches merge into one card and none is lost.
  const switching = cutText(
    `${host} keeps switching between versions`,
    TITLE_MAX_CHARS,
  );
  return {
    title: isFlapping(state) && !everyChange ? switching : title,
    body: cutText(`${body}\n\n${state.seen.title || host}`, BODY_MAX_CHARS),
    url: targetUrl,
  };
}

export const pageAny = {
  version: 1,
  label: "Any change on a page",
  confirms: true,

  describe: ({ everyChange }) =>
    everyChange
      ? "Any visible text changes"
      : "Anything in the page’s content changes",

  read(response, watch, baseline) {
    if (!baseline && isFeed(response)) return { becomes: { kind: "feed" } };
    const { page, seen, reading } = readWholePage(response, baseline);
    if (reading) return reading;
    const lines = markedLines(page);
    if (lines.length > COMPARED_LINES_MAX) {
      return {
        error: `The page has more than ${grouped.format(COMPARED_LINES_MAX)} lines. Watch one part or a text on it instead.`,
      };
    }
    return readingOf(lines.join("\n"), { seen, at: response.at }, baseline);
  },

  agree(baseline, first, second, watch) {
    const texts = [baseline, first, second].map(({ state }) => state.text);
    const text = agreedText(...texts, watch);
    if (text === second.state.text) return second;
    if (text === null) return null;
    // No answer had exactly this text, so none may skip its parse.
    const seen = { ...second.state.seen, prints: null };
    return readingOf(text, { ...second.state, seen }, baseline);
  },

  compare(baseline, reading, watch) {
    const result = compareTexts(baseline.state.text, reading.state.text, watch);
    return {
      ...result,
      message: result.changed ? messageOf(result.diff, reading, watch) : null,
    };
  },
};
