import { formatNumber } from "@/common/format";
import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import { type KeyOffset, parseKeyOffset } from "@/records/calibration";
import { LIMITS } from "@/records/limits";
import { findMacroFieldError, getTriggerKey } from "@/records/macroRules";
import type { Macro } from "@/records/macros";
import {
  isFiniteNumber,
  isJsonObject,
  type JsonObject,
  toJsonObject,
  toText,
} from "@/records/record";
import { getRemapId, isStorableRemap } from "@/records/remapRules";
import { type KeyRemap, parseRemap } from "@/records/remaps";
import { parseSettings, type Settings } from "@/records/settings";
import { hasUnpairedSurrogate } from "@/records/storableText";
import type { Graphemes } from "@/services/graphemes";

import {
  type Backup,
  BackupError,
  type CalibrationBackup,
} from "./backupFormat";
import { extractBackupFields } from "./backupText";
import { SETTING_LABELS, SETTING_NAMES } from "./settingLabels";

export interface BackupPart extends Backup {
  /** One-based. */
  part: number;
  partCount: number;
}

/** An id can repeat: the number pad's "1" is not the remappable "1". */
const KEYS = KEYBOARD_CONFIG.rows
  .flatMap((row) => row.slots)
  .flatMap(({ key }) => key ?? []);
const KEY_IDS = new Set(KEYS.map(({ id }) => id));
const REMAPPABLE_KEY_IDS = new Set(
  KEYS.filter((key) => key.isRemappable).map(({ id }) => id),
);

const MAX_METADATA_UNITS = 64;

const createDamageError = (cause: string): BackupError =>
  new BackupError(`This backup is damaged. ${cause}`);

/** Reads an id or a timestamp. The import generates one for "". */
const parseMetadata = (value: unknown): string => {
  const text = toText(value);
  return text.length > MAX_METADATA_UNITS || hasUnpairedSurrogate(text)
    ? ""
    : text;
};

interface ListRules<Item> {
  itemLabel: string;
  /** Returns the item, or the reason why it is invalid. */
  parseItem: (fields: JsonObject) => Item | string;
  /** Returns the value that must be unique in the list. */
  getKey: (item: Item) => string;
  keyLabel: string;
}

const parseList = <Item>(values: unknown, rules: ListRules<Item>): Item[] => {
  if (!Array.isArray(values)) {
    throw createDamageError(
      `Its ${rules.itemLabel.toLowerCase()} list isn't a list.`,
    );
  }
  const usedKeys = new Set<string>();
  return values.map((value, index) => {
    const label = `${rules.itemLabel} ${index + 1}`;
    const item = rules.parseItem(toJsonObject(value));
    if (typeof item === "string") throw createDamageError(`${label}: ${item}`);
    const key = rules.getKey(item);
    if (usedKeys.has(key))
      throw createDamageError(`${label} repeats an earlier ${rules.keyLabel}.`);
    usedKeys.add(key);
    return item;
  });
};

const parseMacroItem = (
  graphemes: Graphemes,
  fields: JsonObject,
): Macro | string => {
  const { trigger, expansion, enabled = true } = fields;
  if (typeof trigger !== "string" || typeof expansion !== "string") {
    return "Trigger and expansion must be text.";
  }
  if (typeof enabled !== "boolean") return "Enabled must be true or false.";
  return (
    findMacroFieldError(graphemes, "trigger", trigger) ??
    findMacroFieldError(graphemes, "expansion", expansion) ?? {
      id: parseMetadata(fields.id),
      trigger,
      expansion,
      enabled,
      createdAt: parseMetadata(fields.createdAt),
      updatedAt: parseMetadata(fields.updatedAt),
    }
  );
};

const parseMacros = (graphemes: Graphemes, values: unknown): Macro[] => {
  if (Array.isArray(values) && values.length > LIMITS.macroCount) {
    throw new BackupError(
      `This backup has ${formatNumber(values.length)} macros, and the limit is ${LIMITS.macroCount}.`,
    );
  }
  return parseList(values, {
    itemLabel: "Macro",
    parseItem: (fields) => parseMacroItem(graphemes, fields),
    getKey: (macro) => getTriggerKey(macro.trigger),
    keyLabel: "trigger",
  });
};

const parseRemapItem = (
  graphemes: Graphemes,
  fields: JsonObject,
): KeyRemap | string => {
  const keyId = toText(fields.keyId);
  if (!REMAPPABLE_KEY_IDS.has(keyId)) return "Its key can't be remapped.";
  const remap = parseRemap(graphemes, {
    ...fields,
    id: getRemapId({ layout: toText(fields.layout), keyId }),
    updatedAt: parseMetadata(fields.updatedAt),
  });
  return remap === null || !isStorableRemap(remap)
    ? `It needs a known layout, one character to type and at most ${LIMITS.longPressCount} long-press characters.`
    : remap;
};

const parseRemaps = (graphemes: Graphemes, values: unknown): KeyRemap[] =>
  parseList(values, {
    itemLabel: "Remap",
    parseItem: (fields) => parseRemapItem(graphemes, fields),
    getKey: getRemapId,
    keyLabel: "key",
  });

const parseOffsetItem = (fields: JsonObject): KeyOffset | string => {
  if (!KEY_IDS.has(toText(fields.keyId))) return "Its key is unknown.";
  const offset = parseKeyOffset(fields);
  const isInRange =
    offset?.dx === fields.dx &&
    offset?.dy === fields.dy &&
    offset?.n === fields.n;
  return offset !== null && isInRange
    ? offset
    : "Its numbers are out of range.";
};

const parseCalibration = (value: unknown): CalibrationBackup | null => {
  if (value === null) return null;
  const { sampleCount, items } = toJsonObject(value);
  if (
    !isFiniteNumber(sampleCount) ||
    !Number.isSafeInteger(sampleCount) ||
    sampleCount < 0
  ) {
    throw createDamageError("Its calibration has no valid sample count.");
  }
  const offsets = parseList(items, {
    itemLabel: "Calibration entry",
    parseItem: parseOffsetItem,
    getKey: (offset) => offset.keyId,
    keyLabel: "key",
  });
  return offsets.length === 0 ? null : { sampleCount, items: offsets };
};

const parseBackupSettings = (value: unknown): Partial<Settings> => {
  if (!isJsonObject(value))
    throw createDamageError("Its settings can't be read.");
  const settings = parseSettings(value);
  const names = SETTING_NAMES.filter((name) => name in value);
  const invalidName = names.find((name) => settings[name] !== value[name]);
  if (invalidName !== undefined) {
    throw createDamageError(
      `The setting "${SETTING_LABELS[invalidName]}" has an invalid value.`,
    );
  }
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
};

/** Validates all of `text`. Throws a BackupError for the first invalid value. */
export const parseBackup = (graphemes: Graphemes, text: string): BackupPart => {
  const fields = extractBackupFields(text);
  return {
    part: isFiniteNumber(fields.part) ? fields.part : 1,
    partCount: isFiniteNumber(fields.partCount) ? fields.partCount : 1,
    settings: parseBackupSettings(fields.settings ?? {}),
    macros: parseMacros(graphemes, fields.macros ?? []),
    remaps: parseRemaps(graphemes, fields.remaps ?? []),
    calibration: parseCalibration(fields.calibration ?? null),
  };
};
