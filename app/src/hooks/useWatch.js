import { EVENTS } from "@webhook-inbox/contract/events";

import api from "~/network/api";
import { keepAnswer, listedCopy } from "~/network/serverCache";

import useServerData from "./useServerData";

/** The plan decides whether a watch may run and notify. */
export const WATCH_EVENTS = [
  EVENTS.watchesChanged,
  EVENTS.watchChecked,
  EVENTS.userChanged,
];

export const watchPath = (id) => `/watches/${encodeURIComponent(id)}`;

/** One watch's query, with the calls that answer with the changed watch. */
export default function useWatch(id) {
  const path = watchPath(id);
  const query = useServerData(path, {
    refetchOn: WATCH_EVENTS,
    enabled: Boolean(id),
    fallback: () => listedCopy("/watches", id),
  });

  async function keep(request) {
    const watch = await request;
    keepAnswer(path, watch);
    return watch;
  }

  return {
    ...query,
    save: (changes) => keep(api.patch(path, changes)),
    confirm: () => keep(api.post(`${path}/confirm`)),
    pause: () => keep(api.post(`${path}/pause`)),
    resume: () => keep(api.post(`${path}/resume`)),
  };
}
