import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { SPACE, TOUCH_SIZE, useThemed } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export default function Chip({
  label,
  icon,
  selected,
  disabled,
  onPress,
  style,
  ...props
}) {
  const styles = useThemed(stylesFor);
  const tone = selected ? "onPrimary" : "text";

  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <View style={styles.content}>
        {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
        <Text
          variant="secondary"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const stylesFor = ({ colors }) => ({
  chip: {
    flexShrink: 1,
    minWidth: TOUCH_SIZE + SPACE.gap,
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.55 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.tight,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});
