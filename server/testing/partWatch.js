import assert from "node:assert/strict";

const TARGET_URL = "https://shop.example/item";

/**
 * Previews a watch on some HTML, with no server. `check(html)` then reads a later
 * version against the stored baseline, and gives the reading with its comparison.
 */
export function watchHtml(kind, html, fields) {
  const watch = { targetUrl: TARGET_URL, ignores: [], ...fields };
  const read = (source, baseline) =>
    kind.read(
      {
        status: 200,
        url: watch.targetUrl,
        headers: { "content-type": "text/html; charset=utf-8" },
        body: Buffer.from(source),
      },
      watch,
      baseline,
    );
  const preview = read(html, null);
  let baseline = preview;

  function check(source) {
    assert.equal(preview.error, undefined);
    const stored = JSON.parse(JSON.stringify(baseline));
    const reading = read(source, stored);
    if (reading.error) return reading;
    baseline = reading;
    return { ...reading, ...kind.compare(stored, reading, watch) };
  }
  return { ...preview, check };
}

/** A product's page, with the banner, menu and footer that shops have. */
export function shopPage(content, { head = "", lang = "en" } = {}) {
  return `<html lang="${lang}"><head><title>Trail Kettle | Camp Shop</title>${head}</head><body>
    <header><p>Free delivery on orders over $75</p><nav><a href="/new">New</a>
    <a href="/soon">Pre-order</a><a href="/cart">Cart <span class="price">$0.00</span></a></nav></header>
    <main><h1>Trail Kettle</h1>${content}</main>
    <footer>Gift cards from $10</footer></body></html>`;
}

export function jsonLd(offers, product = {}) {
  const data = { "@type": "Product", name: "Trail Kettle", offers, ...product };
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}
