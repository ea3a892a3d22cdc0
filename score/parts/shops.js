// pages/shop-expected.json maps a saved page to its `{url, price, availability}`.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { pagePart } from "../../server/watches/kinds/pagePart.js";
import { OUT_OF_STOCK } from "../../server/watches/page/part/shop/stockWords.js";

const PRICE_TARGET = 0.85;
const METADATA =
  /ld\+json|\b(?:itemprop|itemtype|property|typeof)(?=\s*=)|\b(?:og|product):/gi;

const AS_SAVED = "shop pages";
// The second form has no target: some pages state their price only in metadata.
const FORMS = {
  [AS_SAVED]: (html) => html,
  "shop pages without metadata": (html) => html.replace(METADATA, "x"),
};
const SUBJECTS = {
  price: {
    expected: ({ price }) => price,
    found: (value) => Number(value),
    target: PRICE_TARGET,
  },
  // No target: the labels say "InStock" also where a page says nothing.
  stock: {
    expected: ({ availability }) => availability,
    found: (value) => (value === OUT_OF_STOCK ? "OutOfStock" : "InStock"),
    target: 0,
  },
};

async function loadPages(dir) {
  const load = (file) => readFile(path.join(dir, "pages", file), "utf8");
  const labels = JSON.parse(await load("shop-expected.json"));
  return Promise.all(
    Object.entries(labels).map(async ([file, label]) => ({
      ...label,
      file,
      html: await load(file),
    })),
  );
}

function failureOf(page, form, selector) {
  const response = {
    status: 200,
    url: page.url,
    headers: { "content-type": "text/html; charset=utf-8" },
    body: Buffer.from(FORMS[form](page.html)),
  };
  const { value, error, excerpt } = pagePart.read(response, { selector }, null);
  const expected = SUBJECTS[selector].expected(page);
  const found = value ? SUBJECTS[selector].found(value) : null;
  return [expected].flat().includes(found)
    ? []
    : `${page.file}: expected ${expected}, got ${error ?? `${value} from “${excerpt}”`}`;
}

export default async function scoreShops(dir) {
  const pages = await loadPages(dir);
  return Object.entries(SUBJECTS).flatMap(([selector, { target }]) =>
    Object.keys(FORMS).map((form) => {
      const failures = pages.flatMap((page) => failureOf(page, form, selector));
      const passed = pages.length - failures.length;
      return {
        name: `${selector} on ${form}`,
        passed,
        total: pages.length,
        ok: form !== AS_SAVED || passed >= target * pages.length,
        failures,
      };
    }),
  );
}
