import { quietSpansOn } from "./quietWeek";

const QUIET_HOURS = {
  start: "22:00",
  end: "07:00",
  days: {
    wed: { start: "13:00", end: "15:30" },
    fri: null,
    sat: { start: "23:00", end: "10:00" },
  },
};

test.each([
  ["tue", "0-7 22-24"],
  ["wed", "0-7 13-15.5"],
  ["thu", "22-24"],
  ["fri", "0-7"],
  ["sat", "23-24"],
  ["sun", "0-10 22-24"],
])("the picture of %s is filled at %s", (day, filled) => {
  const spans = quietSpansOn(QUIET_HOURS, day);
  expect(
    spans.map(({ start, end }) => `${start / 60}-${end / 60}`).join(" "),
  ).toBe(filled);
});
