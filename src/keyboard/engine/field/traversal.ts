import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import { isLineBreak } from "@/records/characters";

import type { KeyboardState } from "../state";
import { eraseText, moveCursor } from "./edits";
import { expectsReport, runAfterReport } from "./field";
import { createRunScanner, type Direction, type Scanner } from "./scanners";

/** Receives the text that the cursor crossed, in reading order. */
type Completion = (crossed: string) => void;

const reachesEdge = (state: KeyboardState, direction: Direction): boolean =>
  direction === "left"
    ? state.field.context.reachesStart
    : state.field.context.reachesEnd;

/** Returns the known text on one side, less a grapheme that may be cut off. */
const getScannableText = (
  state: KeyboardState,
  direction: Direction,
): string => {
  const { graphemes } = state.dependencies;
  const { before, after } = state.field.context;
  const text = direction === "left" ? before : after;
  if (
    reachesEdge(state, direction) ||
    text.length < BLUEPRINT.editing.minWindowUnits
  ) {
    return text;
  }
  const trimmed =
    direction === "left"
      ? text.slice(graphemes.getFirst(text).length)
      : text.slice(0, text.length - graphemes.getLast(text).length);
  return trimmed === "" ? text : trimmed;
};

/**
 * Crosses the line break after the cursor, if there is one. iOS reports the end
 * of a line and the end of the text alike, so the cursor steps right blindly.
 * Consecutive empty lines look alike too, so the cursor then goes back by the
 * line breaks that preceded it: it follows a line break only if the step worked.
 */
const probeLineBreak = (state: KeyboardState, onComplete: Completion): void => {
  const { field } = state;
  const scanner = createRunScanner(
    state.dependencies.graphemes,
    "left",
    isLineBreak,
  );
  moveAcross(state, scanner, (lineBreaks) =>
    runAfterReport(field, () => {
      const origin = field.position;
      for (const offset of [lineBreaks.length, 1, -lineBreaks.length]) {
        if (offset !== 0) state.effects.push({ type: "move", offset });
      }
      field.isDirty = true;
      field.isProbing = true;
      runAfterReport(field, () => {
        const { before } = field.context;
        const crossed = before.slice(before.length - (field.position - origin));
        moveCursor(state, lineBreaks.length);
        onComplete(crossed);
      });
    }),
  );
};

/**
 * Applies `cross` to the known text that `scanner` accepts, then suspends until
 * the host reports more, until the scanner completes or the text ends.
 */
const traverse = (
  state: KeyboardState,
  scanner: Scanner,
  cross: (span: string) => void,
  onComplete: Completion,
  crossedSoFar = "",
): void => {
  const { field } = state;
  const isLeft = scanner.direction === "left";
  const text = getScannableText(state, scanner.direction);
  const { length, isComplete } = scanner.scan(text);
  const span = isLeft
    ? text.slice(text.length - length)
    : text.slice(0, length);
  const crossed = isLeft ? span + crossedSoFar : crossedSoFar + span;
  cross(span);

  if (
    isComplete ||
    reachesEdge(state, scanner.direction) ||
    !field.isReadable
  ) {
    onComplete(crossed);
    return;
  }
  if (expectsReport(field)) {
    runAfterReport(field, () =>
      traverse(state, scanner, cross, onComplete, crossed),
    );
    return;
  }
  const lineBreakScan = scanner.scan("\n");
  if (isLeft || lineBreakScan.length === 0) {
    onComplete(crossed);
    return;
  }
  probeLineBreak(state, (lineBreak) => {
    if (lineBreak === "" || lineBreakScan.isComplete)
      onComplete(crossed + lineBreak);
    else traverse(state, scanner, cross, onComplete, crossed + lineBreak);
  });
};

/** There must be no selection. */
export const moveAcross = (
  state: KeyboardState,
  scanner: Scanner,
  onComplete: Completion = () => {},
): void => {
  const sign = scanner.direction === "left" ? -1 : 1;
  traverse(
    state,
    scanner,
    (span) => moveCursor(state, sign * span.length),
    onComplete,
  );
};

/** `scanner` must scan left, and there must be no selection. */
export const eraseAcross = (state: KeyboardState, scanner: Scanner): void =>
  traverse(
    state,
    scanner,
    (span) => eraseText(state, span),
    () => {},
  );
