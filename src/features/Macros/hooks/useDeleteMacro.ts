import { notifyRecordChange } from "@/common/recordChanges";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { SAVE_FAILURE_MESSAGE } from "@/records/saveFailure";

import {
  type DeletedMacro,
  deleteMacro,
  MACRO_LIMIT_MESSAGE,
  restoreMacro,
  TRIGGER_CONFLICT_MESSAGE,
} from "../services/macroRecords";

const RESTORE_MESSAGES = {
  conflict: TRIGGER_CONFLICT_MESSAGE,
  full: MACRO_LIMIT_MESSAGE,
  failed: SAVE_FAILURE_MESSAGE,
};

/** Returns a function that deletes a macro, offers Undo and reports success. */
export const useDeleteMacro = (): ((macroId: string) => boolean) => {
  const { store } = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();

  const offerUndo = (message: string, deleted: DeletedMacro): void =>
    showSnackbar(message, {
      label: "Undo",
      onPress: () => {
        const result = restoreMacro(store, deleted);
        if (result === "restored") notifyRecordChange();
        else offerUndo(RESTORE_MESSAGES[result], deleted);
      },
    });

  return (macroId) => {
    const deleted = deleteMacro(store, macroId);
    if (deleted === null) showSaveFailure();
    else offerUndo("Macro deleted.", deleted);
    return deleted !== null;
  };
};
