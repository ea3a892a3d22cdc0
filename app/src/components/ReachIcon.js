import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export const REACH_LOOKS = {
  silent: { icon: "bell-off-outline", tone: "secondary" },
  badge: { icon: "bell-badge-outline", tone: "success" },
  banner: { icon: "bell-ring-outline", tone: "primary" },
  breakthrough: { icon: "alarm-light-outline", tone: "error" },
};

/** A reach's icon with its name, so that colour is never the only sign. */
export default function ReachIcon({ reach }) {
  const { t } = useTranslation();
  const { icon, tone } = REACH_LOOKS[reach];
  return (
    <View style={styles.reach}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="meta" tone={tone} weight="semibold">
        {t(`common.reach.${reach}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reach: { flexDirection: "row", alignItems: "center", gap: SPACE.tight },
});
