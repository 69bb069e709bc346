import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import {
  SAVE_FAILURE_MESSAGES,
  type WriteFailure,
} from "@/records/saveFailure";
import type { WriteResult } from "@/schema/records";

import { useRequiredContext } from "./useRequiredContext";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

/** A question that precedes a destructive action. */
interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
}

/** `message` explains an outcome that a retry would not change. */
export type RestoreResult = WriteResult | { message: string };

interface OverlayActions {
  showSnackbar: (text: string, action?: SnackbarAction) => void;
  /** Pass `retryWrite` if the screen has no control that repeats the write. */
  showSaveFailure: (failure: WriteFailure, retryWrite?: () => void) => void;
  /** Reports a deletion. Undo stays available after a failed write. */
  offerUndo: (text: string, restoreItem: () => RestoreResult) => void;
  /** Does nothing if a later message has replaced the message `id`. */
  hideSnackbar: (id: number) => void;
  setSnackbarOffset: (snackbarOffset: number) => void;
  showConfirmation: (confirmation: Confirmation) => void;
  hideConfirmation: () => void;
}

/** Content outlives its visibility, because it is drawn while it fades out. */
interface OverlayState {
  snackbar: SnackbarMessage | null;
  isSnackbarVisible: boolean;
  /** The height of the controls at the bottom of the focused screen. */
  snackbarOffset: number;
  confirmation: Confirmation | null;
  isConfirmationVisible: boolean;
  actions: OverlayActions;
}

const createOverlayStore = (): StoreApi<OverlayState> =>
  createStore<OverlayState>((set, get) => ({
    snackbar: null,
    isSnackbarVisible: false,
    snackbarOffset: 0,
    confirmation: null,
    isConfirmationVisible: false,
    actions: {
      showSnackbar: (text, action) => {
        const id = (get().snackbar?.id ?? 0) + 1;
        set({ snackbar: { id, text, action }, isSnackbarVisible: true });
      },
      showSaveFailure: (failure, retryWrite) =>
        get().actions.showSnackbar(
          SAVE_FAILURE_MESSAGES[failure],
          retryWrite && { label: "Retry", onPress: retryWrite },
        ),
      offerUndo: (text, restoreItem) => {
        const { offerUndo, showSnackbar } = get().actions;
        const handleUndo = (): void => {
          const result = restoreItem();
          if (result === "saved") return;
          if (typeof result === "object") showSnackbar(result.message);
          else offerUndo(SAVE_FAILURE_MESSAGES[result], restoreItem);
        };
        showSnackbar(text, { label: "Undo", onPress: handleUndo });
      },
      hideSnackbar: (id) => {
        if (get().snackbar?.id === id) set({ isSnackbarVisible: false });
      },
      setSnackbarOffset: (snackbarOffset) => set({ snackbarOffset }),
      showConfirmation: (confirmation) =>
        set({ confirmation, isConfirmationVisible: true }),
      hideConfirmation: () => set({ isConfirmationVisible: false }),
    },
  }));

const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export const OverlayProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
};

export const useOverlayState = <Slice,>(
  selectSlice: (state: OverlayState) => Slice,
): Slice =>
  useStore(useRequiredContext(OverlayContext, "OverlayProvider"), selectSlice);

/** Controls the app-wide snackbar and dialog. The functions are stable. */
export const useOverlays = (): OverlayActions =>
  useOverlayState((state) => state.actions);
