import { decodeBody } from "../page/decode.js";

/** The JSON of a successful answer; undefined for any other answer. */
export function parseJson(response) {
  if (response.status > 299) return undefined;
  try {
    return JSON.parse(decodeBody(response));
  } catch {
    return undefined;
  }
}
