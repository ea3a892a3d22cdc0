import { textContent } from "domutils";

// Only these lead to what the page is about; lists and related items do not.
const LEADS_TO_SUBJECT = ["@graph", "mainEntity", "object"];
const DEPTH_MAX = 6;
const NOT_THE_SELLING_PRICE = /list|strikethrough|msrp|srp|invoice|minimum/i;

const objectsIn = (value) =>
  [value].flat().filter((item) => item && typeof item === "object");

/** The things on offer in some JSON-LD scripts, as `{name, offers}`. */
export function jsonLdProducts(scripts) {
  const nodes = scripts.flatMap((script) => subjectsIn(parse(script), 0));
  const byId = new Map(nodes.map((node) => [node["@id"], node]));
  const resolve = (node) => {
    const isReference = node["@id"] && Object.keys(node).length === 1;
    const target = isReference && byId.get(node["@id"]);
    // Each is followed once, so references cannot multiply the work.
    if (target) byId.delete(node["@id"]);
    return target || node;
  };
  return nodes.map((node) => ({
    name: scalar(node.name) ?? "",
    offers: [node, ...objectsIn(node.hasVariant)]
      .flatMap((variant) =>
        objectsIn(variant["@type"] === "Offer" ? variant : variant.offers),
      )
      .map(resolve)
      .flatMap((offer) => [offer, ...objectsIn(offer.offers)])
      .map(readOffer),
  }));
}

function parse(script) {
  // Shops leave raw line breaks in strings, and comment marks around it all.
  const source = textContent(script)
    .replace(/\s/g, " ")
    .replace(/<!\[CDATA\[|\]\]>/g, "");
  const end = Math.max(source.lastIndexOf("}"), source.lastIndexOf("]"));
  try {
    return JSON.parse(source.slice(source.search(/[[{]/), end + 1));
  } catch {
    return null;
  }
}

function subjectsIn(value, depth) {
  if (depth > DEPTH_MAX) return [];
  return objectsIn(value).flatMap((node) => [
    node,
    ...LEADS_TO_SUBJECT.flatMap((key) => subjectsIn(node[key], depth + 1)),
  ]);
}

function readOffer(offer) {
  const terms = objectsIn(offer.priceSpecification).find(
    ({ priceType }) => !NOT_THE_SELLING_PRICE.test(scalar(priceType) ?? ""),
  );
  return {
    price:
      scalar(offer.price) || scalar(offer.lowPrice) || scalar(terms?.price),
    currency: scalar(offer.priceCurrency ?? terms?.priceCurrency),
    availability: scalar(offer.availability?.["@id"] ?? offer.availability),
    url: scalar(offer.url),
  };
}

function scalar(value) {
  const [first] = [value].flat();
  return ["string", "number"].includes(typeof first)
    ? String(first)
    : undefined;
}
