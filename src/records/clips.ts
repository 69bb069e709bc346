import { LIMITS } from "@/schema/limits";
import {
  type AddClipResult,
  type Clip,
  type ClipSummary,
  RECORD_KEYS,
  type WriteResult,
} from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { createExcerpt, shortenClipJson } from "./clipExcerpt";
import { exceedsLength } from "./graphemeCount";
import { toCounter, toText } from "./json";
import {
  formatTimestamp,
  listKeys,
  parseEntry,
  readEntry,
  readRecord,
  removeRecords,
  type StoredRecord,
  writeRecord,
} from "./record";

const CLIP_FIELD_NAMES = ["text", "pinned", "copiedAt", "sequence"];

export const getClipKey = (id: string): string => RECORD_KEYS.clipPrefix + id;

export const parseClip = ({ key, fields }: StoredRecord): Clip | null => {
  const text = toText(fields.text);
  const sequence = toCounter(fields.sequence);
  if (text === "" || sequence === null) return null;
  return {
    id: key.slice(RECORD_KEYS.clipPrefix.length),
    text,
    pinned: fields.pinned === true,
    copiedAt: toText(fields.copiedAt),
    sequence,
  };
};

/** Returns null if the clip is absent, unreadable or invalid. */
export const readClip = (store: SharedStore, id: string): Clip | null =>
  parseClip(readRecord(store, getClipKey(id)));

/** Parses only the two ends of the entry, unless a field lies between them. */
const readClipSummary = (
  store: SharedStore,
  key: string,
): ClipSummary | null => {
  const entry = readEntry(store, key);
  const shortened = parseEntry({ ...entry, text: shortenClipJson(entry.text) });
  const isComplete = CLIP_FIELD_NAMES.every((name) => name in shortened.fields);
  const clip = parseClip(isComplete ? shortened : parseEntry(entry));
  if (clip === null) return null;
  const { id, pinned, copiedAt, sequence, text } = clip;
  return { id, pinned, copiedAt, sequence, excerpt: createExcerpt(text) };
};

/** Returns the valid clips, newest first, or null if listing them fails. */
export const readClipSummaries = (store: SharedStore): ClipSummary[] | null =>
  listKeys(store, RECORD_KEYS.clipPrefix)
    ?.flatMap((key) => readClipSummary(store, key) ?? [])
    .sort((first, second) => second.sequence - first.sequence) ?? null;

export const writeClip = (store: SharedStore, clip: Clip): WriteResult =>
  writeRecord(store, readRecord(store, getClipKey(clip.id)), clip);

/** Makes `text` the newest clip and evicts unpinned clips over the limit. */
export const addClip = (
  store: SharedStore,
  graphemes: Graphemes,
  text: string,
  epochMs: number,
): AddClipResult => {
  if (text === "") return "empty";
  if (text.length > LIMITS.clipUnits) return "tooLong";
  if (exceedsLength(graphemes, text, LIMITS.clipLength)) return "tooLong";
  const clips = readClipSummaries(store);
  if (clips === null) return "failed";

  const excerpt = createExcerpt(text);
  const duplicate = clips.find(
    (clip) =>
      clip.excerpt === excerpt && readClip(store, clip.id)?.text === text,
  );
  const sequence = clips.length > 0 ? clips[0].sequence + 1 : 1;
  const pinned = duplicate?.pinned ?? false;
  const result = writeClip(store, {
    id: duplicate?.id ?? `${epochMs}-${sequence}`,
    text,
    pinned,
    copiedAt: formatTimestamp(epochMs),
    sequence,
  });
  if (result !== "saved") return result;

  const others = clips.filter((clip) => clip !== duplicate && !clip.pinned);
  const evicted = others.slice(LIMITS.clipCount - (pinned ? 0 : 1));
  removeRecords(
    store,
    evicted.map(({ id }) => getClipKey(id)),
  );
  return "saved";
};

/**
 * Stores the clipboard's change token and returns whether it differs from the
 * stored one. Capturing only on a change keeps a deleted clip from returning.
 */
export const updateChangeToken = (
  store: SharedStore,
  changeToken: string,
): boolean => {
  const record = readRecord(store, RECORD_KEYS.clipboardState);
  if (record.fields.changeToken === changeToken) return false;
  return writeRecord(store, record, { changeToken }) === "saved";
};
