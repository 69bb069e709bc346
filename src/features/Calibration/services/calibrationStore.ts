import { createStore, type StoreApi } from "zustand";

import type { WriteFailure } from "@/records/saveFailure";
import {
  type Calibration,
  loadCalibration,
  saveCalibration,
} from "@/records/storedCalibration";
import type { KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";
import type { SharedStore } from "@/services/sharedStore";

import { applyTouch, createProgress, type Progress } from "./progress";
import { addSample, type Sample } from "./samples";
import { locateCharacter } from "./sentences";

const SAMPLES_PER_SAVE = 20;

const EMPTY_CALIBRATION: Calibration = { items: [], sampleCount: 0 };

export const applySamples = (
  { items, sampleCount }: Calibration,
  samples: Sample[],
): Calibration => ({
  items: samples.reduce(addSample, items),
  sampleCount: sampleCount + samples.length,
});

/** The state of one visit to the Calibration screen, in one language. */
export interface CalibrationState {
  /** Kept after a failed write, so that the next save includes them. */
  unsavedSamples: Sample[];
  progress: Progress;
  recordTouch: (keys: KeyDrawing[], point: Point) => void;
  saveSamples: () => void;
  resetCalibration: () => void;
}

interface CalibrationListeners {
  onSaveFailure: (failure: WriteFailure, retryWrite: () => void) => void;
  onReset: () => void;
}

export const createCalibrationStore = (
  store: SharedStore,
  languageTag: string,
  { onSaveFailure, onReset }: CalibrationListeners,
): StoreApi<CalibrationState> =>
  createStore<CalibrationState>((set, get) => ({
    unsavedSamples: [],
    progress: createProgress(languageTag),

    recordTouch: (keys, point) => {
      const { progress, sample } = applyTouch(get().progress, keys, point);
      if (sample === null) {
        set({ progress });
        return;
      }
      const unsavedSamples = [...get().unsavedSamples, sample];
      set({ progress, unsavedSamples });
      const isSentenceComplete =
        locateCharacter(progress.sentences, progress.textIndex)
          .characterIndex === 0;
      if (
        isSentenceComplete ||
        unsavedSamples.length % SAMPLES_PER_SAVE === 0
      ) {
        get().saveSamples();
      }
    },

    saveSamples: () => {
      const { unsavedSamples, saveSamples } = get();
      if (unsavedSamples.length === 0) return;
      const stored = loadCalibration(store);
      const updated = applySamples(stored, unsavedSamples);
      const result = saveCalibration(store, stored, updated);
      if (result === "saved") set({ unsavedSamples: [] });
      else onSaveFailure(result, saveSamples);
    },

    resetCalibration: () => {
      const stored = loadCalibration(store);
      const result = saveCalibration(store, stored, EMPTY_CALIBRATION);
      if (result !== "saved") {
        onSaveFailure(result, get().resetCalibration);
        return;
      }
      set({ unsavedSamples: [], progress: createProgress(languageTag) });
      onReset();
    },
  }));
