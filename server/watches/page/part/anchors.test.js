import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { watchHtml } from "../../../testing/partWatch.js";
import { pagePart } from "../../kinds/pagePart.js";

const watchPart = (html, selector) => watchHtml(pagePart, html, { selector });

for (const [name, selector, before, after, value] of [
  [
    "its class is renamed and its block moves",
    ".x1",
    `<p>Ferries</p><div><span>Status</span><span class="x1">Running</span></div><p>Bye</p>`,
    `<div><span>Status</span><span class="q7">Cancelled</span></div><p>Ferries</p>`,
    "Cancelled",
  ],
  [
    "its id is renamed and only its neighbours stay",
    "#state",
    `<p>Ferries</p><p id="state">Running</p><p>Bye</p>`,
    `<p>Ferries</p><p id="now">Cancelled</p><p>Bye</p>`,
    "Cancelled",
  ],
  [
    "it moves and only its opening words stay",
    "#notice",
    `<p>Ferries</p><p id="notice">The harbour office closes at 5</p><p>Bye</p>`,
    `<p>The harbour office closes at 6</p><p>Boats</p>`,
    "The harbour office closes at 6",
  ],
  [
    "its heading is reworded",
    "Opening hours",
    `<h2>Opening hours</h2><p id="hours">9 to 5</p><h2>Map</h2>`,
    `<h2>When to come</h2><p id="hours">9 to 6</p><h2>Map</h2>`,
    "9 to 6",
  ],
  [
    "its table becomes a list of boxes",
    "Gate",
    `<table><tr><td>Gate<td>A4<tr><td>Seat<td>9C</table>`,
    `<div><div>Seat</div><div>9C</div></div><div><div>Gate</div><div>B2</div></div>`,
    "B2",
  ],
  [
    "another section gains the same label",
    "Phone",
    `<h2>North</h2><p>Phone: 0101</p><p>Open daily</p>`,
    `<h2>South</h2><p>Phone: 0202</p><h2>North</h2><p>Phone: 0303</p><p>Open daily</p>`,
    "0303",
  ],
]) {
  test(`a part is still found when ${name}`, () => {
    const reading = watchPart(before, selector).check(after);
    assert.equal(reading.value ?? reading.error, value);
    assert.ok(reading.message);
  });
}

for (const [name, selector, before, after] of [
  [
    "the next paragraph moves up",
    "#b",
    `<p>Apples</p><p id="b">Pears</p><p>Plums</p>`,
    `<p>Apples</p><p>Plums</p>`,
  ],
  [
    "its label is left with no value",
    "Status",
    `<p>Status: Open</p><p>Call us</p>`,
    `<p>Status:</p><p>Call us</p>`,
  ],
  [
    "another row takes over its id, class and wording",
    "Widget",
    `<table><tr><td>Widget<td id="top" class="yes">Ready<tr><td>Gadget<td>Late</table>`,
    `<table><tr><td>Gadget<td id="top" class="yes">Ready</table>`,
  ],
  [
    "the footer has the same words",
    "Opening hours",
    `<h2>Opening hours</h2><p>9 to 5</p><footer><p>Opening hours</p><p>Jobs</p></footer>`,
    `<h2>Moved</h2><footer><p>Opening hours</p><p>Jobs</p></footer>`,
  ],
  [
    "a sentence shares a word with its name",
    "hours",
    `<h2>Opening hours</h2><p>9 to 5</p><h2>Post</h2><p>Sent within 24 hours</p>`,
    `<h2>Post</h2><p>Sent within 24 hours</p>`,
  ],
  [
    "a longer name contains its name",
    "Pro price",
    `<h2>Pro</h2><p>$10</p><h2>Pro Max</h2><p>$20</p>`,
    `<h2>Pro Max</h2><p>$20</p>`,
  ],
]) {
  test(`a removed part is an error quoting its last value when ${name}`, () => {
    const watch = watchPart(before, selector);
    const { error, value } = watch.check(after);
    assert.equal(
      error ?? value,
      `“${selector}” is no longer on the page. It last read “${watch.value}”.`,
    );
  });
}

test("a part that vanishes for one check and comes back is no change", () => {
  const page = `<h1>Ferries</h1><p id="state">Running</p><p>Bye</p>`;
  const watch = watchPart(page, "#state");
  assert.ok(watch.check("<h1>Ferries</h1><p>Bye</p>").error);
  assert.equal(watch.check(page).changed, false);
});

test("changes elsewhere and in spacing stay quiet, and one digit fires", () => {
  const page = (hours, news) =>
    `<h2>Hours</h2><p>${hours}</p><h2>News</h2><p>${news}</p>`;
  const watch = watchPart(page("Open 9 to 5", "Chess"), "Hours");
  assert.equal(
    watch.check(page("Open&nbsp;9\n to <b>5</b>", "Go")).message,
    null,
  );
  assert.match(watch.check(page("Open 9 to 6", "Go")).message.title, /5.*→.*6/);
});

test("a counter is noise in a section, and news when it is the part", () => {
  const page = (views, age) =>
    `<h2>Clip</h2><p>How to fold a paper boat</p><p id="n">${views} views</p><p id="age">${age} minutes ago</p>`;
  const fires = (selector) =>
    watchPart(page(120, 5), selector).check(page(135, 9)).changed;
  assert.deepEqual(["Clip", "#n", "#age"].map(fires), [false, true, false]);
});

test("a change counts only when the second read shows it too", () => {
  for (const [selector, page] of [
    ["Status", (word) => `<p>Status: gate ${word}</p>`],
    ["price", (word) => `<p>Price: $${word}</p>`],
  ]) {
    const [old, fresh] = [4, 7].map((n) => watchPart(page(n), selector));
    const watch = { selector, ignores: [] };
    assert.equal(pagePart.agree(old, fresh, fresh, watch).value, fresh.value);
    assert.equal(pagePart.agree(old, fresh, old, watch), null);
  }
});

const LABELS = ["Gate", "Platform", "Next boat", "Captain", "Route"];
const LAYOUTS = [
  (label, value) => `<h2>${label}</h2><p>${value}</p>`,
  (label, value) => `<p><b>${label}:</b> ${value}</p>`,
  (label, value) => `<dl><dt>${label}</dt>\n<dd>${value}</dd></dl>`,
  (label, value) => `<table><tr><th>${label}<td>${value}</table>`,
  (label, value) => `<div><div>${label}</div><div>${value}</div></div>`,
];
const designs = fc.record({
  labels: fc.shuffledSubarray(LABELS, { minLength: LABELS.length }),
  layout: fc.constantFrom(...LAYOUTS),
  wrappers: fc.nat(3),
});

function render({ labels, layout, wrappers }, version) {
  const blocks = labels.map((label) => {
    const mark = `${version}${LABELS.indexOf(label)}`;
    const block = layout(label, `<span class="${mark}">is ${mark}</span>`);
    return "<div>".repeat(wrappers) + block + "</div>".repeat(wrappers);
  });
  return `<h1>Harbour</h1>${blocks.join("")}<footer>Bye</footer>`;
}

test("any redesign keeps the part, and none makes another stand in for it", () => {
  const indexes = fc.nat(LABELS.length - 1);
  fc.assert(
    fc.property(designs, designs, indexes, fc.boolean(), (a, b, i, byCss) => {
      const watch = () =>
        watchPart(render(a, "old"), byCss ? `.old${i}` : LABELS[i]);
      assert.equal(watch().check(render(b, "new")).value, `is new${i}`);

      const labels = b.labels.filter((label) => label !== LABELS[i]);
      const { error } = watch().check(render({ ...b, labels }, "new"));
      assert.match(error, /no longer on the page/);
    }),
    { seed: 5, numRuns: 200 },
  );
});
