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
import type { KeyboardState } from "../state";

/** Collapses the selection if there is one, or else crosses `scanner`'s span. */
export const moveBySpan = (state: KeyboardState, scanner: Scanner): void => {
  if (!collapseSelection(state, scanner.direction === "right"))
    moveAcross(state, scanner);
};

export const moveToLineEdge = (
  state: KeyboardState,
  direction: Direction,
  onComplete?: (crossed: string) => void,
): void => {
  collapseSelection(state, direction === "right");
  moveAcross(state, createLineScanner(direction), onComplete);
};

/** The cursor must be at a line start. It stops early in a shorter line. */
const moveToColumn = (state: KeyboardState, column: number): void => {
  const { graphemes } = state.dependencies;
  const isInsideLine = (grapheme: string): boolean => !isLineBreak(grapheme);
  moveAcross(state, createRunScanner(graphemes, "right", isInsideLine, column));
};

/** Moves to the line start and stores the goal column unless one is given. */
const measureColumn = (
  state: KeyboardState,
  goalColumn: number | null,
  onComplete: (column: number) => void,
): void =>
  moveToLineEdge(state, "left", (crossed) => {
    const column =
      goalColumn ??
      takeGraphemes(state.dependencies.graphemes, crossed, crossed.length)
        .length;
    state.memory.goalColumn = column;
    onComplete(column);
  });

/** Crosses the adjacent line break, or returns to `origin` if there is none. */
const crossLineBreak = (
  state: KeyboardState,
  direction: Direction,
  origin: number,
  onCrossed: () => void,
): void =>
  moveAcross(
    state,
    createCharacterScanner(state.dependencies.graphemes, direction),
    (lineBreak) => {
      if (lineBreak === "") moveCursor(state, origin - state.field.position);
      else onCrossed();
    },
  );

export const moveUp = (
  state: KeyboardState,
  goalColumn: number | null,
): void => {
  collapseSelection(state, false);
  const origin = state.field.position;
  measureColumn(state, goalColumn, (column) =>
    crossLineBreak(state, "left", origin, () =>
      moveToLineEdge(state, "left", () => moveToColumn(state, column)),
    ),
  );
};

export const moveDown = (
  state: KeyboardState,
  goalColumn: number | null,
): void => {
  collapseSelection(state, true);
  const origin = state.field.position;
  measureColumn(state, goalColumn, (column) =>
    moveToLineEdge(state, "right", () =>
      crossLineBreak(state, "right", origin, () => moveToColumn(state, column)),
    ),
  );
};
