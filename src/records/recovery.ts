import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { type KeyOffset, parseKeyOffset } from "./calibration";
import { findClosedObjects, parseJson } from "./jsonObjects";
import { type Macro, parseMacro } from "./macros";
import {
  FORMAT_VERSION,
  type JsonObject,
  readList,
  RECORD_KEYS,
  type RecordStatus,
  type StoredList,
  toJsonObject,
  writeRecord,
} from "./record";
import { type KeyRemap, parseRemap } from "./remaps";

// The app reads every list record through this file. The keyboards use
// `readList`, which finds no items in truncated JSON until the app repairs it.

export interface LoadedList<Item> extends StoredList<Item> {
  /** The status to show. It stays "damaged" from a repair to the next save. */
  status: RecordStatus;
}

const VERSION_PATTERN = /^\s*\{\s*"version"\s*:\s*(\d+)/;
const ITEMS_PATTERN = /"items"\s*:\s*\[/;

const findCompleteItems = (text: string): JsonObject[] => {
  const start = text.search(ITEMS_PATTERN);
  if (start < 0) return [];
  return findClosedObjects(text.slice(start)).map(parseJson).map(toJsonObject);
};

/**
 * Reads a list record. If its JSON is invalid, returns the complete items and
 * rewrites the record with them; `writeRecord` keeps the damaged text first.
 */
const loadList = <Item>(
  store: SharedStore,
  key: string,
  parseItem: (fields: JsonObject) => Item | null,
): LoadedList<Item> => {
  const list = readList(store, key, parseItem);
  const { record } = list;
  if (record.fields.repaired === true) return { ...list, status: "damaged" };
  if (record.status !== "damaged" || record.fields.version !== undefined) {
    return { ...list, status: record.status };
  }
  if (Number(VERSION_PATTERN.exec(record.text)?.[1]) > FORMAT_VERSION) {
    const status = "newer";
    return { record: { ...record, status }, items: [], status };
  }

  const items = findCompleteItems(record.text)
    .map(parseItem)
    .filter((item) => item !== null);
  const fields = { items, repaired: true };
  return items.length > 0 && writeRecord(store, record, fields)
    ? { ...readList(store, key, parseItem), status: "damaged" }
    : { record, items, status: "damaged" };
};

export const loadMacros = (store: SharedStore): LoadedList<Macro> =>
  loadList(store, RECORD_KEYS.macros, parseMacro);

export const loadRemaps = (
  store: SharedStore,
  graphemes: Graphemes,
): LoadedList<KeyRemap> =>
  loadList(store, RECORD_KEYS.remaps, (fields) =>
    parseRemap(graphemes, fields),
  );

export const loadKeyOffsets = (store: SharedStore): LoadedList<KeyOffset> =>
  loadList(store, RECORD_KEYS.calibration, parseKeyOffset);

/** Makes the complete items of every truncated list visible to the keyboard. */
export const repairLists = (store: SharedStore, graphemes: Graphemes): void => {
  loadMacros(store);
  loadRemaps(store, graphemes);
  loadKeyOffsets(store);
};
