import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { describe, test } from "node:test";

import { DEFAULT_WATCH_INTERVAL_MIN } from "@webhook-inbox/contract/enums";

import { interpret } from "./interpret.js";

const EXAMPLES = new URL("./examples/", import.meta.url);
const SIGNS = { lt: "<", gt: ">", eq: "=", ne: "!=" };

/** A watch in the notation of the example files. */
function summarise(watch, withAddress) {
  if (watch.missing.target) return "no target";
  if (watch.missing.condition) return "no condition";
  return [
    watch.kind,
    watch.direction,
    watch.selector,
    watch.jsonPath,
    watch.operator && SIGNS[watch.operator] + (watch.inclusive ? "=" : ""),
    watch.threshold,
    watch.text,
    watch.intervalMin === DEFAULT_WATCH_INTERVAL_MIN
      ? null
      : `@${watch.intervalMin}`,
    withAddress ? `<${watch.targetUrl}>` : null,
  ]
    .filter((field) => field !== null)
    .join(" ");
}

for (const file of readdirSync(EXAMPLES)) {
  const [, ...lines] = readFileSync(new URL(file, EXAMPLES), "utf8")
    .trim()
    .split(/\r?\n/);
  describe(file, () => {
    for (const line of lines) {
      const [sentence, expected] = line.split(" ⇒ ");
      test(sentence, () => {
        const withAddress = expected.includes("<http");
        assert.equal(summarise(interpret(sentence), withAddress), expected);
      });
    }
  });
}
