import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Notice from "~/components/Notice";
import { probeServer, useConnection } from "~/stores";

export default function OfflineBar() {
  const { t } = useTranslation();
  const online = useConnection((state) => state.online);
  const [busy, setBusy] = useState(false);

  async function retry() {
    setBusy(true);
    await probeServer();
    setBusy(false);
  }

  if (online) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      tone="warning"
      title={t("common.offline.title")}
      message={t("common.offline.message")}
      action={{ label: t("common.retry"), busy, onPress: retry }}
      style={styles.bar}
      testID="offline-bar"
    />
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 0 } });
