import { useEffect } from "react";

import { useReloadRecords } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { captureClipboard } from "@/features/Clipboard/services/clipboardCapture";
import { removeExpiredClips } from "@/records/clipExpiry";
import { repairLists } from "@/records/recovery";

/** Catches up with outside changes at launch and on each return to the app. */
export const useForegroundTasks = (): void => {
  const services = useServices();
  const reloadRecords = useReloadRecords();
  useEffect(() => {
    const runTasks = (): void => {
      repairLists(services.store, services.graphemes);
      removeExpiredClips(services.store, Date.now());
      reloadRecords();
      void captureClipboard(services);
    };
    runTasks();
    return services.keyboardSystem.addChangeListener(runTasks);
  }, [reloadRecords, services]);
};
