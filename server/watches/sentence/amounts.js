import { findNumbers } from "../page/numbers.js";
import { is, regroup, textOf } from "./terms.js";

const SMALL =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety";
const WORD_VALUES = new Map([
  ...SMALL.split(" ").map((word, index) => [word, index]),
  ...TENS.split(" ").map((word, index) => [word, 20 + 10 * index]),
]);
const SCALES = new Map([
  ["hundred", 1e2],
  ["thousand", 1e3],
  ["k", 1e3],
  ["grand", 1e3],
  ["million", 1e6],
  ["M", 1e6],
  ["billion", 1e9],
  ["bn", 1e9],
]);
const MINUS = ["minus", "negative"];

/**
 * Joins each number with its sign, scale and currency into one "number" term
 * with a `value`, which is null when the spelling could mean two numbers.
 */
export function groupAmounts(terms) {
  return regroup(terms, (index) => {
    let next = index;
    const take = (fits) => terms[next] && fits(terms[next]) && terms[next++];
    const minus = take(({ word }) => MINUS.includes(word));
    const symbol = take((term) => is(term, "currency"));
    const size = readDigits(terms.slice(next)) ?? readWords(terms.slice(next));
    if (!size) return null;
    next += size.length;
    if (!symbol) take((term) => is(term, "currency"));
    const run = terms.slice(index, next);
    return {
      role: "number",
      length: run.length,
      value: minus && size.value ? -size.value : size.value,
      isMoney:
        run.some((term) => is(term, "currency")) || /\p{Sc}/u.test(textOf(run)),
    };
  });
}

function readDigits([digits, suffix]) {
  if (!is(digits, "number")) return null;
  const scale = SCALES.get(suffix?.word) ?? SCALES.get(suffix?.text);
  const [number] = findNumbers(digits.text);
  // The sentence is English, so 1,234 is clear. 1.234 is not, except as a share.
  const isUnclear =
    !number ||
    /\d/.test(digits.text.slice(number.end)) ||
    (number.ambiguous &&
      digits.text.includes(".") &&
      !scale &&
      suffix?.word !== "%");
  return {
    length: scale ? 2 : 1,
    value: isUnclear
      ? null
      : Number((number.value * (scale ?? 1)).toPrecision(15)),
  };
}

function readWords(terms) {
  let [total, group, length] = [0, 0, 0];
  for (const [index, { word }] of terms.entries()) {
    const values = word.split("-").map((part) => WORD_VALUES.get(part));
    const scale = index > 0 && SCALES.get(word);
    if (!values.includes(undefined)) group += values.reduce((a, b) => a + b);
    else if (scale === 100) group *= scale;
    else if (scale) [total, group] = [total + group * scale, 0];
    else if (index === 0 && word === "a" && SCALES.has(terms[1]?.word))
      group = 1;
    else if (word === "and" && SCALES.has(terms[index - 1]?.word)) continue;
    else break;
    length = index + 1;
  }
  return length > 0 ? { length, value: total + group } : null;
}
