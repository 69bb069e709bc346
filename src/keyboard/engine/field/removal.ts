import { collapseSelection } from "./collapse";
import type { Editor } from "./editor";
import { eraseSelection } from "./edits";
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
): void =>
  prepareOverwrite(editor, () => {
    if (hasSelection(editor.field)) eraseSelection(editor);
    onComplete();
  });
