import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { normaliseMessage } from "./message.js";

const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 3, numRuns: 300 });
const messageOf = (input) => normaliseMessage(input).message;

const FAMILY = "👨‍👩‍👧";
const awkward = fc.constantFrom(
  "\r\n",
  "\t",
  " ",
  "\0",
  "\x1b[31m",
  "\ud83d",
  "\ufeff",
  "e\u0301",
  FAMILY,
  "x".repeat(100),
  "long ".repeat(700),
);
const text = fc
  .array(fc.oneof(awkward, fc.string({ unit: "binary" })))
  .map((parts) => parts.join(""));
const input = fc.record({
  title: fc.option(text),
  body: text.map((start) => `${start}.`),
  url: fc.option(fc.oneof(fc.webUrl(), text)),
  event: fc.option(text),
});

test("any text becomes a message that fits its limits and can be stored", () => {
  check(input, (input) => {
    const { title, body, url } = messageOf(input);
    assert.match(title, /^\S.{0,119}$/u);
    assert.ok([...body].length <= 4000);
    assert.ok(title.isWellFormed() && body.isWellFormed());
    assert.doesNotMatch(title + body.replace(/[\n\t]/g, ""), /\p{Cc}/u);
    assert.match(url ?? "http://", /^https?:\/\//);
  });
});

test("normalising a message again changes nothing", () => {
  check(input, (input) => {
    const message = messageOf(input);
    assert.deepEqual(normaliseMessage(message), { message, warnings: [] });
  });
});

test("a long title is cut between whole characters, and the answer says so", () => {
  const character = fc.constantFrom("a", "e\u0301", "😀", "🇫🇷", "👍🏽", FAMILY);
  check(
    fc.array(character, { minLength: 121, maxLength: 140 }),
    (characters) => {
      const { message, warnings } = normaliseMessage({
        title: characters.join(""),
      });
      const starts = characters.map(
        (_, count) => `${characters.slice(0, count).join("")}…`,
      );
      assert.equal(
        message.title,
        starts.findLast((start) => [...start].length <= 120),
      );
      assert.deepEqual(warnings, ["title was cut to 120 characters."]);
    },
  );
});

test("without a title that can be seen, the body's first such line is used", () => {
  for (const title of [undefined, "", " \n", "\u200b", "\x1b[0m"]) {
    const body = "\ufeff\r\n\u200b\r\n\x1b[32mBackup  done\x1b[0m\r\n3 files";
    assert.equal(messageOf({ title, body }).title, "Backup done");
  }
});

test("a message with nothing to show is refused", () => {
  for (const input of [{}, { title: " ", body: "\n" }, { body: "\u200b" }]) {
    assert.throws(() => normaliseMessage(input), {
      status: 422,
      field: "title",
    });
  }
});

test("a link that is not a web address is dropped and the message kept", () => {
  for (const url of [
    "javascript:alert(1)",
    "example.org",
    `https://example.org/${"a".repeat(4000)}`,
  ]) {
    const { message, warnings } = normaliseMessage({ title: "Done", url });
    assert.equal(message.url, null);
    assert.match(warnings[0], /^url was dropped/);
  }
});

test("a link is kept as it was sent, but for the escapes that it lacks", () => {
  const linkOf = (url) => messageOf({ title: "Done", url }).url;
  assert.equal(linkOf("https://example.org"), "https://example.org");
  assert.equal(linkOf("https://example.org/a b"), "https://example.org/a%20b");
});

test("every kind of terminal code is removed, and the text between is kept", () => {
  for (const body of [
    "\x1b[1;31mtests\x1b(B\x1b[m failed\x1b[?25h",
    "\x1b[38:5:196mtests\x1b[0m failed\x07",
    "\x1b]0;me@host: ~/my app\x07tests failed",
    "\x1b]8;;https://example.org/a+(b)\x1b\\tests\x1b]8;;\x1b\\ failed",
  ]) {
    assert.equal(messageOf({ body }).body, "tests failed");
  }
});
