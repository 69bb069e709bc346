import type { SharedStore } from "@/services/sharedStore";

import { clamp, LIMITS } from "./limits";
import {
  isFiniteNumber,
  type JsonObject,
  readList,
  RECORD_KEYS,
  type StoredList,
  toText,
} from "./record";

/** The mean of `n` taps' offsets, in fractions of the key's cell size. */
export interface KeyOffset {
  keyId: string;
  dx: number;
  dy: number;
  n: number;
}

export const parseKeyOffset = (fields: JsonObject): KeyOffset | null => {
  const keyId = toText(fields.keyId);
  const { dx, dy, n } = fields;
  if (keyId === "" || !isFiniteNumber(n)) return null;
  if (!isFiniteNumber(dx) || !isFiniteNumber(dy)) return null;
  return {
    keyId,
    dx: clamp(dx, -1, 1),
    dy: clamp(dy, -1, 1),
    n: clamp(n, 0, LIMITS.samplesPerKey),
  };
};

/** The record also holds `sampleCount`, which only the app reads. */
export const readKeyOffsets = (store: SharedStore): StoredList<KeyOffset> =>
  readList(store, RECORD_KEYS.calibration, parseKeyOffset);
