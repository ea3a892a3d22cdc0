import assert from "node:assert/strict";
import { test } from "node:test";

import { jsonLd, shopPage, watchHtml } from "../../../../testing/partWatch.js";
import { pagePart } from "../../../kinds/pagePart.js";
import { IN_STOCK, ON_ORDER, OUT_OF_STOCK } from "./stockWords.js";

const BUY = "<button>Add to cart</button>";
const SOLD_OUT = "<p>Sold out</p>";
const declared = (term) =>
  jsonLd({ price: 5, availability: `https://schema.org/${term}` });
const watchStock = (content, direction) =>
  watchHtml(pagePart, shopPage(content), { selector: "stock", direction });

for (const [content, level] of [
  ["<p>Only 3 left</p>", IN_STOCK],
  ["<p>Availability: <b>Not in stock</b></p>", OUT_OF_STOCK],
  ["<p>In stock: 0</p>", OUT_OF_STOCK],
  ["<p>In stock: no</p>", OUT_OF_STOCK],
  ["<p>0 in stock</p>", OUT_OF_STOCK],
  ["<p>10 in stock</p>", IN_STOCK],
  ["<p>Leider ausverkauft</p>", OUT_OF_STOCK],
  ["<button>Email me when this item is back in stock</button>", OUT_OF_STOCK],
  ["<button>Pre-order</button>", ON_ORDER],
  [BUY, IN_STOCK],
  ["<button disabled>Add to cart</button>", OUT_OF_STOCK],
  [`<p>Pickup unavailable</p>${BUY}`, IN_STOCK],
  [`<select><option>S – sold out<option>M</select>${BUY}`, IN_STOCK],
  [`${BUY}<h2>Related products</h2>${SOLD_OUT}`, IN_STOCK],
  [`${SOLD_OUT}<h2>Related products</h2>${BUY}`, OUT_OF_STOCK],
  [declared("OutOfStock") + BUY, OUT_OF_STOCK],
  [declared("InStock") + SOLD_OUT, OUT_OF_STOCK],
  [declared("BackOrder"), ON_ORDER],
  ["<p>3 in stock (can be backordered)</p>", IN_STOCK],
  ["<p>3 left</p>", IN_STOCK],
  ["<p>Tickets available</p>", IN_STOCK],
  ["<p>No tickets left!</p>", OUT_OF_STOCK],
  ["<p>0 available</p>", OUT_OF_STOCK],
  [`<p>No reviews available</p>${BUY}`, IN_STOCK],
  ["<p>In stock, free delivery available</p>", IN_STOCK],
  [`<p>Not available for in-store pickup</p>${BUY}`, IN_STOCK],
  ["<button>Join the waitlist</button>", OUT_OF_STOCK],
  [`<p>Notify me when available</p>${BUY}`, IN_STOCK],
  [`<p class="badge">Sold out</p>${BUY}`, IN_STOCK],
  [`<p class="badge">Sold out</p>`, OUT_OF_STOCK],
  [`<p>Chat unavailable</p>${BUY}`, IN_STOCK],
  [`<p>Currently unavailable</p>${BUY}`, OUT_OF_STOCK],
  [SOLD_OUT + BUY, OUT_OF_STOCK],
  ["<p>Select a size</p><button disabled>Add to cart</button>", IN_STOCK],
]) {
  test(`the stock is “${level}” in ${content}`, () => {
    const { value, error } = watchStock(content);
    assert.equal(value ?? error, level);
  });
}

test("a page that says nothing of stock is not guessed at", () => {
  assert.match(watchStock("<p>Available in red</p>").error, /does not say/);
});

test("back in stock is told each time, and selling out is not", () => {
  const watch = watchStock(SOLD_OUT, "appears");
  const titles = [BUY, BUY, SOLD_OUT, BUY].map(
    (content) => watch.check(shopPage(content)).message?.title,
  );
  const back = "Out of stock → In stock";
  assert.deepEqual(titles, [back, undefined, undefined, back]);
});

test("a “Sold out” that is only taken away is told to whoever waits for stock", () => {
  const silent = shopPage("<p>Ships from Leeds</p>");
  const { message } = watchStock(SOLD_OUT, "appears").check(silent);
  assert.equal(message.title, "Out of stock → Not stated");

  const otherPage = "<h1>Our kettles</h1><p>Have a look around</p>";
  assert.ok(watchStock(SOLD_OUT, "appears").check(otherPage).error);
  assert.match(watchStock(SOLD_OUT).check(silent).error, /“Out of stock”/);
});

test("a falling count is no change of stock", () => {
  const watch = watchStock("<p>9 in stock</p>");
  assert.equal(watch.check(shopPage("<p>Only 2 left</p>")).changed, false);
});

test("the preview warns when it is in stock already", () => {
  assert.match(watchStock(BUY, "appears").warnings[0], /in stock already/);
});

test("a labelled count is stock, so only its return is told to someone waiting for it", () => {
  const page = (count) => shopPage(`<p>Stock: ${count}</p>`);
  const { check } = watchHtml(pagePart, page(5), {
    selector: "stock",
    direction: "appears",
  });
  assert.deepEqual(
    [4, 0, 9].map((count) => check(page(count)).message?.title),
    [undefined, undefined, "Out of stock → In stock"],
  );
});
