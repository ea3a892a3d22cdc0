import { Text as NativeText, StyleSheet } from "react-native";

import { FONTS, useTheme } from "~/theme";

const MUTED_VARIANTS = ["meta", "secondary"];

/** `variant` is one of the styles below; `tone` names a theme colour. */
export default function Text({
  variant = "body",
  tone = MUTED_VARIANTS.includes(variant) ? "secondary" : "text",
  weight,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        variants[variant],
        { color: colors[tone] },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  meta: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27 },
  welcome: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
});
