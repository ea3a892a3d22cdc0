import { checksOf } from "~testing/watches";

import chartSeries from "./chartSeries";

const valuesOf = ({ points }) => points.map(({ value }) => value);

test("a failed check is left out rather than drawn as zero", () => {
  const series = chartSeries(checksOf(["7.50", null, "12"]), null);
  expect(valuesOf(series)).toEqual([7.5, 12]);
  expect(series).toMatchObject({ lowest: "7.50", highest: "12" });
  expect(chartSeries(checksOf(["7", null]), null)).toBeNull();
});

test("values from before the watch was aimed elsewhere are left out", () => {
  const checks = checksOf(["900", "950", "3", "4"]);
  checks[1].baseline = true;
  expect(valuesOf(chartSeries(checks, null))).toEqual([3, 4]);
});

test.each([
  [["60", "70"], 50],
  [["0", "0"], null],
  [["-4", "-4"], null],
  [["5", "5"], 0],
])(
  "the range of %j has a height, and room for the threshold %j",
  (values, threshold) => {
    const [low, high] = chartSeries(checksOf(values), threshold).range;
    expect(low).toBeLessThanOrEqual(threshold ?? Number(values[0]));
    expect(high).toBeGreaterThan(Number(values[1]));
  },
);
