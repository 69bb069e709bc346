import { isLetterOrDigit } from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";

import { capitalize, toUpperCase } from "../languages/casing";

/** How a trigger was typed, relative to how it is stored. */
export type LetterCase = "unchanged" | "capitalized" | "upper";

/** Where two give the same text, the earlier one applies. */
export const LETTER_CASES: LetterCase[] = ["unchanged", "capitalized", "upper"];

/** Returns the index of the first letter or digit, or the length of `text`. */
export const findInitial = (text: string): number => {
  let index = 0;
  for (const character of text) {
    if (isLetterOrDigit(character)) break;
    index += character.length;
  }
  return index;
};

export const applyLetterCase = (
  language: LanguageConfig,
  letterCase: LetterCase,
  text: string,
): string => {
  if (letterCase === "unchanged") return text;
  if (letterCase === "upper") return toUpperCase(language, text);
  const index = findInitial(text);
  return text.slice(0, index) + capitalize(language, text.slice(index));
};
