import type { KeyCharacters, Slot } from "./keyboardConfig";

export interface LetterRows {
  rows: Slot[][];
  /** A letter key's width as a fraction of the keyboard's. */
  letterWidth: number;
  tapModelId: string;
}

/**
 * One language in one letter arrangement.
 * @resource
 */
export interface LanguageConfig {
  /** The BCP 47 tag, such as `de`. */
  tag: string;
  /** The language's name in that language. */
  nativeName: string;
  /** By key id. */
  characters: Record<string, KeyCharacters>;
  prose: LetterRows;
  coding: LetterRows;
}
