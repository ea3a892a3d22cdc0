import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { htmlAnswer } from "../../testing/pages.js";
import { readPage } from "./document.js";
import { leanAnswer } from "./lean.js";

const read = (html, options) => readPage(htmlAnswer(html, options));
const MENU = `<nav>${"<a>A department of the shop</a>".repeat(80)}</nav>`;
const tagSoup = fc
  .array(
    fc.constantFrom(
      ...`<p>,</p>,<a ,<b ,>,/>,<, ,=,",',href=",title=",data-x=", hidden,<!--,-->,<!,<?,</,<![CDATA[,]]>,<script>,<script ,</script>,<style>,</style>,<textarea>,</textarea>,<title>,</title>,<link ,<input type="hidden",&amp;,&,word`.split(
        ",",
      ),
    ),
    { maxLength: 8 },
  )
  .map((pieces) => pieces.join(""));

test("scripts, styles, comments and hidden elements are not text", () => {
  const { page } =
    read(`<title>Shop</title><style>p{}</style><script>no</script><!-- no -->
    <p>Add <b>to</b>&nbsp;ca&shy;rt<span hidden>no</span></p><p style="display: none">no</p>
    <p style="position:absolute;left:-9999px">no</p><template>no</template><input type="submit" value="Buy"><pre>one\ntwo</pre>`);
  assert.equal(page.text, "Add to cart\nBuy\none\ntwo");
});

test("pages and plain text are decoded by their declared charset", () => {
  const bytes = Buffer.from([0xd6, 0xe5, 0xed, 0xe0]);
  assert.equal(
    read(bytes, { type: "text/plain; charset=windows-1251" }).page.text,
    "Цена",
  );
  assert.equal(
    read(Buffer.concat([Buffer.from('<meta charset="windows-1251">'), bytes]))
      .page.text,
    "Цена",
  );
});

test("one bad byte garbles nothing around it", () => {
  const body = Buffer.concat([Buffer.from("<p>Café "), Buffer.from([0xff])]);
  assert.equal(read(body).page.text, "Café \ufffd");
});

for (const [html, reason] of [
  ["<h1>403 Forbidden</h1><hr>nginx", /access block/],
  ["<title>Just a moment...</title><h1>shop.example</h1>", /bot check/],
  ["<h1>shop.example</h1><p>Verify you are human to go on.</p>", /bot check/],
  [
    "<h2>You are now in line</h2><p>Your wait is 4 minutes.</p>",
    /It reads “You are now in line”/,
  ],
  ["<h1>Zugriff verweigert</h1>", /access block/],
  ["<title>shop.example | 502: Bad gateway</title><p>Host", /error page/],
  [`${MENU}<main><h1>Page not found</h1></main>`, /error page/],
  ["<h2>Något gick fel.</h2>", /error page/],
  ["<h1>We’ll be back soon!</h1>", /maintenance/],
  [
    "<h1>Shop</h1><p>This site is down for scheduled maintenance.</p>",
    /maintenance/,
  ],
  ["<p>Notre site est actuellement en maintenance.</p>", /maintenance/],
  ["<h1>Sign in</h1><input type=password>", /sign-in/],
  ['<div id="root"></div><script src="app.js"></script>', /needs scripts/],
  [`${MENU}<div id="app">Loading…</div>`, /needs scripts/],
  [`${MENU}<main> </main>`, /needs scripts/],
  ["<p>Please enable JavaScript to continue.</p>", /needs scripts/],
  ["", /no text/],
  ["%PDF-1.7", /a file/],
  ["<div>".repeat(100_000), /nested too deeply/],
]) {
  test(`could not read, with status 200: ${html.slice(-60)}`, () => {
    assert.match(read(html).unreadable.error, reason);
  });
}

for (const html of [
  `<h1>How to fix 502 Bad Gateway</h1>${"<p>Look at the upstream server's log first.</p>".repeat(40)}`,
  "<h1>Status</h1><p>API</p><p>Under maintenance</p><p>Web</p><p>Service unavailable</p>",
  "<title>Acme Status</title><h2>Service under maintenance</h2>",
  "<h1>Pool</h1><p>The pool is closed for maintenance.</p>",
  "<a>Sign in</a><h1>Lamp</h1><p>Currently unavailable</p>",
  '<h1>Sold out</h1><div id="app"></div>',
  "<p>404</p><p>seats left</p>",
  "<p>No appointments are free. Please try again later.</p>",
  "500",
  "OK",
]) {
  test(`it is a page, not a wall: ${html.slice(0, 60)}`, () => {
    assert.equal(read(html).unreadable, undefined);
  });
}

test("an error status cannot be read, whatever its body", () => {
  assert.equal(
    read("<p>Lamp</p>", { status: 502 }).unreadable.error,
    "The site answered 502 Bad Gateway.",
  );
});

test("a page that only forwards the browser is followed", () => {
  const stub = `<meta http-equiv="Refresh" content="0; URL='/moved'"><p>One moment.`;
  assert.deepEqual(read(stub).unreadable, {
    follow: "https://example.org/moved",
  });
});

test("a lean answer has no scripts, addresses or tokens", () => {
  const [first, second] = ["a1", "b2"].map((token) =>
    leanAnswer(
      htmlAnswer(`<meta name="csrf" content="${token}"><script nonce="${token}">go("${token}")</script>
        <!-- ${token} --><a href="/?${token}" data-id="${token}">Home</a><input type="hidden" value="${token}">`),
    ),
  );
  assert.deepEqual(first, second);
});

test("a lean answer has the text of the whole one", () => {
  fc.assert(
    fc.property(tagSoup, tagSoup, (start, end) => {
      const whole = htmlAnswer(`${start}1${end}`);
      assert.equal(
        readPage(leanAnswer(whole)).page?.text,
        readPage(whole).page?.text,
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});
