import {
  BODY_MAX_CHARS,
  TITLE_MAX_CHARS,
} from "@webhook-inbox/contract/limits";
import { cutText, oneLine } from "../../policy/text.js";
import { BREAK, MORE } from "./diff.js";

const LISTED_CHANGES = 5;
const TITLE_SIDE_CHARS = 50;
const BODY_SIDE_CHARS = 250;

/** Each run of changed words, with the unchanged text on both sides. */
function changesIn(diff) {
  const changes = [];
  let [change, lead] = [null, ""];
  for (const { op, text } of diff) {
    if (op === "same") {
      const places = text.split(BREAK);
      if (change) change.trail = places[0];
      [change, lead] = [null, places.at(-1)];
    } else {
      if (!change)
        changes.push((change = { lead, removed: "", added: "", trail: "" }));
      change[op] += text;
    }
  }
  const worded = changes.filter(({ removed, added }) =>
    (removed + added).trim(),
  );
  return worded.length > 0 ? worded : changes;
}

function headline(change, sideChars) {
  const [removed, added] = [change.removed, change.added].map(oneLine);
  if (removed && added)
    return `${cutText(removed, sideChars)} → ${cutText(added, sideChars)}`;
  if (!removed && !added) return "Spacing changed";
  return `${added ? "Added" : "Removed"}: ${cutText(added || removed, 2 * sideChars)}`;
}

function paragraph(change) {
  const { lead, removed, added, trail } = change;
  const words = headline(change, BODY_SIDE_CHARS);
  if (!(lead + trail).trim()) return words;
  return `${words}\n“${oneLine(lead + cutText(added || removed, TITLE_SIDE_CHARS) + trail)}”`;
}

/** `{title, body}` for a word diff, leading with the changed words. */
export function changeMessage(diff) {
  const changes = changesIn(diff);
  const isCut = diff.at(-1).text.endsWith(MORE);
  const others = isCut
    ? " (and more)"
    : changes.length > 1
      ? ` (+${changes.length - 1} more)`
      : "";
  const paragraphs = changes.slice(0, LISTED_CHANGES).map(paragraph);
  if (isCut || changes.length > LISTED_CHANGES) paragraphs.push(MORE);
  return {
    title: cutText(
      headline(changes[0], TITLE_SIDE_CHARS) + others,
      TITLE_MAX_CHARS,
    ),
    body: cutText(paragraphs.join(BREAK), BODY_MAX_CHARS),
  };
}
