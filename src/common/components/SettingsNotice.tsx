import type { ReactElement } from "react";

import { useSettings } from "@/context/SettingsContext";

import { RecordNotice } from "./RecordNotice";

/** Renders only while the settings record is unreadable, newer or damaged. */
export const SettingsNotice = (): ReactElement => {
  const { record, reloadSettings } = useSettings();
  return (
    <RecordNotice
      status={record.status}
      subject="settings"
      onRetry={reloadSettings}
    />
  );
};
