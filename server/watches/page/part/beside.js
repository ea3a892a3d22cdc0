import {
  elementAt,
  lineAt,
  lineage,
  linesOf,
  rangeOf,
  sizeOf,
  textIn,
  wrappersOf,
} from "./outline.js";
import { markupWords } from "./words.js";

const TILE_VALUE_MAX_CHARS = 24;
const VALUE_MAX_LINES = 100;
const OWN_LABEL = /^.{0,60}(?:\D:|: |[：=])/;
const TITLE_MARKUP = /^(?:b|strong|h[1-6]) |title|head(?:er|ing|line)|bold/;
const STARTS_SECTION = /^(?:section|article|aside|nav|footer)$/;

/** The rest of a label's line, else the figure of its tile, else what follows it. */
export function valueBeside(outline, label) {
  const line = lineAt(outline, label.end);
  const holder = elementAt(outline, label.end - 1);
  if (/[^\s:：]/.test(textIn(outline, { start: label.end, end: line.end }))) {
    const end =
      nextLabelStart(outline, holder, line) ?? runOnEnd(outline, holder, line);
    return [{ start: label.end, end }];
  }
  let box = holder;
  while (box.parent && sizeOf(rangeOf(outline, box)) <= sizeOf(label) + 1) {
    box = box.parent;
  }
  const { start, end } = rangeOf(outline, box);
  if (end <= line.end) {
    const figure = { start, end: label.start };
    const isTile =
      sizeOf(figure) <= TILE_VALUE_MAX_CHARS &&
      /\d/.test(textIn(outline, figure));
    return isTile ? [figure] : [];
  }
  const next = lineAt(outline, line.end + 1);
  const block = childAt(outline, box, next);
  const style = titleStyleOf(outline, line);
  // Outside a paragraph, "Status:" is more likely a field than a title.
  const isTitle = style === ":" ? box.name === "p" : style;
  const ends = [
    next.end,
    block ? rangeOf(outline, block).end : 0,
    isTitle ? captionedEnd(outline, box, line) : 0,
  ];
  return [{ start: next.start, end: Math.max(...ends) }];
}

/** A line that is styled as a title covers all up to the next of its kind. */
function captionedEnd(outline, box, caption) {
  const own = titleStyleOf(outline, caption);
  const isNextTitle = (style) => style === own || /^h\d/.test(style);
  return endOfLinesAfter(
    outline,
    box,
    caption,
    (line) =>
      STARTS_SECTION.test(childAt(outline, box, line)?.name) ||
      isNextTitle(titleStyleOf(outline, line)),
  );
}

/** Where a run of lines ends: with their box, or before the first that `stops` it. */
function endOfLinesAfter(outline, box, { index }, stops) {
  const lines = linesOf(outline).slice(index, index + 1 + VALUE_MAX_LINES);
  const beyond = lines
    .slice(1)
    .find((line) => line.end > rangeOf(outline, box).end || stops(line));
  return beyond ? beyond.start - 1 : lines.at(-1).end;
}

/** The tag, class word or colon that makes a whole line look like a title. */
function titleStyleOf(outline, line) {
  const style = wrappersOf(outline, line)
    .map((element) => `${element.name} ${markupWords(element)}`)
    .map((markup) => TITLE_MARKUP.exec(markup)?.[0].replace("strong", "b"))
    .find(Boolean);
  return style ?? (line.text.endsWith(":") ? ":" : "");
}

function childAt(outline, box, { start }) {
  let node = elementAt(outline, start);
  while (node && node.parent !== box) node = node.parent;
  return node;
}

/** In "<b>Gate:</b> 4 <b>Seat:</b> 9" the first value ends at the second label. */
function nextLabelStart(outline, holder, line) {
  for (let node = holder.next; node; node = node.next) {
    const range = outline.ranges.get(node);
    if (range?.start >= line.end) break;
    if (
      range &&
      node.name === holder.name &&
      textIn(outline, range).endsWith(":")
    ) {
      return range.start;
    }
  }
  return null;
}

/** A value goes on over the unlabelled lines of its paragraph, as an address does. */
function runOnEnd(outline, holder, line) {
  const paragraph = lineage(holder, 3).find(({ name }) => name === "p");
  if (!paragraph) return line.end;
  return endOfLinesAfter(outline, paragraph, line, ({ text }) =>
    OWN_LABEL.test(text),
  );
}
