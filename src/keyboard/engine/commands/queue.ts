import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLetter } from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";

import { runAfterRoundTrip } from "../field/cursor";
import { hasSelection, isTextHidden } from "../field/field";
import { publishSelection } from "../field/keptSelection";
import { overwriteSelection } from "../field/removal";
import { capitalize } from "../languages/casing";
import { createPreviousEdit, type EditAction } from "./action";
import { endsAutomaticCapital, extendsSelection, runAction } from "./dispatch";
import { waitForClipboard } from "./macroActions";
import { revertExpansion } from "./macros";
import {
  getPrecondition,
  insertsText,
  mustWait,
  needsRoundTrip,
} from "./preconditions";
import type { CommandQueue } from "./queueState";
import { decideCapital } from "./sentenceCapitals";
import { prepareAction } from "./structureCommands";
import { createStructureState } from "./structureState";
import { findFalseExpansion } from "./typing";

/** A letter that waited behind the double space was pressed before Shift showed. */
const applyAutomaticCapital = (
  language: LanguageConfig,
  action: EditAction,
): EditAction => {
  if (action.command.type !== "type") return action;
  const capital = capitalize(language, action.text);
  const hasCapital =
    isLetter(action.text) && capital.length === action.text.length;
  return hasCapital ? { ...action, text: capital } : action;
};

/** The action stays queued until it runs, so its text survives an abort before that. */
const runFirstAction = (queue: CommandQueue): void => {
  const { editor } = queue;
  const action = queue.actions[0];
  queue.roundTripCount = 0;
  const falseExpansion = findFalseExpansion(queue.previousEdit, action);
  if (falseExpansion !== null) {
    queue.previousEdit = createPreviousEdit();
    return revertExpansion(editor, falseExpansion, () => {});
  }
  const dispatchAction = (): void => {
    const { language } = editor.environment;
    queue.actions.shift();
    runAction(
      queue,
      queue.hasAutomaticCapital
        ? applyAutomaticCapital(language, action)
        : action,
    );
  };
  prepareAction(editor, queue.structure, queue.previousEdit, action);
  if (insertsText(editor, action.command))
    overwriteSelection(editor, action.command.type === "type", dispatchAction);
  else dispatchAction();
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
  // Where the text is hidden, every key event invalidates the model.
  if (!isTextHidden(queue.editor.field)) queue.isSelecting = false;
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
    const isExtending =
      actions.length > 0 && extendsSelection(queue, actions[0]);
    if (!isExtending && publishSelection(editor)) return;
    if (actions.length === 0) return;

    const precondition = getPrecondition(queue, actions[0]);
    if (mustWait(field, precondition)) return;
    field.returnOffset = 0;
    const mayFireMacro = precondition !== "nothing";
    if (needsRoundTrip(field, precondition)) startRoundTrip(queue);
    else if (
      mayFireMacro &&
      waitForClipboard(editor, macros, previousEdit, actions[0])
    )
      return;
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
