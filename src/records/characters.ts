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

/**
 * Tests a whole grapheme. It lists code point ranges, because the runtimes have
 * different versions of the emoji properties, and Android 7 has none.
 */
export const isEmoji = (grapheme: string): boolean =>
  grapheme.includes("\ufe0f") ||
  /^[\u231a\u231b\u23e9-\u23f3\u25fd\u25fe\u2600-\u27bf\u2b1b\u2b1c\u2b50\u2b55\u{1f000}-\u{1faff}]/u.test(
    grapheme,
  );

/** Hebrew, Arabic and the scripts between them, with their presentation forms. */
export const isRightToLeftScript = (text: string): boolean =>
  /^[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(text);

/**
 * Tests a UTF-16 unit. Two such units never share a grapheme: the ranges are Latin
 * without CR, and Greek, Cyrillic, Hebrew, Arabic, Georgian and Han letters.
 */
export const isStandaloneUnit = (unit: number): boolean =>
  (unit < 0x300 && unit !== 0x0d) ||
  (unit >= 0x370 && unit <= 0x482) ||
  (unit >= 0x48a && unit <= 0x52f) ||
  (unit >= 0x5d0 && unit <= 0x5ea) ||
  (unit >= 0x620 && unit <= 0x64a) ||
  (unit >= 0x671 && unit <= 0x6d3) ||
  (unit >= 0x10a0 && unit <= 0x10ff) ||
  (unit >= 0x4e00 && unit <= 0x9fff);

/** Separators, controls, format characters and unpaired surrogates. */
export const isInvisible = (text: string): boolean =>
  /^[\p{Z}\p{Cc}\p{Cf}\p{Cs}]/u.test(text);

/** Returns `index`, or the index before it if it splits a surrogate pair. */
export const alignToCodePoint = (text: string, index: number): number =>
  (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;

export const getLastCodePoint = (text: string): string =>
  text.slice(alignToCodePoint(text, text.length - 1));

export const isCombiningMark = (text: string): boolean => /^\p{M}/u.test(text);
