import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { jsonLd, shopPage, watchHtml } from "../../../../testing/partWatch.js";
import { pagePart } from "../../../kinds/pagePart.js";

const BUY = "<button>Add to cart</button>";
const OTHERS = `<h2>You may also like</h2><ul>
  <li><a href="/mug">Camp Mug</a><p class="price">$8.00</p></li>
  <li><a href="/pan">Camp Pan</a><p class="price">$31.00</p></li></ul>`;

const watchPrice = (html, fields) =>
  watchHtml(pagePart, html, { selector: "price", ...fields });

for (const [content, price] of [
  [`<p class="price"><del>$39.99</del> <ins>$24.99</ins></p>`, 24.99],
  [`<p>Was $39.99 Now $24.99</p><p>You save $15.00</p>`, 24.99],
  [`<p>RRP: £40</p><p>Our price: £25</p>`, 25],
  [`<span class="a1">$39.99</span><span class="a2">$24.99</span>`, 24.99],
  [`<p>4 payments of $6.25</p><p>$24.99</p><p>Shipping: $4.99</p>`, 24.99],
  [`<p>$5 off today</p><p>$24.99</p>`, 24.99],
  [`<p>$24.99 + shipping</p>`, 24.99],
  [`<p>Free shipping <b>$24.99</b></p>`, 24.99],
  [`<p><span>20% off</span> <span>$24.99</span></p>`, 24.99],
  [`<p>Save 20% <span>$24.99</span></p>`, 24.99],
  [`<p>Discount price: $24.99</p>`, 24.99],
  [`<p><span>$24.99</span> <span>Save $15.00</span></p>`, 24.99],
  [`<p><span>24,99 €</span> <span>Lieferung in 2 Tagen</span></p>`, 24.99],
  [`<p>£20.00 ex VAT</p><p>£24.00 inc VAT</p>`, 24],
  [`<p>(9,98 € / kg)</p><p>4,99 €</p>`, 4.99],
  [`<p class="price">$24<sup>99</sup></p>`, 24.99],
  [`<p class="price">24<sup>€99</sup></p>`, 24.99],
  [`<p class="price"><span>24</span><span>99</span><span>zł</span></p>`, 24.99],
  [`<div class="price"><div>$</div><div>24</div><div>.99</div></div>`, 24.99],
  [`<p>1.299,- kr</p>`, 1299],
  [`<p>KD 12.500</p>`, 12.5],
  [`<p>Engraving <span class="price">+$5.00</span></p><p>$30.00</p>`, 30],
  [`<p><span>$100</span> <span class="discounted">$15</span></p>`, 15],
  [`<p>Rp 150.000</p>`, 150000],
  [`<p>価格 3,980円（税込）</p>`, 3980],
  [`<p>4.5 stars</p><p class="product-price">24.99</p>`, 24.99],
  [`<table><tr><td>List price<td>$40<tr><td>Price<td>$25</table>`, 25],
  [jsonLd({ price: "24.90", priceCurrency: "EUR" }), 24.9],
  [jsonLd({ "@type": "AggregateOffer", lowPrice: 19, highPrice: 30 }), 19],
  [jsonLd({ priceSpecification: [{ price: 21 }] }), 21],
  [`${jsonLd({ price: 2499 })}<p>$24.99</p>`, 24.99],
  [`${jsonLd({ price: 40 })}<p><s>$40</s> $25</p>`, 25],
  [`${jsonLd({ price: 40 })}<p class="price">$25</p>`, 25],
  [`${jsonLd({ price: 24.99 })}<p class="price">$25</p>`, 24.99],
  [`${jsonLd({ price: 24.99 })}<p class="price">$2499</p>`, 24.99],
  [`${jsonLd({ price: 40 })}<p>A spare lid is $3</p>`, 40],
  [`<p>Price: $40</p><p>Instant savings: $15</p><p>You pay: $25</p>`, 25],
  [`${jsonLd({ price: 0 })}<p>$25</p>`, 25],
  [`${jsonLd([{ price: 20 }, { price: 30 }])}<p>$30</p>`, 30],
  [`<script type="application/ld+json">{broken</script><p>$25</p>`, 25],
  [`<meta itemprop="price" content="1299.00">`, 1299],
  [`<meta property="og:price:amount" content="1.299,00">`, 1299],
]) {
  test(`the price is ${price} in ${content}`, () => {
    const { value, error } = watchPrice(shopPage(content + BUY + OTHERS));
    assert.equal(error ?? Number(value), price);
  });
}

test("the address picks the variant", () => {
  const offers = [1, 2].map((n) => ({ price: 10 * n, url: `/item?v=${n}` }));
  const targetUrl = "https://shop.example/item?v=2";
  assert.equal(watchPrice(shopPage(jsonLd(offers)), { targetUrl }).value, "20");
});

test("a page that needs scripts still gives the price in its metadata", () => {
  const shell = `${jsonLd({ price: 25 })}<div id="root"></div><script src="/app.js"></script>`;
  assert.equal(watchPrice(shell).value, "25");
});

test("a price is named by its plan, its row or its product", () => {
  const plans = `<h1>Pricing</h1><div><h2>Solo</h2><p>$5 a month</p></div>
    <div><h2>Team</h2><p>$12 a month</p></div><table><tr><td>Diesel<td>1,79 €</table>`;
  const shop = shopPage(`<p>$25</p>${BUY}${OTHERS}`);
  for (const [html, selector, value] of [
    [plans, "price of the Team plan", "12"],
    [plans, "diesel price", "1.79"],
    [shop, "kettle price", "25"],
    [shopPage(`<p>$25</p><p>Shipping: $4</p>${BUY}`), "shipping cost", "4"],
    [shop, "shipping cost", undefined],
    [plans, "price of the Pro plan", undefined],
  ]) {
    assert.equal(watchPrice(html, { selector }).value, value, selector);
  }
});

test("on a product's page, another name for it is taken with a warning", () => {
  const shop = shopPage(`<p>$25</p>${BUY}${OTHERS}<p>Steel boiler $9</p>`);
  const { value, warnings } = watchPrice(shop, { selector: "boiler price" });
  assert.equal(value, "25");
  assert.match(warnings[0], /“boiler” is taken to mean .* “Trail Kettle”/);
});

test("a page of several products has no single price, and offers each", () => {
  const card = (name, price) => `<div><h2>${name}</h2><p>$${price}</p></div>`;
  const { error, candidates } = watchPrice(
    `<h1>Pricing</h1>${card("Solo", 5)}${card("Team", 12)}`,
  );
  assert.equal(error, "The page has no single price.");
  assert.deepEqual(
    candidates.slice(0, 2).map(({ text }) => text),
    ["$5", "$12"],
  );
});

test("with no price shown, a labelled remark is watched and the cart is not", () => {
  assert.match(watchPrice(shopPage(BUY)).error, /no single price/);
  const watch = watchPrice(shopPage("<p>Price: on request</p>"));
  assert.equal(watch.value, "on request");
  assert.ok(watch.check(shopPage("<p>Price: $25</p>")).message);
});

test("a new price is told as old → new, and a new spelling is not told", () => {
  const watch = watchPrice(shopPage("<p>$2879.2</p>"));
  assert.equal(watch.check(shopPage("<p>$2,879.20</p>")).changed, false);
  const { message } = watch.check(shopPage("<p>$2,799.00</p>"));
  assert.equal(message.title, "Price: $2,879.20 → $2,799.00");
  assert.match(message.body, /Down by 80\.20\.\nTrail Kettle/);
});

test("when the price is gone, no other sum stands in for it", () => {
  const rest = `<p>A spare lid is $3.00</p>${OTHERS}`;
  for (const price of [`<p class="price">$25</p>`, `<p>$25</p>`]) {
    const { error, value } = watchPrice(shopPage(price + rest)).check(
      shopPage(rest),
    );
    assert.equal(
      error ?? value,
      "The price is no longer on the page. It last read “25”.",
    );
  }
});

test("a sum that was there all along is the price only once it is shown as such", () => {
  const page = (price) =>
    shopPage(`${price}${BUY}<p>Spare lid</p><p class="price">$19</p>`);
  const after = (price) =>
    watchPrice(page(`<p>$40</p><p class="sale price">$25</p>`)).check(
      page(price),
    );
  assert.match(after("").error, /no longer on the page/);
  assert.equal(after(`<p class="price">$19</p>`).value, "19");
  assert.equal(after(`<p class="price">$40</p>`).value, "40");
});

test("3.350 is settled by the page's other prices, then by its language", () => {
  const read = (content, lang) =>
    watchPrice(shopPage(content, { lang }).replace("$0.00", "")).value;
  assert.equal(read("<p>3.350 €</p><p>Versand 4,90 €</p>", "en"), "3350");
  assert.equal(read("<p>$3.350</p><p>Delivery $4.90</p>", "de"), "3.35");
  assert.equal(read("<p>3.350 €</p>", "de"), "3350");
});

test("any price is read back as a locale writes it", () => {
  const markets = `en-US:USD en-GB:GBP en-IN:INR de-DE:EUR de-CH:CHF fr-FR:EUR
    nl-NL:EUR pt-BR:BRL pl-PL:PLN cs-CZ:CZK sv-SE:SEK da-DK:DKK ru-RU:RUB tr-TR:TRY`;
  fc.assert(
    fc.property(
      fc.constantFrom(...markets.split(/\s+/)),
      fc.integer({ min: 1, max: 999_999_999 }),
      (market, cents) => {
        const [lang, currency] = market.split(":");
        const style = { style: "currency", currency };
        const written = (cents / 100).toLocaleString(lang, style);
        const page = shopPage(`<p>${written}</p>${BUY}`, { lang });
        assert.equal(Number(watchPrice(page).value), cents / 100);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});

test("a new sum is the price only if nothing calls it something else", () => {
  const after = (content) =>
    watchPrice(shopPage('<p class="price">$40</p>')).check(shopPage(content));
  for (const other of ["Gift cards $10", "Spare lid: $10", "$10 for a lid"]) {
    assert.match(after(`<p>Sold out<p>${other}`).error, /no longer/, other);
  }
  for (const own of ["$10", "Now $10", "From $10", "$10 each", "Kettle: $10"]) {
    assert.equal(after(`<p>${own}`).value, "10", own);
  }
});

test("the same sum in another currency is a change", () => {
  const { message } = watchPrice(shopPage("<p>$25")).check(shopPage("<p>€25"));
  assert.match(message.body, /^\$25 → €25\. The currency changed/);
});
