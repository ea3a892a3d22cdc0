import { EVENTS } from "@webhook-inbox/contract/events";
import { HOUR_MS, SECOND_MS } from "@webhook-inbox/contract/time";

import useServerData from "./useServerData";

// Keeps a device whose clock is ahead of the server's from asking without pause.
const SOONEST_MS = 5 * SECOND_MS;

/** The schedule begins and ends quiet with no event, so the app asks then. */
function untilItChanges({ state: { data } }) {
  const changesAt = data?.until ?? data?.next?.start;
  if (!changesAt) return false;
  const waitMs = Date.parse(changesAt) - Date.now();
  return Math.min(Math.max(waitMs, SOONEST_MS), HOUR_MS);
}

/** Whether it is quiet, until when and when next; undefined until known. */
export default function useQuietStatus() {
  return useServerData("/quiet", {
    refetchOn: [EVENTS.settingsChanged, EVENTS.inboxChanged],
    refetchInterval: untilItChanges,
  }).data;
}
