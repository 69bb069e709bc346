import {
  type KeyRemap,
  type Macro,
  RECORD_KEYS,
  type RecordStatus,
  type WriteResult,
} from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { CALIBRATION_FORMAT } from "./calibration";
import { type JsonObject, parseJson } from "./json";
import { findClosedObjects } from "./jsonObjects";
import { omitMacroDefaults } from "./macroRules";
import { MACRO_FORMAT, readMacroParts } from "./macros";
import { compileMacro, findTemplateError } from "./macroTemplate";
import {
  type ListFormat,
  listKeys,
  parseEntry,
  parseList,
  readRecord,
  removeRecords,
  type StoredList,
  type StoredRecord,
  writeRecord,
  writeWithRetry,
} from "./record";
import { getRemapId } from "./remapRules";
import { createRemapFormat } from "./remaps";

// The app reads and writes every list record through this file. The keyboards
// use `readList`, which finds no items in truncated JSON until it is repaired.

export interface LoadedList<Item> extends StoredList<Item> {
  /** The status to show. It stays "corrupt" from a repair to the next save. */
  status: RecordStatus;
}

const VERSION_PATTERN = /^\s*\{\s*"version"\s*:\s*(\d+)/;
const ITEMS_PATTERN = /"items"\s*:\s*\[/;

const getCopyPrefix = (key: string): string =>
  `${RECORD_KEYS.corruptCopyPrefix}${key}:`;

/** A record has one copy. Release 1.0 also wrote copies with higher indexes. */
const getCopyKey = (key: string): string => `${getCopyPrefix(key)}0`;

/** Returns valid JSON with the version and the complete items of `text`. */
const rebuildListText = (text: string): string => {
  const version = Number(VERSION_PATTERN.exec(text)?.[1]) || 1;
  const start = text.search(ITEMS_PATTERN);
  const sources = start < 0 ? [] : findClosedObjects(text.slice(start));
  return JSON.stringify({ version, items: sources.map(parseJson) });
};

/** Copies the text of `corrupt` if it fits, then replaces it with `items`. */
const writeRepair = (
  store: SharedStore,
  corrupt: StoredRecord,
  items: object[],
): boolean =>
  writeWithRetry(() => store.set(getCopyKey(corrupt.key), corrupt.text)) !==
    "failed" &&
  writeRecord(store, corrupt, { items, repaired: true }) === "saved";

/**
 * Reads a list record. If its JSON is invalid, returns the complete items and
 * rewrites the record with them. Items also carry their unknown fields, so one
 * that is deleted and restored loses none.
 */
export const loadList = <Item extends object>(
  store: SharedStore,
  format: ListFormat<Item>,
): LoadedList<Item> => {
  const { key, migrations } = format;
  const parseItem = (fields: JsonObject): Item | null => {
    const item = format.parseItem(fields);
    return item === null ? null : { ...fields, ...item };
  };
  const record = readRecord(store, key, migrations);
  if (record.status !== "corrupt") {
    const list = parseList(record, parseItem);
    const isRepaired = record.fields.repaired === true;
    return { ...list, status: isRepaired ? "corrupt" : list.record.status };
  }

  const text = rebuildListText(record.text);
  const rebuilt = parseEntry({ ...record, status: "valid", text }, migrations);
  if (rebuilt.status === "newer") {
    const { status } = rebuilt;
    return { record: { ...record, status }, items: [], status };
  }
  const { items } = parseList(rebuilt, parseItem);
  const isRewritten = items.length > 0 && writeRepair(store, record, items);
  return {
    record: isRewritten ? readRecord(store, key, migrations) : record,
    items,
    status: "corrupt",
  };
};

/**
 * Replaces the items of `previous`, which the caller has just loaded, and writes
 * the other fields of `changes`. An item keeps the unknown fields of the stored
 * item with the same id. The record's corrupt copy is removed, because it could
 * hold text that this save deletes.
 */
export const saveList = <Item extends object>(
  store: SharedStore,
  previous: StoredList<Item>,
  changes: { items: Item[] } & JsonObject,
  getId: (item: Item) => string,
): WriteResult => {
  const { record } = previous;
  const storedItems = new Map(
    previous.items.map((item) => [getId(item), item]),
  );
  const result = writeRecord(store, record, {
    ...changes,
    items: changes.items.map((item) => ({
      ...storedItems.get(getId(item)),
      ...item,
    })),
    repaired: undefined,
  });
  if (result === "saved") {
    removeRecords(store, listKeys(store, getCopyPrefix(record.key)) ?? []);
  }
  return result;
};

export const loadMacros = (store: SharedStore): LoadedList<Macro> =>
  loadList(store, MACRO_FORMAT);

/** Derives each item's `template` and `checksum` from its expansion. */
export const saveMacros = (
  store: SharedStore,
  previous: StoredList<Macro>,
  items: Macro[],
): WriteResult =>
  saveList(
    store,
    previous,
    { items: items.map(compileMacro).map(omitMacroDefaults) },
    ({ id }) => id,
  );

/** An older release that edits an expansion leaves its template stale. */
const repairTemplates = (
  store: SharedStore,
  macros: LoadedList<Macro>,
): void => {
  const isRepairable = (macro: Macro): boolean =>
    readMacroParts(macro) === null && findTemplateError(macro) === null;
  if (macros.status === "valid" && macros.items.some(isRepairable))
    saveMacros(store, macros, macros.items);
};

export const loadRemaps = (
  store: SharedStore,
  graphemes: Graphemes,
): LoadedList<KeyRemap> => loadList(store, createRemapFormat(graphemes));

export const saveRemaps = (
  store: SharedStore,
  previous: StoredList<KeyRemap>,
  items: KeyRemap[],
): WriteResult => saveList(store, previous, { items }, getRemapId);

/**
 * Makes the complete items of every truncated list visible to the keyboard,
 * rebuilds stale templates, and removes each corrupt copy whose record has been
 * saved since it was made.
 */
export const repairLists = (store: SharedStore, graphemes: Graphemes): void => {
  const macros = loadMacros(store);
  repairTemplates(store, macros);
  const retainedKeys = [
    macros,
    loadRemaps(store, graphemes),
    loadList(store, CALIBRATION_FORMAT),
  ]
    .filter(({ status }) => status !== "valid" && status !== "absent")
    .map(({ record }) => getCopyKey(record.key));
  const copyKeys = listKeys(store, RECORD_KEYS.corruptCopyPrefix) ?? [];
  removeRecords(
    store,
    copyKeys.filter((key) => !retainedKeys.includes(key)),
  );
};
