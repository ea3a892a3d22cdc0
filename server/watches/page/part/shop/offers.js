import { findAll } from "domutils";
import { asPrice, findAmounts } from "../amounts.js";
import { holds, oncePerOutline, rangeOf, textIn } from "../outline.js";
import { jsonLdProducts } from "./jsonLd.js";
import { isSurrounding, likeness, titleOf } from "./product.js";

const VALUE_MAX_CHARS = 100;
const OFFERS_MAX = 200;
const PRODUCT_TYPE = /product(?!s)/i;
const META_PRICES = [
  "product:sale_price:amount",
  "product:price:amount",
  "og:price:amount",
  "og:product:price:amount",
];

/**
 * What the page's metadata says of its own product, most trusted first: JSON-LD,
 * microdata and RDFa, Open Graph. Each is `{source, amount?, currency?,
 * availability?, chosen?}`; `chosen` marks the variant that the address names.
 */
export const offersOn = oncePerOutline((outline) => {
  const marked = findAll(
    ({ name, attribs }) =>
      name === "meta" ||
      name === "script" ||
      "itemprop" in attribs ||
      "property" in attribs,
    outline.page.root.children,
  );
  return [fromJsonLd, fromMicrodata, fromOpenGraph].flatMap((read, source) =>
    read(outline, marked)
      .slice(0, OFFERS_MAX)
      .map(({ price, ...offer }) => ({
        ...offer,
        source,
        amount: amountOf(price),
      })),
  );
});

/** Metadata should use a decimal point, but often holds the price as shown. */
function amountOf(price = "") {
  const [amount] = findAmounts(price.slice(0, VALUE_MAX_CHARS));
  if (!(amount?.value > 0)) return undefined;
  return amount.currency ? asPrice(amount) : amount;
}

function fromJsonLd(outline, marked) {
  const products = jsonLdProducts(
    marked.filter(({ attribs }) => /ld\+json/i.test(attribs.type ?? "")),
  ).filter(({ offers }) => offers.length > 0);
  const offers = ownProducts(outline, products).flatMap(({ offers }) => offers);
  const asked = [...new URL(outline.page.url).searchParams].map(String);
  const isChosen = ({ url = "" }) => {
    const query = [...new URLSearchParams(url.split(/[?#]/)[1])].map(String);
    return query.length > 0 && query.every((pair) => asked.includes(pair));
  };
  const chosen = offers.filter(isChosen);
  return chosen.length === 1 && offers.length > 1
    ? [{ ...chosen[0], chosen: true }]
    : offers;
}

/** Of products with several names, the page's own is the one its title names. */
function ownProducts(outline, products) {
  const names = new Set(products.map(({ name }) => name).filter(Boolean));
  if (names.size <= 1) return products;
  const title = titleOf(outline).text || outline.page.title;
  const [best] = [...names]
    .map((name) => ({ name, fit: likeness(name, title) }))
    .sort((a, b) => b.fit - a.fit);
  return products.filter(({ name }) => name === best.name && best.fit > 0.5);
}

function fromMicrodata(outline, marked) {
  const isOwn = ownershipTest(outline);
  const valuesOf = (property) =>
    marked
      .filter(({ attribs }) =>
        property.test(attribs.itemprop ?? attribs.property ?? ""),
      )
      .filter(isOwn)
      .map((element) => {
        const { content, href, resource } = element.attribs;
        const range = outline.ranges.get(element);
        return (
          content || href || resource || (range ? textIn(outline, range) : "")
        );
      });
  const [currency] = valuesOf(/^(?:schema:)?priceCurrency$/i);
  const [availability] = valuesOf(/^(?:schema:)?availability$/i);
  const prices = valuesOf(
    /^(?:schema:)?(?:low)?price(?!\S)|^gr:hasCurrencyValue$/i,
  );
  return [...prices.map((price) => ({ price, currency })), { availability }];
}

/** Where several products are marked up, the page's own holds the title. */
function ownershipTest(outline) {
  const isProduct = ({ attribs }) =>
    PRODUCT_TYPE.test(attribs.itemtype ?? attribs.typeof ?? "");
  const products = findAll(isProduct, outline.page.root.children);
  const others = new Set(
    products.filter(
      (product) =>
        products.length > 1 &&
        !(
          outline.ranges.has(product) &&
          holds(rangeOf(outline, product), titleOf(outline))
        ),
    ),
  );
  return (element) => {
    for (let node = element; node; node = node.parent) {
      if (others.has(node) || isSurrounding(outline, node)) return false;
    }
    return true;
  };
}

function fromOpenGraph(outline, marked) {
  const tags = new Map(
    marked
      .filter(({ name }) => name === "meta")
      .map(({ attribs }) => [attribs.property ?? attribs.name, attribs.content])
      .reverse(),
  );
  return META_PRICES.map((name) => ({
    price: tags.get(name),
    currency:
      tags.get("product:price:currency") ?? tags.get("og:price:currency"),
    availability:
      tags.get("product:availability") ?? tags.get("og:availability"),
  }));
}
