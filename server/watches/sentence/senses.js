import { find, is, matchRoles, regroup } from "./terms.js";

const SELECTOR_SIGNS = new Map([
  ["id", "#"],
  ["class", "."],
]);

/** A price "goes down" in another sense than a site does. */
export function settleUpAndDown(terms) {
  const namesField = terms.some(
    (term) => is(term, "path") || term.address?.doubtful,
  );
  const isNumeric = find(terms, "price quantity");
  return terms.map((term, index) => {
    if (!/^(?:gone )?(?:up|down)$/.test(term.word)) return term;
    const moves =
      isNumeric ||
      (namesField && /^go/.test(terms[index - 1]?.word)) ||
      matchRoles(terms, index + 1, "to|by|below|above number");
    return moves ? { ...term, role: is(term, "up") ? "rise" : "fall" } : term;
  });
}

/** The number in "down for more than 5 minutes" is no threshold. */
export function groupDurations(terms) {
  return regroup(terms, (index) => {
    const run = matchRoles(
      terms,
      index,
      "place above|atLeast? number|article span",
    );
    return run?.[0].word === "for"
      ? { role: "duration", length: run.length }
      : null;
  });
}

/** "The element with id total" is `#total`. */
export function groupSpokenSelectors(terms) {
  return regroup(terms, (index) => {
    const run = matchRoles(
      terms,
      index,
      "part|label place article? word equal?",
    );
    const sign =
      run?.[1].word === "with" &&
      SELECTOR_SIGNS.get(run.findLast((term) => is(term, "word")).word);
    const name = sign && terms[index + run.length];
    if (!name) return null;
    return {
      role: "css",
      length: run.length + 1,
      text: sign + (name.quoted ?? name.text).replace(/^[#.]/, ""),
    };
  });
}

/** Drops the remark in "the price (now $60) falls" and brackets around an address. */
export function dropAsides(terms) {
  const kept = [];
  for (const [index, term] of terms.entries()) {
    const opening =
      term.text === ")" ? kept.findLastIndex(({ text }) => text === "(") : -1;
    if (opening < 0) {
      kept.push(term);
      continue;
    }
    const inside = kept.splice(opening).slice(1);
    const endsRequest = index === terms.length - 1 && !find(kept, "when");
    if (endsRequest || find(inside, "address schedule css path when"))
      kept.push(...inside);
  }
  return kept;
}

/** Drops a closing "so I can check the price", which is no part of the condition. */
export function dropReason(terms) {
  const start = terms.findLastIndex((term) => is(term, "because"));
  const isReason =
    start > 0 &&
    is(terms[start + 1], "pronoun article") &&
    !find(terms.slice(start), "address repo quote ask when schedule");
  return isReason ? terms.slice(0, start) : terms;
}

/** In "the status shown on example.org changes", being shown is not the event. */
export function dropParticiples(terms) {
  return terms.filter(
    (term, index) =>
      !/(?:ed|n)$/.test(term.word) ||
      !matchRoles(
        terms,
        index - 1,
        "word|price|quantity|part show|appear|publish|say target change|be|helper",
      ),
  );
}
