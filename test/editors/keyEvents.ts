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

/** Returns where a cursor key puts the cursor, or null for any other key. */
const findCursorTarget = (field: SimulatedField, key: string) => {
  const { value, selected, selectionStart, selectionEnd } = field;
  const lineStart = findLineStart(value, selectionStart);
  const keepColumn = (otherLineStart: number) =>
    Math.min(
      otherLineStart + selectionStart - lineStart,
      findLineEnd(value, otherLineStart),
    );
  switch (key) {
    case "left":
      if (selected !== "") return selectionStart;
      return selectionStart - intlGraphemes.getLast(field.before).length;
    case "right":
      if (selected !== "") return selectionEnd;
      return selectionEnd + intlGraphemes.getFirst(field.after).length;
    case "up":
      if (lineStart === 0) return 0;
      return keepColumn(findLineStart(value, lineStart - 1));
    case "down": {
      const nextLineStart = value.indexOf("\n", selectionEnd) + 1;
      return nextLineStart === 0 ? value.length : keepColumn(nextLineStart);
    }
    case "home":
      return lineStart;
    case "end":
      return findLineEnd(value, selectionEnd);
    default:
      return null;
  }
};

const applyUnmodifiedKey = (field: SimulatedField, key: string) => {
  const cursorTarget = findCursorTarget(field, key);
  if (cursorTarget !== null) field.setSelection(cursorTarget);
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
  else if (!event.ctrl && !event.alt) applyUnmodifiedKey(field, event.key);
};
