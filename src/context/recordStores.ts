import { createStore, type StoreApi } from "zustand";

import { readPracticeProgress } from "@/records/practice";
import { listKeys, type StoredRecord } from "@/records/record";
import { loadMacros, loadRemaps } from "@/records/recovery";
import { readSettings } from "@/records/settings";
import { loadCalibration } from "@/records/storedCalibration";
import { RECORD_KEYS } from "@/schema/records";
import type { Services } from "@/services/services";
import type { SharedStore } from "@/services/sharedStore";

/** Each stored record is listed under its key. */
const LOADERS = {
  settings: ({ store }: Services) => {
    const { record, settings } = readSettings(store);
    return { record, settings, status: record.status };
  },
  macros: ({ store }: Services) => loadMacros(store),
  remaps: ({ store, graphemes }: Services) => loadRemaps(store, graphemes),
  calibration: ({ store }: Services) => loadCalibration(store),
  /** Only the keys, or null if unreadable: the texts can total megabytes. */
  clips: ({ store }: Services) => ({
    keys: listKeys(store, RECORD_KEYS.clipPrefix),
  }),
  practice: ({ store }: Services) => readPracticeProgress(store),
  keyboardStatus: ({ keyboardSystem }: Services) => keyboardSystem.getStatus(),
  systemLanguages: ({ locales }: Services) => ({
    tags: locales.getLanguageTags(),
  }),
};

export type RecordName = keyof typeof LOADERS;

export type Records = {
  [Name in RecordName]: ReturnType<(typeof LOADERS)[Name]>;
};

type RecordStore<Value> = StoreApi<Value> & { reloadRecord: () => void };

export type RecordStores = {
  [Name in RecordName]: RecordStore<Records[Name]>;
};

const isSameRecord = (first?: StoredRecord, second?: StoredRecord): boolean =>
  first !== undefined &&
  first.status === second?.status &&
  first.text === second.text;

/** The state keeps its identity while the stored record is unchanged. */
const createRecordStore = (
  loadValue: () => object & { record?: StoredRecord },
): RecordStore<object> => {
  const store = createStore(loadValue);
  const reloadRecord = (): void => {
    const value = loadValue();
    if (isSameRecord(value.record, store.getState().record)) return;
    store.setState(value, true);
  };
  return { ...store, reloadRecord };
};

export const createRecordStores = (services: Services): RecordStores =>
  Object.fromEntries(
    Object.entries(LOADERS).map(([name, loadValue]) => [
      name,
      createRecordStore(() => loadValue(services)),
    ]),
  ) as RecordStores;

/** Wraps `store` so that each write reloads the records that it changed. */
export const observeWrites = (
  store: SharedStore,
  recordStores: RecordStores,
): SharedStore => {
  const reloadKeys = (keys: string[]): void => {
    const names = keys.map((key) =>
      key.startsWith(RECORD_KEYS.clipPrefix) ? "clips" : key,
    );
    for (const [name, { reloadRecord }] of Object.entries(recordStores)) {
      if (names.includes(name)) reloadRecord();
    }
  };
  return {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    set: (key, value) => {
      store.set(key, value);
      reloadKeys([key]);
    },
    remove: (keys) => {
      try {
        store.remove(keys);
      } finally {
        // A failed call may have removed some of the keys.
        reloadKeys(keys);
      }
    },
  };
};
