import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { withinTime } from "./timeLimit.js";

test("work that never ends is stopped, and the thread goes on", () => {
  const backtrack = () => /^(a+)+$/.test(`${"a".repeat(100)}!`);
  assert.equal(withinTime(10, backtrack), null);
  assert.equal(
    withinTime(MINUTE_MS, () => "read"),
    "read",
  );
});

test("a fault is not taken for slowness", () => {
  assert.throws(
    () => withinTime(MINUTE_MS, () => JSON.parse("{")),
    SyntaxError,
  );
});
