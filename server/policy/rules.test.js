import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { childField, fieldReader } from "./ruleFields.js";
import { compileRules } from "./rules.js";

const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 3, numRuns: 300 });
const ruleOf = (field, op, value) => ({
  when: [{ field, op, value }],
  then: {},
});

function holds(field, op, value, payload) {
  return Boolean(
    compileRules([ruleOf(field, op, value)]).first({
      message: payload,
      payload,
    }),
  );
}

function testCases(name, cases) {
  test(name, () => {
    for (const [sent, op, value, expected] of cases) {
      assert.equal(
        holds("payload.x", op, value, { x: sent }),
        expected,
        JSON.stringify([sent, op, value]),
      );
    }
  });
}

testCases("text compares however it was typed", [
  ["Build FAILED", "contains", " failed ", true],
  ["Disk\u00a0 full\n", "equals", "disk full", true],
  ["Cafe\u0301", "equals", "CAFÉ", true],
  ["Cafe\u0301", "matches", "^CAFÉ$", true],
  ['can\'t reach "db"', "equals", "can’t reach “db”", true],
  ["a+b", "contains", "a.b", false],
  ["Straße", "equals", "STRASSE", true],
  ["ΣΦΑΛΜΑ ΣΥΣΤΗΜΑΤΟΣ", "contains", "ΣΥΣ", true],
  ["İSTANBUL", "contains", "istanbul", true],
]);

testCases("spaces on both sides of a value ask for whole words", [
  ["Token broken", "contains", " ok ", false],
  ["Token broken", "notContains", " ok ", true],
  ["OK: 3 files", "contains", " ok ", true],
  ["Built (c++)", "contains", " C++ ", true],
  // Phone keyboards add this one by themselves.
  ["Build failed", "contains", "fail ", true],
]);

test("a pile of accents is read only as far as any language needs", () => {
  const x = `a${"\u0301\u0316".repeat(15_000)} failed`;
  const { folded } = fieldReader("payload.x")({ payload: { x } });
  assert.match(folded, /^á\p{M}{29} failed$/u);
});

testCases("numbers compare as numbers, and nothing else does", [
  [100, "gt", "90", true],
  ["100", "gt", 90, true],
  [90, "gt", 90, false],
  [-0.5, "lt", 0, true],
  [1.5, "equals", "1.50", true],
  ["1.5", "equals", "1.50", false],
  ["0x10", "gt", 1, false],
  ["12 errors", "gt", 1, false],
  [false, "equals", "False", true],
]);

testCases("a missing field is empty, not zero", [
  [undefined, "lt", 5, false],
  [null, "equals", "", true],
  [0, "equals", "", false],
  [undefined, "notEquals", "main", true],
  [undefined, "notContains", "main", true],
  [undefined, "matches", ".", false],
]);

testCases("a list or an object is searched as a whole", [
  [["bug", "p1"], "contains", "P1", true],
  [[{ name: "bug" }], "notContains", "bug", false],
]);

test("a path steps into lists either way, and never into what objects inherit", () => {
  const payload = { alerts: [{ status: "firing" }] };
  assert.ok(holds("payload.alerts.0.status", "equals", "firing", payload));
  assert.ok(holds("payload.alerts[0].status", "equals", "firing", payload));
  assert.ok(holds("payload.constructor.name", "equals", "", payload));
});

test("a path can name any key, whatever characters it has", () => {
  const key = fc.string({
    minLength: 1,
    unit: fc.constantFrom(..."a.[]\\/ é"),
  });
  check(key, key, (outer, inner) => {
    const field = childField(childField("payload", outer), inner);
    assert.ok(
      holds(field, "equals", "found", { [outer]: { [inner]: "found" } }),
    );
  });
});

test("patterns that run together each match as they would alone", () => {
  const piece = fc.constantFrom(
    "a",
    "B",
    "\\d+",
    ".*",
    "(ab|1)",
    "[^a]",
    "b?",
    "^",
    "$",
    "\\b",
    "a{2}",
  );
  const pattern = fc.string({ unit: piece, minLength: 1, maxLength: 4 });
  const title = fc.string({ unit: fc.constantFrom(..."aAb1 ") });
  check(fc.array(pattern), fc.array(title), (patterns, titles) => {
    const rules = compileRules(
      patterns.map((each) => ruleOf("title", "matches", each)),
    );
    for (const title of titles) {
      assert.deepEqual(
        rules.all({ message: { title } }).map(({ index }) => patterns[index]),
        patterns.filter((each) => new RegExp(each, "i").test(title)),
      );
    }
  });
});

test("a pattern that would make a backtracking engine hang gets its answer", () => {
  assert.equal(
    holds("body", "matches", "^(a+)+$", { body: `${"a".repeat(3999)}!` }),
    false,
  );
});

test("a pattern reads a whole body, and as much of a longer field", () => {
  const text = `${"😀".repeat(3997)}end`;
  assert.ok(holds("body", "matches", "end$", { body: text }));
  assert.ok(!holds("payload.log", "matches", "late", { log: `${text} late` }));
});

test("the compared start of a huge value is exact", () => {
  const rows = Array.from({ length: 20_000 }, (_, id) => ({
    id,
    tags: ["x".repeat(id % 90)],
  }));
  for (const value of [
    rows,
    { log: "é".repeat(90_000) },
    Array(90_000).fill(1),
  ]) {
    const { text } = fieldReader("payload.value")({ payload: { value } });
    assert.equal(text, JSON.stringify(value).slice(0, 32_000));
  }
});
