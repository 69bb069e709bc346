import type { Integer } from "./primitives";

/** What can follow one symbol. */
export interface PairRow {
  /**
   * One UTF-16 unit per entry of `TapModel.symbols`. The cost of that symbol, a
   * negative log probability, is `(unit - zeroCostUnit) * costStep`.
   */
  costs: string;
  /** The symbols that almost never follow this one within a word. */
  rareSymbols: string;
}

/**
 * The character-pair costs of one language, or of source code.
 * @resource
 */
export interface TapModel {
  /** One UTF-16 unit each. Letters are lower case. */
  symbols: string;
  /**
   * At each index, another character that counts as that symbol: a letter's
   * capital, or the line break for the space.
   */
  aliases: string;
  /** This many leading `symbols` are parts of words: letters, marks and digits. */
  wordSymbolCount: Integer;
  /** Indexed like `symbols`. */
  rows: PairRow[];
}
