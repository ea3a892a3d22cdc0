import { invalid } from "../../platform/errors.js";
import { JSON_MAX_CONTAINERS, JSON_MAX_DEPTH } from "../limits.js";

export function isObject(value) {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function refuseCostlyShape(text) {
  let opened = 0;
  let closed = 0;
  let inString = false;
  // Parsing stops at a colour code, each of which has a "[" that never closes.
  for (let at = 0; at < text.length && text[at] !== "\x1b"; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (inString) at += char === "\\" ? 1 : 0;
    else if (char === "}" || char === "]") closed++;
    else if (char === "{" || char === "[") opened++;

    if (opened - closed > JSON_MAX_DEPTH) {
      throw invalid(`The JSON is nested over ${JSON_MAX_DEPTH} levels deep.`);
    }
    if (opened > JSON_MAX_CONTAINERS) {
      throw invalid(
        `The JSON has over ${JSON_MAX_CONTAINERS} objects and lists.`,
      );
    }
  }
}

/** `{value}`, or `{problem}` for text that is not JSON. Past a limit it throws. */
export function parseJson(text) {
  refuseCostlyShape(text);
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    // The engine goes on to quote the input, which may hold a secret.
    return { problem: error.message.split(/, (?:\.{3})?"/, 1)[0] };
  }
}
