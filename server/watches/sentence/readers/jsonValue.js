import { nameIn, subjectOf, trim, wordsAfter } from "../phrases.js";
import { find, is, textOf } from "../terms.js";
import { isJson } from "./numberName.js";

const EQUATING = "be equal unequal not to say show respond";
const PREDICATE = `${EQUATING} change helper filler target`;

/** `status is no longer "ok"`, `maintenance.enabled becomes true`. */
export function readJsonValue(clause) {
  const { cues, terms } = clause;
  const verb = find(cues, `${EQUATING} change`);
  const isLiteral = cues.some(({ word }) => /^(?:true|false|null)$/.test(word));
  if (!verb || !(isLiteral || isJson(clause))) return null;
  const jsonPath = nameIn(subjectOf(terms, verb));
  const rest = terms.slice(terms.indexOf(verb));
  const predicate = rest.slice(
    0,
    Math.max(
      0,
      rest.findIndex((term) => !is(term, PREDICATE)),
    ),
  );
  if (!jsonPath || !find(predicate, EQUATING)) return null;

  const value = trim(wordsAfter(terms, predicate.at(-1)), "filler or");
  const isExact = find(cues, "path field quote") || isLiteral;
  const isName = isExact || /^(?:status|state)$/i.test(jsonPath);
  const isOneValue =
    value.length === 1 && !is(value[0], "number below above fall rise");
  if (!isName || !isOneValue) return null;
  return {
    kind: "json_threshold",
    jsonPath,
    operator: find(predicate, "not unequal") ? "ne" : "eq",
    text: value[0].quoted ?? textOf(value),
  };
}
