import { EVENTS } from "@webhook-inbox/contract/events";

import useServerData from "~/hooks/useServerData";
import { watchPath } from "~/hooks/useWatch";

/** One page of a watch's checks, newest first. */
export default function useChecks(watch, params) {
  return useServerData(`${watchPath(watch.id)}/checks`, {
    params,
    refetchOn: [EVENTS.watchChecked],
  });
}
