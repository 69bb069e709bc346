import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Box, KeyStyle, Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";
import type { LabelFont } from "@/schema/keyboardConfig";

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
