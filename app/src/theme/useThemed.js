import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

const sheets = { light: new WeakMap(), dark: new WeakMap() };

/** The style sheet that `stylesFor(theme)` describes, built once per theme. */
export default function useThemed(stylesFor) {
  const theme = useTheme();
  const built = theme.dark ? sheets.dark : sheets.light;
  if (!built.has(stylesFor)) {
    built.set(stylesFor, StyleSheet.create(stylesFor(theme)));
  }
  return built.get(stylesFor);
}
