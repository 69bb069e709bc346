import { isRemappableKeyId } from "@/keyboard/config/remappableKeys";
import { migrateKeyOffset, parseKeyOffset } from "@/records/calibration";
import {
  isFiniteNumber,
  type JsonObject,
  toJsonObject,
  toText,
} from "@/records/json";
import { findMacroFieldError, MACRO_OPTIONS } from "@/records/macroRules";
import { findTemplateError } from "@/records/macroTemplate";
import {
  getRemapId,
  isStorableRemap,
  isValidKeyOutput,
} from "@/records/remapRules";
import { parseRemap } from "@/records/remaps";
import { hasUnpairedSurrogate } from "@/records/storableText";
import type { Calibration } from "@/records/storedCalibration";
import type { KeyOffset } from "@/schema/calibration";
import { LIMITS } from "@/schema/limits";
import type { KeyRemap, Macro } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

// Each parser applies the rules of the item's editor, and returns the item or
// the reason for skipping it.

const MAX_METADATA_UNITS = 64;
/** Several times the number of key positions in all layouts. */
const MAX_OFFSET_COUNT = 1_000;

/** Reads an id or a timestamp. The import generates one for "". */
const parseMetadata = (value: unknown): string => {
  const text = toText(value);
  return text.length > MAX_METADATA_UNITS || hasUnpairedSurrogate(text)
    ? ""
    : text;
};

export const parseMacroItem = (
  graphemes: Graphemes,
  fields: JsonObject,
): Macro | string => {
  const { trigger, expansion } = fields;
  if (typeof trigger !== "string") return 'It needs a "trigger" in quotes.';
  if (typeof expansion !== "string") {
    return 'It needs an "expansion" in quotes.';
  }
  const invalidFlag = ["enabled", ...MACRO_OPTIONS].find(
    (name) => fields[name] !== undefined && typeof fields[name] !== "boolean",
  );
  if (invalidFlag !== undefined)
    return `"${invalidFlag}" must be true or false.`;
  const macro: Macro = {
    id: parseMetadata(fields.id),
    trigger,
    expansion,
    enabled: fields.enabled !== false,
    immediate: fields.immediate === true,
    propagateCase: fields.propagateCase === true,
    variables: fields.variables === true,
    // `saveMacros` derives these, so a backup types only what its preview shows.
    template: "",
    checksum: 0,
    createdAt: parseMetadata(fields.createdAt),
    updatedAt: parseMetadata(fields.updatedAt),
  };
  return (
    findMacroFieldError(graphemes, "trigger", trigger) ??
    findMacroFieldError(graphemes, "expansion", expansion) ??
    findTemplateError(macro) ??
    macro
  );
};

export const parseRemapItem = (
  graphemes: Graphemes,
  fields: JsonObject,
): KeyRemap | string => {
  const keyId = toText(fields.keyId);
  if (!isRemappableKeyId(keyId)) return "Its key can't be remapped.";
  const remap = parseRemap(graphemes, {
    longPress: [],
    ...fields,
    id: getRemapId({ layout: toText(fields.layout), keyId }),
    updatedAt: parseMetadata(fields.updatedAt),
  });
  const isValid =
    remap !== null &&
    isStorableRemap(remap) &&
    [remap.primary, ...remap.longPress].every((text) =>
      isValidKeyOutput(graphemes, text),
    );
  return isValid
    ? remap
    : `It needs a known layout, one visible character to type and at most ${LIMITS.longPressCount} long-press characters.`;
};

/** Unlike the record's parser, this rejects a number that is out of range. */
const parseOffsetItem = (value: unknown): KeyOffset | null => {
  const fields = migrateKeyOffset(toJsonObject(value));
  const offset = parseKeyOffset(fields);
  const isInRange = Object.entries(offset ?? {}).every(
    ([name, number]) => number === fields[name],
  );
  return isInRange ? offset : null;
};

/** A calibration replaces the stored one, so it is valid only as a whole. */
export const parseCalibration = ({
  sampleCount,
  items: values,
}: JsonObject): Calibration | string => {
  if (
    !isFiniteNumber(sampleCount) ||
    !Number.isSafeInteger(sampleCount) ||
    sampleCount < 0
  ) {
    return "It has no valid sample count.";
  }
  if (!Array.isArray(values) || values.length > MAX_OFFSET_COUNT) {
    return "It has no valid list of keys.";
  }
  const items = values.map(parseOffsetItem);
  return items.every((item) => item !== null)
    ? { sampleCount, items }
    : `Its entry ${items.indexOf(null) + 1} is incomplete or out of range.`;
};
