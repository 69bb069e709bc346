import { EDITING } from "@/keyboard/config/parameters/editing";

/** One contiguous change. Positions are those of `Field.position`. */
export interface Replacement {
  readonly start: number;
  /** The end of the known text before `start`, which confirms the position. */
  readonly preceding: string;
  readonly removed: string;
  readonly inserted: string;
}

/** What one undo takes back. */
export interface Step {
  /** In the order in which they were made. */
  readonly replacements: Replacement[];
  cursorBefore: number;
  cursorAfter: number;
  /** False if the step replaced a selection that was not fully visible. */
  isReversible: boolean;
}

export interface History {
  readonly undoSteps: Step[];
  redoSteps: Step[];
  /** The step that further replacements are added to. */
  openStep: Step | null;
  /** The cursor position when `beginStep` was last called. */
  initialCursor: number;
  /** While it is true, `beginStep` does nothing. */
  isStepLocked: boolean;
}

const { undoStepCount, undoUnits } = EDITING;

export const createHistory = (): History => ({
  undoSteps: [],
  redoSteps: [],
  openStep: null,
  initialCursor: 0,
  isStepLocked: false,
});

export const invertReplacement = (replacement: Replacement): Replacement => ({
  ...replacement,
  removed: replacement.inserted,
  inserted: replacement.removed,
});

/** Makes the next replacement start a new step. */
export const beginStep = (history: History, cursor: number): void => {
  if (history.isStepLocked) return;
  history.openStep = null;
  history.initialCursor = cursor;
};

/** Returns null if `next` does not touch the end of `previous`. */
const mergeReplacements = (
  previous: Replacement,
  next: Replacement,
): Replacement | null => {
  const previousEnd = previous.start + previous.inserted.length;
  if (next.start === previousEnd) {
    return {
      ...previous,
      removed: previous.removed + next.removed,
      inserted: previous.inserted + next.inserted,
    };
  }
  if (next.start + next.removed.length !== previousEnd) return null;
  if (next.start >= previous.start) {
    const kept = previous.inserted.slice(0, next.start - previous.start);
    return { ...previous, inserted: kept + next.inserted };
  }
  const extension = next.removed.slice(0, previous.start - next.start);
  return { ...next, removed: extension + previous.removed };
};

const countUnits = (step: Step): number =>
  step.replacements.reduce(
    (sum, { removed, inserted }) => sum + removed.length + inserted.length,
    0,
  );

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

export const recordReplacement = (
  history: History,
  replacement: Replacement,
  isReversible: boolean,
): void => {
  const { openStep } = history;
  const cursorAfter = replacement.start + replacement.inserted.length;
  history.redoSteps = [];
  if (openStep === null) {
    history.openStep = {
      replacements: [replacement],
      cursorBefore: history.initialCursor,
      cursorAfter,
      isReversible,
    };
    history.undoSteps.push(history.openStep);
    dropOldestSteps(history.undoSteps);
    return;
  }
  const { replacements } = openStep;
  const lastIndex = replacements.length - 1;
  const merged = mergeReplacements(replacements[lastIndex], replacement);
  if (merged === null) replacements.push(replacement);
  else replacements[lastIndex] = merged;
  openStep.cursorAfter = cursorAfter;
  openStep.isReversible &&= isReversible;
};
