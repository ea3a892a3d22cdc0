import { finderOf } from "./patterns.js";
import { SELLS } from "./wording.js";

const NAMES_MAX_CHARS = 300;
const TEASER_MAX_CHARS = 200;
const MENU_MIN_LINKS = 3;
const SITE_FOOTER_MIN_LINKS = 10;

// Each finder reads an element's id, role, label and classes, split into words.
const CONSENT_TOOL =
  finderOf(`onetrust (?:consent|banner|pc), cookiebot dialog, didomi (?:host|popup|notice),
  usercentrics (?:root|cmp), tarteaucitron root, truste consent, qc cmp2?, osano cm, iubenda cs,
  cky (?:consent|modal), cc window, axeptio overlay, cmpbox`);
const COOKIES = /cookie|consent|gdpr|rgpd/;
const OVERLAY = /banner|bar\b|dialog|modal|pop ?(?:up|in)|overlay/;
const COOKIE_NOTICE =
  /cookies? ?(?:consent|notice|message|notification|warning|alert|law)/;
const ADVERT =
  finderOf(`ads?(?=$|,| (?:slot|unit|banner|container|wrapper|box)),
  advert(?:isement|ising)?(?=$|,), adsbygoogle, sponsored, outbrain, taboola`);
const SUGGESTIONS =
  finderOf(`(?:related|recommended|similar|popular) (?:products|posts|articles|stories|items|content|links),
  recently viewed, recent articles, also (?:bought|like|viewed), most (?:read|viewed), (?:cross|up) ?sells?,
  testimonials?`);
const EXTRAS = finderOf("newsletter, trending, related, recommendations");
const PROMOTION = finderOf("promo(?:tions?|s)?(?! (?:price|code))");
const NOTICE = finderOf("alerts?, notice, warning, emergency, status");
const NAVIGATION = finderOf("nav, navbar, navigation, breadcrumbs?");
const SIDE = finderOf(
  "(?:mega|sub|main)?menu, sidebar, top banner, announcement bar",
);
const TOP_BAR = finderOf("navbar, breadcrumbs?");
const FOOTER =
  /(?<!(?:card|panel|modal|post|entry|article|item|product|table|box|section) )footer/;
const MARGIN =
  /(?:^|, )(?:(?:site|global|main|app) )?(?:header(?:$|,| (?:wrap|container|top|inner))|(?:page )?footer|masthead|top ?bar)/;
// Most elements are named for none of these, and one test spares them the rest.
const WORTH_READING =
  /cook|consent|gdpr|rgpd|cmp|trust|didomi|usercen|tarteau|osano|iubenda|cky|cc-|axeptio|banner|dialog|modal|pop|overlay|(?<![a-z])ad|sponsor|outbrain|taboola|relat|recomm|similar|recent|also|most|sell|testim|promo|newsl|trend|alert|notice|warn|emerg|status|nav|menu|bread|bar|head|footer/i;

const LANDMARKS = new Map(
  Object.entries({
    nav: "menu",
    navigation: "menu",
    menubar: "menu",
    header: "margin",
    banner: "margin",
    footer: "margin",
    contentinfo: "margin",
    aside: "side",
    complementary: "side",
  }),
);

function namesOf({ name, attribs }, { chars }) {
  const {
    id = "",
    class: classes = "",
    role = "",
    "aria-label": label = "",
  } = attribs;
  // A policy's section on cookies or advertising has that one word for its id.
  const isAnchor =
    /^(?:h\d|p|section)$/.test(name) ||
    (chars > TEASER_MAX_CHARS && /^(?:ad|promo|newsl)/i.test(id));
  const names =
    `${isAnchor ? "" : id} ${name === "dialog" ? name : role} ${label} ${classes}`.slice(
      0,
      NAMES_MAX_CHARS,
    );
  if (!WORTH_READING.test(names)) return "";
  return names
    .trim()
    .replace(/\s+/g, ", ")
    .replace(/(?<=[a-z])(?=[A-Z])|[-_]+/g, " ")
    .toLowerCase()
    .replace(/\b(?:has|with|no|is|show) [^,]*/g, "");
}

function insertClaim(names, { name }, holds, outer) {
  if (CONSENT_TOOL.test(names)) return "dialog";
  const isOverlay = OVERLAY.test(names);
  if (COOKIES.test(names)) {
    if (names.includes("dialog")) return "dialog";
    if (isOverlay || (holds.consentButton && holds.cookies)) return "cookies";
    if (outer !== "main" && COOKIE_NOTICE.test(names)) return "cookies";
  }
  if (isOverlay && holds.consentButton && holds.cookies) return "cookies";
  // On a page of classifieds, each listing is an "ad".
  const isAdvert =
    ADVERT.test(names) &&
    holds.chars <= TEASER_MAX_CHARS &&
    !/^(?:li|article|tr)$/.test(name);
  return isAdvert || SUGGESTIONS.test(names) ? "promotion" : null;
}

/** Publishers call their own headlines "promos", so one has to sell, be a banner or stand aside. */
function promotionClaim(names, { chars, sample }, isAside) {
  const isPromotion =
    PROMOTION.test(names) &&
    (isAside || OVERLAY.test(names) || SELLS.test(sample));
  if (!isPromotion && !EXTRAS.test(names)) return null;
  return chars <= TEASER_MAX_CHARS ? "promotion" : "side";
}

const isMargin = (names, { links }) =>
  MARGIN.test(names) ||
  TOP_BAR.test(names) ||
  (FOOTER.test(names) && links >= MENU_MIN_LINKS);

const isLinkList = ({ links, chars, allChars }) =>
  links >= MENU_MIN_LINKS && chars < allChars / 3;

/**
 * The region that an element says it is, given what it `holds` and the region
 * around it. "dialog" is a cookie dialog beyond doubt.
 */
export function claimOf(element, holds, outer) {
  const { name, attribs, parent } = element;
  const names = namesOf(element, holds);
  const landmark = LANDMARKS.get(attribs.role) ?? LANDMARKS.get(name);
  const insert = names && insertClaim(names, element, holds, outer);
  if (insert) return insert;
  if (landmark === "menu") return landmark;
  if (name === "footer" && holds.links >= SITE_FOOTER_MIN_LINKS)
    return "margin";
  if (outer === "main")
    return names && NAVIGATION.test(names) && isLinkList(holds) ? "menu" : null;
  if (name === "article" && outer === "page") return "main";
  if (!names && !landmark) return null;
  const isAside =
    outer !== "page" || landmark === "side" || holds.outer.mainChars > 0;
  const promotion = promotionClaim(names, holds, isAside);
  if (promotion) return promotion;
  if (NOTICE.test(names)) return "page";
  if (landmark === "margin" || isMargin(names, holds)) {
    return /^(?:section|li|blockquote|figure|tr)$/.test(parent.name)
      ? null
      : "margin";
  }
  const isSide =
    outer === "page" && (NAVIGATION.test(names) || SIDE.test(names));
  return landmark ?? (isSide ? "side" : null);
}
