import type { ReactElement } from "react";

import { useServices } from "@/context/ServicesContext";

import { useKeyboardStatus } from "../hooks/useKeyboardStatus";
import { Notice } from "./Notice";

type SyncNoticeProps = {
  /** A plural noun for what the screen edits, such as "macros". */
  subject: string;
};

/** Renders only on iOS without Full Access, where records are not shared. */
export const SyncNotice = ({
  subject,
}: SyncNoticeProps): ReactElement | null => {
  const { keyboardSystem } = useServices();
  const { isSyncBlocked } = useKeyboardStatus();
  if (!isSyncBlocked) return null;
  return (
    <Notice
      message={`Your ${subject} won't reach the keyboard without Full Access. Earlier ones stop applying too.`}
      action={{
        label: "Settings",
        onPress: () => keyboardSystem.openSettings(),
      }}
    />
  );
};
