import { WHITESPACE_NAMES } from "@/keyboard/config/parameters/strings";
import { isWhitespace } from "@/records/characters";
import { readClipSummaries } from "@/records/clips";
import type { ItemSource } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import type { GridItem } from "../layout/types";
import { getSharedStore, isPassword } from "../policy";
import { readRecentEmoji } from "../storage/recentEmoji";

/** Counts each kind of character in `whitespace`, as in "Space ×2, Tab ×1". */
const describeWhitespace = (whitespace: string): string => {
  const countCharacters = (expected: string): number =>
    [...whitespace].filter((character) => character === expected).length;
  const tabCount = countCharacters("\t");
  const lineFeedCount = countCharacters("\n");
  const returnCount = countCharacters("\r");
  return [
    {
      name: WHITESPACE_NAMES.space,
      count: whitespace.length - tabCount - lineFeedCount - returnCount,
    },
    { name: WHITESPACE_NAMES.tab, count: tabCount },
    {
      name: WHITESPACE_NAMES.lineBreak,
      count: Math.max(lineFeedCount, returnCount),
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => `${name} ×${count}`)
    .join(", ");
};

/** Returns `text` as one line that is never blank. */
const formatLabel = (text: string): string => {
  let label = "";
  let followsWhitespace = false;
  for (const character of text) {
    if (!isWhitespace(character))
      label += followsWhitespace && label !== "" ? ` ${character}` : character;
    followsWhitespace = isWhitespace(character);
  }
  return label === "" ? describeWhitespace(text) : label;
};

/** Lists pinned clips first. An item's output is the id of its clip. */
const listClipItems = ({ dependencies, host }: Environment): GridItem[] => {
  const store = getSharedStore(dependencies, host);
  const clips = (store === null ? null : readClipSummaries(store)) ?? [];
  return [
    ...clips.filter((clip) => clip.pinned),
    ...clips.filter((clip) => !clip.pinned),
  ].map((clip, index) => ({
    id: `clip:${index}`,
    label: formatLabel(clip.excerpt),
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
