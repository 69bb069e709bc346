import type { KeyOffset } from "@/schema/calibration";
import { MAX_COUNTER } from "@/schema/limits";
import type { WriteResult } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

import { CALIBRATION_FORMAT } from "./calibration";
import { isFiniteNumber } from "./json";
import { clamp } from "./numbers";
import { type LoadedList, loadList, saveList } from "./recovery";

/** The fields of the calibration record. */
export interface Calibration {
  items: KeyOffset[];
  /** Unlike an item's `n`, it is not capped at `LIMITS.samplesPerKey`. */
  sampleCount: number;
}

export interface LoadedCalibration extends LoadedList<KeyOffset>, Calibration {}

const getPositionId = ({ row, x }: Pick<KeyOffset, "row" | "x">): string =>
  `${row}:${x}`;

/** Falls back to the sum of the items' counts if the stored total is missing. */
export const loadCalibration = (store: SharedStore): LoadedCalibration => {
  const list = loadList(store, CALIBRATION_FORMAT);
  const storedCount = list.record.fields.sampleCount;
  const count = isFiniteNumber(storedCount)
    ? storedCount
    : list.items.reduce((sum, offset) => sum + offset.n, 0);
  return { ...list, sampleCount: Math.floor(clamp(count, 0, MAX_COUNTER)) };
};

export const saveCalibration = (
  store: SharedStore,
  previous: LoadedCalibration,
  { items, sampleCount }: Calibration,
): WriteResult =>
  saveList(store, previous, { items, sampleCount }, getPositionId);
