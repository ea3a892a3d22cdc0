import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { FONTS, RADIUS } from "./metrics";
import { DARK, LIGHT } from "./palettes";

// Each weight is a font file of its own, so a weight on top would fake bold.
const face = (fontFamily) => ({ fontFamily, fontWeight: "400" });

function paperFonts(variants) {
  return Object.fromEntries(
    Object.entries(variants).map(([name, font]) => [
      name,
      {
        ...font,
        ...face(font.fontWeight === "400" ? FONTS.regular : FONTS.semibold),
        letterSpacing: 0,
      },
    ]),
  );
}

function buildTheme({ colors, tints }, paper, navigation) {
  return {
    ...paper,
    roundness: RADIUS.input,
    fonts: paperFonts(paper.fonts),
    tints,
    colors: {
      ...paper.colors,
      ...colors,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: tints.secondary,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outlineVariant: colors.divider,
      primaryContainer: tints.primary,
      onPrimaryContainer: colors.primary,
      secondaryContainer: tints.primary,
      onSecondaryContainer: colors.primary,
      elevation: {
        ...paper.colors.elevation,
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
      },
    },
    navigation: {
      ...navigation,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
      fonts: {
        regular: face(FONTS.regular),
        medium: face(FONTS.semibold),
        bold: face(FONTS.semibold),
        heavy: face(FONTS.bold),
      },
    },
  };
}

export const THEMES = {
  light: buildTheme(LIGHT, MD3LightTheme, DefaultTheme),
  dark: buildTheme(DARK, MD3DarkTheme, DarkTheme),
};
