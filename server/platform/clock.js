/** Times are epoch milliseconds everywhere but in HTTP answers. */
export const systemClock = { now: Date.now };

export function toIso(time) {
  return time == null ? null : new Date(time).toISOString();
}
