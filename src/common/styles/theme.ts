import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { Platform } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { PALETTES } from "@/keyboard/config/palette";
import type { Appearance } from "@/schema/drawing";

/** The padding of screens and cards, and the gap between cards. */
export const SPACING = 12;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const MONOSPACE_FONT = Platform.select({
  ios: "Menlo",
  default: "monospace",
});

export const createPaperTheme = (appearance: Appearance): MD3Theme => {
  const isDark = appearance === "dark";
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[appearance];
  const inverse = PALETTES[isDark ? "light" : "dark"];
  const elevatedSurface = isDark ? palette.cardBorder : palette.card;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primary,
      onPrimaryContainer: palette.onPrimary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.onPrimaryTint,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.divider,
      error: palette.errorText,
      inverseSurface: inverse.cardBorder,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.onPrimaryTint,
      backdrop: `${PALETTES.dark.keyShadow}99`,
      elevation: {
        level0: "transparent",
        level1: elevatedSurface,
        level2: elevatedSurface,
        level3: elevatedSurface,
        level4: elevatedSurface,
        level5: elevatedSurface,
      },
    },
  };
};

export const createNavigationTheme = (appearance: Appearance): Theme => {
  const palette = PALETTES[appearance];
  return {
    ...(appearance === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.primaryText,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
  };
};
