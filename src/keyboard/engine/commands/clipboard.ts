import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { containsLineBreak, isLineBreak } from "@/records/characters";
import { addClip, updateChangeToken } from "@/records/clips";
import type { ClipboardPurpose } from "@/schema/events";
import type { AddClipResult } from "@/schema/records";

import { type Environment, getEpochMs } from "../environment";
import { saveCheckpoint } from "../field/checkpoints";
import type { Editor } from "../field/editor";
import { insertText } from "../field/edits";
import { removeSelection } from "../field/removal";
import { requireCompleteSelection } from "../field/selection";
import type { Output } from "../output";
import { getSharedStore, isPassword, recordsClips } from "../policy";
import type { HeldPaste } from "./action";

/** Returns null if the field or the device permits no clip history. */
export const recordClip = (
  environment: Environment,
  text: string,
): AddClipResult | null => {
  const { dependencies, host } = environment;
  const store = getSharedStore(dependencies, host);
  if (store === null || !recordsClips(host)) return null;
  return addClip(store, dependencies.graphemes, text, getEpochMs(environment));
};

/** Keeps the clipboard's current content from being captured later. */
const ignoreClipboardContent = (
  environment: Environment,
  output: Output,
): void => {
  if (environment.settings.captureClipboard)
    output.effects.push({ type: "readClipboardMetadata", purpose: "ignore" });
};

const getClipFailureNotice = (result: AddClipResult | null): string | null => {
  switch (result) {
    case "tooLong":
      return EDIT_NOTICES.clipTooLong;
    case "full":
      return EDIT_NOTICES.clipStoreFull;
    case "failed":
      return EDIT_NOTICES.clipNotSaved;
    default:
      return null;
  }
};

/** With `removes`, it cuts. Returns the copied text, or null. */
export const copySelection = (
  editor: Editor,
  removes: boolean,
): string | null => {
  const { environment, field, output } = editor;
  const text = requireCompleteSelection(editor);
  if (text === null) return null;
  if (text === "") {
    if (!field.isReadable) output.notice = EDIT_NOTICES.unreadableSelection;
    else if (removes) output.notice = EDIT_NOTICES.nothingToCut;
    else output.notice = EDIT_NOTICES.nothingToCopy;
    return null;
  }
  output.effects.push({ type: "copy", text });
  ignoreClipboardContent(environment, output);
  output.notice = getClipFailureNotice(recordClip(environment, text));
  if (removes) removeSelection(editor);
  else output.notice ??= EDIT_NOTICES.copied;
  return text;
};

export const requestPaste = (
  environment: Environment,
  output: Output,
  purpose: ClipboardPurpose = "paste",
): void => {
  output.effects.push({ type: "readClipboardText", purpose });
  // The text may be a password, which the next field must not capture.
  ignoreClipboardContent(environment, output);
};

export const trimTrailingLineBreaks = (text: string): string => {
  let end = text.length;
  while (end > 0 && isLineBreak(text[end - 1])) end -= 1;
  return text.slice(0, end);
};

/** The second tap of a double tap comes before anyone has read the notice. */
const confirmsPaste = (held: HeldPaste | null, paste: HeldPaste): boolean =>
  held !== null &&
  held.text === paste.text &&
  paste.time - held.time >= EDITING.minPasteConfirmationMs &&
  paste.time - held.time <= EDITING.maxPasteConfirmationMs;

/**
 * Inserts the clipboard or a clip. In a terminal each line break would run a
 * command, so such a paste is returned instead, until it is passed back as `held`.
 */
export const pasteText = (
  editor: Editor,
  held: HeldPaste | null,
  text: string,
  time: number,
): HeldPaste | null => {
  const runsLines = editor.environment.host.fieldKind === "terminal";
  const paste = { text: runsLines ? trimTrailingLineBreaks(text) : text, time };
  if (
    runsLines &&
    containsLineBreak(paste.text) &&
    !confirmsPaste(held, paste)
  ) {
    editor.output.notice = EDIT_NOTICES.multilinePaste;
    return paste;
  }
  saveCheckpoint(editor, "", paste.text.length);
  insertText(editor, paste.text);
  return null;
};

export const requestCapture = (
  environment: Environment,
  output: Output,
): void => {
  const { host, settings } = environment;
  if (isPassword(host) && host.hasFullAccess) {
    // The system's menu can paste a password without the Paste key.
    ignoreClipboardContent(environment, output);
  } else if (settings.captureClipboard && recordsClips(host)) {
    output.effects.push({ type: "readClipboardMetadata", purpose: "capture" });
  }
};

export const handleClipboardMetadata = (
  { dependencies, host }: Environment,
  output: Output,
  purpose: ClipboardPurpose,
  changeToken: string,
  isSensitive: boolean,
): void => {
  const store = getSharedStore(dependencies, host);
  if (store === null || !host.hasFullAccess) return;
  const hasChanged = updateChangeToken(store, changeToken);
  if (hasChanged && purpose === "capture" && !isSensitive)
    output.effects.push({ type: "readClipboardText", purpose });
};
