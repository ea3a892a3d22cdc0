import { EVENTS } from "@webhook-inbox/contract/events";
import { DESTINATIONS_MAX } from "@webhook-inbox/contract/limits";

import useServerData from "./useServerData";

/** All of the owner's destinations, oldest first. */
export default function useDestinations() {
  const query = useServerData("/destinations", {
    params: { limit: DESTINATIONS_MAX },
    refetchOn: [EVENTS.destinationsChanged],
  });

  return {
    ...query,
    data: query.data && [...query.data.items].reverse(),
    /** Lists a new one ahead of the next load. Its secret must not be saved. */
    include({ signingSecret, ...added }) {
      query.setData((page) => ({
        items: [
          added,
          ...(page?.items ?? []).filter(({ id }) => id !== added.id),
        ],
      }));
    },
  };
}
