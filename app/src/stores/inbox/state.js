import { create } from "zustand";

import keys from "~/storage/keys";
import offlineCopy from "~/storage/offlineCopy";

// Even at their longest, these fit the 2 MB that Android reads back at once.
const SAVED_CARDS = 100;

export const NO_FILTER = {};

/**
 * `all` is kept up to date whatever is shown, for the offline copy; `filtered`
 * only while there is a `filter`. Each is null until something is known of it.
 * `unsaved` holds, by card id, the edits that are on their way to the server.
 */
export const useInbox = create(() => ({
  all: null,
  filtered: null,
  filter: NO_FILTER,
  unsaved: {},
  counts: null,
  error: null,
  loadingMore: false,
}));

export const shownListName = ({ filter }) =>
  filter === NO_FILTER ? "all" : "filtered";

const saved = offlineCopy(keys.inbox, () => {
  const { all, counts } = useInbox.getState();
  return {
    all: { items: all.items.slice(0, SAVED_CARDS), nextCursor: null },
    counts,
  };
});

useInbox.subscribe(({ all, counts }, before) => {
  if (all && (all !== before.all || counts !== before.counts)) saved.save();
});

export async function restoreInbox() {
  useInbox.setState((await saved.read()) ?? {});
}

export function clearInbox() {
  useInbox.setState(useInbox.getInitialState());
  return saved.clear();
}
