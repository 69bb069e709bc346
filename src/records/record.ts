import {
  RECORD_KEYS,
  type RecordStatus,
  type WriteResult,
} from "@/schema/records";
import { isStoreFullError, type SharedStore } from "@/services/sharedStore";

import {
  isFiniteNumber,
  type JsonObject,
  parseJson,
  toJsonObject,
} from "./json";

/**
 * Converts a record's fields to the next version, keeping those that it doesn't
 * know. A record's migrations are listed from version 1 on, so its current
 * version is their count plus one.
 */
export type Migration = (fields: JsonObject) => JsonObject;

export interface StoredRecord {
  key: string;
  /** The current version of this record's format, which a write stores. */
  version: number;
  status: RecordStatus;
  /** The stored text, or "" when there is none. */
  text: string;
  /** Migrated to `version`. Empty if the text or its version is not usable. */
  fields: JsonObject;
}

export const formatTimestamp = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** Reads the text of an entry without parsing it. Any text counts as valid. */
export const readEntry = (store: SharedStore, key: string): StoredRecord => {
  const empty = { key, version: 1, text: "", fields: {} };
  try {
    const text = store.get(key);
    if (text === null) return { ...empty, status: "absent" };
    return { ...empty, status: "valid", text };
  } catch {
    return { ...empty, status: "unreadable" };
  }
};

/** Parses the result of `readEntry`. Migrations run in memory only. */
export const parseEntry = (
  entry: StoredRecord,
  migrations: Migration[] = [],
): StoredRecord => {
  const record = { ...entry, version: migrations.length + 1 };
  if (entry.status !== "valid") return record;

  let fields = toJsonObject(parseJson(entry.text));
  const storedVersion = isFiniteNumber(fields.version) ? fields.version : 0;
  if (storedVersion > record.version) return { ...record, status: "newer" };
  if (storedVersion < 1 || !Number.isInteger(storedVersion)) {
    return { ...record, status: "corrupt" };
  }
  for (const migrate of migrations.slice(storedVersion - 1)) {
    fields = migrate(fields);
  }
  return { ...record, fields };
};

export const readRecord = (
  store: SharedStore,
  key: string,
  migrations: Migration[] = [],
): StoredRecord => parseEntry(readEntry(store, key), migrations);

/** A record whose `items` field is an array of objects. */
export interface ListFormat<Item> {
  key: string;
  migrations: Migration[];
  /** Returns null if the item is invalid. */
  parseItem: (fields: JsonObject) => Item | null;
}

export interface StoredList<Item> {
  /** Has the status "corrupt" if any item was invalid. */
  record: StoredRecord;
  items: Item[];
}

/** Keeps the `items` of `record` that `parseItem` accepts. */
export const parseList = <Item>(
  record: StoredRecord,
  parseItem: (fields: JsonObject) => Item | null,
): StoredList<Item> => {
  if (record.status !== "valid") return { record, items: [] };

  const corrupt: StoredRecord = { ...record, status: "corrupt" };
  const values = record.fields.items;
  if (!Array.isArray(values)) return { record: corrupt, items: [] };
  const items = values
    .map((value) => parseItem(toJsonObject(value)))
    .filter((item) => item !== null);
  return { record: items.length < values.length ? corrupt : record, items };
};

export const readList = <Item>(
  store: SharedStore,
  { key, migrations, parseItem }: ListFormat<Item>,
): StoredList<Item> => parseList(readRecord(store, key, migrations), parseItem);

const tryWrite = (write: () => void): WriteResult => {
  try {
    write();
    return "saved";
  } catch (error) {
    return isStoreFullError(error) ? "full" : "failed";
  }
};

/** Runs `write`, and once more if it fails for a reason other than space. */
export const writeWithRetry = (write: () => void): WriteResult => {
  const result = tryWrite(write);
  return result === "failed" ? tryWrite(write) : result;
};

/** Returns whether the entries are gone. */
export const removeRecords = (store: SharedStore, keys: string[]): boolean =>
  keys.length === 0 || writeWithRetry(() => store.remove(keys)) === "saved";

/** Returns the sorted keys that start with `prefix`, or null on failure. */
export const listKeys = (
  store: SharedStore,
  prefix: string,
): string[] | null => {
  try {
    return store
      .keys()
      .filter((key) => key.startsWith(prefix))
      .sort();
  } catch {
    return null;
  }
};

/**
 * Writes `changes` over the fields of `previous`, which the caller has just
 * read. It fails rather than destroy an unreadable or newer record.
 */
export const writeRecord = (
  store: SharedStore,
  previous: StoredRecord,
  changes: object,
): WriteResult => {
  const { key, version, status } = previous;
  if (status === "unreadable" || status === "newer") return "failed";
  // `version` comes first so that a truncated record still has it.
  const fields = Object.assign({ version }, previous.fields, changes);
  const text = JSON.stringify({ ...fields, version });
  const result = writeWithRetry(() => store.set(key, text));
  if (result !== "full") return result;

  // Copies of corrupt records give up their space to live data.
  removeRecords(store, listKeys(store, RECORD_KEYS.corruptCopyPrefix) ?? []);
  return tryWrite(() => store.set(key, text));
};
