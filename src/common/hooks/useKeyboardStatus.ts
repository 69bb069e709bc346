import type { KeyboardStatus } from "@/services/keyboardSystem";
import type { Services } from "@/services/services";

import { useServiceValue } from "./useServiceValue";

const readStatus = ({ keyboardSystem }: Services): KeyboardStatus =>
  keyboardSystem.getStatus();

export const useKeyboardStatus = (): KeyboardStatus & {
  reloadStatus: () => void;
} => {
  const [status, reloadStatus] = useServiceValue(readStatus);
  return { ...status, reloadStatus };
};
