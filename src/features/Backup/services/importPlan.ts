import { getTriggerKey, MACRO_CONTENT_FIELDS } from "@/records/macroRules";
import { getRemapId } from "@/records/remapRules";
import type { Calibration } from "@/records/storedCalibration";
import { LIMITS } from "@/schema/limits";
import type { KeyRemap, Macro } from "@/schema/records";
import type { SettingName, Settings } from "@/schema/settings";

import {
  type Backup,
  type BackupSection,
  SECTIONS,
  SETTING_NAMES,
} from "./backupFormat";
import { isSameJson } from "./jsonEquality";
import { assertReadable, type StoredBackup } from "./storedBackup";

export interface Change<Incoming, Current = Incoming> {
  current: Current;
  incoming: Incoming;
}

type SettingChange = Change<Settings[SettingName]> & { name: SettingName };

/** What importing a backup would write to the store. */
export interface ImportPlan {
  /**
   * Every setting in the backup. One that equals the stored value is written
   * too, so that it overrides an older change in the keyboard's own store.
   */
  settings: SettingChange[];
  /** May exceed `freeMacroCount` until the user's choices are applied. */
  newMacros: Macro[];
  freeMacroCount: number;
  macroConflicts: Change<Macro>[];
  remaps: Change<KeyRemap, KeyRemap | null>[];
  calibration: Change<Calibration, Calibration | null> | null;
}

const hasSameFields = <Item>(
  first: Item | null,
  second: Item,
  names: readonly (keyof Item)[],
): boolean =>
  first !== null &&
  names.every((name) => isSameJson(first?.[name], second[name]));

/** Returns the sections of `backup` that have content. */
export const listSections = (backup: Backup): BackupSection[] =>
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
    else if (!hasSameFields(current, incoming, MACRO_CONTENT_FIELDS)) {
      macroConflicts.push({ current, incoming });
    }
  }
  return { newMacros, macroConflicts };
};

/** Throws a BackupError if a record that `backup` would change is unreadable. */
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
    settings: SETTING_NAMES.flatMap((name) => {
      const incoming = backup.settings[name];
      const current = stored.settings[name];
      return incoming === undefined ? [] : { name, current, incoming };
    }),
    ...compareMacros(stored.macros, backup.macros),
    freeMacroCount: Math.max(0, LIMITS.macroCount - stored.macros.length),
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
  /** The triggers of the new macros to add. */
  selectedTriggers: string[];
  /** The backup's triggers whose macros replace the user's own. */
  replacedTriggers: string[];
}

/**
 * Imports every section and as many macros as fit, and keeps the user's own
 * macro on a conflict.
 */
export const createDefaultChoices = (plan: ImportPlan): ImportChoices => ({
  skippedSections: [],
  selectedTriggers: plan.newMacros
    .slice(0, plan.freeMacroCount)
    .map(({ trigger }) => trigger),
  replacedTriggers: [],
});

/** Returns the part of `plan` that the user has accepted. */
export const applyChoices = (
  plan: ImportPlan,
  choices: ImportChoices,
): ImportPlan => {
  const isIncluded = (section: BackupSection): boolean =>
    !choices.skippedSections.includes(section);
  const selectedTriggers = new Set(choices.selectedTriggers);
  const selectedMacros = plan.newMacros
    .filter(({ trigger }) => selectedTriggers.has(trigger))
    .slice(0, plan.freeMacroCount);
  return {
    settings: isIncluded("settings") ? plan.settings : [],
    newMacros: isIncluded("macros") ? selectedMacros : [],
    freeMacroCount: plan.freeMacroCount,
    macroConflicts: plan.macroConflicts.filter(({ incoming }) =>
      choices.replacedTriggers.includes(incoming.trigger),
    ),
    remaps: isIncluded("remaps") ? plan.remaps : [],
    calibration: isIncluded("calibration") ? plan.calibration : null,
  };
};

export const listChangedSettings = (plan: ImportPlan): SettingChange[] =>
  plan.settings.filter(
    ({ current, incoming }) => !isSameJson(current, incoming),
  );

/** Whether `plan` differs from what the app shows. */
export const hasDifferences = (plan: ImportPlan): boolean =>
  plan.calibration !== null ||
  [
    listChangedSettings(plan),
    plan.newMacros,
    plan.macroConflicts,
    plan.remaps,
  ].some((list) => list.length > 0);

export const hasWrites = (plan: ImportPlan): boolean =>
  plan.settings.length > 0 || hasDifferences(plan);
