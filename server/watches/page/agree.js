import { compareTexts } from "./compare.js";

/** The text that two reads both support, or null. */
export function agreedText(before, first, second, watch) {
  return compareTexts(first, second, watch).changed ? null : second;
}
