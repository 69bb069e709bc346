import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import {
  isLetterOrDigit,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";

import { beginUndoStep, eraseText, insertText } from "../field/edits";
import { usesDoubleSpace } from "../policy";
import type { KeyboardState } from "../state";
import type { EditMemory } from "./action";
import { expandMacro } from "./macros";

/** An undo step is a word with the punctuation and whitespace that follow it. */
const startsUndoStep = (previous: string, character: string): boolean =>
  previous === "" ||
  (isWhitespace(previous) && !isWhitespace(character)) ||
  (!isWordCharacter(previous) && isWordCharacter(character));

const isSecondSpace = (
  state: KeyboardState,
  previous: EditMemory,
  time: number,
): boolean => {
  if (previous.lastSpaceTime === null) return false;
  if (time - previous.lastSpaceTime > BLUEPRINT.gestures.doubleSpaceMs)
    return false;
  if (!usesDoubleSpace(state.host, state.records.settings)) return false;
  const beforeSpace = state.field.context.before.slice(0, -1);
  return isLetterOrDigit(state.dependencies.graphemes.getLast(beforeSpace));
};

const endSentence = (state: KeyboardState): void => {
  eraseText(state, " ");
  insertText(state, ". ");
  if (state.modifiers.shift === "off") state.modifiers.shift = "shifted";
};

export const typeCharacter = (
  state: KeyboardState,
  previous: EditMemory,
  character: string,
  time: number,
): void => {
  if (startsUndoStep(previous.lastCharacter, character)) beginUndoStep(state);
  const { memory } = state;
  memory.lastCharacter = character;
  if (character === " " && isSecondSpace(state, previous, time)) {
    endSentence(state);
    return;
  }
  if (!expandMacro(state, previous.typedUnits, character)) {
    insertText(state, character);
    memory.typedUnits = previous.typedUnits + character.length;
  }
  const precedesCursor = (memory.expansion?.afterCursor ?? "") === "";
  if (character === " " && precedesCursor) memory.lastSpaceTime = time;
};
