import { readFileSync } from "node:fs";

import { intlGraphemes } from "@test/standIns/graphemes";

import {
  formatPart,
  splitIntoParts,
} from "@/features/Backup/services/formatBackup";
import { importBackup } from "@/features/Backup/services/importBackup";
import {
  createDefaultChoices,
  type ImportChoices,
  planImport,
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
  splitIntoParts(readStoredBackup(services)).map(formatPart);

export const readFixture = (name: string) =>
  readFileSync(`test/fixtures/${name}`, "utf8").trim();

export const parseText = (text: string) => parseBackup(intlGraphemes, text);

export const importText = (
  services: BackupServices,
  text: string,
  choices: Partial<ImportChoices> = {},
) => {
  const backup = parseText(text);
  const plan = planImport(readStoredBackup(services), backup);
  importBackup(services, backup, { ...createDefaultChoices(plan), ...choices });
};

export const readContent = (services: BackupServices) => {
  const { settings, macros, remaps, calibration } = readStoredBackup(services);
  return { settings, macros, remaps, calibration };
};
