import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { startTestServer } from "../../server/testing/server.js";
import { startSite } from "../../server/testing/site.js";
import { createInstallation, samePortAs } from "../support/installation.js";

const KILLS = Number(process.env.KILLS ?? 5);
const LIFETIMES_MS = fc.sample(fc.noBias(fc.integer({ min: 150, max: 1300 })), {
  seed: 7,
  numRuns: KILLS,
});
const ALL_DAY = { minutes: 24 * 60 };

async function addOwner(server, site, name) {
  const email = `${name}@example.org`;
  const owner = await server.signIn({ email, plan: "send" });
  const target = site.serve(`/${name}`, "ok");
  await owner.post("/destinations", { kind: "webhook", target });
  return {
    ...owner,
    source: await owner.addSource(),
    answered: [],
    received: () =>
      site.requests
        .filter(({ path, body }) => path === `/${name}` && body)
        .map(({ headers, body }) => ({
          deliveryId: headers["webhook-id"],
          ...JSON.parse(body),
        })),
  };
}

/** Repeats `step` until the server is gone. A refusal still fails the test. */
async function untilKilled(step) {
  try {
    for (;;) await step();
  } catch (error) {
    if (!(error instanceof TypeError && error.cause)) throw error;
  }
}

function keepBusy(awake, asleep) {
  const send = (owner) => async () => {
    const { id } = await owner.source.send({ title: crypto.randomUUID() });
    owner.answered.push(id);
  };
  const release = () => pause(20).then(() => asleep.post("/quiet/release"));
  const senders = [awake, asleep].flatMap((owner) =>
    Array(4).fill(send(owner)),
  );
  return Promise.all([...senders, release].map(untilKilled));
}

const idsOf = (things) => things.map(({ id }) => id).sort();

/** What reached an owner's webhook, once repeats of one delivery are dropped. */
function deliveredIds(owner) {
  const once = new Map(
    owner.received().map((each) => [each.deliveryId, each.data]),
  );
  return idsOf([...once.values()]);
}

test(`${KILLS} kills under load lose no send, strand no card and repeat no digest`, async (t) => {
  const site = await startSite(t);
  const { start, env } = await createInstallation(t);
  let server = await start();
  const awake = await addOwner(server, site, "awake");
  const asleep = await addOwner(server, site, "asleep");
  await asleep.post("/quiet/start", ALL_DAY);
  await server.stop();

  for (const lifetimeMs of LIFETIMES_MS) {
    server = await start(samePortAs(server));
    await Promise.all([
      keepBusy(awake, asleep),
      pause(lifetimeMs).then(() => server.stop("SIGKILL")),
    ]);
  }

  await t.test("once quiet and every lease have ended", async (t) => {
    const survivor = await startTestServer(t, {
      env: { ...env, ...samePortAs(server) },
      now: Date.now(),
    });
    await survivor.advance(ALL_DAY.minutes * 60_000);

    for (const owner of [awake, asleep]) {
      owner.stored = await owner.all("/notifications");
      const stored = new Set(idsOf(owner.stored));
      assert.ok(owner.answered.length > 0);
      assert.deepEqual(
        owner.answered.filter((id) => !stored.has(id)),
        [],
      );
      assert.deepEqual(await owner.cards("?state=held"), []);
    }
    const digests = await asleep.all("/digests");
    assert.deepEqual(
      digests.flatMap((digest) => digest.notificationIds).sort(),
      idsOf(asleep.stored),
    );
    assert.deepEqual(deliveredIds(asleep), idsOf(digests));
    assert.deepEqual(deliveredIds(awake), idsOf(awake.stored));
    t.diagnostic(
      `${awake.answered.length + asleep.answered.length} answered sends, ${digests.length} digests`,
    );
  });
});
