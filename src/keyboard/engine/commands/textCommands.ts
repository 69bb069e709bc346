import type { EditCommand, KeyEvent } from "@/schema/editCommands";
import type { Graphemes } from "@/services/graphemes";

import { collapseSelection } from "../field/collapse";
import type { Editor } from "../field/editor";
import {
  deleteText,
  eraseSelection,
  sendBackspace,
  sendKeyEvent,
} from "../field/edits";
import { hasSelection } from "../field/field";
import {
  createCharacterScanner,
  createLineScanner,
  createWordScanner,
  type Scanner,
} from "../field/scanners";
import { requireReadableText } from "../field/selection";
import { eraseAcross, moveAcross } from "../field/traversal";
import type { PreviousEdit } from "./action";
import { revertExpansion } from "./macros";
import { moveToAdjacentLine } from "./verticalMotion";

type TextCommand = Extract<EditCommand, { type: "text" }>;

/** Returns the motion of `command`: the text that it moves over or deletes. */
const createMotion = (
  graphemes: Graphemes,
  { operation, unit, direction }: TextCommand,
): Scanner => {
  switch (unit) {
    case "character":
      return createCharacterScanner(graphemes, direction);
    case "word":
      return createWordScanner(graphemes, direction, operation === "delete");
    case "lineEdge":
    case "line":
      return createLineScanner(direction);
  }
};

/** Returns null for a deletion of more than one character that no report shows. */
const getHardwareKey = ({
  operation,
  unit,
  direction,
}: TextCommand): KeyEvent | null => {
  const isBackward = direction === "backward";
  let key = isBackward ? "left" : "right";
  if (operation === "delete") {
    if (unit !== "character") return null;
    key = isBackward ? "delete" : "deleteForward";
  } else if (unit === "lineEdge") {
    key = isBackward ? "home" : "end";
  } else if (unit === "line") {
    key = isBackward ? "up" : "down";
  }
  return { key, ctrl: unit === "word", alt: false };
};

const deleteLastCharacter = (editor: Editor): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  if (hasSelection(field)) eraseSelection(editor);
  else if (!field.isReadable || field.context.before === "")
    sendBackspace(editor);
  else deleteText(editor, graphemes.getLast(field.context.before));
};

/** Reverts a macro that has just fired, and keeps a trigger that is being typed. */
const runBackspace = (
  editor: Editor,
  { expansion, typedUnits }: PreviousEdit,
  next: PreviousEdit,
): void => {
  if (expansion !== null) {
    return revertExpansion(editor, expansion, (isReverted) => {
      if (!isReverted) deleteLastCharacter(editor);
    });
  }
  const { graphemes } = editor.environment.dependencies;
  const { length } = graphemes.getLast(editor.field.context.before);
  next.typedUnits = Math.max(0, typedUnits - length);
  deleteLastCharacter(editor);
};

/** With a selection, a move by a character or a word only collapses it. */
const runMove = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  command: TextCommand,
): void => {
  const { unit, direction } = command;
  const { graphemes } = editor.environment.dependencies;
  const hadSelection = hasSelection(editor.field);
  collapseSelection(editor, direction === "forward", () => {
    if (unit === "line")
      moveToAdjacentLine(editor, direction, previous.goalColumn, next);
    else if (unit === "lineEdge" || !hadSelection)
      moveAcross(editor, createMotion(graphemes, command));
  });
};

export const runTextCommand = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  command: TextCommand,
  isRepeat: boolean,
): void => {
  const { field } = editor;
  const { dependencies, host } = editor.environment;
  const { operation, unit, direction } = command;
  const isTextHidden = !field.isReadable || !field.hasReportedText;
  // Where words are not visible, a held Delete continues by characters.
  const isBackspace =
    operation === "delete" &&
    direction === "backward" &&
    (unit === "character" || (isRepeat && isTextHidden));
  if (isBackspace) return runBackspace(editor, previous, next);

  const keyEvent =
    isTextHidden && host.acceptsKeyEvents ? getHardwareKey(command) : null;
  if (keyEvent !== null) return sendKeyEvent(editor, keyEvent);
  if (!requireReadableText(editor)) return;

  if (operation === "move") runMove(editor, previous, next, command);
  else if (hasSelection(field)) eraseSelection(editor);
  else eraseAcross(editor, createMotion(dependencies.graphemes, command));
};
