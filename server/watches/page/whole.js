import { cutText } from "../../policy/text.js";
import { feedLinksOf } from "../feeds/links.js";
import { readPage } from "./document.js";
import { fingerprintOf } from "./fingerprint.js";
import { quoteNotice } from "./walls.js";

const TITLE_CHARS = 200;
const COLLAPSE = { fromChars: 3000, toChars: 300 };

/** A wall in words that no sign knows: a long page became a few words under another title. */
const hasCollapsed = (before, now) =>
  before?.chars >= COLLAPSE.fromChars &&
  now.chars <= COLLAPSE.toChars &&
  now.title !== before.title;

function withFeedOffer(unreadable, shell) {
  const [feed] = shell ? feedLinksOf(shell) : [];
  return feed
    ? { error: `${unreadable.error} You can follow its feed instead: ${feed}` }
    : unreadable;
}

/**
 * For a kind that reads all of a page's text. Gives `{page, seen}`, where `seen`
 * belongs in the kind's state, or `{reading}` when there is no new text to read:
 * the baseline again, or a failure, which for a wall comes with its `notice`.
 */
export function readWholePage(response, baseline) {
  const before = baseline?.state.seen;
  const fingerprint = fingerprintOf(response);
  if (fingerprint === before?.fingerprint) return { reading: baseline };

  const { page, shell, unreadable, notice } = readPage(response);
  if (!page) return { reading: withFeedOffer(unreadable, shell), notice };
  const seen = {
    fingerprint,
    title: cutText(page.title, TITLE_CHARS),
    chars: page.text.length,
  };
  if (!hasCollapsed(before, seen)) return { page, seen };
  const error = `The site answered with an almost empty page. ${quoteNotice(page.text)}`;
  return { reading: { error }, notice: page.text };
}
