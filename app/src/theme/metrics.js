import { Platform } from "react-native";

export const SPACE = { tight: 5, gap: 10, page: 15, section: 25 };
export const RADIUS = { input: 4, card: 8, pill: 10, sheet: 16 };
export const TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;

/** Centres content in a wide window. */
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" };

export const FONTS = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
  mono: Platform.select({
    ios: "Menlo",
    android: "monospace",
    web: "ui-monospace, Menlo, Consolas, monospace",
  }),
};
