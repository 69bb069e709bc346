import { EDITING } from "@/keyboard/config/parameters/editing";
import {
  isLetterOrDigit,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";

import { beginUndoStep, eraseText, insertText } from "../field/edits";
import { usesDoubleSpace } from "../policy";
import type { Editor } from "../field/editor";
import type { PreviousEdit } from "./action";
import { expandMacro } from "./macros";

/** An undo step is a word with the punctuation and whitespace that follow it. */
const startsUndoStep = (previous: string, character: string): boolean =>
  previous === "" ||
  (isWhitespace(previous) && !isWhitespace(character)) ||
  (!isWordCharacter(previous) && isWordCharacter(character));

const isSecondSpace = (
  editor: Editor,
  previous: PreviousEdit,
  time: number,
): boolean => {
  if (previous.lastSpaceTime === null) return false;
  if (time - previous.lastSpaceTime > EDITING.doubleSpaceMs) return false;
  if (!usesDoubleSpace(editor.environment.host, editor.environment.settings))
    return false;
  const beforeSpace = editor.field.context.before.slice(0, -1);
  return isLetterOrDigit(
    editor.environment.dependencies.graphemes.getLast(beforeSpace),
  );
};

const endSentence = (editor: Editor): void => {
  eraseText(editor, " ");
  insertText(editor, ". ");
  editor.hasAutomaticCapital = true;
};

export const typeCharacter = (
  editor: Editor,
  previous: PreviousEdit,
  character: string,
  time: number,
): void => {
  if (startsUndoStep(previous.lastCharacter, character)) beginUndoStep(editor);
  const { previousEdit } = editor;
  previousEdit.lastCharacter = character;
  if (character === " " && isSecondSpace(editor, previous, time)) {
    endSentence(editor);
    return;
  }
  if (!expandMacro(editor, previous.typedUnits, character)) {
    insertText(editor, character);
    previousEdit.typedUnits = previous.typedUnits + character.length;
  }
  const precedesCursor = (previousEdit.expansion?.afterCursor ?? "") === "";
  if (character === " " && precedesCursor) previousEdit.lastSpaceTime = time;
};
