import { REACHES } from "../enums.js";
import { PAGE_MAX_ITEMS } from "../limits.js";

export const text = { type: "string" };
export const flag = { type: "boolean" };
export const integer = { type: "integer" };
export const id = { type: "string", maxLength: 64 };
export const time = { type: "string", format: "date-time" };
export const noContent = { type: "null", description: "Done" };

export const oneOf = (values) => ({ type: "string", enum: values });
export const listOf = (items) => ({ type: "array", items });
export const orNull = (schema) => ({ ...schema, type: [schema.type, "null"] });

/** What a client sends. A misspelt field is refused rather than ignored. */
export const input = (properties, required = []) => ({
  type: "object",
  properties,
  required,
  additionalProperties: false,
});

/** What the server answers. Only the listed fields ever leave it. */
export const output = (properties) => ({ type: "object", properties });

export const reach = oneOf(REACHES);
export const idParams = input({ id: text }, ["id"]);

export const pageQuery = (filters = {}) =>
  input({
    limit: { ...integer, minimum: 1, maximum: PAGE_MAX_ITEMS, default: 50 },
    cursor: { ...text, maxLength: 100 },
    ...filters,
  });

export const pageOf = (item) =>
  output({ items: listOf(item), nextCursor: orNull(text) });

export const errorAnswer = {
  ...output({ error: output({ code: text, message: text, field: text }) }),
  description: "Refused",
};
