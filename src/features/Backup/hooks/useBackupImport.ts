import { useCallback, useState } from "react";

import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { ignoreClipboardContent } from "@/records/clipboardState";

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
export const useBackupImport = (): BackupImport => {
  const services = useServices();
  const { showSnackbar } = useOverlays();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  const changeText = useCallback((newText: string) => {
    setText(newText);
    setError(null);
  }, []);

  const pasteText = async (): Promise<void> => {
    const clipboardText = await services.clipboard.getText().catch(() => "");
    if (clipboardText === "") {
      setError("Nothing to paste. Copy your backup first.");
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

  const confirmImport = (
    backup: ParsedBackup,
    choices: ImportChoices,
  ): void => {
    try {
      importBackup(services, backup, choices);
    } catch (cause) {
      showSnackbar(getBackupErrorMessage(cause));
      return;
    }
    // The backup may have turned capture on, and may still be on the clipboard.
    void ignoreClipboardContent(services);
    showSnackbar(describeImport(backup));
    setText("");
    setPreview(null);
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
