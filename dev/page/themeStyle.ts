import type { CSSProperties } from "react";

import { PALETTES } from "@/keyboard/config/palette";
import type { Appearance } from "@/schema/drawing";

/** Exposes each palette colour to the style sheets as a custom property. */
export const createThemeStyle = (appearance: Appearance): CSSProperties => ({
  colorScheme: appearance,
  ...Object.fromEntries(
    Object.entries(PALETTES[appearance]).map(([name, color]) => [
      `--${name}`,
      color,
    ]),
  ),
});
