import { StyleSheet, View } from "react-native";

import { RADIUS, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export default function Pill({ label, icon, tone = "primary", testID }) {
  const { tints } = useTheme();
  return (
    <View
      style={[styles.pill, { backgroundColor: tints[tone] }]}
      testID={testID}
    >
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <Text variant="meta" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
