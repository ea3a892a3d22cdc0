import { HINTS, unresolved } from "../hints.js";
import { isNegated, nameIn, subjectOf, wordsAfter } from "../phrases.js";
import { find, is, matchRoles } from "../terms.js";
import { ABOUT_COST, nameOfNumber, numberAt } from "./numberName.js";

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
  const hasTwoEnds =
    find(cues, "between") ||
    cues.some((_, at) => matchRoles(cues, at, "orLess|orMore number"));
  if (numbers.length > 1 && hasTwoEnds) return unresolved(HINTS.range);
  if (numbers.some((number) => isRelative(terms, number))) {
    return unresolved(HINTS.relativeNumber);
  }
  const [limit] = numbers
    .flatMap((number) => readLimit(terms, number) ?? [])
    .sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  if (!limit) return null;
  const { number } = limit;
  if (number.value === null)
    return unresolved(HINTS.unclearNumber(number.text));
  return {
    ...numberAt(clause, nameOfNumber(clause, limit)),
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
  const isPrice = ABOUT_COST.test(verb.word) || find(terms, "price");
  const subject = numberAt(
    clause,
    isPrice ? "price" : nameIn(subjectOf(terms, verb)),
  );
  if (!subject.selector && !subject.jsonPath) return null;
  return { ...subject, operator: COMPARISONS[verb.role].operator };
}

function readLimit(terms, number) {
  const before = terms.slice(0, terms.indexOf(number));
  const predicate = before.slice(
    before.findLastIndex((term) => !is(term, PREDICATE) && term.word !== "at") +
      1,
  );
  // "Change" is a noun in "the daily change on example.org goes above 5".
  if (matchRoles(predicate, 0, "change target be|above|below|fall|rise|reach"))
    predicate.shift();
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
