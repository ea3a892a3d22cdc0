import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { RADIUS, SPACE, useTheme } from "~/theme";

export const ACTION_WIDTH = 76;

export default function SwipeAction({ action, onPress }) {
  const { colors } = useTheme();
  const [ground, ink] = action.destructive
    ? ["error", "onError"]
    : ["primary", "onPrimary"];

  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[ground] }]}
      testID={`card-${action.name}`}
    >
      <View style={styles.content}>
        <Icon name={action.icon} size={24} tone={ink} />
        <Text variant="meta" weight="semibold" tone={ink} style={styles.label}>
          {action.label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  content: { alignItems: "center", gap: SPACE.tight, padding: SPACE.tight },
  label: { textAlign: "center" },
});
