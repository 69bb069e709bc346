import { createStore, type StoreApi } from "zustand";

import {
  createFixedDependencies,
  createIsolatedDependencies,
} from "@/common/keyboard/dependencies";
import { DEFAULT_LANGUAGE_ID } from "@/keyboard/config/parameters/languages";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { loadLanguageConfig } from "@/keyboard/engine/languages/languageIds";
import { EMPTY_FIELD_TEXT } from "@/keyboard/view/fieldText";
import type { KeyGesture } from "@/keyboard/view/keyboardController";
import { createStaticDrawing } from "@/keyboard/view/staticDrawing";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";
import type { ExerciseId } from "@/records/practice";
import type { Host } from "@/schema/events";
import { RECORD_KEYS } from "@/schema/records";
import type { Settings } from "@/schema/settings";
import type { Clipboard } from "@/services/clipboard";
import type { Graphemes } from "@/services/graphemes";

import { PRACTICE_MACRO } from "./characterSteps";
import { EXERCISES } from "./exercises";
import { completesStep, type Step } from "./steps";

/** The height in pt of the header, the instruction and the line of text. */
const RESERVED_HEIGHT = 220;

interface ExerciseOptions {
  exerciseId: ExerciseId;
  graphemes: Graphemes;
  host: Host;
  /** The height of the screen inside the safe area. */
  safeHeight: number;
  settings: Settings;
  /** The user's languages, in order. */
  languageIds: string[];
  onComplete: () => void;
}

interface PreparedExercise {
  dependencies: EngineDependencies;
  steps: Step[];
}

export interface ExerciseSession extends PreparedExercise {
  target: MemoryTextTarget;
  clipboard: Clipboard;
  /** Equals the number of steps once the exercise is done. */
  stepIndex: number;
  handleGesture: (gesture: KeyGesture) => void;
}

/** Keeps copied text out of the system clipboard, and so out of the clips. */
const createPrivateClipboard = (): Clipboard => {
  let content = "";
  return {
    hasText: async () => content !== "",
    getText: async () => content,
    setText: async (text) => {
      content = text;
    },
    getMetadata: async () => ({ changeToken: content, isSensitive: false }),
  };
};

/** Overrides the settings that would block an exercise or cover its instruction. */
const createPracticeSettings = ({
  graphemes,
  host,
  safeHeight,
  settings,
}: ExerciseOptions): Settings => {
  const { height } = createStaticDrawing(
    createIsolatedDependencies(graphemes, {
      ...settings,
      heightPct: 100,
      landscapeHeightPct: 100,
    }),
    host,
  );
  const maxHeightPct = (100 * (safeHeight - RESERVED_HEIGHT)) / height;
  return {
    ...settings,
    raw: false,
    autoCapitals: false,
    heightPct: Math.min(settings.heightPct, maxHeightPct),
    landscapeHeightPct: Math.min(settings.landscapeHeightPct, maxHeightPct),
  };
};

/** Uses the first of `languageIds` that has the keys for the exercise. */
const prepareExercise = (options: ExerciseOptions): PreparedExercise => {
  const { exerciseId, graphemes, host, languageIds } = options;
  const practiceSettings = createPracticeSettings(options);
  for (const languageId of [...languageIds, DEFAULT_LANGUAGE_ID]) {
    const settings = { ...practiceSettings, languages: [languageId] };
    const dependencies = createFixedDependencies(graphemes, {
      [RECORD_KEYS.settings]: settings,
      [RECORD_KEYS.macros]: { items: [PRACTICE_MACRO] },
    });
    const { characters } = loadLanguageConfig(
      dependencies.resources,
      languageId,
    );
    const keys = createStaticDrawing(dependencies, host)
      .keys.filter(({ isRemappable }) => isRemappable)
      .map(({ id, outputs }) => ({ ...characters[id], id, outputs }));
    const steps = EXERCISES[exerciseId].createSteps({ settings, keys });
    if (steps.length > 0) return { dependencies, steps };
  }
  throw new Error(`Exercise "${exerciseId}" has no steps in any language`);
};

/** One run of an exercise, on a keyboard that can reach none of the user's records. */
export const createExerciseSession = (
  options: ExerciseOptions,
): StoreApi<ExerciseSession> => {
  let previousText = {
    ...EMPTY_FIELD_TEXT,
    before: EXERCISES[options.exerciseId].initialText,
  };
  return createStore((set, get) => ({
    ...prepareExercise(options),
    target: new MemoryTextTarget(options.graphemes, previousText),
    clipboard: createPrivateClipboard(),
    stepIndex: 0,
    handleGesture: (gesture) => {
      const { steps, stepIndex, target } = get();
      const attempt = { ...gesture, previousText, text: target.getText() };
      previousText = attempt.text;
      if (
        stepIndex === steps.length ||
        !completesStep(steps[stepIndex], attempt)
      )
        return;
      set({ stepIndex: stepIndex + 1 });
      if (stepIndex + 1 === steps.length) options.onComplete();
    },
  }));
};
