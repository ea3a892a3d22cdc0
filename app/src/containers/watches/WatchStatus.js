import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import { formatRelative } from "~/i18n/time";
import useClock from "~/lib/useClock";
import { SPACE } from "~/theme";

import { STATE_LOOKS } from "./looks";

/** A watch's state, any further pills, and when it was last checked. */
export default function WatchStatus({ watch, children }) {
  const { t } = useTranslation();
  const checked = useClock(() =>
    watch.lastCheckedAt
      ? t("watches.checked", { when: formatRelative(watch.lastCheckedAt) })
      : t("watches.neverChecked"),
  );

  return (
    <View style={styles.status}>
      <Pill
        label={t(`watches.state.${watch.state}`)}
        {...STATE_LOOKS[watch.state]}
        testID="watch-state"
      />
      {children}
      <Text variant="meta" style={styles.checked}>
        {checked}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.tight,
  },
  checked: { marginLeft: "auto" },
});
