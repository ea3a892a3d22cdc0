import { BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";

/** Past a body's length even in two-unit characters, so that the cut is marked. */
const ENOUGH_CHARS = 2 * BODY_MAX_CHARS + 2;

/** A copy of the start of `payload` that prints to at least a full body. */
function beginningOf(payload) {
  let charsLeft = ENOUGH_CHARS;
  function copy(value) {
    charsLeft -= typeof value === "string" ? value.length + 1 : 1;
    if (typeof value === "string") return value.slice(0, ENOUGH_CHARS);
    if (typeof value !== "object" || value === null) return value;
    const isList = Array.isArray(value);
    const kept = isList ? [] : Object.create(null);
    for (const key of isList ? value.keys() : Object.keys(value)) {
      if (charsLeft <= 0) break;
      kept[copy(key)] = copy(value[key]);
    }
    return kept;
  }
  return copy(payload);
}

export function genericCard(payload, sourceName) {
  const beginning = beginningOf(payload);
  return {
    title: `Webhook from ${sourceName}`,
    body:
      typeof beginning === "string"
        ? beginning
        : JSON.stringify(beginning, null, 2),
  };
}
