import { HINTS, unresolved } from "../hints.js";
import {
  isNegated,
  mentionsApi,
  nameIn,
  subjectOf,
  topicOf,
  trim,
  wordsAfter,
} from "../phrases.js";
import { find, is } from "../terms.js";

/** Where a sentence has several of these, the earliest here decides. */
const COMPARISONS = {
  orLess: { operator: "lt", inclusive: true },
  orMore: { operator: "gt", inclusive: true },
  atMost: { operator: "lt", inclusive: true },
  atLeast: { operator: "gt", inclusive: true },
  below: { operator: "lt", inclusive: false },
  above: { operator: "gt", inclusive: false },
  fall: { operator: "lt", inclusive: true },
  rise: { operator: "gt", inclusive: true },
  reach: { operator: "gt", inclusive: true },
  cross: { operator: null, inclusive: false },
  unequal: { operator: "ne", inclusive: false },
  equal: { operator: "eq", inclusive: false },
  be: { operator: "eq", inclusive: false },
  not: { operator: "eq", inclusive: false },
  change: { operator: "eq", inclusive: false },
};
const ROLES = Object.keys(COMPARISONS);
const PREDICATE = `${ROLES.join(" ")} to helper stay filler back target show say respond`;
const OPPOSITES = { lt: "gt", gt: "lt", eq: "ne", ne: "eq" };

/** `the price drops below $50`, `queue.depth > 100`, `5 or fewer seats`. */
export function readThreshold(clause) {
  const { cues, terms } = clause;
  const numbers = cues.filter((term) => is(term, "number"));
  if (numbers.length > 1 && find(cues, "between"))
    return unresolved(HINTS.range);
  if (numbers.some((number) => isRelative(terms, number))) {
    return unresolved(HINTS.relativeNumber);
  }
  const [limit] = numbers
    .flatMap((number) => readLimit(terms, number) ?? [])
    .sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  if (!limit) return null;
  const { number, predicate } = limit;
  if (number.value === null)
    return unresolved(HINTS.unclearNumber(number.text));
  const name =
    nameIn(subjectOf(terms, predicate[0] ?? number)) ??
    nameAfter(terms, number);
  const isPrice = number.isMoney && !find(terms, "price") && !isJson(clause);
  return {
    ...numberAt(clause, isPrice ? moneyName(name) : name),
    ...comparisonOf(terms, limit),
    threshold: number.value,
  };
}

/** `the price drops`, which is every fall, and `drops below` with no number. */
export function readMovement(clause) {
  const { cues, terms } = clause;
  const bound = find(cues, "below above atMost atLeast reach cross");
  if (bound && !find(cues, "change")) return unresolved(HINTS.noNumber);
  const verb = find(cues, "fall rise");
  if (!verb) return null;
  const isPrice =
    /cheap|expensive|discount/.test(verb.word) || find(terms, "price");
  const subject = numberAt(
    clause,
    isPrice ? "price" : nameIn(subjectOf(terms, verb)),
  );
  if (!subject.selector && !subject.jsonPath) return null;
  return { ...subject, operator: COMPARISONS[verb.role].operator };
}

export function isJson({ terms, shape }) {
  if (find(terms, "css")) return false;
  return (
    Boolean(find(terms, "path field")) || shape === "json" || shape === "health"
  );
}

function numberAt(clause, subject) {
  const { terms } = clause;
  const name =
    find(terms, "css path")?.text ??
    subject ??
    nameIn(topicOf(terms)) ??
    labelledName(terms);
  if (isJson(clause) || mentionsApi(terms))
    return { kind: "json_threshold", jsonPath: name };
  const isUnnamed = /^(?:number|value|amount|figure)$/i.test(name);
  return { kind: "number_threshold", selector: isUnnamed ? null : name };
}

/** "Temp" in "field temp, below 5", and the price in "price, below 5". */
function labelledName(terms) {
  const field = find(terms, "field");
  if (field) return nameIn(wordsAfter(terms, field));
  return find(terms, "price") ? "price" : null;
}

function readLimit(terms, number) {
  const before = terms.slice(0, terms.indexOf(number));
  const predicate = before.slice(
    before.findLastIndex((term) => !is(term, PREDICATE) && term.word !== "at") +
      1,
  );
  const tail = find(wordsAfter(terms, number).slice(0, 3), "orLess orMore");
  const role = tail?.role ?? ROLES.find((name) => find(predicate, name));
  return role && { role, number, predicate };
}

function comparisonOf(terms, { role, number, predicate }) {
  const runsOut = role === "reach" && number.value === 0;
  const { operator, inclusive } = COMPARISONS[runsOut ? "fall" : role];
  const negated =
    Boolean(find(predicate, "not")) || isNegated(terms, predicate[0] ?? number);
  // "Make sure it stays below 5" asks to hear when it does not.
  const reversed = negated !== Boolean(find(terms, "ensure"));
  if (!reversed || !operator) return { operator, inclusive };
  const isOrdering = operator === "lt" || operator === "gt";
  return { operator: OPPOSITES[operator], inclusive: isOrdering && !inclusive };
}

/** "Drops by 5", "falls 10%" and "20% off" give no value to cross. */
function isRelative(terms, number) {
  const index = terms.indexOf(number);
  const [earlier, previous] = [terms[index - 2], terms[index - 1]];
  const isShare = /^(?:%|percent)$/.test(terms[index + 1]?.word);
  return (
    (find(terms, "fall rise change") && find([earlier, previous], "by")) ||
    is(previous, "fall rise") ||
    (isShare && (find(terms, "price") || terms[index + 2]?.word === "off"))
  );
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
