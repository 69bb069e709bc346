import { createMacroId } from "@/records/macroRules";
import {
  formatTimestamp,
  type StoredRecord,
  writeWithRetry,
} from "@/records/record";
import { saveMacros, saveRemaps } from "@/records/recovery";
import {
  SAVE_FAILURE_MESSAGES,
  type WriteFailure,
} from "@/records/saveFailure";
import { writeSettings } from "@/records/settings";
import { saveCalibration } from "@/records/storedCalibration";
import type { KeyRemap, Macro, WriteResult } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

import {
  type Backup,
  BackupError,
  type BackupSection,
  SECTION_NAMES,
} from "./backupFormat";
import {
  applyChoices,
  type ImportChoices,
  type ImportPlan,
  planImport,
} from "./importPlan";
import {
  type BackupServices,
  readStoredBackup,
  type StoredBackup,
} from "./storedBackup";

const mergeMacros = (
  storedMacros: Macro[],
  plan: ImportPlan,
  epochMs: number,
): Macro[] => {
  const timestamp = formatTimestamp(epochMs);
  const usedIds = new Set(storedMacros.map(({ id }) => id));
  const added = plan.newMacros.map((macro) => {
    const id =
      macro.id === "" || usedIds.has(macro.id)
        ? createMacroId(usedIds, epochMs)
        : macro.id;
    usedIds.add(id);
    return {
      ...macro,
      id,
      createdAt: macro.createdAt || timestamp,
      updatedAt: macro.updatedAt || timestamp,
    };
  });
  const updated = storedMacros.map((macro) => {
    const conflict = plan.macroConflicts.find(
      ({ current }) => current === macro,
    );
    if (conflict === undefined) return macro;
    const { id, trigger, createdAt } = macro;
    return {
      ...conflict.incoming,
      id,
      trigger,
      createdAt,
      updatedAt: timestamp,
    };
  });
  return [...updated, ...added];
};

const mergeRemaps = (
  storedRemaps: KeyRemap[],
  plan: ImportPlan,
): KeyRemap[] => [
  ...storedRemaps.filter(
    (remap) => !plan.remaps.some(({ current }) => current === remap),
  ),
  ...plan.remaps.map(({ incoming }) => incoming),
];

/** Macros go first: the largest record is the likeliest to fail. */
const prepareWrites = (
  store: SharedStore,
  stored: StoredBackup,
  plan: ImportPlan,
): Map<BackupSection, () => WriteResult> => {
  const { records } = stored;
  const epochMs = Date.now();
  const writes = new Map<BackupSection, () => WriteResult>();
  if (plan.newMacros.length + plan.macroConflicts.length > 0) {
    const items = mergeMacros(stored.macros, plan, epochMs);
    writes.set("macros", () => saveMacros(store, records.macros, items));
  }
  if (plan.remaps.length > 0) {
    const items = mergeRemaps(stored.remaps, plan);
    writes.set("remaps", () => saveRemaps(store, records.remaps, items));
  }
  if (plan.calibration !== null) {
    const { incoming } = plan.calibration;
    writes.set("calibration", () =>
      saveCalibration(store, records.calibration, incoming),
    );
  }
  if (plan.settings.length > 0) {
    const changes = Object.fromEntries(
      plan.settings.map(({ name, incoming }) => [name, incoming]),
    );
    writes.set("settings", () =>
      writeSettings(
        store,
        records.settings.record,
        changes,
        formatTimestamp(epochMs),
      ),
    );
  }
  return writes;
};

const restoreRecord = (
  store: SharedStore,
  { key, status, text }: StoredRecord,
): boolean =>
  writeWithRetry(() =>
    status === "absent" ? store.remove([key]) : store.set(key, text),
  ) === "saved";

const describeFailure = (
  failure: WriteFailure,
  unrestoredSections: BackupSection[],
): string => {
  const message = SAVE_FAILURE_MESSAGES[failure];
  if (unrestoredSections.length === 0) return message;
  const names = unrestoredSections.map((section) => SECTION_NAMES[section]);
  return `${message} Imported so far: ${names.join(", ")}.`;
};

/**
 * Merges a validated backup into the store as it is now. If a write fails,
 * restores the records already written and throws a BackupError.
 */
export const importBackup = (
  services: BackupServices,
  backup: Backup,
  choices: ImportChoices,
): void => {
  const { store } = services;
  const stored = readStoredBackup(services);
  const plan = applyChoices(planImport(stored, backup), choices);
  const writtenSections: BackupSection[] = [];
  for (const [section, writeSection] of prepareWrites(store, stored, plan)) {
    const result = writeSection();
    if (result !== "saved") {
      const unrestoredSections = writtenSections.filter(
        (written) => !restoreRecord(store, stored.records[written].record),
      );
      throw new BackupError(describeFailure(result, unrestoredSections));
    }
    writtenSections.push(section);
  }
};
