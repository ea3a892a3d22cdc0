import {
  elementAt,
  itemAt,
  lineage,
  oncePerOutline,
  rangeOf,
  sizeOf,
  textIn,
} from "./outline.js";
import { markupWords } from "./words.js";

const HEADING_BAR = /\b(?:header|hgroup|heading|head|title)\b/;
const BAR_EXTRA_MAX_CHARS = 80;
const CONTROL_MAX_CHARS = 12;

function levelOf({ name, attribs }) {
  if (attribs.role === "heading") return Number(attribs["aria-level"]) || 2;
  return /^h[1-6]$/.test(name) ? Number(name[1]) : 0;
}

/** The page's headings in order, each with the `body` that it introduces. */
export const headingsOf = oncePerOutline((outline) => {
  const headings = [];
  const open = [];
  function close(position, shouldClose) {
    while (open.length > 0 && shouldClose(open.at(-1))) {
      const { body } = open.pop();
      body.end = Math.max(body.start, Math.min(body.end, position));
    }
  }
  for (const [element, range] of outline.ranges) {
    if (element.name === "footer") {
      close(range.start, ({ box }) => box === element.parent);
    }
    const level = levelOf(element);
    if (!level || sizeOf(range) === 0) continue;
    close(
      range.start,
      (last) => last.level >= level || last.body.end <= range.start,
    );
    const box = boxOf(outline, element);
    const heading = {
      ...range,
      element,
      level,
      box,
      text: textIn(outline, range),
      body: { start: range.end, end: rangeOf(outline, box).end },
      parent: open.at(-1),
    };
    headings.push(heading);
    open.push(heading);
  }
  return headings;
});

/** The heading of the innermost section around a position. */
export function headingOver(outline, position) {
  let heading = itemAt(headingsOf(outline), position);
  while (heading && (position < heading.end || position >= heading.body.end)) {
    heading = heading.parent;
  }
  return heading;
}

/** The nearest ancestor that holds more after a heading than its own trimmings. */
function boxOf(outline, heading) {
  const { end } = rangeOf(outline, heading);
  let box = heading.parent;
  for (; box.attribs; box = box.parent) {
    const extra = rangeOf(outline, box).end - end;
    const isBar =
      extra <= BAR_EXTRA_MAX_CHARS &&
      HEADING_BAR.test(`${box.name} ${markupWords(box)}`);
    const isControl =
      extra <= CONTROL_MAX_CHARS &&
      box.name !== "section" &&
      lineage(elementAt(outline, end + Math.ceil(extra / 2)), 2).some(
        ({ name }) => name === "a" || name === "button",
      );
    if (extra > 0 && !isBar && !isControl) break;
  }
  return box;
}
