import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import { refreshInbox } from "~/stores";

/** For browsers and screen readers, where a list cannot be pulled. */
export default function RefreshButton() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function refresh() {
    setBusy(true);
    await refreshInbox();
    setBusy(false);
  }

  return (
    <IconButton
      icon="refresh"
      tone="onHeader"
      label={t("common.refresh")}
      disabled={busy}
      onPress={refresh}
      testID="inbox-refresh"
    />
  );
}
