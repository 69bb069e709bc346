import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";

import { captureStore } from "../services/captureStore";
import { captureClipboard } from "../services/clipboardCapture";

/** Captures other apps' copies at launch and on each return to the app. */
export const useClipboardCapture = (): void => {
  const services = useServices();
  useEffect(() => {
    const runCapture = async (): Promise<void> => {
      if (!(await captureClipboard(services))) return;
      captureStore.setState(({ captureCount }) => ({
        captureCount: captureCount + 1,
      }));
    };
    void runCapture();
    return services.keyboardSystem.addChangeListener(runCapture);
  }, [services]);
};
