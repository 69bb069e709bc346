import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { isWhitespace } from "@/records/characters";
import { takeGraphemes } from "@/records/graphemeCount";
import type { Graphemes } from "@/services/graphemes";

import { runAfterReport } from "../field/batches";
import { recordStepSince } from "../field/checkpoints";
import type { Checkpoint, Editor } from "../field/editor";
import { insertText, keepRecoverableText } from "../field/edits";
import { hasSelection } from "../field/field";
import { createHistory, invertReplacement, type Step } from "../field/history";
import { clearSelection } from "../field/keptSelection";
import { applyReplacement } from "../field/replacements";
import { requireReadableText } from "../field/selection";
import { moveToPosition } from "../field/traversal";
import type { PreviousEdit } from "./action";

const invertStep = (step: Step): Step => ({
  replacements: step.replacements.map(invertReplacement).reverse(),
  cursorBefore: step.cursorAfter,
  cursorAfter: step.cursorBefore,
  isReversible: step.isReversible,
});

const getRemovedText = (step: Step): string =>
  step.replacements.map(({ removed }) => removed).join("");

/** Returns false, with a notice, if `step` cannot be applied. */
const checkStep = (editor: Editor, step: Step): boolean => {
  const maxUnits = editor.environment.host.maxUndoUnits ?? Infinity;
  if (!step.isReversible) {
    editor.output.notice = EDIT_NOTICES.unrecordedStep;
    return false;
  }
  if (getRemovedText(step).length > maxUnits) {
    editor.output.notice = EDIT_NOTICES.oversizedStep;
    return false;
  }
  return requireReadableText(editor);
};

/** Applies `step` without recording it. A mismatch leaves the history empty. */
const applyStep = (editor: Editor, step: Step, onApplied: () => void): void => {
  const { history } = editor;
  editor.history = createHistory();
  const applyFrom = (index: number): void => {
    if (index === step.replacements.length) {
      editor.history = history;
      return runAfterReport(editor, () => {
        onApplied();
        moveToPosition(editor, step.cursorAfter);
      });
    }
    applyReplacement(editor, step.replacements[index], (isApplied) => {
      if (isApplied) applyFrom(index + 1);
    });
  };
  clearSelection(editor, () => applyFrom(0));
};

const formatRecoveryOffer = (graphemes: Graphemes, text: string): string => {
  const { recoveryExcerptLength } = EDITING;
  const head = takeGraphemes(graphemes, text, recoveryExcerptLength);
  const ellipsis = head.join("").length < text.length ? "…" : "";
  const excerpt = head
    .map((grapheme) => (isWhitespace(grapheme) ? " " : grapheme))
    .join("");
  return `${EDIT_NOTICES.recoveryOffer} “${excerpt}${ellipsis}”`;
};

const restoreText = (editor: Editor, text: string): void =>
  clearSelection(editor, () =>
    runAfterReport(editor, () =>
      insertText(editor, text, () =>
        runAfterReport(editor, () => {
          editor.recoverableText = null;
        }),
      ),
    ),
  );

/**
 * Undoes the last step. Without one, it offers the recoverable text and returns
 * true, or inserts that text if `wasOffered`.
 */
const undoLastStep = (editor: Editor, wasOffered: boolean): boolean => {
  const { history, recoverableText } = editor;
  const step = history.undoSteps.at(-1);
  if (step !== undefined) {
    const inverse = invertStep(step);
    if (!checkStep(editor, inverse)) return false;
    history.undoSteps.pop();
    history.redoSteps.push(step);
    applyStep(editor, inverse, () => {
      if (getRemovedText(step) === recoverableText)
        editor.recoverableText = null;
    });
    return false;
  }
  if (recoverableText === null) return false;
  const { graphemes } = editor.environment.dependencies;
  if (wasOffered) restoreText(editor, recoverableText);
  else editor.output.notice = formatRecoveryOffer(graphemes, recoverableText);
  return !wasOffered;
};

/** If the history is empty, the step since `checkpoint` is undone. */
export const undoStep = (
  editor: Editor,
  checkpoint: Checkpoint | null,
  previous: PreviousEdit,
  next: PreviousEdit,
): void => {
  const { field, history } = editor;
  const runUndo = (): void => {
    next.hasOfferedRecovery = undoLastStep(editor, previous.hasOfferedRecovery);
  };
  const canCompare = field.isReadable && !hasSelection(field);
  if (checkpoint !== null && canCompare && history.undoSteps.length === 0)
    recordStepSince(editor, checkpoint, runUndo);
  else runUndo();
};

export const redoStep = (editor: Editor): void => {
  const { history } = editor;
  const step = history.redoSteps.at(-1);
  if (step === undefined || !checkStep(editor, step)) return;
  history.redoSteps.pop();
  history.undoSteps.push(step);
  applyStep(editor, step, () => {
    const [{ removed, inserted }] = step.replacements;
    if (inserted === "") keepRecoverableText(editor, removed);
  });
};
