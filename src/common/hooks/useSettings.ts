import { useOverlays } from "@/context/OverlayContext";
import { useRecord } from "@/context/RecordsContext";
import type { Records } from "@/context/recordStores";
import { useServices } from "@/context/ServicesContext";
import { formatTimestamp } from "@/records/record";
import { readSettings, writeSettings } from "@/records/settings";
import type { Settings } from "@/schema/settings";

type SettingsState = Records["settings"] & {
  /** Writes only `changes`. On failure, tells the user and returns false. */
  updateSettings: (changes: Partial<Settings>) => boolean;
};

export const useSettings = (): SettingsState => {
  const { store } = useServices();
  const { showSaveFailure } = useOverlays();

  const updateSettings = (changes: Partial<Settings>): boolean => {
    // The keyboard writes this record too, so the cached copy may be stale.
    const { record } = readSettings(store);
    const timestamp = formatTimestamp(Date.now());
    const result = writeSettings(store, record, changes, timestamp);
    if (result !== "saved") showSaveFailure(result);
    return result === "saved";
  };
  return { ...useRecord("settings"), updateSettings };
};
