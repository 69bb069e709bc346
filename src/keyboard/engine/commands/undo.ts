import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";

import { eraseText, insertText, moveCursor } from "../field/edits";
import { runAfterReport } from "../field/field";
import { createHistory, type Step } from "../field/history";
import { createRunScanner } from "../field/scanners";
import { moveAcross } from "../field/traversal";
import type { Editor } from "../field/editor";

const invertStep = (step: Step): Step => ({
  ...step,
  removed: step.inserted,
  inserted: step.removed,
  cursorBefore: step.cursorAfter,
  cursorAfter: step.cursorBefore,
});

/**
 * Checks that `text` precedes the cursor. iOS reports all empty lines alike, so
 * the host can move the cursor unnoticed; the cursor then visits the text first.
 */
const verifyPrecedingText = (
  editor: Editor,
  text: string,
  onComplete: (isPresent: boolean) => void,
): void => {
  const { field } = editor;
  const compareText = (): void => {
    const { before, reachesStart } = field.context;
    onComplete(
      before.endsWith(text) || (!reachesStart && text.endsWith(before)),
    );
  };
  const minUnits = Math.min(text.length, EDITING.minWindowUnits);
  if (field.context.before.length >= minUnits) {
    compareText();
    return;
  }
  const scanner = createRunScanner(
    editor.environment.dependencies.graphemes,
    "left",
    () => true,
    minUnits,
  );
  moveAcross(editor, scanner, (crossed) => {
    moveCursor(editor, crossed.length);
    compareText();
  });
};

/** Applies `step` without recording it. A text mismatch clears the history. */
const applyStep = (editor: Editor, step: Step): void => {
  const { field, history } = editor;
  const origin = field.position;
  moveCursor(editor, step.start + step.removed.length - origin);
  runAfterReport(field, () =>
    verifyPrecedingText(editor, step.preceding + step.removed, (isPresent) => {
      editor.history = createHistory();
      if (!isPresent) {
        moveCursor(editor, origin - field.position);
        return;
      }
      eraseText(editor, step.removed);
      insertText(editor, step.inserted);
      moveCursor(editor, step.cursorAfter - field.position);
      editor.history = history;
    }),
  );
};

/** Returns false, with a notice, if `step` cannot be applied. */
const checkStep = (editor: Editor, step: Step): boolean => {
  if (!step.isReversible) {
    editor.output.notice = EDIT_NOTICES.unrecordedStep;
    return false;
  }
  if (
    step.removed.length > (editor.environment.host.maxUndoUnits ?? Infinity)
  ) {
    editor.output.notice = EDIT_NOTICES.oversizedStep;
    return false;
  }
  return true;
};

export const undoStep = (editor: Editor): void => {
  const { undoSteps, redoSteps } = editor.history;
  const step = undoSteps.at(-1);
  if (step === undefined || !checkStep(editor, invertStep(step))) return;
  undoSteps.pop();
  redoSteps.push(step);
  applyStep(editor, invertStep(step));
};

export const redoStep = (editor: Editor): void => {
  const { undoSteps, redoSteps } = editor.history;
  const step = redoSteps.at(-1);
  if (step === undefined || !checkStep(editor, step)) return;
  redoSteps.pop();
  undoSteps.push(step);
  applyStep(editor, step);
};
