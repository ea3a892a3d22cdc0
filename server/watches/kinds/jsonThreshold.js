import { TITLE_MAX_CHARS } from "@webhook-inbox/contract/limits";

import { cutText } from "../../policy/text.js";
import { fieldsAt, fieldsHolding, fieldsNamed } from "../json/fields.js";
import { parseJson } from "../json/parse.js";
import { readPage } from "../page/document.js";
import { findNumbers } from "../page/numbers.js";
import { mayMeanAnyNumber } from "../page/part/subject.js";
import {
  compareThreshold,
  describeThreshold,
  plainDecimal,
  thresholdWarnings,
} from "./threshold.js";

const VALUE_MAX_CHARS = 1000;
/** Room for a currency or a unit beside a number in a string: "12.50 EUR". */
const UNIT_MAX_CHARS = 5;

export const jsonThreshold = {
  version: 1,
  label: "JSON field",

  describe: (watch) =>
    `${watch.jsonPath ?? "The number"} ${describeThreshold(watch)}`,

  read(response, watch, baseline) {
    const { document, error } = parseJson(response);
    if (error) return { error };
    if (document === undefined)
      return readOtherThanJson(response, watch, baseline);
    // Once a name has found its field, no other field of that name stands in.
    const name = baseline?.state.path ?? watch.jsonPath;
    const fields = baseline
      ? fieldsAt(document, name)
      : findFields(document, watch);
    if (fields.length > 1) {
      const paths = fields.map(({ path }) => cutText(path, TITLE_MAX_CHARS));
      return unreadField(
        `Several fields fit: ${paths.join(", ")}. Name one.`,
        fields,
      );
    }
    const [field] = fields;
    const value = field ? valueOf(field.value, watch) : null;
    if (value === null) {
      const problem = field
        ? `${name} is ${shown(field.value)}, not ${isNumeric(watch) ? "a number" : "a single value"}.`
        : `The answer has no ${name ? `field ${name}` : "number"}.`;
      return unreadField(problem, usableFields(document, watch));
    }
    return {
      value,
      state: { path: field.path },
      excerpt: `${field.path}: ${shown(field.value)}`,
      warnings: thresholdWarnings(value, watch),
    };
  },

  compare: (baseline, reading, watch) =>
    compareThreshold(baseline, reading, watch, watch.jsonPath ?? "The number"),
};

function readOtherThanJson(response, watch, baseline) {
  const { unreadable } = readPage(response);
  if (unreadable) return unreadable;
  const isPage = /html/.test(response.headers["content-type"]);
  if (baseline || !isPage || /[$.[]/.test(watch.jsonPath)) {
    return { error: "The answer is not valid JSON." };
  }
  if (watch.text != null) {
    const direction = watch.operator === "ne" ? "disappears" : "appears";
    return {
      becomes: { kind: "page_text", direction, operator: null, jsonPath: null },
    };
  }
  const kind = isNumeric(watch) ? "number_threshold" : "page_part";
  return { becomes: { kind, selector: watch.jsonPath, jsonPath: null } };
}

function findFields(document, watch) {
  if (!watch.jsonPath) return usableFields(document, watch);
  const exact = fieldsAt(document, watch.jsonPath);
  const named =
    exact.length > 0 ? exact : fieldsNamed(document, watch.jsonPath);
  return named.length === 0 && mayMeanAnyNumber(watch.jsonPath)
    ? usableFields(document, watch)
    : named;
}

function usableFields(document, watch) {
  return fieldsHolding(document, (value) => valueOf(value, watch) !== null);
}

function unreadField(error, fields) {
  const candidates = fields.map(({ path, value }) => ({
    selector: path,
    label: path,
    text: shown(value),
  }));
  return { error, candidates };
}

function isNumeric({ text, operator, threshold }) {
  return text == null && (operator != null || threshold != null);
}

/** A field's value as the watch stores it, or null when it cannot be compared. */
function valueOf(value, watch) {
  if (Number.isFinite(value)) return plainDecimal(value);
  if (!isNumeric(watch)) {
    return value instanceof Object
      ? null
      : cutText(String(value), VALUE_MAX_CHARS);
  }
  if (typeof value !== "string") return null;
  const [number, another] = findNumbers(value);
  const isNumber =
    number &&
    !another &&
    value.trim().length - number.text.length <= UNIT_MAX_CHARS;
  return isNumber ? plainDecimal(number.value) : null;
}

function shown(value) {
  if (Array.isArray(value)) return "a list (add .length to count it)";
  return cutText(JSON.stringify(value), TITLE_MAX_CHARS);
}
