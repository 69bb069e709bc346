import { METRICS } from "@/keyboard/config/parameters/metrics";
import { KEYBOARD_THEMES } from "@/keyboard/config/parameters/themes";
import type {
  KeyboardTheme,
  KeyStyle,
} from "@/keyboard/config/parameters/themes";
import type { LabelFont } from "@/schema/keyboardConfig";

import type { Rect } from "@/schema/geometry";
import type { KeyboardState } from "../state";
import type { Box, Label } from "@/schema/drawing";

export const getTheme = ({
  environment: { host, settings },
}: KeyboardState): KeyboardTheme => {
  const { theme } = settings;
  return KEYBOARD_THEMES[theme === "auto" ? host.appearance : theme];
};

export const createLabel = (
  text: string,
  frame: Rect,
  font: LabelFont,
  size: number,
  color: string,
): Label => ({ text, frame, font, size, color, align: "center" });

export const createBox = (
  frame: Rect,
  style: KeyStyle,
  labels: Label[],
): Box => ({
  frame,
  radius: METRICS.keyRadius,
  fill: style.fill,
  border: null,
  shadow: style.shadow,
  labels,
});
