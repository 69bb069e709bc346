import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLineBreak } from "@/records/characters";
import type { TextDirection } from "@/schema/editCommands";
import type { Graphemes } from "@/services/graphemes";

import {
  abortCommand,
  discardContext,
  emitMove,
  runAfterReport,
} from "./batches";
import { matchesContext, mergeContexts, type TextContext } from "./context";
import {
  moveCursor,
  runAfterHostConfirmation,
  runAfterRoundTrip,
} from "./cursor";
import type { Editor } from "./editor";
import { deleteText } from "./edits";
import { expectsReport, getSilenceTimeoutMs } from "./field";
import { createRunScanner, type Scanner } from "./scanners";

/** Receives the text that the cursor crossed, in reading order. */
export type Completion = (crossed: string) => void;

const reachesEdge = (
  context: TextContext,
  direction: TextDirection,
): boolean =>
  direction === "backward" ? context.reachesStart : context.reachesEnd;

/** Returns the known text on one side, less a grapheme that may be cut off. */
const getScannableText = (
  graphemes: Graphemes,
  context: TextContext,
  direction: TextDirection,
): string => {
  const text = direction === "backward" ? context.before : context.after;
  if (reachesEdge(context, direction) || text.length < EDITING.minWindowUnits)
    return text;
  const trimmed =
    direction === "backward"
      ? text.slice(graphemes.getFirst(text).length)
      : text.slice(0, text.length - graphemes.getLast(text).length);
  return trimmed === "" ? text : trimmed;
};

const getLastGrapheme = ({ environment, field }: Editor): string =>
  environment.dependencies.graphemes.getLast(field.context.before);

/** Moves by `step` through unknown text, `count` times, awaiting each answer. */
const stepWithoutContext = (
  editor: Editor,
  step: number,
  count: number,
  onComplete: () => void,
): void => {
  if (count === 0) return onComplete();
  emitMove(editor, step);
  discardContext(editor.field);
  editor.field.continuation = (outcome) => {
    if (outcome === "timeout") abortCommand(editor, outcome);
    else stepWithoutContext(editor, step, count - 1, onComplete);
  };
};

/**
 * Steps forward from the end of a line, and passes on the line break that the
 * cursor crossed, or "" at the end of the text. There the host may stay silent,
 * or answer with unchanged text, which on an empty line looks like the next one.
 * So the cursor then goes back by `lineBreakCount`, the line breaks that preceded
 * it: it follows a line break only if the step worked.
 */
const stepOverLineBreak = (
  editor: Editor,
  lineBreakCount: number,
  onComplete: Completion,
): void => {
  const { field } = editor;
  const { context: known, returnOffset } = field;
  const finishStep = (lineBreak: string): void => {
    const reachesEnd = lineBreak === "";
    const expected = { ...known, before: known.before + lineBreak, reachesEnd };
    if (reachesEnd) field.returnOffset = returnOffset;
    if (!matchesContext(expected, field.context))
      return abortCommand(editor, "mismatch");
    field.context = mergeContexts(expected, field.context);
    field.position += lineBreak.length;
    // The step of one unit has crossed both units of a CRLF.
    if (lineBreak.length === 2 && !field.movesByGrapheme)
      field.returnOffset -= 1;
    onComplete(lineBreak);
  };

  emitMove(editor, 1);
  discardContext(field);
  field.openBatch.timeoutMs = getSilenceTimeoutMs(field);
  field.continuation = (outcome) => {
    if (outcome === "timeout") {
      field.context = known;
      return finishStep("");
    }
    const count = field.context.after === "" ? lineBreakCount : 0;
    stepWithoutContext(editor, -1, count, () => {
      const hasMoved = isLineBreak(getLastGrapheme(editor));
      stepWithoutContext(editor, 1, count, () =>
        finishStep(hasMoved ? getLastGrapheme(editor) : ""),
      );
    });
  };
};

/** iOS reports the end of a line and the end of the text alike. */
const probeLineBreak = (editor: Editor, onComplete: Completion): void => {
  const { graphemes } = editor.environment.dependencies;
  const scanner = createRunScanner(graphemes, "backward", isLineBreak);
  moveAcross(editor, scanner, (lineBreaks) =>
    moveCursor(editor, lineBreaks.length, () =>
      runAfterReport(editor, () => {
        const { confirmation, maxLatencyMs } = editor.field;
        const count = graphemes.split(lineBreaks).length;
        const takeStep = (): void =>
          stepOverLineBreak(editor, count, onComplete);
        // The step needs the host's latency, and no other answer in transit.
        if (maxLatencyMs !== null && confirmation === "host") takeStep();
        else runAfterRoundTrip(editor, takeStep);
      }),
    ),
  );
};

/**
 * Crosses the known text that `scanner` accepts, then suspends until the host
 * reports more, until the scanner completes or the text ends.
 */
const traverseText = (
  editor: Editor,
  scanner: Scanner,
  onComplete: Completion,
  crossedSoFar: string,
): void => {
  const { field } = editor;
  const { direction } = scanner;
  const { graphemes } = editor.environment.dependencies;
  const isBackward = direction === "backward";
  const text = getScannableText(graphemes, field.context, direction);
  const { length, isComplete } = scanner.scan(text);
  const offset = isBackward ? -length : length;
  const crossed = isBackward
    ? text.slice(text.length - length) + crossedSoFar
    : crossedSoFar + text.slice(0, length);

  if (isComplete || reachesEdge(field.context, direction))
    return moveCursor(editor, offset, () => onComplete(crossed));
  if (length > 0 || expectsReport(field)) {
    return moveCursor(editor, offset, () =>
      runAfterReport(editor, () =>
        traverseText(editor, scanner, onComplete, crossed),
      ),
    );
  }
  if (isBackward) return onComplete(crossed);
  const lineBreakScan = scanner.scan("\n");
  if (lineBreakScan.length === 0) return onComplete(crossed);
  probeLineBreak(editor, (lineBreak) => {
    if (lineBreak === "" || lineBreakScan.isComplete)
      onComplete(crossed + lineBreak);
    else traverseText(editor, scanner, onComplete, crossed + lineBreak);
  });
};

/** The field must be readable and have no selection. */
export const moveAcross = (
  editor: Editor,
  scanner: Scanner,
  onComplete: Completion = () => {},
): void =>
  runAfterHostConfirmation(editor, () =>
    traverseText(editor, scanner, onComplete, ""),
  );

/** Moves to a value of `Field.position`, crossing only text that a report has shown. */
export const moveToPosition = (
  editor: Editor,
  position: number,
  onComplete: Completion = () => {},
): void => {
  const { field } = editor;
  if (position === field.position) return onComplete("");
  const scanner: Scanner = {
    direction: position < field.position ? "backward" : "forward",
    scan: ({ length }) => {
      const distance = Math.abs(position - field.position);
      return {
        length: Math.min(distance, length),
        isComplete: distance <= length,
      };
    },
  };
  moveAcross(editor, scanner, onComplete);
};

/**
 * Erases what `moveAcross` crosses, in one batch, so an abort erases nothing.
 * Within the known text, the moves back and forth cancel out before they are sent.
 */
export const eraseAcross = (editor: Editor, scanner: Scanner): void =>
  moveAcross(editor, scanner, (crossed) => {
    const offset = scanner.direction === "backward" ? crossed.length : 0;
    moveCursor(editor, offset, () => deleteText(editor, crossed));
  });
