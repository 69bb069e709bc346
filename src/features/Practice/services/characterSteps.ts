import { isLetter } from "@/records/characters";
import type { KeyCharacters } from "@/schema/keyboardConfig";
import type { Settings } from "@/schema/settings";

import { type Gesture, GESTURE_LABELS } from "./gestures";
import type { Step } from "./steps";

interface CharacterKey extends KeyCharacters {
  id: string;
}

/** The keyboard that an exercise runs on. */
export interface ExerciseKeyboard {
  settings: Settings;
  keys: CharacterKey[];
}

export const PRACTICE_MACRO = {
  id: "practice",
  trigger: "brb",
  expansion: "be right back",
  enabled: true,
};

const SEARCH_QUERY = "fire";
const SEARCH_RESULT = "🔥";

// Each function returns no steps if the keyboard's language lacks the keys.

const createTypingStep = (
  gesture: Gesture,
  key: CharacterKey,
  output: string,
): Step => ({
  instruction:
    gesture === "hold"
      ? `Hold “${key.outputs[0]}”, slide to “${output}” and let go.`
      : `${GESTURE_LABELS[gesture].name} on “${key.outputs[0]}” to type “${output}”.`,
  gesture,
  keyIds: [key.id],
  hasResult: ({ previousText, text }) =>
    text.before === previousText.before + output,
});

/** Lists the letter keys, starting with `preferredId` if there is such a key. */
const listLetterKeys = (
  keys: CharacterKey[],
  preferredId: string,
): CharacterKey[] =>
  [...keys.filter(({ id }) => id === preferredId), ...keys].filter(
    ({ outputs }) => isLetter(outputs[0]),
  );

const canTypeText = (keys: CharacterKey[], text: string): boolean =>
  [...text].every((character) =>
    keys.some(({ outputs }) => outputs[0] === character),
  );

export const createSymbolSteps = ({ keys }: ExerciseKeyboard): Step[] =>
  ["@", "?"].flatMap((symbol) => {
    const key = keys.find(({ outputs }) => outputs[1] === symbol);
    return key ? createTypingStep("down", key, symbol) : [];
  });

export const createCapitalSteps = ({ keys }: ExerciseKeyboard): Step[] => {
  const key = listLetterKeys(keys, "h").find(
    ({ outputs: [letter], shiftedOutputs: [capital] }) =>
      capital !== letter && capital === letter.toUpperCase(),
  );
  return key ? [createTypingStep("up", key, key.shiftedOutputs[0])] : [];
};

export const createAccentSteps = ({ keys }: ExerciseKeyboard): Step[] => {
  const letterKeys = listLetterKeys(keys, "e");
  const swipeSteps = letterKeys.flatMap((key) =>
    key.sideOutputs
      .slice(0, 1)
      .map((letter) => createTypingStep("right", key, letter)),
  );
  // The second output is preselected, so it would need no slide.
  const holdSteps = letterKeys.flatMap((key) =>
    key.outputs
      .slice(2)
      .filter(isLetter)
      .map((letter) => createTypingStep("hold", key, letter)),
  );
  return [...holdSteps.slice(0, 1), ...swipeSteps.slice(0, 1)];
};

export const createMacroSteps = ({ keys }: ExerciseKeyboard): Step[] => {
  const { trigger, expansion } = PRACTICE_MACRO;
  if (!canTypeText(keys, trigger)) return [];
  return [
    {
      instruction: `Type “${trigger}” and a space.`,
      gesture: "tap",
      keyIds: [],
      hasResult: ({ previousText, text }) =>
        previousText.before.endsWith(trigger) &&
        text.before.slice(0, -1).endsWith(expansion),
    },
  ];
};

export const createSearchSteps = ({ keys }: ExerciseKeyboard): Step[] => {
  if (!canTypeText(keys, SEARCH_QUERY)) return [];
  return [
    {
      instruction: "Swipe down on the emoji key to search.",
      gesture: "down",
      keyIds: ["emoji"],
      hasResult: ({ keyId, drawing }) =>
        keyId === "emoji" && drawing.panel === "search",
    },
    {
      instruction: `Type “${SEARCH_QUERY}” and tap ${SEARCH_RESULT}.`,
      gesture: "tap",
      keyIds: ["emoji", SEARCH_RESULT],
      // A search result returns to the letters; the emoji panel stays open.
      hasResult: ({ keyId, drawing }) =>
        keyId === SEARCH_RESULT && drawing.panel !== "emoji",
    },
  ];
};
