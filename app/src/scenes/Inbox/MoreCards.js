import ShowMore from "~/components/ShowMore";
import { loadMoreCards, shownListName, useInbox } from "~/stores";

/** Scrolling loads the next page; this shows it, and retries when it failed. */
export default function MoreCards() {
  const cursor = useInbox((state) => state[shownListName(state)]?.nextCursor);
  const busy = useInbox((state) => state.loadingMore);
  if (!cursor) return null;

  return <ShowMore busy={busy} onPress={loadMoreCards} testID="inbox-more" />;
}
