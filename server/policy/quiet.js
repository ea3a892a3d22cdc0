import { WEEKDAYS } from "@webhook-inbox/contract/enums";
import { DAY_MS } from "@webhook-inbox/contract/time";
import { wallClock } from "./wallClock.js";

// Past a week of "be quiet now", a week of joined periods and the next one.
const DAYS_AHEAD = 23;
const USUAL_MORNING = "07:00";

export const DEFAULT_QUIET_HOURS = {
  enabled: false,
  start: "22:00",
  end: USUAL_MORNING,
  allowCritical: false,
};

function* scheduledPeriods({ timeZone, quietHours }, now) {
  if (!quietHours.enabled) return;
  const { dayOf, instantsOf } = wallClock(timeZone);
  for (let offset = -1; offset < DAYS_AHEAD; offset += 1) {
    const day = dayOf(now) + offset * DAY_MS;
    const ownHours = quietHours.days?.[WEEKDAYS[new Date(day).getUTCDay()]];
    if (ownHours === null) continue;
    const hours = ownHours ?? quietHours;
    const endDay = hours.end > hours.start ? day : day + DAY_MS;
    const start = instantsOf(day, hours.start)[0];
    const end = instantsOf(endDay, hours.end).at(-1);
    if (end > start && end > now) yield { start, end };
  }
}

/** Quiet stretches that end after `now`, with those that touch made one. */
function* stretches(settings, now) {
  let open =
    settings.quietUntil > now ? { start: now, end: settings.quietUntil } : null;
  for (const period of scheduledPeriods(settings, now)) {
    // Ending early gives up only what had begun: a nap, but not the night after.
    if (period.start <= settings.quietEndedAt) continue;
    if (open && period.start <= open.end) {
      open.end = Math.max(open.end, period.end);
    } else {
      if (open) yield open;
      open = period;
    }
  }
  if (open) yield open;
}

/** Whether it is quiet at `now`, until when, and the next period after that. */
export function quietState(settings, now) {
  const [first = null, second = null] = stretches(settings, now);
  const active = first !== null && first.start <= now;
  return {
    active,
    until: active ? first.end : null,
    next: active ? second : first,
    allowCritical: settings.quietHours.allowCritical,
  };
}

/** What "until morning" means: the end of tonight's quiet hours, else 07:00. */
export function nextMorning(settings, now) {
  const { dayOf, instantsOf } = wallClock(settings.timeZone);
  const ends = [...scheduledPeriods(settings, now - DAY_MS)].map(
    ({ end }) => end,
  );
  const morningOf = (day) =>
    ends.find(
      (end) =>
        end >= instantsOf(day, "03:00")[0] &&
        end <= instantsOf(day, "12:00")[0],
    ) ?? instantsOf(day, USUAL_MORNING)[0];
  const today = dayOf(now);
  return [today, today + DAY_MS]
    .map(morningOf)
    .find((morning) => morning > now);
}
