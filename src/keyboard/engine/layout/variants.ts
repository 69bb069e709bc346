import {
  CHARACTER_LABELS,
  CHARACTER_NAMES,
  MARK_BASE,
  PLACEHOLDERS,
} from "@/keyboard/config/parameters/strings";
import type { KeyVariant } from "@/schema/keyboardConfig";
import { isCombiningMark } from "@/records/characters";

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
  layout: ComputedLayout,
  text: string,
): string =>
  text.includes("{")
    ? text
        .replace(PLACEHOLDERS.height, `${layout.heightPct}%`)
        .replace(PLACEHOLDERS.page, `${layout.page + 1} / ${layout.pageCount}`)
        .replace(PLACEHOLDERS.language, layout.languageName)
        .replace(PLACEHOLDERS.query, () => layout.query)
    : text;

/** Returns what a key shows for the output `text`. */
export const getVisibleText = (text: string): string => {
  if (Object.hasOwn(CHARACTER_LABELS, text)) return CHARACTER_LABELS[text];
  return isCombiningMark(text) ? MARK_BASE + text : text;
};

export const getCharacterName = (text: string): string =>
  Object.hasOwn(CHARACTER_NAMES, text) ? CHARACTER_NAMES[text] : text;

/** `outputs` are the key's under the current shift state. */
export const getSpokenName = (
  layout: ComputedLayout,
  flags: Set<string>,
  key: Key,
  outputs: string[],
): string => {
  const variant = findVariant(flags, key);
  const name = variant?.spokenName || variant?.label;
  return name
    ? fillPlaceholders(layout, name)
    : getCharacterName(key.label ?? outputs[0]);
};
