/** The content of a file in `counts/`, which `npm run pairs:count` writes. */
export interface PairCounts {
  source: string;
  /** These three fields are those of `TapModel`. */
  symbols: string;
  aliases: string;
  wordSymbolCount: number;
  /** For each previous symbol, the space-separated counts of each next symbol. */
  counts: string[];
}

/** The model of the Coding layout. Every other id is a language's. */
export const CODE_MODEL_ID = "code";

export const DIGITS = "0123456789";
