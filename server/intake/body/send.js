import { invalid } from "../../platform/errors.js";
import {
  FIELD_NAMES,
  TEXT_NAMES,
  describeType,
  isFieldName,
  pickFields,
} from "./fields.js";
import { parseForm, parseMultipart, startsLikeForm } from "./form.js";
import { isObject, parseJson } from "./json.js";
import { decodeText, isBinary, readContentType } from "./text.js";

// Also what is left of JSON when a shell has eaten its quotes: '{title:Done}'.
const MEANT_AS_JSON = new RegExp(
  String.raw`^\s*'?\{\s*(?:\\?"|\}\s*$|'?(?:${FIELD_NAMES.join("|")})'?\s*:)`,
  "i",
);
const HAS_TEXT_KEY = new RegExp(
  String.raw`\b(?:${TEXT_NAMES.join("|")})\\?["']?\s*:`,
  "i",
);
const NAMES_TEXT_FIELD = new RegExp(`(?:^|&)(?:${TEXT_NAMES.join("|")})=`, "i");
const ONLY_OTHER_FIELDS = /^(?:url|critical)=\S*$/i;

/** What is declared plain text stays so, unless it names a title or a body. */
function isSendJson(text, format) {
  return (
    format === "json" ||
    (MEANT_AS_JSON.test(text) && (format !== "text" || HAS_TEXT_KEY.test(text)))
  );
}

function isSendForm(text) {
  return (
    startsLikeForm(text) &&
    (NAMES_TEXT_FIELD.test(text) || ONLY_OTHER_FIELDS.test(text))
  );
}

/** A structured log: one JSON object on each line. */
function isJsonLines(text) {
  const [first, second] = text.trim().split("\n", 2);
  return second !== undefined && !parseJson(first).problem;
}

function readJsonFields(text, declared) {
  const { value, problem } = parseJson(text);
  if (isObject(value)) return value;
  if (!problem) {
    throw invalid(
      `The JSON must be an object such as {"title": "Build done"}, not ${describeType(value)}.`,
    );
  }
  if (!declared && isJsonLines(text)) return null;
  throw invalid(
    `The JSON cannot be read: ${problem}. Check its quotes, or send plain text.`,
  );
}

/** Goes by the text itself, because curl calls whatever it is given a form. */
function readNamedFields(text, { format, charset }) {
  if (text.trim() === "") return null;
  if (isSendJson(text, format)) {
    return readJsonFields(text, format === "json");
  }
  if (format === "form" && isSendForm(text)) {
    return parseForm(text, charset, isFieldName);
  }
  return null;
}

function withMoreBody(fields, texts) {
  const body = [fields.body, ...texts].filter(Boolean).join("\n\n");
  return { ...fields, body };
}

async function readMultipartSend(bytes, contentType, query) {
  const { fields: payload, files } = await parseMultipart(bytes, contentType);
  const attached = [];
  const warnings = [];
  for (const { field, name, text } of files) {
    if (text === null) warnings.push(`${name} is not text and was left out.`);
    else if (isFieldName(field) && !payload[field]) payload[field] = text;
    else attached.push(text);
  }
  const fields = withMoreBody(pickFields(payload, query), attached);
  if (warnings.length > 0 && !fields.title && !fields.body) throw notText();
  return { fields, payload, warnings };
}

function notText() {
  return invalid("The body is not text. Files cannot be attached.", "body");
}

/**
 * Reads a request to /send as `{fields, payload, warnings}`. `payload` is all
 * that the sender named, or null for plain text. Only multipart is asynchronous.
 */
export function readSend(bytes, contentType, query) {
  const type = readContentType(contentType);
  if (type.format === "multipart") {
    return readMultipartSend(bytes, contentType, query);
  }
  const text = decodeText(bytes, type.charset);
  if (isBinary(text)) throw notText();
  const payload = readNamedFields(text, type);
  const fields = payload
    ? pickFields(payload, query)
    : withMoreBody(pickFields({}, query), [text]);
  return { fields, payload, warnings: [] };
}
