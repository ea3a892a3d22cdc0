import { foldText } from "./text.js";

/** Bounds the time that fifty rules can spend on one 25 MB payload. */
const COMPARED_MAX_CHARS = 32_000;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const PATH_STEP = /(?:\\.|[^.[\]\\])+/gs;

/** NaN, which no comparison holds for, unless `value` is plainly a number. */
export function toNumber(value) {
  const text = String(value).trim();
  return DECIMAL.test(text) ? Number(text) : NaN;
}

const PLAIN_FORMS = {
  // Phone keyboards curl the quotes that scripts send straight.
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  // What lowercasing leaves different between two cases of one word.
  ς: "σ",
  ß: "ss",
  "i\u0307": "i",
};
const OTHER_FORM = new RegExp(Object.keys(PLAIN_FORMS).join("|"), "g");

export function foldForRules(text) {
  return foldText(text).replace(OTHER_FORM, (form) => PLAIN_FORMS[form]);
}

export const isPayloadField = (field) => field.startsWith("payload.");

/** The field that names `key` inside the field `parent`. */
export function childField(parent, key) {
  return `${parent}.${key.replace(/[.[\]\\]/g, "\\$&")}`;
}

function payloadReader(field) {
  const [, ...steps] = field
    .match(PATH_STEP)
    .map((step) => step.replace(/\\(.)/gs, "$1"));
  const inside = (value, step) =>
    typeof value === "object" && value && Object.hasOwn(value, step)
      ? value[step]
      : null;
  return ({ payload }) => steps.reduce(inside, payload);
}

/** JSON that is exact as far as rules compare it, without writing the rest. */
function startOfJson(whole) {
  let room = COMPARED_MAX_CHARS;
  return JSON.stringify(whole, (key, value) => {
    if (room <= 0) return undefined;
    const isText = typeof value === "string";
    const start = isText || Array.isArray(value) ? value.slice(0, room) : value;
    room -= 1 + (isText ? start.length : 0);
    return start;
  });
}

/** A function from a send to one field's forms. A missing field is empty. */
export function fieldReader(field) {
  const read = isPayloadField(field)
    ? payloadReader(field)
    : ({ message }) => message[field];
  return (send) => {
    const value = read(send) ?? "";
    const whole =
      typeof value === "object" ? startOfJson(value) : String(value);
    const text = whole.slice(0, COMPARED_MAX_CHARS);
    return { value, text, folded: foldForRules(text), matched: null };
  };
}
