import { readClipSummaries } from "@/records/clips";
import type { ItemSource } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import type { GridItem } from "../layout/types";
import { getSharedStore, isPassword } from "../policy";
import { readRecentEmoji } from "../storage/recentEmoji";

/** Lists pinned clips first. An item's output is the id of its clip. */
const listClipItems = ({ dependencies, host }: Environment): GridItem[] => {
  const store = getSharedStore(dependencies, host);
  const clips = (store === null ? null : readClipSummaries(store)) ?? [];
  return [
    ...clips.filter((clip) => clip.pinned),
    ...clips.filter((clip) => !clip.pinned),
  ].map((clip, index) => ({
    id: `clip:${index}`,
    label: clip.excerpt,
    outputs: [clip.id],
    isPinned: clip.pinned,
  }));
};

const createEmojiItem = (variants: string[]): GridItem => ({
  id: variants[0],
  label: null,
  // The popup starts with the default tone, so a slow tap still types it.
  outputs: variants.length > 1 ? [variants[0], ...variants] : variants,
  isPinned: false,
});

export const listGridItems = (
  environment: Environment,
  source: ItemSource,
): GridItem[] => {
  const { dependencies, host } = environment;
  switch (source.type) {
    case "recentEmoji":
      if (isPassword(host)) return [];
      return readRecentEmoji(dependencies).items.map(({ emoji }) =>
        createEmojiItem([emoji]),
      );
    case "emoji":
      return dependencies.resources
        .loadEmojiCategory(source.index)
        .map(createEmojiItem);
    case "clips":
      return listClipItems(environment);
  }
};
