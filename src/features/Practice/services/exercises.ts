import type { IconName } from "@/common/components/AppIcon";
import { EXERCISE_IDS, type ExerciseId } from "@/records/practice";

import {
  createAccentSteps,
  createCapitalSteps,
  createMacroSteps,
  createSearchSteps,
  createSymbolSteps,
  type ExerciseKeyboard,
} from "./characterSteps";
import {
  createSelectionSteps,
  createTrackpadSteps,
  createUndoSteps,
  createWordSteps,
} from "./editingSteps";
import type { Step } from "./steps";

interface Exercise {
  title: string;
  summary: string;
  icon: IconName;
  /** Shown once the exercise is done. */
  tip: string;
  /** The cursor starts at its end. */
  initialText: string;
  createSteps: (keyboard: ExerciseKeyboard) => Step[];
}

export const EXERCISES: Record<ExerciseId, Exercise> = {
  symbols: {
    title: "Symbols",
    summary: "Swipe down on a key",
    icon: "at",
    tip: "Every key shows its symbol in the corner.",
    initialText: "",
    createSteps: createSymbolSteps,
  },
  capitals: {
    title: "Capitals",
    summary: "Swipe up on a letter",
    icon: "format-letter-case-upper",
    tip: "For caps lock, tap Shift twice.",
    initialText: "",
    createSteps: createCapitalSteps,
  },
  accents: {
    title: "Accents",
    summary: "Hold a letter and slide",
    icon: "gesture-tap-hold",
    tip: "To cancel, let go outside the popup.",
    initialText: "",
    createSteps: createAccentSteps,
  },
  trackpad: {
    title: "Trackpad",
    summary: "Slide on the spacebar",
    icon: "gesture-swipe-horizontal",
    tip: "A swipe up on the spacebar hides the keyboard.",
    initialText: "sum() + 1",
    createSteps: createTrackpadSteps,
  },
  words: {
    title: "Words",
    summary: "Move and delete by word",
    icon: "chevron-double-left",
    tip: "Slide back to Delete to keep the marked words.",
    initialText: "one two three four five",
    createSteps: createWordSteps,
  },
  selection: {
    title: "Selection",
    summary: "Select with the keys",
    icon: "selection",
    tip: "Holding Shift while you move selects too.",
    initialText: "one word too many",
    createSteps: createSelectionSteps,
  },
  undo: {
    title: "Undo",
    summary: "Take an edit back",
    icon: "undo",
    tip: "Hold any icon key to see its name.",
    initialText: "nothing is ever lost",
    createSteps: createUndoSteps,
  },
  macro: {
    title: "Macros",
    summary: "Turn a few letters into text",
    icon: "lightning-bolt-outline",
    tip: "That macro exists only here. Add your own under Macros.",
    initialText: "",
    createSteps: createMacroSteps,
  },
  search: {
    title: "Search",
    summary: "Find an emoji by name",
    icon: "magnify",
    tip: "Search finds your macros and clips too.",
    initialText: "",
    createSteps: createSearchSteps,
  },
};

/** Skips the `completedIds`, unless the user is repeating one of them. */
export const findNextExerciseId = (
  id: ExerciseId,
  completedIds: ExerciseId[],
): ExerciseId | undefined => {
  const isRepeat = completedIds.includes(id);
  return EXERCISE_IDS.slice(EXERCISE_IDS.indexOf(id) + 1).find(
    (nextId) => isRepeat || !completedIds.includes(nextId),
  );
};
