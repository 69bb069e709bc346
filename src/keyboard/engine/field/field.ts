import { EDITING } from "@/keyboard/config/parameters/editing";
import { clamp } from "@/records/numbers";

import { type TextContext, UNKNOWN_CONTEXT } from "./context";

/** The field effects of one event, which the host may not have applied yet. */
export interface Batch {
  /** The expected result, or null if it is unpredictable. */
  context: TextContext | null;
  readonly hasMove: boolean;
  /** An iOS host answers a move, and an erase that exhausts the local copy. */
  readonly expectsAnswer: boolean;
  readonly time: number;
}

/** What the event in progress has emitted so far. */
interface OpenBatch {
  hasEdit: boolean;
  /** An erase has used up the text of the local copy. */
  exhaustsCopy: boolean;
  moveOffset: number;
  isPredictable: boolean;
  /** How long the host may take to report it. */
  timeoutMs: number;
}

/** `mismatch`: the host's text differs from the expected context. */
export type Outcome = "confirmed" | "mismatch" | "timeout";

type AwaitedReport =
  | "none"
  | "any"
  /** Not the local copy, which proves nothing about a move. */
  | "fromHost"
  /** The last of an unknown number: answers no longer pair up with batches. */
  | "silence";

/**
 * What vouches for the text once no report is awaited. With `none`, the local
 * copy has been contradicted or is overdue.
 */
type Confirmation = "host" | "localCopy" | "none";

/** The remainder of a command that waits for a report. */
type Continuation = (outcome: Outcome) => void;

/** The text between an anchor and the cursor. The host sees only the cursor. */
export interface KeptSelection {
  readonly text: string;
  readonly graphemeCount: number;
  readonly isAfterCursor: boolean;
  /** The host has been asked to select it, and has not. */
  readonly wasSent: boolean;
}

/** The engine's model of the focused field. It runs ahead of the host. */
export interface Field {
  context: TextContext;
  /** The cursor or selection start in UTF-16 units, from an arbitrary origin. */
  position: number;
  /** False if the host exposes no text, or missed the last deadline. */
  isReadable: boolean;
  /** False while every report has been empty, as from an editor that hides its text. */
  hasReportedText: boolean;
  lastReport: TextContext | null;

  /** While a command also has the host select text, the host's selection counts. */
  keptSelection: KeptSelection | null;
  /** The last kept selection that became the host's. */
  publishedSelection: KeptSelection | null;

  openBatch: OpenBatch;
  /** Oldest first. */
  pendingBatches: Batch[];
  awaitedReport: AwaitedReport;
  /** True if only moves within the known text await a report. */
  awaitsOnlyMoves: boolean;
  /** The last edit erased text, which can exhaust the local copy. */
  wasErasedLast: boolean;
  confirmation: Confirmation;
  lastBatchTime: number;

  continuation: Continuation | null;
  /** When the wait for `awaitedReport` times out. */
  reportDeadline: number;
  /** The `move` offset that returns the cursor if the running command aborts. */
  returnOffset: number;

  /** Learned from the first move that went too far. */
  movesByGrapheme: boolean;
  /** The host's slowest answer to a move, or null before the first. */
  maxLatencyMs: number | null;
  /** How long the first report took. It stands in for a null `maxLatencyMs`. */
  firstLatencyMs: number;
}

export const createOpenBatch = (): OpenBatch => ({
  hasEdit: false,
  exhaustsCopy: false,
  moveOffset: 0,
  isPredictable: true,
  timeoutMs: EDITING.acknowledgementTimeoutMs,
});

/** Returns a field that awaits its first report from `time` on. */
export const createField = (time: number): Field => ({
  context: UNKNOWN_CONTEXT,
  position: 0,
  isReadable: true,
  hasReportedText: false,
  lastReport: null,
  keptSelection: null,
  publishedSelection: null,
  openBatch: createOpenBatch(),
  pendingBatches: [],
  awaitedReport: "any",
  awaitsOnlyMoves: false,
  wasErasedLast: false,
  confirmation: "host",
  lastBatchTime: time,
  continuation: null,
  reportDeadline: time + EDITING.acknowledgementTimeoutMs,
  returnOffset: 0,
  movesByGrapheme: false,
  maxLatencyMs: null,
  firstLatencyMs: 0,
});

/** Returns how long the host must be silent to show that no answer is coming. */
export const getSilenceTimeoutMs = (field: Field): number =>
  clamp(
    (field.maxLatencyMs ?? field.firstLatencyMs) * EDITING.silenceLatencyFactor,
    EDITING.minSilenceTimeoutMs,
    EDITING.acknowledgementTimeoutMs,
  );

export const hasSelection = (field: Field): boolean =>
  field.context.selected !== "" || field.keptSelection !== null;

export const getSelectionStart = ({
  keptSelection,
  position,
}: Field): number =>
  keptSelection === null || keptSelection.isAfterCursor
    ? position
    : position - keptSelection.text.length;

/** It is also true in an empty field, which looks the same. */
export const isTextHidden = (field: Field): boolean =>
  !field.isReadable || !field.hasReportedText;

/** Returns whether the text itself, and not only the cursor, awaits a report. */
export const hasUnconfirmedText = (field: Field): boolean =>
  field.isReadable &&
  (field.openBatch.hasEdit ||
    (field.awaitedReport !== "none" && !field.awaitsOnlyMoves));

export const expectsReport = (field: Field): boolean =>
  field.isReadable &&
  (field.openBatch.hasEdit ||
    field.openBatch.moveOffset !== 0 ||
    field.awaitedReport !== "none");
