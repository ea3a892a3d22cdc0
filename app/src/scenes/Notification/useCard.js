import { EVENTS } from "@webhook-inbox/contract/events";

import useServerData from "~/hooks/useServerData";
import { shownListName, useInbox } from "~/stores";

/** A card's query. Until it answers, and offline, the inbox's copy stands in. */
export default function useCard(id) {
  const query = useServerData(`/notifications/${encodeURIComponent(id)}`, {
    refetchOn: [
      EVENTS.notificationUpdated,
      EVENTS.notificationDeleted,
      EVENTS.deliveriesChanged,
      EVENTS.inboxChanged,
      EVENTS.settingsChanged,
    ],
  });
  const listed = useInbox((state) =>
    state[shownListName(state)]?.items.find((card) => card.id === id),
  );
  const edit = useInbox((state) => state.unsaved[id]);
  const card = query.data ?? listed;

  return {
    ...query,
    data: card && { ...card, ...edit },
    gone: query.error?.status === 404,
  };
}
