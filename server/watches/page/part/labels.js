import { valueBeside } from "./beside.js";
import {
  lineage,
  linesOf,
  oncePerOutline,
  rangeOf,
  sizeOf,
  textIn,
} from "./outline.js";
import { headingsOf } from "./sections.js";
import { addRow } from "./tables.js";
import { nameKey } from "./words.js";

const LABEL_MAX_CHARS = 100;
const LEADING_LABEL =
  /^([^:：=]{1,60}?)(?::(?!\/\/|\d\d)|(?<!\d):(?=\d)|：| ?= ?)/;
const CAPTIONS = new Set(["caption", "summary", "legend"]);
const CONTROLS = new Set(["a", "button", "option", "nav"]);
const WRAPPERS_MAX = 4;

/**
 * Everything on a page that may name a part, as `{text, key, start, end, form,
 * values()}`. `form` is "heading", "field" (a term, a row's first cell, a
 * caption, or words before a colon), "column" or "text" (any other short
 * text). `values()` gives the ranges that it names.
 */
export const labelsOf = oncePerOutline((outline) => {
  const labels = new Map();
  function add(range, form, values) {
    const size = sizeOf(range);
    if (size === 0 || size > LABEL_MAX_CHARS || labels.has(range.start)) return;
    const text = textIn(outline, range);
    const key = nameKey(text);
    const { start, end } = range;
    if (key) labels.set(start, { text, key, start, end, form, values });
  }

  for (const heading of headingsOf(outline)) {
    add(heading, "heading", () => [heading.body]);
  }
  for (const [element, range] of outline.ranges) {
    if (element.name === "tr") addRow(outline, element, add);
    if (element.name === "dt") {
      add(range, "field", () => definitionsOf(outline, element));
    }
    if (CAPTIONS.has(element.name)) {
      const { end } = rangeOf(outline, element.parent);
      add(range, "field", () => [{ start: range.end, end }]);
    }
  }
  for (const { text, start, end } of linesOf(outline)) {
    const lead = LEADING_LABEL.exec(text);
    if (!lead) continue;
    const label = { start, end: Math.min(end, start + lead[0].length) };
    add(label, "field", () => valueBeside(outline, label));
  }
  for (const { text, start, element } of outline.runs) {
    if (lineage(element, WRAPPERS_MAX).some(({ name }) => CONTROLS.has(name)))
      continue;
    const label = { start, end: start + text.length };
    const form = text.endsWith(":") ? "field" : "text";
    add(label, form, () => valueBeside(outline, label));
  }
  return [...labels.values()].sort((a, b) => a.start - b.start);
});

function definitionsOf(outline, term) {
  const definitions = [];
  for (let node = term.next; node && node.name !== "dt"; node = node.next) {
    if (outline.ranges.has(node)) definitions.push(rangeOf(outline, node));
  }
  return definitions;
}
