import { nextElementSibling, prevElementSibling } from "domutils";
import { claimOf } from "./claims.js";

const BULK_MIN_CHARS = 600;
const BUTTON_MAX_CHARS = 40;
const SAMPLE_CHARS = 300;
const CONSENTS =
  /^(?:i |j.|tout |alle )?(?:acc?ept|accett|aceit|agree|allow all|got it|ok\b|understand|akzept|zustimm|einverstanden|akkoord|akcept|s[oú]u?hlas)/i;
const SEALED = new Set(["cookies", "promotion", "menu"]);
const FLAGS = ["title", "consentButton", "cookies"];

export const isContent = (region) => region === "main" || region === "page";

const isMain = ({ name, attribs }) =>
  name === "main" || attribs?.role === "main";

function addSample(holds, text) {
  if (holds.sample.length < SAMPLE_CHARS)
    holds.sample += `${text.slice(0, SAMPLE_CHARS)}\n`;
}

/** What each element over a block holds, outer elements first. `chars` leaves links out. */
function survey(blocks) {
  const holdings = new Map();
  function holdingOf(element) {
    let holds = holdings.get(element);
    if (!holds) {
      const outer = element.parent && holdingOf(element.parent);
      holds = {
        element,
        outer,
        chars: 0,
        allChars: 0,
        mainChars: 0,
        links: 0,
        sample: "",
        title: false,
        consentButton: false,
        cookies: false,
        main: outer?.main,
      };
      if (isMain(element)) holds.main = holds;
      holdings.set(element, holds);
    }
    return holds;
  }
  for (const { element, text, links } of blocks) {
    const holds = holdingOf(element);
    holds.allChars += text.length;
    holds.links += links?.length ?? 0;
    addSample(holds, text);
    holds.consentButton ||=
      text.length <= BUTTON_MAX_CHARS && CONSENTS.test(text);
    if (holds.main) holds.main.mainChars += text.length;
    if (links) continue;
    holds.chars += text.length;
    holds.title = element.name === "h1";
    holds.cookies ||= text.includes("ookie");
  }
  const all = [...holdings.values()];
  for (const holds of all.slice(1).reverse()) {
    const { outer } = holds;
    outer.chars += holds.chars;
    outer.allChars += holds.allChars;
    outer.mainChars += holds.mainChars;
    outer.links += holds.links;
    addSample(outer, holds.sample);
    for (const flag of FLAGS) outer[flag] ||= holds[flag];
  }
  return all;
}

function isBulk({ chars, allChars, main }, whole, claim) {
  if (main)
    return (
      allChars > main.allChars / 2 &&
      (claim === "menu" || allChars > BULK_MIN_CHARS)
    );
  return (
    chars > BULK_MIN_CHARS && chars > whole.chars / 2 && whole.mainChars === 0
  );
}

/** On a page of classifieds or testimonials, the inserts are the content. */
const isOneOfMany = ({ element, outer }, whole) =>
  isBulk(outer, whole) &&
  [prevElementSibling(element), nextElementSibling(element)].some(
    (sibling) =>
      sibling?.attribs.class && sibling.attribs.class === element.attribs.class,
  );

function regionOf(holds, outer, whole) {
  const { element } = holds;
  if (!element.attribs || /^(?:html|body)$/.test(element.name)) return "page";
  if (isMain(element)) return "main";
  if (SEALED.has(outer) || holds.mainChars > 0) return outer;
  const isBesideMain =
    outer === "page" && holds.outer.mainChars > whole.chars / 2 && !holds.title;
  const claim =
    claimOf(element, holds, outer) ?? (isBesideMain ? "side" : outer);
  if (claim === "dialog") return "cookies";
  if (claim === outer || claim === "main") return claim;
  if (isBulk(holds, whole, claim)) return outer;
  if (claim === "promotion" && isOneOfMany(holds, whole)) return outer;
  if (!holds.title) return claim;
  return claim === "margin" ? "side" : outer;
}

/**
 * Maps each block's element to "main", "page", "side", "margin" (header or
 * footer), "menu", "promotion" or "cookies". Markup lies and tags go unclosed,
 * so an element that holds the page's title or bulk is never set aside.
 */
export function regionsOf(blocks) {
  const holdings = survey(blocks);
  const regions = new Map();
  for (const holds of holdings) {
    regions.set(
      holds.element,
      regionOf(holds, regions.get(holds.element.parent), holdings[0]),
    );
  }
  return regions;
}
