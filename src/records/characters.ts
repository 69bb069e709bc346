import type { Graphemes } from "@/services/graphemes";

// Character classes use Unicode general categories, which Swift and Kotlin
// expose too. Each `is…` predicate tests the first code point of its argument.

export const isLetter = (text: string): boolean => /^\p{L}/u.test(text);

export const isLetterOrDigit = (text: string): boolean =>
  /^[\p{L}\p{Nd}]/u.test(text);

export const isWordCharacter = (text: string): boolean =>
  /^[\p{L}\p{Nd}\p{M}_]/u.test(text);

export const isPunctuation = (text: string): boolean => /^\p{P}/u.test(text);

export const isLineBreak = (text: string): boolean => /^[\n\r]/.test(text);

export const isWhitespace = (text: string): boolean =>
  /^[\p{Z}\t-\r]/u.test(text);

export const containsWhitespace = (text: string): boolean =>
  /[\p{Z}\t-\r]/u.test(text);

export const containsLineBreak = (text: string): boolean => /[\n\r]/.test(text);

/** Separators, controls, format characters and unpaired surrogates. */
export const isInvisible = (text: string): boolean =>
  /^[\p{Z}\p{Cc}\p{Cf}\p{Cs}]/u.test(text);

/** Returns `index`, or the index before it if it splits a surrogate pair. */
export const alignToCodePoint = (text: string, index: number): number =>
  (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;

export const getLastCodePoint = (text: string): string =>
  text.slice(alignToCodePoint(text, text.length - 1));

const CHUNK_UNITS = 256;

/**
 * Returns the first `maxCount` graphemes of `text`. It segments chunk by
 * chunk, so the cost depends on `maxCount` and not on the length of `text`.
 */
export const takeGraphemes = (
  graphemes: Graphemes,
  text: string,
  maxCount: number,
): string[] => {
  const result: string[] = [];
  let start = 0;
  while (start < text.length && result.length <= maxCount) {
    // The last grapheme of a chunk may continue in the next chunk.
    const carry = result.pop() ?? "";
    const end = alignToCodePoint(text, start + carry.length + CHUNK_UNITS);
    for (const grapheme of graphemes.split(carry + text.slice(start, end))) {
      result.push(grapheme);
    }
    start = end;
  }
  return result.slice(0, maxCount);
};

export const exceedsLength = (
  graphemes: Graphemes,
  text: string,
  maxCount: number,
): boolean =>
  text.length > maxCount &&
  takeGraphemes(graphemes, text, maxCount + 1).length > maxCount;
