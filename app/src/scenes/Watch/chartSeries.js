import { DAY_MS, MINUTE_MS } from "@webhook-inbox/contract/time";

export const CHART_HEIGHT = 200;
const MARGIN_SHARE = 0.1;

function timeFormatFor(spanMs) {
  if (spanMs > 3 * DAY_MS) return "D MMM";
  if (spanMs > DAY_MS) return "ddd HH:mm";
  return spanMs > 5 * MINUTE_MS ? "HH:mm" : "HH:mm:ss";
}

/** The values' range with the threshold in it, and never of no height. */
function rangeOf(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = (high - low || Math.abs(high) || 1) * MARGIN_SHARE;
  return [low < 0 ? low - margin : Math.max(0, low - margin), high + margin];
}

/**
 * What a chart shows of `checks` (newest first): the good reads since the
 * present baseline, oldest first. Null until they make a line.
 */
export default function chartSeries(checks, threshold) {
  const baselineAt = checks.findIndex(({ baseline }) => baseline);
  const points = checks
    .slice(0, baselineAt < 0 ? undefined : baselineAt + 1)
    .filter(({ value }) => value && Number.isFinite(Number(value)))
    .map(({ at, value }) => ({
      at: Date.parse(at),
      value: Number(value),
      text: value,
    }))
    .reverse();
  if (points.length < 2) return null;

  const values = points.map(({ value }) => value);
  const textOf = (value) => points[values.indexOf(value)].text;
  return {
    points,
    threshold,
    lowest: textOf(Math.min(...values)),
    highest: textOf(Math.max(...values)),
    range: rangeOf([...values, threshold ?? values[0]]),
    timeFormat: timeFormatFor(points.at(-1).at - points[0].at),
  };
}
