import { EDITING } from "@/keyboard/config/parameters/editing";

import type { FieldReport } from "@/schema/events";
import { discardContext, type Editor, resetEditing } from "./editor";
import {
  isSameContext,
  matchesContext,
  mergeContexts,
  type TextContext,
  trimContext,
  UNKNOWN_CONTEXT,
} from "./context";
import { expectsReport, type Field } from "./field";

const { acknowledgementTimeoutMs, maxPendingAcknowledgements } = EDITING;

/** Ends an event: if it edited the field, the host must send one report. */
export const expectAcknowledgement = (editor: Editor): void => {
  const { field } = editor;
  if (!field.isDirty) return;
  field.isDirty = false;
  field.context = trimContext(field.context);
  field.acknowledgementDeadline =
    editor.environment.time + acknowledgementTimeoutMs;
  field.pendingAcknowledgements.push(field.context);
  if (field.pendingAcknowledgements.length > maxPendingAcknowledgements)
    field.pendingAcknowledgements.shift();
};

const resumeCommand = (field: Field): void => {
  const { continuation } = field;
  if (continuation === null || expectsReport(field)) return;
  field.continuation = null;
  continuation();
};

/** After the deadline, a suspended command finishes with the text it knows. */
export const expireAcknowledgements = (editor: Editor): void => {
  const { field } = editor;
  if (editor.environment.time < field.acknowledgementDeadline) return;
  // If the last report shows the current text, the host skipped the pending
  // acknowledgements. Otherwise they may still arrive, and must be classified as acknowledgements.
  if (
    field.lastReport !== null &&
    field.pendingAcknowledgements.length > 0 &&
    matchesContext(field.context, field.lastReport)
  ) {
    field.pendingAcknowledgements = [];
  }
  if (field.continuation !== null) field.isReadable = false;
  resumeCommand(field);
};

const reconcileReport = (editor: Editor, report: TextContext): void => {
  const { field } = editor;
  const { pendingAcknowledgements, lastReport } = field;
  const acknowledgementIndex = pendingAcknowledgements.findIndex((expected) =>
    matchesContext(expected, report),
  );
  if (acknowledgementIndex >= 0) {
    field.pendingAcknowledgements = pendingAcknowledgements.slice(
      acknowledgementIndex + 1,
    );
    if (field.pendingAcknowledgements.length === 0) {
      field.context = mergeContexts(field.context, report);
    }
    return;
  }
  // The first report may predate characters that were typed right after opening.
  if (lastReport === null && pendingAcknowledgements.length > 0) return;

  const isHostChange =
    !field.isReadable ||
    pendingAcknowledgements.length > 0 ||
    (lastReport !== null && !isSameContext(lastReport, report));
  if (isHostChange) resetEditing(editor);
  field.pendingAcknowledgements = [];
  field.context = mergeContexts(UNKNOWN_CONTEXT, report);
};

/** Classifies `report` as an acknowledgement of the engine's edits or a change by the host. */
export const handleReport = (editor: Editor, report: FieldReport): void => {
  const { field } = editor;
  if (report.isReadable) {
    reconcileReport(editor, report);
    field.lastReport = report;
  } else if (field.pendingAcknowledgements.length > 0) {
    field.pendingAcknowledgements.shift();
  } else if (!expectsReport(field)) {
    discardContext(editor);
  }
  field.isReadable = report.isReadable;
  resumeCommand(field);
};
