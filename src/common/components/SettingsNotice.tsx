import type { ReactElement } from "react";

import { useRecord } from "@/context/RecordsContext";

import { Notice } from "./Notice";
import { RecordNotice } from "./RecordNotice";

/** Renders only while the settings record is unreadable, newer or corrupt. */
export const SettingsNotice = (): ReactElement => {
  const { status } = useRecord("settings");
  if (status === "corrupt") {
    return (
      <Notice message="Your settings were damaged, so the defaults are in use. Choose them again." />
    );
  }
  return <RecordNotice status={status} subject="settings" />;
};
