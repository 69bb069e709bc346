import { useMemo } from "react";

import { notifyRecordChange } from "@/common/recordChanges";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { copyText } from "@/records/clipboardState";
import type { Clip } from "@/records/clips";

import { saveClipboard } from "../services/clipboardCapture";
import {
  clearClipHistory,
  deleteClip,
  loadClipHistory,
  restoreClip,
  setClipPinned,
} from "../services/clipHistory";
import { CLIP_MESSAGES, describeClearAll } from "../services/clipMessages";

export interface ClipActions {
  copyClip: (clip: Clip) => void;
  togglePin: (clip: Clip) => void;
  removeClip: (clip: Clip) => void;
  saveCurrentClipboard: () => void;
  confirmClearAll: () => void;
}

/** Runs the user's commands and reports their results. The object is stable. */
export const useClipActions = (): ClipActions => {
  const services = useServices();
  const overlays = useOverlays();

  return useMemo<ClipActions>(() => {
    const { keyboardSystem, store } = services;
    const { showConfirmation, showSaveFailure, showSnackbar } = overlays;

    const offerUndo = (message: string, clip: Clip): void =>
      showSnackbar(message, {
        label: "Undo",
        onPress: () => {
          const result = restoreClip(store, clip);
          if (result === "failed") offerUndo(CLIP_MESSAGES.failed, clip);
          else if (result !== "changed") showSnackbar(CLIP_MESSAGES[result]);
          notifyRecordChange();
        },
      });

    return {
      copyClip: async (clip) => {
        const isCopied = await copyText(services, clip.text);
        showSnackbar(isCopied ? "Copied." : "Couldn't copy. Try again.");
      },
      togglePin: (clip) => {
        const result = setClipPinned(store, clip.id, !clip.pinned);
        if (result !== "changed") showSnackbar(CLIP_MESSAGES[result]);
        notifyRecordChange();
      },
      removeClip: (clip) => {
        if (deleteClip(store, clip.id)) offerUndo("Clip deleted.", clip);
        else showSaveFailure();
        notifyRecordChange();
      },
      saveCurrentClipboard: async () => {
        showSnackbar(CLIP_MESSAGES[await saveClipboard(services)]);
        notifyRecordChange();
      },
      confirmClearAll: () => {
        const history = loadClipHistory(store);
        showConfirmation({
          title: "Clear clipboard history?",
          message: describeClearAll(
            history.clips,
            keyboardSystem.getStatus().hasFullAccess,
          ),
          confirmLabel: "Clear",
          onConfirm: () => {
            if (!clearClipHistory(store, history)) showSaveFailure();
            notifyRecordChange();
          },
        });
      },
    };
  }, [overlays, services]);
};
