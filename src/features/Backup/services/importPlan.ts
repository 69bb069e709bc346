import { LIMITS } from "@/records/limits";
import { getTriggerKey } from "@/records/macroRules";
import type { Macro } from "@/records/macros";
import { getRemapId } from "@/records/remapRules";
import type { KeyRemap } from "@/records/remaps";
import type { Settings } from "@/records/settings";

import {
  type Backup,
  BackupError,
  type BackupSection,
  type CalibrationBackup,
  SECTIONS,
} from "./backupFormat";
import { SETTING_NAMES, type SettingName } from "./settingLabels";
import { assertReadable, type StoredBackup } from "./storedBackup";

export interface Change<Incoming, Current = Incoming> {
  current: Current;
  incoming: Incoming;
}

/** The differences between a backup and the store. */
export interface ImportPlan {
  settings: (Change<Settings[SettingName]> & { name: SettingName })[];
  newMacros: Macro[];
  macroConflicts: Change<Macro>[];
  remaps: Change<KeyRemap, KeyRemap | null>[];
  calibration: Change<CalibrationBackup, CalibrationBackup | null> | null;
}

const hasSameFields = <Item>(
  first: Item | null,
  second: Item,
  names: (keyof Item)[],
): boolean =>
  first !== null &&
  names.every(
    (name) => JSON.stringify(first?.[name]) === JSON.stringify(second[name]),
  );

const listSections = (backup: Backup): BackupSection[] =>
  SECTIONS.filter((section) => Object.keys(backup[section] ?? {}).length > 0);

const compareMacros = (
  storedMacros: Macro[],
  backupMacros: Macro[],
): Pick<ImportPlan, "newMacros" | "macroConflicts"> => {
  const macrosByTrigger = new Map(
    storedMacros.map((macro) => [getTriggerKey(macro.trigger), macro]),
  );
  const newMacros: Macro[] = [];
  const macroConflicts: Change<Macro>[] = [];
  for (const incoming of backupMacros) {
    const current = macrosByTrigger.get(getTriggerKey(incoming.trigger));
    if (current === undefined) newMacros.push(incoming);
    else if (!hasSameFields(current, incoming, ["expansion", "enabled"])) {
      macroConflicts.push({ current, incoming });
    }
  }

  const totalCount = storedMacros.length + newMacros.length;
  if (newMacros.length > 0 && totalCount > LIMITS.macroCount) {
    throw new BackupError(
      `This would make ${totalCount} macros, and the limit is ${LIMITS.macroCount}. Delete ${totalCount - LIMITS.macroCount} of yours first.`,
    );
  }
  return { newMacros, macroConflicts };
};

/** Throws a BackupError if `backup` cannot be merged into `stored`. */
export const planImport = (
  stored: StoredBackup,
  backup: Backup,
): ImportPlan => {
  assertReadable(stored, listSections(backup));
  const remapsByKey = new Map(
    stored.remaps.map((remap) => [getRemapId(remap), remap]),
  );
  const { calibration } = backup;
  return {
    settings: SETTING_NAMES.map((name) => ({
      name,
      current: stored.settings[name],
      incoming: backup.settings[name] ?? stored.settings[name],
    })).filter(({ current, incoming }) => current !== incoming),
    ...compareMacros(stored.macros, backup.macros),
    remaps: backup.remaps
      .map((incoming) => ({
        current: remapsByKey.get(getRemapId(incoming)) ?? null,
        incoming,
      }))
      .filter(
        ({ current, incoming }) =>
          !hasSameFields(current, incoming, ["primary", "longPress"]),
      ),
    calibration:
      calibration === null ||
      hasSameFields(stored.calibration, calibration, ["sampleCount", "items"])
        ? null
        : { current: stored.calibration, incoming: calibration },
  };
};

export interface ImportChoices {
  skippedSections: BackupSection[];
  /** The backup's triggers whose macros replace the user's own. */
  replacedTriggers: string[];
}

/** Imports every section, and keeps the user's own macro on a conflict. */
export const DEFAULT_CHOICES: ImportChoices = {
  skippedSections: [],
  replacedTriggers: [],
};

/** Returns the changes of `plan` that the user has accepted. */
export const applyChoices = (
  plan: ImportPlan,
  { skippedSections, replacedTriggers }: ImportChoices,
): ImportPlan => ({
  settings: skippedSections.includes("settings") ? [] : plan.settings,
  newMacros: skippedSections.includes("macros") ? [] : plan.newMacros,
  macroConflicts: plan.macroConflicts.filter(({ incoming }) =>
    replacedTriggers.includes(incoming.trigger),
  ),
  remaps: skippedSections.includes("remaps") ? [] : plan.remaps,
  calibration: skippedSections.includes("calibration")
    ? null
    : plan.calibration,
});

export const hasChanges = ({ calibration, ...lists }: ImportPlan): boolean =>
  calibration !== null || Object.values(lists).some((list) => list.length > 0);
