import { Response } from "undici";
import { invalid } from "../../platform/errors.js";
import { FORM_MAX_FIELDS } from "../limits.js";
import { decodeText, isBinary, readContentType } from "./text.js";

const FIRST_FIELD = /^[\w.%[\]-]{1,100}=/;
// An "&" that starts no field is the sender's own, as in "title=R&D is down".
const FIELD_BREAK = /&(?=[\w.%[\]-]{1,100}=)/;
const TYPED_LINK = /(?:^|\s)https?:\/\//;
const TYPED_MAX_CHARS = 100_000;
const STRAY_PERCENT = /%(?![\da-f]{2})/gi;

const tooManyFields = () =>
  invalid(`The form has more than ${FORM_MAX_FIELDS} fields.`);

export function startsLikeForm(text) {
  return FIRST_FIELD.test(text);
}

/** On bytes, because `replaceAll` takes seconds over millions of matches. */
function plusesToSpaces(value) {
  const [plus, space] = Buffer.from("+ ");
  return Buffer.from(value)
    .map((byte) => (byte === plus ? space : byte))
    .toString();
}

/**
 * `curl -d` encodes nothing. A raw link or space shows that a value was typed
 * by hand, so the link's escapes and the pluses of "C++ build" are kept.
 */
function decodeValue(value, charset) {
  if (TYPED_LINK.test(value)) return value;
  const spaced = value.includes(" ") ? value : plusesToSpaces(value);
  try {
    const mayBeTyped = spaced.length <= TYPED_MAX_CHARS;
    return decodeURIComponent(
      mayBeTyped ? spaced.replace(STRAY_PERCENT, "%25") : spaced,
    );
  } catch {
    // Not UTF-8: the declared charset's bytes, or no escape, as in "5%failed".
    if (!charset) return spaced;
    return decodeText(Buffer.from(unescape(spaced), "latin1"), charset);
  }
}

function endsInQuery(value) {
  const lastWord = value.slice(value.lastIndexOf(" ") + 1);
  return TYPED_LINK.test(lastWord) && lastWord.includes("?");
}

/**
 * The fields of a URL-encoded form. What follows a typed link with a query
 * belongs to the link, up to the next name for which `isOwnField` holds.
 */
export function parseForm(text, charset, isOwnField = () => true) {
  const pieces = text
    .trimEnd()
    .replace(/&$/, "")
    .split(FIELD_BREAK, FORM_MAX_FIELDS + 1);
  if (pieces.length > FORM_MAX_FIELDS) throw tooManyFields();

  const fields = [];
  let inLink = false;
  for (const piece of pieces) {
    const [name] = piece.split("=", 1);
    if (inLink && !isOwnField(name)) {
      fields.at(-1)[1] += `&${piece}`;
    } else {
      const value = piece.slice(name.length + 1);
      fields.push([name, value]);
      inLink = endsInQuery(value);
    }
  }
  return Object.fromEntries(
    fields.map((field) => field.map((part) => decodeValue(part, charset))),
  );
}

function refuseManyParts(bytes, contentType) {
  const delimiter = `--${/boundary="?([^";]+)/i.exec(contentType)?.[1]}\r\n`;
  let at = -1;
  for (let parts = 0; parts <= FORM_MAX_FIELDS; parts++) {
    at = bytes.indexOf(delimiter, at + 1);
    if (at === -1) return;
  }
  throw tooManyFields();
}

/** A multipart form's fields, and its files: `text` is null for a binary one. */
export async function parseMultipart(bytes, contentType) {
  refuseManyParts(bytes, contentType);
  const headers = { "content-type": contentType };
  const parts = await new Response(bytes, { headers }).formData().catch(() => {
    throw invalid(
      "The multipart form cannot be read. Let your HTTP client set Content-Type, so that it names the boundary.",
    );
  });

  const fields = [];
  const files = [];
  for (const [field, part] of parts) {
    if (typeof part === "string") {
      fields.push([field, part]);
    } else {
      const content = Buffer.from(await part.arrayBuffer());
      const text = decodeText(content, readContentType(part.type).charset);
      files.push({
        field,
        name: part.name,
        text: isBinary(text) ? null : text,
      });
    }
  }
  return { fields: Object.fromEntries(fields), files };
}
