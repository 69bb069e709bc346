import { CLIP_NOTICES } from "@/keyboard/config/parameters/clipNotices";
import { NOTICES } from "@/keyboard/config/parameters/strings";
import { removeClip, writeClipPin } from "@/records/clipEdits";
import { removeExpiredClips } from "@/records/clipExpiry";
import type { PinClipResult } from "@/schema/clips";
import type { SharedStore } from "@/services/sharedStore";

import { type Environment, getEpochMs } from "../environment";
import type { Output } from "../output";
import { getSharedStore, showsClips } from "../policy";

const PIN_NOTICES: Record<PinClipResult, string | null> = {
  saved: null,
  movedToTop: CLIP_NOTICES.movedToTop,
  pinLimit: CLIP_NOTICES.pinLimit,
  full: NOTICES.storeFull,
  failed: NOTICES.saveFailed,
};

/** Returns null while the keyboard must not show clips. */
export const getClipStore = ({
  dependencies,
  host,
}: Environment): SharedStore | null =>
  showsClips(host) ? getSharedStore(dependencies, host) : null;

export const setClipPinned = (
  environment: Environment,
  output: Output,
  id: string,
  isPinned: boolean,
): void => {
  const store = getClipStore(environment);
  if (store === null) return;
  const result = writeClipPin(store, id, isPinned, getEpochMs(environment));
  output.notice = PIN_NOTICES[result];
};

export const deleteClip = (
  environment: Environment,
  output: Output,
  id: string,
): void => {
  const store = getClipStore(environment);
  if (store === null) return;
  output.notice = removeClip(store, id)
    ? CLIP_NOTICES.deleted
    : NOTICES.saveFailed;
};

/** Also runs while clips are hidden, because it reveals nothing. */
export const expireClips = (environment: Environment): void => {
  const store = getSharedStore(environment.dependencies, environment.host);
  if (store !== null) removeExpiredClips(store, getEpochMs(environment));
};
