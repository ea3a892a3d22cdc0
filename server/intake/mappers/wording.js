import { BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";

/** Fills a card even when most of it is markup, and spares reworking megabytes. */
const TEXT_MAX_CHARS = 10 * BODY_MAX_CHARS;

const OUTCOMES = new Map([
  ["success", "succeeded"],
  ["failure", "failed"],
  ["error", "failed with an error"],
  ["errored", "failed with an error"],
  ["startup_failure", "failed to start"],
]);

/** Payloads leave out any field, so only text and numbers are ever printed. */
export const isPrintable = (value) =>
  typeof value === "number" || (typeof value === "string" && value !== "");

export const joined = (parts, separator) =>
  parts.filter(isPrintable).join(separator).slice(0, TEXT_MAX_CHARS);

export const words = (...parts) => joined(parts, " ");

export const prefixed = (prefix, value) =>
  isPrintable(value) ? `${prefix}${value}` : "";

/** "Label: value", "Label: one, two", or nothing when there is no value. */
export const labelled = (label, value) =>
  prefixed(`${label}: `, joined([value].flat(), ", "));

/** An identifier such as `review_requested` or `charge.dispute`, as words. */
export const spoken = (name) => words(name).replace(/[._]/g, " ");

export const capitalised = (text) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** How a run ended, or where it stands, worded to follow its name. */
export const outcomeOf = (status) => OUTCOMES.get(status) ?? spoken(status);

export const firstLine = (text) => words(text).trim().split("\n", 1)[0];

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export const eventName = (...parts) => joined(parts, ".");

/** The first of an object's named fields that can be printed. */
export const firstOf = (object, names) =>
  names.map((name) => object?.[name]).find(isPrintable);

export const distinct = (values) => [...new Set(values.filter(isPrintable))];
