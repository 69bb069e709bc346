import { isLineBreak } from "@/records/characters";
import { takeGraphemes } from "@/records/graphemeCount";
import type { TextDirection } from "@/schema/editCommands";

import type { Editor } from "../field/editor";
import {
  createCharacterScanner,
  createLineScanner,
  createRunScanner,
} from "../field/scanners";
import { moveAcross, moveToPosition } from "../field/traversal";
import type { PreviousEdit } from "./action";

const isInsideLine = (grapheme: string): boolean => !isLineBreak(grapheme);

/** Moves to `column` of the cursor's line, or to the end of a shorter line. */
const moveToColumn = (editor: Editor, column: number): void => {
  const { graphemes } = editor.environment.dependencies;
  moveAcross(editor, createLineScanner("backward"), () =>
    moveAcross(
      editor,
      createRunScanner(graphemes, "forward", isInsideLine, column),
    ),
  );
};

/** The cursor stays if there is no such line. There must be no selection. */
export const moveToAdjacentLine = (
  editor: Editor,
  direction: TextDirection,
  goalColumn: number | null,
  next: PreviousEdit,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const origin = editor.field.position;
  const lineBreakScanner = createCharacterScanner(graphemes, direction);
  moveAcross(editor, createLineScanner("backward"), (head) => {
    const column =
      goalColumn ?? takeGraphemes(graphemes, head, head.length).length;
    next.goalColumn = column;
    moveAcross(editor, createLineScanner(direction), () =>
      moveAcross(editor, lineBreakScanner, (lineBreak) => {
        if (lineBreak === "") moveToPosition(editor, origin);
        else moveToColumn(editor, column);
      }),
    );
  });
};
