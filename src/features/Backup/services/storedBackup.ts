import { getSampleCount } from "@/common/storedRecords";
import { readRecord, RECORD_KEYS, type StoredRecord } from "@/records/record";
import { loadKeyOffsets, loadMacros, loadRemaps } from "@/records/recovery";
import { parseSettings, type Settings } from "@/records/settings";
import type { Services } from "@/services/services";

import {
  type Backup,
  BackupError,
  type BackupSection,
  SECTION_NAMES,
} from "./backupFormat";

export type BackupServices = Pick<Services, "graphemes" | "store">;

/** What the store holds now, with the records that it was read from. */
export interface StoredBackup extends Backup {
  settings: Settings;
  records: Record<BackupSection, StoredRecord>;
}

export const readStoredBackup = ({
  store,
  graphemes,
}: BackupServices): StoredBackup => {
  const settings = readRecord(store, RECORD_KEYS.settings);
  const macros = loadMacros(store);
  const remaps = loadRemaps(store, graphemes);
  const offsets = loadKeyOffsets(store);
  return {
    settings: parseSettings(settings.fields),
    macros: macros.items,
    remaps: remaps.items,
    calibration:
      offsets.items.length === 0
        ? null
        : { sampleCount: getSampleCount(offsets), items: offsets.items },
    records: {
      settings,
      macros: macros.record,
      remaps: remaps.record,
      calibration: offsets.record,
    },
  };
};

/** Throws a BackupError if the content of one of `sections` is unknown. */
export const assertReadable = (
  stored: StoredBackup,
  sections: BackupSection[],
): void => {
  for (const section of sections) {
    const { status } = stored.records[section];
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
