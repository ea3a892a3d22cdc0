import {
  mentionsApi,
  nameIn,
  subjectOf,
  topicOf,
  trim,
  wordsAfter,
} from "../phrases.js";
import { find, is } from "../terms.js";

export const ABOUT_COST = /cheap|expensive|discount/;

export function isJson({ terms, shape }) {
  if (find(terms, "css") || terms.some(({ word }) => word === "section"))
    return false;
  return (
    Boolean(find(terms, "path field")) || shape === "json" || shape === "health"
  );
}

/** The kind of watch for a number, and the field that names it. */
export function numberAt(clause, subject) {
  const { terms } = clause;
  const name =
    find(terms, "css path")?.text ??
    subject ??
    nameIn(topicOf(terms)) ??
    labelledName(terms);
  if (isJson(clause) || mentionsApi(terms))
    return { kind: "json_threshold", jsonPath: name };
  const isUnnamed = /^(?:number|figure)$/i.test(name);
  return { kind: "number_threshold", selector: isUnnamed ? null : name };
}

export function nameOfNumber(clause, { number, predicate }) {
  const { terms } = clause;
  const name =
    nameBefore(terms, predicate[0] ?? number) ?? nameAfter(terms, number);
  const isMoney =
    number.isMoney || predicate.some(({ word }) => ABOUT_COST.test(word));
  const isPrice = isMoney && !find(terms, "price") && !isJson(clause);
  return isPrice ? moneyName(name) : name;
}

/** "Temp" in "field temp, below 5", and the price in "price, below 5". */
function labelledName(terms) {
  const field = find(terms, "field");
  if (field) return nameIn(wordsAfter(terms, field));
  return find(terms, "price") ? "price" : null;
}

/** Before a comparison, "new cases" and "daily change" are names, not events. */
function nameBefore(terms, verb) {
  const asName = (term) =>
    is(term, "new change") ? { ...term, role: "word" } : term;
  const subject = subjectOf(terms, verb);
  return nameIn(is(subject.at(-1), "or place") ? subject : subject.map(asName));
}

/** "Seats" in "fewer than 5 seats left". */
function nameAfter(terms, number) {
  const words = trim(wordsAfter(terms, number), "orLess orMore place");
  const end = words.findIndex(
    (term) => !is(term, "word entry error trouble") || term.word === "left",
  );
  const name = nameIn(end < 0 ? words : words.slice(0, end));
  return /^\p{L}{3}/u.test(name ?? "") ? name : null;
}

/** In "the boots drop below $50" the number is their price, not "boots". */
function moneyName(name) {
  const namesASum =
    /\b(?:total|balance|fee|fare|rate|rent|raised|pledged?|donation|jackpot|bid|fund|fundraiser|shipping)s?\b/i;
  return namesASum.test(name ?? "") ? name : "price";
}
