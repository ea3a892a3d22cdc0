import assert from "node:assert/strict";
import { test } from "node:test";
import { knownTimeZone } from "../policy/wallClock.js";
import { startWithSource } from "../testing/server.js";

test("settings are tidied, and what a change leaves out is kept", async (t) => {
  const { owner } = await startWithSource(t);
  await owner.put("/settings", {
    timeZone: " europe/berlin ",
    quietHours: { end: "6:30", days: { sat: null } },
  });
  assert.deepEqual(
    await owner.put("/settings", { quietHours: { enabled: true } }),
    {
      timeZone: "Europe/Berlin",
      quietHours: {
        enabled: true,
        start: "22:00",
        end: "06:30",
        allowCritical: false,
        days: { sat: null },
      },
    },
  );
  const { quietHours } = await owner.put("/settings", {
    quietHours: { days: {} },
  });
  assert.equal(quietHours.days, undefined);
});

test("bad settings are refused by their field, and change nothing", async (t) => {
  const { owner } = await startWithSource(t);
  const before = await owner.get("/settings");
  const hours = (quietHours) => ({
    quietHours: { enabled: true, ...quietHours },
  });
  for (const [change, field] of [
    [{ timeZone: "Mars/Olympus" }, "timeZone"],
    [hours({ start: "24:00" }), "quietHours.start"],
    [hours({ start: "7:00" }), "quietHours.end"],
    [hours({ days: { friday: null } }), "quietHours.days.friday"],
    [hours({ days: { fri: { start: "09:00" } } }), "quietHours.days.fri.end"],
    [
      hours({ days: { fri: { start: "9:00", end: "09:00" } } }),
      "quietHours.days.fri.end",
    ],
  ]) {
    const { status, body } = await owner.request("PUT", "/settings", change);
    assert.deepEqual([status, body.error.field], [422, field]);
  }
  assert.deepEqual(await owner.get("/settings"), before);
});

test("every listed time zone can be chosen, and has its country and offset", async (t) => {
  const { owner } = await startWithSource(t);
  const { items } = await owner.get("/time-zones");
  for (const { name } of items) assert.equal(knownTimeZone(name), name);
  const { country, keywords, utcOffsetMin } = items.find(
    ({ name }) => name === "America/Los_Angeles",
  );
  assert.deepEqual(
    [country, keywords, utcOffsetMin],
    ["United States", "Pacific PST PDT", -480],
  );
});
