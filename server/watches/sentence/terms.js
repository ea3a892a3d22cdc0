import { LEXICON } from "./lexicon.js";
import { respell } from "./spelling.js";

const LONGEST_PHRASE_WORDS = 7;

const ROLE_OF_PHRASE = new Map(
  Object.entries(LEXICON).flatMap(([role, phrases]) =>
    phrases
      .split(",")
      .flatMap(spellOut)
      .map((phrase) => [phrase, role]),
  ),
);

const KNOWN_WORDS = new Set(
  [...ROLE_OF_PHRASE.keys()].flatMap((phrase) => phrase.split(" ")),
);

function spellOut(pattern) {
  return pattern
    .trim()
    .split(" ")
    .map((slot) => slot.replace(/\?$/, "|").split("|").flatMap(inflect))
    .reduce((starts, words) =>
      starts.flatMap((start) => words.map((word) => `${start} ${word}`.trim())),
    );
}

// Makes some forms that English lacks ("droped"), which people type as well.
function inflect(word) {
  if (!word.endsWith("~")) return [word];
  const base = word.slice(0, -1);
  const stems = base.endsWith("e")
    ? [base.slice(0, -1)]
    : [base, base + base.at(-1)];
  return [
    base,
    /(?:s|sh|ch)$/.test(base) ? `${base}es` : `${base}s`,
    ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`]),
  ];
}

/** Groups tokens into the lexicon's phrases. Unknown words keep the role "word". */
export function toTerms(tokens) {
  const words = tokens.map(({ text }) => {
    const word = text.toLowerCase().replace("’", "'");
    return KNOWN_WORDS.has(word) ? word : respell(word);
  });
  return regroup(tokens, (index) => {
    const run = tokens.slice(index, index + LONGEST_PHRASE_WORDS);
    for (; run.length > 0; run.pop()) {
      const word = words.slice(index, index + run.length).join(" ");
      const role = ROLE_OF_PHRASE.get(word);
      if (role || run.length === 1) {
        return { length: run.length, word, role: role ?? run[0].role };
      }
    }
  });
}

/**
 * Joins runs of terms into single ones. `groupAt(index)` answers with the
 * run's `length` and the new term's fields, or nothing to keep the term.
 */
export function regroup(terms, groupAt) {
  const grouped = [];
  for (let index = 0; index < terms.length;) {
    const { length = 1, ...fields } = groupAt(index) ?? {};
    const run = terms.slice(index, index + length);
    grouped.push({
      ...run[0],
      text: textOf(run),
      end: run.at(-1).end,
      ...fields,
    });
    index += length;
  }
  return grouped;
}

/** The terms as the user typed them. */
export function textOf(terms) {
  return terms
    .map(({ text, start }, index) =>
      index > 0 && terms[index - 1].end < start ? ` ${text}` : text,
    )
    .join("");
}

// Keyed by the lists written in the grammar, so it cannot grow with input.
const roleSets = new Map();

/** Whether the term has one of the space-separated roles. */
export function is(term, roles) {
  if (!roleSets.has(roles)) roleSets.set(roles, new Set(roles.split(" ")));
  return roleSets.get(roles).has(term?.role);
}

export function find(terms, roles) {
  return terms.find((term) => is(term, roles));
}

/** The terms at `index` that fit a pattern of roles: "every number? span|times". */
export function matchRoles(terms, index, pattern) {
  let next = index;
  for (const slot of pattern.split(" ")) {
    if (is(terms[next], slot.replace("?", "").replaceAll("|", " "))) next += 1;
    else if (!slot.endsWith("?")) return null;
  }
  return terms.slice(index, next);
}
