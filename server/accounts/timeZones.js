import { createRequire } from "node:module";
import moment from "moment-timezone";
import { utcOffsetMin } from "../policy/wallClock.js";

const { countries, zones } = createRequire(import.meta.url)(
  "moment-timezone/data/meta/latest.json",
);
const UTC = { name: "UTC", countries: [], comments: "GMT" };

/** Such as CET and CEST: one for each half of the year. */
function abbreviations(name, now) {
  return [0, 6]
    .map((month) => moment.tz(now, name).month(month).zoneAbbr())
    .filter((abbreviation) => /^[A-Z]/.test(abbreviation));
}

/** The zones that people live in, west to east, with words to find them by. */
export function listTimeZones(now) {
  return [UTC, ...Object.values(zones)]
    .map(({ name, countries: [home], comments }) => ({
      name,
      country: countries[home]?.name ?? null,
      keywords: [comments, ...abbreviations(name, now)].join(" ").trim(),
      utcOffsetMin: utcOffsetMin(name, now),
    }))
    .sort(
      (a, b) => a.utcOffsetMin - b.utcOffsetMin || (a.name < b.name ? -1 : 1),
    );
}
