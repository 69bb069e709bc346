import { METRICS } from "@/keyboard/config/parameters/metrics";
import { CHARACTER_NAMES } from "@/keyboard/config/parameters/strings";
import type { KeyStyle } from "@/keyboard/config/parameters/themes";
import type { Flag, KeyVariant } from "@/schema/keyboardConfig";

import { getLayout } from "../layout/layout";
import { matchesCondition } from "../layout/flags";
import type { Key } from "../layout/types";
import { insetRect } from "../geometry";
import type { KeyboardState } from "../state";
import { getActiveOutputs } from "../touch/modifiers";
import { createBox, getTheme } from "./boxes";
import { createKeyLabels, getKeyText } from "./keyLabels";
import type { Box, KeyDrawing } from "@/schema/drawing";

const getVariantFlags = (state: KeyboardState): Set<Flag> => {
  const { shift, ctrl, alt } = state.modifiers;
  const flags = new Set(getLayout(state).flags).add(`shift:${shift}`);
  if (ctrl) flags.add("ctrl");
  if (alt) flags.add("alt");
  return flags;
};

const findVariant = (flags: Set<Flag>, key: Key): KeyVariant | undefined =>
  key.definition.variants.find((variant) =>
    matchesCondition(flags, variant.condition),
  );

const getSpokenText = (text: string): string =>
  Object.hasOwn(CHARACTER_NAMES, text) ? CHARACTER_NAMES[text] : text;

const listActions = (state: KeyboardState, key: Key): string[] => {
  const { swipe } = key.definition;
  if (swipe !== null) return [swipe.variants[0].spokenName];
  return getActiveOutputs(state.modifiers, key).slice(1).map(getSpokenText);
};

const getKeyStyle = (
  state: KeyboardState,
  key: Key,
  variant: KeyVariant,
): KeyStyle => {
  const { styles, disabledText } = getTheme(state);
  const style = styles[variant.style];
  return key.restriction === null ? style : { ...style, text: disabledText };
};

const drawKeyBox = (
  state: KeyboardState,
  key: Key,
  variant: KeyVariant,
  style: KeyStyle,
): Box => {
  const frame = insetRect(key.cell, METRICS.keyInsetX, METRICS.keyInsetY);
  return createBox(
    frame,
    style,
    createKeyLabels(state, key, variant, frame, style),
  );
};

export const drawKeys = (state: KeyboardState): KeyDrawing[] => {
  const flags = getVariantFlags(state);
  return getLayout(state).keys.flatMap((key) => {
    const variant = findVariant(flags, key);
    if (variant === undefined) return [];
    return {
      id: key.id,
      cell: key.cell,
      box: drawKeyBox(state, key, variant, getKeyStyle(state, key, variant)),
      spokenName:
        variant.spokenName === ""
          ? getSpokenText(getKeyText(state, key, variant))
          : variant.spokenName,
      actions: listActions(state, key),
      isEnabled: key.restriction === null,
      isSelected: variant.isSelected,
      isRemappable: key.definition.isRemappable,
    };
  });
};

/** Returns no box for a key that does nothing when pressed. */
export const drawPressedKey = (state: KeyboardState, key: Key): Box[] => {
  const variant = findVariant(getVariantFlags(state), key);
  if (variant === undefined || key.definition.command === "none") return [];
  return [drawKeyBox(state, key, variant, getTheme(state).pressed)];
};
