import { WEEKDAYS } from "@webhook-inbox/contract/enums";
import { DAY_MS } from "@webhook-inbox/contract/time";
import moment from "moment";

import { t } from "./index";

const withDay = (at) =>
  moment(at).calendar(t("quiet.calendar", { returnObjects: true }));

/** "07:00" within a day of `from`, else "Sunday 07:00"; in the device's zone */
export function formatEnd(at, from) {
  const isNear = moment(at).diff(moment(from)) < DAY_MS;
  return isNear ? moment(at).format("HH:mm") : withDay(at);
}

/** Says how long it stays quiet, or when it next will be. */
export function describeQuiet({ active, until, next }) {
  if (active) return t("quiet.status.active", { until: formatEnd(until) });
  if (!next) return t("quiet.status.none");
  return t("quiet.status.next", {
    start: withDay(next.start),
    end: formatEnd(next.end, next.start),
  });
}

/** "Buenos Aires" for America/Argentina/Buenos_Aires */
export function cityOf(timeZone) {
  return timeZone.split("/").at(-1).replaceAll("_", " ");
}

/** "UTC+5:45", "UTC-8" */
export function formatUtcOffset(minutes) {
  const hours = Math.trunc(Math.abs(minutes) / 60);
  const rest = Math.abs(minutes) % 60;
  return `UTC${minutes < 0 ? "-" : "+"}${hours}${rest ? `:${rest}` : ""}`;
}

/** "Friday" for "fri" */
export function formatWeekday(day, format = "dddd") {
  return moment().day(WEEKDAYS.indexOf(day)).format(format);
}
