import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "@webhook-inbox/contract/events";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@webhook-inbox/contract/time";
import { startProcess } from "../../testing/process.js";
import { connectLive } from "../../testing/socket.js";
import { addWatch, startWithSite } from "../../testing/watches.js";
import { LEASE_MS } from "./due.js";
import { HOST_CHECKS_AT_ONCE, HOST_CHECKS_A_SECOND } from "./hosts.js";

const DOWN = { status: 500 };

async function addWatches(owner, url, count) {
  for (let added = 0; added < count; added += 1)
    await addWatch(owner, `${url} goes down`);
}

test("a watch is checked when it is due, and once after downtime", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  await server.moveTo(Date.parse(watch.nextCheckAt) - 1);
  assert.equal((await watch.history()).length, 1);
  await server.advance(1);
  assert.equal((await watch.history()).length, 2);

  await server.restart();
  await server.advance(3 * DAY_MS);
  assert.equal((await watch.history()).length, 3);
});

test("an erroring watch keeps its schedule", async (t) => {
  const { server, site, owner } = await startWithSite(t, { plan: null });
  const answer = { json: { depth: 1 } };
  const watch = await addWatch(
    owner,
    `$.depth on ${site.serve("/", answer)} goes above 5`,
  );
  site.serve("/", DOWN, DOWN, DOWN, answer);
  for (const state of ["active", "active", "erroring", "active"]) {
    await server.advance(HOUR_MS);
    assert.equal((await watch.read()).state, state);
  }
  const user = await server.services.db("users").first();
  assert.equal(user.trialNotificationsUsed, 0);
});

test("one host gets few checks at once, and holds up no other", async (t) => {
  const { server, site, owner } = await startWithSite(t, { paced: true });
  const count = HOST_CHECKS_A_SECOND + 2;
  await addWatches(owner, site.serve("/slow", "Up"), count);
  const elsewhere = site.serve("/", "Up").replace("127.0.0.1", "localhost");
  const other = await addWatch(owner, `${elsewhere} goes down, daily`);
  const live = await connectLive(t, server, owner);
  const watches = () => server.services.db("watches");

  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  site.serve("/slow", () => slow);
  const checking = server.advance(DAY_MS);
  assert.equal((await live.next(EVENTS.watchChecked)).watchId, other.id);
  const underWay = await watches().where("leasedUntil", ">", 0);
  assert.equal(underWay.length, HOST_CHECKS_AT_ONCE);

  answer("Up");
  await checking;
  const waiting = async () => (await watches().where({ checkCount: 1 })).length;
  assert.equal(await waiting(), count - HOST_CHECKS_A_SECOND);
  await server.advance(SECOND_MS);
  assert.equal(await waiting(), 0);
});

test("a shutdown is not the site's fault, and its check runs at the next start", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const held = site.hold("/", "Up");
  const checking = server.advance(HOUR_MS);
  await held;
  await Promise.all([server.restart(), checking]);
  await server.runJobs();
  assert.deepEqual(
    (await watch.history()).map(({ value }) => value),
    ["200", "200"],
  );
});

test("a killed process's check runs again when its lease ends", async (t) => {
  const { server, site, owner } = await startWithSite(t, {
    now: Date.now() - HOUR_MS,
  });
  await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const held = site.hold("/", DOWN);
  const { dataDir, databaseUrl, secretKey } = server.services.config;
  const doomed = await startProcess({
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? "",
    SECRET_KEY: secretKey ?? "",
    ALLOW_PRIVATE_TARGETS: "127.0.0.1",
  });
  await held;
  await doomed.stop("SIGKILL");

  await server.advance(HOUR_MS);
  assert.deepEqual(await owner.cards(), []);
  await server.moveTo(Date.now() + LEASE_MS);
  assert.equal((await owner.cards()).length, 1);
});
