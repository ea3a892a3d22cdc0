import { rankedPricesOn } from "./price.js";

const REMEMBERED_MAX = 40;
const BESIDE_MAX_CHARS = 120;

/**
 * How often each other sum is shown, as `[value, count]`, the likeliest first.
 * A dearer one beside the price is left out: it takes over when a sale ends.
 */
export function bystandersOf(outline, price) {
  const counts = new Map();
  const regular = new Set();
  for (const { value, start } of rankedPricesOn(outline)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
    const isBeside = Math.abs(start - price.start) <= BESIDE_MAX_CHARS;
    if (isBeside && value > price.value) regular.add(value);
  }
  return [...counts]
    .filter(([value]) => value !== price.value && !regular.has(value))
    .slice(0, REMEMBERED_MAX);
}

/** Whether a sum was there all along, and only leads because the price is gone. */
export function wasBystander(outline, price, bystanders) {
  const before = new Map(bystanders).get(price.value) ?? 0;
  const shown = rankedPricesOn(outline).filter(
    ({ value }) => value === price.value,
  );
  return !price.declared && shown.length <= before;
}
