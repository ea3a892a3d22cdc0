import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import { refreshInbox, shownListName, useConnection, useInbox } from "~/stores";

/** Says that the cards on screen may be old, unless the Offline bar does. */
export default function StaleNotice() {
  const { t } = useTranslation();
  const error = useInbox((state) => state[shownListName(state)] && state.error);
  const online = useConnection((state) => state.online);
  if (!error?.code || !online) return null;

  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      title={t("inbox.stale")}
      message={error.message}
      action={{ label: t("common.retry"), onPress: refreshInbox }}
      testID="inbox-stale"
    />
  );
}
