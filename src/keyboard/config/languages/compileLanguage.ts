import type { KeyCharacters } from "@/schema/keyboardConfig";
import type { LanguageConfig, LetterRows } from "@/schema/language";

import { createFixedSlot, createLanguageKeys, createSlot } from "../builders";
import { compileSlot } from "../compilePanel";
import { DELETE, SHIFT } from "../functionKeys";
import { SHIFT_WIDTHS } from "../mainRows";
import { ALTERNATES, ROW_SYMBOLS } from "./alternates";
import arrangements from "./arrangements.json";
import languages from "./languages.json";

const ARRANGEMENTS: Record<string, { rows: string[] }> = arrangements;
const LANGUAGES: Record<string, { arrangement: string }> = languages;

export const LANGUAGE_IDS = Object.keys(LANGUAGES);

/** The keys that Coding adds to the end of each letter row. */
const CODING_KEYS = ["/", ";=", "{}"];

/** Centres each row, with Shift and Delete at the ends of the last. */
const compileLetterRows = (
  rows: string[],
  shiftWidth: number,
  tapModelId: string,
): LetterRows => {
  const letterWidth = Math.min(
    1 / rows[0].length,
    1 / rows[1].length,
    (1 - 2 * shiftWidth) / rows[2].length,
  );
  const [top, home, bottom] = rows.map((row) => [
    createSlot(null),
    ...createLanguageKeys(row).map((key) => createFixedSlot(key, letterWidth)),
    createSlot(null),
  ]);
  const shift = { ...createFixedSlot(SHIFT, shiftWidth), rowSpan: 2 };
  return {
    rows: [
      top,
      home,
      [shift, ...bottom, createFixedSlot(DELETE, shiftWidth)],
    ].map((slots) => slots.map(compileSlot)),
    letterWidth,
    tapModelId,
  };
};

/** Returns `character` unchanged if its capital is longer, as for ß. */
const capitalizeCharacter = (character: string): string =>
  character.toUpperCase().length === character.length
    ? character.toUpperCase()
    : character;

const compileCharacters = (keyId: string, symbol = ""): KeyCharacters => {
  const alternates = [...symbol, ...(ALTERNATES[keyId] ?? "")];
  return {
    sideOutputs: [],
    shiftedSideOutputs: [],
    outputs: [keyId, ...alternates],
    shiftedOutputs: [
      capitalizeCharacter(keyId),
      ...new Set(alternates.map(capitalizeCharacter)),
    ],
  };
};

export const compileLanguage = (id: string): LanguageConfig => {
  const { rows } = ARRANGEMENTS[LANGUAGES[id].arrangement];
  const characters: LanguageConfig["characters"] = {};
  for (const keyId of Object.keys(ALTERNATES))
    characters[keyId] = compileCharacters(keyId);
  rows.forEach((row, rowIndex) =>
    [...row].forEach((keyId, index) => {
      characters[keyId] = compileCharacters(
        keyId,
        ROW_SYMBOLS[rowIndex][index],
      );
    }),
  );
  const codingRows = rows.map((row, index) => row + CODING_KEYS[index]);
  return {
    tag: id,
    nativeName: "English",
    characters,
    prose: compileLetterRows(rows, SHIFT_WIDTHS.prose, id),
    coding: compileLetterRows(codingRows, SHIFT_WIDTHS.coding, "code"),
  };
};
