import { EDITING, PUNCTUATION } from "@/keyboard/config/parameters/editing";
import { alignToCodePoint } from "@/records/characters";
import { exceedsLength } from "@/records/graphemeCount";
import type { KeyEvent } from "@/schema/editCommands";

import { isTerminal, recordsHistory, sendsOnLineBreak } from "../policy";
import {
  abortCommand,
  discardContext,
  emitEdit,
  runAfterReport,
} from "./batches";
import { mayPrecedeCursor } from "./context";
import { runAfterHostConfirmation } from "./cursor";
import { type Editor, invalidateEdits } from "./editor";
import { type Field, getSelectionStart } from "./field";
import { beginStep, createHistory, recordReplacement } from "./history";
import { getLastLine } from "./scanners";
import { getCompleteSelection } from "./selection";
import { shiftStops } from "./stops";

// Each primitive emits its effect and applies it to the model and the history.

/** Returns the end of `before`, as `Replacement.preceding` needs it. */
export const getPrecedingText = (before: string): string => {
  const start = Math.max(0, before.length - EDITING.minWindowUnits);
  return before.slice(alignToCodePoint(before, start));
};

const removeBeforeCursor = (field: Field, unitCount: number): void => {
  const { context } = field;
  const end = Math.max(0, context.before.length - unitCount);
  field.context = { ...context, before: context.before.slice(0, end) };
  field.position -= unitCount;
};

/** `removed` starts at the cursor, and is null if it is not fully known. */
const replaceText = (
  editor: Editor,
  removed: string | null,
  inserted: string,
): void => {
  const { field } = editor;
  const { context, position } = field;
  if (recordsHistory(editor.environment.host)) {
    const preceding = getPrecedingText(context.before);
    recordReplacement(
      editor.history,
      { start: position, preceding, removed: removed ?? "", inserted },
      removed !== null,
    );
  }
  field.context = {
    ...context,
    before: context.before + inserted,
    selected: "",
  };
  field.position += inserted.length;
  const removedUnits = removed?.length ?? 0;
  editor.stops = shiftStops(
    editor.stops,
    position + removedUnits,
    inserted.length - removedUnits,
  );
  // The distance to an origin before the cursor now depends on the host.
  field.returnOffset = Math.max(0, field.returnOffset);
};

export const beginUndoStep = ({ field, history }: Editor): void => {
  const selected = field.keptSelection?.text ?? field.context.selected ?? "";
  beginStep(history, getSelectionStart(field) + selected.length);
};

/** Keeps `text` for Undo to offer, if it is longer than one character. */
export const keepRecoverableText = (
  editor: Editor,
  text: string | null,
): void => {
  const { dependencies, host } = editor.environment;
  if (text === null || !recordsHistory(host)) return;
  if (exceedsLength(dependencies.graphemes, text, 1))
    editor.recoverableText = text;
};

const emitErase = (editor: Editor, text: string): void => {
  emitEdit(editor, { type: "erase", text });
  removeBeforeCursor(editor.field, text.length);
  replaceText(editor, text, "");
};

/** A kept selection needs `prepareOverwrite` first. */
export const eraseSelection = (editor: Editor): void => {
  const kept = editor.field.keptSelection;
  const selected = getCompleteSelection(editor);
  keepRecoverableText(editor, selected);
  editor.field.keptSelection = null;
  if (kept !== null) return emitErase(editor, kept.text);
  emitEdit(editor, { type: "eraseSelection" });
  replaceText(editor, selected, "");
};

/** It never waits. */
export const insertTypedText = (editor: Editor, text: string): void => {
  if (text === "") return;
  if (editor.field.keptSelection !== null) eraseSelection(editor);
  const selected = getCompleteSelection(editor);
  emitEdit(editor, { type: "insert", text });
  keepRecoverableText(editor, selected);
  replaceText(editor, selected, text);
};

const isDigit = (unit: string): boolean => unit >= "0" && unit <= "9";

/**
 * iOS erases one character at a time, and a card-number field drops a trailing
 * separator by itself, so the next deletion would take a digit too many. Returns the
 * index of the last digit group of `text` if it may be in such a field, or else 0.
 */
export const findLastDigitGroup = (editor: Editor, text: string): number => {
  const { before, reachesStart } = editor.field.context;
  const hasNothingBefore = reachesStart && before.length === text.length;
  if (editor.environment.host.setsSelection || hasNothingBefore) return 0;
  const line = getLastLine(getPrecedingText(before));
  const isNumber =
    line.length < EDITING.minWindowUnits &&
    line.endsWith(text) &&
    [...line].every(
      (unit) => isDigit(unit) || PUNCTUATION.digitSeparators.includes(unit),
    );
  if (!isNumber) return 0;
  let index = text.length - 1;
  while (index > 0 && (!isDigit(text[index]) || isDigit(text[index - 1])))
    index -= 1;
  return index;
};

/**
 * Erases `text` once a report has confirmed that it precedes the cursor. It may
 * extend past the known context if the keyboard inserted it.
 */
export const eraseText = (
  editor: Editor,
  text: string,
  onComplete: () => void = () => {},
): void => {
  if (text === "") return onComplete();
  runAfterReport(editor, () => {
    if (!mayPrecedeCursor(editor.field.context, text))
      return abortCommand(editor, "mismatch");
    const start = findLastDigitGroup(editor, text);
    emitErase(editor, text.slice(start));
    if (start === 0) return onComplete();
    runAfterHostConfirmation(editor, () =>
      eraseText(editor, text.slice(0, start), onComplete),
    );
  });
};

/** Like `eraseText`, for a deletion that the user asked for. */
export const deleteText = (editor: Editor, text: string): void => {
  if (text === "") return;
  eraseText(editor, text, () => {
    // The open step holds all that a held key has deleted so far.
    const deletion = editor.history.openStep?.replacements.at(-1);
    keepRecoverableText(editor, deletion?.removed ?? null);
  });
};

/** Inserts the text of a command. A lone line break is padded where it could send. */
export const insertText = (
  editor: Editor,
  text: string,
  onComplete: () => void = () => {},
): void => {
  const { host } = editor.environment;
  const needsPadding =
    text === "\n" &&
    (host.lineBreakHandling === "literalInText" || sendsOnLineBreak(host));
  const padding = needsPadding ? " " : "";
  insertTypedText(editor, text + padding);
  eraseText(editor, padding, onComplete);
};

/** The host's own backspace, for a character that no report has shown. */
export const sendBackspace = (editor: Editor): void => {
  const { dependencies, host } = editor.environment;
  const { context } = editor.field;
  const grapheme = dependencies.graphemes.getLast(context.before);
  emitEdit(
    editor,
    isTerminal(host)
      ? {
          type: "sendKey",
          key: "delete",
          ctrl: false,
          alt: false,
          shift: false,
        }
      : { type: "backspace" },
  );
  removeBeforeCursor(editor.field, grapheme.length);
  editor.stops = [];
  if (grapheme !== "" || !context.reachesStart)
    editor.history = createHistory();
};

/** In a readable field, the next report shows whether the key changed anything. */
export const sendKeyEvent = (
  editor: Editor,
  event: KeyEvent,
  shift = false,
): void => {
  emitEdit(editor, { type: "sendKey", ...event, shift });
  if (editor.field.isReadable && !isTerminal(editor.environment.host)) return;
  discardContext(editor.field);
  invalidateEdits(editor);
};

/** The host may clear the field in response, at once or later. */
export const performReturnAction = (editor: Editor): void => {
  emitEdit(editor, { type: "performReturnAction" });
  discardContext(editor.field);
  invalidateEdits(editor);
  editor.field.confirmation = "none";
};
