import { COUNTER_RULES } from "./counters.js";
import { TIME_RULES } from "./times.js";
import { TOKEN_RULES } from "./tokens.js";

const CONTEXT_CHARS = 40;
const LABEL_MAX_CHARS = 30;
const VALUE_MAX_CHARS = 60;

// A rule's pattern captures the span that is noise, or finds the label that its
// `spanAfter` reads on from. `applies` may veto a span by its context.
const RULES = [...TOKEN_RULES, ...TIME_RULES, ...COUNTER_RULES].map((rule) => ({
  ...rule,
  pattern: new RegExp(rule.pattern, "dgi"),
}));
const WORD_RULES = RULES.filter((rule) => rule.needsNoDigit);

const captureOf = ({ indices: [, [start, end]] }) => ({ start, end });

function spansIn(line, above) {
  const spans = [];
  const rules = /\d/.test(line) ? RULES : WORD_RULES;
  for (const { pattern, spanAfter, reason, applies } of rules) {
    for (let match; (match = pattern.exec(line));) {
      const { start, end } =
        (spanAfter ? spanAfter(line, pattern.lastIndex) : captureOf(match)) ??
        {};
      if (!end) continue;
      const span = line.slice(start, end);
      const lead = line.slice(Math.max(0, start - CONTEXT_CHARS), start);
      const around = lead + line.slice(start, end + CONTEXT_CHARS);
      if (!applies || applies({ span, lead, around, line, above })) {
        spans.push({ start, end, reason });
      }
    }
  }
  let covered = 0;
  return spans
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => start >= covered && (covered = end));
}

/** Markup often puts a label and its value on two lines. */
function labelledSpans(line, above, twoAbove) {
  const isLabel =
    above.length <= LABEL_MAX_CHARS &&
    !/\d/.test(above) &&
    // Between two numbers, only a colon tells which one the label names.
    (above.endsWith(":") || !/^[\d., ]+$/.test(twoAbove));
  if (!isLabel || line.length > VALUE_MAX_CHARS || !/\d/.test(line)) return [];
  const label = `${above.replace(/ ?:$/, "")}: `;
  return spansIn(label + line, above)
    .filter(
      ({ start, end }) => start === label.length && end - start === line.length,
    )
    .map(({ reason }) => ({ start: 0, end: line.length, reason }));
}

/** The stretches of a line that change by themselves, as `[{start, end, reason}]`. */
export function noiseSpans(line, above = "", twoAbove = "") {
  const spans = spansIn(line, above.slice(-CONTEXT_CHARS));
  return spans.length > 0 || !above
    ? spans
    : labelledSpans(line, above, twoAbove);
}
