import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { eraseText, insertText, moveCursor } from "../field/edits";
import { runAfterReport } from "../field/field";
import { createHistory, type Step } from "../field/history";
import type { KeyboardState } from "../state";

const invertStep = (step: Step): Step => ({
  ...step,
  removed: step.inserted,
  inserted: step.removed,
  cursorBefore: step.cursorAfter,
  cursorAfter: step.cursorBefore,
});

/** Applies `step` without recording it. A text mismatch clears the history. */
const applyStep = (state: KeyboardState, step: Step): void => {
  const { field, history } = state;
  moveCursor(state, step.start + step.removed.length - field.position);
  runAfterReport(field, () => {
    state.history = createHistory();
    const { before } = field.context;
    if (!before.endsWith(step.removed) && !step.removed.endsWith(before))
      return;
    eraseText(state, step.removed);
    insertText(state, step.inserted);
    moveCursor(state, step.cursorAfter - field.position);
    state.history = history;
  });
};

export const undoStep = (state: KeyboardState): void => {
  const { undoSteps, redoSteps } = state.history;
  const step = undoSteps.at(-1);
  if (step === undefined) return;
  if (!step.isReversible) {
    state.notice = BLUEPRINT.notices.unrecordedStep;
    return;
  }
  undoSteps.pop();
  redoSteps.push(step);
  applyStep(state, invertStep(step));
};

export const redoStep = (state: KeyboardState): void => {
  const step = state.history.redoSteps.pop();
  if (step === undefined) return;
  state.history.undoSteps.push(step);
  applyStep(state, step);
};
