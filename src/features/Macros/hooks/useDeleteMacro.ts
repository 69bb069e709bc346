import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";

import {
  type DeletedMacro,
  deleteMacro,
  MACRO_LIMIT_MESSAGE,
  restoreMacro,
  TRIGGER_CLASH_MESSAGE,
} from "../services/macroRecords";
import { restoreStore } from "../services/restoreStore";

const RESTORE_MESSAGES = {
  clash: TRIGGER_CLASH_MESSAGE,
  full: MACRO_LIMIT_MESSAGE,
  failed: "Couldn't save. Try again.",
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
        if (result === "restored")
          restoreStore.setState({ macroId: deleted.macro.id });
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
