import { FRAME, mentionsApi, trim, wordsAfter } from "./phrases.js";
import { find, is, matchRoles, regroup, textOf } from "./terms.js";

const COMMANDS = "ask alert watch check polite when";
const OPENS_TEXT = "when say show article wording called";
const OPENS_CLAUSE =
  "when pronoun be not price page target anything say show change respond";
const COMPARING = "below above atMost atLeast orLess orMore";
/** After "shows", these mean that something is described and not quoted. */
const DESCRIBING = `${COMPARING} feed statusPage outage trouble release change new anything error httpStatus path`;
const TITLE_MAX_TERMS = 5;
const TITLED_PART = /^(?:section|heading|table|row|column|tab|panel|box)$/;
const ENDS_TITLE = "ask when pause article address quote css path say show";

/** "Apple Watch" and "says notify me" hold commands that are plain words there. */
export function demoteCommands(terms) {
  const plain = [];
  for (const [index, term] of terms.entries()) {
    const isPlain =
      is(term, COMMANDS) && isInsideText(term, plain, terms[index + 1]);
    plain.push(isPlain ? { ...term, role: "word" } : term);
  }
  return plain;
}

function isInsideText(term, before, next) {
  const previous = before.at(-1);
  if (is(term, "when")) return false;
  if (is(previous, OPENS_TEXT)) return true;
  const opener = before.findLast((earlier) => is(earlier, `${FRAME} say`));
  return (
    is(term, "alert watch check") &&
    is(opener, "when say") &&
    is(previous, "word") &&
    Boolean(next) &&
    !is(next, "schedule pronoun when")
  );
}

/** In "the Under 12s section", the title's words are no commands. */
export function groupTitles(terms) {
  return regroup(terms, (index) => {
    if (terms[index - 1]?.word !== "the") return null;
    const ahead = terms.slice(index, index + TITLE_MAX_TERMS + 1);
    const length = ahead.findIndex(({ word }) => TITLED_PART.test(word));
    const title = ahead.slice(0, length);
    const isTitle =
      length > 0 &&
      !find(title, ENDS_TITLE) &&
      !find(title.slice(1), "place to");
    return isTitle ? { role: "word", length } : null;
  });
}

/** Turns the bare words after "says" or "shows" into a quotation. */
export function quoteSpokenText(terms) {
  return regroup(terms, (index) => {
    const verb = terms[index - 1];
    if (!is(verb, "say show")) return null;
    const words = wordsAfter(terms, verb);
    const clauseEnd = words.findIndex(
      (term, at) =>
        is(term, "or") && is(terms[index + at + 1], `${OPENS_CLAUSE} ${FRAME}`),
    );
    const run = clauseEnd < 0 ? words : words.slice(0, clauseEnd);
    const text = spokenText(run);
    const isDescribed =
      is(verb, "show") || /^there/.test(text[0]?.word)
        ? find(run, DESCRIBING)
        : is(text[0], "anything") ||
          (is(text[0], COMPARING) && is(text[1], "number"));
    // "The API says progress is 100" tells of a field.
    if (mentionsApi(terms) && find(run, "be equal")) return null;
    if (text.length === 0 || isDescribed || find(run, "quote")) return null;
    return { role: "quote", length: run.length, quoted: textOf(text) };
  });
}

function spokenText(run) {
  const words = trim(run, "pause", "filler");
  const opening = words.map(({ role }) => role).join(" ");
  const lead =
    /^(?:article wording|anything place|helper)(?= )|^wording(?= )/.exec(
      opening,
    );
  if (lead) return words.slice(lead[0].split(" ").length);
  return /^article .* label$/.test(opening) ? words.slice(1, -1) : words;
}

/** In "the text service down appears", all between is meant to the letter. */
export function quoteNamedText(terms) {
  const noun = terms.findIndex((_, at) =>
    matchRoles(terms, at - 1, "article wording"),
  );
  const verb = terms.findLastIndex((term) => is(term, "appear vanish"));
  const words = trim(
    terms.slice(noun + 1, verb),
    "",
    "be helper filler not back label target",
  );
  const isNamed =
    noun >= 0 &&
    verb > noun &&
    words.length > 0 &&
    !is(words[0], "place below above") &&
    !find(words, "quote css path target pause when ask or");
  if (!isNamed) return terms;
  const quote = { role: "quote", quoted: textOf(words), length: words.length };
  return regroup(terms, (index) => (index === noun + 1 ? quote : null));
}
