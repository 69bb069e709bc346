import { LIMITS } from "@/schema/limits";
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
