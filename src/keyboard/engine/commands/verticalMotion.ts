import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLineBreak } from "@/records/characters";
import type { TextDirection } from "@/schema/editCommands";

import type { Editor } from "../field/editor";
import { moveToAdjacentRow, needsRowMove } from "../field/rows";
import {
  countGraphemes,
  createCharacterScanner,
  createLineScanner,
  createRunScanner,
  getLastLine,
} from "../field/scanners";
import {
  type Completion,
  moveAcross,
  moveToPosition,
} from "../field/traversal";
import type { PreviousEdit } from "./action";

const isInsideLine = (grapheme: string): boolean => !isLineBreak(grapheme);

/**
 * Moves forward by `columnCount`, or to the end of a shorter line. `crossed` is the
 * text that the cursor has crossed in `direction` so far.
 */
const advanceColumns = (
  editor: Editor,
  direction: TextDirection,
  crossed: string,
  columnCount: number,
  onComplete: Completion,
): void => {
  const { graphemes } = editor.environment.dependencies;
  moveAcross(
    editor,
    createRunScanner(graphemes, "forward", isInsideLine, columnCount),
    (columns) =>
      onComplete(
        direction === "backward"
          ? crossed.slice(columns.length)
          : crossed + columns,
      ),
  );
};

/** The cursor stays if there is no such line. */
const moveToAdjacentLine = (
  editor: Editor,
  direction: TextDirection,
  next: PreviousEdit,
  onComplete: Completion,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const origin = editor.field.position;
  const lineBreakScanner = createCharacterScanner(graphemes, direction);
  moveAcross(editor, createLineScanner("backward"), (head) => {
    const column = next.goalColumn ?? countGraphemes(graphemes, head);
    next.goalColumn = column;
    moveAcross(editor, createLineScanner(direction), (line) =>
      moveAcross(editor, lineBreakScanner, (lineBreak) => {
        if (lineBreak === "")
          return moveToPosition(editor, origin, () => onComplete(""));
        moveAcross(editor, createLineScanner("backward"), (lineAbove) => {
          const crossed =
            direction === "backward"
              ? lineAbove + lineBreak + head
              : line.slice(head.length) + lineBreak;
          advanceColumns(editor, direction, crossed, column, onComplete);
        });
      }),
    );
  });
};

/**
 * Moves by one wrapped row where the editor can, and otherwise by one line. The
 * host must have no selection.
 */
export const moveVertically = (
  editor: Editor,
  direction: TextDirection,
  goalColumn: number | null,
  next: PreviousEdit,
  onComplete: Completion,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const isBackward = direction === "backward";
  next.goalColumn = goalColumn;
  if (!needsRowMove(editor, isBackward))
    return moveToAdjacentLine(editor, direction, next, onComplete);

  const head = getLastLine(editor.field.context.before);
  const column = countGraphemes(graphemes, head);
  moveToAdjacentRow(editor, isBackward, (crossed) => {
    if (crossed === "")
      return moveToAdjacentLine(editor, direction, next, onComplete);
    // Only in a line's first row is the column within the row known.
    if (column <= EDITING.minRowUnits) next.goalColumn ??= column;
    const missingColumns = Math.max(0, (goalColumn ?? 0) - column);
    advanceColumns(editor, direction, crossed, missingColumns, onComplete);
  });
};
