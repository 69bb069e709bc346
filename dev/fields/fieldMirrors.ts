import type { FieldChange } from "@test/editors/editorModel";
import { isSameText, type SimulatedField } from "@test/editors/simulatedField";

import {
  type FieldElement,
  readFieldText,
  writeFieldText,
} from "./fieldElement";

/** Keeps an element and the field of an editor model alike. */
export interface FieldMirror {
  /** Takes over a change by the page or the user. */
  updateModel(element: FieldElement, field: SimulatedField): FieldChange | null;
  updateElement(element: FieldElement, field: SimulatedField): void;
}

export const TEXT_MIRROR: FieldMirror = {
  updateModel: (element, field) => {
    const text = readFieldText(element);
    if (isSameText(text, field)) return null;
    const change = element.value === field.value ? "selection" : "text";
    Object.assign(field, text);
    return change;
  },
  updateElement: (element, field) => {
    if (!isSameText(readFieldText(element), field)) {
      writeFieldText(element, field, field.isSelectionBackward);
    }
    if (field.submittedValues.splice(0).length > 0) {
      element.dispatchEvent(
        new KeyboardEvent("keydown", {
          key: "Enter",
          bubbles: true,
          cancelable: true,
        }),
      );
    }
  },
};

/** Turns `ctrl+c` into `<Ctrl+C>`. */
const formatKeyName = (name: string): string => {
  const title = name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
  return `<${title}>${name.endsWith("enter") ? "\n" : ""}`;
};

/** Prints what the terminal receives, and shows the keyboard none of it. */
export const TERMINAL_MIRROR: FieldMirror = {
  updateModel: () => null,
  updateElement: (element, field) => {
    const keyNames = field.receivedKeys.splice(0).map(formatKeyName);
    const erasedUnitCount = field.removals
      .splice(0)
      .reduce((sum, { expectedText }) => sum + (expectedText?.length ?? 0), 0);
    element.value +=
      formatKeyName("delete").repeat(erasedUnitCount) +
      field.value +
      keyNames.join("");
    field.setText("");
    element.scrollTop = element.scrollHeight;
  },
};
