import { labelsOf } from "./labels.js";
import { WITHIN, locate, partOf } from "./locate.js";
import {
  elementAt,
  holds,
  itemAt,
  lineAt,
  lineage,
  linesOf,
  oncePerOutline,
  rangeOf,
  sizeOf,
} from "./outline.js";
import { headingOver } from "./sections.js";

const PLAIN_NAME = /^[a-z][\w-]{0,60}$/i;
const NAME_MAX_CHARS = 200;
const WRAPPERS_MAX = 8;
const HOOKS_MAX = 3;
const CONTEXT_CHARS = 60;
/** How much longer than before a part may be when only its neighbours find it. */
const GROWTH_MAX = 3;

/**
 * Finds a watch's part: `{part, anchors}`, or `{rivals}` when there is not
 * exactly one. Where the selector no longer does it, the `anchors` of the last
 * reading are asked, and those that still find something must agree.
 */
export function trackPart(outline, selector, anchors) {
  const exactly = Boolean(anchors) && !anchors.loose;
  const { parts, loose } = locate(outline, selector, { exactly });
  const part = agreed(parts) ?? (anchors && refind(outline, anchors));
  if (!part) return { rivals: parts };
  return {
    part,
    anchors: {
      loose: anchors?.loose ?? loose,
      selectors: selectorsFor(outline, part),
      context: contextOf(outline, part),
    },
  };
}

/** Selectors that find this part and no other, the most readable first. */
function selectorsFor(outline, part) {
  if (!part.text) return [];
  return [...namesFor(outline, part), ...hooksFor(outline, part)].filter(
    (selector) => {
      const { parts } = locate(outline, selector, { exactly: true });
      return (
        parts.length === 1 &&
        parts[0].start === part.start &&
        parts[0].text === part.text
      );
    },
  );
}

/** A label as a person would say it. */
export function spoken(label) {
  return label.text.replace(/\s/g, " ").replace(/ ?[:：=¶#] ?$/, "");
}

/** A label's name on its own, then within its section. */
export function namesOf(outline, label) {
  const scope = headingOver(outline, label.start);
  const own = spoken(label);
  return scope ? [own, spoken(scope) + WITHIN + own] : [own];
}

/** Pages often hold a part twice, for wide and for narrow screens. */
function agreed(parts) {
  return parts.every(({ text }) => text === parts[0].text)
    ? parts[0]
    : undefined;
}

function refind(outline, { selectors, context }) {
  const found = selectors
    .map((selector) => locate(outline, selector, { exactly: true }).parts)
    .filter((parts) => parts.length === 1 && parts[0].text)
    .flat();
  if (found.length > 0) return agreed(found);
  return (
    context && (byOwnText(outline, context) ?? byNeighbours(outline, context))
  );
}

function namesFor(outline, part) {
  const label = itemAt(labelsOf(outline), part.start - 1);
  const heading = headingOver(outline, part.start);
  const names = [label, heading]
    .filter(Boolean)
    .flatMap((name) => namesOf(outline, name));
  return [...new Set(names)].filter((name) => name.length <= NAME_MAX_CHARS);
}

function hooksOf({ attribs }) {
  const usable = (name) => PLAIN_NAME.test(name ?? "");
  const { id, class: classes = "", "data-testid": testId } = attribs;
  return [
    ...(usable(id) ? [`#${id}`] : []),
    ...(usable(testId) ? [`[data-testid="${testId}"]`] : []),
    ...classes
      .split(/\s+/)
      .filter(usable)
      .map((name) => `.${name}`),
  ];
}

/** Maps each id, test id and class that only one element has to that element. */
export const uniqueHooksOf = oncePerOutline((outline) => {
  const owners = new Map();
  for (const element of outline.ranges.keys()) {
    for (const hook of hooksOf(element)) {
      owners.set(hook, owners.has(hook) ? null : element);
    }
  }
  return new Map([...owners].filter(([, element]) => element));
});

function hooksFor(outline, part) {
  return lineage(elementAt(outline, part.start), WRAPPERS_MAX)
    .filter((element) => {
      const range = rangeOf(outline, element);
      return holds(range, part) && holds(part, range);
    })
    .flatMap(hooksOf)
    .filter((hook) => uniqueHooksOf(outline).has(hook))
    .slice(0, HOOKS_MAX);
}

/** The text on both sides of a part, and its own where no other is like it. */
function contextOf(outline, part) {
  if (!part.text) return null;
  const { text } = outline;
  const from = lineAt(outline, part.start - 2)?.start ?? 0;
  const to = lineAt(outline, part.end + 1).end;
  const own = part.text.length <= 4 * CONTEXT_CHARS ? part.text : null;
  return {
    before: text
      .slice(Math.max(from, part.start - CONTEXT_CHARS), part.start)
      .toWellFormed(),
    after: text
      .slice(part.end, Math.min(to, part.end + CONTEXT_CHARS))
      .toWellFormed(),
    own: byOwnText(outline, { own }) ? own : null,
    size: sizeOf(part),
    tag: elementAt(outline, part.start).name ?? null,
  };
}

function byOwnText(outline, { own }) {
  const lines = linesOf(outline).filter((line) => line.text === own);
  return lines.length === 1 ? partOf(outline, lines) : undefined;
}

function byNeighbours(outline, { before, after, size, tag }) {
  const { text } = outline;
  const at = text.indexOf(before);
  if (!before || at < 0 || text.includes(before, at + 1)) return undefined;
  const start = at + before.length;
  const end = after ? text.indexOf(after, start) : text.length;
  const fits = end > start && end - start <= GROWTH_MAX * size + CONTEXT_CHARS;
  const isAlike = fits && elementAt(outline, start).name === tag;
  return isAlike ? partOf(outline, [{ start, end }]) : undefined;
}
