import {
  CALIBRATION,
  VERSION_1_KEYS,
  type KeyOffset,
} from "@/schema/calibration";
import { LIMITS } from "@/schema/limits";
import { RECORD_KEYS } from "@/schema/records";

import { isFiniteNumber, type JsonObject, toJsonObject, toText } from "./json";
import { clamp } from "./numbers";
import type { ListFormat, Migration } from "./record";

export const parseKeyOffset = (fields: JsonObject): KeyOffset | null => {
  const { row, x, dx, dy, n } = fields;
  if (!isFiniteNumber(row) || !isFiniteNumber(x)) return null;
  if (!isFiniteNumber(dx) || !isFiniteNumber(dy)) return null;
  if (!isFiniteNumber(n)) return null;
  return {
    row: Math.floor(clamp(row, CALIBRATION.unknownRow, CALIBRATION.maxRow)),
    x: clamp(x, 0, 1),
    dx: clamp(dx, -1, 1),
    dy: clamp(dy, -1, 1),
    n: clamp(n, 0, LIMITS.samplesPerKey),
  };
};

const getVersion1Position = (keyId: string): Pick<KeyOffset, "row" | "x"> => {
  const { letterRows, keysPerRow, spacebarId, spacebarX } = VERSION_1_KEYS;
  if (keyId === spacebarId) {
    return { row: CALIBRATION.spacebarRow, x: spacebarX };
  }
  for (const [index, letters] of letterRows.entries()) {
    const column = keyId.length === 1 ? letters.indexOf(keyId) : -1;
    if (column < 0) continue;
    const margin = (keysPerRow - letters.length) / 2;
    return { row: index + 1, x: (margin + column + 0.5) / keysPerRow };
  }
  return { row: CALIBRATION.unknownRow, x: 0 };
};

/** Replaces the `keyId` of a version 1 item with `row` and `x`. */
export const migrateKeyOffset = (fields: JsonObject): JsonObject => {
  const { keyId, ...otherFields } = fields;
  if (toText(keyId) === "") return fields;
  return { ...otherFields, ...getVersion1Position(toText(keyId)) };
};

const migrateToPositions: Migration = (fields) =>
  Array.isArray(fields.items)
    ? { ...fields, items: fields.items.map(toJsonObject).map(migrateKeyOffset) }
    : fields;

/** The record also holds `sampleCount`, which only the app reads. */
export const CALIBRATION_FORMAT: ListFormat<KeyOffset> = {
  key: RECORD_KEYS.calibration,
  migrations: [migrateToPositions],
  parseItem: parseKeyOffset,
};
