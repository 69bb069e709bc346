import type { FieldKind } from "@/schema/events";
import type { LanguageSummary } from "@/schema/language";

import { LANGUAGE_CATALOG, LATIN_SCRIPT } from "../languages/catalog";
import { ARRANGEMENT_DEFINITIONS } from "../languages/definitions";

export const DEFAULT_LANGUAGE_ID = "en";

export const LANGUAGE_SUMMARIES: LanguageSummary[] = LANGUAGE_CATALOG.map(
  ({ tag, nativeName, script, arrangements }) => ({
    tag,
    nativeName,
    isLatin: script === LATIN_SCRIPT,
    arrangementIds: arrangements.map(({ id }) => id),
  }),
);

export const ARRANGEMENT_NAMES: Record<string, string> = Object.fromEntries(
  Object.entries(ARRANGEMENT_DEFINITIONS).map(([id, { name }]) => [id, name]),
);

/**
 * The language ids of system languages that differ from their own tag. A key is
 * in lower case: a language subtag, alone or with one script or region.
 */
export const SYSTEM_LANGUAGE_ALIASES: Record<string, string> = {
  in: "id",
  iw: "he",
  nn: "nb",
  no: "nb",
  tl: "fil",
  // These two share the Croatian alphabet.
  bs: "hr",
  "sr-latn": "hr",
  "fr-ca": "fr:qwerty",
  "fr-ch": "fr:qwertz",
  "nl-be": "nl:azerty",
};

/** These fields open with a language of the Latin script. */
export const LATIN_FIELD_KINDS: FieldKind[] = [
  "url",
  "email",
  "password",
  "pin",
  "terminal",
];

/** The Greek letters whose case depends on their position in a word. */
export const GREEK_LETTERS = {
  capitalSigma: "Σ",
  finalSigma: "ς",
  /** As a word of its own, "or", it keeps its accent among capitals. */
  accentedEta: "ή",
};

export const LANGUAGE_NOTICES = {
  lastLanguage: "Add another language first.",
  tooManyLanguages: "The list is full. Remove a language first.",
};
