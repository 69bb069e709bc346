import { isLetter } from "@/records/characters";
import type { KeyCharacters } from "@/schema/keyboardConfig";
import type { CaseExceptions } from "@/schema/language";

import { ALTERNATES, SWIPE_SYMBOL_ALTERNATES } from "./alternates";
import type { LanguageDefinition } from "./definitions";
import { assignSwipeSymbols } from "./swipeSymbols";

/** The digits and punctuation that the layouts add to every arrangement. */
export const COMMON_KEY_IDS = Object.keys(ALTERNATES).filter(
  (id) => !isLetter(id),
);

/** Right and left. */
const SIDE_SWIPE_COUNT = 2;

const findNativeDigit = (
  { digits }: LanguageDefinition,
  keyId: string,
): string | undefined =>
  /\d/.test(keyId) ? digits?.[Number(keyId)] : undefined;

/** Omits a letter that has a key, and those typed from that key: ö and ő for o. */
const listSideLetters = (
  { sideLetters = {} }: LanguageDefinition,
  rows: string[],
  keyId: string,
): string[] => {
  const letters = [...(sideLetters[keyId] ?? "")];
  const lettersOnOtherKeys = letters
    .filter((letter) => rows.some((row) => row.includes(letter)))
    .flatMap((letter) => [letter, ...(sideLetters[letter] ?? "")]);
  return letters.filter((letter) => !lettersOnOtherKeys.includes(letter));
};

/** Returns the characters of the letter, digit and punctuation keys, by key id. */
export const compileCharacters = (
  language: LanguageDefinition,
  rows: string[],
  { titleCase }: CaseExceptions,
): Record<string, KeyCharacters> => {
  const { comma = ",", punctuation = "", shiftedCharacters = {} } = language;
  const swipeSymbols = assignSwipeSymbols(rows, punctuation);

  /** Returns `character` unchanged if its capital is longer, as for ß. */
  const capitalizeCharacter = (character: string): string => {
    const capital = titleCase[character] ?? character.toUpperCase();
    return capital.length === character.length ? capital : character;
  };

  const compileKey = (keyId: string): KeyCharacters => {
    const output = keyId === "," ? comma : keyId;
    const symbol = swipeSymbols.get(keyId) ?? "";
    const digit = findNativeDigit(language, keyId);
    const shifted = digit ?? shiftedCharacters[keyId];
    const sideCharacters =
      digit === undefined ? listSideLetters(language, rows, keyId) : [digit];
    const generalAlternates = ALTERNATES[keyId] ?? "";
    const swipeOutput =
      output === keyId ? symbol || generalAlternates.charAt(0) : keyId;
    const alternates = [
      ...swipeOutput,
      ...sideCharacters,
      ...(shifted ?? ""),
      ...generalAlternates,
      ...(SWIPE_SYMBOL_ALTERNATES[symbol] ?? ""),
      ...(keyId === "." ? punctuation : ""),
    ];
    const sideOutputs = sideCharacters.slice(0, SIDE_SWIPE_COUNT);
    return {
      outputs: [output, ...new Set(alternates)],
      shiftedOutputs: [
        shifted ?? capitalizeCharacter(output),
        ...new Set(
          // A character that Shift types changes places with the key's own.
          alternates.map((alternate) =>
            alternate === shifted ? output : capitalizeCharacter(alternate),
          ),
        ),
      ],
      sideOutputs,
      shiftedSideOutputs: sideOutputs.map(capitalizeCharacter),
    };
  };

  return Object.fromEntries(
    [...swipeSymbols.keys(), ...COMMON_KEY_IDS].map((keyId) => [
      keyId,
      compileKey(keyId),
    ]),
  );
};
