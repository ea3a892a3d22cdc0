import { EVENTS } from "@webhook-inbox/contract/events";
import { DESTINATIONS_MAX } from "@webhook-inbox/contract/limits";

import { keepAnswer } from "~/network/serverCache";

import useServerData from "./useServerData";

const PATH = "/destinations";
const ALL = { limit: DESTINATIONS_MAX };

/** All of the owner's destinations, oldest first. */
export default function useDestinations() {
  const query = useServerData(PATH, {
    params: ALL,
    refetchOn: [EVENTS.destinationsChanged],
  });

  return {
    ...query,
    data: query.data && [...query.data.items].reverse(),
    /** Lists a new one ahead of the next load. Its secret must not be saved. */
    include({ signingSecret, ...added }) {
      const withAdded = (page) => ({
        items: [
          added,
          ...(page?.items ?? []).filter(({ id }) => id !== added.id),
        ],
      });
      keepAnswer(PATH, withAdded, ALL);
    },
  };
}
