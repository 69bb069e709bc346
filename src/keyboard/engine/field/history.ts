import { EDITING } from "@/keyboard/config/parameters/editing";

/** One contiguous replacement. Positions are those of `Field.position`. */
export interface Step {
  start: number;
  /** The end of the known text before `start`, which confirms the position. */
  preceding: string;
  removed: string;
  inserted: string;
  cursorBefore: number;
  cursorAfter: number;
  /** False if the step replaced a selection that was not fully visible. */
  isReversible: boolean;
}

export interface History {
  undoSteps: Step[];
  redoSteps: Step[];
  /** The step that adjacent edits are merged into. */
  openStep: Step | null;
  /** The cursor position when `beginStep` was last called. */
  initialCursor: number;
}

const { undoStepCount, undoUnits } = EDITING;

export const createHistory = (): History => ({
  undoSteps: [],
  redoSteps: [],
  openStep: null,
  initialCursor: 0,
});

/** Makes the next edit start a new step. */
export const beginStep = (history: History, cursor: number): void => {
  history.openStep = null;
  history.initialCursor = cursor;
};

/** Returns false if the edit does not touch the end of `step`. */
const mergeEdit = (
  step: Step,
  start: number,
  removed: string,
  inserted: string,
): boolean => {
  const stepEnd = step.start + step.inserted.length;
  if (start === stepEnd) {
    step.removed += removed;
    step.inserted += inserted;
  } else if (start + removed.length !== stepEnd) {
    return false;
  } else if (start >= step.start) {
    step.inserted = step.inserted.slice(0, start - step.start) + inserted;
  } else {
    step.removed = removed.slice(0, step.start - start) + step.removed;
    step.inserted = inserted;
    step.start = start;
  }
  return true;
};

const countUnits = (step: Step): number =>
  step.removed.length + step.inserted.length;

const dropOldestSteps = (steps: Step[]): void => {
  let totalUnits = steps.reduce((sum, step) => sum + countUnits(step), 0);
  while (
    steps.length > undoStepCount ||
    (totalUnits > undoUnits && steps.length > 1)
  ) {
    totalUnits -= countUnits(steps[0]);
    steps.shift();
  }
};

/** `removed` is null if the removed text is not fully known. */
export const recordEdit = (
  history: History,
  start: number,
  preceding: string,
  removed: string | null,
  inserted: string,
): void => {
  const { openStep } = history;
  const cursorAfter = start + inserted.length;
  history.redoSteps = [];
  if (
    openStep !== null &&
    removed !== null &&
    mergeEdit(openStep, start, removed, inserted)
  ) {
    openStep.cursorAfter = cursorAfter;
    if (openStep.start === start) openStep.preceding = preceding;
    return;
  }
  history.openStep = {
    start,
    preceding,
    removed: removed ?? "",
    inserted,
    cursorBefore: history.initialCursor,
    cursorAfter,
    isReversible: removed !== null,
  };
  history.undoSteps.push(history.openStep);
  dropOldestSteps(history.undoSteps);
};
