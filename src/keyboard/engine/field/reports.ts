import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import type { FieldReport } from "../events";
import { discardContext, type KeyboardState, resetEditing } from "../state";
import {
  isSameContext,
  matchesContext,
  mergeContexts,
  type TextContext,
  trimContext,
  UNKNOWN_CONTEXT,
} from "./context";
import { expectsReport, type Field } from "./field";

const { echoTimeoutMs, maxPendingEchoes } = BLUEPRINT.editing;

/** Ends an event: if it edited the field, the host must send one report. */
export const expectEcho = (state: KeyboardState): void => {
  const { field } = state;
  if (!field.isDirty) return;
  field.isDirty = false;
  field.context = trimContext(field.context);
  field.echoDeadline = state.time + echoTimeoutMs;
  field.pendingEchoes.push(field.context);
  if (field.pendingEchoes.length > maxPendingEchoes)
    field.pendingEchoes.shift();
};

const resumeCommand = (field: Field): void => {
  const { continuation } = field;
  if (continuation === null || expectsReport(field)) return;
  field.continuation = null;
  continuation();
};

/** After the deadline, a suspended command finishes with the text it knows. */
export const expireEchoes = (state: KeyboardState): void => {
  const { field } = state;
  if (state.time < field.echoDeadline) return;
  // If the last report shows the current text, the host skipped the pending
  // echoes. Otherwise they may still arrive, and must be classified as echoes.
  if (
    field.lastReport !== null &&
    field.pendingEchoes.length > 0 &&
    matchesContext(field.context, field.lastReport)
  ) {
    field.pendingEchoes = [];
  }
  if (field.continuation !== null) field.isReadable = false;
  resumeCommand(field);
};

const reconcileReport = (state: KeyboardState, report: TextContext): void => {
  const { field } = state;
  const { pendingEchoes, lastReport } = field;
  const echoIndex = pendingEchoes.findIndex((expected) =>
    matchesContext(expected, report),
  );
  if (echoIndex >= 0) {
    field.pendingEchoes = pendingEchoes.slice(echoIndex + 1);
    if (field.pendingEchoes.length === 0) {
      field.context = mergeContexts(field.context, report);
    }
    return;
  }
  // The first report may predate characters that were typed right after opening.
  if (lastReport === null && pendingEchoes.length > 0) return;

  const isHostChange =
    !field.isReadable ||
    pendingEchoes.length > 0 ||
    (lastReport !== null && !isSameContext(lastReport, report));
  if (isHostChange) resetEditing(state);
  field.pendingEchoes = [];
  field.context = mergeContexts(UNKNOWN_CONTEXT, report);
};

/** Classifies `report` as an echo of the engine's edits or a change by the host. */
export const handleReport = (
  state: KeyboardState,
  report: FieldReport,
): void => {
  const { field } = state;
  if (report.isReadable) {
    reconcileReport(state, report);
    field.lastReport = report;
  } else if (field.pendingEchoes.length > 0) {
    field.pendingEchoes.shift();
  } else if (!expectsReport(field)) {
    discardContext(state);
  }
  field.isReadable = report.isReadable;
  resumeCommand(field);
};
