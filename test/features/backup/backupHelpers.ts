import { formatBackup } from "@/features/Backup/services/formatBackup";
import { importBackup } from "@/features/Backup/services/importBackup";
import {
  DEFAULT_CHOICES,
  type ImportChoices,
} from "@/features/Backup/services/importPlan";
import { parseBackup } from "@/features/Backup/services/parseBackup";
import {
  type BackupServices,
  readStoredBackup,
} from "@/features/Backup/services/storedBackup";

export const createBackupText = (fields: object) =>
  JSON.stringify({
    format: "precision-keyboard-backup",
    version: 1,
    ...fields,
  });

export const exportParts = (services: BackupServices) =>
  formatBackup(readStoredBackup(services));

export const importText = (
  services: BackupServices,
  text: string,
  choices: Partial<ImportChoices> = {},
) =>
  importBackup(services, parseBackup(services.graphemes, text), {
    ...DEFAULT_CHOICES,
    ...choices,
  });

export const readContent = (services: BackupServices) => {
  const { settings, macros, remaps, calibration } = readStoredBackup(services);
  return { settings, macros, remaps, calibration };
};
