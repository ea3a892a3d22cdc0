import { EVENTS } from "@webhook-inbox/contract/events";

import api from "~/network/api";
import { keepAnswer, listedCopy } from "~/network/serverCache";

import useServerData from "./useServerData";

/** A send changes a source too: it moves its last-seen time. */
export const SOURCE_EVENTS = [
  EVENTS.sourcesChanged,
  EVENTS.notificationCreated,
  EVENTS.notificationUpdated,
];

export const sourcePath = (id) => `/sources/${encodeURIComponent(id)}`;

/** One source's query, with `save(changes)`. */
export default function useSource(id) {
  const path = sourcePath(id);
  const query = useServerData(path, {
    refetchOn: SOURCE_EVENTS,
    fallback: () => listedCopy("/sources", id),
  });
  return {
    ...query,
    save: async (changes) => keepAnswer(path, await api.patch(path, changes)),
  };
}
