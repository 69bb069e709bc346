import type { SharedStore } from "@/services/sharedStore";

export const FORMAT_VERSION = 1;

export const RECORD_KEYS = {
  settings: "settings",
  macros: "macros",
  remaps: "remaps",
  calibration: "calibration",
  clipboardState: "clipboardState",
  quickSettings: "quickSettings",
  recentEmoji: "recentEmoji",
  clipPrefix: "clip:",
  damagedPrefix: "damaged:",
};

export type JsonObject = Record<string, unknown>;

/**
 * - `damaged`: the text is not a versioned JSON object.
 * - `unreadable`: the store threw, so the record may well be intact.
 * - `newer`: a later release wrote the record.
 */
export type RecordStatus =
  "valid" | "absent" | "damaged" | "unreadable" | "newer";

export interface StoredRecord {
  key: string;
  status: RecordStatus;
  /** The stored text, or "" when there is none. */
  text: string;
  /** Empty unless the text is a JSON object of the current format version. */
  fields: JsonObject;
}

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export const isFiniteNumber = (value: unknown): value is number =>
  Number.isFinite(value);

export const toJsonObject = (value: unknown): JsonObject =>
  isJsonObject(value) ? value : {};

export const toText = (value: unknown): string =>
  typeof value === "string" ? value : "";

export const formatTimestamp = (epochMs: number): string =>
  new Date(epochMs).toISOString();

const parseObject = (text: string): JsonObject => {
  try {
    return toJsonObject(JSON.parse(text));
  } catch {
    return {};
  }
};

export const readRecord = (store: SharedStore, key: string): StoredRecord => {
  let text: string | null;
  try {
    text = store.get(key);
  } catch {
    return { key, status: "unreadable", text: "", fields: {} };
  }
  if (text === null) return { key, status: "absent", text: "", fields: {} };

  const fields = parseObject(text);
  const { version } = fields;
  if (version === FORMAT_VERSION) return { key, status: "valid", text, fields };
  const isNewer = isFiniteNumber(version) && version > FORMAT_VERSION;
  return { key, status: isNewer ? "newer" : "damaged", text, fields: {} };
};

export interface StoredList<Item> {
  /** Has the status "damaged" if any item was invalid. */
  record: StoredRecord;
  items: Item[];
}

/** Reads the `items` of a record and keeps those that `parseItem` accepts. */
export const readList = <Item>(
  store: SharedStore,
  key: string,
  parseItem: (fields: JsonObject) => Item | null,
): StoredList<Item> => {
  const record = readRecord(store, key);
  if (record.status !== "valid") return { record, items: [] };

  const damaged: StoredRecord = { ...record, status: "damaged" };
  const values = record.fields.items;
  if (!Array.isArray(values)) return { record: damaged, items: [] };
  const items = values
    .map((value) => parseItem(toJsonObject(value)))
    .filter((item) => item !== null);
  return { record: items.length < values.length ? damaged : record, items };
};

const tryWrite = (write: () => void): boolean => {
  try {
    write();
    return true;
  } catch {
    return false;
  }
};

/** Runs `write`, and once more if it throws. Returns whether it succeeded. */
export const writeWithRetry = (write: () => void): boolean =>
  tryWrite(write) || tryWrite(write);

/** Copies damaged text to the first unused `damaged:<key>:<index>` entry. */
const preserveDamagedText = (
  store: SharedStore,
  record: StoredRecord,
): void => {
  for (let index = 0; ; index += 1) {
    const key = `${RECORD_KEYS.damagedPrefix}${record.key}:${index}`;
    const existingText = store.get(key);
    if (existingText === null || existingText === record.text) {
      store.set(key, record.text);
      return;
    }
  }
};

/**
 * Replaces `previous`, which the caller has just read, with `fields`. Returns
 * false if the write failed or would destroy an unreadable or newer record.
 */
export const writeRecord = (
  store: SharedStore,
  previous: StoredRecord,
  fields: object,
): boolean => {
  const { key, status } = previous;
  if (status === "unreadable" || status === "newer") return false;
  const text = JSON.stringify({ version: FORMAT_VERSION, ...fields });
  return writeWithRetry(() => {
    if (status === "damaged") preserveDamagedText(store, previous);
    store.set(key, text);
  });
};

export const removeRecord = (store: SharedStore, key: string): boolean =>
  writeWithRetry(() => store.remove(key));
