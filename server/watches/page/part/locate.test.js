import assert from "node:assert/strict";
import { test } from "node:test";

import { shopPage, watchHtml } from "../../../testing/partWatch.js";
import { pagePart } from "../../kinds/pagePart.js";

const preview = (html, selector) => watchHtml(pagePart, html, { selector });

const LIBRARY = `<title>Town library</title>
  <nav><a href="#hours">Opening hours</a><a href="/news">News</a></nav>
  <h1>Town library</h1>
  <section><div class="card-header"><h2>Opening Hours</h2><img src="clock.png"></div>
    <p>Mon–Fri 9:00–17:00</p><h3>Holidays</h3><p>Closed</p></section>
  <h2>What’s on</h2><ul><li>Chess</li><li>Story time</li></ul>
  <h2>North branch</h2><p><b>Phone:</b> 555 0101 <b>Desk:</b> 4</p>
  <h2>South branch</h2><p>Phone: 555 0202</p>
  <h2>Fees</h2>
  <table><thead><tr><th>Service<th>Fee<th>Limit</thead>
    <tr><td>Printing<td>$0.10<td>50 pages<tr><td>Room hire<td>$12<td>2 hours</table>
  <h2>Visiting</h2>
  <dl><dt>Lift<dd>Working<dt>Café<dd>Shut<dd>Reopens in May</dl>
  <div><div>Wait</div><div>Short</div></div>
  <details><summary>Parking</summary><p>Behind the hall</p></details>
  <p id="flood-alert">River is high</p><p class="note">One</p><p class="note">Two</p>
  <p>The next book sale is on 4 May.</p><p>.NET version: 8</p>
  <aside><time>Today</time></aside><footer>Run by the council</footer>`;

for (const [selector, value] of [
  ["opening hours", "Mon–Fri 9:00–17:00 Holidays Closed"],
  ["Holidays section", "Closed"],
  ["what's on", "Chess Story time"],
  ["whats on", "Chess Story time"],
  ["North branch › Phone", "555 0101"],
  ["North branch phone", "555 0101"],
  ["phone of the South branch", "555 0202"],
  ["Desk", "4"],
  ["Room hire", "$12 2 hours"],
  ["Printing row", "$0.10 50 pages"],
  ["Limit column", "50 pages 2 hours"],
  ["Printing limit", "50 pages"],
  ["fee for room hire", "$12"],
  ["Café", "Shut Reopens in May"],
  ["cafe", "Shut Reopens in May"],
  ["Wait", "Short"],
  ["Parking", "Behind the hall"],
  ["flood alert", "River is high"],
  ["next book sale", "The next book sale is on 4 May."],
  [".NET version", "8"],
  ["#flood-alert", "River is high"],
  [".note", "One Two"],
  ["ul > li:first-child", "Chess"],
  ["aside time", "Today"],
  ["h1", "Town library"],
  ["headline", "Town library"],
]) {
  test(`“${selector}” picks out its part`, () => {
    const { error, value: found } = preview(LIBRARY, selector);
    assert.equal(found ?? error, value);
  });
}

for (const html of [
  `<p><strong>Hours</strong></p><p>Mon 9–5</p><p>Tue 9–6</p><p><b>Contact</b></p><p>555</p>`,
  `<p><b>Hours:</b></p><p><b>Mon</b> 9–5</p><p><b>Tue</b> 9–6</p><h2>Contact</h2>`,
  `<p><b>Hours</b><br>Mon 9–5<br>Tue 9–6</p><p>Call us</p>`,
  `<div><div class="card-title">Hours</div><p>Mon 9–5</p><p>Tue 9–6</p></div><p>Call us</p>`,
  `<p class="font-bold">Hours</p><p>Mon 9–5</p><p>Tue 9–6</p><footer>Call us</footer>`,
  `<p>Hours: Mon 9–5<br>Tue 9–6<br>Phone: 555</p>`,
  `<p>Hours:<br>Mon 9–5<br>Tue 9–6</p><p>Call us</p>`,
]) {
  test(`a title that is no heading covers all its lines in ${html}`, () => {
    assert.equal(preview(html, "Hours").value, "Mon 9–5 Tue 9–6");
  });
}

test("a name that fits two places is refused, and both are offered first", () => {
  const { error, candidates } = preview(LIBRARY, "Phone");
  assert.match(error, /several places/);
  assert.deepEqual(
    candidates.slice(0, 2).map(({ text }) => text),
    ["555 0101", "555 0202"],
  );
});

test("a mistyped name offers the part that was meant", () => {
  const { error, candidates } = preview(LIBRARY, "opening huors");
  assert.match(error, /was not found/);
  assert.equal(candidates[0].label, "Opening Hours");
});

test("every candidate reads what it shows when it is tapped", () => {
  const shop = shopPage("<p>$24.99</p><p>In stock</p><p>Weight: 300 g</p>");
  for (const html of [LIBRARY, shop]) {
    const { candidates } = preview(html, "nothing like it");
    assert.ok(candidates.length >= 3);
    for (const { selector, text } of candidates) {
      const { state } = preview(html, selector);
      const read = state.text.replaceAll("\n", " ");
      assert.ok(read.startsWith(text.replace(/…$/, "")), selector);
    }
  }
});

test("a status page offers its components, and an article no price or stock", () => {
  const row = (name) => `<div><span>${name}</span> <span>Working</span></div>`;
  const html = `${row("API")}${row("Mail")}<p>Coming soon: a plan that costs just $5</p>`;
  const offered = preview(html, "nothing").candidates.map((c) => c.selector);
  assert.deepEqual(offered.sort(), ["API", "Coming soon", "Mail"]);
});

test("broken CSS and hidden elements are not found", () => {
  const html = `<p>Welcome</p><p id="secret" hidden>Hush</p>`;
  for (const selector of [
    "#secret",
    "p[",
    "p:unknown",
    "p::before",
    ">",
    "›",
  ]) {
    assert.match(preview(html, selector).error, /was not found/, selector);
  }
});

test("an empty element is watched, with a warning", () => {
  const watch = preview(`<p>Welcome</p><div id="alert"></div>`, "#alert");
  assert.match(watch.warnings[0], /empty/);
  const { message } = watch.check(`<p>Welcome</p><div id="alert">Flood</div>`);
  assert.match(message.title, /Flood/);
});

test("an address that answers JSON becomes a watch on that field", () => {
  assert.deepEqual(preview(`{"status": "ok"}`, "status").becomes, {
    kind: "json_threshold",
    jsonPath: "status",
    selector: null,
  });
});

test("a selector whose cost outgrows the page is refused", () => {
  const wide = "<p>x</p>".repeat(20_000);
  const deep = `${"<div>".repeat(400)}x`;
  for (const [html, selector] of [
    [wide, "h2 ~ p"],
    [wide, "p:nth-last-of-type(2)"],
    [deep, ".none div div div div div div"],
  ]) {
    assert.match(preview(html, selector).error, /takes too long/, selector);
  }
});

test("a row or column is told from a heading of the same name", () => {
  const page = (rows) => `<h1>Status</h1><h2>Red</h2><p>Our oldest line</p>
    <table><tr><th>Line<th>Status${rows}<tr><td>Blue<td>Fine</table>`;
  const both = page("<tr><td>Red<td>Late");
  assert.equal(preview(both, "Status column").value, "Late Fine");
  const watch = preview(both, "Red row");
  assert.equal(watch.value, "Late");
  assert.match(watch.check(page("")).error, /no longer on the page/);
});

test("a watched status may read like an error page, but not like a bot check", () => {
  const page = (status) => `<p id="status">${status}</p>`;
  const { check } = preview(page("Operational"), "#status");
  for (const status of ["Under maintenance", "Error", "Service unavailable"]) {
    assert.equal(check(page(status)).value, status);
  }
  assert.match(check(page("Access denied")).error, /access block/);
  assert.match(check("<h1>502 Bad Gateway</h1>").error, /error page/);
});

test("a time of update fires when it is all that was picked", () => {
  const page = (time) => `<p id="stamp">Updated ${time}</p>`;
  const { message } = preview(page("10:15"), "#stamp").check(page("10:30"));
  assert.equal(message.title, "10:15 → 10:30");
});
