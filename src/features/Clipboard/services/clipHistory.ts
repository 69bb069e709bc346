import { type Clip, getClipKey, parseClip, writeClip } from "@/records/clips";
import { LIMITS } from "@/records/limits";
import {
  readRecord,
  RECORD_KEYS,
  type RecordStatus,
  removeRecord,
  type StoredRecord,
} from "@/records/record";
import type { SharedStore } from "@/services/sharedStore";

export interface ClipHistory {
  /** Newest first. */
  clips: Clip[];
  /** The most serious status among the clips' records. */
  status: RecordStatus;
  /** Every entry that holds copied text, including damaged text set aside. */
  records: StoredRecord[];
}

const DAMAGED_CLIP_PREFIX = RECORD_KEYS.damagedPrefix + RECORD_KEYS.clipPrefix;

const isClipKey = (key: string): boolean =>
  key.startsWith(RECORD_KEYS.clipPrefix);

/** Unlike `readClips`, reports the entries that it cannot show. */
export const loadClipHistory = (store: SharedStore): ClipHistory => {
  let keys: string[];
  try {
    keys = store.keys();
  } catch {
    return { clips: [], status: "unreadable", records: [] };
  }
  const records = keys
    .filter((key) => isClipKey(key) || key.startsWith(DAMAGED_CLIP_PREFIX))
    .sort()
    .map((key) => readRecord(store, key));

  const clips: Clip[] = [];
  const errorStatuses = new Set<RecordStatus>();
  for (const record of records.filter(({ key }) => isClipKey(key))) {
    const clip = parseClip(record);
    if (clip !== null) clips.push(clip);
    else
      errorStatuses.add(record.status === "valid" ? "damaged" : record.status);
  }
  clips.sort((first, second) => second.sequence - first.sequence);
  const status = (["unreadable", "newer", "damaged"] as const).find(
    (candidate) => errorStatuses.has(candidate),
  );
  return { clips, status: status ?? "valid", records };
};

export const countPins = (clips: Clip[]): number =>
  clips.filter((clip) => clip.pinned).length;

/** The number of unpinned clips that the next new clip will evict. */
export const countNextEvictions = (clips: Clip[]): number =>
  Math.max(0, clips.length - countPins(clips) + 1 - LIMITS.clipCount);

export type ClipChangeResult = "changed" | "movedToTop" | "pinLimit" | "failed";

/**
 * Unpinning a clip that the next copy would evict makes it the newest, so that
 * it stays as long as a fresh copy does. Unpinning itself evicts nothing.
 */
export const setClipPinned = (
  store: SharedStore,
  clipId: string,
  pinned: boolean,
): ClipChangeResult => {
  const { clips } = loadClipHistory(store);
  const index = clips.findIndex((clip) => clip.id === clipId);
  if (index < 0) return "failed";
  if (pinned && countPins(clips) >= LIMITS.pinCount) return "pinLimit";

  const clip = { ...clips[index], pinned };
  const movesToTop =
    !pinned && countNextEvictions([...clips.slice(0, index), clip]) > 0;
  if (movesToTop) clip.sequence = clips[0].sequence + 1;
  if (!writeClip(store, clip)) return "failed";
  return movesToTop ? "movedToTop" : "changed";
};

export const deleteClip = (store: SharedStore, clipId: string): boolean =>
  removeRecord(store, getClipKey(clipId));

/** If the text was copied again after the delete, that clip takes the pin. */
export const restoreClip = (
  store: SharedStore,
  deleted: Clip,
): ClipChangeResult => {
  const { clips } = loadClipHistory(store);
  const duplicate = clips.find((clip) => clip.text === deleted.text);
  if (duplicate?.pinned) return "changed";

  const pinned = deleted.pinned && countPins(clips) < LIMITS.pinCount;
  if (!writeClip(store, { ...(duplicate ?? deleted), pinned })) return "failed";
  return pinned === deleted.pinned ? "changed" : "pinLimit";
};

/**
 * Removes the entries of `history`, which the user has confirmed. A clip that
 * the keyboard has copied since then stays, as does one in a newer format.
 */
export const clearClipHistory = (
  store: SharedStore,
  history: ClipHistory,
): boolean => {
  const results = history.records.map(({ key, status, text }) => {
    const current = readRecord(store, key);
    if ([status, current.status].includes("unreadable")) return false;
    if (current.status === "newer" || current.text !== text) return true;
    return removeRecord(store, key);
  });
  return history.status !== "unreadable" && !results.includes(false);
};
