import { isLineBreak, isWordCharacter } from "@/records/characters";
import type { Graphemes } from "@/services/graphemes";

export type Direction = "left" | "right";

interface ScanResult {
  /** The UTF-16 units to cross, from the cursor's side of the text. */
  length: number;
  /** False if the scan ran out of text before it found its target. */
  isComplete: boolean;
}

/** Measures a motion over successive pieces of text, keeping its progress. */
export interface Scanner {
  direction: Direction;
  scan: (text: string) => ScanResult;
}

/** Crosses graphemes while `accepts` returns true. */
export const createRunScanner = (
  graphemes: Graphemes,
  direction: Direction,
  accepts: (grapheme: string) => boolean,
  maxCount = Infinity,
): Scanner => {
  let count = 0;
  const scan = (text: string): ScanResult => {
    let length = 0;
    while (length < text.length && count < maxCount) {
      const grapheme =
        direction === "left"
          ? graphemes.getLast(text.slice(0, text.length - length))
          : graphemes.getFirst(text.slice(length));
      if (!accepts(grapheme)) return { length, isComplete: true };
      length += grapheme.length;
      count += 1;
    }
    return { length, isComplete: count === maxCount };
  };
  return { direction, scan };
};

export const createCharacterScanner = (
  graphemes: Graphemes,
  direction: Direction,
): Scanner => createRunScanner(graphemes, direction, () => true, 1);

/** Crosses whitespace and punctuation, then one word. */
export const createWordScanner = (
  graphemes: Graphemes,
  direction: Direction,
): Scanner => {
  let isInsideWord = false;
  return createRunScanner(graphemes, direction, (grapheme) => {
    const wasInsideWord = isInsideWord;
    isInsideWord = isWordCharacter(grapheme);
    return isInsideWord || !wasInsideWord;
  });
};

/** Crosses everything up to a line break, which needs no segmentation. */
export const createLineScanner = (direction: Direction): Scanner => ({
  direction,
  scan: (text) => {
    for (let length = 0; length < text.length; length += 1) {
      const index = direction === "left" ? text.length - 1 - length : length;
      if (isLineBreak(text[index])) return { length, isComplete: true };
    }
    return { length: text.length, isComplete: false };
  },
});
