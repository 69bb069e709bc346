import { type TextContext, UNKNOWN_CONTEXT } from "./context";

/** The engine's model of the focused field. It runs ahead of the host. */
export interface Field {
  context: TextContext;
  /** The cursor or selection start in UTF-16 units, from an arbitrary origin. */
  position: number;
  isReadable: boolean;
  /** The event in progress has changed the text or the cursor. */
  isDirty: boolean;
  /** The contexts that the host has yet to report back, oldest first. */
  pendingAcknowledgements: TextContext[];
  /** When the engine stops expecting a report. */
  acknowledgementDeadline: number;
  lastReport: TextContext | null;
  /** The remainder of a command that is suspended until the host reports. */
  continuation: (() => void) | null;
}

export const createField = (acknowledgementDeadline: number): Field => ({
  context: UNKNOWN_CONTEXT,
  position: 0,
  isReadable: true,
  isDirty: false,
  pendingAcknowledgements: [],
  acknowledgementDeadline,
  lastReport: null,
  continuation: null,
});

export const hasSelection = (field: Field): boolean =>
  field.context.selected !== "";

export const expectsReport = (field: Field): boolean =>
  field.isReadable &&
  (field.isDirty ||
    field.pendingAcknowledgements.length > 0 ||
    field.lastReport === null);

/** Runs `continuation` once the host has reported every edit made so far. */
export const runAfterReport = (
  field: Field,
  continuation: () => void,
): void => {
  if (expectsReport(field)) field.continuation = continuation;
  else continuation();
};
