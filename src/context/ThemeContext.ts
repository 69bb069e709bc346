import { createContext, use } from "react";

import { type Palette, PALETTES } from "@/keyboard/config/palette";
import type { Appearance } from "@/schema/drawing";

/** The system appearance, unless the theme setting overrides it. */
export const ThemeContext = createContext<Appearance>("light");

export const useAppearance = (): Appearance => use(ThemeContext);

export const usePalette = (): Palette => PALETTES[useAppearance()];
