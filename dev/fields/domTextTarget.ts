import { intlGraphemes } from "@test/standIns/graphemes";

import type { Effect } from "@/schema/effects";
import {
  applyTextEffects,
  createFieldReport,
  type FieldText,
} from "@/keyboard/view/fieldText";
import type { TextTarget } from "@/keyboard/view/textTarget";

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

const writeFieldText = (field: FieldElement, text: FieldText): void => {
  const { before, selected, after } = text;
  const value = before + selected + after;
  if (value !== field.value) {
    applyReplacement(field, findReplacement(field.value, value));
  }
  field.setSelectionRange(before.length, before.length + selected.length);
  scrollToCursor(field);
};

const applyKeyEffect = (field: FieldElement, effect: Effect): void => {
  if (effect.type === "performReturnAction") {
    field.dispatchEvent(
      new KeyboardEvent("keydown", {
        key: "Enter",
        bubbles: true,
        cancelable: true,
      }),
    );
  } else if (effect.type === "sendKey" && effect.ctrl && effect.key === "a") {
    field.select();
  }
};

const CHANGE_EVENT_TYPES = ["input", "selectionchange"];

export const createDomTextTarget = (field: FieldElement): TextTarget => ({
  applyEffects: (effects) => {
    writeFieldText(
      field,
      applyTextEffects(intlGraphemes, readFieldText(field), effects),
    );
    for (const effect of effects) applyKeyEffect(field, effect);
  },
  getReport: () => createFieldReport(readFieldText(field)),
  addChangeListener: (listener) => {
    const subscription = new AbortController();
    // The window's listeners run after React's. A render before React has seen
    // the input event would reset a controlled field to its previous value.
    for (const type of CHANGE_EVENT_TYPES) {
      window.addEventListener(type, listener, { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
});
