import type { FieldText } from "@/keyboard/view/fieldText";

import { findReplacement, type Replacement } from "./replacement";
import { scrollToCursor } from "./scrollToCursor";

export type FieldElement = HTMLInputElement | HTMLTextAreaElement;

export const readFieldText = (field: FieldElement): FieldText => {
  const { value } = field;
  const start = field.selectionStart ?? value.length;
  const end = field.selectionEnd ?? value.length;
  return {
    before: value.slice(0, start),
    selected: value.slice(start, end),
    after: value.slice(end),
  };
};

/** `insertText` lays out once per inserted line, so it suits only short text. */
const MAX_INSERT_TEXT_UNITS = 64;

/**
 * `insertText` lays out only the edited paragraph, but needs the focus.
 * `setRangeText` lays out the whole value. An assignment to `value` would make
 * React ignore the input event.
 */
const applyReplacement = (
  field: FieldElement,
  { start, end, text }: Replacement,
): void => {
  if (
    document.activeElement === field &&
    text.length <= MAX_INSERT_TEXT_UNITS
  ) {
    field.setSelectionRange(start, end);
    document.execCommand("insertText", false, text);
  } else {
    field.setRangeText(text, start, end, "end");
    field.dispatchEvent(new InputEvent("input", { bubbles: true }));
  }
};

export const writeFieldText = (
  field: FieldElement,
  text: FieldText,
  isSelectionBackward = false,
): void => {
  const { before, selected, after } = text;
  const value = before + selected + after;
  if (value !== field.value) {
    applyReplacement(field, findReplacement(field.value, value));
  }
  field.setSelectionRange(
    before.length,
    before.length + selected.length,
    isSelectionBackward ? "backward" : "forward",
  );
  scrollToCursor(field);
};
