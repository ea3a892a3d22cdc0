import assert from "node:assert/strict";
import { test } from "node:test";
import { readHook } from "./hook.js";

const FORM = "application/x-www-form-urlencoded";

for (const [name, text, type, expected] of [
  ["JSON under any type", '\ufeff{"a":[1]}', "text/plain", { a: [1] }],
  [
    "JSON wrapped in a form",
    "payload=%7B%22a%22%3A%22b+c%22%7D",
    FORM,
    { a: "b c" },
  ],
  [
    "wrapped JSON typed by hand",
    'payload={"text": "R&D at 5%"}',
    FORM,
    { text: "R&D at 5%" },
  ],
  ["a plain form", "status=up&data=7", FORM, { status: "up", data: "7" }],
  [
    "ids too long for a number",
    String.raw`{"id": 820982911946154508, "us": 1799285653363000, "quoted": "{\"id\":820982911946154508}"}`,
    "application/json",
    {
      id: "820982911946154508",
      us: 1799285653363000,
      quoted: '{"id":820982911946154508}',
    },
  ],
  ["broken JSON", '{"a":', "application/json", '{"a":'],
  ["XML", "<up/>", "application/xml", "<up/>"],
  ["bytes", [0, 0xff], "application/zip", "2 bytes that are not text"],
]) {
  test(`a webhook may post ${name}`, async () => {
    assert.deepEqual(await readHook(Buffer.from(text), type), expected);
  });
}

test("a webhook may wrap JSON in a multipart form", async () => {
  const text =
    '--b\r\nContent-Disposition: form-data; name="data"\r\n\r\n{"msg":"up"}\r\n--b--\r\n';
  const payload = await readHook(
    Buffer.from(text),
    "multipart/form-data; boundary=b",
  );
  assert.deepEqual(payload, { msg: "up" });
});

test("JSON that would take seconds to parse is refused with its limit", async () => {
  for (const [text, limit] of [
    ["[".repeat(65), /64 levels/],
    [`[${"{},".repeat(1_000_000)}1]`, /objects and lists/],
    [`{${'"a":{"b":1},'.repeat(100_000)}"z":1}`, /fields in one object/],
  ]) {
    await assert.rejects(readHook(Buffer.from(text)), limit);
  }
});

test("a log that only starts like JSON meets none of its limits", async () => {
  const log = `[INFO] ${"{ ".repeat(100)}`;
  assert.equal(await readHook(Buffer.from(log)), log);
});

test("a number of twenty million digits does not break the reader", async () => {
  const text = `{"a":${"1".repeat(20_000_000)}}`;
  assert.deepEqual(await readHook(Buffer.from(text)), { a: Infinity });
});
