import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import { CHARACTER_NAMES } from "@/keyboard/config/parameters/strings";

import { isDefaultMapping, type KeyOutputs } from "./remapRecords";

const { rows } = KEYBOARD_CONFIG;

export const getSpokenName = (character: string): string =>
  Object.hasOwn(CHARACTER_NAMES, character)
    ? CHARACTER_NAMES[character]
    : character;

const getDefaultAlternates = (keyId: string): string[] =>
  rows
    .flatMap((row) => row.slots)
    .find(({ key }) => key?.isRemappable && key.id === keyId)?.key
    ?.alternates ?? [];

/** Returns the characters of the key's hold popup. A swipe types the first. */
export const listAlternates = (
  keyId: string,
  outputs: KeyOutputs,
): string[] => {
  const defaults = getDefaultAlternates(keyId);
  if (isDefaultMapping(keyId, outputs)) return defaults;
  return [...new Set([...outputs.longPress, keyId, ...defaults])];
};
