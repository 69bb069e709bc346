import type { RestoreResult } from "@/context/OverlayContext";
import { writeClipPin } from "@/records/clipEdits";
import { parseClip, writeClip } from "@/records/clips";
import {
  listKeys,
  readEntry,
  readRecord,
  removeRecords,
  type StoredRecord,
} from "@/records/record";
import type { PinClipResult } from "@/schema/clips";
import { LIMITS } from "@/schema/limits";
import { type Clip, RECORD_KEYS, type RecordStatus } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

export interface ClipHistory {
  /** Newest first. */
  clips: Clip[];
  /** The most serious status among the clips' records. */
  status: RecordStatus;
  /** Every entry that holds copied text, including corrupt ones. */
  records: StoredRecord[];
}

const ERROR_STATUSES = ["unreadable", "newer", "corrupt"] as const;

/** Reports the entries that it can't show. `keys` is null if listing failed. */
export const loadClipHistory = (
  store: SharedStore,
  keys = listKeys(store, RECORD_KEYS.clipPrefix),
): ClipHistory => {
  if (keys === null) return { clips: [], status: "unreadable", records: [] };
  const records = keys.map((key) => readRecord(store, key));
  const clips: Clip[] = [];
  const statuses = new Set<RecordStatus>();
  for (const record of records) {
    const clip = parseClip(record);
    if (clip !== null) clips.push(clip);
    else statuses.add(record.status === "valid" ? "corrupt" : record.status);
  }
  clips.sort((first, second) => second.sequence - first.sequence);
  const status = ERROR_STATUSES.find((candidate) => statuses.has(candidate));
  return { clips, status: status ?? "valid", records };
};

export const countPins = (clips: Clip[]): number =>
  clips.filter((clip) => clip.pinned).length;

/** The number of unpinned clips that the next new clip will evict. */
export const countNextEvictions = (clips: Clip[]): number =>
  Math.max(0, clips.length - countPins(clips) + 1 - LIMITS.clipCount);

export const setClipPinned = (
  store: SharedStore,
  clipId: string,
  pinned: boolean,
): PinClipResult => writeClipPin(store, clipId, pinned, Date.now());

/** If the text was copied again after the delete, that clip takes the pin. */
export const restoreClip = (
  store: SharedStore,
  deleted: Clip,
): RestoreResult => {
  const { clips } = loadClipHistory(store);
  const duplicate = clips.find((clip) => clip.text === deleted.text);
  if (duplicate?.pinned) return "saved";

  const pinned = deleted.pinned && countPins(clips) < LIMITS.pinCount;
  const result = writeClip(store, { ...(duplicate ?? deleted), pinned });
  if (result !== "saved" || pinned === deleted.pinned) return result;
  return {
    message: `Restored without its pin: you can pin at most ${LIMITS.pinCount} clips.`,
  };
};

/**
 * Removes the entries of `history`, which the user has confirmed. A clip that
 * the keyboard has copied since then stays, as does one in a newer format.
 */
export const clearClipHistory = (
  store: SharedStore,
  history: ClipHistory,
): boolean => {
  const keys: string[] = [];
  let isReadable = history.status !== "unreadable";
  for (const { key, status, text } of history.records) {
    const current = readEntry(store, key);
    if ([status, current.status].includes("unreadable")) isReadable = false;
    else if (status !== "newer" && current.text === text) keys.push(key);
  }
  return removeRecords(store, keys) && isReadable;
};
