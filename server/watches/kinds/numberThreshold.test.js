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
  <p>990 pledges of 5.000 needed</p>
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
  ["pledges", "990"],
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

function valuesOver(selector, lines) {
  const [first, ...later] = lines.map((line) => shopPage(`<p>${line}</p>`));
  const watch = watchNumber(first, selector);
  return [watch, ...later.map(watch.check)].map(
    ({ value, error }) => error ?? Number(value),
  );
}

test("a count that is reworded is still read, and none left is zero", () => {
  const stock = ["9 in stock", "Only 2 left", "Sold out", "Stock: 30"];
  assert.deepEqual(valuesOver("stock", stock), [9, 2, 0, 30]);
  const tickets = ["Only 12 tickets left!", "1 ticket left", "No tickets left"];
  assert.deepEqual(valuesOver("tickets left", tickets), [12, 1, 0]);
  const uncounted = shopPage("<p>In stock, ships in 2 days</p>");
  assert.match(watchNumber(uncounted, "stock").error, /no number/);
});

test("times and sizes stay in the unit of the first reading", () => {
  const waits = ["45 min", "1 h 10 min", "2h 5m", "2 hours", "30 seconds"];
  const labelled = (values) => values.map((value) => `Queue: ${value}`);
  assert.deepEqual(
    valuesOver("queue", labelled(waits)),
    [45, 70, 125, 120, 0.5],
  );
  assert.deepEqual(
    valuesOver("queue", labelled(["1.2 GB", "900 MB"])),
    [1.2, 0.9],
  );
});

test("a currency's code names its rate", () => {
  const table = `<table><tr><th>Currency<th>Buy<th>Sell
    <tr><td>USD<td>1.0812<td>1.093<tr><td>GBP<td>0.851<td>0.862</table>`;
  assert.equal(watchNumber(table, "USD sell").value, "1.093");
  const list = "<p><b>USD</b> 1.0812</p><p><b>GBP</b> 0.851</p>";
  assert.equal(watchNumber(list, "USD rate").value, "1.0812");
});

test("the preview warns of a doubtful separator and a condition that holds", () => {
  const { warnings } = watchNumber("<p>Rate: 3.350</p>", "Rate", 5);
  assert.match(warnings.join(" "), /read as 3\.35\..*already holds/);
});

test("“value” is the number so labelled, or else the only one besides dates and times", () => {
  assert.equal(watchNumber("<p>Value: 42<p>Sensor 3", "value").value, "42");
  const page = (count) =>
    `<p>${count} views<p>Updated 5 minutes ago<p>© 2027 Acme`;
  assert.equal(watchNumber(page(41), "value").check(page(42)).value, "42");
});
