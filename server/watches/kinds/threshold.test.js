import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  compareThreshold,
  plainDecimal,
  thresholdWarnings,
} from "./threshold.js";

function compare(before, after, watch) {
  const [baseline, reading] = [before, after].map((number) => ({
    value: plainDecimal(number),
  }));
  return compareThreshold(baseline, reading, watch, "Depth");
}

function firesAt(values, watch) {
  return values
    .slice(1)
    .filter((value, index) => compare(values[index], value, watch).message);
}

const SERIES = [120, 130, 90, 100, 101, 150, 100, 80, 200];

for (const [name, watch, expected] of [
  ["above", { operator: "gt", threshold: 100 }, [101, 200]],
  ["at least", { operator: "gt", threshold: 100, inclusive: true }, [100, 200]],
  ["below", { operator: "lt", threshold: 100 }, [90, 80]],
  ["at most", { operator: "lt", threshold: 100, inclusive: true }, [90, 100]],
  ["equal", { operator: "eq", threshold: 100 }, [100, 100]],
  ["not equal", { operator: "ne", threshold: 100 }, [101, 80]],
  ["either way", { threshold: 100 }, [90, 100, 80, 200]],
  ["any fall", { operator: "lt" }, [90, 100, 80]],
  ["any change", {}, SERIES.slice(1)],
]) {
  test(`${name} fires only on its own edges`, () => {
    assert.deepEqual(firesAt(SERIES, watch), expected);
  });
}

test("the message leads with old → new", () => {
  const { message } = compare(9.5, 12, { operator: "gt", threshold: 10 });
  assert.equal(message.title, "Depth: 9.5 → 12");
  assert.match(message.body, /^9\.5 → 12.*goes above 10/);
});

test("a condition that already holds is a warning", () => {
  const watch = { operator: "lt", threshold: 0 };
  assert.match(thresholdWarnings("-3", watch)[0], /already holds/);
  assert.deepEqual(thresholdWarnings("0", watch), []);
});

test("every number is stored as a plain decimal that reads back", () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (n) => {
      assert.match(plainDecimal(n), /^-?\d+(\.\d+)?$/);
      assert.ok(Number(plainDecimal(n)) === n);
    }),
    { seed: 1 },
  );
});
