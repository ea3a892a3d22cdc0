import { decodeBody } from "../page/decode.js";

const MAX_DEPTH = 64;

/** `{document}` for a successful JSON answer, `{error}` if it is refused, else `{}`. */
export function parseJson(response) {
  if (response.status > 299) return {};
  const source = decodeBody(response);
  const error = nestingError(source);
  if (error) return { error };
  try {
    return { document: JSON.parse(source) };
  } catch {
    return {};
  }
}

/** Looks at the text, so that a million brackets are refused before any is parsed. */
export function nestingError(source) {
  if (!/^\s*[[{]/.test(source)) return null;
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < source.length; index += 1) {
    const mark = source[index];
    if (mark === "\\") index += 1;
    else if (mark === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (mark === "]" || mark === "}") depth -= 1;
    else if ((mark === "[" || mark === "{") && ++depth > MAX_DEPTH) {
      return `The JSON is nested more than ${MAX_DEPTH} levels deep.`;
    }
  }
  return null;
}
