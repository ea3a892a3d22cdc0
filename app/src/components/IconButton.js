import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { TOUCH_SIZE } from "~/theme";

import Icon from "./Icon";

/** `label` is for screen readers. In a header, pass `tone="onHeader"`. */
export default function IconButton({
  icon,
  label,
  tone,
  disabled,
  onPress,
  testID,
}) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
      testID={testID}
    >
      <Icon name={icon} size={24} tone={tone} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
