import { WEEKDAYS } from "@webhook-inbox/contract/enums";
import moment from "moment";

export const DAY_MIN = 24 * 60;
export const MONDAY_FIRST = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

const minutesOf = (time) => moment.duration(time).asMinutes();

/** In minutes after the midnight before its start. */
export function spanOf(hours) {
  const [start, end] = [hours.start, hours.end].map(minutesOf);
  return { start, end: end > start ? end : end + DAY_MIN };
}

/** The hours that start on `day`, or null. */
export function hoursOn({ start, end, days = {} }, day) {
  return day in days ? days[day] : { start, end };
}

/** What is quiet between the two midnights of `day`, last night's end included. */
export function quietSpansOn(quietHours, day) {
  const eve = hoursOn(quietHours, WEEKDAYS.at(WEEKDAYS.indexOf(day) - 1));
  const own = hoursOn(quietHours, day);
  return [
    eve && { start: 0, end: spanOf(eve).end - DAY_MIN },
    own && { ...spanOf(own), end: Math.min(spanOf(own).end, DAY_MIN) },
  ].filter((span) => span && span.end > span.start);
}
