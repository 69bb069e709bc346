import { formatTimestamp, writeRecord } from "@/records/record";
import { loadRemaps } from "@/records/recovery";
import { getRemapId, isStorableRemap } from "@/records/remapRules";
import type { KeyRemap } from "@/records/remaps";
import type { Services } from "@/services/services";

export type KeyAddress = Pick<KeyRemap, "layout" | "keyId">;
export type KeyOutputs = Pick<KeyRemap, "primary" | "longPress">;

type RemapServices = Pick<Services, "store" | "graphemes">;

const isSameKey = (first: KeyAddress, second: KeyAddress): boolean =>
  first.layout === second.layout && first.keyId === second.keyId;

/** A character key's id is its default output. */
export const isDefaultMapping = (keyId: string, outputs: KeyOutputs): boolean =>
  outputs.primary === keyId && outputs.longPress.length === 0;

export const findRemap = (
  remaps: KeyRemap[],
  key: KeyAddress,
): KeyRemap | undefined => remaps.find((remap) => isSameKey(remap, key));

/** Replaces the stored remaps of `key`. Returns whether the write succeeded. */
const replaceRemaps = (
  { store, graphemes }: RemapServices,
  key: KeyAddress,
  replacements: KeyRemap[],
): boolean => {
  const { record, items } = loadRemaps(store, graphemes);
  const otherRemaps = items.filter((remap) => !isSameKey(remap, key));
  return writeRecord(store, record, {
    items: [...otherRemaps, ...replacements],
  });
};

export const deleteRemap = (
  services: RemapServices,
  key: KeyAddress,
): boolean => replaceRemaps(services, key, []);

/** Saving a key's default outputs deletes its remap. */
export const saveRemap = (
  services: RemapServices,
  { layout, keyId, primary, longPress }: KeyAddress & KeyOutputs,
): boolean => {
  const key = { layout, keyId };
  if (isDefaultMapping(keyId, { primary, longPress })) {
    return deleteRemap(services, key);
  }
  if (!isStorableRemap({ primary, longPress })) return false;
  const id = getRemapId(key);
  const updatedAt = formatTimestamp(Date.now());
  return replaceRemaps(services, key, [
    { id, ...key, primary, longPress, updatedAt },
  ]);
};
