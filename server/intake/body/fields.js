import { invalid } from "../../platform/errors.js";

const BODY_NAMES = ["body", "message", "text"];
export const TEXT_NAMES = ["title", ...BODY_NAMES];
export const FIELD_NAMES = [...TEXT_NAMES, "url", "critical"];

const YES = new Set(["true", "1", "yes", "on"]);
const NO = new Set(["false", "0", "no", "off", ""]);

export function isFieldName(name) {
  return FIELD_NAMES.includes(name.toLowerCase());
}

export function describeType(value) {
  if (value === null) return "null";
  if (Array.isArray(value)) return "a list";
  return typeof value === "object" ? "an object" : `a ${typeof value}`;
}

function asText(value, name) {
  if (typeof value === "string") return value;
  throw invalid(`"${name}" must be text, not ${describeType(value)}.`, name);
}

function asFlag(value, name) {
  const word = typeof value !== "object" && String(value).trim().toLowerCase();
  if (YES.has(word) || NO.has(word)) return YES.has(word);
  throw invalid(`"${name}" must be true or false.`, name);
}

function knownOf(fields) {
  const known = {};
  for (const [name, value] of Object.entries(fields))
    if (value !== null && isFieldName(name)) known[name.toLowerCase()] = value;
  return known;
}

/**
 * `{title, body, url, critical}` from what a sender named, in any letter case.
 * The query fills in what `fields` leaves out; other names are ignored.
 */
export function pickFields(fields, query = {}) {
  const known = { ...knownOf(query), ...knownOf(fields) };
  const textOf = (name) => asText(known[name] ?? "", name);
  return {
    title: textOf("title"),
    body: textOf(BODY_NAMES.find(textOf) ?? "body"),
    url: textOf("url"),
    critical: asFlag(known.critical ?? false, "critical"),
  };
}
