import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { answer, checker } from "../../testing/answers.js";
import { jsonThreshold } from "./jsonThreshold.js";

const watching = (jsonPath, fields) =>
  checker(jsonThreshold, {
    jsonPath,
    operator: "gt",
    threshold: 100,
    ...fields,
  });

const STATS = {
  queue: { depth: 7, name: "mail", errorRate: 1e-7, paused: null },
  items: [
    { sku: "a", price: "1.299,50 €" },
    { sku: "b", price: 20 },
  ],
  "disk.free": 3,
};

for (const [name, value] of [
  ["queue.depth", "7"],
  ["depth", "7"],
  ["Queue depth", "7"],
  ["error rate", "0.0000001"],
  ["$.items[0].price", "1299.5"],
  ["items[-1].price", "20"],
  ["$.items[?@.sku=='b'].price", "20"],
  ["items.length", "2"],
  ["disk.free", "3"],
]) {
  test(`${name} names a field`, () => {
    assert.equal(watching(name)(answer(STATS)).value, value);
  });
}

test("a name that fits several fields offers them", () => {
  const { error, candidates } = watching("price")(answer(STATS));
  assert.match(error, /Several fields/);
  assert.deepEqual(
    candidates.map(({ selector }) => selector),
    ["items[0].price", "items[1].price"],
  );
});

for (const [name, response, reason] of [
  ["size", answer(STATS), /no field size/],
  ["paused", answer(STATS), /null, not a number/],
  ["queue.name", answer(STATS), /"mail", not a number/],
  ["items", answer(STATS), /add \.length/],
  ["constructor.length", answer(STATS), /no field/],
  ["depth", answer({ depth: 0 }, { status: 401 }), /401/],
  ["depth", answer('{"depth": 1'), /not valid JSON/],
  ["depth", answer('{"a":'.repeat(3e5)), /64 levels/],
]) {
  test(`${name} is an error, never 0, where it reads ${reason}`, () => {
    assert.match(watching(name)(response).error, reason);
  });
}

test("a byte order mark and brackets inside strings do no harm", () => {
  const source = `\ufeff${JSON.stringify({ note: `"${"[".repeat(99)}`, depth: 4 })}`;
  assert.equal(watching("depth")(answer(source)).value, "4");
});

test("a field fires on crossing, and no namesake stands in for it", () => {
  const check = watching("depth");
  check(answer({ queue: { depth: 90 } }));
  assert.match(check(answer({ pool: { depth: 500 } })).error, /queue\.depth/);
  assert.equal(
    check(answer({ queue: { depth: 120 } })).message.title,
    "depth: 90 → 120",
  );
  assert.equal(check(answer({ queue: { depth: 130 } })).message, null);
});

test("numbers are compared, not their spelling", () => {
  const check = watching("price", { operator: null, threshold: null });
  check(answer('{"price": 2879.2}'));
  assert.equal(check(answer('{"price": 2879.20}')).changed, false);
});

test("a text field fires when it stops being the named word", () => {
  const check = watching("status", {
    operator: "ne",
    threshold: null,
    text: "ok",
  });
  check(answer({ status: "OK" }));
  assert.equal(
    check(answer({ status: "degraded" })).message.title,
    "status: OK → degraded",
  );
});

test("an address that turns out to be a page is read as one", () => {
  const page = answer("<p>Visitors: 12</p>", { type: "text/html" });
  assert.deepEqual(watching("Visitors")(page).becomes, {
    kind: "number_threshold",
    selector: "Visitors",
    jsonPath: null,
  });
});

test("every field on offer can be chosen", () => {
  fc.assert(
    fc.property(fc.json(), (source) => {
      for (const { selector } of watching("no such field")(answer(source))
        .candidates) {
        assert.equal(watching(selector)(answer(source)).error, undefined);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("“value” is the field of that name, or else the only number", () => {
  assert.equal(watching("value")(answer({ id: 3, value: 42 })).value, "42");
  assert.equal(watching("value")(answer({ depth: 7 })).value, "7");
});
