import { cutText } from "../../policy/text.js";
import { feedLinksOf } from "../feeds/links.js";
import { readPage } from "./document.js";
import { fingerprintOf } from "./fingerprint.js";
import { textOf } from "./lines.js";
import { lengthOf, ownBlocks, quoteNotice } from "./walls.js";

const TITLE_CHARS = 200;
const COLLAPSE = { fromChars: 3000, toChars: 300, toShare: 0.02 };

/**
 * A wall in words that no sign knows, or a frame whose content failed to load:
 * a long page became a few words, under another title or without its heading.
 */
function hasCollapsed(before, now) {
  if (!before || before.chars < COLLAPSE.fromChars) return false;
  if (now.title !== before.title) return now.chars <= COLLAPSE.toChars;
  return (
    before.hasHeading &&
    !now.hasHeading &&
    now.ownChars <= COLLAPSE.toShare * before.ownChars
  );
}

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
  const own = ownBlocks(page);
  const seen = {
    fingerprint,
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
