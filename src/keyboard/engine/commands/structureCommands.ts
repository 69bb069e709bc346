import type { Editor } from "../field/editor";
import { hasSelection } from "../field/field";
import type { EditAction, Precondition, PreviousEdit } from "./action";
import { continueLine } from "./continueLine";
import {
  addHeading,
  addIndent,
  addListMarker,
  addTab,
  editLinePrefixes,
  removeIndent,
} from "./linePrefixes";
import {
  insertCodeBlock,
  insertLink,
  insertRule,
  wrapSelection,
} from "./markdown";
import type { StructureState } from "./structureState";
import { typeCharacter } from "./typing";

/** Returns null to leave the precondition of `action` to the queue. */
export const getStructurePrecondition = (
  editor: Editor,
  state: StructureState,
  action: EditAction,
): Precondition | null =>
  action.command.type === "tab" && !hasSelection(editor.field)
    ? "nothing"
    : null;

/** Runs before every action, once its precondition holds. SKELETON */
export const prepareAction = (
  editor: Editor,
  state: StructureState,
  action: EditAction,
): void => {};

/** Runs the Markdown, line and Tab commands. */
export const runStructureCommand = (
  editor: Editor,
  state: StructureState,
  previous: PreviousEdit,
  next: PreviousEdit,
  { command, text }: EditAction,
): void => {
  switch (command.type) {
    case "continueLine":
      return continueLine(editor);
    case "tab":
      if (hasSelection(editor.field)) return editLinePrefixes(editor, addTab);
      return typeCharacter(editor, previous, next, "\t", null);
    case "wrap":
      return wrapSelection(editor, text);
    case "codeBlock":
      next.isInCodeBlock = !hasSelection(editor.field);
      return insertCodeBlock(editor);
    case "link":
      return insertLink(editor);
    case "rule":
      return insertRule(editor);
    case "heading":
      return editLinePrefixes(editor, addHeading);
    case "list":
      return editLinePrefixes(editor, addListMarker);
    case "indent":
      return editLinePrefixes(editor, addIndent);
    case "outdent":
      return editLinePrefixes(editor, removeIndent);
  }
};
