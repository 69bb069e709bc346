import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { exceedsLength } from "./characters";
import { clamp, LIMITS } from "./limits";
import {
  formatTimestamp,
  isFiniteNumber,
  readRecord,
  RECORD_KEYS,
  removeRecord,
  type StoredRecord,
  toText,
  writeRecord,
} from "./record";

export interface Clip {
  /** The store key without its prefix. */
  id: string;
  text: string;
  pinned: boolean;
  copiedAt: string;
  /** Orders clips independently of the clock: the highest is the newest. */
  sequence: number;
}

export const getClipKey = (id: string): string => RECORD_KEYS.clipPrefix + id;

export const parseClip = ({ key, fields }: StoredRecord): Clip | null => {
  const text = toText(fields.text);
  if (text === "" || !isFiniteNumber(fields.sequence)) return null;
  return {
    id: key.slice(RECORD_KEYS.clipPrefix.length),
    text,
    pinned: fields.pinned === true,
    copiedAt: toText(fields.copiedAt),
    sequence: Math.floor(clamp(fields.sequence, 0, LIMITS.counter)),
  };
};

/** Returns null if the clip is absent, unreadable or invalid. */
export const readClip = (store: SharedStore, id: string): Clip | null =>
  parseClip(readRecord(store, getClipKey(id)));

/** Returns null if the store cannot be listed. */
const listClipKeys = (store: SharedStore): string[] | null => {
  try {
    return store.keys().filter((key) => key.startsWith(RECORD_KEYS.clipPrefix));
  } catch {
    return null;
  }
};

/**
 * Returns the valid clips, newest first, or null if listing them fails. A caller
 * passes `mapText` to avoid holding every clip's full text at once.
 */
export const readClips = (
  store: SharedStore,
  mapText: (text: string) => string = (text) => text,
): Clip[] | null =>
  listClipKeys(store)
    ?.sort()
    .flatMap((key) => {
      const clip = parseClip(readRecord(store, key));
      return clip === null ? [] : { ...clip, text: mapText(clip.text) };
    })
    .sort((first, second) => second.sequence - first.sequence) ?? null;

export const writeClip = (store: SharedStore, clip: Clip): boolean =>
  writeRecord(store, readRecord(store, getClipKey(clip.id)), clip);

export type AddClipResult = "added" | "empty" | "tooLong" | "failed";

/** Makes `text` the newest clip and evicts unpinned clips over the limit. */
export const addClip = (
  store: SharedStore,
  graphemes: Graphemes,
  text: string,
  epochMs: number,
): AddClipResult => {
  if (text === "") return "empty";
  if (exceedsLength(graphemes, text, LIMITS.clipLength)) return "tooLong";
  const clips = readClips(store, (stored) => (stored === text ? text : ""));
  if (clips === null) return "failed";

  const duplicate = clips.find((clip) => clip.text === text);
  const sequence = clips.length > 0 ? clips[0].sequence + 1 : 1;
  const added: Clip = {
    id: duplicate?.id ?? `${epochMs}-${sequence}`,
    text,
    pinned: duplicate?.pinned ?? false,
    copiedAt: formatTimestamp(epochMs),
    sequence,
  };
  if (!writeClip(store, added)) return "failed";

  const others = clips.filter((clip) => clip !== duplicate);
  const unpinned = [added, ...others].filter((clip) => !clip.pinned);
  for (const clip of unpinned.slice(LIMITS.clipCount)) {
    removeRecord(store, getClipKey(clip.id));
  }
  return "added";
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
  return writeRecord(store, record, { changeToken });
};
