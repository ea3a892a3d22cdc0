import { WEEKDAYS } from "../enums.js";
import { QUIET_NOW_MAX_MS } from "../limits.js";
import { MINUTE_MS } from "../time.js";
import {
  flag,
  id,
  input,
  integer,
  listOf,
  orNull,
  output,
  text,
  time,
} from "./common.js";

const clockTime = {
  ...text,
  pattern: "^([01]?[0-9]|2[0-3]):[0-5][0-9]$",
  description: "a time from 00:00 to 23:59",
};
const hours = { start: clockTime, end: clockTime };
export const quietPeriod = input(hours, ["start", "end"]);

export const settings = input({
  timeZone: { ...text, maxLength: 64 },
  quietHours: input({
    enabled: flag,
    ...hours,
    allowCritical: flag,
    // A weekday that is listed has its own hours, or none when it is null.
    days: input(
      Object.fromEntries(WEEKDAYS.map((day) => [day, orNull(quietPeriod)])),
    ),
  }),
});

export const quietRequest = input({
  minutes: { ...integer, minimum: 1, maximum: QUIET_NOW_MAX_MS / MINUTE_MS },
  until: time,
});

export const quietStatus = output({
  active: flag,
  until: orNull(time),
  next: orNull(output({ start: time, end: time })),
  morning: time,
  utcOffsetMin: integer,
  held: integer,
});

export const loudSenders = output({
  sources: listOf(output({ id, name: text, byRule: flag })),
  watches: listOf(output({ id, sentence: text })),
});

export const timeZones = output({
  items: listOf(
    output({
      name: text,
      country: orNull(text),
      keywords: text,
      utcOffsetMin: integer,
    }),
  ),
});
