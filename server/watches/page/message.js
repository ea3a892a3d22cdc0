import { TITLE_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { cutText, oneLine } from "../../policy/text.js";

/** `{title, body}` for a word diff, leading with the changed words. */
export function changeMessage(diff) {
  const side = (...ops) =>
    oneLine(
      diff.map(({ op, text }) => (ops.includes(op) ? text : " ")).join(""),
    );
  return {
    title: cutText(`${side("removed")} → ${side("added")}`, TITLE_MAX_CHARS),
    body: `${side("same", "removed")} → ${side("same", "added")}`,
  };
}
