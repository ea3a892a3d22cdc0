import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { RADIUS, useTheme } from "~/theme";

const MODES = {
  primary: "contained",
  danger: "contained",
  secondary: "outlined",
  text: "text",
};

// Paper keeps a label to one line, so a larger one would lose words.
const LARGEST_TEXT_SCALE = 1.5;

/** `tone` colours the label of a secondary or text button. */
export default function Button({
  label,
  variant = "primary",
  tone = "primary",
  busy = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const [buttonColor, textColor] = {
    primary: [colors.primary, colors.onPrimary],
    danger: [colors.error, colors.onError],
    secondary: [colors.card, colors[tone]],
    text: [undefined, colors[tone]],
  }[variant];

  return (
    <PaperButton
      mode={MODES[variant]}
      buttonColor={buttonColor}
      textColor={textColor}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  content: { minHeight: 48 },
  label: { fontSize: 16, lineHeight: 23 },
});
