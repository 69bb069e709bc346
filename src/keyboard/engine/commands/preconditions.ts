import type { EditCommand } from "@/schema/editCommands";

import type { Editor } from "../field/editor";
import { expectsReport, type Field, hasUnconfirmedText } from "../field/field";
import type { EditAction, Precondition } from "./action";
import type { CommandQueue } from "./queueState";
import { getStructurePrecondition } from "./structureCommands";
import { findFalseExpansion, findRewrite } from "./typing";

/** Returns whether `command` replaces a selection with text of its own. */
export const insertsText = (editor: Editor, { type }: EditCommand): boolean =>
  type === "type" ||
  type === "insertText" ||
  type === "paste" ||
  type === "insertMacro" ||
  (type === "return" && editor.environment.host.returnAction === "newline");

export const getPrecondition = (
  { editor, macros, previousEdit, structure }: CommandQueue,
  action: EditAction,
): Precondition => {
  const { command } = action;
  const precondition = getStructurePrecondition(editor, structure, action);
  if (precondition !== null) return precondition;
  if (editor.field.keptSelection !== null && insertsText(editor, command))
    return "cursor";
  switch (command.type) {
    case "type":
      if (findFalseExpansion(previousEdit, action) !== null) return "host";
      return findRewrite(editor, macros, previousEdit, action) === null
        ? "nothing"
        : "localCopy";
    case "insertText":
    case "paste":
      return "text";
    case "return":
    case "sendKey":
      return "nothing";
    case "text":
      if (command.unit !== "character") return "host";
      if (command.operation === "move") return "text";
      // iOS deletes one character, whichever it is.
      return command.direction === "backward" && previousEdit.expansion === null
        ? "cursor"
        : "host";
    case "copy":
    case "toggleSelecting":
    case "cycleCase":
    case "insertMacro":
      return "cursor";
    default:
      return "host";
  }
};

export const mustWait = (field: Field, precondition: Precondition): boolean => {
  switch (precondition) {
    case "nothing":
      // A move that the previous action has just emitted keeps its own batch.
      return field.isReadable && field.openBatch.moveOffset !== 0;
    case "text":
      return hasUnconfirmedText(field);
    default:
      return expectsReport(field);
  }
};

export const needsRoundTrip = (
  field: Field,
  precondition: Precondition,
): boolean =>
  field.isReadable &&
  ((precondition === "host" && field.confirmation !== "host") ||
    (precondition === "localCopy" && field.confirmation === "none"));
