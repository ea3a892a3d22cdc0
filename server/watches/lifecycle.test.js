import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "@webhook-inbox/contract/events";
import { HOUR_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import { connectLive } from "../testing/socket.js";
import { addWatch, pageWith, startWithSite } from "../testing/watches.js";

const DOWN = { status: 500 };

test("a paused watch is not checked, and resumes from its baseline", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const paused = await owner.post(`${watch.path}/pause`);
  assert.deepEqual([paused.state, paused.nextCheckAt], ["paused", null]);
  site.serve("/", DOWN);
  await server.advance(HOUR_MS);
  assert.equal((await watch.history()).length, 1);

  await owner.post(`${watch.path}/resume`);
  await server.runJobs();
  assert.match((await owner.cards())[0].body, /200 → 500/);
});

test("down, up, down is three cards of the watch's reach, which outlive it", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  await watch.edit({ reach: "breakthrough" });
  const live = await connectLive(t, server, owner);
  site.serve("/", DOWN, "Up");
  const check = await watch.check();
  assert.deepEqual(await live.next(EVENTS.watchChecked), check);
  await watch.check();
  site.stop();
  assert.equal((await watch.check()).value, "down");

  await owner.delete(watch.path);
  assert.equal((await owner.request("GET", watch.path)).status, 404);
  assert.deepEqual(
    (await owner.cards()).map(({ body, reach }) => [
      body.split("\n")[0],
      reach,
    ]),
    ["200 → down", "500 → 200", "200 → 500"].map((line) => [
      line,
      "breakthrough",
    ]),
  );
});

test("only a new target or condition resets the baseline", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  const url = site.serve("/", pageWith("<p>Closed</p>"));
  const watch = await addWatch(owner, `"Tickets" appears on ${url}, daily`);

  await watch.edit({ intervalMin: 5 });
  site.serve("/", pageWith("<p>Tickets</p>"));
  await watch.edit({ sentence: `tell me when ${url} says "Tickets", daily` });
  await server.advance(5 * MINUTE_MS);
  assert.equal((await owner.cards()).length, 1);

  const edited = await watch.edit({
    sentence: `"Talks" disappears from ${url}`,
  });
  assert.deepEqual([edited.text, edited.lastValue], ["Talks", "absent"]);
  assert.equal((await owner.cards()).length, 1);

  const unclear = await owner.request("PATCH", watch.path, { sentence: "hm" });
  assert.deepEqual(
    [unclear.status, unclear.body.error.field],
    [422, "sentence"],
  );
  assert.deepEqual(await watch.read(), edited);
});

test("a check under way is dropped when its watch is paused or deleted", async (t) => {
  const { server, site, owner } = await startWithSite(t);
  for (const stop of [(path) => owner.post(`${path}/pause`), owner.delete]) {
    const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
    const held = site.hold("/", DOWN);
    const checking = server.advance(HOUR_MS);
    const answer = await held;
    await stop(watch.path);
    answer(DOWN);
    await checking;
    assert.deepEqual(await owner.cards(), []);
  }
});

test("checks that race report one change once", async (t) => {
  const { site, owner } = await startWithSite(t);
  const watch = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  site.serve("/", DOWN);
  const checks = await Promise.all(Array.from({ length: 8 }, watch.check));
  assert.ok(checks.every(({ value }) => value === "500"));
  assert.equal((await watch.history("?changed=true")).length, 1);
  assert.deepEqual(
    (await owner.cards()).map(({ count }) => count),
    [1],
  );
});

test("a draft cannot be paused, resumed or checked", async (t) => {
  const { site, owner } = await startWithSite(t);
  const { id } = await owner.post("/watches", {
    sentence: `${site.url} goes down`,
  });
  for (const action of ["pause", "resume", "check"]) {
    const { status } = await owner.request("POST", `/watches/${id}/${action}`);
    assert.equal(status, 409);
  }
});

test("changes like one can be ignored, until that is undone", async (t) => {
  const { site, owner } = await startWithSite(t);
  const serve = (name) =>
    site.serve("/", pageWith(`<p>On the front desk today: ${name}</p>`));
  const watch = await addWatch(owner, `${serve("Ada")} changes`);
  const checkWith = (name) => serve(name) && watch.check();

  const change = await checkWith("Grace");
  assert.equal(change.ignorable, true);
  const ignore = () =>
    owner.post(`${watch.path}/ignores`, { checkId: change.id });
  await ignore();
  const { ignores } = await ignore();
  assert.equal(ignores.length, 1);
  const quiet = await checkWith("Edsger");
  assert.equal(quiet.changed, false);
  assert.match(quiet.ignored[0].after, /Edsger/);

  await owner.delete(`${watch.path}/ignores/${ignores[0].id}`);
  assert.equal((await checkWith("Barbara")).changed, true);
});

test("every change counts once the owner asks for it", async (t) => {
  const { site, owner } = await startWithSite(t);
  const serve = (count) =>
    site.serve("/", pageWith(`<p>Updated ${count} minutes ago</p>`));
  const watch = await addWatch(owner, `${serve(5)} changes`);
  serve(20);
  assert.equal((await watch.check()).changed, false);

  const edited = await watch.edit({ everyChange: true });
  assert.notEqual(edited.preview[2].text, watch.preview[2].text);
  serve(35);
  assert.equal((await watch.check()).changed, true);
});
