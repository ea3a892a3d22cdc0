import { isDeepStrictEqual } from "node:util";
import { EVENTS } from "@webhook-inbox/contract/events";
import { changeSetup } from "../platform/database/transactions.js";
import { invalid } from "../platform/errors.js";
import { quietState } from "../policy/quiet.js";
import { knownTimeZone } from "../policy/wallClock.js";

export function settingsOf({ timeZone, quietHours, quietUntil, quietEndedAt }) {
  return {
    timeZone,
    quietHours: JSON.parse(quietHours),
    quietUntil,
    quietEndedAt,
  };
}

export function quietStateOf(user, now) {
  return quietState(settingsOf(user), now);
}

/** Stores the columns that `changeOf(user)` gives, and returns the new row. */
export function changeQuiet(services, userId, changeOf) {
  return changeSetup(
    services,
    userId,
    EVENTS.settingsChanged,
    async (trx, user) => {
      // Quiet may now end sooner, so held cards are looked at again.
      const releaseAt = user.releaseAt === null ? null : 0;
      const change = { ...changeOf(user), releaseAt };
      await trx("users").where({ id: userId }).update(change);
      // So are the deliveries that wait for its end.
      await trx("destinations")
        .where({ userId })
        .whereNotNull("dueAt")
        .update({ dueAt: 0 });
      return { ...user, ...change };
    },
  );
}

function checkedHours(hours, field) {
  const [start, end] = [hours.start, hours.end].map((time) =>
    time.padStart(5, "0"),
  );
  if (start === end)
    throw invalid(
      "Quiet hours must end at a different time than they start.",
      `${field}.end`,
    );
  return { ...hours, start, end };
}

function checkedQuietHours({ days = {}, ...usual }) {
  const checked = checkedHours(usual, "quietHours");
  for (const [day, hours] of Object.entries(days)) {
    checked.days = {
      ...checked.days,
      [day]: hours && checkedHours(hours, `quietHours.days.${day}`),
    };
  }
  return checked;
}

/** Fields that `wanted` leaves out keep their values. */
export function saveSettings(services, userId, wanted) {
  return changeQuiet(services, userId, (user) => {
    const before = settingsOf(user);
    const timeZone = knownTimeZone(wanted.timeZone ?? before.timeZone);
    if (!timeZone)
      throw invalid(
        "timeZone must be an IANA zone, such as Europe/Berlin.",
        "timeZone",
      );
    const quietHours = checkedQuietHours({
      ...before.quietHours,
      ...wanted.quietHours,
    });
    const sameSchedule =
      timeZone === before.timeZone &&
      isDeepStrictEqual(quietHours, {
        ...before.quietHours,
        allowCritical: quietHours.allowCritical,
      });
    return {
      timeZone,
      quietHours: JSON.stringify(quietHours),
      // "End quiet early" was said of the old schedule.
      quietEndedAt: sameSchedule ? before.quietEndedAt : null,
    };
  });
}
