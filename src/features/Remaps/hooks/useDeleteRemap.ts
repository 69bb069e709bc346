import { useCallback } from "react";

import { notifyRecordChange } from "@/common/recordChanges";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";

import {
  deleteRemap,
  isDefaultMapping,
  type KeyAddress,
  type KeyOutputs,
  saveRemap,
} from "../services/remapRecords";

type KeyMapping = KeyAddress & KeyOutputs;

/** Returns a function that deletes a remap, offers Undo and reports success. */
export const useDeleteRemap = (): ((mapping: KeyMapping) => boolean) => {
  const services = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();

  return useCallback(
    (mapping) => {
      const restoreRemap = (): void => {
        if (saveRemap(services, mapping)) notifyRecordChange();
        else showSaveFailure(restoreRemap);
      };

      if (isDefaultMapping(mapping.keyId, mapping)) return true;
      if (!deleteRemap(services, mapping)) {
        showSaveFailure();
        return false;
      }
      notifyRecordChange();
      showSnackbar("Remap deleted.", {
        label: "Undo",
        onPress: restoreRemap,
      });
      return true;
    },
    [services, showSaveFailure, showSnackbar],
  );
};
