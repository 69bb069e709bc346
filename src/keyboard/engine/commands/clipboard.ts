import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import {
  addClip,
  type AddClipResult,
  updateChangeToken,
} from "@/records/clips";

import type { ClipboardPurpose } from "@/schema/events";
import { requireCompleteSelection } from "../field/selection";
import { getSharedStore, isPassword, recordsClips } from "../policy";
import { getEpochMs } from "../environment";
import type { Editor } from "../field/editor";

/** Returns null if the field or the device permits no clip history. */
export const recordClip = (
  editor: Editor,
  text: string,
): AddClipResult | null => {
  const store = getSharedStore(
    editor.environment.dependencies,
    editor.environment.host,
  );
  if (store === null || !recordsClips(editor.environment.host)) return null;
  return addClip(
    store,
    editor.environment.dependencies.graphemes,
    text,
    getEpochMs(editor.environment),
  );
};

/** Keeps the clipboard's current content from being captured later. */
const ignoreClipboardContent = (editor: Editor): void => {
  if (editor.environment.settings.captureClipboard) {
    editor.output.effects.push({
      type: "readClipboardMetadata",
      purpose: "ignore",
    });
  }
};

export const copySelection = (editor: Editor): void => {
  const text = requireCompleteSelection(editor);
  if (text === null || text === "") return;
  editor.output.effects.push({ type: "copy", text });
  ignoreClipboardContent(editor);
  if (recordClip(editor, text) === "tooLong")
    editor.output.notice = EDIT_NOTICES.clipTooLong;
};

export const requestPaste = (editor: Editor): void => {
  editor.output.effects.push({ type: "readClipboardText", purpose: "paste" });
  // The text may be a password, which the next field must not capture.
  ignoreClipboardContent(editor);
};

export const requestCapture = (editor: Editor): void => {
  const { host, settings } = editor.environment;
  if (isPassword(host) && host.hasFullAccess) {
    // The system's menu can paste a password without the Paste key.
    ignoreClipboardContent(editor);
  } else if (settings.captureClipboard && recordsClips(host)) {
    editor.output.effects.push({
      type: "readClipboardMetadata",
      purpose: "capture",
    });
  }
};

export const handleClipboardMetadata = (
  editor: Editor,
  purpose: ClipboardPurpose,
  changeToken: string,
  isSensitive: boolean,
): void => {
  const store = getSharedStore(
    editor.environment.dependencies,
    editor.environment.host,
  );
  if (store === null || !editor.environment.host.hasFullAccess) return;
  const hasChanged = updateChangeToken(store, changeToken);
  if (hasChanged && purpose === "capture" && !isSensitive) {
    editor.output.effects.push({ type: "readClipboardText", purpose });
  }
};
