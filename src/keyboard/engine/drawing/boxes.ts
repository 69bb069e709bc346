import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import type { KeyboardTheme, KeyStyle } from "@/keyboard/blueprint/themes";
import type { LabelFont } from "@/keyboard/blueprint/types";

import type { Rect } from "../geometry";
import type { KeyboardState } from "../state";
import type { Box, Label } from "./types";

export const getTheme = ({ host, records }: KeyboardState): KeyboardTheme => {
  const { theme } = records.settings;
  return BLUEPRINT.themes[theme === "auto" ? host.appearance : theme];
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
  radius: BLUEPRINT.metrics.keyRadius,
  fill: style.fill,
  border: null,
  shadow: style.shadow,
  labels,
});
