import type { ClipboardServices } from "@/records/clipboardState";
import { addClip, updateChangeToken } from "@/records/clips";
import { readSettings } from "@/records/settings";
import { hasUnpairedSurrogate } from "@/records/storableText";
import type { AddClipResult } from "@/schema/records";

type SaveClipboardResult =
  AddClipResult | "noFullAccess" | "sensitive" | "malformed" | "unreadable";

/** Adds the clipboard's text to the history. */
export const saveClipboard = async ({
  clipboard,
  graphemes,
  keyboardSystem,
  store,
}: ClipboardServices): Promise<SaveClipboardResult> => {
  if (!keyboardSystem.getStatus().hasFullAccess) return "noFullAccess";
  let text: string;
  try {
    if ((await clipboard.getMetadata()).isSensitive) return "sensitive";
    if (!(await clipboard.hasText())) return "empty";
    text = await clipboard.getText();
    // The content can change while iOS shows its paste prompt.
    const { changeToken, isSensitive } = await clipboard.getMetadata();
    if (isSensitive) return "sensitive";
    updateChangeToken(store, changeToken);
  } catch {
    return "unreadable";
  }
  // iOS returns no text when the user declines its paste prompt.
  if (text === "") return "unreadable";
  if (hasUnpairedSurrogate(text)) return "malformed";
  return addClip(store, graphemes, text, Date.now());
};

/**
 * Saves the clipboard if the user has turned capture on and the content has
 * changed since the app or the keyboard last saw it.
 */
export const captureClipboard = async (
  services: ClipboardServices,
): Promise<void> => {
  const { clipboard, keyboardSystem, store } = services;
  if (!readSettings(store).settings.captureClipboard) return;
  if (!keyboardSystem.getStatus().hasFullAccess) return;
  const metadata = await clipboard.getMetadata().catch(() => null);
  if (metadata !== null && updateChangeToken(store, metadata.changeToken)) {
    await saveClipboard(services);
  }
};
