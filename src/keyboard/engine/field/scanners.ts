import { isEmoji, isLineBreak, isWordCharacter } from "@/records/characters";
import type { TextDirection } from "@/schema/editCommands";
import type { Graphemes } from "@/services/graphemes";

interface ScanResult {
  /** The UTF-16 units to cross, from the cursor's side of the text. */
  length: number;
  /** False if the scan ran out of text before it found its target. */
  isComplete: boolean;
}

/** Measures a motion over successive pieces of text, keeping its progress. */
export interface Scanner {
  direction: TextDirection;
  scan: (text: string) => ScanResult;
}

/** Crosses graphemes while `accepts` returns true. */
export const createRunScanner = (
  graphemes: Graphemes,
  direction: TextDirection,
  accepts: (grapheme: string) => boolean,
  maxCount = Infinity,
): Scanner => {
  let count = 0;
  const scan = (text: string): ScanResult => {
    let length = 0;
    while (length < text.length && count < maxCount) {
      const grapheme =
        direction === "backward"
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
  direction: TextDirection,
): Scanner => createRunScanner(graphemes, direction, () => true, 1);

/**
 * Crosses whitespace and punctuation, then one word or one emoji. With
 * `staysOnLine` it stops at a line break, or crosses only that if it starts there.
 */
export const createWordScanner = (
  graphemes: Graphemes,
  direction: TextDirection,
  staysOnLine: boolean,
): Scanner => {
  let phase: "start" | "separators" | "word" | "end" = "start";
  return createRunScanner(graphemes, direction, (grapheme) => {
    if (phase === "end") return false;
    const isWholeWord = isEmoji(grapheme);
    const isWordPart = !isWholeWord && isWordCharacter(grapheme);
    if (phase === "word") return isWordPart;
    if (staysOnLine && isLineBreak(grapheme)) {
      if (phase !== "start") return false;
      phase = "end";
    } else if (isWholeWord) {
      phase = "end";
    } else {
      phase = isWordPart ? "word" : "separators";
    }
    return true;
  });
};

/** Crosses everything up to a line break, which needs no segmentation. */
export const createLineScanner = (direction: TextDirection): Scanner => ({
  direction,
  scan: (text) => {
    for (let length = 0; length < text.length; length += 1) {
      const index =
        direction === "backward" ? text.length - 1 - length : length;
      if (isLineBreak(text[index])) return { length, isComplete: true };
    }
    return { length: text.length, isComplete: false };
  },
});
