import { GREEK_LETTERS } from "@/keyboard/config/parameters/languages";
import { isLetter } from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";

// The runtime maps one code point at a time, with no locale and no context.

interface Mapping {
  text: string;
  /** How many code points `text` replaces. */
  sourceLength: number;
}

/** An exception for the pair `character` + `next` precedes one for `character`. */
const mapCharacter = (
  exceptions: Record<string, string | undefined>,
  character: string,
  next: string,
  defaultText: string,
): Mapping => {
  const pairText = next === "" ? undefined : exceptions[character + next];
  return pairText === undefined
    ? { text: exceptions[character] ?? defaultText, sourceLength: 1 }
    : { text: pairText, sourceLength: 2 };
};

/** `previous` and `next` are "" at the ends of `text`. */
const mapText = (
  text: string,
  getMapping: (previous: string, character: string, next: string) => Mapping,
): string => {
  const characters = ["", ...text, ""];
  let result = "";
  let index = 1;
  while (index < characters.length - 1) {
    const mapping = getMapping(
      characters[index - 1],
      characters[index],
      characters[index + 1],
    );
    result += mapping.text;
    index += mapping.sourceLength;
  }
  return result;
};

export const toUpperCase = (language: LanguageConfig, text: string): string =>
  mapText(text, (previous, character, next) => {
    const capital = character.toUpperCase();
    const keepsAccent =
      character.toLowerCase() === GREEK_LETTERS.accentedEta &&
      !isLetter(previous) &&
      !isLetter(next);
    if (keepsAccent) return { text: capital, sourceLength: 1 };
    const { upperCase } = language.caseExceptions;
    return mapCharacter(upperCase, character, next, capital);
  });

export const toLowerCase = (language: LanguageConfig, text: string): string =>
  mapText(text, (previous, character, next) => {
    const isFinalSigma =
      character === GREEK_LETTERS.capitalSigma &&
      isLetter(previous) &&
      !isLetter(next);
    if (isFinalSigma)
      return { text: GREEK_LETTERS.finalSigma, sourceLength: 1 };
    const { lowerCase } = language.caseExceptions;
    return mapCharacter(lowerCase, character, next, character.toLowerCase());
  });

/** Gives `text` an initial capital, and leaves the rest of it unchanged. */
export const capitalize = (language: LanguageConfig, text: string): string => {
  const characters = [...text];
  const [first = "", second = ""] = characters;
  const { titleCase } = language.caseExceptions;
  const initial = mapCharacter(titleCase, first, second, first.toUpperCase());
  return initial.text + characters.slice(initial.sourceLength).join("");
};
