import type { ReactElement } from "react";

import { useServices } from "@/context/ServicesContext";

import { useKeyboardStatus } from "../hooks/useKeyboardStatus";
import { Notice } from "./Notice";

/** Renders only on iOS without Full Access, where records are not shared. */
export const SyncNotice = (): ReactElement | null => {
  const { keyboardSystem } = useServices();
  const { hasFullAccess } = useKeyboardStatus();
  if (keyboardSystem.platform !== "ios" || hasFullAccess) return null;
  return (
    <Notice
      message="Changes won't reach the keyboard without Full Access."
      action={{
        label: "Settings",
        onPress: () => keyboardSystem.openSettings(),
      }}
    />
  );
};
