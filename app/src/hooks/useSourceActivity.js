import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import useCanEdit from "./useCanEdit";
import useServerList from "./useServerList";
import { SOURCE_EVENTS, sourcePath } from "./useSource";

const ASK_AGAIN_MS = 4000;

/** A source's recent requests, newest first. */
export default function useSourceActivity(id) {
  const query = useServerList(`${sourcePath(id)}/activity`, {
    refetchOn: SOURCE_EVENTS,
  });
  const refresh = useEffectEvent(query.refresh);
  const focused = useIsFocused();
  const online = useCanEdit();

  // A refused or discarded request makes no card, and so no live event.
  useEffect(() => {
    if (!focused || !online) return undefined;
    const timer = setInterval(() => refresh(), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [focused, online]);

  return query;
}
