import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { KeyStyle, Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";
import type { KeyVariant } from "@/schema/keyboardConfig";

import { insetRect } from "../geometry";
import type { Key } from "../layout/types";
import { fillPlaceholders, getVisibleText } from "../layout/variants";
import { createLabel } from "./boxes";
import { createHintLabel, isWideKey, listHints } from "./hints";
import type { DrawingContext } from "./types";
import { wrapLabel } from "./wrapLabel";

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
  const offset = isUnderHint ? frame.height * METRICS.hintedLabelOffset : 0;
  const label = createLabel(
    text,
    // A wide letter, such as ص, may reach into the gaps.
    { ...insetRect(frame, -2 * METRICS.keyInsetX, 0), y: frame.y + offset },
    variant.font,
    size,
    style.text,
  );
  // A key without an outline keeps its hints beside its icon.
  const hintInset =
    key.style === "flat"
      ? Math.max(
          0,
          frame.width - METRICS.flatKeyHintWidth * layout.labelScale,
        ) / 2
      : 0;
  return [
    ...wrapLabel(
      environment.dependencies.graphemes,
      label,
      variant.labelFormat,
      style,
    ),
    ...hints.map((hint) =>
      createHintLabel(
        context,
        hint,
        insetRect(frame, hintInset, 0),
        style.hint,
      ),
    ),
  ];
};
