import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, useTheme } from "~/theme";

import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

/** A tinted bar. `action` holds the props of a short text button at its end. */
export default function Notice({
  icon = "information-outline",
  tone = "primary",
  title,
  message,
  action,
  style,
  testID,
}) {
  const { tints } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tints[tone] }, style]}
      testID={testID}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="secondary" weight="bold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tone="text">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button variant="text" tone={tone} style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, paddingVertical: SPACE.gap },
  action: { marginRight: -SPACE.gap },
});
