import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";
import moment from "moment-timezone";

/** The zone's name as the tz database spells it, or null when there is none. */
export function knownTimeZone(name) {
  return moment.tz.zone(name.trim())?.name ?? null;
}

/** Minutes ahead of UTC: 60 for Berlin in winter. */
export function utcOffsetMin(timeZone, instant) {
  return moment.tz(instant, timeZone).utcOffset();
}

/**
 * Converts between instants and one zone's wall clock. A `day` is a local
 * date, written as the UTC midnight of the same date.
 */
export function wallClock(timeZone) {
  const zone = moment.tz.zone(timeZone);
  const behindUtc = (instant) => zone.utcOffset(instant) * MINUTE_MS;

  return {
    dayOf: (instant) =>
      Math.floor((instant - behindUtc(instant)) / DAY_MS) * DAY_MS,

    /** Earliest first: two for a repeated time, the clock change for a skipped one. */
    instantsOf(day, time) {
      const [hours, minutes] = time.split(":").map(Number);
      const wall = day + (hours * 60 + minutes) * MINUTE_MS;
      const guesses = [wall - DAY_MS, wall + DAY_MS].map(
        (near) => wall + behindUtc(near),
      );
      const real = guesses.filter(
        (instant) => instant - behindUtc(instant) === wall,
      );
      return real.length > 0
        ? real
        : [zone.untils.find((change) => change > guesses[1])];
    },
  };
}
