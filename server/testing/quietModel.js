import { WEEKDAYS } from "@webhook-inbox/contract/enums";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import fc from "fast-check";

// A second opinion on the schedule. It shares no code or zone data with
// policy/quiet.js, and only ever reads a wall clock, through Intl.

/** Clock changes at midnight, of half an hour and of two hours; odd and extreme offsets. */
export const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/St_Johns",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Antarctica/Troll",
  "UTC",
];
/** In the past, since versions of the zone data disagree about the future. */
export const YEAR = 2024;
const LARGEST_CHANGE_MIN = 120;

const formats = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    }),
  ]),
);

/** "2027-03-27 22:00" */
const wallTime = (timeZone, instant) => formats.get(timeZone).format(instant);
const dateAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Within an hour after each of the zone's clock changes in `YEAR`. */
export function clockChanges(timeZone) {
  const readMs = (instant) => Date.parse(`${wallTime(timeZone, instant)}Z`);
  return Array.from({ length: 365 * 24 }, (_, hour) =>
    Date.UTC(YEAR, 0, 1, hour),
  ).filter((at) => readMs(at) - readMs(at - HOUR_MS) !== HOUR_MS);
}

/**
 * The dates whose periods are on at `instant`. One is on once the clock has
 * reached its start, and until the clock is past its end for good.
 */
export function periodsOn({ timeZone, quietHours }, instant) {
  if (!quietHours.enabled) return [];
  const readings = (direction) =>
    Array.from({ length: LARGEST_CHANGE_MIN }, (_, minutes) =>
      wallTime(timeZone, instant + direction * (minutes + 1) * MINUTE_MS),
    );
  const shown = wallTime(timeZone, instant);
  const latestSoFar = [shown, ...readings(-1)].sort().at(-1);
  const [earliestToCome] = readings(1).sort();
  const dates = [-2, -1, 0].map((days) =>
    dateAfter(latestSoFar.slice(0, 10), days),
  );

  return dates.filter((date) => {
    const { [WEEKDAYS[new Date(date).getUTCDay()]]: hours = quietHours } =
      quietHours.days;
    if (hours === null) return false;
    const end = `${dateAfter(date, hours.end < hours.start ? 1 : 0)} ${hours.end}`;
    const hasEnded = shown >= end && earliestToCome > end;
    return latestSoFar >= `${date} ${hours.start}` && !hasEnded;
  });
}

const clockTimes = fc
  .oneof(
    fc.nat(24 * 60 - 1),
    // The half hours from 23:00 to 03:30, where clocks change.
    fc.integer({ min: 46, max: 55 }).map((halves) => halves * 30),
  )
  .map((minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16));

const periods = fc
  .uniqueArray(clockTimes, { minLength: 2, maxLength: 2 })
  .map(([start, end]) => ({ start, end }));

export const anySettings = fc
  .tuple(
    fc.constantFrom(...ZONES),
    periods,
    fc.dictionary(fc.constantFrom(...WEEKDAYS), fc.option(periods)),
    fc.boolean(),
  )
  .map(([timeZone, usual, days, allowCritical]) => ({
    timeZone,
    quietHours: { enabled: true, ...usual, days, allowCritical },
  }));
