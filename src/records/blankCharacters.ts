import { isInvisible } from "./characters";

// Characters that draw nothing although their general category is a letter, a
// symbol or a mark. Only the app's validation uses these rules.

/** Hangul fillers, the blank Braille pattern, U+FFFC and the null notehead. */
const FILLER = /[\u115f\u1160\u2800\u3164\uffa0\ufffc\u{1d159}]/u;

/** The grapheme joiner, Khmer inherent vowels and variation selectors. */
const BLANK_MARK =
  /\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/u;

export const containsFiller = (text: string): boolean => FILLER.test(text);

/** Whether the first code point draws nothing. A mark there modifies nothing. */
export const startsWithBlank = (text: string): boolean =>
  isInvisible(text) ||
  text.search(FILLER) === 0 ||
  text.search(BLANK_MARK) === 0;
