import { startTransition, useCallback, useState, useTransition } from "react";

import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { useSettingsState } from "@/context/SettingsContext";
import { ignoreClipboardContent } from "@/records/clipboardState";

import { getBackupErrorMessage } from "../services/backupFormat";
import { assertWithinSizeLimit } from "../services/backupText";
import { importBackup } from "../services/importBackup";
import {
  type ImportChoices,
  type ImportPlan,
  planImport,
} from "../services/importPlan";
import { type BackupPart, parseBackup } from "../services/parseBackup";
import { formatPartName } from "../services/planDescriptions";
import { readStoredBackup } from "../services/storedBackup";

interface Preview {
  backup: BackupPart;
  plan: ImportPlan;
}

export interface BackupImport {
  text: string;
  error: string | null;
  preview: Preview | null;
  /** True while a preview is being prepared or an import is running. */
  isBusy: boolean;
  changeText: (text: string) => void;
  /** Fills the field from the clipboard. Call it only with Full Access. */
  pasteText: () => void;
  openPreview: () => void;
  closePreview: () => void;
  confirmImport: (backup: BackupPart, choices: ImportChoices) => void;
}

/** Lets pending input and the busy state through before more work. */
const yieldToEventLoop = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve));

/** The steps of an import: paste, preview, confirm. */
export const useBackupImport = (): BackupImport => {
  const services = useServices();
  const reloadSettings = useSettingsState((state) => state.reloadSettings);
  const { showSnackbar } = useOverlays();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [isBusy, startStep] = useTransition();

  const changeText = useCallback((newText: string) => {
    setText(newText);
    setError(null);
  }, []);

  const pasteText = async (): Promise<void> => {
    const clipboardText = await services.clipboard.getText().catch(() => "");
    try {
      assertWithinSizeLimit(clipboardText);
      startTransition(() => setText(clipboardText));
      setError(
        clipboardText === ""
          ? "Nothing to paste. Copy your backup first."
          : null,
      );
    } catch (cause) {
      setError(getBackupErrorMessage(cause));
    }
  };

  const openPreview = (): void =>
    startStep(async () => {
      try {
        await yieldToEventLoop();
        const backup = parseBackup(services.graphemes, text);
        await yieldToEventLoop();
        const plan = planImport(readStoredBackup(services), backup);
        startTransition(() => {
          setPreview({ backup, plan });
          setError(null);
        });
      } catch (cause) {
        setError(getBackupErrorMessage(cause));
      }
    });

  const confirmImport = (backup: BackupPart, choices: ImportChoices): void =>
    startStep(async () => {
      try {
        await yieldToEventLoop();
        importBackup(services, backup, choices);
        // The backup may have turned capture on, and may still be on the clipboard.
        void ignoreClipboardContent(services);
        showSnackbar(`${formatPartName(backup)} imported.`);
        startTransition(() => {
          setText("");
          setPreview(null);
        });
      } catch (cause) {
        showSnackbar(getBackupErrorMessage(cause));
      }
      reloadSettings();
    });

  const closePreview = (): void => startTransition(() => setPreview(null));

  return {
    text,
    error,
    preview,
    isBusy,
    changeText,
    pasteText,
    openPreview,
    closePreview,
    confirmImport,
  };
};
