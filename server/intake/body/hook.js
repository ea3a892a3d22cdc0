import { parseForm, parseMultipart, startsLikeForm } from "./form.js";
import { isObject, parseJson } from "./json.js";
import { decodeText, isBinary, readContentType } from "./text.js";

const STARTS_LIKE_JSON = /^\s*[{[]/;
// In JSON, a quote after a letter always ends a string.
const LONG_INTEGER_FIELD = /"(?<=\w"):\s*(-?(?:9\d{15}|\d{17,40}))(?=\s*[,}])/g;

/** A 64-bit id is read as text, since a number would change its last digits. */
const payloadOf = (json) =>
  parseJson(json.replace(LONG_INTEGER_FIELD, '":"$1"')).value;

/** GitHub and Slack clients wrap their JSON in `payload`, Uptime Kuma in `data`. */
function unwrap(fields) {
  const wrapped = fields.payload ?? fields.data;
  if (!wrapped || Object.keys(fields).length > 1) return fields;
  const value = payloadOf(wrapped);
  return isObject(value) ? value : fields;
}

/** Whatever a service posted: parsed JSON, a form's fields, or else its text. */
export async function readHook(bytes, contentType) {
  const { format, charset } = readContentType(contentType);
  if (format === "multipart") {
    const { fields, files } = await parseMultipart(bytes, contentType);
    const texts = files.map(({ field, name, text }) => [field, text ?? name]);
    return unwrap({ ...Object.fromEntries(texts), ...fields });
  }
  const text = decodeText(bytes, charset);
  if (isBinary(text)) return `${bytes.length} bytes that are not text`;
  if (STARTS_LIKE_JSON.test(text)) return payloadOf(text) ?? text;
  if (format === "form" && startsLikeForm(text)) {
    return unwrap(parseForm(text, charset));
  }
  return text;
}
