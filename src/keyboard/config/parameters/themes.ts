import { type Appearance, type Palette, PALETTES } from "../palette";
import type { KeyStyleName } from "@/schema/keyboardConfig";

export interface KeyStyle {
  fill: string | null;
  shadow: string | null;
  text: string;
  hint: string;
}

export interface KeyboardTheme {
  background: string;
  outline: string;
  disabledText: string;
  pressed: KeyStyle;
  styles: Record<KeyStyleName, KeyStyle>;
}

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
