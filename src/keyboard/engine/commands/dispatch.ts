import { isLetterOrDigit } from "@/records/characters";
import type { EditCommand } from "@/schema/editCommands";

import {
  beginUndoStep,
  performReturnAction,
  sendKeyEvent,
} from "../field/edits";
import { clearSelection } from "../field/keptSelection";
import { createPreviousEdit, type EditAction } from "./action";
import { cycleCase } from "./caseCycle";
import { copySelection, pasteText } from "./clipboard";
import { expandSelection } from "./expandSelection";
import { insertMacro } from "./macroActions";
import type { CommandQueue } from "./queueState";
import { runStructureCommand } from "./structureCommands";
import { deleteWords, runTextCommand } from "./textCommands";
import { findRewrite, typeCharacter } from "./typing";
import { redoStep, undoStep } from "./undo";

export const extendsSelection = (
  { isSelecting }: CommandQueue,
  { command, shift }: EditAction,
): boolean =>
  command.type === "expandSelection" ||
  (command.type === "text" &&
    command.operation === "move" &&
    (isSelecting || shift));

/** Opening quotes, brackets, line breaks and Markdown markers keep the capital. */
export const endsAutomaticCapital = ({
  command,
  text,
}: EditAction): boolean => {
  switch (command.type) {
    case "type":
      return isLetterOrDigit(text);
    case "text":
    case "undo":
    case "redo":
    case "insertText":
    case "insertMacro":
    case "sendKey":
      return true;
    default:
      return false;
  }
};

const mayLeaveCodeBlock = (command: EditCommand): boolean =>
  command.type === "undo" ||
  (command.type === "text" &&
    (command.unit === "line" || command.direction === "forward"));

export const runAction = (queue: CommandQueue, action: EditAction): void => {
  const { editor, previousEdit: previous, isSelecting: wasSelecting } = queue;
  const { command, text, keyEvent } = action;
  const { checkpoint } = editor;
  if (command.type !== "type") editor.checkpoint = null;
  const next = createPreviousEdit();
  next.isInCodeBlock = previous.isInCodeBlock && !mayLeaveCodeBlock(command);
  queue.previousEdit = next;
  if (!extendsSelection(queue, action)) queue.isSelecting = false;
  if (endsAutomaticCapital(action)) queue.hasAutomaticCapital = false;
  if (command.type !== "type" && !action.isRepeat) beginUndoStep(editor);

  switch (command.type) {
    case "type": {
      const rewrite = findRewrite(editor, queue.macros, previous, action);
      if (rewrite !== null && rewrite.type !== "macro")
        queue.hasAutomaticCapital = rewrite.type === "addFullStop";
      return typeCharacter(editor, previous, next, text, rewrite);
    }
    case "insertText":
    case "paste": {
      // For `paste`, the clipboard was read while a Copy or Cut was still queued.
      const pasted =
        command.type === "paste" ? (queue.copiedText ?? text) : text;
      next.heldPaste = pasteText(
        editor,
        previous.heldPaste,
        pasted,
        action.time,
      );
      return;
    }
    case "return":
      if (editor.environment.host.returnAction !== "newline")
        return performReturnAction(editor);
      return typeCharacter(editor, previous, next, "\n", null);
    case "insertMacro":
      return insertMacro(editor, queue.macros, previous, action);
    case "text":
      return runTextCommand(
        editor,
        previous,
        next,
        command,
        action.isRepeat,
        extendsSelection(queue, action),
      );
    case "deleteWords":
      return deleteWords(editor, command.count);
    case "toggleSelecting":
      queue.isSelecting = !wasSelecting;
      if (wasSelecting) clearSelection(editor);
      return;
    case "expandSelection":
      return expandSelection(editor);
    case "cycleCase":
      return cycleCase(editor, previous.caseCycle, next);
    case "copy":
    case "cut":
      queue.copiedText = copySelection(editor, command.type === "cut");
      return;
    case "undo":
      return undoStep(editor, checkpoint, previous, next);
    case "redo":
      return redoStep(editor);
    case "sendKey":
      if (keyEvent !== null) sendKeyEvent(editor, keyEvent, action.shift);
      return;
    default:
      return runStructureCommand(
        editor,
        queue.structure,
        previous,
        next,
        action,
      );
  }
};
