import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import type { KeyboardStatus } from "@/services/keyboardSystem";

export const useKeyboardStatus = (): KeyboardStatus & {
  /** On iOS without Full Access, the keyboard can't read the app's records. */
  isSyncBlocked: boolean;
} => {
  const { platform } = useServices().keyboardSystem;
  const status = useRecord("keyboardStatus");
  return {
    ...status,
    isSyncBlocked: platform === "ios" && !status.hasFullAccess,
  };
};
