import {
  HELD_DELETE_ACTION,
  TRACKPAD_LEFT_ACTION,
  TRACKPAD_RIGHT_ACTION,
} from "@/keyboard/config/parameters/gestures";
import { GESTURE_NAMES } from "@/keyboard/config/parameters/strings";
import type { KeyAction } from "@/schema/commands";

import type { Key } from "./types";
import { getCharacterName } from "./variants";

/** Something that a key does besides its tap. */
export interface Choice {
  label: string;
  spokenName: string;
  action: KeyAction;
  text: string;
}

const createGestureChoice = (
  spokenName: string,
  action: KeyAction,
  text = "",
): Choice => ({ label: "", spokenName, action, text });

/** Lists the cells of the hold popup. `outputs` are the key's under shift. */
export const listPopupChoices = (
  { definition }: Key,
  outputs: string[],
): Choice[] => [
  ...definition.menu.map(({ label, spokenName, action, output }) => ({
    label,
    spokenName,
    action,
    text: output ?? outputs[0],
  })),
  ...outputs.slice(1).map((text) => ({
    label: text,
    spokenName: getCharacterName(text),
    action: definition.action,
    text,
  })),
];

const listBehaviorChoices = (key: Key, outputs: string[]): Choice[] => {
  const [capital] = key.shiftedOutputs;
  if (key.definition.behavior === "space") {
    return [
      createGestureChoice(GESTURE_NAMES.cursorLeft, TRACKPAD_LEFT_ACTION),
      createGestureChoice(GESTURE_NAMES.cursorRight, TRACKPAD_RIGHT_ACTION),
    ];
  }
  if (key.definition.behavior === "delete")
    return [createGestureChoice(GESTURE_NAMES.deleteWord, HELD_DELETE_ACTION)];
  return outputs.includes(capital)
    ? []
    : [
        createGestureChoice(
          `${GESTURE_NAMES.capital} ${capital}`,
          key.definition.action,
          capital,
        ),
      ];
};

/** Lists every gesture of `key`, for a screen reader to offer as actions. */
export const listSpokenChoices = (key: Key, outputs: string[]): Choice[] => [
  ...key.swipes.map(({ spokenName, action }) =>
    createGestureChoice(spokenName, action),
  ),
  ...listPopupChoices(key, outputs),
  ...listBehaviorChoices(key, outputs),
];
