import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import type { KeyRemap } from "@/schema/records";

import { deleteRemap, restoreRemap } from "../services/remapRecords";

/** Returns a function that deletes a remap, offers Undo and reports success. */
export const useDeleteRemap = (): ((remap: KeyRemap) => boolean) => {
  const services = useServices();
  const { offerUndo, showSaveFailure } = useOverlays();

  return (remap) => {
    const result = deleteRemap(services, remap);
    if (result !== "saved") {
      showSaveFailure(result);
      return false;
    }
    offerUndo("Remap deleted.", () => restoreRemap(services, remap));
    return true;
  };
};
