import type { RestoreResult } from "@/context/OverlayContext";
import { formatTimestamp } from "@/records/record";
import { loadRemaps, saveRemaps } from "@/records/recovery";
import { getRemapId } from "@/records/remapRules";
import type { KeyRemap, WriteResult } from "@/schema/records";
import type { Services } from "@/services/services";

export type KeyAddress = Pick<KeyRemap, "layout" | "keyId">;
export type KeyOutputs = Pick<KeyRemap, "primary" | "longPress">;
type KeyMapping = KeyAddress & KeyOutputs;

type RemapServices = Pick<Services, "store" | "graphemes">;

export const isSameKey = (first: KeyAddress, second: KeyAddress): boolean =>
  first.layout === second.layout && first.keyId === second.keyId;

/** A character key's id is its default output. */
export const isDefaultMapping = (keyId: string, outputs: KeyOutputs): boolean =>
  outputs.primary === keyId && outputs.longPress.length === 0;

export const findRemap = (
  remaps: KeyRemap[],
  key: KeyAddress,
): KeyRemap | undefined => remaps.find((remap) => isSameKey(remap, key));

const replaceRemap = (
  { store, graphemes }: RemapServices,
  key: KeyAddress,
  replacement: KeyRemap | null,
): WriteResult => {
  const list = loadRemaps(store, graphemes);
  const items = list.items.filter((remap) => !isSameKey(remap, key));
  if (replacement !== null) items.push(replacement);
  return saveRemaps(store, list, items);
};

export const deleteRemap = (
  services: RemapServices,
  key: KeyAddress,
): WriteResult => replaceRemap(services, key, null);

/** Saving a key's default outputs deletes its remap. */
export const saveRemap = (
  services: RemapServices,
  mapping: KeyMapping,
): WriteResult => {
  if (isDefaultMapping(mapping.keyId, mapping)) {
    return deleteRemap(services, mapping);
  }
  const id = getRemapId(mapping);
  const updatedAt = formatTimestamp(Date.now());
  return replaceRemap(services, mapping, { ...mapping, id, updatedAt });
};

export const restoreRemap = (
  { store, graphemes }: RemapServices,
  deleted: KeyRemap,
): RestoreResult => {
  const list = loadRemaps(store, graphemes);
  if (findRemap(list.items, deleted)) {
    return { message: "Not restored: that key has a newer remap." };
  }
  return saveRemaps(store, list, [...list.items, deleted]);
};
