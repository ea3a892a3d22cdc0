import { MINUTE_MS } from "@webhook-inbox/contract/time";
import moment from "moment";

import { t } from "./index";

/** "just now", "5 minutes ago", "in an hour" */
export function formatRelative(at) {
  const isNow = Math.abs(moment().diff(at)) < MINUTE_MS;
  return isNow ? t("common.justNow") : moment(at).fromNow();
}

/** "Today 14:05", "Tomorrow 07:00", "3 Jan 2027, 14:05", in the device's zone */
export function formatDateTime(at, { seconds = false } = {}) {
  const clock = seconds ? "HH:mm:ss" : "HH:mm";
  return moment(at).calendar(
    t("common.calendar", { clock, returnObjects: true }),
  );
}
