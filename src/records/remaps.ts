import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { isInvisible } from "./characters";
import { LIMITS } from "./limits";
import {
  type JsonObject,
  readList,
  RECORD_KEYS,
  type StoredList,
  toText,
} from "./record";
import { type Layout, LAYOUTS } from "./settings";

export interface KeyRemap {
  id: string;
  layout: Layout;
  keyId: string;
  primary: string;
  longPress: string[];
  updatedAt: string;
}

/** A key types exactly one visible grapheme. */
export const isValidKeyOutput = (graphemes: Graphemes, text: string): boolean =>
  text !== "" &&
  text.length <= LIMITS.keyOutputUnits &&
  !isInvisible(text) &&
  (text.length === 1 || graphemes.getFirst(text) === text);

export const parseRemap = (
  graphemes: Graphemes,
  fields: JsonObject,
): KeyRemap | null => {
  const id = toText(fields.id);
  const keyId = toText(fields.keyId);
  const layout = LAYOUTS.find((candidate) => candidate === fields.layout);
  if (id === "" || keyId === "" || layout === undefined) return null;
  if (!Array.isArray(fields.longPress)) return null;

  const primary = toText(fields.primary);
  const longPress = fields.longPress.map(toText);
  const isValid =
    longPress.length <= LIMITS.longPressCount &&
    [primary, ...longPress].every((text) => isValidKeyOutput(graphemes, text));
  if (!isValid) return null;
  const updatedAt = toText(fields.updatedAt);
  return { id, layout, keyId, primary, longPress, updatedAt };
};

export const readRemaps = (
  store: SharedStore,
  graphemes: Graphemes,
): StoredList<KeyRemap> =>
  readList(store, RECORD_KEYS.remaps, (fields) =>
    parseRemap(graphemes, fields),
  );
