import {
  CHARACTER_NAMES,
  PLACEHOLDERS,
} from "@/keyboard/config/parameters/strings";
import type { KeyVariant } from "@/schema/keyboardConfig";
import type { Settings } from "@/schema/settings";

import { matchesCondition } from "./flags";
import type { ComputedLayout, Key } from "./types";

export const findVariant = (
  flags: Set<string>,
  key: Key,
): KeyVariant | undefined =>
  key.definition.variants.find((variant) =>
    matchesCondition(flags, variant.condition),
  );

export const fillPlaceholders = (
  settings: Settings,
  layout: ComputedLayout,
  text: string,
): string =>
  text.includes("{")
    ? text
        .replace(PLACEHOLDERS.height, `${settings.heightPct}%`)
        .replace(PLACEHOLDERS.page, `${layout.page + 1} / ${layout.pageCount}`)
    : text;

export const getCharacterName = (text: string): string =>
  Object.hasOwn(CHARACTER_NAMES, text) ? CHARACTER_NAMES[text] : text;

/** `outputs` are the key's under the current shift state. */
export const getSpokenName = (
  settings: Settings,
  layout: ComputedLayout,
  flags: Set<string>,
  key: Key,
  outputs: string[],
): string => {
  const variant = findVariant(flags, key);
  const name = variant?.spokenName || variant?.label;
  return name
    ? fillPlaceholders(settings, layout, name)
    : getCharacterName(key.label ?? outputs[0]);
};
