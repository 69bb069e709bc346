import type { KeyRemap } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

import { isKeyOutput } from "./remaps";
import { hasUnpairedSurrogate } from "./storableText";
import { startsWithBlank } from "./blankCharacters";

// The rules that the Remap Editor and a backup import both apply.

/** A key has at most one remap per layout. */
export const getRemapId = ({
  layout,
  keyId,
}: {
  layout: string;
  keyId: string;
}): string => `${layout}:${keyId}`;

export const isStorableRemap = ({
  primary,
  longPress,
}: Pick<KeyRemap, "primary" | "longPress">): boolean =>
  ![primary, ...longPress].some(hasUnpairedSurrogate);

/** A key types exactly one visible grapheme. */
export const isValidKeyOutput = (graphemes: Graphemes, text: string): boolean =>
  isKeyOutput(graphemes, text) && !startsWithBlank(text);
