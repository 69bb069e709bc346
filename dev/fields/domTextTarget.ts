import { intlGraphemes } from "@test/standIns/graphemes";

import type { Effect } from "@/keyboard/engine/effects";
import {
  applyTextEffects,
  createFieldReport,
  type FieldText,
} from "@/keyboard/view/fieldText";
import type { TextTarget } from "@/keyboard/view/textTarget";
import { clamp } from "@/records/limits";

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

/** Returns the scroll size of a copy of `field` that holds only `value`. */
const measureValue = (
  field: FieldElement,
  value: string,
  axis: "width" | "height",
): number => {
  const copy = field.cloneNode() as FieldElement;
  Object.assign(copy.style, {
    position: "absolute",
    overflow: "hidden",
    minHeight: "0",
    width: `${field.clientWidth}px`,
    [axis]: "0",
  });
  copy.value = value;
  field.after(copy);
  const size = axis === "width" ? copy.scrollWidth : copy.scrollHeight;
  copy.remove();
  return size;
};

/** Room for one line and the field's padding. */
const CURSOR_MARGIN = 56;

/** Browsers scroll to the cursor after the user's edits, but not a script's. */
const scrollToCursor = (field: FieldElement, before: string): void => {
  if (before.length === field.value.length) {
    field.scrollTo(field.scrollWidth, field.scrollHeight);
  } else if (field.scrollHeight > field.clientHeight) {
    const bottom = measureValue(field, before, "height");
    field.scrollTop = clamp(
      field.scrollTop,
      bottom - field.clientHeight,
      bottom - Math.min(CURSOR_MARGIN, field.clientHeight),
    );
  } else if (field.scrollWidth > field.clientWidth) {
    const right = measureValue(field, before, "width");
    field.scrollLeft = clamp(
      field.scrollLeft,
      right - field.clientWidth,
      right - CURSOR_MARGIN,
    );
  }
};

/**
 * Replaces only the range that differs, which keeps a long text fast. An
 * assignment to `value` would also make React ignore the next input event.
 */
const replaceValue = (field: FieldElement, value: string): void => {
  const previous = field.value;
  const maxLength = Math.min(previous.length, value.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    previous[prefixLength] === value[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previous.at(-1 - suffixLength) === value.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  field.setRangeText(
    value.slice(prefixLength, value.length - suffixLength),
    prefixLength,
    previous.length - suffixLength,
  );
};

const writeFieldText = (field: FieldElement, text: FieldText): void => {
  const { before, selected, after } = text;
  const value = before + selected + after;
  const isChanged = value !== field.value;
  if (isChanged) replaceValue(field, value);
  field.setSelectionRange(before.length, before.length + selected.length);
  if (isChanged)
    field.dispatchEvent(new InputEvent("input", { bubbles: true }));
  scrollToCursor(field, before);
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
    for (const type of CHANGE_EVENT_TYPES) {
      field.addEventListener(type, listener, { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
});
