import sentencesByTag from "./sentences.json";

/**
 * By language tag: sentences of lower-case letters and single spaces, which
 * together use every common letter. They are typed in a cycle.
 */
export const SENTENCES: Record<string, string[]> = sentencesByTag;

/** `textIndex` counts characters across `sentences`. Returns "" if it is negative. */
export const getCharacterAt = (
  sentences: string[],
  textIndex: number,
): string => {
  const cycle = sentences.join("");
  return cycle.charAt(textIndex % cycle.length);
};

export interface SentenceLocation {
  sentence: string;
  characterIndex: number;
  completedSentenceCount: number;
}

export const locateCharacter = (
  sentences: string[],
  textIndex: number,
): SentenceLocation => {
  let characterIndex = textIndex;
  for (let count = 0; ; count += 1) {
    const sentence = sentences[count % sentences.length];
    if (characterIndex < sentence.length) {
      return { sentence, characterIndex, completedSentenceCount: count };
    }
    characterIndex -= sentence.length;
  }
};
