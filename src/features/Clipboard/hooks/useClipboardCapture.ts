import { useEffect } from "react";

import { notifyRecordChange } from "@/common/recordChanges";
import { useServices } from "@/context/ServicesContext";

import { captureClipboard } from "../services/clipboardCapture";

/** Captures other apps' copies at launch and on each return to the app. */
export const useClipboardCapture = (): void => {
  const services = useServices();
  useEffect(() => {
    const runCapture = async (): Promise<void> => {
      if (await captureClipboard(services)) notifyRecordChange();
    };
    void runCapture();
    return services.keyboardSystem.addChangeListener(runCapture);
  }, [services]);
};
