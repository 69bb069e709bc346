import type { CaseExceptions } from "@/schema/language";

import arrangements from "./arrangements.json";
import languages from "./languages.json";

export interface ArrangementDefinition {
  name: string;
  /** The key ids of the three letter rows, from left to right on the screen. */
  rows: string[];
}

export interface LanguageDefinition {
  englishName: string;
  nativeName: string;
  script: string;
  /** The first is the default. A Latin script also has the general ones. */
  arrangementIds: string[];
  /** By key id: the letters that are typed from that key, the commonest first. */
  sideLetters?: Record<string, string | undefined>;
  /** By key id: what Shift types. Only a script without capitals has them. */
  shiftedCharacters?: Record<string, string | undefined>;
  /** The language's own symbols, the most useful first. */
  punctuation?: string;
  /** Replaces the output of the comma key. */
  comma?: string;
  /** The script's own digits, from 0 to 9. */
  digits?: string;
  caseExceptions?: Partial<CaseExceptions>;
}

export const ARRANGEMENT_DEFINITIONS: Record<string, ArrangementDefinition> =
  arrangements;

/** By BCP 47 tag, in the order of the languages' own names. */
export const LANGUAGE_DEFINITIONS: Record<string, LanguageDefinition> =
  languages;
