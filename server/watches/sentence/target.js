import { HINTS } from "./hints.js";
import { FRAME } from "./phrases.js";
import { find, is, matchRoles, regroup } from "./terms.js";

const FORGES = {
  gitlab: { name: "GitLab", origin: "https://gitlab.com" },
  codeberg: { name: "Codeberg", origin: "https://codeberg.org" },
  github: { name: "GitHub", origin: "https://github.com" },
};
const ABOUT_A_REPOSITORY = `${FRAME} repo publish new change anything article place to be helper`;
const COMPARING = "below above atMost atLeast equal unequal reach cross";

/**
 * Finds the address to watch: `{url, note?}` or `{hint}`. In the `terms` that
 * it gives back, the address and its "on the page at" are one "target" term.
 */
export function readTarget(terms) {
  const mentions = findMentions(terms);
  const marked = terms.map((term) => {
    if (mentions.includes(term)) return { ...term, role: "target" };
    if (is(term, "address")) return { ...term, role: term.otherwise };
    return is(term, "repo") ? { ...term, role: "word" } : term;
  });
  const grouped = regroup(marked, (index) => {
    const run =
      matchRoles(marked, index, "place article? page place|pause? target") ??
      matchRoles(marked, index, "place? article? target page?");
    return (
      run && {
        role: "target",
        length: run.length,
        address: find(run, "target").address,
        isPlace: is(run[0], "place"),
      }
    );
  });
  return { ...resolve(mentions, terms), terms: grouped };
}

/** The terms most surely meant as the address. */
function findMentions(terms) {
  const isComparison = Boolean(find(terms, COMPARING));
  const isAboutCode =
    Boolean(find(terms, "release repository forge")) ||
    terms.every((term) => is(term, ABOUT_A_REPOSITORY));
  const isSure = ({ address }, index) =>
    !address.doubtful && !is(terms[index - 1], "say") && !namesField(index);
  const namesField = (index) =>
    isComparison &&
    !terms[index].text.includes("/") &&
    matchRoles(terms, index + 1, "place address");
  const isPlaced = (_, index) => !isComparison || is(terms[index - 1], "place");
  const tiers = [
    ["address", isSure],
    ["quote", ({ address }) => address?.doubtful === false],
    ["repo", () => isAboutCode],
    ["address", isPlaced],
  ].map(([role, fits]) =>
    terms.filter((term, index) => is(term, role) && fits(term, index)),
  );
  return tiers.find((tier) => tier.length > 0) ?? [];
}

function resolve([first, ...others], terms) {
  if (!first) return { hint: HINTS.noTarget };
  const identity = (term) => term.address?.url?.href ?? term.text;
  const second = others.find((term) => identity(term) !== identity(first));
  if (second) return { hint: HINTS.twoTargets(first.text, second.text) };
  if (is(first, "repo")) {
    const named = find(terms, "forge")?.word.split(".")[0];
    const forge = FORGES[named] ?? FORGES.github;
    return {
      url: new URL(`/${first.text}`, forge.origin),
      note: `${first.text} is read as a repository on ${forge.name}.`,
    };
  }
  const { url } = first.address;
  if (url?.username || url?.password) return { hint: HINTS.signInInTarget };
  if (!/^https?:$/.test(url?.protocol))
    return { hint: HINTS.badTarget(first.text) };
  return { url };
}
