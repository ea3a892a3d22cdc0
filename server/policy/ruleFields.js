import { foldText } from "./text.js";

/** Bounds the time that fifty rules can spend on one 25 MB payload. */
const COMPARED_MAX_CHARS = 32_000;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** NaN, which no comparison holds for, unless `value` is plainly a number. */
export function toNumber(value) {
  const text = String(value).trim();
  return DECIMAL.test(text) ? Number(text) : NaN;
}

function valueAt(payload, field) {
  const [, ...steps] = field.split(/[.[\]]+/).filter(Boolean);
  return steps.reduce(
    (value, step) =>
      typeof value === "object" && value && Object.hasOwn(value, step)
        ? value[step]
        : null,
    payload,
  );
}

/** Reads one send's fields for its rules, each once. A missing one is empty. */
export function fieldReader(message, payload) {
  const known = new Map();
  return (field) => {
    let forms = known.get(field);
    if (!forms) {
      const value =
        (field.startsWith("payload.")
          ? valueAt(payload, field)
          : message[field]) ?? "";
      const whole =
        typeof value === "object" ? JSON.stringify(value) : String(value);
      const text = whole.slice(0, COMPARED_MAX_CHARS);
      forms = { text, folded: foldText(text) };
      known.set(field, forms);
    }
    return forms;
  };
}
