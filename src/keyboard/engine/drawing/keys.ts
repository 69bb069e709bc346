import { TRACKPAD_LABEL } from "@/keyboard/config/parameters/strings";
import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Box, KeyDrawing, KeyStyle } from "@/schema/drawing";
import type { KeyVariant } from "@/schema/keyboardConfig";

import { insetRect } from "../geometry";
import { listSpokenChoices } from "../layout/choices";
import type { Key } from "../layout/types";
import { findVariant, getSpokenName } from "../layout/variants";
import { createBox } from "./boxes";
import { createKeyLabels } from "./keyLabels";
import type { DrawingContext } from "./types";

const drawKeyBox = (
  context: DrawingContext,
  key: Key,
  variant: KeyVariant,
  style: KeyStyle,
): Box => {
  const frame = insetRect(key.cell, METRICS.keyInsetX, METRICS.keyInsetY);
  return createBox(
    frame,
    style,
    createKeyLabels(context, key, variant, frame, style),
  );
};

export const drawKeys = (context: DrawingContext): KeyDrawing[] => {
  const { flags, layout, modifiers, theme } = context;
  return layout.keys.flatMap((key) => {
    const variant = findVariant(flags, key);
    if (variant === undefined) return [];
    const outputs = modifiers.getOutputs(key);
    const style =
      theme.styles[
        variant.style === "function"
          ? (key.style ?? variant.style)
          : variant.style
      ];
    const isEnabled = key.restriction === null;
    return {
      id: key.id,
      cell: key.cell,
      box: drawKeyBox(
        context,
        key,
        variant,
        isEnabled
          ? style
          : { ...style, text: theme.disabledText, hint: theme.disabledText },
      ),
      outputs,
      sideOutputs: modifiers.getSideOutputs(key),
      spokenName: getSpokenName(layout, flags, key, outputs),
      actions: listSpokenChoices(key, outputs).map(
        ({ spokenName }) => spokenName,
      ),
      isEnabled,
      isSelected: variant.isSelected,
      isRemappable: key.isRemappable,
    };
  });
};

/** Returns no box for a key that does nothing when pressed. */
export const drawPressedKey = (context: DrawingContext, key: Key): Box[] => {
  const variant = findVariant(context.flags, key);
  if (variant === undefined || key.definition.action.command.type === "none")
    return [];
  return [drawKeyBox(context, key, variant, context.theme.pressed)];
};

export const drawTrackpad = (context: DrawingContext, key: Key): Box =>
  drawKeyBox(
    context,
    { ...key, swipes: [] },
    { ...key.definition.variants[0], label: TRACKPAD_LABEL },
    context.theme.styles.solid,
  );
