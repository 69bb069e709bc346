/** Pangrams of lower-case letters and single spaces. They are typed in a cycle. */
export const SENTENCES = [
  "the quick brown fox jumps over the lazy dog",
  "sphinx of black quartz judge my vow",
  "the five boxing wizards jump quickly",
];

const CYCLE = SENTENCES.join("");

/** `textIndex` counts characters across sentences. Returns "" if it is negative. */
export const getCharacterAt = (textIndex: number): string =>
  CYCLE.charAt(textIndex % CYCLE.length);

export interface SentenceLocation {
  sentence: string;
  characterIndex: number;
  completedSentenceCount: number;
}

export const locateCharacter = (textIndex: number): SentenceLocation => {
  let characterIndex = textIndex;
  for (let count = 0; ; count += 1) {
    const sentence = SENTENCES[count % SENTENCES.length];
    if (characterIndex < sentence.length) {
      return { sentence, characterIndex, completedSentenceCount: count };
    }
    characterIndex -= sentence.length;
  }
};
