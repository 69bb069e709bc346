import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  isEmoji,
  isLineBreak,
  isStandaloneUnit,
  isWordCharacter,
} from "@/records/characters";
import { takeGraphemes } from "@/records/graphemeCount";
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

/**
 * Returns the grapheme `offset` units from the cursor's side of `text`. The
 * segmenter is slow, so it gets only the characters that can combine.
 */
const readGrapheme = (
  graphemes: Graphemes,
  text: string,
  offset: number,
  isBackward: boolean,
): string => {
  const index = isBackward ? text.length - 1 - offset : offset;
  const isSingleUnit =
    offset + 1 < text.length &&
    isStandaloneUnit(text.charCodeAt(index)) &&
    isStandaloneUnit(text.charCodeAt(isBackward ? index - 1 : index + 1));
  if (isSingleUnit) return text[index];
  return isBackward
    ? graphemes.getLast(text.slice(0, index + 1))
    : graphemes.getFirst(text.slice(index));
};

export const countGraphemes = (graphemes: Graphemes, text: string): number => {
  for (let index = 0; index < text.length; index += 1) {
    if (!isStandaloneUnit(text.charCodeAt(index)))
      return takeGraphemes(graphemes, text, text.length).length;
  }
  return text.length;
};

/** Unlike the word keys, the case key and selection go past an apostrophe. */
export const continuesWord = (character: string): boolean =>
  isWordCharacter(character) || PUNCTUATION.apostrophes.includes(character);

/** Crosses graphemes while `accepts` returns true. */
export const createRunScanner = (
  graphemes: Graphemes,
  direction: TextDirection,
  accepts: (grapheme: string) => boolean,
  maxCount = Infinity,
): Scanner => {
  const isBackward = direction === "backward";
  let count = 0;
  const scan = (text: string): ScanResult => {
    let length = 0;
    while (length < text.length && count < maxCount) {
      const grapheme = readGrapheme(graphemes, text, length, isBackward);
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

const createWordMatcher = (
  staysOnLine: boolean,
): ((grapheme: string) => boolean) => {
  let phase: "start" | "separators" | "word" | "end" = "start";
  return (grapheme) => {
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
  };
};

/**
 * Crosses whitespace and punctuation, then one word or one emoji, `wordCount` times.
 * With `staysOnLine` it stops at a line break, or crosses only that if it starts there.
 */
export const createWordScanner = (
  graphemes: Graphemes,
  direction: TextDirection,
  staysOnLine: boolean,
  wordCount = 1,
): Scanner => {
  let accepts = createWordMatcher(staysOnLine);
  let remainingCount = wordCount - 1;
  return createRunScanner(graphemes, direction, (grapheme) => {
    if (accepts(grapheme)) return true;
    if (remainingCount <= 0) return false;
    remainingCount -= 1;
    accepts = createWordMatcher(staysOnLine);
    return accepts(grapheme);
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

export const getFirstLine = (text: string): string =>
  text.slice(0, createLineScanner("forward").scan(text).length);

export const getLastLine = (text: string): string =>
  text.slice(text.length - createLineScanner("backward").scan(text).length);
