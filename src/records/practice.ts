import { RECORD_KEYS, type WriteResult } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

import { readRecord, type StoredRecord, writeRecord } from "./record";

/** In the order in which they are offered. */
export const EXERCISE_IDS = [
  "symbols",
  "capitals",
  "accents",
  "trackpad",
  "words",
  "selection",
  "undo",
  "macro",
  "search",
] as const;

export type ExerciseId = (typeof EXERCISE_IDS)[number];

interface PracticeProgress {
  record: StoredRecord;
  completedIds: ExerciseId[];
  /** The user has closed the invitation on Home. */
  isOfferDismissed: boolean;
}

/** Includes the ids that only a later release knows. */
const getStoredIds = ({ fields }: StoredRecord): unknown[] =>
  Array.isArray(fields.completedIds) ? fields.completedIds : [];

export const readPracticeProgress = (store: SharedStore): PracticeProgress => {
  const record = readRecord(store, RECORD_KEYS.practice);
  const storedIds = getStoredIds(record);
  return {
    record,
    completedIds: EXERCISE_IDS.filter((id) => storedIds.includes(id)),
    isOfferDismissed: record.fields.isOfferDismissed === true,
  };
};

export const markExerciseCompleted = (
  store: SharedStore,
  id: ExerciseId,
): WriteResult => {
  const record = readRecord(store, RECORD_KEYS.practice);
  const completedIds = [...new Set([...getStoredIds(record), id])];
  return writeRecord(store, record, { completedIds });
};

export const dismissPracticeOffer = (store: SharedStore): WriteResult =>
  writeRecord(store, readRecord(store, RECORD_KEYS.practice), {
    isOfferDismissed: true,
  });
