import type { ReactElement } from "react";

import { useSettings } from "@/context/SettingsContext";

import { Notice } from "./Notice";
import { RecordNotice } from "./RecordNotice";

/** Renders only while the settings record is unreadable, newer or damaged. */
export const SettingsNotice = (): ReactElement => {
  const { record, reloadSettings } = useSettings();
  if (record.status === "damaged") {
    return (
      <Notice message="Your settings were damaged, so the defaults are in use. Choose them again." />
    );
  }
  return (
    <RecordNotice
      status={record.status}
      subject="settings"
      onRetry={reloadSettings}
    />
  );
};
