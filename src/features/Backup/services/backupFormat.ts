import type { KeyOffset } from "@/records/calibration";
import type { Macro } from "@/records/macros";
import type { KeyRemap } from "@/records/remaps";
import type { Settings } from "@/records/settings";

// docs/backup.md describes the format.

export const BACKUP_FORMAT = "precision-keyboard-backup";
export const BACKUP_VERSION = 1;

/** In UTF-16 units. Android passes at most 1 MB between processes. */
export const MAX_PART_UNITS = 200_000;
export const MAX_IMPORT_BYTES = 5_000_000;

export interface CalibrationBackup {
  sampleCount: number;
  items: KeyOffset[];
}

export interface Backup {
  settings: Partial<Settings>;
  macros: Macro[];
  remaps: KeyRemap[];
  calibration: CalibrationBackup | null;
}

export type BackupSection = keyof Backup;

export const SECTION_NAMES: Record<BackupSection, string> = {
  settings: "settings",
  macros: "macros",
  remaps: "key remaps",
  calibration: "calibration",
};

export const SECTIONS = Object.keys(SECTION_NAMES) as BackupSection[];

/** An error whose `message` is written for the user. */
export class BackupError extends Error {}

/** Returns the message of a BackupError, and rethrows any other error. */
export const getBackupErrorMessage = (error: unknown): string => {
  if (error instanceof BackupError) return error.message;
  throw error;
};
