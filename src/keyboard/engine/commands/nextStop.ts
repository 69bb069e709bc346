import type { EditCommand } from "@/schema/editCommands";

import { collapseSelection } from "../field/collapse";
import type { Editor } from "../field/editor";
import { hasSelection } from "../field/field";
import { requireReadableText } from "../field/selection";
import { moveToPosition } from "../field/traversal";

const replacesPlaceholder = (command: EditCommand): boolean => {
  switch (command.type) {
    case "type":
    case "insertText":
    case "insertMacro":
      return true;
    case "text":
      return (
        command.operation === "delete" &&
        command.unit === "character" &&
        command.direction === "backward"
      );
    default:
      return false;
  }
};

/** Returns the placeholder before the cursor if `command` replaces it, or "". */
export const findPlaceholder = (
  { field, stops }: Editor,
  command: EditCommand,
): string => {
  if (!replacesPlaceholder(command) || hasSelection(field)) return "";
  return (
    stops.find(({ position }) => position === field.position)?.placeholder ?? ""
  );
};

/** From beyond the last stop, the cursor returns to the first. */
export const moveToNextStop = (editor: Editor): void => {
  if (!requireReadableText(editor)) {
    editor.stops = [];
    return;
  }
  collapseSelection(editor, true, () => {
    const { field, stops } = editor;
    if (stops.length === 0) return;
    const index = Math.max(
      0,
      stops.findIndex(({ position }) => position > field.position),
    );
    const { position, placeholder } = stops[index];
    // A stop with a placeholder stays until an edit replaces that.
    editor.stops = stops.slice(placeholder === "" ? index + 1 : index);
    moveToPosition(editor, position);
  });
};
