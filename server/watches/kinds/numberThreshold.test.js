import assert from "node:assert/strict";
import { test } from "node:test";

import { shopPage, watchHtml } from "../../testing/partWatch.js";
import { numberThreshold } from "./numberThreshold.js";

const watchNumber = (html, selector, threshold = 0) =>
  watchHtml(numberThreshold, html, { selector, operator: "lt", threshold });

const DASHBOARD = `<h1>River station 12</h1>
  <p>Water level: 2,35 m (updated 5 minutes ago)</p>
  <p>Temperature: −3,5 °C (26 °F)</p>
  <div><div>1.204</div><div>Visitors</div></div>
  <table><tr><th>Site<th>Free<th>Total<tr><td>North<td>17<td>80<tr><td>South<td>4<td>60</table>
  <p>Seats left: 12 of 40</p>
  <p>So far 8.431 signatures and 96 comments</p>
  <p>The queue is 14 people long, as of 10:45.</p>
  <p><a href="/stars"><b>12,3k</b> stars</a></p>
  <p>Stock: 7</p><span id="aqi">41</span>`;

for (const [selector, value] of [
  ["water level", "2.35"],
  ["temperature", "-3.5"],
  ["number of visitors", "1204"],
  ["South free", "4"],
  ["seats", "12"],
  ["signatures", "8431"],
  ["comment count", "96"],
  ["queue", "14"],
  ["stars", "12300"],
  ["stock", "7"],
  ["#aqi", "41"],
]) {
  test(`the number for “${selector}” is ${value}`, () => {
    const reading = watchNumber(DASHBOARD, selector);
    assert.equal(reading.value ?? reading.error, value);
  });
}

test("with no name, it is the page's only number or the product's price", () => {
  assert.equal(watchNumber("42\n", null).value, "42");
  const shop = shopPage("<p>$24.99</p><button>Add to cart</button><p>2 l</p>");
  const watch = watchNumber(shop, null);
  assert.equal(watch.value, "24.99");
  assert.match(watch.check(shopPage("<p>2 l</p>")).error, /last read “24.99”/);
});

test("among several numbers none is guessed, and each candidate has one", () => {
  for (const selector of [null, "North"]) {
    const { error, candidates } = watchNumber(DASHBOARD, selector);
    assert.match(error, /several numbers/);
    assert.ok(candidates.length > 3);
    for (const candidate of candidates) {
      assert.ok(watchNumber(DASHBOARD, candidate.selector).value);
    }
  }
});

test("a row of several numbers offers its cells", () => {
  const { candidates } = watchNumber(DASHBOARD, "North");
  assert.deepEqual(
    candidates.slice(0, 2).map(({ label, text }) => `${label} ${text}`),
    ["North › Free 17", "North › Total 80"],
  );
});

test("it fires on crossing only, whichever way the number is written", () => {
  const page = (price) => shopPage(`<p class="price">${price}</p>`);
  const watch = watchNumber(page("$1,299.00"), "price", 1000);
  const titles = ["1.099,00 €", "999,50 €", "949 €", "1 200 €", "$900"].map(
    (price) => watch.check(page(price)).message?.title,
  );
  assert.deepEqual(titles.filter(Boolean), [
    "Price: 1099 → 999.5",
    "Price: 1200 → 900",
  ]);
});

test("a number that turns into words is an error, not zero", () => {
  const watch = watchNumber("<p>Seats: 12</p><p>Rows: 3</p>", "Seats", 5);
  const { error } = watch.check("<p>Seats: n/a</p><p>Rows: 3</p>");
  assert.match(error, /no longer on the page. It last read “12”/);
});

test("the preview warns of a doubtful separator and a condition that holds", () => {
  const { warnings } = watchNumber("<p>Rate: 3.350</p>", "Rate", 5);
  assert.match(warnings.join(" "), /read as 3\.35\..*already holds/);
});
