import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useEnabledLanguages } from "@/common/hooks/useEnabledLanguages";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { type ExerciseId, markExerciseCompleted } from "@/records/practice";

import {
  createExerciseSession,
  type ExerciseSession,
} from "../services/exerciseSession";

/** Starts the exercise on mount, and saves the progress when it is done. */
export const useExerciseSession = (exerciseId: ExerciseId): ExerciseSession => {
  const { graphemes, store } = useServices();
  const { showSaveFailure } = useOverlays();
  const { settings } = useRecord("settings");
  const host = useKeyboardHost();
  const { top, bottom } = useSafeAreaInsets();
  const languageIds = useEnabledLanguages().map(({ id }) => id);

  const saveProgress = (): void => {
    const result = markExerciseCompleted(store, exerciseId);
    if (result !== "saved") showSaveFailure(result, saveProgress);
  };

  const [session] = useState(() =>
    createExerciseSession({
      exerciseId,
      graphemes,
      host,
      safeHeight: host.screenHeight - top - bottom,
      settings,
      languageIds,
      onComplete: saveProgress,
    }),
  );
  return useStore(session);
};
