import { isLineBreak, takeGraphemes } from "@/records/characters";

import { collapseSelection, moveCursor } from "../field/edits";
import {
  createCharacterScanner,
  createLineScanner,
  createRunScanner,
  type Direction,
  type Scanner,
} from "../field/scanners";
import { moveAcross } from "../field/traversal";
import type { Editor } from "../field/editor";

/** Collapses the selection if there is one, or else crosses `scanner`'s span. */
export const moveBySpan = (editor: Editor, scanner: Scanner): void => {
  if (!collapseSelection(editor, scanner.direction === "right"))
    moveAcross(editor, scanner);
};

export const moveToLineEdge = (
  editor: Editor,
  direction: Direction,
  onComplete?: (crossed: string) => void,
): void => {
  collapseSelection(editor, direction === "right");
  moveAcross(editor, createLineScanner(direction), onComplete);
};

/** The cursor must be at a line start. It stops early in a shorter line. */
const moveToColumn = (editor: Editor, column: number): void => {
  const { graphemes } = editor.environment.dependencies;
  const isInsideLine = (grapheme: string): boolean => !isLineBreak(grapheme);
  moveAcross(
    editor,
    createRunScanner(graphemes, "right", isInsideLine, column),
  );
};

/** Moves to the line start and stores the goal column unless one is given. */
const measureColumn = (
  editor: Editor,
  goalColumn: number | null,
  onComplete: (column: number) => void,
): void =>
  moveToLineEdge(editor, "left", (crossed) => {
    const column =
      goalColumn ??
      takeGraphemes(
        editor.environment.dependencies.graphemes,
        crossed,
        crossed.length,
      ).length;
    editor.previousEdit.goalColumn = column;
    onComplete(column);
  });

/** Crosses the adjacent line break, or returns to `origin` if there is none. */
const crossLineBreak = (
  editor: Editor,
  direction: Direction,
  origin: number,
  onCrossed: () => void,
): void =>
  moveAcross(
    editor,
    createCharacterScanner(
      editor.environment.dependencies.graphemes,
      direction,
    ),
    (lineBreak) => {
      if (lineBreak === "") moveCursor(editor, origin - editor.field.position);
      else onCrossed();
    },
  );

export const moveUp = (editor: Editor, goalColumn: number | null): void => {
  collapseSelection(editor, false);
  const origin = editor.field.position;
  measureColumn(editor, goalColumn, (column) =>
    crossLineBreak(editor, "left", origin, () =>
      moveToLineEdge(editor, "left", () => moveToColumn(editor, column)),
    ),
  );
};

export const moveDown = (editor: Editor, goalColumn: number | null): void => {
  collapseSelection(editor, true);
  const origin = editor.field.position;
  measureColumn(editor, goalColumn, (column) =>
    moveToLineEdge(editor, "right", () =>
      crossLineBreak(editor, "right", origin, () =>
        moveToColumn(editor, column),
      ),
    ),
  );
};
