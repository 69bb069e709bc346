import type { Appearance, KeyboardTheme, KeyStyle } from "@/schema/drawing";

import { type Palette, PALETTES } from "../palette";

const createTheme = (palette: Palette): KeyboardTheme => {
  const createStyle = (fill: string | null, text = palette.text): KeyStyle => ({
    fill,
    shadow: fill === null ? null : palette.keyShadow,
    text,
    hint: text === palette.text ? palette.keyHint : text,
  });
  return {
    background: palette.keyboard,
    outline: palette.primary,
    disabledText: palette.disabledKeyText,
    pressed: { ...createStyle(palette.pressedKey), hint: palette.text },
    styles: {
      character: createStyle(palette.key),
      function: createStyle(palette.functionKey),
      space: createStyle(palette.key, palette.keyHint),
      flat: createStyle(null),
      message: createStyle(null, palette.secondaryText),
      tinted: createStyle(palette.primaryTint, palette.onPrimaryTint),
      solid: createStyle(palette.primary, palette.onPrimary),
    },
  };
};

export const KEYBOARD_THEMES: Record<Appearance, KeyboardTheme> = {
  light: createTheme(PALETTES.light),
  dark: createTheme(PALETTES.dark),
};
