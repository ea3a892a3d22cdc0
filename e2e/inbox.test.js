import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import {
  cardTitled,
  eventually,
  expectTitles,
  openApp,
  screenshot,
  shown,
  shownTitles,
  startWithSource,
} from "./support/index.js";

async function swipe(page, title, distance, meanwhile) {
  const { x, y, width, height } = await cardTitled(page, title).boundingBox();
  const [fromX, atY] = [x + width / 2 - distance / 2, y + height / 2];
  await page.mouse.move(fromX, atY);
  await page.mouse.down();
  await page.mouse.move(fromX + distance, atY, { steps: 12 });
  await meanwhile?.();
  await page.mouse.up();
}

const scrollBy = (page, distance) =>
  shown(page, "inbox-list").evaluate(
    (list, by) => (list.scrollTop += by),
    distance,
  );

const failWith = (message) => (route) =>
  route.fulfill({
    status: 503,
    json: { error: { code: "unavailable", message } },
  });

test("acceptance 3: Grouping", async (t) => {
  const now = Date.now() - 3 * MINUTE_MS;
  const { server, owner, source } = await startWithSource(t, {}, { now });
  await source.send({ title: "Deploy", body: "v1" });
  await source.send({ title: "Backup finished" });
  const page = await openApp(t, server, { owner });
  await expectTitles(page, ["Backup finished", "Deploy"]);

  await server.advance(3 * MINUTE_MS);
  await source.send({ title: "Deploy", body: "v2" });

  await cardTitled(page, "Deploy").getByText("×2").waitFor();
  await expectTitles(page, ["Deploy", "Backup finished"]);
});

test("filters show held cards or one source's, and stay live", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  const ci = await owner.addSource({ name: "CI" });
  await source.send({ title: "Backup finished" });
  await ci.send({ title: "Build done" });
  await owner.post("/quiet/start", { minutes: 60 });
  await source.send({ title: "Disk at 80%" });
  const page = await openApp(t, server, { owner });

  await shown(page, "inbox-filter-source").click();
  await shown(page, `inbox-source-${ci.id}`).click();
  await expectTitles(page, ["Build done"]);
  await source.send({ title: "Disk at 90%" });
  await ci.send({ title: "Tests passed" });
  await expectTitles(page, ["Tests passed", "Build done"]);

  await shown(page, "inbox-filter-held").getByText("Held · 3").click();
  await expectTitles(page, ["Tests passed", "Disk at 90%", "Disk at 80%"]);
  await owner.post("/quiet/end");
  await shown(page, "inbox-empty").getByText("Nothing is held").waitFor();
});

test("a swipe marks a card read, or uncovers Delete", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  for (const title of ["Keep", "Drop"]) await source.send({ title });
  const page = await openApp(t, server, { owner });
  await shown(page, "tab-inbox").getByText("2").waitFor();

  await swipe(page, "Keep", 200, () =>
    eventually(async () => {
      const { x } = await shown(page, "card-mark").first().boundingBox();
      assert.ok(x < 100, "The action shows where the card was.");
    }),
  );
  await shown(page, "tab-inbox").getByText("1").waitFor();
  await swipe(page, "Drop", -200);
  await screenshot(page, "inbox-swiped");
  await shown(page, "card-delete").click();

  await expectTitles(page, ["Keep"]);
  await eventually(async () =>
    assert.deepEqual(
      (await owner.cards()).map(({ title, read }) => [title, read]),
      [["Keep", true]],
    ),
  );
});

test("a deletion shows at once, and is taken back if it fails", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Keep" });
  const { id } = await source.send({ title: "Drop" });
  const page = await openApp(t, server, { owner });
  let request;
  await page.route(`**/notifications/${id}`, (route) => void (request = route));

  await cardTitled(page, "Drop").hover();
  await page.mouse.down();
  await shown(page, "card-delete").waitFor();
  await page.mouse.up();
  await shown(page, "card-delete").click();
  await expectTitles(page, ["Keep"]);

  await eventually(() => failWith("The database is busy.")(request));
  await page.getByText("The database is busy.").waitFor();
  await expectTitles(page, ["Drop", "Keep"]);
});

test("scrolling loads older cards, and new ones do not move the reader", async (t) => {
  const { server, owner, source } = await startWithSource(t, {
    reach: "badge",
  });
  for (let n = 1; n <= 90; n += 1) await source.send({ title: `Job ${n}` });
  const page = await openApp(t, server, { owner });

  await eventually(async () => {
    await scrollBy(page, 2000);
    assert.equal((await shownTitles(page)).at(-1), "Job 1");
  });
  await source.send({ title: "Newest" });
  await shown(page, "tab-inbox").getByText("91").waitFor();
  await eventually(async () =>
    assert.equal((await shownTitles(page)).at(-1), "Job 1"),
  );

  await eventually(async () => {
    await scrollBy(page, -2000);
    assert.equal((await shownTitles(page))[0], "Newest");
  });
});

test("a failed load says why, and never looks like an empty inbox", async (t) => {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Build done" });
  const page = await openApp(t, server, { owner });
  await expectTitles(page, ["Build done"]);
  await page.route(/\/notifications\?/, failWith("The database is busy."));

  await shown(page, "inbox-refresh").click();
  await shown(page, "inbox-stale").getByText("database is busy").waitFor();
  await expectTitles(page, ["Build done"]);
  await screenshot(page, "inbox-stale");
  await shown(page, "inbox-filter-held").click();
  await shown(page, "failed-state").getByText("database is busy").waitFor();

  await page.unrouteAll();
  await shown(page, "failed-state").getByText("Retry").click();
  await shown(page, "inbox-empty").getByText("Nothing is held").waitFor();
});
