import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import { isLineBreak } from "@/records/characters";

import { type KeyboardState, resetEditing } from "../state";
import { matchesContext, mergeContexts, UNKNOWN_CONTEXT } from "./context";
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
 * Moves one character per entry of `offsets` through unknown text, then passes
 * on the grapheme before the cursor. Without a report, the command is abandoned.
 */
const moveWithoutContext = (
  state: KeyboardState,
  offsets: number[],
  onComplete: (grapheme: string) => void,
): void => {
  const { field } = state;
  for (const offset of offsets) {
    state.effects.push({ type: "move", offset });
    field.context = UNKNOWN_CONTEXT;
    field.isDirty = true;
  }
  runAfterReport(field, () => {
    if (!field.isReadable) resetEditing(state);
    else onComplete(state.dependencies.graphemes.getLast(field.context.before));
  });
};

/**
 * Crosses the line break after the cursor, if there is one. iOS reports the end
 * of a line and the end of the text alike, so the cursor steps right unverified.
 * Consecutive empty lines look alike too, so the cursor then goes back by the
 * line breaks that preceded it: it follows a line break only if the step worked.
 */
const probeLineBreak = (state: KeyboardState, onComplete: Completion): void => {
  const { field } = state;
  const { graphemes } = state.dependencies;
  const scanner = createRunScanner(graphemes, "left", isLineBreak);
  moveAcross(state, scanner, (lineBreaks) => {
    moveCursor(state, lineBreaks.length);
    const known = field.context;
    const backward = graphemes.split(lineBreaks).map(() => -1);
    const forward = backward.map(() => 1);
    moveWithoutContext(state, [1, ...backward], (firstLineBreak) =>
      moveWithoutContext(state, forward, (lastLineBreak) => {
        const reachesEnd = !isLineBreak(firstLineBreak);
        const crossed = reachesEnd ? "" : lastLineBreak;
        const expected = {
          ...known,
          before: known.before + crossed,
          reachesEnd,
        };
        if (!matchesContext(expected, field.context))
          return resetEditing(state);
        field.context = mergeContexts(expected, field.context);
        field.position += crossed.length;
        onComplete(crossed);
      }),
    );
  });
};

/**
 * Applies `cross` to the known text that `scanner` accepts, then suspends until
 * the host reports more, until the scanner completes or the text ends.
 */
const traverseText = (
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
      traverseText(state, scanner, cross, onComplete, crossed),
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
    else traverseText(state, scanner, cross, onComplete, crossed + lineBreak);
  });
};

/** There must be no selection. */
export const moveAcross = (
  state: KeyboardState,
  scanner: Scanner,
  onComplete: Completion = () => {},
): void => {
  const sign = scanner.direction === "left" ? -1 : 1;
  traverseText(
    state,
    scanner,
    (span) => moveCursor(state, sign * span.length),
    onComplete,
  );
};

/** `scanner` must scan left, and there must be no selection. */
export const eraseAcross = (state: KeyboardState, scanner: Scanner): void =>
  traverseText(
    state,
    scanner,
    (span) => eraseText(state, span),
    () => {},
  );
