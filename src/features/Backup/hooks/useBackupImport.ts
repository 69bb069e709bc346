import { useState } from "react";

import { useConfirmClipExpiry } from "@/common/hooks/useConfirmClipExpiry";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { ignoreClipboardContent } from "@/records/clipboardState";
import { removeExpiredClips } from "@/records/clipExpiry";

import { getBackupErrorMessage } from "../services/backupFormat";
import { assertWithinSizeLimit } from "../services/backupText";
import { importBackup } from "../services/importBackup";
import {
  type ImportChoices,
  type ImportPlan,
  planImport,
} from "../services/importPlan";
import { parseBackup, type ParsedBackup } from "../services/parseBackup";
import { describeImport } from "../services/planDescriptions";
import { readStoredBackup } from "../services/storedBackup";

interface Preview {
  backup: ParsedBackup;
  plan: ImportPlan;
}

export interface BackupImport {
  text: string;
  error: string | null;
  preview: Preview | null;
  changeText: (text: string) => void;
  /** Fills the field from the clipboard. Call it only with Full Access. */
  pasteText: () => void;
  openPreview: () => void;
  closePreview: () => void;
  confirmImport: (backup: ParsedBackup, choices: ImportChoices) => void;
}

/** The steps of an import: paste, preview, confirm. */
export const useBackupImport = (onImported?: () => void): BackupImport => {
  const services = useServices();
  const { showSnackbar } = useOverlays();
  const confirmClipExpiry = useConfirmClipExpiry();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  const changeText = (newText: string): void => {
    setText(newText);
    setError(null);
  };

  const pasteText = async (): Promise<void> => {
    const clipboardText = await services.clipboard.getText().catch(() => "");
    if (clipboardText === "") {
      setError("Nothing to paste. Copy the text first.");
      return;
    }
    try {
      assertWithinSizeLimit(clipboardText);
      changeText(clipboardText);
    } catch (cause) {
      setError(getBackupErrorMessage(cause));
    }
  };

  const openPreview = (): void => {
    try {
      const backup = parseBackup(services.graphemes, text);
      const plan = planImport(readStoredBackup(services), backup);
      setPreview({ backup, plan });
      setError(null);
    } catch (cause) {
      setError(getBackupErrorMessage(cause));
    }
  };

  const saveImport = (backup: ParsedBackup, choices: ImportChoices): void => {
    try {
      importBackup(services, backup, choices);
    } catch (cause) {
      showSnackbar(getBackupErrorMessage(cause));
      return;
    }
    // The backup may have turned capture on, and may still be on the clipboard.
    void ignoreClipboardContent(services);
    removeExpiredClips(services.store, Date.now());
    showSnackbar(describeImport(backup));
    setText("");
    setPreview(null);
    onImported?.();
  };

  const confirmImport = (
    backup: ParsedBackup,
    choices: ImportChoices,
  ): void => {
    const { clipExpiry } = backup.settings;
    if (
      clipExpiry === undefined ||
      choices.skippedSections.includes("settings")
    ) {
      saveImport(backup, choices);
    } else {
      confirmClipExpiry(clipExpiry, () => saveImport(backup, choices));
    }
  };

  return {
    text,
    error,
    preview,
    changeText,
    pasteText,
    openPreview,
    closePreview: () => setPreview(null),
    confirmImport,
  };
};
