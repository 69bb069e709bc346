import { beginUndoStep, insertText } from "../field/edits";
import { hasSelection, runAfterReport } from "../field/field";
import {
  createCharacterScanner,
  createLineScanner,
  createWordScanner,
} from "../field/scanners";
import type { KeyboardState } from "../state";
import { createEditMemory, type EditAction } from "./action";
import { cycleCase } from "./caseCycle";
import { copySelection } from "./clipboard";
import { continueLine } from "./continueLine";
import { deleteBackward, deleteForward, deleteSpan } from "./deletion";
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
import { moveBySpan, moveDown, moveToLineEdge, moveUp } from "./movement";
import { typeCharacter } from "./typing";
import { redoStep, undoStep } from "./undo";

const runAction = (state: KeyboardState, action: EditAction): void => {
  const { graphemes } = state.dependencies;
  const previous = state.memory;
  state.memory = createEditMemory();
  if (action.command !== "type" && !action.isRepeat) beginUndoStep(state);

  switch (action.command) {
    case "type":
      return typeCharacter(state, previous, action.argument, action.time);
    case "insertText":
      return insertText(state, action.argument);
    case "return":
      if (state.host.returnAction === "newline") {
        return typeCharacter(state, previous, "\n", action.time);
      }
      state.effects.push({ type: "performReturnAction" });
      return;
    case "continueLine":
      return continueLine(state);
    case "tab":
      if (hasSelection(state.field)) return editLinePrefixes(state, addTab);
      return typeCharacter(state, previous, "\t", action.time);
    case "delete":
      return deleteBackward(state, previous);
    case "deleteForward":
      return deleteForward(state);
    case "deleteWord":
      return deleteSpan(state, createWordScanner(graphemes, "left"));
    case "deleteLine":
      return deleteSpan(state, createLineScanner("left"));
    case "left":
    case "right":
      return moveBySpan(
        state,
        createCharacterScanner(graphemes, action.command),
      );
    case "wordLeft":
      return moveBySpan(state, createWordScanner(graphemes, "left"));
    case "wordRight":
      return moveBySpan(state, createWordScanner(graphemes, "right"));
    case "lineStart":
      return moveToLineEdge(state, "left");
    case "lineEnd":
      return moveToLineEdge(state, "right");
    case "up":
      return moveUp(state, previous.goalColumn);
    case "down":
      return moveDown(state, previous.goalColumn);
    case "cycleCase":
      return cycleCase(state, previous.caseCycle);
    case "copy":
      return copySelection(state);
    case "undo":
      return undoStep(state);
    case "redo":
      return redoStep(state);
    case "wrap":
      return wrapSelection(state, action.argument);
    case "codeBlock":
      return insertCodeBlock(state);
    case "link":
      return insertLink(state);
    case "rule":
      return insertRule(state);
    case "heading":
      return editLinePrefixes(state, addHeading);
    case "list":
      return editLinePrefixes(state, addListMarker);
    case "indent":
      return editLinePrefixes(state, addIndent);
    case "outdent":
      return editLinePrefixes(state, removeIndent);
    case "sendKey":
      return sendKeyEvent(state, {
        key: action.argument,
        ctrl: action.ctrl,
        alt: action.alt,
      });
  }
};

/** Runs queued actions in order until one of them suspends. */
export const drainQueue = (state: KeyboardState): void => {
  const { field, queue } = state;
  while (field.continuation === null) {
    const action = queue.shift();
    if (action === undefined) return;
    // Typing needs no context. Other commands must know about a selection.
    if (action.command === "type" || field.lastReport !== null)
      runAction(state, action);
    else runAfterReport(field, () => runAction(state, action));
  }
};

export const enqueueAction = (
  state: KeyboardState,
  action: EditAction,
): void => {
  // Repeats queued behind a suspended command would outlast the touch.
  if (action.isRepeat && state.field.continuation !== null) return;
  state.queue.push(action);
  drainQueue(state);
};
