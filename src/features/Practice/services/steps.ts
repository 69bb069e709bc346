import type { FieldText } from "@/keyboard/view/fieldText";
import type { KeyGesture } from "@/keyboard/view/keyboardController";
import type { Drawing, KeyDrawing } from "@/schema/drawing";

import type { Gesture } from "./gestures";

/** A finished gesture, with the text before and after it. */
export interface Attempt extends KeyGesture {
  previousText: FieldText;
  text: FieldText;
}

export interface Step {
  instruction: string;
  gesture: Gesture;
  /** The keys to highlight, in the order in which they are used. */
  keyIds: string[];
  hasResult: (attempt: Attempt) => boolean;
}

const matchesGesture = (mode: Attempt["mode"], gesture: Gesture): boolean => {
  // A screen reader's actions replace all gestures.
  if (mode === null) return true;
  switch (mode.type) {
    case "tap":
    case "repeat":
      return gesture === "tap";
    case "swipe":
      return gesture === mode.direction;
    case "popup":
      return gesture === "hold";
    case "trackpad":
    case "markWords":
      return gesture === "slide";
    default:
      return false;
  }
};

export const completesStep = (step: Step, attempt: Attempt): boolean =>
  matchesGesture(attempt.mode, step.gesture) && step.hasResult(attempt);

/** Returns the next key to use or, on another panel, the key that leaves it. */
export const findHighlightedKey = (
  { keyIds }: Step,
  { keys, panel }: Drawing,
): KeyDrawing | undefined =>
  [...keyIds, ...(panel === "search" ? [] : ["letters"])]
    .flatMap((keyId) => keys.filter(({ id }) => id === keyId))
    .find(({ isSelected }) => !isSelected);
