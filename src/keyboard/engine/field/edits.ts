import { EDITING } from "@/keyboard/config/parameters/editing";
import { alignToCodePoint } from "@/records/characters";

import { recordsHistory } from "../policy";
import type { Editor } from "./editor";
import { shiftContext, type TextContext } from "./context";
import { beginStep, recordEdit } from "./history";
import { getCompleteSelection } from "./selection";

// Each primitive emits one effect and applies it to the model and the history.

const setContext = (
  editor: Editor,
  context: TextContext,
  offset: number,
): void => {
  editor.field.context = context;
  editor.field.position += offset;
  editor.field.isDirty = true;
};

/** Replaces `removed`, which starts at the cursor, with `inserted`. */
const replaceText = (
  editor: Editor,
  removed: string | null,
  inserted: string,
): void => {
  const { context, position } = editor.field;
  if (recordsHistory(editor.environment.host)) {
    const start = Math.max(0, context.before.length - EDITING.minWindowUnits);
    const preceding = context.before.slice(
      alignToCodePoint(context.before, start),
    );
    recordEdit(editor.history, position, preceding, removed, inserted);
  }
  setContext(
    editor,
    { ...context, before: context.before + inserted, selected: "" },
    inserted.length,
  );
};

export const beginUndoStep = (editor: Editor): void => {
  const { context, position } = editor.field;
  beginStep(editor.history, position + (context.selected ?? "").length);
};

export const insertText = (editor: Editor, text: string): void => {
  if (text === "") return;
  editor.output.effects.push({ type: "insert", text });
  replaceText(editor, getCompleteSelection(editor), text);
};

export const eraseSelection = (editor: Editor): void => {
  editor.output.effects.push({ type: "eraseSelection" });
  replaceText(editor, getCompleteSelection(editor), "");
};

/** `text` may extend past the known context if the keyboard inserted it. */
export const eraseText = (editor: Editor, text: string): void => {
  if (text === "") return;
  const { context } = editor.field;
  editor.output.effects.push({ type: "erase", text });
  const end = Math.max(0, context.before.length - text.length);
  setContext(
    editor,
    { ...context, before: context.before.slice(0, end) },
    -text.length,
  );
  replaceText(editor, text, "");
};

/** `offset` is in UTF-16 units. There must be no selection. */
export const moveCursor = (editor: Editor, offset: number): void => {
  if (offset === 0) return;
  editor.output.effects.push({ type: "move", offset });
  setContext(editor, shiftContext(editor.field.context, offset), offset);
  const { openStep } = editor.history;
  if (openStep !== null) openStep.cursorAfter = editor.field.position;
};

/** Returns false if there was no selection. */
export const collapseSelection = (editor: Editor, toEnd: boolean): boolean => {
  if (editor.field.context.selected === "") return false;
  const selected = getCompleteSelection(editor);
  const context = { ...editor.field.context, selected: "" };
  editor.output.effects.push({ type: "collapseSelection", toEnd });
  if (selected !== null) {
    const atStart = { ...context, after: selected + context.after };
    const offset = toEnd ? selected.length : 0;
    setContext(editor, shiftContext(atStart, offset), offset);
  } else if (toEnd) {
    setContext(editor, { ...context, before: "", reachesStart: false }, 0);
  } else {
    setContext(editor, { ...context, after: "", reachesEnd: false }, 0);
  }
  return true;
};

/** Inserts both parts and leaves the cursor between them. */
export const insertAroundCursor = (
  editor: Editor,
  beforeCursor: string,
  afterCursor: string,
): void => {
  insertText(editor, beforeCursor + afterCursor);
  moveCursor(editor, -afterCursor.length);
};
