import { awaitsAnEnd, isNegated } from "../phrases.js";
import { find, is } from "../terms.js";

/** `is back in stock`, `sells out`, `isn't sold out any more`. */
export function readStock(clause) {
  const { cues, terms } = clause;
  const state = cues.findLast((term) =>
    is(term, "inStock outOfStock unavailable"),
  );
  if (!state) {
    const returns = find(cues, "back")
      ? find(terms, "stock outOfStock")
      : awaitsAnEnd(cues) && find(terms, "outOfStock");
    return returns ? stock(true) : null;
  }
  if (/ava/.test(state.word) && isAboutTheSite(clause))
    return { kind: "http_status" };
  if (/^in \w+ out/.test(state.word))
    return { ...stock(true), direction: null };
  return stock(is(state, "inStock") !== isNegated(terms, state));
}

function stock(isWanted) {
  return {
    kind: "page_part",
    selector: "stock",
    direction: isWanted ? "appears" : "disappears",
  };
}

/** "Available" is said of sites as well as of goods. */
function isAboutTheSite({ cues, shape, url }) {
  if (shape !== "page" || find(cues, "page")) return true;
  return url?.pathname === "/" && !find(cues, "word");
}
