import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLetter, isLetterOrDigit } from "@/records/characters";
import type { EditCommand } from "@/schema/editCommands";

import { runAfterRoundTrip } from "../field/cursor";
import type { Editor } from "../field/editor";
import {
  beginUndoStep,
  performReturnAction,
  sendKeyEvent,
} from "../field/edits";
import {
  expectsReport,
  type Field,
  hasSelection,
  hasUnconfirmedText,
} from "../field/field";
import type { MacroIndex } from "../macros/triggers";
import {
  createPreviousEdit,
  type EditAction,
  type Precondition,
  type PreviousEdit,
} from "./action";
import { cycleCase } from "./caseCycle";
import { copySelection, pasteText, requestPaste } from "./clipboard";
import { insertMacro, waitForClipboard } from "./macroActions";
import { revertExpansion } from "./macros";
import { decideCapital } from "./sentenceCapitals";
import {
  getStructurePrecondition,
  prepareAction,
  runStructureCommand,
} from "./structureCommands";
import { createStructureState, type StructureState } from "./structureState";
import { runTextCommand } from "./textCommands";
import { findFalseExpansion, findRewrite, typeCharacter } from "./typing";
import { redoStep, undoStep } from "./undo";

/** Runs key presses in order, each as soon as the text that it needs is confirmed. */
export interface CommandQueue {
  readonly editor: Editor;
  macros: MacroIndex;
  actions: EditAction[];
  previousEdit: PreviousEdit;
  structure: StructureState;
  /** The next letter is a capital, although Shift was not pressed. */
  hasAutomaticCapital: boolean;
  /** The round trips that the first action has waited for. */
  roundTripCount: number;
}

export const createCommandQueue = (
  editor: Editor,
  macros: MacroIndex,
): CommandQueue => ({
  editor,
  macros,
  actions: [],
  previousEdit: createPreviousEdit(),
  structure: createStructureState(),
  hasAutomaticCapital: false,
  roundTripCount: 0,
});

const getPrecondition = (
  { editor, macros, previousEdit }: CommandQueue,
  action: EditAction,
): Precondition => {
  const { command } = action;
  switch (command.type) {
    case "type":
      if (findFalseExpansion(previousEdit, action) !== null) return "host";
      return findRewrite(editor, macros, previousEdit, action) === null
        ? "nothing"
        : "localCopy";
    case "insertText":
    case "paste":
    case "return":
    case "sendKey":
      return "nothing";
    case "text":
      if (command.unit !== "character") return "host";
      if (command.operation === "move") return "text";
      // iOS deletes one character, whichever it is.
      return command.direction === "backward" && previousEdit.expansion === null
        ? "cursor"
        : "host";
    case "copy":
    case "cycleCase":
    case "insertMacro":
      return "cursor";
    default:
      return "host";
  }
};

const mustWait = (field: Field, precondition: Precondition): boolean => {
  switch (precondition) {
    case "nothing":
      // A move that the previous action has just emitted keeps its own batch.
      return field.isReadable && field.openBatch.moveOffset !== 0;
    case "text":
      return hasUnconfirmedText(field);
    default:
      return expectsReport(field);
  }
};

const needsRoundTrip = (field: Field, precondition: Precondition): boolean =>
  field.isReadable &&
  ((precondition === "host" && field.confirmation !== "host") ||
    (precondition === "localCopy" && field.confirmation === "none"));

/** Opening quotes, brackets, line breaks and Markdown markers keep the capital. */
const endsAutomaticCapital = ({ command, text }: EditAction): boolean => {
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

/** A letter that waited behind the double space was pressed before Shift showed. */
const applyAutomaticCapital = (action: EditAction): EditAction => {
  const capital = action.text.toUpperCase();
  const hasCapital =
    action.command.type === "type" &&
    isLetter(action.text) &&
    capital.length === action.text.length;
  return hasCapital ? { ...action, text: capital } : action;
};

const runAction = (queue: CommandQueue, action: EditAction): void => {
  const { editor, previousEdit: previous } = queue;
  const { command, text, keyEvent } = action;
  const next = createPreviousEdit();
  next.isInCodeBlock = previous.isInCodeBlock && !mayLeaveCodeBlock(command);
  queue.previousEdit = next;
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
      next.heldPaste = pasteText(editor, previous.heldPaste, text, action.time);
      return;
    case "return":
      if (editor.environment.host.returnAction !== "newline")
        return performReturnAction(editor);
      return typeCharacter(editor, previous, next, "\n", null);
    case "insertMacro":
      return insertMacro(editor, queue.macros, previous, action);
    case "text":
      return runTextCommand(editor, previous, next, command, action.isRepeat);
    case "cycleCase":
      return cycleCase(editor, previous.caseCycle, next);
    case "copy":
      return copySelection(editor);
    case "paste":
      return requestPaste(editor.environment, editor.output);
    case "undo":
      next.hasOfferedRecovery = undoStep(editor, previous.hasOfferedRecovery);
      return;
    case "redo":
      return redoStep(editor);
    case "sendKey":
      if (keyEvent !== null) sendKeyEvent(editor, keyEvent);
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

const runFirstAction = (queue: CommandQueue): void => {
  const action = queue.actions[0];
  queue.roundTripCount = 0;
  const falseExpansion = findFalseExpansion(queue.previousEdit, action);
  if (falseExpansion !== null) {
    // The action stays queued, so its character is typed even if this aborts.
    queue.previousEdit = createPreviousEdit();
    return revertExpansion(queue.editor, falseExpansion, () => {});
  }
  queue.actions.shift();
  prepareAction(queue.editor, queue.structure, action);
  runAction(
    queue,
    queue.hasAutomaticCapital ? applyAutomaticCapital(action) : action,
  );
};

/** Drops the first action instead if the host keeps contradicting the model. */
const startRoundTrip = (queue: CommandQueue): void => {
  const { editor } = queue;
  queue.roundTripCount += 1;
  if (queue.roundTripCount <= EDITING.maxRoundTrips)
    return runAfterRoundTrip(editor, () => {});
  queue.roundTripCount = 0;
  queue.actions.shift();
  queue.previousEdit.clipboardRead = null;
  editor.output.notice = EDIT_NOTICES.unreadableText;
};

const handleInvalidation = (queue: CommandQueue): void => {
  queue.editor.wasInvalidated = false;
  queue.structure = createStructureState();
  queue.previousEdit = createPreviousEdit();
  queue.hasAutomaticCapital = false;
  // The queued keys were not meant to overwrite this selection.
  if (hasSelection(queue.editor.field)) queue.actions = [];
  if (queue.actions.length === 0) queue.roundTripCount = 0;
};

/** Runs queued actions in order until one of them has to wait for a report. */
export const drainQueue = (queue: CommandQueue): void => {
  const { editor } = queue;
  const { field } = editor;
  for (;;) {
    if (editor.wasInvalidated) handleInvalidation(queue);
    if (field.continuation !== null) return;
    const { actions, macros, previousEdit } = queue;
    queue.hasAutomaticCapital =
      decideCapital(editor, previousEdit) ?? queue.hasAutomaticCapital;
    if (actions.length === 0) return;

    const precondition =
      getStructurePrecondition(editor, queue.structure, actions[0]) ??
      getPrecondition(queue, actions[0]);
    if (mustWait(field, precondition)) return;
    field.returnOffset = 0;
    if (needsRoundTrip(field, precondition)) startRoundTrip(queue);
    else if (waitForClipboard(editor, macros, previousEdit, actions[0])) return;
    else runFirstAction(queue);
  }
};

export const enqueueAction = (
  queue: CommandQueue,
  action: EditAction,
): void => {
  const isBusy =
    queue.actions.length > 0 || queue.editor.field.continuation !== null;
  // Repeats that piled up behind a slow host would outlast the touch.
  if (action.isRepeat && isBusy) return;
  // The next touch reads the capital before a queued action has run.
  const reopensDecision =
    queue.previousEdit.isCapitalDecided && action.command.type !== "type";
  if (reopensDecision || endsAutomaticCapital(action))
    queue.hasAutomaticCapital = false;
  queue.actions.push(action);
  drainQueue(queue);
};
