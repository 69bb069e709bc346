import type { FieldText } from "@/keyboard/view/fieldText";
import type { Settings } from "@/schema/settings";

import type { ExerciseKeyboard } from "./characterSteps";
import type { Attempt, Step } from "./steps";

const countUnits = ({ before, selected, after }: FieldText): number =>
  before.length + selected.length + after.length;

const deletesText = ({ previousText, text }: Attempt): boolean =>
  countUnits(text) < countUnits(previousText);

const changesText = ({ previousText, text }: Attempt): boolean =>
  text.before !== previousText.before;

/** With five rows, the utility row's keys are in the tools panel. */
const createUtilityStep = (
  { rowMode }: Settings,
  keyId: string,
  instruction: string,
  gesture: Step["gesture"] = "tap",
): Step => ({
  instruction: rowMode === 5 ? `In Tools: ${instruction}` : instruction,
  gesture,
  keyIds: [keyId, "tools"],
  hasResult: (attempt) => attempt.keyId === keyId && changesText(attempt),
});

export const createTrackpadSteps = ({ settings }: ExerciseKeyboard): Step[] => [
  {
    instruction: `${settings.spaceSlide ? "Slide left on the spacebar" : "Hold the spacebar, then slide left"} until the cursor is inside the brackets.`,
    gesture: "slide",
    keyIds: ["space"],
    hasResult: (attempt) =>
      attempt.keyId === "space" &&
      changesText(attempt) &&
      attempt.text.before.endsWith("("),
  },
];

export const createWordSteps = ({ settings }: ExerciseKeyboard): Step[] => [
  createUtilityStep(settings, "wordLeft", "Tap Word left to jump back a word."),
  createUtilityStep(settings, "deleteWord", "Tap the eraser to delete a word."),
  {
    instruction: "Slide left from Delete to mark words, then let go.",
    gesture: "slide",
    keyIds: ["delete"],
    hasResult: (attempt) => attempt.keyId === "delete" && deletesText(attempt),
  },
];

export const createSelectionSteps = (): Step[] => [
  {
    instruction: "Open Tools, tap Select, then tap the left arrow.",
    gesture: "tap",
    keyIds: ["tools", "select", "left"],
    hasResult: ({ previousText, text }) =>
      text.selected.length > previousText.selected.length,
  },
  {
    instruction: "Tap Expand selection to select more.",
    gesture: "tap",
    keyIds: ["tools", "expandSelection"],
    hasResult: ({ keyId, text }) =>
      keyId === "expandSelection" && text.selected !== "",
  },
  {
    instruction: "Tap Delete to remove the selection.",
    gesture: "tap",
    keyIds: ["delete"],
    hasResult: (attempt) =>
      attempt.keyId === "delete" &&
      attempt.previousText.selected !== "" &&
      deletesText(attempt),
  },
];

export const createUndoSteps = ({ settings }: ExerciseKeyboard): Step[] => [
  createUtilityStep(settings, "deleteLine", "Tap Delete to line start."),
  createUtilityStep(settings, "undo", "Tap Undo to bring the line back."),
  createUtilityStep(settings, "undo", "Swipe down on Undo to redo.", "down"),
];
