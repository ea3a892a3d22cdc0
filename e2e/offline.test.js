import assert from "node:assert/strict";
import { test } from "node:test";
import { addWatch } from "../server/testing/watches.js";
import {
  cardTitled,
  eventually,
  expectTitles,
  openApp,
  screenshot,
  shown,
  startWithSource,
} from "./support/index.js";
import { startWatching } from "./support/watches.js";

async function openWithSavedCard(t) {
  const { server, owner, source } = await startWithSource(t);
  await source.send({ title: "Backup finished", body: "2.1 GB in 3 min" });
  const page = await openApp(t, server, { owner });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await eventually(async () =>
    assert.match(
      await page.evaluate(() => JSON.stringify(localStorage)),
      /Backup finished/,
    ),
  );
  return { server, source, page };
}

test("acceptance 12: Offline inbox", async (t) => {
  const { server, page: earlier } = await openWithSavedCard(t);
  const context = earlier.context();
  await earlier.close();
  await context.setOffline(true);
  await server.stop();

  const page = await context.newPage();
  await page.goto("./");
  await expectTitles(page, ["Backup finished"]);
  await shown(page, "offline-bar").waitFor();
  await screenshot(page, "offline-inbox");

  await cardTitled(page, "Backup finished").click();
  await shown(page, "notification-body").getByText("2.1 GB").waitFor();
  assert.ok(await shown(page, "notification-delete").isDisabled());
  await screenshot(page, "offline-notification");
  await shown(page, "header-back").click();
  await shown(page, "tab-sources").click();
  assert.ok(await shown(page, "sources-add").isDisabled());
});

test("after the server was away, the app catches up by itself", async (t) => {
  const { server, source, page } = await openWithSavedCard(t);
  await server.stop();
  await shown(page, "offline-bar").waitFor();

  await server.restart();
  await source.send({ title: "Sent in the gap" });

  await expectTitles(page, ["Sent in the gap", "Backup finished"]);
  await shown(page, "offline-bar").waitFor({ state: "detached" });
});

test("a source and a watch that were only listed open offline", async (t) => {
  const { server, site, owner, open } = await startWatching(t);
  await owner.addSource({ reach: "badge" });
  await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const { press, sees, isOff } = await open("sources");
  await sees("source-card", "Badge");
  await press("tab-watches");
  await sees("watch-card", "goes down");
  await server.stop();

  await press("watch-card");
  await sees("watch-summary", "200");
  await isOff("watch-check");
  await press("header-back", "tab-sources", "source-card");
  await sees("source-reach", "Badge");
});
