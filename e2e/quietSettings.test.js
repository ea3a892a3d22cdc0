import assert from "node:assert/strict";
import { test } from "node:test";
import {
  openApp,
  screenshot,
  shown,
  startTestServer,
} from "./support/index.js";
import { stepsOn } from "./support/steps.js";

async function openInBerlin(t, options) {
  const server = await startTestServer(t);
  const owner = await server.signIn({ timeZone: "Europe/Berlin" });
  await owner.put("/settings", { quietHours: { enabled: true } });
  const page = await openApp(t, server, {
    owner,
    path: "settings",
    timezoneId: "Europe/Berlin",
    ...options,
  });
  return {
    server,
    page,
    saved: () => owner.get("/settings"),
    ...stepsOn(page),
  };
}

test("a weekday gets other hours or none, and can go back to the usual", async (t) => {
  const { page, saved, press, pick, type, sees } = await openInBerlin(t);
  await sees("quiet-hours", "22:00 – 07:00");
  await press("quiet-week", "quiet-day-fri");
  await type("quiet-hours-start", "23:30");
  await type("quiet-hours-end", "10:00");
  await sees("quiet-hours-length", "10 h 30 min, ending the next day");
  await press("quiet-day-save");
  await sees("quiet-day-fri", "23:30 – 10:00");
  await pick("quiet-day-sat", "none", "quiet-day");
  await sees("quiet-day-sat", "None start this day");
  assert.deepEqual((await saved()).quietHours.days, {
    fri: { start: "23:30", end: "10:00" },
    sat: null,
  });
  await screenshot(page, "quiet-week");

  await pick("quiet-day-fri", "usual", "quiet-day");
  await sees("quiet-day-fri", "22:00 – 07:00");
  await press("header-back");
  await sees("quiet-week", "Different on Sat");
});

test("empty or equal hours cannot be saved, and going offline loses none", async (t) => {
  const { server, page, press, type, sees } = await openInBerlin(t);
  await press("quiet-hours");
  await type("quiet-hours-end", "22:00");
  await sees("quiet-hours-length", "differs from the start");
  assert.ok(await shown(page, "quiet-hours-save").isDisabled());
  await type("quiet-hours-end", "");
  await press("quiet-hours-save");
  await page.getByText("Fill this in.").waitFor();

  await type("quiet-hours-end", "06:15");
  await server.stop();
  await shown(page, "offline-bar").waitFor();
  assert.ok(await shown(page, "quiet-hours-save").isDisabled());
  assert.equal(await shown(page, "quiet-hours-end").inputValue(), "06:15");
});

test("a time zone is found by its country, and choosing it brings no offer", async (t) => {
  const { page, saved, press, type, sees } = await openInBerlin(t);
  await press("quiet-zone");
  await sees("zone-Europe/Berlin", "This device");
  await type("zone-search", "nepal");
  await sees("zone-Asia/Kathmandu", "UTC+5:45");
  await press("zone-Asia/Kathmandu");
  await sees("quiet-zone", "Kathmandu");
  assert.equal((await saved()).timeZone, "Asia/Kathmandu");
  await sees("quiet-enabled", /:15/);
  assert.equal(await shown(page, "zone-offer").count(), 0);
});

test("after travel, the inbox offers the device's zone", async (t) => {
  const { page, saved, press, sees } = await openInBerlin(t, {
    path: "",
    timezoneId: "Asia/Tokyo",
  });
  await sees("zone-offer", "This device is on Tokyo time");
  assert.equal((await saved()).timeZone, "Europe/Berlin");
  await press("zone-offer-accept");
  await shown(page, "zone-offer").waitFor({ state: "detached" });
  assert.equal((await saved()).timeZone, "Asia/Tokyo");
});

test("an offer that was turned down does not come back", async (t) => {
  const { page, saved, press, sees } = await openInBerlin(t, {
    timezoneId: "Asia/Tokyo",
  });
  await press("zone-offer-decline");
  await page.reload();
  await sees("quiet-enabled", /until/);
  assert.equal(await shown(page, "zone-offer").count(), 0);
  assert.equal((await saved()).timeZone, "Europe/Berlin");
});
