import { Validator } from "@cfworker/json-schema";
import { toNestErrors } from "@hookform/resolvers";
import { get } from "react-hook-form";

import { t } from "~/i18n";

const LIMITS = ["minLength", "maxLength", "minimum", "maximum"];
// Most telling first. Other keywords only repeat that a child failed.
const KEYWORDS = [
  "required",
  ...LIMITS,
  "format",
  "pattern",
  "minItems",
  "maxItems",
  "enum",
  "const",
  "type",
];

const steps = (pointer) => pointer.split("/").slice(1);

function fieldOf({ keyword, instanceLocation, error }) {
  // The validator names a missing property only in its sentence.
  const missing = keyword === "required" ? [error.split('"')[1]] : [];
  return [...steps(instanceLocation), ...missing].join(".");
}

function explain({ keyword, keywordLocation }, schema, value) {
  const limit = get(schema, steps(keywordLocation).join("."));
  if (String(value ?? "").trim() === "") return t("common.form.required");
  if (LIMITS.includes(keyword)) return t(`common.form.${keyword}`, { limit });
  return t(limit === "email" ? "common.form.email" : "common.form.invalid");
}

/**
 * A react-hook-form resolver for a route's JSON Schema. The validator
 * interprets the schema, since the web app's security policy forbids eval.
 */
export default function schemaResolver({
  schema,
  toBody = (values) => values,
  messages = {},
}) {
  return (values, _context, options) => {
    // As the server will see it: undefined fields are gone.
    const body = JSON.parse(JSON.stringify(toBody(values)));
    const { errors } = new Validator(schema, "7", false).validate(body);
    const byField = {};
    for (const keyword of KEYWORDS) {
      for (const problem of errors.filter((each) => each.keyword === keyword)) {
        const field = fieldOf(problem);
        byField[field] ??= {
          type: keyword,
          message:
            messages[field] ?? explain(problem, schema, get(body, field)),
        };
      }
    }
    return Object.keys(byField).length > 0
      ? { values: {}, errors: toNestErrors(byField, options) }
      : { values: body, errors: {} };
  };
}
