import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { isDefaultMapping, type KeyOutputs } from "./remapRecords";

const { characterNames, rows } = BLUEPRINT;

export const getSpokenName = (character: string): string =>
  Object.hasOwn(characterNames, character)
    ? characterNames[character]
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
