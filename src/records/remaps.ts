import { LIMITS } from "@/schema/limits";
import { type KeyRemap, RECORD_KEYS } from "@/schema/records";
import { LAYOUTS } from "@/schema/settings";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import { isInvisible } from "./characters";
import { type JsonObject, toText } from "./json";
import { type ListFormat, readList, type StoredList } from "./record";

/**
 * A key types one grapheme that is not a separator or a control. New outputs
 * must also pass `isValidKeyOutput`; stored ones stay valid without it.
 */
export const isKeyOutput = (graphemes: Graphemes, text: string): boolean =>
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
    [primary, ...longPress].every((text) => isKeyOutput(graphemes, text));
  if (!isValid) return null;
  const updatedAt = toText(fields.updatedAt);
  return { id, layout, keyId, primary, longPress, updatedAt };
};

export const createRemapFormat = (
  graphemes: Graphemes,
): ListFormat<KeyRemap> => ({
  key: RECORD_KEYS.remaps,
  migrations: [],
  parseItem: (fields) => parseRemap(graphemes, fields),
});

export const readRemaps = (
  store: SharedStore,
  graphemes: Graphemes,
): StoredList<KeyRemap> => readList(store, createRemapFormat(graphemes));
