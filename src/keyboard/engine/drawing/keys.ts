import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import type { KeyStyle } from "@/keyboard/blueprint/themes";
import type { Flag, KeyFace } from "@/keyboard/blueprint/types";

import { getBoard } from "../board/board";
import { matchesCondition } from "../board/flags";
import type { Key } from "../board/types";
import { insetRect } from "../geometry";
import type { KeyboardState } from "../state";
import { getActiveOutputs } from "../touch/modifiers";
import { createBox, getTheme } from "./boxes";
import { createKeyLabels, getKeyText } from "./keyLabels";
import type { Box, KeyDrawing } from "./types";

const { characterNames, metrics } = BLUEPRINT;

const getFaceFlags = (state: KeyboardState): Set<Flag> => {
  const { shift, ctrl, alt } = state.modifiers;
  const flags = new Set(getBoard(state).flags).add(`shift:${shift}`);
  if (ctrl) flags.add("ctrl");
  if (alt) flags.add("alt");
  return flags;
};

const findFace = (flags: Set<Flag>, key: Key): KeyFace | undefined =>
  key.definition.faces.find((face) => matchesCondition(flags, face.condition));

const getSpokenText = (text: string): string =>
  Object.hasOwn(characterNames, text) ? characterNames[text] : text;

const listActions = (state: KeyboardState, key: Key): string[] => {
  const { swipe } = key.definition;
  if (swipe !== null) return [swipe.faces[0].spokenName];
  return getActiveOutputs(state.modifiers, key).slice(1).map(getSpokenText);
};

const getKeyStyle = (
  state: KeyboardState,
  key: Key,
  face: KeyFace,
): KeyStyle => {
  const { styles, disabledText } = getTheme(state);
  const style = styles[face.style];
  return key.restriction === null ? style : { ...style, text: disabledText };
};

const drawKeyBox = (
  state: KeyboardState,
  key: Key,
  face: KeyFace,
  style: KeyStyle,
): Box => {
  const frame = insetRect(key.cell, metrics.keyInsetX, metrics.keyInsetY);
  return createBox(
    frame,
    style,
    createKeyLabels(state, key, face, frame, style),
  );
};

export const drawKeys = (state: KeyboardState): KeyDrawing[] => {
  const flags = getFaceFlags(state);
  return getBoard(state).keys.flatMap((key) => {
    const face = findFace(flags, key);
    if (face === undefined) return [];
    return {
      id: key.id,
      cell: key.cell,
      box: drawKeyBox(state, key, face, getKeyStyle(state, key, face)),
      spokenName:
        face.spokenName === ""
          ? getSpokenText(getKeyText(state, key, face))
          : face.spokenName,
      actions: listActions(state, key),
      isEnabled: key.restriction === null,
      isSelected: face.isSelected,
      isRemappable: key.definition.isRemappable,
    };
  });
};

/** Returns no box for a key that does nothing when pressed. */
export const drawPressedKey = (state: KeyboardState, key: Key): Box[] => {
  const face = findFace(getFaceFlags(state), key);
  if (face === undefined || key.definition.command === "none") return [];
  return [drawKeyBox(state, key, face, getTheme(state).pressed)];
};
