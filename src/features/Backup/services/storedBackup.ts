import { type LoadedList, loadMacros, loadRemaps } from "@/records/recovery";
import { readSettings, type StoredSettings } from "@/records/settings";
import {
  loadCalibration,
  type LoadedCalibration,
} from "@/records/storedCalibration";
import type { KeyRemap, Macro, RecordStatus } from "@/schema/records";
import type { Settings } from "@/schema/settings";
import type { Services } from "@/services/services";

import {
  type Backup,
  BackupError,
  type BackupSection,
  SECTION_NAMES,
} from "./backupFormat";

export type BackupServices = Pick<Services, "graphemes" | "store">;

interface LoadedRecords {
  settings: StoredSettings;
  macros: LoadedList<Macro>;
  remaps: LoadedList<KeyRemap>;
  calibration: LoadedCalibration;
}

/** What the store holds now, with the records that it was read from. */
export interface StoredBackup extends Backup {
  settings: Settings;
  records: LoadedRecords;
}

export const createStoredBackup = (records: LoadedRecords): StoredBackup => {
  const { items, sampleCount } = records.calibration;
  return {
    settings: records.settings.settings,
    macros: records.macros.items,
    remaps: records.remaps.items,
    calibration: items.length === 0 ? null : { sampleCount, items },
    records,
  };
};

export const readStoredBackup = ({
  store,
  graphemes,
}: BackupServices): StoredBackup =>
  createStoredBackup({
    settings: readSettings(store),
    macros: loadMacros(store),
    remaps: loadRemaps(store, graphemes),
    calibration: loadCalibration(store),
  });

export const getSectionStatus = (
  { records }: StoredBackup,
  section: BackupSection,
): RecordStatus =>
  section === "settings"
    ? records.settings.record.status
    : records[section].status;

/** Throws a BackupError if the content of one of `sections` is unknown. */
export const assertReadable = (
  stored: StoredBackup,
  sections: BackupSection[],
): void => {
  for (const section of sections) {
    const status = getSectionStatus(stored, section);
    const name = SECTION_NAMES[section];
    if (status === "unreadable") {
      throw new BackupError(`Couldn't read your ${name}. Try again.`);
    }
    if (status === "newer") {
      throw new BackupError(
        `A newer version of Precision Keyboard saved your ${name}. Update the app first.`,
      );
    }
  }
};
