import { EVENTS } from "@webhook-inbox/contract/events";

import useServerData from "./useServerData";

// A plan that runs out is announced by its watches pausing.
const LIVE = { refetchOn: [EVENTS.userChanged, EVENTS.watchesChanged] };

/** The user, with `watches`: their `{count, limit, canCreate}`. */
export default function usePlan() {
  const user = useServerData("/me", LIVE);
  const watches = useServerData("/watches/usage", LIVE);

  return {
    data: user.data && watches.data && { ...user.data, watches: watches.data },
    error: user.error ?? watches.error,
    refresh: () => Promise.all([user.refresh(), watches.refresh()]),
  };
}
