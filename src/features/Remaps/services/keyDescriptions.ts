import { ARRANGEMENT_DEFINITIONS } from "@/keyboard/config/languages/definitions";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import {
  type LanguageChoice,
  loadLanguageConfig,
} from "@/keyboard/engine/languages/languageIds";
import type { KeyCharacters } from "@/schema/keyboardConfig";

import { isDefaultMapping, type KeyOutputs } from "./remapRecords";

/** Returns the first of `languages` whose letter rows have the key. */
export const findLanguageWithKey = (
  languages: LanguageChoice[],
  keyId: string,
): LanguageChoice | undefined =>
  languages.find(({ arrangementId }) =>
    [...ARRANGEMENT_DEFINITIONS[arrangementId].rows.join("")].includes(keyId),
  );

/** Returns undefined if the language has no such key. */
export const findDefaultCharacters = (
  languageId: string,
  keyId: string,
): KeyCharacters | undefined => {
  const { characters } = loadLanguageConfig(KEYBOARD_RESOURCES, languageId);
  return Object.hasOwn(characters, keyId) ? characters[keyId] : undefined;
};

/** Returns the characters of the key's hold popup. A swipe types the first. */
export const listAlternates = (
  languageId: string,
  keyId: string,
  outputs: KeyOutputs,
): string[] => {
  const defaults =
    findDefaultCharacters(languageId, keyId)?.outputs.slice(1) ?? [];
  if (isDefaultMapping(keyId, outputs)) return defaults;
  return [...new Set([...outputs.longPress, keyId, ...defaults])];
};
