import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";

import { abortCommand, emitEdit } from "./batches";
import { collapseSelection, getCollapsedContext } from "./collapse";
import { matchesContext, mergeContexts, type TextContext } from "./context";
import type { Editor } from "./editor";
import { type Field, getSelectionStart, type KeptSelection } from "./field";
import { countGraphemes } from "./scanners";
import { requireCompleteSelection } from "./selection";
import { moveToPosition } from "./traversal";

// Every host extends a kept selection, with ordinary cursor moves. Where the host
// can set a selection, it is published after the moves and taken back before more.

const createKeptSelection = (
  { environment }: Editor,
  text: string,
  isAfterCursor: boolean,
): KeptSelection => ({
  text,
  graphemeCount: countGraphemes(environment.dependencies.graphemes, text),
  isAfterCursor,
  wasSent: false,
});

/** Selects `text`, which is next to the cursor, without telling the host. */
export const keepSelection = (
  editor: Editor,
  text: string,
  isAfterCursor: boolean,
): void => {
  editor.field.keptSelection =
    text === "" ? null : createKeptSelection(editor, text, isAfterCursor);
};

/** Returns the context as it would be if the host had the kept selection. */
export const getSelectedContext = (field: Field): TextContext => {
  const { context, keptSelection: kept } = field;
  if (kept === null) return context;
  const { before, after } = context;
  const selected = kept.text;
  const beforeLength = Math.max(0, before.length - selected.length);
  return kept.isAfterCursor
    ? { ...context, selected, after: after.slice(selected.length) }
    : { ...context, selected, before: before.slice(0, beforeLength) };
};

/**
 * Sends the kept selection to a host that can set one, and returns whether it did.
 * If the host ignores it, the selection stays kept.
 */
export const publishSelection = (editor: Editor): boolean => {
  const { environment, field } = editor;
  const { context, keptSelection: kept } = field;
  if (kept === null || kept.wasSent || !environment.host.setsSelection)
    return false;
  const { length } = kept.text;
  const start = getSelectionStart(field);
  emitEdit(editor, {
    type: "select",
    anchorOffset: kept.isAfterCursor ? length : -length,
  });
  field.context = getSelectedContext(field);
  field.returnOffset = 0;
  field.continuation = (outcome) => {
    if (outcome === "confirmed") {
      field.position = start;
      field.keptSelection = null;
      field.publishedSelection = kept;
    } else if (
      outcome === "mismatch" &&
      matchesContext(context, field.context)
    ) {
      field.context = mergeContexts(context, field.context);
      field.keptSelection = { ...kept, wasSent: true };
    } else {
      abortCommand(editor, outcome);
    }
  };
  return true;
};

const getPublishedSelection = (field: Field): KeptSelection | null =>
  field.publishedSelection?.text === field.context.selected
    ? field.publishedSelection
    : null;

/** Returns the context around the moving end of a selection that the keyboard made. */
export const getCursorContext = (field: Field): TextContext => {
  const published = getPublishedSelection(field);
  return published === null
    ? field.context
    : getCollapsedContext(
        field.context,
        published.text,
        !published.isAfterCursor,
      );
};

/**
 * Turns the host's selection, if any, into a kept one. `toEnd` chooses the moving
 * end of a selection that the keyboard did not make.
 */
export const takeSelection = (
  editor: Editor,
  toEnd: boolean,
  onTaken: () => void,
): void => {
  const { field, output } = editor;
  if (field.context.selected === "") return onTaken();
  const published = getPublishedSelection(field);
  if (published !== null) {
    // This host obeys, so the collapse needs no report. It shares a batch with the
    // moves and the next `select`, and the highlight does not flicker.
    output.effects.push({
      type: "collapseSelection",
      toEnd: !published.isAfterCursor,
    });
    field.context = getCursorContext(field);
    if (!published.isAfterCursor) field.position += published.text.length;
    field.keptSelection = published;
    return onTaken();
  }
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  collapseSelection(editor, toEnd, () => {
    keepSelection(editor, selected, !toEnd);
    onTaken();
  });
};

/** Ends the selection, if any, and leaves the cursor at its moving end. */
export const clearSelection = (
  editor: Editor,
  onComplete: () => void = () => {},
): void => {
  const { field } = editor;
  field.keptSelection = null;
  const toStart = getPublishedSelection(field)?.isAfterCursor ?? false;
  collapseSelection(editor, !toStart, onComplete);
};

const addCrossedText = (
  kept: KeptSelection,
  crossed: KeptSelection,
): KeptSelection | null => {
  const { isAfterCursor: isBackward } = crossed;
  if (kept.isAfterCursor === isBackward) {
    return {
      ...crossed,
      text: isBackward ? crossed.text + kept.text : kept.text + crossed.text,
      graphemeCount: kept.graphemeCount + crossed.graphemeCount,
    };
  }
  // The cursor has moved towards the anchor, and possibly past it.
  const length = Math.abs(kept.text.length - crossed.text.length);
  if (length === 0) return null;
  const { text, isAfterCursor } =
    kept.text.length > crossed.text.length ? kept : crossed;
  return {
    text: isBackward ? text.slice(0, length) : text.slice(text.length - length),
    graphemeCount: Math.abs(kept.graphemeCount - crossed.graphemeCount),
    isAfterCursor,
    wasSent: false,
  };
};

/** Call it after the cursor has crossed `text`. Past the limit, the cursor returns. */
export const extendSelection = (
  editor: Editor,
  text: string,
  isBackward: boolean,
): void => {
  const { environment, field, output } = editor;
  if (text === "") return;
  const crossed = createKeptSelection(editor, text, isBackward);
  const kept = field.keptSelection;
  const extended = kept === null ? crossed : addCrossedText(kept, crossed);
  const isTooLong = (extended?.text.length ?? 0) > EDITING.maxKeptUnits;
  if (isTooLong && !environment.host.setsSelection) {
    output.notice = EDIT_NOTICES.oversizedSelection;
    const offset = isBackward ? text.length : -text.length;
    moveToPosition(editor, field.position + offset);
  } else {
    field.keptSelection = extended;
  }
};
