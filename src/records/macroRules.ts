import { LIMITS } from "@/schema/limits";
import type { Macro } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

import { containsFiller, startsWithBlank } from "./blankCharacters";
import { containsWhitespace } from "./characters";
import { exceedsLength } from "./graphemeCount";
import {
  hasUnpairedSurrogate,
  UNPAIRED_SURROGATE_MESSAGE,
} from "./storableText";

// The rules that the Macro Editor and a backup import both apply.

export type MacroField = "trigger" | "expansion";

export const MACRO_OPTIONS = [
  "immediate",
  "propagateCase",
  "variables",
] as const;

export type MacroOption = (typeof MACRO_OPTIONS)[number];

export const MACRO_OPTION_LABELS: Record<MacroOption, string> = {
  immediate: "Expand at once",
  propagateCase: "Match capitals",
  variables: "Variables",
};

/** With the trigger, these are all that the user chooses. */
export const MACRO_CONTENT_FIELDS = [
  "expansion",
  "enabled",
  ...MACRO_OPTIONS,
] as const;

/** Returns the labels of the options that are on, or "" if none is. */
export const formatMacroOptions = (macro: Macro): string =>
  MACRO_OPTIONS.filter((option) => macro[option])
    .map((option) => MACRO_OPTION_LABELS[option])
    .join(" · ");

/** For JSON, in which a macro without options then has no field for them. */
export const omitMacroDefaults = (
  macro: Macro,
): Partial<Macro> & Pick<Macro, "id"> => ({
  ...macro,
  immediate: macro.immediate || undefined,
  propagateCase: macro.propagateCase || undefined,
  variables: macro.variables || undefined,
  template: macro.template || undefined,
  checksum: macro.checksum || undefined,
});

/** The longest emoji has 15 units. Only stacked combining marks need more. */
const UNITS_PER_GRAPHEME = 16;

interface FieldRule {
  label: string;
  maxLength: number;
  /** A grapheme can have any size, so the UTF-16 length is bounded too. */
  maxUnits: number;
  lengthError: string;
}

const createFieldRule = (label: string, maxLength: number): FieldRule => ({
  label,
  maxLength,
  maxUnits: maxLength * UNITS_PER_GRAPHEME,
  lengthError: `${label} can be at most ${maxLength.toLocaleString("en-US")} characters.`,
});

export const MACRO_FIELDS: Record<MacroField, FieldRule> = {
  trigger: createFieldRule("Trigger", LIMITS.triggerLength),
  expansion: createFieldRule("Expansion", LIMITS.expansionLength),
};

/**
 * Controls, fillers and the zero-width marks that come along with copied text.
 * Joiners and tags are absent: they are parts of emoji and of some scripts.
 */
export const containsUntypeableCharacter = (text: string): boolean =>
  /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/u.test(
    text,
  ) || containsFiller(text);

/** Returns the message for the user, or null if `text` is valid. */
export const findMacroFieldError = (
  graphemes: Graphemes,
  field: MacroField,
  text: string,
): string | null => {
  const { label, maxLength, maxUnits, lengthError } = MACRO_FIELDS[field];
  if (text === "") return `${label} can't be empty.`;
  if (text.length > maxUnits) return lengthError;
  if (field === "trigger" && containsWhitespace(text)) {
    return "Trigger can't contain spaces.";
  }
  if (
    field === "trigger" &&
    (containsUntypeableCharacter(text) || startsWithBlank(text))
  ) {
    return "Trigger can't contain invisible characters.";
  }
  if (hasUnpairedSurrogate(text))
    return `${label} ${UNPAIRED_SURROGATE_MESSAGE}.`;
  return exceedsLength(graphemes, text, maxLength) ? lengthError : null;
};

/** Equal for triggers that conflict, such as composed and decomposed "é". */
export const getTriggerKey = (trigger: string): string =>
  trigger.normalize("NFC");

export const createMacroId = (
  usedIds: ReadonlySet<string>,
  epochMs: number,
): string => {
  for (let index = usedIds.size; ; index += 1) {
    const id = `${epochMs}-${index}`;
    if (!usedIds.has(id)) return id;
  }
};
