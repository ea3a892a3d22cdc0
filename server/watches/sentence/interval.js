import {
  DEFAULT_WATCH_INTERVAL_MIN,
  WATCH_INTERVALS_MIN,
} from "@webhook-inbox/contract/enums";

import { find, is, matchRoles, regroup, textOf } from "./terms.js";

const DAY_MIN = 1440;
/** The first pattern that a word fits gives its minutes. */
const MINUTES = [
  [/half/, 30],
  [/quarter/, 15],
  [/^h/, 60],
  [/^week/, 7 * DAY_MIN],
  [/^month/, 30 * DAY_MIN],
  [/^(?:d|morning|eve|night)/, DAY_MIN],
  [/^m/, 1],
  [/^s/, 1 / 60],
];
const COUNTS = {
  once: 1,
  twice: 2,
  other: 2,
  couple: 2,
  "couple of": 2,
  few: 3,
};

const minutesOf = ({ word }) => MINUTES.find(([shape]) => shape.test(word))[1];
const spanOf = (run) => minutesOf(find(run, "span often"));
const countOf = (run) =>
  run.map(({ value, word }) => value ?? COUNTS[word]).find(Boolean) ?? 1;
const period = (run) => spanOf(run) * countOf(run);
const rate = (run) => spanOf(run) / countOf(run);

const standsAlone = ({ before, after }) =>
  is(before, "pause") && (!after || is(after, "pause"));
// "Check daily" sets the interval, "the daily menu" does not.
const isAdverb = ({ before, after }) =>
  is(after, "check watch interval") ||
  !(
    is(before, "article when say") ||
    is(after, "word price quantity part label")
  );

/** Each is a pattern of roles, its minutes, and a test of its surroundings. */
const SCHEDULES = [
  ["every number|few? span", period],
  ["number times every number|few? span", (run) => period(run.slice(-2))],
  ["number times article|per span", rate],
  ["number times place article? span", rate],
  [
    "when|twice place? article|per? span|often",
    rate,
    ({ run }) => run[0].word in COUNTS,
  ],
  ["place? article? number span interval|check", period],
  [
    "place? article? check? interval place|pause|equal|be|to? number span",
    period,
  ],
  ["check? interval place|pause|equal|be|to? number", countOf],
  ["place article often interval", period],
  ["often", period, isAdverb],
  ["constantly", () => WATCH_INTERVALS_MIN[0]],
  ["number span", period, standsAlone],
];

/** "And check it hourly" is all about the interval, and no second request. */
function leadInAt(terms, index) {
  const run = matchRoles(terms, index, "or? check pronoun?");
  return /^(?:and|checking)$/.test(run?.[0].word) && index > 0 ? run : [];
}

/** Joins each phrase about how often to check into a "schedule" term with `minutes`. */
export function groupSchedules(terms) {
  return regroup(terms, (start) => {
    const index = start + leadInAt(terms, start).length;
    for (const [pattern, toMinutes, fits = () => true] of SCHEDULES) {
      const run = matchRoles(terms, index, pattern);
      if (!run) continue;
      const end = index + run.length;
      if (!fits({ run, before: terms[index - 1], after: terms[end] })) continue;
      const clock = matchRoles(terms, end, "place clock") ?? [];
      return {
        role: "schedule",
        length: end - start + clock.length,
        wording: textOf(run),
        minutes: toMinutes(run),
        namesClockTime: clock.length > 0,
      };
    }
    return null;
  });
}

/** The allowed interval nearest to the one asked for, and a note if they differ. */
export function readInterval(terms) {
  const asked = find(terms, "schedule");
  if (!asked) return { intervalMin: DEFAULT_WATCH_INTERVAL_MIN };
  const distance = (minutes) => Math.abs(minutes - asked.minutes);
  const intervalMin = WATCH_INTERVALS_MIN.reduce((nearest, minutes) =>
    distance(minutes) < distance(nearest) ? minutes : nearest,
  );
  if (intervalMin !== asked.minutes) {
    return {
      intervalMin,
      note: `This is the nearest interval to “${asked.wording}”.`,
    };
  }
  const note = "Checks count from when you confirm, not from a time of day.";
  return asked.namesClockTime ? { intervalMin, note } : { intervalMin };
}
