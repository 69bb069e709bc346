import type { KeyRemap } from "./remaps";
import { hasUnpairedSurrogate } from "./storableText";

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
