import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checker } from "../../testing/answers.js";
import {
  PAGE_URL,
  comparePages,
  compareVersions,
  htmlAnswer,
} from "../../testing/pages.js";
import { pageAny } from "./pageAny.js";

const WATCH = { targetUrl: PAGE_URL };
const paragraphs = (lines) => lines.map((line) => `<p>${line}</p>`).join("");
const read = (text, baseline = null) =>
  pageAny.read(htmlAnswer(paragraphs(text.split("/"))), WATCH, baseline);

test("markup and whitespace alone are no change, even when every change is asked for", () => {
  const { changed, message } = compareVersions(
    '<p class="{a|b}">Open{ |\n\t }{daily|<b>daily</b>}</p>',
    { everyChange: true },
  );
  assert.deepEqual({ changed, message }, { changed: false, message: null });
});

test("text that only a class or a style reveals is a change", () => {
  for (const attribute of [
    'class="{hidden|note}"',
    'style="{display:none|}"',
  ]) {
    const { message } = compareVersions(
      `<p>Lamp<p title="a" ${attribute}>Sold out`,
    );
    assert.equal(message.title, "Added: Sold out");
  }
});

test("the message leads with the changed words, and the diff marks them", () => {
  const { message, diff } = compareVersions(
    "<title>Fares</title><p>The fee is {2,99|3,99} EUR a trip.",
  );
  assert.deepEqual(message, {
    title: "2,99 → 3,99",
    body: "2,99 → 3,99\n“The fee is 3,99 EUR a trip.”\n\nFares",
    url: PAGE_URL,
  });
  assert.deepEqual(diff, [
    { op: "same", text: "The fee is " },
    { op: "removed", text: "2,99" },
    { op: "added", text: "3,99" },
    { op: "same", text: " EUR a trip." },
  ]);
});

for (const [template, title] of [
  ["<p>Rules{|<p>No dogs}", "Added: No dogs"],
  ["<p>Dogs are {not |}allowed", "Removed: not"],
  ["<p>Lamp<p>{Sold out|In stock}", "Sold out → In stock"],
  ["<p>Tea {$2|$3}<p>Soup<p>Cake {$4|$5}", "$2 → $3 (+1 more)"],
  ["<p>本店は{月|火}曜日に休みます", "月 → 火"],
]) {
  test(`the title is “${title}”`, () =>
    assert.equal(compareVersions(template).message.title, title));
}

test("a diff does not quote the old form of a line that changed too", () => {
  const { diff } = compareVersions("<p>Cases<p>{339|327}<p>{84|80}");
  assert.equal(
    diff.map(({ text }) => text).join("/"),
    "Cases\n/339/327/\n\n/84/80",
  );
});

test("a page that lost its heading and all its content could not be read", () => {
  const page = (content) => `<title>Jobs</title><p>Home</p>${content}`;
  const full = page(
    `<h1>Jobs</h1>${"<p>A post in the archive</p>".repeat(200)}`,
  );
  assert.match(comparePages(full, page("")).error, /almost empty/);
  assert.equal(comparePages(full, page("<h1>Jobs</h1>")).changed, true);
});

test("a page of more than 50,000 lines is refused", () => {
  assert.match(read("a/".repeat(50_001)).error, /more than 50,000 lines/);
});

test("a rewritten page gives a bounded diff and message, and no rule to ignore it", () => {
  const page = (word) =>
    paragraphs(
      Array.from({ length: 5000 }, (_, row) => `Row ${row} is ${word}`),
    );
  const { diff, message, ignore } = comparePages(page("red"), page("blue"));
  assert.ok(JSON.stringify(diff).length < 20_000);
  assert.equal(message.title, "red → blue (and more)");
  assert.equal(ignore, undefined);
});

for (const [name, reads, agreed] of [
  ["a change in both reads fires", ["Fee 5", "Fee 6", "Fee 6"], "Fee 6"],
  ["a change in one read waits", ["Fee 5", "Fee 6", "Fee 5"], null],
  [
    "text that differs on every read waits",
    ["Fee 5/Owls", "Fee 5/Bats", "Fee 5/Eels"],
    null,
  ],
  [
    "a slot that is sometimes empty waits",
    ["Fee 5/Owls", "Fee 5/Bats", "Fee 5"],
    null,
  ],
  [
    "a change beside such text fires alone",
    ["Fee 5/Owls", "Fee 6/Bats", "Fee 6/Eels"],
    "Fee 6/Owls",
  ],
  [
    "also within one line",
    ["Fee 5, ask for Owls", "Fee 6, ask for Bats", "Fee 6, ask for Eels"],
    "Fee 6, ask for Owls",
  ],
  [
    "a new line beside such text fires",
    ["Top/Owls", "Top/Bats/New", "Top/Eels/New"],
    "Top/Owls/New",
  ],
  [
    "a lost line beside such text fires",
    ["Top/Owls/Old", "Top/Bats", "Top/Eels"],
    "Top/Eels",
  ],
]) {
  test(`second read: ${name}`, () => {
    const reading = pageAny.agree(...reads.map((text) => read(text)), WATCH);
    assert.equal(reading && reading.state.text.replaceAll("\n", "/"), agreed);
  });
}

test("what only the second read showed fires if it is still there at the next check", () => {
  const baseline = pageAny.agree(
    read("Fee 5/Owls"),
    read("Fee 6/Owls"),
    read("Fee 6/Eels"),
    WATCH,
  );
  assert.equal(
    pageAny.compare(baseline, read("Fee 6/Eels", baseline), WATCH).message
      .title,
    "Owls → Eels",
  );
});

test("a page that keeps switching is reported under one title, so that its cards merge", () => {
  const check = checker(pageAny, WATCH);
  const messages = ["Red", "Blue", "Red", "Blue", "Red", "Blue"]
    .map((word) => check(htmlAnswer(word)).message)
    .slice(1);
  const switching = "example.org keeps switching between versions";
  assert.deepEqual(
    messages.map(({ title }) => title),
    ["Red → Blue", "Blue → Red", "Red → Blue", switching, switching],
  );
  assert.match(messages.at(-1).body, /^Red → Blue/);
});

for (const [label, example, alike, unlike] of [
  [
    "Numbers in “Queue #, fee # EUR”",
    "Queue {4|7}, fee 5 EUR",
    "Queue {7|12}, fee 5 EUR",
    "Queue {7|9}, fee {5|6} EUR",
  ],
  [
    "Numbers in “Edition of #”",
    "Edition of {30 June|1 July}",
    "Edition of {1|2} July",
    "{Edition|Recall} of 2 July",
  ],
  [
    "Numbers under “Wind”",
    "<p>Wind<p>{4|7}<p>Fee<p>5",
    "<p>Wind<p>{7|2}<p>Fee<p>5",
    "<p>Wind<p>7<p>Fee<p>{5|6}",
  ],
  [
    "The words after “Tip:”",
    "Tip: {walk|run}",
    "Tip: {run|swim far}",
    "{Tip|Warning}: run",
  ],
  [
    "The text under “Motto”",
    "<p>Motto<p>{Be kind|Aim high}<p>End",
    "<p>Motto<p>{Aim high|Rest}<p>End",
    "<p>Motto<p>Aim high<p>{End|Closed}",
  ],
]) {
  test(`ignore changes like this: ${label}`, () => {
    const { ignore } = compareVersions(example);
    assert.equal(ignore.label, label);
    const settings = { ignores: [JSON.parse(JSON.stringify(ignore))] };
    const { changed, ignored } = compareVersions(alike, settings);
    assert.equal(changed, false);
    assert.equal(ignored[0].reason, `Your rule: ${label}`);
    assert.equal(compareVersions(unlike, settings).changed, true);
  });
}

test("one new word fires wherever it stands, however the lines are shuffled", () => {
  const word = fc.constantFrom(
    "fee",
    "desk",
    "12",
    "views",
    "3 days ago",
    "as of 10:00",
    "© 2026",
    "open",
    "$5",
  );
  const lines = fc.array(fc.array(word, { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(lines, fc.nat(), fc.nat(), (before, row, place) => {
      const at = row % before.length;
      const after = before
        .with(at, before[at].with(place % before[at].length, "zebra"))
        .reverse();
      const { diff } = comparePages(
        ...[before, after].map((page) =>
          paragraphs(page.map((words) => words.join(" "))),
        ),
      );
      assert.ok(
        diff.some(({ op, text }) => op === "added" && text.includes("zebra")),
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});
