import { BODY_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { RE2JS, RE2Set } from "re2js";
import { cutText, normaliseText } from "./text.js";

/** For the states that one source's patterns remember between sends. */
const CACHE_MAX_BYTES = 2 * 1024 * 1024;

/** What a pattern costs for each character it reads. Throws if it is not valid. */
export function patternSize(pattern) {
  return RE2JS.compile(pattern.normalize()).programSize();
}

/**
 * The patterns on one of a source's `fieldCount` fields. They run together, so
 * the text is read once however many there are.
 */
export function createPatternSet(fieldCount) {
  const set = new RE2Set(
    RE2Set.UNANCHORED,
    RE2JS.CASE_INSENSITIVE,
    CACHE_MAX_BYTES / fieldCount,
  );
  return {
    /** Gives the pattern's number. */
    add: (pattern) => set.add(pattern.normalize()),
    /** Gives the numbers of the patterns that `text` matches. */
    match: (text) => set.match(normaliseText(cutText(text, BODY_MAX_CHARS))),
  };
}
