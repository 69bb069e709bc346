import type { Calibration } from "@/records/storedCalibration";
import type { KeyRemap, Macro } from "@/schema/records";
import {
  SETTING_DEFINITIONS,
  type SettingName,
  type Settings,
} from "@/schema/settings";

// docs/backup.md describes the format.

export const BACKUP_FORMAT = "precision-keyboard-backup";
export const BACKUP_VERSION = 2;

export const MAX_IMPORT_BYTES = 5_000_000;

export interface Backup {
  settings: Partial<Settings>;
  macros: Macro[];
  remaps: KeyRemap[];
  calibration: Calibration | null;
}

export type BackupSection = keyof Backup;

export const SECTION_NAMES: Record<BackupSection, string> = {
  settings: "settings",
  macros: "macros",
  remaps: "key remaps",
  calibration: "calibration",
};

export const SECTIONS = Object.keys(SECTION_NAMES) as BackupSection[];

export const SETTING_NAMES = Object.keys(SETTING_DEFINITIONS) as SettingName[];

/** Returns the section that `name` spells, allowing for a typo, or null. */
export const suggestSection = (name: string): BackupSection | null => {
  const letters = name.trim().toLowerCase();
  const isSimilar = (section: string): boolean =>
    letters.startsWith(section.slice(0, 2)) &&
    Math.abs(letters.length - section.length) <= 1 &&
    [...section].filter((letter) => !letters.includes(letter)).length <= 1;
  return SECTIONS.find(isSimilar) ?? null;
};

export const NEWER_BACKUP_MESSAGE =
  "A newer version of Precision Keyboard made this backup. Update the app to import it.";

export const MULTIPLE_BACKUPS_MESSAGE =
  "This text holds more than one backup or part. Import them one at a time.";

/** An error whose `message` is written for the user. */
export class BackupError extends Error {}

/** Returns the message of a BackupError, and rethrows any other error. */
export const getBackupErrorMessage = (error: unknown): string => {
  if (error instanceof BackupError) return error.message;
  throw error;
};
