import { WEEKDAYS } from "../enums.js";
import { flag, input, integer, orNull, output, text, time } from "./common.js";

const clockTime = {
  ...text,
  pattern: "^([01]?[0-9]|2[0-3]):[0-5][0-9]$",
  description: "a time from 00:00 to 23:59",
};
const hours = { start: clockTime, end: clockTime };
const otherHours = orNull(input(hours, ["start", "end"]));

export const settings = input({
  timeZone: { ...text, maxLength: 64 },
  quietHours: input({
    enabled: flag,
    ...hours,
    allowCritical: flag,
    // A weekday that is listed has its own hours, or none when it is null.
    days: input(Object.fromEntries(WEEKDAYS.map((day) => [day, otherHours]))),
  }),
});

export const quietRequest = input(
  { minutes: { ...integer, minimum: 1, maximum: 7 * 24 * 60 } },
  ["minutes"],
);

export const quietStatus = output({
  active: flag,
  until: orNull(time),
  next: orNull(output({ start: time, end: time })),
  morning: time,
  held: integer,
});
