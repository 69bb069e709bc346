import type { EditCommand } from "@/schema/editCommands";

import type { Editor } from "../field/editor";
import {
  createCharacterScanner,
  createLineScanner,
  createWordScanner,
} from "../field/scanners";
import type { PreviousEdit } from "./action";
import { deleteBackward, deleteForward, deleteSpan } from "./deletion";
import { moveBySpan, moveDown, moveToLineEdge, moveUp } from "./movement";

export const runTextCommand = (
  editor: Editor,
  previous: PreviousEdit,
  { operation, unit, direction }: Extract<EditCommand, { type: "text" }>,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const isBackward = direction === "backward";
  const side = isBackward ? "left" : "right";
  switch (unit) {
    case "character":
      if (operation === "move")
        return moveBySpan(editor, createCharacterScanner(graphemes, side));
      return isBackward
        ? deleteBackward(editor, previous)
        : deleteForward(editor);
    case "word":
      if (operation === "move")
        return moveBySpan(editor, createWordScanner(graphemes, side));
      return deleteSpan(editor, createWordScanner(graphemes, side));
    case "lineEdge":
      if (operation === "move") return moveToLineEdge(editor, side);
      return deleteSpan(editor, createLineScanner(side));
    case "line":
      return isBackward
        ? moveUp(editor, previous.goalColumn)
        : moveDown(editor, previous.goalColumn);
  }
};
