import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { loadMoreCards, shownListName, useInbox } from "~/stores";

/** Scrolling loads the next page; this shows it, and retries when it failed. */
export default function MoreCards() {
  const { t } = useTranslation();
  const cursor = useInbox((state) => state[shownListName(state)]?.nextCursor);
  const busy = useInbox((state) => state.loadingMore);
  if (!cursor) return null;

  return (
    <Button
      variant="text"
      label={t("common.showMore")}
      busy={busy}
      onPress={loadMoreCards}
      testID="inbox-more"
    />
  );
}
