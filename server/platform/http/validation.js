import Ajv from "ajv";
import addFormats from "ajv-formats";
import { invalid } from "../errors.js";

const TYPE_NAMES = {
  string: "text",
  integer: "a whole number",
  number: "a number",
  boolean: "true or false",
  array: "a list",
  object: "a JSON object",
  null: "null",
};

const COMPLAINTS = {
  required: () => "is required",
  additionalProperties: () => "is not a known field",
  minProperties: () => "must not be empty",
  minLength: ({ params }) => (params.limit === 1 ? "must not be empty" : null),
  maxLength: ({ params }) => `must be at most ${params.limit} characters long`,
  maxItems: ({ params }) => `must have at most ${params.limit} entries`,
  minimum: ({ params }) => `must be at least ${params.limit}`,
  maximum: ({ params }) => `must be at most ${params.limit}`,
  enum: ({ params }) => `must be one of ${params.allowedValues.join(", ")}`,
  type: ({ params }) =>
    `must be ${[params.type]
      .flat()
      .map((type) => TYPE_NAMES[type])
      .join(" or ")}`,
  format: () => "must be a time with its zone, such as 2027-01-31T07:00:00Z",
  pattern: ({ parentSchema }) =>
    parentSchema.description && `must be ${parentSchema.description}`,
};

/** Query strings are all text and get converted; bodies must have the right types. */
export function createValidatorCompiler() {
  const [exact, converting] = [false, true].map((coerceTypes) =>
    addFormats(
      new Ajv({
        coerceTypes,
        useDefaults: true,
        verbose: true,
        allowUnionTypes: true,
      }),
    ),
  );
  return ({ schema, httpPart }) =>
    (httpPart === "body" ? exact : converting).compile(schema);
}

/** The first of Ajv's findings as a 422 that names the field. */
export function schemaRefusal([issue]) {
  const { missingProperty, additionalProperty } = issue.params;
  const field = [
    ...issue.instancePath.split("/"),
    missingProperty ?? additionalProperty,
  ]
    .filter(Boolean)
    .join(".")
    .replace(/\.(\d+)/g, "[$1]");
  const complaint = COMPLAINTS[issue.keyword]?.(issue) ?? issue.message;
  return invalid(`${field || "The body"} ${complaint}.`, field || undefined);
}
