import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import createBatcher from "~/lib/createBatcher";
import stopAll from "~/lib/stopAll";
import { liveEvents } from "~/network/liveSocket";
import { answerKey, queryClient } from "~/network/serverCache";

const REFETCH_INTERVAL_MS = 1000;

/**
 * The query options that `useServerData` and `useServerList` share: load while
 * the screen is in front, and again after each of the `refetchOn` live events.
 */
export default function useLiveQueryOptions(
  path,
  shape,
  { params, refetchOn = [], enabled = true },
) {
  const eventNames = refetchOn.join();

  useEffect(() => {
    if (!eventNames) return undefined;
    const filter = { queryKey: [path, shape] };
    const refetches = createBatcher(() => {
      // Restarting a slow request at every event would never let it finish.
      if (queryClient.isFetching(filter)) refetches.add();
      else queryClient.invalidateQueries(filter);
    }, REFETCH_INTERVAL_MS);
    return stopAll([
      ...eventNames
        .split(",")
        .map((type) => liveEvents.on(type, refetches.add)),
      refetches.cancel,
    ]);
  }, [path, shape, eventNames]);

  return {
    queryKey: answerKey(path, shape, params),
    enabled,
    subscribed: useIsFocused(),
  };
}
