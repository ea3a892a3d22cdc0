import secureJson from "secure-json-parse";
import { invalid } from "../errors.js";

// PostgreSQL cannot hold this character, and nobody means to type it.
const ESCAPED_NUL = /(?<!\\)(?:\\\\)*\\u0000/;

/** Reads bodies as JSON whatever type they claim, and none as `{}`. */
export function acceptJsonBodies(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "*",
    { parseAs: "string" },
    async (request, text) => {
      if (ESCAPED_NUL.test(text))
        throw invalid("The body holds a NUL character.");
      try {
        return text ? secureJson.parse(text) : {};
      } catch {
        throw invalid("The body is not valid JSON.");
      }
    },
  );
  app.addHook("preValidation", async (request) => {
    if (request.url.includes("%00"))
      throw invalid("The address holds a NUL character.");
    request.body ??= {};
    // A script's unset variable gives `?sourceId=`, which filters nothing.
    for (const [name, value] of Object.entries(request.query))
      if (value === "") delete request.query[name];
  });
}
