import { SETTING_LABELS } from "@/common/settingLabels";
import {
  isFiniteNumber,
  isJsonObject,
  type JsonObject,
  toJsonObject,
  toText,
} from "@/records/json";
import { getTriggerKey } from "@/records/macroRules";
import { getRemapId } from "@/records/remapRules";
import { parseSettingValue } from "@/records/settings";
import type { Calibration } from "@/records/storedCalibration";
import type { KeyRemap, Macro } from "@/schema/records";
import type { SettingDefinition } from "@/schema/settingDefinitions";
import { SETTING_DEFINITIONS, type Settings } from "@/schema/settings";
import type { Graphemes } from "@/services/graphemes";

import {
  type Backup,
  BACKUP_VERSION,
  BackupError,
  NEWER_BACKUP_MESSAGE,
  SECTIONS,
  SETTING_NAMES,
  suggestSection,
} from "./backupFormat";
import { extractBackup } from "./backupText";
import { isSameJson } from "./jsonEquality";
import { formatList, formatName } from "./nameFormatting";
import { parseCalibration, parseMacroItem, parseRemapItem } from "./parseItems";

/** Something in the text that cannot be imported. Both fields are for the user. */
export interface SkippedItem {
  label: string;
  reason: string;
}

/** The valid content of one pasted backup or part. */
export interface ParsedBackup extends Backup {
  /** One-based. */
  part: number;
  partCount: number;
  skippedItems: SkippedItem[];
  warnings: string[];
}

type SkipItem = (label: string, reason: string) => void;

const KNOWN_FIELD_NAMES = new Set([
  "format",
  "version",
  "exportedAt",
  "part",
  "partCount",
  ...SECTIONS,
]);

interface ListRules<Item> {
  itemLabel: string;
  /** The field that identifies an item to the user. */
  nameField: string;
  /** Returns the item, or the reason why it is invalid. */
  parseItem: (fields: JsonObject) => Item | string;
  /** Returns the value that must be unique in the list. */
  getKey: (item: Item) => string;
  duplicateReason: string;
}

const parseList = <Item>(
  values: unknown,
  skipItem: SkipItem,
  rules: ListRules<Item>,
): Item[] => {
  if (!Array.isArray(values)) {
    skipItem(`${rules.itemLabel}s`, "They must be a list, between [ and ].");
    return [];
  }
  const itemsByKey = new Map<string, Item>();
  values.map(toJsonObject).forEach((fields, index) => {
    const item = rules.parseItem(fields);
    if (typeof item !== "string" && !itemsByKey.has(rules.getKey(item))) {
      itemsByKey.set(rules.getKey(item), item);
      return;
    }
    const name = toText(fields[rules.nameField]);
    skipItem(
      `${rules.itemLabel} ${index + 1}${name === "" ? "" : `, ${formatName(name)}`}`,
      typeof item === "string" ? item : rules.duplicateReason,
    );
  });
  return [...itemsByKey.values()];
};

const describeValidValues = (definition: SettingDefinition): string => {
  switch (definition.type) {
    case "boolean":
      return "true or false";
    case "range":
      return `a whole number from ${definition.min} to ${definition.max}`;
    case "choice":
      return `one of ${formatList(definition.values.map(formatName))}`;
    case "idList":
      return `a list of at most ${definition.maxCount} different names`;
  }
};

const parseSettingsSection = (
  section: unknown,
  skipItem: SkipItem,
): Partial<Settings> => {
  if (!isJsonObject(section)) {
    skipItem("Settings", "They must be names and values, between { and }.");
    return {};
  }
  const settings: JsonObject = {};
  for (const [fieldName, value] of Object.entries(section)) {
    const name = SETTING_NAMES.find((candidate) => candidate === fieldName);
    if (name === undefined) {
      skipItem(
        `Setting ${formatName(fieldName)}`,
        "This version of the app has no such setting.",
      );
      continue;
    }
    const definition = SETTING_DEFINITIONS[name];
    const parsedValue = parseSettingValue(definition, value);
    if (parsedValue !== null && isSameJson(parsedValue, value)) {
      settings[name] = parsedValue;
    } else {
      skipItem(
        `Setting "${SETTING_LABELS[name].label}"`,
        `It must be ${describeValidValues(definition)}.`,
      );
    }
  }
  return settings;
};

const parseCalibrationSection = (
  section: unknown,
  skipItem: SkipItem,
): Calibration | null => {
  if (section === null) return null;
  const calibration = parseCalibration(toJsonObject(section));
  if (typeof calibration === "string") {
    skipItem("Calibration", calibration);
    return null;
  }
  return calibration.items.length === 0 ? null : calibration;
};

const describeUnknownField = (name: string): string => {
  const section = suggestSection(name);
  return section === null
    ? `A backup has only ${formatList(SECTIONS.map(formatName))}.`
    : `A backup has no such section. Did you mean "${section}"?`;
};

/** Hand-written JSON may omit the version. */
const assertSupportedVersion = (version: unknown = BACKUP_VERSION): void => {
  if (!isFiniteNumber(version) || version < 1) {
    throw new BackupError(
      `This backup's "version" must be a number, such as ${BACKUP_VERSION}.`,
    );
  }
  if (version > BACKUP_VERSION) throw new BackupError(NEWER_BACKUP_MESSAGE);
};

/**
 * Returns what is valid in `text` and lists the rest in `skippedItems`. Throws
 * a BackupError only if `text` holds no readable backup.
 */
export const parseBackup = (
  graphemes: Graphemes,
  text: string,
): ParsedBackup => {
  const { fields, warnings } = extractBackup(text);
  assertSupportedVersion(fields.version);

  const skippedItems: SkippedItem[] = [];
  const skipItem: SkipItem = (label, reason) =>
    skippedItems.push({ label, reason });
  for (const name of Object.keys(fields)) {
    if (!KNOWN_FIELD_NAMES.has(name)) {
      skipItem(formatName(name), describeUnknownField(name));
    }
  }
  return {
    part: isFiniteNumber(fields.part) ? fields.part : 1,
    partCount: isFiniteNumber(fields.partCount) ? fields.partCount : 1,
    settings: parseSettingsSection(fields.settings ?? {}, skipItem),
    macros: parseList<Macro>(fields.macros ?? [], skipItem, {
      itemLabel: "Macro",
      nameField: "trigger",
      parseItem: (item) => parseMacroItem(graphemes, item),
      getKey: (macro) => getTriggerKey(macro.trigger),
      duplicateReason: "An earlier macro has the same trigger.",
    }),
    remaps: parseList<KeyRemap>(fields.remaps ?? [], skipItem, {
      itemLabel: "Remap",
      nameField: "keyId",
      parseItem: (item) => parseRemapItem(graphemes, item),
      getKey: getRemapId,
      duplicateReason: "An earlier remap has the same key and layout.",
    }),
    calibration: parseCalibrationSection(fields.calibration ?? null, skipItem),
    skippedItems,
    warnings,
  };
};
