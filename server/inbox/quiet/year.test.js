import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";
import { YEAR, anySettings } from "../../testing/quietModel.js";
import { startTestServer } from "../../testing/server.js";
import { addSleeper } from "../../testing/sleeper.js";

const SEED = 4;
const SLEEPERS = 5;
const [START, END] = [Date.UTC(YEAR, 0, 1), Date.UTC(YEAR, 11, 31)];
const UPTIME_MAX_MS = 25 * DAY_MS;

const deed = (weight, name, argument = fc.constant()) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const sends = fc.record({ loud: fc.boolean(), critical: fc.boolean() });
const deeds = fc.oneof(
  deed(16, "sendAll", fc.array(sends, { minLength: 1, maxLength: 5 })),
  deed(3, "edit", anySettings),
  deed(1, "switchOff"),
  deed(2, "beQuiet", fc.integer({ min: 1, max: 2000 })),
  deed(1, "endQuiet"),
  deed(1, "release"),
);
const steps = fc.noBias(
  fc.record({
    sleeper: fc.nat(SLEEPERS - 1),
    deeds: fc.array(deeds, { minLength: 1, maxLength: 2 }),
    waitMin: fc.oneof(fc.nat(2), { weight: 3, arbitrary: fc.nat(7500) }),
    // Stops a minute before the sleeper's quiet begins or ends, or just as it does.
    beforeEdgeMin: fc.option(fc.nat(1), { freq: 2 }),
    restartDie: fc.nat(60),
  }),
);

async function timeOfNextStep({ clock }, sleeper, { waitMin, beforeEdgeMin }) {
  const waited = clock.now() + waitMin * MINUTE_MS;
  if (beforeEdgeMin === null) return waited;
  return Math.min(
    waited,
    (await sleeper.nextEdge()) - beforeEdgeMin * MINUTE_MS,
  );
}

test("in a year of sends, edits, failures and restarts, nobody is woken wrongly and each card arrives once", async (t) => {
  const server = await startTestServer(t, {
    now: START,
    env: { RATE_LIMITS: "off" },
  });
  const sleepers = [];
  for (const settings of fc.sample(anySettings, {
    seed: SEED,
    numRuns: SLEEPERS,
  }))
    sleepers.push(await addSleeper(t, server, settings));
  const everyone = (name) =>
    Promise.all(sleepers.map((sleeper) => sleeper[name]()));
  let restartedAt = server.clock.now();
  let restarts = 0;

  for (const step of fc.sample(steps, { seed: SEED, numRuns: 2000 })) {
    const sleeper = sleepers[step.sleeper];
    const now = await timeOfNextStep(server, sleeper, step);
    server.setClock(now);
    if (now > END) break;
    if (step.restartDie === 0 || now - restartedAt > UPTIME_MAX_MS) {
      await server.restart();
      await everyone("openApp");
      restartedAt = now;
      restarts += 1;
    }
    await server.runJobs();
    await everyone("check");
    for (const [name, argument] of step.deeds) {
      await sleeper[name](argument);
      await server.runJobs();
      await sleeper.check();
    }
  }
  assert.ok(server.clock.now() > END);

  await everyone("endQuiet");
  await everyone("switchOff");
  await server.runJobs();
  await everyone("check");
  await server.advance(MINUTE_MS);
  const held = (await everyone("finish")).reduce((sum, each) => sum + each);
  assert.ok(held > 100);
  t.diagnostic(`${held} cards held, ${restarts} restarts`);
});
