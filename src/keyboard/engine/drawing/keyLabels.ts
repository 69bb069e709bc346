import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import type { KeyStyle } from "@/keyboard/blueprint/themes";
import type { KeyFace, LabelFont } from "@/keyboard/blueprint/types";

import { getBoard } from "../board/board";
import type { Key } from "../board/types";
import { insetRect, type Rect } from "../geometry";
import type { KeyboardState } from "../state";
import { getActiveOutputs } from "../touch/modifiers";
import { createLabel } from "./boxes";
import type { Label } from "./types";

const { metrics } = BLUEPRINT;

const getStatusText = (state: KeyboardState): string => {
  if (state.panel.name === "tools")
    return `${state.records.settings.heightPct}%`;
  const { page, pageCount } = getBoard(state);
  return `${page + 1} / ${pageCount}`;
};

export const getKeyText = (
  state: KeyboardState,
  key: Key,
  face: KeyFace,
): string => {
  if (key.definition.behavior === "space")
    return face.label.replace("{status}", getStatusText(state));
  if (face.label !== "") return face.label;
  return key.label ?? getActiveOutputs(state.modifiers, key)[0];
};

const createHint = (
  text: string,
  font: LabelFont,
  keyFrame: Rect,
  style: KeyStyle,
): Label => {
  const size = Math.min(
    metrics.hintSize,
    keyFrame.height * metrics.maxHintSizePerHeight,
  );
  const side = size + 2 * metrics.hintInset;
  const frame = {
    x: keyFrame.x + keyFrame.width - side,
    y: keyFrame.y + metrics.hintInset,
    width: side,
    height: side,
  };
  return createLabel(text, frame, font, size, style.hint);
};

export const createKeyLabels = (
  state: KeyboardState,
  key: Key,
  face: KeyFace,
  frame: Rect,
  style: KeyStyle,
): Label[] => {
  const outputs = getActiveOutputs(state.modifiers, key);
  const hasSwipeHint =
    key.definition.behavior === "character" && outputs.length > 1;
  const maxSizePerHeight = hasSwipeHint
    ? metrics.maxHintedLabelSizePerHeight
    : metrics.maxLabelSizePerHeight;
  const size = Math.min(
    face.size,
    frame.width * face.maxSizePerWidth,
    frame.height * maxSizePerHeight,
  );
  const label = createLabel(
    getKeyText(state, key, face),
    frame,
    face.font,
    size,
    style.text,
  );
  if (hasSwipeHint) {
    label.frame = {
      ...frame,
      y: frame.y + frame.height * metrics.hintedLabelOffset,
    };
    return [label, createHint(outputs[1], face.font, frame, style)];
  }
  if (key.definition.command === "pasteClip") {
    label.frame = insetRect(frame, metrics.clipPadding, 0);
    label.align = "left";
  }
  return face.hintIcon === ""
    ? [label]
    : [label, createHint(face.hintIcon, "icon", frame, style)];
};
