import { hash } from "node:crypto";
import { cutText } from "../../policy/text.js";
import { feedLinksOf } from "../feeds/links.js";
import { parsePage, vetPage } from "./document.js";
import { leanAnswer } from "./lean.js";
import { textOf } from "./lines.js";
import { lengthOf, ownBlocks, quoteNotice } from "./walls.js";

const TITLE_CHARS = 200;
const COLLAPSE = { fromChars: 3000, toChars: 300 };

/**
 * A wall in words that no sign knows, or a frame whose content failed to load:
 * a long page became a few words, under another title or without its heading.
 */
function hasCollapsed(before, now) {
  const shrank = (size) =>
    before?.[size] >= COLLAPSE.fromChars && now[size] <= COLLAPSE.toChars;
  if (now.title !== before?.title) return shrank("chars");
  return before.hasHeading && !now.hasHeading && shrank("ownChars");
}

const digest = (data) => hash("sha1", data, "base64");

function withFeedOffer({ error }, response) {
  const [feed] = feedLinksOf(parsePage(response).parsed);
  return {
    error: feed ? `${error} You can follow its feed instead: ${feed}` : error,
  };
}

function readNewText(parsed, response, prints, before) {
  const { page, shell, unreadable, notice } = vetPage(parsed);
  if (shell) return { reading: withFeedOffer(unreadable, response) };
  if (!page) return { reading: unreadable, notice };
  const own = ownBlocks(page);
  const seen = {
    prints,
    title: cutText(page.title, TITLE_CHARS),
    chars: page.text.length,
    ownChars: lengthOf(own),
    hasHeading: own.some(({ element }) => element.name === "h1"),
  };
  if (!hasCollapsed(before, seen)) return { page, seen };
  const words = textOf(own) || page.text;
  const error = `The site answered with an almost empty page. ${quoteNotice(words)}`;
  return { reading: { error }, notice: words };
}

/**
 * For a kind that reads all of a page's text. Gives `{page, seen}`, where `seen`
 * belongs in the kind's state, or `{reading}` when there is no new text to read:
 * the baseline again, or a failure, which for a wall comes with its `notice`.
 * It stops as soon as the markup, or else the text, proves to be the baseline's.
 */
export function readWholePage(response, baseline) {
  const before = baseline?.state.seen;
  const lean = leanAnswer(response);
  const markup = `${lean.status} ${lean.headers["content-type"]} ${digest(lean.body)}`;
  if (markup === before?.prints?.markup) return { reading: baseline };

  const { parsed, unreadable } = parsePage(lean);
  if (!parsed) return { reading: unreadable };
  const prints = { markup, text: digest(parsed.text) };
  if (prints.text !== before?.prints?.text)
    return readNewText(parsed, response, prints, before);
  const state = { ...baseline.state, seen: { ...before, prints } };
  return { reading: { ...baseline, state } };
}
