import { createContext, use } from "react";

import {
  type Appearance,
  type Palette,
  PALETTES,
} from "@/keyboard/config/palette";

/** The system appearance, unless the theme setting overrides it. */
export const ThemeContext = createContext<Appearance>("light");

export const useAppearance = (): Appearance => use(ThemeContext);

export const usePalette = (): Palette => PALETTES[useAppearance()];
