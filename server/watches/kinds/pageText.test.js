import assert from "node:assert/strict";
import { test } from "node:test";
import { answer, checker } from "../../testing/answers.js";
import { PAGE_URL, htmlAnswer } from "../../testing/pages.js";
import { pageText } from "./pageText.js";

function watchFor(text, direction = "appears") {
  const check = checker(pageText, { text, direction, targetUrl: PAGE_URL });
  return (html) => check(htmlAnswer(html));
}

for (const [text, html, value] of [
  ["on sale soon", "<p>On <b>Sale</b>\n&nbsp;SOON</p>", "present"],
  [`it's "new" - R&D`, "<p>It’s “new” – R&amp;D</p>", "present"],
  ["sold out", "<p>S<i>old</i><br>out</p>", "present"],
  [
    "sold out",
    "<span>Lamp</span><span>Sold</span><span>out</span><span>Blue</span>",
    "present",
  ],
  ["café", "<p>Cafe\u0301</p>", "present"],
  ["В наличии", "<p>Товар в наличии</p>", "present"],
  ["在庫あり", "<p>この商品は在庫ありです</p>", "present"],
  ["$5.00 (net)", "<p>Now $5.00 (net)</p>", "present"],
  ["ticket", "<p>Tickets</p>", "present"],
  ["2.0", "<p>Get v2.0</p>", "present"],
  ["available", "<p>Unavailable</p>", "absent"],
  ["in stock", "<p>Not <b>in stock</b></p>", "absent"],
  ["5 left", "<p>15 left</p>", "absent"],
  ["a.c", "<p>abc</p>", "absent"],
  [
    "sold out",
    '<p>Lamp</p><p hidden>Sold out</p><script>"Sold out"</script>',
    "absent",
  ],
]) {
  test(`“${text}” is ${value} in ${html}`, () => {
    assert.equal(watchFor(text)(html).value, value);
  });
}

test("it notifies each time the text appears, and its going re-arms it", () => {
  const check = watchFor("Add to cart");
  const titles = [
    "Sold out",
    "Add to cart",
    "Add to cart!",
    "Sold out",
    "Add to cart",
  ].map((text) => check(`<p>${text}</p>`).message?.title);
  const appeared = "“Add to cart” appeared";
  assert.deepEqual(titles, [
    undefined,
    appeared,
    undefined,
    undefined,
    appeared,
  ]);
});

test("a wall never counts as the text disappearing", () => {
  const check = watchFor("Sold out", "disappears");
  const page = (state) =>
    `<title>Lamp</title><p>Lamp: ${state}</p>${"<p>A brass lamp.</p>".repeat(300)}`;
  check(page("Sold out"));
  assert.match(check("<h1>403 Forbidden</h1>").error, /access block/);
  assert.match(
    check("<title>Hups</title><p>Palaamme pian.</p>").error,
    /almost empty.*Palaamme pian/,
  );
  assert.equal(check(page("Sold out")).changed, false);
  assert.match(
    check(page("$40")).message.body,
    /^present → absent on example.org\nWas: Lamp: Sold out/,
  );
});

test("the words of a maintenance notice can themselves be watched", () => {
  const check = watchFor("down for maintenance", "disappears");
  assert.equal(check("<h1>Down for maintenance</h1>").value, "present");
  assert.equal(
    check("<h1>Welcome</h1>").message.title,
    "“down for maintenance” disappeared",
  );
});

test("the preview shows the match in the page's own words", () => {
  const { excerpt, warnings } = watchFor("sold out")(
    `${"<p>Wait… « ﬁne »</p>".repeat(500)}<p>The lamp is SOLD OUT today.</p>`,
  );
  assert.match(excerpt, /^….{40,90}SOLD OUT today\.$/);
  assert.match(warnings[0], /already on the page/);
});

test("the preview warns of text that is already gone, or only nearly there", () => {
  assert.match(
    watchFor("Sold out", "disappears")("<p>Lamp</p>").warnings[0],
    /already absent.*script/,
  );
  assert.match(
    watchFor("available")("<p>Unavailable</p>").warnings[0],
    /longer word/,
  );
});

test("a page that needs scripts says so and offers its feed", () => {
  const shell =
    '<link rel="alternate" type="application/rss+xml" href="/feed"><script></script>';
  assert.match(
    watchFor("News")(shell).error,
    /needs scripts.*https:\/\/example.org\/feed$/,
  );
});

test("two reads must agree", () => {
  const [present, absent] = [{ value: "present" }, { value: "absent" }];
  assert.equal(pageText.agree(absent, present, absent), null);
  assert.equal(pageText.agree(absent, present, present), present);
});

for (const [type, source] of [
  ["text/plain", "<!DOCTYPE html><p>In <b>stock</b></p>"],
  ["text/plain", "<p>In <b>stock</b></p>"],
  ["text/plain", "<lamp> in stock"],
  ["text/xml", '<?xml version="1.0"?><html><p>In <b>stock</b></p></html>'],
  ["text/html", '<?xml encoding="utf-8" ?><p>In <b>stock</b></p>'],
  ["text/html", "<rss><item><title>In stock</title></item></rss>"],
  ["", '<?xml version="1.0"?><lamp><![CDATA[In stock]]></lamp>'],
  ["application/xml", '<lamp state="In stock"/>'],
]) {
  test(`the text is found in ${source} sent as “${type}”`, () => {
    const check = checker(pageText, { text: "in stock" });
    assert.equal(check(answer(source, { type })).value, "present");
  });
}
