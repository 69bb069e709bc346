import { EDITING } from "@/keyboard/config/parameters/editing";
import type { FieldReport } from "@/schema/events";

import {
  matchesContext,
  mergeContexts,
  type TextContext,
  UNKNOWN_CONTEXT,
} from "./context";
import { type Editor, invalidateEdits } from "./editor";
import { keepRecoverableText } from "./edits";
import {
  type Batch,
  type Field,
  getSilenceTimeoutMs,
  type Outcome,
} from "./field";
import { getCompleteSelection } from "./selection";

/** Returns the first index from `start` whose batch explains `report`, or -1. */
const findBatch = (
  batches: Batch[],
  report: TextContext,
  start: number,
): number =>
  batches.findIndex(
    ({ context }, index) =>
      index >= start && context !== null && matchesContext(context, report),
  );

const containsMove = (batches: Batch[]): boolean =>
  batches.some(({ hasMove }) => hasMove);

const haveBatchesExpired = (field: Field, time: number): boolean =>
  time >= field.lastBatchTime + EDITING.acknowledgementTimeoutMs;

const mergeReport = (field: Field, report: TextContext): void => {
  field.context = mergeContexts(field.context, report);
  const lastBatch = field.pendingBatches.at(-1);
  if (lastBatch !== undefined && lastBatch.context !== null)
    lastBatch.context = field.context;
};

/** Batches may still be in transit, but their results are no longer predictable. */
const replaceContext = (field: Field, report: TextContext): void => {
  field.context = mergeContexts(UNKNOWN_CONTEXT, report);
  for (const batch of field.pendingBatches) batch.context = null;
};

// Each `reconcile…` function returns false if the host has changed the text or
// the cursor, or has not applied a batch as expected.

const reconcileAcknowledgement = (
  field: Field,
  report: TextContext,
): boolean => {
  const isExpected = matchesContext(field.context, report);
  field.pendingBatches = [];
  field.awaitedReport = "none";
  field.confirmation = "host";
  if (isExpected) mergeReport(field, report);
  return isExpected;
};

/** The local copy proves nothing about a move, and is empty once it is exhausted. */
const isUsableLocalCopy = (field: Field, report: TextContext): boolean => {
  const { awaitedReport, context, wasErasedLast } = field;
  if (awaitedReport !== "any") return awaitedReport === "none";
  // Keys were typed before the host connected, and the copy holds nothing else.
  if (field.lastReport === null && field.pendingBatches.length > 0)
    return false;
  const isAtTextStart = context.before === "" && context.reachesStart;
  return report.before !== "" || !wasErasedLast || isAtTextStart;
};

const reconcileLocalCopy = (
  field: Field,
  report: TextContext,
  time: number,
): boolean => {
  field.awaitedReport = "none";
  if (
    field.confirmation === "none" &&
    field.isReadable &&
    haveBatchesExpired(field, time)
  )
    field.confirmation = "localCopy";
  // An erase can exhaust the copy, which then holds only what was inserted since.
  const { before } = field.context;
  const isShortened =
    field.pendingBatches.length > 0 &&
    report.before !== "" &&
    before.endsWith(report.before);
  if (
    matchesContext(field.context, isShortened ? { ...report, before } : report)
  ) {
    mergeReport(field, report);
    return true;
  }
  // A late answer to an earlier batch looks like a rejection of the later ones.
  const isAmbiguous = findBatch(field.pendingBatches, report, 0) >= 0;
  if (field.pendingBatches.length > 1) field.confirmation = "none";
  return isAmbiguous;
};

/** Returns the index of the batch that `report` answers as expected, or -1. */
const findAnsweredBatch = (batches: Batch[], report: TextContext): number => {
  const firstExpected = batches.findIndex(
    ({ context, expectsAnswer }) => expectsAnswer && context !== null,
  );
  const index = findBatch(batches, report, firstExpected);
  if (index >= 0) return index;
  // Some hosts answer other edits too, which reveal no text after the cursor.
  return batches.findIndex(
    ({ context }) =>
      context !== null &&
      context.after.startsWith(report.after) &&
      matchesContext(context, report),
  );
};

const reconcileNotification = (
  field: Field,
  report: TextContext,
  time: number,
): boolean => {
  if (field.awaitedReport === "silence") return false;
  if (field.lastReport === null && !matchesContext(field.context, report)) {
    // The host connected before it received the keys that were typed so far.
    const before = report.before + field.context.before;
    replaceContext(field, { ...report, before, selected: "" });
    field.awaitedReport = "none";
    field.confirmation = "none";
    return true;
  }
  const batches = field.pendingBatches;
  const index = findAnsweredBatch(batches, report);
  const remaining = batches.slice(index + 1);
  const isCurrent = matchesContext(field.context, report);
  const isExplained =
    index >= 0
      ? isCurrent || remaining.length > 0
      : isCurrent && !containsMove(batches);
  const isUnsolicited = isCurrent && field.awaitedReport === "none";
  // Long after the last batch, equal text is another position that looks alike.
  const isLookAlike =
    isUnsolicited && time >= field.lastBatchTime + getSilenceTimeoutMs(field);
  if (!isExplained || isLookAlike) {
    const isSoleAnswer =
      batches.length <= 1 && batches.every(({ hasMove }) => hasMove);
    if (containsMove(batches)) field.pendingBatches = [];
    field.awaitedReport = "none";
    field.confirmation = isSoleAnswer ? "host" : "none";
    return false;
  }

  field.pendingBatches = remaining;
  if (index >= 0 && batches[index].hasMove) {
    const latencyMs = time - batches[index].time;
    field.maxLatencyMs = Math.max(field.maxLatencyMs ?? 0, latencyMs);
  }
  if (containsMove(remaining)) return true;
  if (isCurrent) {
    // A prompt notification may be a look-alike too, so only its text is kept.
    if (isUnsolicited) field.context = UNKNOWN_CONTEXT;
    mergeReport(field, report);
  }
  if (remaining.length === 0) field.confirmation = "host";
  else if (!isCurrent) field.confirmation = "none";
  if (isCurrent || field.awaitedReport === "fromHost")
    field.awaitedReport = "none";
  return true;
};

/** The context keeps the typed text, which macros in a terminal rely on. */
const reconcileUnreadable = (field: Field, report: FieldReport): boolean => {
  const isExpected = report.source === "acknowledgement";
  const known = isExpected ? field.context : UNKNOWN_CONTEXT;
  field.context = { ...known, selected: report.selected };
  field.pendingBatches = [];
  field.awaitedReport = "none";
  field.confirmation = "host";
  return isExpected && field.continuation === null;
};

const reconcileReadable = (
  field: Field,
  report: FieldReport,
  time: number,
): boolean => {
  switch (report.source) {
    case "acknowledgement":
      return reconcileAcknowledgement(field, report);
    case "localCopy":
      return reconcileLocalCopy(field, report, time);
    case "notification":
      return reconcileNotification(field, report, time);
  }
};

/** Returns false if no command was suspended. */
const resumeCommand = (field: Field, outcome: Outcome): boolean => {
  const { continuation } = field;
  field.continuation = null;
  continuation?.(outcome);
  return continuation !== null;
};

/** The field may have gained focus with a selection, which a key may have replaced since. */
const adoptInitialSelection = (editor: Editor, report: TextContext): void => {
  const { field, history } = editor;
  const { context } = field;
  field.context = { ...context, selected: report.selected };
  if (field.pendingBatches.length === 0) return;
  const removed = getCompleteSelection(editor);
  field.context = context;
  const step = history.undoSteps.at(0);
  if (step === undefined || removed === "") return;
  keepRecoverableText(editor, removed);
  step.replacements[0] = { ...step.replacements[0], removed: removed ?? "" };
  step.cursorBefore += removed?.length ?? 0;
  step.isReversible = removed !== null;
};

/** Updates the model from `report`, and resumes the command that awaited it. */
export const handleReport = (editor: Editor, report: FieldReport): void => {
  const { field } = editor;
  const { time } = editor.environment;
  if (report.source === "localCopy" && !isUsableLocalCopy(field, report))
    return;
  if (field.lastReport === null) {
    field.firstLatencyMs = time - field.lastBatchTime;
    adoptInitialSelection(editor, report);
  }
  const mayPrecedeMove =
    report.source === "notification" &&
    (field.awaitedReport === "silence" || field.awaitedReport === "fromHost");
  if (report.source === "notification" && !mayPrecedeMove)
    editor.checkpoint = null;

  const isExpected = report.isReadable
    ? reconcileReadable(field, report, time)
    : reconcileUnreadable(field, report);
  if (!isExpected && report.isReadable) replaceContext(field, report);
  field.isReadable = report.isReadable;
  field.lastReport = report;
  field.hasReportedText ||=
    report.before !== "" || report.selected !== "" || report.after !== "";

  if (isExpected) {
    if (field.awaitedReport === "none") resumeCommand(field, "confirmed");
    return;
  }
  if (!resumeCommand(field, "mismatch")) invalidateEdits(editor);
  if (editor.wasInvalidated && mayPrecedeMove) {
    field.awaitedReport = "silence";
    field.awaitsOnlyMoves = false;
    field.reportDeadline = time + EDITING.resynchronizationMs;
  }
};

/** Call it at the start of each event. */
export const expireDeadlines = (field: Field, time: number): void => {
  const { awaitedReport } = field;
  if (haveBatchesExpired(field, time)) field.pendingBatches = [];
  if (time < field.reportDeadline || awaitedReport === "none") return;
  field.awaitedReport = "none";
  field.confirmation = "none";
  if (awaitedReport === "silence") field.pendingBatches = [];
  else if (!resumeCommand(field, "timeout")) field.isReadable = false;
};
