import { textIn } from "./outline.js";

const UNIT_AFTER = /^ ?([a-z]{1,7})(?!\p{L})/iu;
const UNIT_MAX_CHARS = 9;
const JOINT = /^,? ?(?:and )?$/;

// Pages move to a larger unit as these grow. Nothing says what a lone "m" is.
const UNITS = [
  { measure: "time", size: 1, names: /^ms$/ },
  { measure: "time", size: 1000, names: /^(?:s|secs?|seconds?)$/ },
  { measure: "time", size: 60_000, names: /^min(?:ute)?s?$/ },
  { measure: "time", size: 3_600_000, names: /^(?:h|hrs?|hours?)$/ },
  { measure: "time", size: 86_400_000, names: /^days?$/ },
  { measure: "time", size: 604_800_000, names: /^weeks?$/ },
  { measure: "data", size: 1, names: /^kb$/ },
  { measure: "data", size: 1e3, names: /^mb$/ },
  { measure: "data", size: 1e6, names: /^gb$/ },
  { measure: "data", size: 1e9, names: /^tb$/ },
];

/** Gives amounts of time or data their `unit`, and makes one of "1 h 10 min". */
export function withUnits(outline, amounts) {
  const joined = [];
  for (const amount of amounts) {
    const previous = joined.at(-1);
    const follows =
      previous?.unit &&
      JOINT.test(textIn(outline, { start: previous.end, end: amount.start }));
    const own = withUnit(outline, amount, follows);
    if (follows && isFinerThan(own.unit, previous.unit)) {
      own.value += valueIn(own.unit, joined.pop());
      own.start = previous.start;
    }
    joined.push(own.unit ? { ...own, text: textIn(outline, own) } : own);
  }
  return joined;
}

/** An amount's value in `unit`, or as written where the two do not compare. */
export function valueIn(unit, amount) {
  if (!unit || unit.measure !== amount.unit?.measure) return amount.value;
  const value = (amount.value * amount.unit.size) / unit.size;
  return Number(value.toPrecision(12));
}

function isFinerThan(unit, other) {
  return unit?.measure === other.measure && unit.size < other.size;
}

function withUnit(outline, amount, followsUnit) {
  const after = outline.text.slice(amount.end, amount.end + UNIT_MAX_CHARS);
  const [written = "", word = ""] = UNIT_AFTER.exec(after) ?? [];
  const name = word === "m" && followsUnit ? "min" : word.toLowerCase();
  const { measure, size } = UNITS.find(({ names }) => names.test(name)) ?? {};
  if (!measure) return amount;
  return {
    ...amount,
    end: amount.end + written.length,
    unit: { measure, size },
  };
}
