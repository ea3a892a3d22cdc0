import assert from "node:assert/strict";
import { test } from "node:test";
import {
  openApp,
  screenshot,
  shown,
  startWithSource,
} from "./support/index.js";

test("a screen opens by its address, and the tabs keep the address", async (t) => {
  const { server, owner } = await startWithSource(t);
  const page = await openApp(t, server, { owner, path: "settings" });

  await shown(page, "settings").waitFor();
  await screenshot(page, "settings");
  await shown(page, "tab-inbox").click();
  await page.waitForURL("inbox");
  assert.equal(await page.title(), "Inbox · Webhook Inbox");
});
