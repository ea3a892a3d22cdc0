import { FONTS, RADIUS, SPACE, useTheme } from "~/theme";

export default function TimePicker({ label, value, onChange, testID }) {
  const { colors, dark } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      data-testid={testID}
      style={{
        boxSizing: "border-box",
        width: "100%",
        height: 50,
        paddingInline: SPACE.gap,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.input,
        outlineColor: colors.primary,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? "dark" : "light",
        font: `18px ${FONTS.semibold}`,
      }}
    />
  );
}
