import type { Services } from "@/services/services";

import { updateChangeToken } from "./clips";

export type ClipboardServices = Pick<
  Services,
  "clipboard" | "graphemes" | "keyboardSystem" | "store"
>;

/** Keeps the clipboard's current content from being captured later. */
export const ignoreClipboardContent = async ({
  clipboard,
  keyboardSystem,
  store,
}: ClipboardServices): Promise<void> => {
  if (!keyboardSystem.getStatus().hasFullAccess) return;
  const metadata = await clipboard.getMetadata().catch(() => null);
  if (metadata !== null) updateChangeToken(store, metadata.changeToken);
};

/** Copies `text` without adding it to the history. Returns false on failure. */
export const copyText = async (
  services: ClipboardServices,
  text: string,
): Promise<boolean> => {
  try {
    await services.clipboard.setText(text);
  } catch {
    return false;
  }
  await ignoreClipboardContent(services);
  return true;
};
