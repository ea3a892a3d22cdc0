import { EVENTS } from "@webhook-inbox/contract/events";

import useServerData from "./useServerData";

/** A send changes a source too: it moves its last-seen time. */
export const SOURCE_EVENTS = [
  EVENTS.sourcesChanged,
  EVENTS.notificationCreated,
  EVENTS.notificationUpdated,
];

export const sourcePath = (id) => `/sources/${encodeURIComponent(id)}`;

export default function useSource(id) {
  return useServerData(sourcePath(id), { refetchOn: SOURCE_EVENTS });
}
