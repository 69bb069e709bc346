import { CHARACTER_NAMES } from "@/keyboard/config/parameters/strings";
import { listRemappableKeys } from "@/keyboard/config/remappableKeys";

import {
  isDefaultMapping,
  type KeyAddress,
  type KeyOutputs,
} from "./remapRecords";

export const getSpokenName = (character: string): string =>
  Object.hasOwn(CHARACTER_NAMES, character)
    ? CHARACTER_NAMES[character]
    : character;

/** Returns the characters of the key's hold popup. A swipe types the first. */
export const listAlternates = (
  { layout, keyId }: KeyAddress,
  outputs: KeyOutputs,
): string[] => {
  const defaults =
    listRemappableKeys(layout).find(({ id }) => id === keyId)?.alternates ?? [];
  if (isDefaultMapping(keyId, outputs)) return defaults;
  return [...new Set([...outputs.longPress, keyId, ...defaults])];
};
