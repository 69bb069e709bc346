/** Lengths are in UTF-16 units. */
export const EDITING = {
  /** The text that a shell reports, and the engine keeps, on each side. */
  contextUnits: 1_024,
  /** A host may cut a context of at least this length at any position. */
  minWindowUnits: 32,
  acknowledgementTimeoutMs: 500,
  maxPendingAcknowledgements: 64,
  undoStepCount: 100,
  /** Older steps are dropped past this total; the newest is always kept. */
  undoUnits: 2_000_000,
  doubleSpaceMs: 400,
};

export const PUNCTUATION = {
  /** After a non-space these join words, so they are not a macro boundary. */
  joiners: [...".@/\\-'"],
  /** Title case starts no new word after these. */
  apostrophes: [..."'’"],
  /** These end a sentence when whitespace follows. */
  sentenceEnds: [...".!?…؟।"],
  /** These end a sentence by themselves. */
  fullWidthSentenceEnds: [..."。！？"],
};
