import type { KeyCharacters, Slot } from "./keyboardConfig";

export interface LetterRows {
  rows: Slot[][];
  /** The narrowest letter key's width as a fraction of the keyboard's. */
  letterWidth: number;
  /** Shift's column, which continues into the spacebar's row, is narrow. */
  hasNarrowShift: boolean;
  tapModelId: string;
}

/** Where a language departs from Unicode. Keys are one or two code points. */
export interface CaseExceptions {
  upperCase: Record<string, string>;
  lowerCase: Record<string, string>;
  /** For a word's initial, and for a key under Shift. */
  titleCase: Record<string, string>;
}

/** `long` and `short` are the forms within a date. */
export interface CalendarNames {
  long: string[];
  short: string[];
  standaloneLong: string[];
  standaloneShort: string[];
}

export interface DateNames {
  /** Of the Gregorian calendar, January first. */
  months: CalendarNames;
  /** Sunday first. */
  weekdays: CalendarNames;
  /** AM, then PM. */
  dayPeriods: string[];
}

/**
 * One language in one letter arrangement.
 * @resource
 */
export interface LanguageConfig {
  /** The BCP 47 tag, such as `de`. */
  tag: string;
  /** The language's own name, and its arrangement's unless that is the default. */
  nativeName: string;
  /** If false, Shift types other letters or marks, so it is never automatic. */
  hasCapitals: boolean;
  caseExceptions: CaseExceptions;
  dateNames: DateNames;
  /** By key id. */
  characters: Record<string, KeyCharacters>;
  prose: LetterRows;
  coding: LetterRows;
}

/** What the keyboard knows about a language without loading it. */
export interface LanguageSummary {
  tag: string;
  nativeName: string;
  isLatin: boolean;
  /** The first is the default. */
  arrangementIds: string[];
}
