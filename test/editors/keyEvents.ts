import type { Host } from "@/schema/events";

import { intlGraphemes } from "../standIns/graphemes";
import type { SimulatedField } from "./simulatedField";

/** `key` is a name from the `sendKey` effect. */
export interface KeyEvent {
  key: string;
  ctrl?: boolean;
  alt?: boolean;
  shift?: boolean;
}

export const formatKeyEvent = ({ key, ctrl, alt, shift }: KeyEvent) =>
  [ctrl && "ctrl", alt && "alt", shift && "shift", key]
    .filter(Boolean)
    .join("+");

const findLineStart = (text: string, index: number) =>
  text.slice(0, index).lastIndexOf("\n") + 1;

const findLineEnd = (text: string, index: number) =>
  index + text.slice(index).search(/\r?\n|$/);

/** Returns the cursor positions in each row. */
const listRows = ({ value, options }: SimulatedField) => {
  const rows = [[0]];
  let index = 0;
  for (const grapheme of intlGraphemes.split(value)) {
    index += grapheme.length;
    const row = rows.at(-1)!;
    if (/[\r\n]/.test(grapheme) || row.length === options.rowLength)
      rows.push([index]);
    else row.push(index);
  }
  return rows;
};

const findAdjacentRowIndex = (
  field: SimulatedField,
  cursor: number,
  step: number,
) => {
  const rows = listRows(field);
  const rowIndex = rows.findLastIndex(([start]) => start <= cursor);
  const column = rows[rowIndex].findLastIndex((index) => index <= cursor);
  if (rowIndex + step < 0) return 0;
  const row = rows.at(rowIndex + step) ?? [field.value.length];
  return row[Math.min(column, row.length - 1)];
};

const CURSOR_KEYS: Record<
  string,
  (field: SimulatedField, cursor: number) => number
> = {
  left: ({ value }, cursor) =>
    cursor - intlGraphemes.getLast(value.slice(0, cursor)).length,
  right: ({ value }, cursor) =>
    cursor + intlGraphemes.getFirst(value.slice(cursor)).length,
  up: (field, cursor) => findAdjacentRowIndex(field, cursor, -1),
  down: (field, cursor) => findAdjacentRowIndex(field, cursor, 1),
  home: ({ value }, cursor) => findLineStart(value, cursor),
  end: ({ value }, cursor) => findLineEnd(value, cursor),
};

const applyCursorKey = (field: SimulatedField, { key, shift }: KeyEvent) => {
  const { selectionStart: start, selectionEnd: end } = field;
  if (shift) {
    const [anchor, focus] = field.isSelectionBackward
      ? [end, start]
      : [start, end];
    if (field.options.acceptsSelection)
      field.setSelection(anchor, CURSOR_KEYS[key](field, focus));
    return;
  }
  const edge = ["left", "up", "home"].includes(key) ? start : end;
  const onlyCollapses = start !== end && (key === "left" || key === "right");
  field.setSelection(onlyCollapses ? edge : CURSOR_KEYS[key](field, edge));
};

const applyUnmodifiedKey = (field: SimulatedField, event: KeyEvent) => {
  const { key } = event;
  if (key in CURSOR_KEYS) applyCursorKey(field, event);
  else if (key === "deleteForward" && field.selected !== "")
    field.removeSelection();
  else if (key === "deleteForward")
    field.removeAfter(intlGraphemes.getFirst(field.after).length);
  else if (key === "enter") field.insertText("\n");
  else if (key === "tab") field.insertText("\t");
  else if (key === "space") field.insertText(" ");
  else if (key.length === 1) field.insertText(key);
};

/** A terminal's text holds only the typed characters, so just Delete edits it. */
export const applyKeyEvent = (
  field: SimulatedField,
  { fieldKind, returnAction }: Pick<Host, "fieldKind" | "returnAction">,
  event: KeyEvent,
) => {
  const name = formatKeyEvent(event);
  field.receivedKeys.push(name);
  if (name === "delete") field.deleteBackward();
  else if (fieldKind === "terminal") return;
  else if (name === "ctrl+a") field.setSelection(0, field.value.length);
  else if (name === "enter" && returnAction !== "newline")
    field.performAction();
  else if (!event.ctrl && !event.alt) applyUnmodifiedKey(field, event);
};
