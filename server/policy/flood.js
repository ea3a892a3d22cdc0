import { MINUTE_MS } from "@webhook-inbox/contract/time";

export const NO_FLOOD = { alertTimes: [], stoppedAt: null };

/**
 * Counts one alert against a source's limit for any sixty seconds. Gives the
 * next `flood`, whether the alert is `stopped`, and whether a `notice` is due.
 */
export function meterAlert(flood, decision, maxAlertsPerMinute, now) {
  const isRecent = (time) => time > now - MINUTE_MS;
  const alertTimes = flood.alertTimes.filter(isRecent);
  const isUrgent = decision.critical || decision.reach === "breakthrough";
  if (isUrgent || alertTimes.length < maxAlertsPerMinute) {
    return {
      flood: {
        ...flood,
        alertTimes: [...alertTimes, now].slice(-maxAlertsPerMinute),
      },
      stopped: false,
      notice: false,
    };
  }
  // A flood ends after a minute in which nothing was stopped.
  return {
    flood: { alertTimes, stoppedAt: now },
    stopped: true,
    notice: !isRecent(flood.stoppedAt),
  };
}
