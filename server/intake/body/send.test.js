import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readSend } from "./send.js";

const FORM = "application/x-www-form-urlencoded";
const JSON_TYPE = "application/json";
const BLANK = { title: "", body: "", url: "", critical: false };
const SEEDED = { seed: 2, numRuns: 300 };

const read = (content, type = FORM, query = {}) =>
  readSend(Buffer.from(content), type, query);

async function readParts(parts) {
  const form = new FormData();
  for (const part of parts) form.append(...part);
  const encoded = new Response(form);
  return read(await encoded.arrayBuffer(), encoded.headers.get("content-type"));
}

for (const text of [
  "backup failed: 100% & rising",
  "x=5 is too high",
  "load=9&rising",
  "critical=3 warnings=7",
  "[ERROR] disk full",
  "{worker-3} stopped",
  "1+1%20",
  "42",
  "see https://example.org/?a=1&title=2",
  '<meta charset="windows-1251"> café',
  '{"level":"info"}\n{"level":"error"}\n',
]) {
  test(`curl -d ${JSON.stringify(text)} is the body, unchanged`, () => {
    assert.deepEqual(read(text).fields, { ...BLANK, body: text });
  });
}

for (const [text, expected] of [
  ["title=Build+done&body=a%26b", { title: "Build done", body: "a&b" }],
  [
    "title=R&D is at 100%&body=5%failed",
    { title: "R&D is at 100%", body: "5%failed" },
  ],
  ["title=Disk%20at%2095%", { title: "Disk at 95%" }],
  [
    "title=C++ build&body=one%0Atwo more",
    { title: "C++ build", body: "one\ntwo more" },
  ],
  ["host=db&message=down&critical=yes&", { body: "down", critical: true }],
  [
    "url=https://example.org/a%20b?x=1&y=2+3&title=Link",
    { title: "Link", url: "https://example.org/a%20b?x=1&y=2+3" },
  ],
  ['{"title":"a=b&c","critical":"1"}', { title: "a=b&c", critical: true }],
  ['\ufeff {"Title":"Hi","text":"there"}\r\n', { title: "Hi", body: "there" }],
  ['{"title":null,"body":"","message":"x","critical":null}', { body: "x" }],
  ['{"body":"x","message":{"id":1},"text":5}', { body: "x" }],
]) {
  test(`curl -d ${JSON.stringify(text)} gives its fields`, () => {
    assert.deepEqual(read(text).fields, { ...BLANK, ...expected });
  });
}

for (const [text, type, message, field] of [
  ['{"title": "x"', FORM, /JSON cannot be read/],
  ['{"title": "x",}', "text/plain", /JSON cannot be read/],
  ["'{title:Done}'", FORM, /quotes/],
  ["Build done", JSON_TYPE, /JSON cannot be read/],
  ['[{"title":"x"}]', JSON_TYPE, /not a list/],
  ['{"title":42}', JSON_TYPE, /not a number/, "title"],
  ['{"message":{}}', FORM, /not an object/, "message"],
  ['{"title":"x","critical":[1]}', FORM, /true or false/, "critical"],
  ["title=x&critical=maybe", FORM, /true or false/, "critical"],
  [`{"a":${"[".repeat(64)}`, JSON_TYPE, /64 levels/],
  [`title=x${"&a=1".repeat(1000)}`, FORM, /1000 fields/],
  ["title=x", "multipart/form-data", /boundary/],
  [[0x89, 0x50, 0, 0xff], "image/png", /not text/, "body"],
]) {
  test(`${text.slice(0, 30)} as ${type} is refused with its cause`, () =>
    assert.rejects(async () => read(text, type), {
      message,
      ...(field && { field }),
    }));
}

test("declared plain text is read as JSON only if it names a title or a body", () => {
  for (const body of ['{"level":"error","msg":"x"}', '{"job": 4} failed'])
    assert.deepEqual(read(body, "text/plain").fields, { ...BLANK, body });
  assert.equal(read('{"job":4,"title":"x"}', "text/plain").fields.title, "x");
});

test("an error about broken JSON does not quote it", () => {
  assert.throws(
    () => read('{"token": hunter2}'),
    ({ message }) => !message.includes("hunter2"),
  );
});

test("a declared charset and a UTF-16 byte-order mark are honoured", () => {
  const windows = Buffer.from([0x35, 0x80, 0xe9]);
  const utf16 = Buffer.from('\ufeff{"title":"café"}', "utf16le");
  assert.equal(
    read(windows, "text/plain; charset=windows-1252").fields.body,
    "5€é",
  );
  assert.equal(
    read("title=caf%E9", `${FORM}; charset=ISO-8859-1`).fields.title,
    "café",
  );
  assert.equal(read(utf16).fields.title, "café");
});

test("the query fills in only what the request leaves out", () => {
  const query = { key: "k", title: "Backup", critical: "1" };
  assert.deepEqual(read("the log", FORM, query).fields, {
    ...BLANK,
    title: "Backup",
    body: "the log",
    critical: true,
  });
  const { fields, payload } = read("title=Own&host=db", FORM, query);
  assert.equal(fields.title, "Own");
  assert.deepEqual(payload, { title: "Own", host: "db" });
});

test("multipart takes text files into the body and leaves others out", async () => {
  const { fields, warnings } = await readParts([
    ["title", "Nächtlich"],
    ["body", "See the log"],
    ["log", new Blob(["line 1\nline 2"]), "run.log"],
    ["shot", new Blob([Buffer.from([0x89, 0, 0xff])]), "shot.png"],
  ]);
  assert.equal(fields.title, "Nächtlich");
  assert.equal(fields.body, "See the log\n\nline 1\nline 2");
  assert.deepEqual(warnings, ["shot.png is not text and was left out."]);
});

test("multipart has the same limit on fields as a form", () =>
  assert.rejects(readParts(Array(1001).fill(["title", "x"])), /1000 fields/));

test("properly encoded fields come back exactly, as JSON or as a form", () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
  const sends = fc.record({
    title: text,
    body: text,
    url: fc.webUrl({ withQueryParameters: true }),
    critical: fc.boolean(),
  });
  const survives = (sent) => {
    assert.deepEqual(read(JSON.stringify(sent)).fields, { ...sent });
    assert.deepEqual(read(String(new URLSearchParams(sent))).fields, {
      ...sent,
    });
  };
  fc.assert(fc.property(sends, survives), SEEDED);
});
