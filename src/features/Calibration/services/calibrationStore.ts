import { createStore, type StoreApi } from "zustand";

import { getSampleCount } from "@/common/storedRecords";
import type { Drawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";
import type { KeyOffset } from "@/records/calibration";
import { writeRecord } from "@/records/record";
import { type LoadedList, loadKeyOffsets } from "@/records/recovery";
import type { SharedStore } from "@/services/sharedStore";

import {
  addSample,
  measureTouch,
  type Rejection,
  type Sample,
} from "./samples";
import { getSentence } from "./sentences";

const SAMPLES_PER_SAVE = 20;

/** The fields of the calibration record. */
interface Calibration {
  items: KeyOffset[];
  sampleCount: number;
}

export const applySamples = (
  stored: LoadedList<KeyOffset>,
  samples: Sample[],
): Calibration => ({
  items: samples.reduce(addSample, stored.items),
  sampleCount: getSampleCount(stored) + samples.length,
});

export interface Progress {
  completedSentenceCount: number;
  /** The index of the next character in the current sentence. */
  characterIndex: number;
  /** Why the last touch was not a sample, or null if it was. */
  rejection: Rejection | null;
}

const INITIAL_PROGRESS: Progress = {
  completedSentenceCount: 0,
  characterIndex: 0,
  rejection: null,
};

const advanceProgress = ({
  completedSentenceCount,
  characterIndex,
}: Progress): Progress =>
  characterIndex + 1 < getSentence(completedSentenceCount).length
    ? {
        completedSentenceCount,
        characterIndex: characterIndex + 1,
        rejection: null,
      }
    : {
        ...INITIAL_PROGRESS,
        completedSentenceCount: completedSentenceCount + 1,
      };

export interface CalibrationState {
  stored: LoadedList<KeyOffset>;
  /** Kept after a failed write, so that the next save includes them. */
  unsavedSamples: Sample[];
  progress: Progress;
  /** Returns null if the touch was a sample. */
  recordTouch: (point: Point, drawing: Drawing) => Rejection | null;
  saveSamples: () => void;
  reloadCalibration: () => void;
  resetCalibration: () => void;
}

export const createCalibrationStore = (
  store: SharedStore,
  onSaveFailure: (retryWrite: () => void) => void,
): StoreApi<CalibrationState> =>
  createStore<CalibrationState>((set, get) => ({
    stored: loadKeyOffsets(store),
    unsavedSamples: [],
    progress: INITIAL_PROGRESS,

    recordTouch: (point, drawing) => {
      const previous = get().progress;
      const sentence = getSentence(previous.completedSentenceCount);
      const result = measureTouch(
        drawing,
        point,
        sentence[previous.characterIndex],
      );
      if (typeof result === "string") {
        set({ progress: { ...previous, rejection: result } });
        return result;
      }
      const progress = advanceProgress(previous);
      const unsavedSamples = [...get().unsavedSamples, result];
      set({ progress, unsavedSamples });
      const isSentenceComplete = progress.characterIndex === 0;
      if (
        isSentenceComplete ||
        unsavedSamples.length % SAMPLES_PER_SAVE === 0
      ) {
        get().saveSamples();
      }
      return null;
    },

    saveSamples: () => {
      const { unsavedSamples, saveSamples } = get();
      if (unsavedSamples.length === 0) return;
      const stored = loadKeyOffsets(store);
      if (
        writeRecord(store, stored.record, applySamples(stored, unsavedSamples))
      ) {
        set({ stored: loadKeyOffsets(store), unsavedSamples: [] });
      } else {
        onSaveFailure(saveSamples);
      }
    },

    reloadCalibration: () => set({ stored: loadKeyOffsets(store) }),

    resetCalibration: () => {
      const empty: Calibration = { items: [], sampleCount: 0 };
      if (writeRecord(store, loadKeyOffsets(store).record, empty)) {
        set({
          stored: loadKeyOffsets(store),
          unsavedSamples: [],
          progress: INITIAL_PROGRESS,
        });
      } else {
        onSaveFailure(get().resetCalibration);
      }
    },
  }));
