import { QUIET_NOW_MAX_MS } from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { changeQuiet, settingsOf } from "../../accounts/settings.js";
import { toIso } from "../../platform/clock.js";
import { invalid } from "../../platform/errors.js";
import { nextMorning, quietState } from "../../policy/quiet.js";
import { utcOffsetMin } from "../../policy/wallClock.js";
import { countUnread } from "../notifications.js";

export async function readQuietStatus(services, user) {
  const now = services.clock.now();
  const settings = settingsOf(user);
  const { active, until, next } = quietState(settings, now);
  return {
    active,
    until: toIso(until),
    next: next && { start: toIso(next.start), end: toIso(next.end) },
    morning: toIso(nextMorning(settings, now)),
    utcOffsetMin: utcOffsetMin(settings.timeZone, now),
    held: await countUnread(services, user.id, "held"),
  };
}

export function startQuiet(services, userId, { minutes, until }) {
  if (Boolean(minutes) === Boolean(until))
    throw invalid("Give either minutes or until.", "minutes");
  const now = services.clock.now();
  const quietUntil = until ? Date.parse(until) : now + minutes * MINUTE_MS;
  if (!(quietUntil > now && quietUntil <= now + QUIET_NOW_MAX_MS))
    throw invalid("until must be within the next week.", "until");
  return changeQuiet(services, userId, () => ({ quietUntil }));
}

export function endQuiet(services, userId) {
  return changeQuiet(services, userId, () => ({
    quietUntil: null,
    quietEndedAt: services.clock.now(),
  }));
}
