import { MINUTE_MS } from "@webhook-inbox/contract/time";

/**
 * When to check next, at most one interval from now. Each watch has its own
 * moment within the interval, taken from the random end of its id, so watches
 * that were made or overdue together drift apart at once.
 */
export function nextCheckAfter({ id, intervalMin }, now) {
  const interval = intervalMin * MINUTE_MS;
  const moment = parseInt(id.slice(-8), 16);
  const wait = interval - ((now + moment) % interval);
  // A moment that is nearly here is missed, and met again in two steps.
  return now + (wait < interval / 4 ? wait + interval / 2 : wait);
}
