import { collapseSelection } from "./collapse";
import type { Editor } from "./editor";
import {
  beginUndoStep,
  eraseSelection,
  eraseText,
  findLastDigitGroup,
  keepRecoverableText,
} from "./edits";
import { hasSelection } from "./field";

/**
 * Confirms the text of a kept selection and puts the cursor at its end. In
 * `onReady`, an insertion or `eraseSelection` replaces either kind of selection.
 */
export const prepareOverwrite = (editor: Editor, onReady: () => void): void => {
  const { field } = editor;
  const kept = field.keptSelection;
  if (kept === null) return onReady();
  collapseSelection(editor, true, () => {
    field.keptSelection = { ...kept, isAfterCursor: false };
    onReady();
  });
};

export const removeSelection = (
  editor: Editor,
  onComplete: () => void = () => {},
): void => {
  const kept = editor.field.keptSelection;
  if (kept === null) {
    if (hasSelection(editor.field)) eraseSelection(editor);
    return onComplete();
  }
  collapseSelection(editor, true, () => {
    keepRecoverableText(editor, kept.text);
    eraseText(editor, kept.text, onComplete);
  });
};

/**
 * Runs `insert`, a command that replaces the selection, as one undo step. Unless it
 * `alwaysInserts`, the insertion itself erases a kept selection, if one batch can.
 */
export const overwriteSelection = (
  editor: Editor,
  alwaysInserts: boolean,
  insert: () => void,
): void =>
  prepareOverwrite(editor, () => {
    const kept = editor.field.keptSelection;
    if (kept === null) return insert();
    if (!alwaysInserts && findLastDigitGroup(editor, kept.text) === 0)
      return insert();
    beginUndoStep(editor);
    removeSelection(editor, () => {
      editor.history.isStepLocked = true;
      insert();
      editor.history.isStepLocked = false;
    });
  });
