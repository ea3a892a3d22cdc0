import { finderOf } from "./patterns.js";

const NAMES_MAX_CHARS = 300;
const BULK_MIN_CHARS = 600;

// Each finder reads an element's id, classes and label, split into words.
const CONSENT_TOOL =
  finderOf(`onetrust (?:consent|banner|pc), cookiebot dialog, didomi (?:host|popup|notice),
  usercentrics, tarteaucitron root, truste consent, qc cmp2?, osano cm, iubenda cs, cmplz cookiebanner,
  cky (?:consent|modal), cc window, axeptio, cmpbox`);
const COOKIES = /cookie|consent|gdpr|rgpd/;
const OVERLAY =
  finderOf(`(?:cookie)?(?:banner|bar), cookie ?(?:consent|notice), (?:alert)?dialog, modal,
  pop ?up, popin, overlay, layer, message, notification`);
const ADVERT =
  finderOf(`ads?(?! (?:title|price|details?|description|list|item|body|content|free)),
  advert(?:isement|ising), adsbygoogle, sponsored, outbrain, taboola`);
const SUGGESTIONS =
  finderOf(`(?:related|recommended|similar|popular) (?:products?|posts?|articles?|stories|items|content|links),
  recently viewed, recent articles, also (?:bought|like|viewed), most (?:read|popular|viewed), (?:cross|up) ?sells?`);
const PROMOTION = finderOf(
  "promo(?:tions?|s)?, newsletter, trending, related, recommendations",
);
const NOTICE = finderOf("alerts?, notice, warning, emergency, status");
const MENU = finderOf(
  "nav, navbar, navigation, (?:mega|sub|main)?menu, breadcrumbs?, sidebar",
);
const MARGIN =
  /(?:^|, )(?:(?:site|global|main) )?header(?:,|$)|\b(?:footer|masthead|top ?bar)\b/;
const WORTH_READING =
  /cook|consent|gdpr|rgpd|cmp|trust|didomi|usercen|tarteau|osano|iubenda|cky|cc-|axeptio|(?<![a-z])ad|sponsor|outbrain|taboola|relat|recomm|similar|popular|recent|also|most|sell|promo|newsl|trend|alert|notice|warn|emerg|status|nav|menu|bread|sidebar|head|footer|top/i;

const TAG_REGIONS = new Map([
  ["nav", "menu"],
  ["header", "margin"],
  ["footer", "margin"],
  ["aside", "side"],
]);
const ROLE_REGIONS = new Map([
  ["navigation", "menu"],
  ["menubar", "menu"],
  ["banner", "margin"],
  ["contentinfo", "margin"],
  ["complementary", "side"],
]);
const SEALED = new Set(["cookies", "promotion", "menu"]);

const isMain = ({ name, attribs }) =>
  name === "main" || attribs.role === "main";

function namesOf({
  id = "",
  class: classes = "",
  role = "",
  "aria-label": label = "",
}) {
  const names = `${id} ${role} ${label} ${classes}`.slice(0, NAMES_MAX_CHARS);
  if (!WORTH_READING.test(names)) return "";
  return names
    .trim()
    .replace(/\s+/g, ", ")
    .replace(/(?<=[a-z])(?=[A-Z])|[-_]+/g, " ")
    .toLowerCase()
    .replace(/\b(?:has|with|no|is|show) [^,]*/g, "");
}

/** What an element says that it is, given the region around it. */
function claimOf(element, outer) {
  const { name, attribs } = element;
  const names = namesOf(attribs);
  const landmark = ROLE_REGIONS.get(attribs.role) ?? TAG_REGIONS.get(name);
  if (names) {
    if (CONSENT_TOOL.test(names)) return "dialog";
    if (COOKIES.test(names)) {
      if (/dialog/.test(`${name} ${attribs.role}`)) return "dialog";
      if (OVERLAY.test(names)) return "cookies";
    }
    if (SUGGESTIONS.test(names)) return "promotion";
    if (ADVERT.test(names) && !/^(?:li|article|tr)$/.test(name))
      return "promotion";
  }
  if (landmark === "menu") return landmark;
  if (outer === "main") return null;
  if (name === "article" && outer === "page") return "main";
  if (!names) return landmark;
  if (PROMOTION.test(names))
    return /price|code/.test(names) ? null : "promotion";
  if (NOTICE.test(names)) return "page";
  return (
    landmark ??
    (MARGIN.test(names)
      ? "margin"
      : MENU.test(names) && outer === "page"
        ? "side"
        : null)
  );
}

/** For each element over a block: how much unlinked text it holds, and whether the title or `<main>`. */
function weigh(blocks) {
  const weights = new Map();
  function weightOf(element) {
    if (!weights.has(element)) {
      const outer = element.parent && weightOf(element.parent);
      const hasMain = Boolean(element.attribs) && isMain(element);
      weights.set(element, { outer, chars: 0, hasTitle: false, hasMain });
    }
    return weights.get(element);
  }
  for (const { element, text, links } of blocks) {
    const weight = weightOf(element);
    if (links) continue;
    weight.chars += text.length;
    weight.hasTitle = element.name === "h1";
  }
  for (const { outer, chars, hasTitle, hasMain } of [
    ...weights.values(),
  ].reverse()) {
    if (!outer) continue;
    outer.chars += chars;
    outer.hasTitle ||= hasTitle;
    outer.hasMain ||= hasMain;
  }
  return weights;
}

/**
 * Maps each block's element to "main", "page", "side", "margin" (header or
 * footer), "menu", "promotion" or "cookies". Markup lies and tags go unclosed,
 * so an element that holds the page's title or bulk is never set aside.
 */
export function regionsOf(root, blocks) {
  const weights = weigh(blocks);
  const whole = weights.get(root);
  const regions = new Map();

  function regionOf(element, { chars, hasTitle, hasMain }) {
    if (!element.attribs || /^(?:html|body)$/.test(element.name)) return "page";
    if (isMain(element)) return "main";
    const outer = regions.get(element.parent);
    const claim = !SEALED.has(outer) && !hasMain && claimOf(element, outer);
    if (!claim) return outer;
    if (claim === "dialog") return "cookies";
    if (claim === "main") return claim;
    const isBulk =
      chars > BULK_MIN_CHARS &&
      chars > whole.chars / 2 &&
      (outer === "main" || !whole.hasMain);
    if (isBulk) return outer;
    if (!hasTitle) return claim;
    return element.name === "header" ? "side" : outer;
  }

  for (const [element, weight] of weights)
    regions.set(element, regionOf(element, weight));
  return regions;
}
