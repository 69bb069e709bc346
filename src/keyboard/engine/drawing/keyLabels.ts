import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { KeyStyle } from "@/keyboard/config/parameters/themes";
import type { KeyVariant, LabelFont } from "@/schema/keyboardConfig";

import { getLayout } from "../layout/layout";
import type { Key } from "../layout/types";
import type { Rect } from "@/schema/geometry";
import { insetRect } from "../geometry";
import type { KeyboardState } from "../state";
import { getActiveOutputs } from "../touch/modifiers";
import { createLabel } from "./boxes";
import type { Label } from "@/schema/drawing";

const getStatusText = (state: KeyboardState): string => {
  if (state.panel.name === "tools")
    return `${state.environment.settings.heightPct}%`;
  const { page, pageCount } = getLayout(state);
  return `${page + 1} / ${pageCount}`;
};

export const getKeyText = (
  state: KeyboardState,
  key: Key,
  variant: KeyVariant,
): string => {
  if (key.definition.behavior === "space")
    return variant.label.replace("{status}", getStatusText(state));
  if (variant.label !== "") return variant.label;
  return key.label ?? getActiveOutputs(state.modifiers, key)[0];
};

const createHint = (
  text: string,
  font: LabelFont,
  keyFrame: Rect,
  style: KeyStyle,
): Label => {
  const size = Math.min(
    METRICS.hintSize,
    keyFrame.height * METRICS.maxHintSizePerHeight,
  );
  const side = size + 2 * METRICS.hintInset;
  const frame = {
    x: keyFrame.x + keyFrame.width - side,
    y: keyFrame.y + METRICS.hintInset,
    width: side,
    height: side,
  };
  return createLabel(text, frame, font, size, style.hint);
};

export const createKeyLabels = (
  state: KeyboardState,
  key: Key,
  variant: KeyVariant,
  frame: Rect,
  style: KeyStyle,
): Label[] => {
  const outputs = getActiveOutputs(state.modifiers, key);
  const hasSwipeHint =
    key.definition.behavior === "character" && outputs.length > 1;
  const maxSizePerHeight = hasSwipeHint
    ? METRICS.maxHintedLabelSizePerHeight
    : METRICS.maxLabelSizePerHeight;
  const size = Math.min(
    variant.size,
    frame.width * variant.maxSizePerWidth,
    frame.height * maxSizePerHeight,
  );
  const label = createLabel(
    getKeyText(state, key, variant),
    frame,
    variant.font,
    size,
    style.text,
  );
  if (hasSwipeHint) {
    label.frame = {
      ...frame,
      y: frame.y + frame.height * METRICS.hintedLabelOffset,
    };
    return [label, createHint(outputs[1], variant.font, frame, style)];
  }
  if (key.definition.command === "pasteClip") {
    label.frame = insetRect(frame, METRICS.clipPadding, 0);
    label.align = "left";
  }
  return variant.hintIcon === ""
    ? [label]
    : [label, createHint(variant.hintIcon, "icon", frame, style)];
};
