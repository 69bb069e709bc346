import {
  METRICS,
  SMALL_MARK_OFFSETS,
} from "@/keyboard/config/parameters/metrics";
import type { Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";
import type { KeyVariant, LabelFont } from "@/schema/keyboardConfig";

import type { Key } from "../layout/types";
import { getVisibleText } from "../layout/variants";
import { createLabel } from "./boxes";
import type { DrawingContext } from "./types";

/** A small label in a corner of a key. */
export interface Hint {
  text: string;
  font: LabelFont;
  isRight: boolean;
  isTop: boolean;
}

/** A swipe down is at the top right, up at the top left, and sideways at the bottom. */
export const listHints = (
  { modifiers }: DrawingContext,
  key: Key,
  variant: KeyVariant,
): Hint[] => {
  if (key.definition.behavior === "character") {
    return [
      ...modifiers
        .getOutputs(key)
        .slice(1, 2)
        .map((text) => ({
          text,
          font: variant.font,
          isRight: true,
          isTop: true,
        })),
      ...modifiers.getSideOutputs(key).map((text, index) => ({
        text,
        font: variant.font,
        isRight: index === 0,
        isTop: false,
      })),
    ];
  }
  const hints = key.swipes.map(({ hintIcon, direction }): Hint => ({
    text: hintIcon,
    font: "icon",
    isRight: direction === "down",
    isTop: true,
  }));
  if (variant.hintIcon !== "")
    hints.push({
      text: variant.hintIcon,
      font: "icon",
      isRight: true,
      isTop: true,
    });
  return hints;
};

export const isWideKey = (frame: Rect): boolean =>
  frame.width > frame.height * METRICS.wideKeyAspect;

export const createHintLabel = (
  { layout }: DrawingContext,
  hint: Hint,
  keyFrame: Rect,
  color: string,
): Label => {
  const maxSizePerHeight = isWideKey(keyFrame)
    ? METRICS.maxWideKeyHintSizePerHeight
    : METRICS.maxHintSizePerHeight;
  const size = Math.min(
    (hint.font === "icon" && !isWideKey(keyFrame)
      ? METRICS.iconHintSize
      : METRICS.hintSize) * layout.labelScale,
    keyFrame.height * maxSizePerHeight,
  );
  const side = size + 2 * METRICS.hintInset;
  const frame = {
    x: hint.isRight ? keyFrame.x + keyFrame.width - side : keyFrame.x,
    y: hint.isTop
      ? keyFrame.y + METRICS.hintInset
      : keyFrame.y + keyFrame.height - side,
    width: side,
    height: side,
  };
  const markOffset: number | undefined = SMALL_MARK_OFFSETS[hint.text];
  if (markOffset === undefined)
    return createLabel(
      getVisibleText(hint.text),
      frame,
      hint.font,
      size,
      color,
    );
  const height = side * METRICS.smallMarkScale;
  return createLabel(
    hint.text,
    { ...frame, y: frame.y + markOffset * height, height },
    "monospace",
    size * METRICS.smallMarkScale,
    color,
  );
};
