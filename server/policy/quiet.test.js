import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";
import {
  YEAR,
  ZONES,
  anySettings,
  clockChanges,
  periodsOn,
} from "../testing/quietModel.js";
import { nextMorning, quietState } from "./quiet.js";

const BERLIN = "Europe/Berlin";
const LORD_HOWE = "Australia/Lord_Howe";

/** "03-27 21:00", in UTC in 2027 */
const at = (time) => Date.parse(`2027-${time}Z`);

function settingsFor(timeZone, hours, days) {
  const [start, end] = hours.split("-");
  return {
    timeZone,
    quietHours: { enabled: true, start, end, days },
    quietUntil: null,
    quietEndedAt: null,
  };
}

// prettier-ignore
const NIGHTS = [
  ["a winter night", BERLIN, "22:00-07:00", "01-06 21:00", "01-07 06:00"],
  ["hours within one day", BERLIN, "13:00-15:00", "01-06 12:00", "01-06 14:00"],
  ["an end at midnight", BERLIN, "20:00-00:00", "01-06 19:00", "01-06 23:00"],
  ["the short night", BERLIN, "22:00-07:00", "03-27 21:00", "03-28 05:00"],
  ["the long night", BERLIN, "22:00-07:00", "10-30 20:00", "10-31 06:00"],
  ["a skipped end", BERLIN, "22:00-02:30", "03-27 21:00", "03-28 01:00"],
  ["a repeated end", BERLIN, "22:00-02:30", "10-30 20:00", "10-31 01:30"],
  ["a skipped start", BERLIN, "02:30-07:00", "03-28 01:00", "03-28 05:00"],
  ["a repeated start", BERLIN, "02:30-07:00", "10-31 00:30", "10-31 06:00"],
  ["half an hour back", LORD_HOWE, "22:00-07:00", "04-03 11:00", "04-03 20:30"],
  ["half an hour on", LORD_HOWE, "22:00-07:00", "10-02 11:30", "10-02 20:00"],
  ["a quarter-hour zone", "Asia/Kathmandu", "22:00-07:00", "01-06 16:15", "01-07 01:15"],
];

for (const [name, zone, hours, from, to] of NIGHTS) {
  test(`${name}: ${hours} in ${zone} is ${from} to ${to} UTC`, () => {
    const settings = settingsFor(zone, hours);
    const [start, end] = [at(from), at(to)];
    assert.deepEqual(quietState(settings, start - 1).next, { start, end });
    assert.deepEqual(
      [start - 1, start, end - 1, end].map(
        (now) => quietState(settings, now).until,
      ),
      [null, end, end, null],
    );
  });
}

test("a night belongs to the day it starts on", () => {
  const settings = settingsFor("UTC", "22:00-07:00", {
    fri: { start: "23:30", end: "10:00" },
    sat: null,
  });
  const saturdayMorning = quietState(settings, at("01-09 08:00"));
  assert.equal(saturdayMorning.until, at("01-09 10:00"));
  assert.equal(saturdayMorning.next.start, at("01-10 22:00"));
});

test("periods that touch are one, so no digest goes out between them", () => {
  const settings = settingsFor("UTC", "22:00-07:00", {
    sat: { start: "07:00", end: "12:00" },
  });
  assert.equal(
    quietState(settings, at("01-08 23:00")).until,
    at("01-09 12:00"),
  );
});

test("ending a nap that ran into the night keeps the night", () => {
  const now = at("01-06 20:00");
  const napping = {
    ...settingsFor("UTC", "22:00-07:00"),
    quietUntil: at("01-06 23:00"),
  };
  assert.equal(quietState(napping, now).until, at("01-07 07:00"));

  const awake = quietState(
    { ...napping, quietUntil: null, quietEndedAt: now },
    now,
  );
  assert.equal(awake.active, false);
  assert.equal(awake.next.start, at("01-06 22:00"));
});

test("morning is the end of tonight's hours, or else 07:00", () => {
  const morning = (hours, now) =>
    nextMorning(settingsFor(BERLIN, hours), at(now));
  assert.equal(morning("23:00-09:30", "01-06 15:00"), at("01-07 08:30"));
  assert.equal(morning("23:00-09:30", "01-07 02:00"), at("01-07 08:30"));
  assert.equal(morning("13:00-15:00", "01-06 10:00"), at("01-07 06:00"));
});

test("any schedule agrees with a model that reads the clock minute by minute", () => {
  const changes = new Map(
    ZONES.map((zone) => [zone, [Date.UTC(YEAR, 1, 29), ...clockChanges(zone)]]),
  );
  const minutesAway = fc.oneof(
    fc.integer({ min: -240, max: 180 }),
    fc.integer({ min: -5000, max: 5000 }),
  );

  function agrees(settings, pick, minutes) {
    const near = changes.get(settings.timeZone);
    const now = near[pick % near.length] + minutes * MINUTE_MS;
    const { active, until, next } = quietState(settings, now);
    const isQuiet = (time) => periodsOn(settings, time).length > 0;
    const around = (edge) => [edge - MINUTE_MS, edge].map(isQuiet);

    assert.equal(active, isQuiet(now));
    if (active) assert.deepEqual(around(until), [true, false]);
    if (next)
      assert.deepEqual(
        [...around(next.start), ...around(next.end)],
        [false, true, true, false],
      );
  }
  fc.assert(fc.property(anySettings, fc.nat(), minutesAway, agrees), {
    seed: 4,
    numRuns: 600,
  });
});
