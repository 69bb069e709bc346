import { eraseSelection, eraseText } from "../field/edits";
import { hasSelection, runAfterReport } from "../field/field";
import { createCharacterScanner, type Scanner } from "../field/scanners";
import { eraseAcross, moveAcross } from "../field/traversal";
import { isTerminal } from "../policy";
import type { Editor } from "../field/editor";
import type { PreviousEdit } from "./action";
import { revertExpansion } from "./macros";

const eraseLastGrapheme = (editor: Editor, typedUnits: number): void => {
  const { context } = editor.field;
  const grapheme = editor.environment.dependencies.graphemes.getLast(
    context.before,
  );
  editor.previousEdit.typedUnits = Math.max(0, typedUnits - grapheme.length);
  editor.field.isDirty = true;
  if (isTerminal(editor.environment.host)) {
    // Unlike other key events, this one keeps the trigger that is being typed.
    editor.output.effects.push({
      type: "sendKey",
      key: "delete",
      ctrl: false,
      alt: false,
    });
    const end = context.before.length - grapheme.length;
    editor.field.context = { ...context, before: context.before.slice(0, end) };
  } else if (grapheme === "") {
    editor.output.effects.push({ type: "backspace" });
  } else {
    eraseText(editor, grapheme);
  }
};

export const deleteBackward = (
  editor: Editor,
  previous: PreviousEdit,
): void => {
  const { field } = editor;
  if (previous.expansion !== null) {
    revertExpansion(editor, previous.expansion);
  } else if (hasSelection(field)) {
    eraseSelection(editor);
  } else if (field.context.before === "" && !field.context.reachesStart) {
    runAfterReport(field, () => eraseLastGrapheme(editor, previous.typedUnits));
  } else {
    eraseLastGrapheme(editor, previous.typedUnits);
  }
};

export const deleteForward = (editor: Editor): void => {
  if (hasSelection(editor.field)) {
    eraseSelection(editor);
    return;
  }
  const scanner = createCharacterScanner(
    editor.environment.dependencies.graphemes,
    "right",
  );
  moveAcross(editor, scanner, (grapheme) => eraseText(editor, grapheme));
};

/** Deletes the selection if there is one, or else what `scanner` crosses. */
export const deleteSpan = (editor: Editor, scanner: Scanner): void => {
  if (hasSelection(editor.field)) eraseSelection(editor);
  else eraseAcross(editor, scanner);
};
