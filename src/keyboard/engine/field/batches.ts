import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { alignToCodePoint } from "@/records/characters";
import type { Effect } from "@/schema/effects";

import { trimContext, UNKNOWN_CONTEXT } from "./context";
import { type Editor, invalidateEdits } from "./editor";
import {
  createOpenBatch,
  expectsReport,
  type Field,
  hasSelection,
  type Outcome,
} from "./field";

/** Emits any field effect other than a move. The caller updates the context. */
export const emitEdit = ({ field, output }: Editor, effect: Effect): void => {
  output.effects.push(effect);
  field.openBatch.hasEdit = true;
  field.wasErasedLast =
    effect.type === "erase" || effect.type === "eraseSelection";
  const erasedUnits = effect.type === "erase" ? effect.text.length : 0;
  if (
    field.wasErasedLast &&
    erasedUnits >= (field.lastReport?.before.length ?? 0)
  )
    field.openBatch.exhaustsCopy = true;
  if (field.confirmation === "host") field.confirmation = "localCopy";
};

/** Adds `offset` to a directly preceding move. The caller updates the context. */
export const emitMove = ({ field, output }: Editor, offset: number): void => {
  const last = output.effects.at(-1);
  let total = offset;
  if (last?.type === "move") {
    total += last.offset;
    output.effects.pop();
  }
  if (total !== 0) output.effects.push({ type: "move", offset: total });
  field.openBatch.moveOffset += offset;
  field.returnOffset -= offset;
};

/** Declares the result of the open batch unknown. Any report then replaces it. */
export const discardContext = (field: Field): void => {
  field.context = UNKNOWN_CONTEXT;
  field.openBatch.isPredictable = false;
};

/** Ends an event. If it changed the field, a report is awaited from `time` on. */
export const finishBatch = (field: Field, time: number): void => {
  const { hasEdit, exhaustsCopy, moveOffset, isPredictable, timeoutMs } =
    field.openBatch;
  const hasMove = moveOffset !== 0;
  if (!hasEdit && !hasMove) return;
  field.openBatch = createOpenBatch();
  // The cursor may return across all that a running command or a selection covers.
  if (field.continuation === null && field.keptSelection === null)
    field.context = trimContext(field.context);
  field.pendingBatches.push({
    context: isPredictable ? field.context : null,
    hasMove,
    expectsAnswer: hasMove || exhaustsCopy,
    time,
  });
  if (field.pendingBatches.length > EDITING.maxPendingAcknowledgements)
    field.pendingBatches.shift();
  field.lastBatchTime = time;
  if (field.awaitedReport === "silence") return;

  const wasIdle = field.awaitedReport === "none";
  field.awaitsOnlyMoves =
    !hasEdit && isPredictable && (wasIdle || field.awaitsOnlyMoves);
  if (hasMove) field.awaitedReport = "fromHost";
  else if (wasIdle) field.awaitedReport = "any";
  field.reportDeadline = time + timeoutMs;
};

/** Ends the running command, and takes back its cursor moves. */
export const abortCommand = (editor: Editor, outcome: Outcome): void => {
  const { field } = editor;
  if (editor.mismatchNotice !== null)
    editor.output.notice = editor.mismatchNotice;
  invalidateEdits(editor);
  if (outcome === "timeout") {
    field.isReadable = false;
    editor.output.notice = EDIT_NOTICES.unreadableText;
  }
  const { context, returnOffset } = field;
  if (returnOffset === 0 || hasSelection(field)) return;
  // An emptied field has ignored the forward moves.
  if (returnOffset < 0 && context.before + context.after === "") return;
  // A step back over a rejected character may have crossed a surrogate pair.
  const splitsPair =
    alignToCodePoint(context.after, returnOffset) !== returnOffset;
  emitMove(
    editor,
    splitsPair && !field.movesByGrapheme ? returnOffset + 1 : returnOffset,
  );
  discardContext(field);
};

/** Runs `onConfirmed` once a report matches every edit so far, or else aborts. */
export const runAfterReport = (
  editor: Editor,
  onConfirmed: () => void,
): void => {
  if (!expectsReport(editor.field)) return onConfirmed();
  editor.field.continuation = (outcome) => {
    if (outcome === "confirmed") onConfirmed();
    else abortCommand(editor, outcome);
  };
};
