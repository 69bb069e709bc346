import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { KeyStyle, Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";
import type { KeyVariant } from "@/schema/keyboardConfig";
import type { Graphemes } from "@/services/graphemes";

import { insetRect } from "../geometry";
import type { Key } from "../layout/types";
import { fillPlaceholders, getVisibleText } from "../layout/variants";
import { createLabel } from "./boxes";
import { createHintLabel, isWideKey, listHints } from "./hints";
import type { DrawingContext } from "./types";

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
  context: DrawingContext,
  key: Key,
  variant: KeyVariant,
  frame: Rect,
  style: KeyStyle,
): Label[] => {
  const { environment, layout, modifiers } = context;
  const hints = listHints(context, key, variant);
  const text =
    variant.label === ""
      ? (key.label ?? getVisibleText(modifiers.getOutputs(key)[0]))
      : fillPlaceholders(layout, variant.label);
  const isUnderHint =
    key.definition.behavior === "character" &&
    hints.length > 0 &&
    !isWideKey(frame);
  const size = Math.min(
    variant.size * layout.labelScale,
    variant.font === "medium"
      ? frame.width / (METRICS.textGlyphWidth * (text.length + 1))
      : frame.width * variant.maxSizePerWidth,
    frame.height *
      (isUnderHint
        ? METRICS.maxHintedLabelSizePerHeight
        : METRICS.maxLabelSizePerHeight),
  );
  // A label moves away from a hint above it, unless there are hints below it too.
  const movesDown = isUnderHint && hints.every(({ isTop }) => isTop);
  const offset = movesDown ? frame.height * METRICS.hintedLabelOffset : 0;
  const label = createLabel(
    text,
    { ...frame, y: frame.y + offset },
    variant.font,
    size,
    style.text,
  );
  return [
    ...(variant.align === "left"
      ? wrapLabel(environment.dependencies.graphemes, label)
      : [label]),
    ...hints.map((hint) => createHintLabel(context, hint, frame, style.hint)),
  ];
};
