import { beginUndoStep, insertText } from "../field/edits";
import { hasSelection, runAfterReport } from "../field/field";
import type { Editor } from "../field/editor";
import { createPreviousEdit, type EditAction } from "./action";
import { cycleCase } from "./caseCycle";
import { copySelection, requestPaste } from "./clipboard";
import { continueLine } from "./continueLine";
import { sendKeyEvent } from "./keyEvents";
import {
  addHeading,
  addIndent,
  addListMarker,
  addTab,
  editLinePrefixes,
  removeIndent,
} from "./linePrefixes";
import {
  insertCodeBlock,
  insertLink,
  insertRule,
  wrapSelection,
} from "./markdown";
import { runTextCommand } from "./textCommands";
import { typeCharacter } from "./typing";
import { redoStep, undoStep } from "./undo";

const runAction = (editor: Editor, action: EditAction): void => {
  const previous = editor.previousEdit;
  editor.previousEdit = createPreviousEdit();
  if (action.command.type !== "type" && !action.isRepeat) beginUndoStep(editor);

  switch (action.command.type) {
    case "type":
      return typeCharacter(editor, previous, action.argument, action.time);
    case "insertText":
      return insertText(editor, action.argument);
    case "return":
      if (editor.environment.host.returnAction === "newline") {
        return typeCharacter(editor, previous, "\n", action.time);
      }
      editor.output.effects.push({ type: "performReturnAction" });
      return;
    case "continueLine":
      return continueLine(editor);
    case "tab":
      if (hasSelection(editor.field)) return editLinePrefixes(editor, addTab);
      return typeCharacter(editor, previous, "\t", action.time);
    case "text":
      return runTextCommand(editor, previous, action.command);
    case "cycleCase":
      return cycleCase(editor, previous.caseCycle);
    case "copy":
      return copySelection(editor);
    case "paste":
      return requestPaste(editor);
    case "undo":
      return undoStep(editor);
    case "redo":
      return redoStep(editor);
    case "wrap":
      return wrapSelection(editor, action.argument);
    case "codeBlock":
      return insertCodeBlock(editor);
    case "link":
      return insertLink(editor);
    case "rule":
      return insertRule(editor);
    case "heading":
      return editLinePrefixes(editor, addHeading);
    case "list":
      return editLinePrefixes(editor, addListMarker);
    case "indent":
      return editLinePrefixes(editor, addIndent);
    case "outdent":
      return editLinePrefixes(editor, removeIndent);
    case "sendKey":
      return sendKeyEvent(editor, {
        key: action.argument,
        ctrl: action.ctrl,
        alt: action.alt,
      });
  }
};

/** Runs queued actions in order until one of them suspends. */
export const drainQueue = (editor: Editor): void => {
  const { field, queue } = editor;
  while (field.continuation === null) {
    const action = queue.shift();
    if (action === undefined) return;
    // Typing needs no context. Other commands must know about a selection.
    if (action.command.type === "type" || field.lastReport !== null)
      runAction(editor, action);
    else runAfterReport(field, () => runAction(editor, action));
  }
};

export const enqueueAction = (editor: Editor, action: EditAction): void => {
  // Repeats queued behind a suspended command would outlast the touch.
  if (action.isRepeat && editor.field.continuation !== null) return;
  editor.queue.push(action);
  drainQueue(editor);
};
