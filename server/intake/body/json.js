import { invalid } from "../../platform/errors.js";
import {
  JSON_MAX_CONTAINERS,
  JSON_MAX_DEPTH,
  JSON_OBJECT_MAX_FIELDS,
} from "../limits.js";

export function isObject(value) {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function refusePast(limit, count, what) {
  if (count > limit) throw invalid(`The JSON has over ${limit} ${what}.`);
}

function refuseCostlyShape(text) {
  const outerFields = [];
  let fields = 0;
  let containers = 0;
  let inString = false;
  // Parsing stops at a colour code, each of which has a "[" that never closes.
  for (let at = 0; at < text.length && text[at] !== "\x1b"; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (inString) at += char === "\\" ? 1 : 0;
    else if (char === ":")
      refusePast(JSON_OBJECT_MAX_FIELDS, ++fields, "fields in one object");
    else if (char === "{" || char === "[") {
      refusePast(JSON_MAX_DEPTH, outerFields.push(fields), "levels of nesting");
      refusePast(JSON_MAX_CONTAINERS, ++containers, "objects and lists");
      fields = 0;
    } else if (char === "}" || char === "]") {
      fields = outerFields.pop();
      // It also stops after the first value, such as the "[INFO]" of a log.
      if (outerFields.length === 0) return;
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
