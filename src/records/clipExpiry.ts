import { CLIP_LIFETIMES_MS } from "@/schema/clips";
import type { ClipSummary } from "@/schema/records";
import type { ClipExpiry } from "@/schema/settings";
import type { SharedStore } from "@/services/sharedStore";

import { getClipKey, readClip, readClipSummaries, writeClip } from "./clips";
import { formatTimestamp, removeRecords } from "./record";
import { readSettings } from "./settings";

export const listExpiredClips = (
  clips: ClipSummary[],
  expiry: ClipExpiry,
  epochMs: number,
): ClipSummary[] => {
  if (expiry === "never") return [];
  const cutoff = formatTimestamp(epochMs - CLIP_LIFETIMES_MS[expiry]);
  return clips.filter(
    ({ pinned, copiedAt }) => !pinned && copiedAt !== "" && copiedAt <= cutoff,
  );
};

/**
 * Applies the stored `clipExpiry`, since a cached value could remove clips that
 * the user has since chosen to keep. If `copiedAt` is missing, or in the future
 * because the clock was set back, the clip's lifetime restarts at `epochMs`.
 * Returns the remaining clips, or null, having read none, if clips never expire.
 */
export const removeExpiredClips = (
  store: SharedStore,
  epochMs: number,
): ClipSummary[] | null => {
  const { clipExpiry } = readSettings(store).settings;
  if (clipExpiry === "never") return null;
  const clips = readClipSummaries(store) ?? [];
  const expired = listExpiredClips(clips, clipExpiry, epochMs);
  removeRecords(
    store,
    expired.map(({ id }) => getClipKey(id)),
  );

  const now = formatTimestamp(epochMs);
  for (const { id, pinned, copiedAt } of clips) {
    const hasKnownAge = copiedAt !== "" && copiedAt <= now;
    if (pinned || hasKnownAge) continue;
    const clip = readClip(store, id);
    if (clip !== null) writeClip(store, { ...clip, copiedAt: now });
  }
  return clips.filter((clip) => !expired.includes(clip));
};
