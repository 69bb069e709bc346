import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLineBreak } from "@/records/characters";

import { type Editor, resetEditing } from "./editor";
import { matchesContext, mergeContexts, UNKNOWN_CONTEXT } from "./context";
import { eraseText, moveCursor } from "./edits";
import { expectsReport, runAfterReport } from "./field";
import { createRunScanner, type Direction, type Scanner } from "./scanners";

/** Receives the text that the cursor crossed, in reading order. */
type Completion = (crossed: string) => void;

const reachesEdge = (editor: Editor, direction: Direction): boolean =>
  direction === "left"
    ? editor.field.context.reachesStart
    : editor.field.context.reachesEnd;

/** Returns the known text on one side, less a grapheme that may be cut off. */
const getScannableText = (editor: Editor, direction: Direction): string => {
  const { graphemes } = editor.environment.dependencies;
  const { before, after } = editor.field.context;
  const text = direction === "left" ? before : after;
  if (reachesEdge(editor, direction) || text.length < EDITING.minWindowUnits) {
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
  editor: Editor,
  offsets: number[],
  onComplete: (grapheme: string) => void,
): void => {
  const { field } = editor;
  for (const offset of offsets) {
    editor.output.effects.push({ type: "move", offset });
    field.context = UNKNOWN_CONTEXT;
    field.isDirty = true;
  }
  runAfterReport(field, () => {
    if (!field.isReadable) resetEditing(editor);
    else
      onComplete(
        editor.environment.dependencies.graphemes.getLast(field.context.before),
      );
  });
};

/**
 * Crosses the line break after the cursor, if there is one. iOS reports the end
 * of a line and the end of the text alike, so the cursor steps right unverified.
 * Consecutive empty lines look alike too, so the cursor then goes back by the
 * line breaks that preceded it: it follows a line break only if the step worked.
 */
const probeLineBreak = (editor: Editor, onComplete: Completion): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  const scanner = createRunScanner(graphemes, "left", isLineBreak);
  moveAcross(editor, scanner, (lineBreaks) => {
    moveCursor(editor, lineBreaks.length);
    const known = field.context;
    const backward = graphemes.split(lineBreaks).map(() => -1);
    const forward = backward.map(() => 1);
    moveWithoutContext(editor, [1, ...backward], (firstLineBreak) =>
      moveWithoutContext(editor, forward, (lastLineBreak) => {
        const reachesEnd = !isLineBreak(firstLineBreak);
        const crossed = reachesEnd ? "" : lastLineBreak;
        const expected = {
          ...known,
          before: known.before + crossed,
          reachesEnd,
        };
        if (!matchesContext(expected, field.context))
          return resetEditing(editor);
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
  editor: Editor,
  scanner: Scanner,
  cross: (span: string) => void,
  onComplete: Completion,
  crossedSoFar = "",
): void => {
  const { field } = editor;
  const isLeft = scanner.direction === "left";
  const text = getScannableText(editor, scanner.direction);
  const { length, isComplete } = scanner.scan(text);
  const span = isLeft
    ? text.slice(text.length - length)
    : text.slice(0, length);
  const crossed = isLeft ? span + crossedSoFar : crossedSoFar + span;
  cross(span);

  if (
    isComplete ||
    reachesEdge(editor, scanner.direction) ||
    !field.isReadable
  ) {
    onComplete(crossed);
    return;
  }
  if (expectsReport(field)) {
    runAfterReport(field, () =>
      traverseText(editor, scanner, cross, onComplete, crossed),
    );
    return;
  }
  const lineBreakScan = scanner.scan("\n");
  if (isLeft || lineBreakScan.length === 0) {
    onComplete(crossed);
    return;
  }
  probeLineBreak(editor, (lineBreak) => {
    if (lineBreak === "" || lineBreakScan.isComplete)
      onComplete(crossed + lineBreak);
    else traverseText(editor, scanner, cross, onComplete, crossed + lineBreak);
  });
};

/** There must be no selection. */
export const moveAcross = (
  editor: Editor,
  scanner: Scanner,
  onComplete: Completion = () => {},
): void => {
  const sign = scanner.direction === "left" ? -1 : 1;
  traverseText(
    editor,
    scanner,
    (span) => moveCursor(editor, sign * span.length),
    onComplete,
  );
};

/** `scanner` must scan left, and there must be no selection. */
export const eraseAcross = (editor: Editor, scanner: Scanner): void =>
  traverseText(
    editor,
    scanner,
    (span) => eraseText(editor, span),
    () => {},
  );
