import { RECORD_KEYS, type WriteResult } from "@/schema/records";
import type { SettingDefinition } from "@/schema/settingDefinitions";
import {
  DEFAULT_SETTINGS,
  SETTING_DEFINITIONS,
  type Settings,
} from "@/schema/settings";
import type { SharedStore } from "@/services/sharedStore";

import { isFiniteNumber, type JsonObject, toJsonObject, toText } from "./json";
import { clamp } from "./numbers";
import { readRecord, type StoredRecord, writeRecord } from "./record";

/** Clamps a number and drops a list's invalid ids. Returns null if invalid. */
export const parseSettingValue = (
  definition: SettingDefinition,
  value: unknown,
): SettingDefinition["defaultValue"] | null => {
  switch (definition.type) {
    case "boolean":
      return typeof value === "boolean" ? value : null;
    case "range":
      if (!isFiniteNumber(value)) return null;
      return Math.round(clamp(value, definition.min, definition.max));
    case "choice":
      return definition.values.find((choice) => choice === value) ?? null;
    case "idList": {
      if (!Array.isArray(value)) return null;
      const ids = new Set(value.map(toText).filter((id) => id !== ""));
      return [...ids].slice(0, definition.maxCount);
    }
  }
};

/** A missing or invalid field takes its value from `base`. */
export const parseSettings = (
  fields: JsonObject,
  base: Settings = DEFAULT_SETTINGS,
): Settings => {
  const values: JsonObject = {};
  for (const [name, definition] of Object.entries(SETTING_DEFINITIONS)) {
    const value = parseSettingValue(definition, fields[name]);
    if (value !== null) values[name] = value;
  }
  return { ...base, ...values };
};

export interface StoredSettings {
  record: StoredRecord;
  settings: Settings;
}

export const readSettings = (store: SharedStore): StoredSettings => {
  const record = readRecord(store, RECORD_KEYS.settings);
  return { record, settings: parseSettings(record.fields) };
};

/**
 * Writes `changes` over the settings in `previous`. Each of them, even one with
 * the stored value, gets `timestamp` in `changedAt`, which decides merges with
 * the keyboard's quick settings.
 */
export const writeSettings = (
  store: SharedStore,
  previous: StoredRecord,
  changes: JsonObject,
  timestamp: string,
): WriteResult => {
  const parsed: JsonObject = parseSettings(
    changes,
    parseSettings(previous.fields),
  );
  const values: JsonObject = {};
  const changedAt = { ...toJsonObject(previous.fields.changedAt) };
  for (const name of Object.keys(changes)) {
    values[name] = parsed[name] ?? changes[name];
    changedAt[name] = timestamp;
  }
  return writeRecord(store, previous, {
    ...values,
    updatedAt: timestamp,
    changedAt,
  });
};
