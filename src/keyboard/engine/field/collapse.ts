import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import type { Graphemes } from "@/services/graphemes";

import {
  abortCommand,
  discardContext,
  emitEdit,
  emitMove,
  runAfterReport,
} from "./batches";
import {
  matchesContext,
  mergeContexts,
  shiftContext,
  type TextContext,
} from "./context";
import type { Editor } from "./editor";
import { hasSelection, type KeptSelection } from "./field";
import { getCompleteSelection } from "./selection";
import { moveToPosition } from "./traversal";

/** `selected` is null if the selected text is not fully known. */
export const getCollapsedContext = (
  context: TextContext,
  selected: string | null,
  toEnd: boolean,
): TextContext => {
  const collapsed = { ...context, selected: "" };
  if (selected === null) {
    return toEnd
      ? { ...collapsed, before: "", reachesStart: false }
      : { ...collapsed, after: "", reachesEnd: false };
  }
  return toEnd
    ? { ...collapsed, before: context.before + selected }
    : { ...collapsed, after: selected + context.after };
};

/**
 * Returns 1 or -1 if that step crosses one whole character from either edge of the
 * selection, so that every host can take it. Otherwise returns 0.
 */
const findExitStep = (
  graphemes: Graphemes,
  { before, after }: TextContext,
  selected: string,
  toEnd: boolean,
): number => {
  const canStepForward =
    graphemes.getFirst(after).length === 1 &&
    graphemes.getFirst(selected).length === 1;
  const canStepBackward =
    graphemes.getLast(before).length === 1 &&
    graphemes.getLast(selected).length === 1;
  if (canStepForward && (toEnd || !canStepBackward)) return 1;
  return canStepBackward ? -1 : 0;
};

/** Returns where `step` may leave the cursor, counted from the selection's start. */
const listLandingIndexes = (length: number, step: number): number[] =>
  step > 0 ? [length + 1, length, 1, 0] : [-1, 0, length - 1, length];

/** Returns the first of `offsets` from `origin`'s cursor that `report` matches. */
const locateCursor = (
  origin: TextContext,
  report: TextContext,
  offsets: number[],
): number | null =>
  offsets.find(
    (offset) =>
      -offset <= origin.before.length &&
      offset <= origin.after.length &&
      matchesContext(shiftContext(origin, offset), report),
  ) ?? null;

/**
 * Crosses the kept `text` to check that it is still there. Within the known text, the moves
 * to the anchor and back cancel out before they are sent.
 */
const collapseKeptSelection = (
  editor: Editor,
  { text, isAfterCursor }: KeptSelection,
  toEnd: boolean,
  onComplete: () => void,
): void => {
  const cursor = editor.field.position;
  const anchor = cursor + (isAfterCursor ? text.length : -text.length);
  editor.field.keptSelection = null;
  if (!editor.field.isReadable) return abortCommand(editor, "timeout");
  moveToPosition(editor, anchor, (crossed) => {
    if (crossed !== text) return abortCommand(editor, "mismatch");
    moveToPosition(editor, toEnd === isAfterCursor ? anchor : cursor, () =>
      runAfterReport(editor, onComplete),
    );
  });
};

/**
 * Puts the cursor at one edge of the selection, if there is one. Later keys wait
 * until the host confirms it, because they would overwrite the selection.
 *
 * iOS offers only a move, and does not define where it starts, so the report
 * locates the cursor. The last resort is to retype the selection, which is exact
 * but drops rich-text attributes.
 */
export const collapseSelection = (
  editor: Editor,
  toEnd: boolean,
  onComplete: () => void = () => {},
): void => {
  const { field } = editor;
  const { dependencies, host } = editor.environment;
  if (!hasSelection(field)) return onComplete();
  if (field.context.selected === "" && field.keptSelection !== null)
    return collapseKeptSelection(
      editor,
      field.keptSelection,
      toEnd,
      onComplete,
    );
  const { context: original, position: start } = field;
  const selected = getCompleteSelection(editor);
  const length = selected?.length ?? 0;
  const target = getCollapsedContext(original, selected, toEnd);
  const targetIndex = toEnd ? length : 0;
  const endOffset = length - targetIndex;

  /** `offset` is the cursor's distance from the target edge. */
  const moveToTarget = (offset: number): void => {
    field.position = start + targetIndex + offset;
    field.returnOffset = endOffset - offset;
    moveToPosition(editor, start + targetIndex, onComplete);
  };
  const retypeSelection = (text: string): void => {
    emitEdit(editor, { type: "insert", text });
    field.context = shiftContext(target, endOffset);
    runAfterReport(editor, () => moveToTarget(endOffset));
  };

  let step = 0;
  if (host.setsSelection) {
    emitEdit(editor, { type: "collapseSelection", toEnd });
  } else {
    if (selected === null) step = toEnd ? 1 : -1;
    else step = findExitStep(dependencies.graphemes, original, selected, toEnd);
    if (selected !== null && step === 0) return retypeSelection(selected);
    emitMove(editor, step);
  }
  discardContext(field);

  field.continuation = (outcome) => {
    field.returnOffset = 0;
    if (outcome === "timeout") field.context = original;
    const indexes = listLandingIndexes(length, step);
    const offset = locateCursor(
      target,
      field.context,
      step === 0 ? [0] : indexes.map((index) => index - targetIndex),
    );
    if (offset !== null) {
      field.context = mergeContexts(
        shiftContext(target, offset),
        field.context,
      );
      return moveToTarget(offset);
    }
    if (step !== 0 && selected !== null && field.context.selected === selected)
      return retypeSelection(selected);
    editor.output.notice = EDIT_NOTICES.failedCollapse;
    abortCommand(editor, "mismatch");
  };
};
