import { labelsOf } from "./labels.js";
import { EXACT_WAYS, locate } from "./locate.js";
import { idsOf, namesOf } from "./names.js";
import { byContext, contextOf, isSuccessor } from "./neighbours.js";
import { itemAt, wrappersOf } from "./outline.js";
import { headingOver } from "./sections.js";
import { nameKey, stemsOf } from "./words.js";

const NAME_MAX_CHARS = 200;

/**
 * Finds a watch's part: `{part, way, takeAnchors()}`, or `{rivals}` when there
 * is not exactly one. Where the selector no longer does it, the `anchors` of
 * the last reading are asked, and those that still find something must agree.
 */
export function trackPart(outline, selector, anchors) {
  const { parts, way, ways } = locate(outline, selector, anchors?.ways);
  const isCss = anchors?.isCss ?? (way === "css" || way === "tag");
  const isItself = (part) =>
    !anchors?.context || !isSuccessor(outline, part, anchors.context);
  const named = isCss ? parts : parts.filter(isItself);
  const part = agreed(named) ?? (anchors && refind(outline, anchors, isItself));
  if (!part) return { rivals: named };
  return {
    part,
    way,
    takeAnchors: () => ({
      isCss,
      ways,
      selectors: selectorsFor(outline, part, isCss ? null : selector),
      context: part.text ? contextOf(outline, part) : null,
    }),
  };
}

/** Pages often hold a part twice, for wide and for narrow screens. */
function agreed(parts) {
  return parts.every(({ text }) => text === parts[0].text)
    ? parts[0]
    : undefined;
}

function refind(outline, { selectors, context }, isItself) {
  const found = selectors
    .map((selector) => locate(outline, selector, EXACT_WAYS).parts)
    .filter((parts) => parts.length === 1 && parts[0].text)
    .flat()
    .filter(isItself);
  if (found.length > 0) return agreed(found);
  return context && byContext(outline, context);
}

/** Other selectors that find this part, and nothing else by any lookup. */
function selectorsFor(outline, part, name) {
  if (!part.text) return [];
  const selectors = [...namesFor(outline, part), ...idsFor(outline, part)];
  return selectors
    .filter((selector) => !name || shareAWord(selector, name))
    .filter((selector) => {
      const { parts, way, ways } = locate(outline, selector, EXACT_WAYS);
      return (
        parts.length === 1 &&
        parts[0].start === part.start &&
        parts[0].text === part.text &&
        (way === "css" || ways.length === EXACT_WAYS.length)
      );
    });
}

/** `#hours` stands for "Opening hours"; `#featured` passes from item to item. */
function shareAWord(selector, name) {
  const words = stemsOf(nameKey(name));
  const spaced = selector.replace(/([a-z])([A-Z])/g, "$1 $2");
  return stemsOf(nameKey(`${selector} ${spaced}`)).some((word) =>
    words.includes(word),
  );
}

function namesFor(outline, part) {
  const label = itemAt(labelsOf(outline), part.start - 1);
  const names = [
    label && belongsTo(outline, label, part) && label,
    headingOver(outline, part.start),
  ]
    .filter(Boolean)
    .flatMap((name) => namesOf(outline, name));
  return [...new Set(names)].filter((name) => name.length <= NAME_MAX_CHARS);
}

/** Plain text before a part labels it only if the two have a box to themselves. */
function belongsTo(outline, label, part) {
  const pair = { start: label.start, end: part.end };
  return label.form !== "text" || wrappersOf(outline, pair).length > 0;
}

function idsFor(outline, part) {
  // A number in an id is a position or was generated.
  return wrappersOf(outline, part)
    .flatMap(idsOf)
    .filter((id) => !/\d/.test(id));
}
