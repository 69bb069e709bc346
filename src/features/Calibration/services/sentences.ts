/** Pangrams of lower-case letters and single spaces. */
const SENTENCES = [
  "the quick brown fox jumps over the lazy dog",
  "sphinx of black quartz judge my vow",
  "the five boxing wizards jump quickly",
];

/** Cycles through the sentences. */
export const getSentence = (completedCount: number): string =>
  SENTENCES[completedCount % SENTENCES.length];
