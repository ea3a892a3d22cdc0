import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";
import { NO_FLOOD, meterAlert } from "./flood.js";

const alert = fc.record({
  waitMs: fc.constantFrom(0, 1, 5000, 30_000, MINUTE_MS),
  reach: fc.constantFrom("banner", "banner", "banner", "breakthrough"),
  critical: fc.constantFrom(false, false, false, true),
});

test("an alert is stopped exactly when it is ordinary and the last minute was full", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 5 }),
    fc.array(alert, { size: "medium" }),
    (limit, alerts) => {
      const passed = [];
      let flood = NO_FLOOD;
      let now = Date.UTC(2027, 0);
      for (const decision of alerts) {
        now += decision.waitMs;
        const isFull =
          passed.filter((at) => now - at < MINUTE_MS).length >= limit;
        const result = meterAlert(flood, decision, limit, now);
        assert.equal(
          result.stopped,
          isFull && decision.reach === "banner" && !decision.critical,
        );
        if (!result.stopped) passed.push(now);
        flood = result.flood;
      }
    },
  );
  fc.assert(property, { seed: 3 });
});
