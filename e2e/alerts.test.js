import assert from "node:assert/strict";
import { exec } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import {
  cardTitled,
  eventually,
  openApp,
  screenshot,
  shown,
  shownAlerts,
  startWithSource,
  whenRegistered,
} from "./support/index.js";

async function openListening(t, sourceFields) {
  const started = await startWithSource(t, sourceFields);
  const page = await openApp(t, started.server, { owner: started.owner });
  await whenRegistered(started.owner);
  return { ...started, page };
}

const expectAlerts = (page, titles) =>
  eventually(async () => {
    const alerts = await shownAlerts(page);
    assert.deepEqual(alerts.map(({ title }) => title).sort(), titles);
    return alerts;
  });

test("acceptance 2: Send via curl", async (t) => {
  const { page } = await openListening(t);
  await shown(page, "inbox-new-source").click();
  await shown(page, "source-name").fill("CI");
  await shown(page, "source-create").click();
  const curlLine = await shown(page, "source-curl").innerText();
  await shown(page, "source-curl-copy").click();
  await shown(page, "source-key-done").click();

  await promisify(exec)(curlLine);

  await expectAlerts(page, ["Build done"]);
  await cardTitled(page, "Build done").click();
  await shown(page, "delivery-browser-sent").waitFor();
});

test("each reach is as loud as it says", async (t) => {
  const { owner, page } = await openListening(t);
  for (const reach of ["silent", "badge", "banner", "breakthrough"]) {
    const source = await owner.addSource({ name: reach, reach });
    await source.send({ title: reach });
  }

  const alerts = await expectAlerts(page, ["banner", "breakthrough"]);
  for (const { title, requireInteraction } of alerts)
    assert.equal(requireInteraction, title === "breakthrough");
  await shown(page, "tab-inbox").getByText("3").waitFor();
});

test("a repeat replaces its alert silently, and reading the card removes it", async (t) => {
  const { owner, source, page } = await openListening(t);
  const { id } = await source.send({ title: "Deploy", body: "v1" });
  const [first] = await expectAlerts(page, ["Deploy"]);
  assert.deepEqual([first.body, first.silent], ["Backups: v1", false]);

  await source.send({ title: "Deploy", body: "v2" });
  const [second] = await expectAlerts(page, ["Deploy ×2"]);
  assert.deepEqual([second.body, second.silent], ["Backups: v2", true]);

  await owner.patch(`/notifications/${id}`, { read: true });
  await expectAlerts(page, []);
  await source.send({ title: "Deploy", body: "v3" });
  await source.send({ title: "Other" });
  await cardTitled(page, "Deploy").getByText("×3").waitFor();
  await expectAlerts(page, ["Other"]);
});

test("two tabs are one destination, and raise one alert", async (t) => {
  const { owner, source, page } = await openListening(t);
  const second = await page.context().newPage();
  await second.goto("./");
  await shown(second, "inbox-empty").waitFor();

  await source.send({ title: "Deploy" });
  await cardTitled(second, "Deploy").waitFor();
  await expectAlerts(page, ["Deploy"]);

  const raised = await Promise.all(
    [page, second].map((tab) => tab.evaluate(() => window.raisedAlerts.length)),
  );
  assert.deepEqual(raised.sort(), [0, 1]);
  assert.equal((await owner.get("/destinations")).items.length, 1);
});

test("clicking an alert opens its card", async (t) => {
  const { source, page } = await openListening(t);
  await source.send({ title: "Disk full" });
  await expectAlerts(page, ["Disk full"]);

  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real click may focus a tab, so that last step is refused here.
    const waitUntil = (steps) => steps.catch(() => {});
    self.dispatchEvent(
      Object.assign(new Event("notificationclick"), {
        notification,
        waitUntil,
      }),
    );
  });

  await shown(page, "notification-title").getByText("Disk full").waitFor();
  await shown(page, "header-back").click();
  await cardTitled(page, "Disk full").waitFor();
});

test("the app explains before it asks, and reports a refusal", async (t) => {
  const { server, owner } = await startWithSource(t);
  const page = await openApp(t, server, { owner, permissions: undefined });
  const notice = shown(page, "permission-notice");
  await notice.getByText("Get alerts on this device").waitFor();
  await screenshot(page, "permission-askable");

  await page.context().grantPermissions(["notifications"]);
  await shown(page, "permission-action").click();
  await notice.waitFor({ state: "detached" });
  await whenRegistered(owner);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await notice.getByText("Notifications are not allowed").waitFor();
  await whenRegistered(owner, "not_allowed");
  await screenshot(page, "permission-blocked");
});
