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

/** Separators, controls, format characters and unpaired surrogates. */
export const isInvisible = (text: string): boolean =>
  /^[\p{Z}\p{Cc}\p{Cf}\p{Cs}]/u.test(text);

/** Returns `index`, or the index before it if it splits a surrogate pair. */
export const alignToCodePoint = (text: string, index: number): number =>
  (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;

export const getLastCodePoint = (text: string): string =>
  text.slice(alignToCodePoint(text, text.length - 1));
