import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import {
  addClip,
  type AddClipResult,
  updateChangeToken,
} from "@/records/clips";

import type { ClipboardPurpose } from "../events";
import { requireCompleteSelection } from "../field/selection";
import { getSharedStore, isPassword, recordsClips } from "../policy";
import { getEpochMs, type KeyboardState } from "../state";

/** Returns null if the field or the device permits no clip history. */
export const recordClip = (
  state: KeyboardState,
  text: string,
): AddClipResult | null => {
  const store = getSharedStore(state.dependencies, state.host);
  if (store === null || !recordsClips(state.host)) return null;
  return addClip(store, state.dependencies.graphemes, text, getEpochMs(state));
};

/** Keeps the clipboard's current content from being captured later. */
const ignoreClipboardContent = (state: KeyboardState): void => {
  if (state.records.settings.captureClipboard) {
    state.effects.push({ type: "readClipboardMetadata", purpose: "ignore" });
  }
};

export const copySelection = (state: KeyboardState): void => {
  const text = requireCompleteSelection(state);
  if (text === null || text === "") return;
  state.effects.push({ type: "copy", text });
  ignoreClipboardContent(state);
  if (recordClip(state, text) === "tooLong")
    state.notice = BLUEPRINT.notices.clipTooLong;
};

export const requestPaste = (state: KeyboardState): void => {
  state.effects.push({ type: "readClipboardText", purpose: "paste" });
  // The text may be a password, which the next field must not capture.
  ignoreClipboardContent(state);
};

export const requestCapture = (state: KeyboardState): void => {
  const { host, records } = state;
  if (isPassword(host) && host.hasFullAccess) {
    // The system's menu can paste a password without the Paste key.
    ignoreClipboardContent(state);
  } else if (records.settings.captureClipboard && recordsClips(host)) {
    state.effects.push({ type: "readClipboardMetadata", purpose: "capture" });
  }
};

export const handleClipboardMetadata = (
  state: KeyboardState,
  purpose: ClipboardPurpose,
  changeToken: string,
  isSensitive: boolean,
): void => {
  const store = getSharedStore(state.dependencies, state.host);
  if (store === null || !state.host.hasFullAccess) return;
  const hasChanged = updateChangeToken(store, changeToken);
  if (hasChanged && purpose === "capture" && !isSensitive) {
    state.effects.push({ type: "readClipboardText", purpose });
  }
};
