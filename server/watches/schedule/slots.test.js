import assert from "node:assert/strict";
import { test } from "node:test";
import { WATCH_INTERVALS_MIN } from "@webhook-inbox/contract/enums";
import { MINUTE_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";
import { nextCheckAfter } from "./slots.js";

const ids = fc.noBias(fc.uuid({ version: 7 }));
const watches = fc.record({
  id: ids,
  intervalMin: fc.constantFrom(...WATCH_INTERVALS_MIN),
});
const times = fc.integer({ min: 1e12, max: 3e12 });

test("the next check is between a quarter of the interval and all of it away", () => {
  fc.assert(
    fc.property(watches, times, (watch, now) => {
      const waitMin = (nextCheckAfter(watch, now) - now) / MINUTE_MS;
      return waitMin >= watch.intervalMin / 4 && waitMin <= watch.intervalMin;
    }),
    { seed: 1 },
  );
});

test("slow checks do not make the schedule drift", () => {
  fc.assert(
    fc.property(watches, times, fc.nat(40 * SECOND_MS), (watch, now, late) => {
      const after = (due) => nextCheckAfter(watch, due + late);
      const settled = after(after(now));
      return after(settled) - settled === watch.intervalMin * MINUTE_MS;
    }),
    { seed: 1 },
  );
});

test("watches made at one instant spread over the interval", () => {
  const perMinute = [0, 0, 0, 0, 0];
  for (const id of fc.sample(ids, { seed: 1, numRuns: 1000 })) {
    const watch = { id, intervalMin: 5 };
    const due = nextCheckAfter(watch, nextCheckAfter(watch, 2e12));
    perMinute[Math.floor(due / MINUTE_MS) % 5] += 1;
  }
  assert.ok(
    perMinute.every((count) => count > 150 && count < 250),
    `${perMinute}`,
  );
});
