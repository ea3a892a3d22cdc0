import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { SPACE } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/**
 * A detail row: icon, label and description at left, then `value` (text) and
 * `children` (anything) at right. The other rows are built on it.
 */
export default function Row({
  icon,
  tone,
  label,
  description,
  value,
  disabled,
  onPress,
  children,
  ...props
}) {
  const content = (
    <View style={[styles.row, disabled && styles.disabled]}>
      {icon ? <Icon name={icon} tone={tone} /> : null}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text style={styles.shrinks}>{label}</Text>
          {value != null && (
            <Text tone="secondary" style={styles.shrinks}>
              {value}
            </Text>
          )}
        </View>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {children ? <View style={styles.end}>{children}</View> : null}
    </View>
  );

  if (!onPress) return <View {...props}>{content}</View>;
  return (
    <TouchableRipple
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      {...props}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
  disabled: { opacity: 0.55 },
  texts: { flex: 1 },
  // A long value moves under its label instead of squeezing it.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.gap,
  },
  shrinks: { flexShrink: 1, maxWidth: "100%" },
  end: { flexDirection: "row", alignItems: "center", gap: SPACE.tight },
});
