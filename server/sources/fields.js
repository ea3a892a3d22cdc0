import { MESSAGE_FIELDS } from "@webhook-inbox/contract/enums";
import { RULE_FIELD_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { childField } from "../policy/ruleFields.js";
import { recentSends } from "./activity.js";

const FIELDS_MAX = 300;
const EXAMPLES_MAX = 5;
const EXAMPLE_MAX_CHARS = 60;

const isObject = (value) => typeof value === "object" && value !== null;

/** A list of objects is offered by its first; any other list as a whole. */
function* leavesOf(value, field, depth) {
  if (field.length > RULE_FIELD_MAX_CHARS) return;
  const isList = Array.isArray(value);
  if (!isObject(isList ? value[0] : value)) {
    if (depth > 0) yield { field, depth, values: isList ? value : [value] };
    return;
  }
  for (const key of isList ? ["0"] : Object.keys(value).filter(Boolean))
    yield* leavesOf(value[key], childField(field, key), depth + 1);
}

function* fieldsOf({ message, payload }) {
  for (const field of MESSAGE_FIELDS)
    yield { field, depth: 0, values: [message[field]] };
  const repeats = MESSAGE_FIELDS.filter(
    (field) => payload?.[field] === message[field],
  ).map((field) => childField("payload", field));
  for (const leaf of leavesOf(payload, "payload", 0)) {
    if (!repeats.includes(leaf.field)) yield leaf;
  }
}

function commonest(counts) {
  return [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, EXAMPLES_MAX);
}

/** What a rule could test in a source's latest sends, outermost and commonest first. */
export async function listFields(services, sourceId) {
  const found = new Map();
  for (const { send } of await recentSends(services, sourceId)) {
    for (const { field, depth, values } of fieldsOf(send)) {
      if (!found.has(field))
        found.set(field, { field, depth, sends: 0, counts: new Map() });
      const seen = found.get(field);
      seen.sends += 1;
      for (const value of values.slice(0, EXAMPLES_MAX)) {
        const example = isObject(value) ? "" : String(value ?? "");
        if (example && example.length <= EXAMPLE_MAX_CHARS)
          seen.counts.set(example, (seen.counts.get(example) ?? 0) + 1);
      }
    }
  }
  const items = [...found.values()]
    .sort((a, b) => a.depth - b.depth || b.sends - a.sends)
    .slice(0, FIELDS_MAX)
    .map(({ field, counts }) => ({ field, examples: commonest(counts) }));
  return { items, nextCursor: null };
}
