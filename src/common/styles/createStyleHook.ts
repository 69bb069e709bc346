import { StyleSheet } from "react-native";

import { useAppearance } from "@/context/ThemeContext";
import { type Palette, PALETTES } from "@/keyboard/config/palette";

/** Builds one style sheet per appearance and returns a hook that selects it. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): (() => Styles) => {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  const useStyles = (): Styles => styleSheets[useAppearance()];
  return useStyles;
};
