import assert from "node:assert/strict";
import { test } from "node:test";
import { WATCH_KINDS } from "@webhook-inbox/contract/enums";
import {
  CAPPED_WATCHES,
  TRIAL_NOTIFICATIONS,
} from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { connectAgent } from "../server/testing/agent.js";
import { addWatch, pageWith } from "../server/testing/watches.js";
import { STORIES } from "../server/testing/watchStories.js";
import {
  eventually,
  screenshot,
  shown,
  shownAlerts,
  whenRegistered,
} from "./support/index.js";
import { startWatching } from "./support/watches.js";

const INTERVAL_MS = 15 * MINUTE_MS;

test("each kind goes from a sentence to a change and its notification", async (t) => {
  const { server, site, open } = await startWatching(t);
  const { page, press, sees, read, marks } = await open("watches");
  await sees("watches-empty", "No watches yet");

  for (const [index, kind] of WATCH_KINDS.entries()) {
    await t.test(kind, async () => {
      const { sentence, answers, told, marked } = STORIES[kind];
      await press("watches-add");
      await read(sentence.replace("URL", site.serve(`/${index}`, answers[0])));
      await press("watch-confirm");
      await sees("check-baseline", "Baseline");

      site.serve(`/${index}`, answers[1]);
      await server.advance(INTERVAL_MS);
      await marks(marked);
      await press("check-card");
      await sees("notification", told);
      await press("header-back");
      await sees("watch-state", "Active");
      await press("header-back");
      await sees("watch-card", `${site.url}/${index}`);
    });
  }
  await screenshot(page, "watches");
});

test("acceptance 9: Trial watch limit", async (t) => {
  const { site, owner, open } = await startWatching(t, { plan: null });
  for (let count = 0; count < CAPPED_WATCHES; count += 1)
    await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const { press, sees } = await open("watches");

  await sees("watches-usage", "3 watches");
  await press("watches-add");
  await sees("paywall", "Watch");

  await press("header-back");
  await owner.delete(`/watches/${(await owner.all("/watches"))[0].id}`);
  await sees("watches-usage", "2 watches");
  await press("watches-add");
  await sees("new-watch", "Examples");
});

test("acceptance 10: Status watch", async (t) => {
  const { server, site, owner, open } = await startWatching(t, { plan: null });
  const { page, press, sees, read } = await open("watches");
  await whenRegistered(owner);
  await press("watches-add");
  await read(`${site.serve("/health", "Up")} stops returning 200`);
  await press("watch-confirm");
  await sees("watch-state", "Active");
  await press("header-back");
  await sees("watch-card", "No change so far");

  site.serve("/health", { status: 500 });
  await server.advance(INTERVAL_MS);
  await sees("watch-value", "500");
  await press("tab-inbox");
  await sees("notification-card", /is down.*200 → 500/);
  await eventually(async () =>
    assert.match((await shownAlerts(page))[0].title, /is down/),
  );
});

test("acceptance 11: Agent watch", async (t) => {
  const { site, open } = await startWatching(t, { plan: null });
  const { page, press, type, sees } = await open("sources/new");
  await type("source-name", "Shopper");
  await press("source-kind-agent", "source-create", "source-agent-config-copy");
  const config = await page.evaluate(() => navigator.clipboard.readText());
  await press("source-key-done", "tab-watches");
  await sees("watches-empty", "No watches yet");

  const { call } = await connectAgent(t, JSON.parse(config));
  const url = site.serve("/", pageWith("<p>Sold out</p>"));
  await call("create_watch", { sentence: `"Sold out" disappears from ${url}` });
  await sees("watch-card", /Proposed by Shopper.*Draft/);

  await press("watch-card");
  await sees("watch-agent", "Shopper");
  await sees("watch-line-condition", "“Sold out” disappears");
  await screenshot(page, "watch-agent-draft");
  await press("watch-confirm");
  await sees("watch-state", "Active");
});

test("a watch says why it cannot notify, and keeps the change that it saw", async (t) => {
  const { site, owner, open } = await startWatching(t, { plan: null });
  await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const source = await owner.addSource();
  for (let count = 0; count < TRIAL_NOTIFICATIONS; count += 1)
    await source.send({ title: `Job ${count}` });
  const { page, press, sees } = await open("watches");

  await sees("watch-card", "Cannot notify");
  await press("watch-card", "watch-plans");
  await sees("paywall", "Send");
  site.serve("/", { status: 500 });
  await press("header-back", "watch-check");
  // The refused notification opens the Paywall by itself.
  await sees("paywall", "Send");
  await press("header-back");
  await sees("watch-latest-change", /You were not told.*After500/s);
  await screenshot(page, "watch-cannot-notify");
});

test("an expired plan pauses a watch, and says so", async (t) => {
  const { server, site, owner, open } = await startWatching(t);
  const { id } = await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const { sees } = await open(`watches/${id}`);
  await sees("watch-state", "Active");
  await server.services.billing.expire(owner.user);
  await sees("watch-paused-by-plan", "Watch plan");
  await sees("watch-state", "Paused");
});

test("offline, watches can be read but not changed", async (t) => {
  const { site, owner, open } = await startWatching(t);
  await addWatch(owner, `${site.serve("/", "Up")} goes down`);
  const { page, press, sees, isOff } = await open("watches");
  await press("watch-card");
  await sees("check-baseline", "200");

  await page.context().setOffline(true);
  await sees("offline-bar", "Offline");
  for (const action of [
    "check",
    "pause",
    "edit",
    "interval",
    "reach",
    "delete",
  ])
    await isOff(`watch-${action}`);
  await press("header-back");
  await sees("watch-value", "200");
  await isOff("watches-add");
});

test("an endless address stays inside a narrow screen", async (t) => {
  const { site, owner, open } = await startWatching(t);
  const url = site.serve(`/${"a".repeat(200)}`, "Up");
  const { id } = await addWatch(owner, `${url} goes down`);
  const { page } = await open(`watches/${id}`, { width: 320 });
  const { x, width } = await shown(page, "watch-summary")
    .getByText(url)
    .boundingBox();
  assert.ok(x + width <= 320);
});
