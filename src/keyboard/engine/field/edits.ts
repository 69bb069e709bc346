import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import { alignToCodePoint } from "@/records/characters";

import { recordsHistory } from "../policy";
import type { KeyboardState } from "../state";
import { shiftContext, type TextContext } from "./context";
import { beginStep, recordEdit } from "./history";
import { getCompleteSelection } from "./selection";

// Each primitive emits one effect and applies it to the model and the history.

const setContext = (
  state: KeyboardState,
  context: TextContext,
  offset: number,
): void => {
  state.field.context = context;
  state.field.position += offset;
  state.field.isDirty = true;
};

/** Replaces `removed`, which starts at the cursor, with `inserted`. */
const replaceText = (
  state: KeyboardState,
  removed: string | null,
  inserted: string,
): void => {
  const { context, position } = state.field;
  if (recordsHistory(state.host)) {
    const start = Math.max(
      0,
      context.before.length - BLUEPRINT.editing.minWindowUnits,
    );
    const preceding = context.before.slice(
      alignToCodePoint(context.before, start),
    );
    recordEdit(state.history, position, preceding, removed, inserted);
  }
  setContext(
    state,
    { ...context, before: context.before + inserted, selected: "" },
    inserted.length,
  );
};

export const beginUndoStep = (state: KeyboardState): void => {
  const { context, position } = state.field;
  beginStep(state.history, position + (context.selected ?? "").length);
};

export const insertText = (state: KeyboardState, text: string): void => {
  if (text === "") return;
  state.effects.push({ type: "insert", text });
  replaceText(state, getCompleteSelection(state), text);
};

export const eraseSelection = (state: KeyboardState): void => {
  state.effects.push({ type: "eraseSelection" });
  replaceText(state, getCompleteSelection(state), "");
};

/** `text` may extend past the known context if the keyboard inserted it. */
export const eraseText = (state: KeyboardState, text: string): void => {
  if (text === "") return;
  const { context } = state.field;
  state.effects.push({ type: "erase", text });
  const end = Math.max(0, context.before.length - text.length);
  setContext(
    state,
    { ...context, before: context.before.slice(0, end) },
    -text.length,
  );
  replaceText(state, text, "");
};

/** `offset` is in UTF-16 units. There must be no selection. */
export const moveCursor = (state: KeyboardState, offset: number): void => {
  if (offset === 0) return;
  state.effects.push({ type: "move", offset });
  setContext(state, shiftContext(state.field.context, offset), offset);
  const { openStep } = state.history;
  if (openStep !== null) openStep.cursorAfter = state.field.position;
};

/** Returns false if there was no selection. */
export const collapseSelection = (
  state: KeyboardState,
  toEnd: boolean,
): boolean => {
  if (state.field.context.selected === "") return false;
  const selected = getCompleteSelection(state);
  const context = { ...state.field.context, selected: "" };
  state.effects.push({ type: "collapseSelection", toEnd });
  if (selected !== null) {
    const atStart = { ...context, after: selected + context.after };
    const offset = toEnd ? selected.length : 0;
    setContext(state, shiftContext(atStart, offset), offset);
  } else if (toEnd) {
    setContext(state, { ...context, before: "", reachesStart: false }, 0);
  } else {
    setContext(state, { ...context, after: "", reachesEnd: false }, 0);
  }
  return true;
};

/** Inserts both parts and leaves the cursor between them. */
export const insertAroundCursor = (
  state: KeyboardState,
  beforeCursor: string,
  afterCursor: string,
): void => {
  insertText(state, beforeCursor + afterCursor);
  moveCursor(state, -afterCursor.length);
};
