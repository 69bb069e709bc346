import type { PinClipResult } from "@/schema/clips";
import { LIMITS } from "@/schema/limits";
import type { SharedStore } from "@/services/sharedStore";

import { getClipKey, readClip, readClipSummaries, writeClip } from "./clips";
import { formatTimestamp, removeRecords } from "./record";
import { readSettings } from "./settings";

/**
 * Unpinning a clip that can expire, or that the next copy would evict, makes it
 * the newest, so that it stays as long as a new copy does. It evicts nothing.
 */
export const writeClipPin = (
  store: SharedStore,
  id: string,
  pinned: boolean,
  epochMs: number,
): PinClipResult => {
  const clips = readClipSummaries(store) ?? [];
  const index = clips.findIndex((summary) => summary.id === id);
  const clip = readClip(store, id);
  if (index < 0 || clip === null) return "failed";
  if (clip.pinned === pinned) return "saved";
  if (pinned) {
    const pinCount = clips.filter((summary) => summary.pinned).length;
    if (pinCount >= LIMITS.pinCount) return "pinLimit";
    return writeClip(store, { ...clip, pinned });
  }

  const canExpire = readSettings(store).settings.clipExpiry !== "never";
  const newerClips = clips.slice(0, index).filter((summary) => !summary.pinned);
  if (!canExpire && newerClips.length + 1 < LIMITS.clipCount)
    return writeClip(store, { ...clip, pinned });
  const result = writeClip(store, {
    ...clip,
    pinned,
    sequence: clips[0].sequence + 1,
    copiedAt: canExpire ? formatTimestamp(epochMs) : clip.copiedAt,
  });
  return result === "saved" ? "movedToTop" : result;
};

/** Returns whether the clip is gone. */
export const removeClip = (store: SharedStore, id: string): boolean =>
  removeRecords(store, [getClipKey(id)]);
