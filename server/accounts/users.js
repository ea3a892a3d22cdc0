import { newId } from "../platform/ids.js";
import { DEFAULT_QUIET_HOURS } from "../policy/quiet.js";
import { cleanAddress } from "../policy/text.js";
import { knownTimeZone } from "../policy/wallClock.js";

export function normaliseEmail(typed) {
  return cleanAddress(typed).normalize().toLowerCase();
}

export async function findOrCreateUser({ db, clock }, email, timeZone = "UTC") {
  await db("users")
    .insert({
      id: newId(),
      email,
      createdAt: clock.now(),
      revision: newId(),
      // A device's odd zone name must not keep its owner from signing in.
      timeZone: knownTimeZone(timeZone) ?? "UTC",
      quietHours: JSON.stringify(DEFAULT_QUIET_HOURS),
    })
    .onConflict("email")
    .ignore();
  return db("users").where({ email }).first();
}
