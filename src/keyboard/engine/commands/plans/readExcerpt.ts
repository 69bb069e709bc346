import { collapseSelection } from "../../field/collapse";
import type { Editor } from "../../field/editor";
import {
  createCharacterScanner,
  createLineScanner,
} from "../../field/scanners";
import {
  requireCompleteSelection,
  requireReadableText,
} from "../../field/selection";
import {
  type Completion,
  moveAcross,
  moveToPosition,
} from "../../field/traversal";
import { checkLineCount } from "../lines";
import { type Line, type TextRange } from "../markdownSyntax";
import { createExcerpt, type Excerpt, parseLines } from "./excerpt";

/** The lines that a command needs besides those of the selection. */
export interface Scope {
  /** `earlierLines` are those read so far before `firstLine`, nearest first. */
  readonly needsLineBefore: (firstLine: Line, earlierLines: Line[]) => boolean;
  /** With `lineBreak`, the next line is read only if the line ending is unknown. */
  readonly after: "nothing" | "lineBreak" | "line";
}

/** From a line's edge, crosses the line break and the line beyond it. */
const crossAdjacentLine = (
  editor: Editor,
  isBackward: boolean,
  onComplete: Completion,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const direction = isBackward ? "backward" : "forward";
  moveAcross(
    editor,
    createCharacterScanner(graphemes, direction),
    (lineBreak) => {
      if (lineBreak === "") return onComplete("");
      moveAcross(editor, createLineScanner(direction), (line) =>
        onComplete(isBackward ? line + lineBreak : lineBreak + line),
      );
    },
  );
};

/** The cursor is at the start of `firstLine`, and ends before the text that it read. */
const readLinesBefore = (
  editor: Editor,
  scope: Scope,
  firstLine: Line,
  onComplete: Completion,
): void => {
  const earlierLines: Line[] = [];
  const readLine = (text: string): void => {
    if (!scope.needsLineBefore(firstLine, earlierLines))
      return onComplete(text);
    crossAdjacentLine(editor, true, (crossed) => {
      if (crossed === "") return onComplete(text);
      earlierLines.push(parseLines(crossed)[0]);
      readLine(crossed + text);
    });
  };
  readLine("");
};

/** Reads the whole lines from position `start` to the cursor, and ends before them. */
const readWholeLines = (
  editor: Editor,
  start: number,
  onComplete: Completion,
): void =>
  moveAcross(editor, createLineScanner("forward"), () =>
    moveToPosition(editor, start, (tail) =>
      moveAcross(editor, createLineScanner("backward"), (head) =>
        onComplete(head + tail),
      ),
    ),
  );

/** `origin` is the value of `Field.position` at the start of the excerpt. */
type ExcerptCompletion = (excerpt: Excerpt, origin: number) => void;

/** `range` holds values of `Field.position`, and ends at or before the cursor. */
const readAroundRange = (
  editor: Editor,
  range: TextRange,
  scope: Scope,
  onComplete: ExcerptCompletion,
): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  const cursor = field.position;
  readWholeLines(editor, range.start, (text) => {
    const lines = parseLines(text);
    const textEnd = field.position + text.length;
    const precedingBreak = graphemes.getLast(field.context.before);
    // On iOS, a step past the end of an empty field would only wait for a timeout.
    const lacksLineBreak =
      precedingBreak === "" && lines.length === 1 && field.hasReportedText;

    readLinesBefore(editor, scope, lines[0], (before) => {
      const origin = field.position;
      const selection = {
        start: range.start - origin,
        end: range.end - origin,
      };
      const finishReading: Completion = (after) =>
        onComplete(
          createExcerpt(
            before + text + after,
            selection,
            cursor - origin,
            precedingBreak,
          ),
          origin,
        );
      if (
        scope.after === "line" ||
        (scope.after === "lineBreak" && lacksLineBreak)
      )
        moveToPosition(editor, textEnd, () =>
          crossAdjacentLine(editor, false, finishReading),
        );
      else finishReading("");
    });
  });
};

/**
 * Reads the lines of the selection, or else of `span`, or else of the cursor. It
 * ends the selection and leaves the cursor anywhere in the excerpt.
 */
export const readExcerpt = (
  editor: Editor,
  span: TextRange | null,
  scope: Scope,
  onComplete: ExcerptCompletion,
): void => {
  if (!requireReadableText(editor)) return;
  const selected = requireCompleteSelection(editor);
  if (selected === null || !checkLineCount(editor.output, selected)) return;
  collapseSelection(editor, true, () => {
    const end = editor.field.position;
    const range = span ?? { start: end - selected.length, end };
    readAroundRange(editor, range, scope, onComplete);
  });
};
