import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { eraseText, insertText, moveCursor } from "../field/edits";
import { runAfterReport } from "../field/field";
import { createHistory, type Step } from "../field/history";
import { createRunScanner } from "../field/scanners";
import { moveAcross } from "../field/traversal";
import type { KeyboardState } from "../state";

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
  state: KeyboardState,
  text: string,
  onComplete: (isPresent: boolean) => void,
): void => {
  const { field } = state;
  const compareText = (): void => {
    const { before, reachesStart } = field.context;
    onComplete(
      before.endsWith(text) || (!reachesStart && text.endsWith(before)),
    );
  };
  const minUnits = Math.min(text.length, BLUEPRINT.editing.minWindowUnits);
  if (field.context.before.length >= minUnits) {
    compareText();
    return;
  }
  const scanner = createRunScanner(
    state.dependencies.graphemes,
    "left",
    () => true,
    minUnits,
  );
  moveAcross(state, scanner, (crossed) => {
    moveCursor(state, crossed.length);
    compareText();
  });
};

/** Applies `step` without recording it. A text mismatch clears the history. */
const applyStep = (state: KeyboardState, step: Step): void => {
  const { field, history } = state;
  const origin = field.position;
  moveCursor(state, step.start + step.removed.length - origin);
  runAfterReport(field, () =>
    verifyPrecedingText(state, step.preceding + step.removed, (isPresent) => {
      state.history = createHistory();
      if (!isPresent) {
        moveCursor(state, origin - field.position);
        return;
      }
      eraseText(state, step.removed);
      insertText(state, step.inserted);
      moveCursor(state, step.cursorAfter - field.position);
      state.history = history;
    }),
  );
};

/** Returns false, with a notice, if `step` cannot be applied. */
const checkStep = (state: KeyboardState, step: Step): boolean => {
  if (!step.isReversible) {
    state.notice = BLUEPRINT.notices.unrecordedStep;
    return false;
  }
  if (step.removed.length > (state.host.maxUndoUnits ?? Infinity)) {
    state.notice = BLUEPRINT.notices.oversizedStep;
    return false;
  }
  return true;
};

export const undoStep = (state: KeyboardState): void => {
  const { undoSteps, redoSteps } = state.history;
  const step = undoSteps.at(-1);
  if (step === undefined || !checkStep(state, invertStep(step))) return;
  undoSteps.pop();
  redoSteps.push(step);
  applyStep(state, invertStep(step));
};

export const redoStep = (state: KeyboardState): void => {
  const { undoSteps, redoSteps } = state.history;
  const step = redoSteps.at(-1);
  if (step === undefined || !checkStep(state, step)) return;
  redoSteps.pop();
  undoSteps.push(step);
  applyStep(state, step);
};
