import { COUNTER_RULES } from "./counters.js";
import { TIME_RULES } from "./times.js";
import { TOKEN_RULES, isBareToken } from "./tokens.js";

const CONTEXT_CHARS = 40;
const LABEL_MAX_CHARS = 30;
const VALUE_MAX_CHARS = 60;

// A rule's pattern captures the span that is noise, or finds the label that its
// `spanAfter` reads on from. `applies` may veto a span by its context. A rule is
// tried only on lines that have what it `needs`: a digit, unless it says otherwise.
const RULES = [...TOKEN_RULES, ...TIME_RULES, ...COUNTER_RULES].map((rule) => ({
  ...rule,
  pattern: new RegExp(rule.pattern, "dgi"),
}));

const captureOf = ({ indices: [, [start, end]] }) => ({ start, end });

function spansIn(line) {
  const spans = [];
  const hasDigit = /\d/.test(line);
  for (const { needs, pattern, spanAfter, reason, applies } of RULES) {
    if (!(needs ? needs.test(line) : hasDigit)) continue;
    for (let match; (match = pattern.exec(line));) {
      const { start, end } =
        (spanAfter ? spanAfter(line, pattern.lastIndex) : captureOf(match)) ??
        {};
      if (!end) continue;
      const span = line.slice(start, end);
      const lead = line.slice(Math.max(0, start - CONTEXT_CHARS), start);
      const around = lead + line.slice(start, end + CONTEXT_CHARS);
      if (!applies || applies({ span, lead, around, line })) {
        spans.push({ start, end, reason });
      }
    }
  }
  let covered = 0;
  return spans
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => start >= covered && (covered = end));
}

const isLabel = (text) =>
  text && text.length <= LABEL_MAX_CHARS && !/\d/.test(text);
const isNumber = (text) => /^\d[\d., ]*[km]?$/i.test(text);

/**
 * Markup often puts a value and its label on two lines. A label between two
 * numbers may name either, so it counts only with a colon.
 */
function labelsAround(textAt) {
  const [above, below] = [textAt(-1), textAt(1)];
  if (above.endsWith(":")) return [above.slice(0, -1).trim()].filter(isLabel);
  return [
    !isNumber(textAt(-2)) && above,
    isNumber(textAt(0)) && !isNumber(textAt(2)) && below,
  ].filter(isLabel);
}

/**
 * Gives `spansAt(lines, index)`: the stretches of that line that change by
 * themselves, as `[{start, end, reason}]`. It reads each wording only once.
 */
export function spanFinder() {
  const known = new Map();
  function spansOf(text) {
    if (!known.has(text)) known.set(text, spansIn(text));
    return known.get(text);
  }

  return (lines, index) => {
    const { text } = lines[index];
    const spans = spansOf(text);
    if (spans.length > 0 || !/\d/.test(text)) return spans;
    // A heading below opens something else.
    const textAt = (step) =>
      step > 0 && lines[index + step]?.isHeading
        ? ""
        : (lines[index + step]?.text ?? "");
    const whole = ({ reason }) => ({ start: 0, end: text.length, reason });
    if (isBareToken(text, textAt(-1).slice(-CONTEXT_CHARS)))
      return [whole({ reason: "Token" })];
    if (text.length > VALUE_MAX_CHARS) return spans;
    return labelsAround(textAt)
      .flatMap((label) => spansOf(`${label}: ${text}`))
      .filter(({ start, end }) => end - start === text.length)
      .slice(0, 1)
      .map(whole);
  };
}
