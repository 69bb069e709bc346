import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { KeyStyle, Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";
import type { KeyVariant, LabelFont } from "@/schema/keyboardConfig";
import type { Graphemes } from "@/services/graphemes";

import { insetRect } from "../geometry";
import type { Key } from "../layout/types";
import { fillPlaceholders } from "../layout/variants";
import { createLabel } from "./boxes";
import type { DrawingContext } from "./types";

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

/**
 * Fits a monospace label into two lines. If it is longer, they show its start
 * and its end, because links and paths tend to differ at the end.
 */
const wrapLabel = (graphemes: Graphemes, label: Label): Label[] => {
  const frame = insetRect(label.frame, METRICS.clipPadding, 0);
  const columnCount = Math.floor(
    frame.width / (label.size * METRICS.monospaceGlyphWidth),
  );
  const characters = graphemes.split(label.text);
  const spaceIndex =
    characters.length > columnCount
      ? characters.lastIndexOf(" ", columnCount)
      : -1;
  const breaksAtSpace = spaceIndex > columnCount / 2;
  const rest = characters.slice(breaksAtSpace ? spaceIndex + 1 : columnCount);
  const lines = [
    characters.slice(0, breaksAtSpace ? spaceIndex : columnCount),
    rest.length > columnCount
      ? ["…", ...rest.slice(rest.length + 1 - columnCount)]
      : rest,
  ].filter((line) => line.length > 0);
  const height = Math.min(label.size * METRICS.lineSpacing, frame.height / 2);
  const top = frame.y + (frame.height - lines.length * height) / 2;
  return lines.map((line, index) => ({
    ...label,
    text: line.join(""),
    frame: { ...frame, y: top + index * height, height },
    align: "left",
  }));
};

export const createKeyLabels = (
  { environment, layout, modifiers }: DrawingContext,
  key: Key,
  variant: KeyVariant,
  frame: Rect,
  style: KeyStyle,
): Label[] => {
  const outputs = modifiers.getOutputs(key);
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
  const text =
    variant.label === ""
      ? (key.label ?? outputs[0])
      : fillPlaceholders(environment.settings, layout, variant.label);
  const label = createLabel(text, frame, variant.font, size, style.text);
  if (hasSwipeHint) {
    label.frame = {
      ...frame,
      y: frame.y + frame.height * METRICS.hintedLabelOffset,
    };
    return [label, createHint(outputs[1], variant.font, frame, style)];
  }
  const labels =
    variant.align === "left"
      ? wrapLabel(environment.dependencies.graphemes, label)
      : [label];
  if (variant.hintIcon !== "")
    labels.push(createHint(variant.hintIcon, "icon", frame, style));
  return labels;
};
