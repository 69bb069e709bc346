import { createExcerpt } from "@/records/clipExcerpt";
import { removeExpiredClips } from "@/records/clipExpiry";
import { readClipSummaries } from "@/records/clips";
import type { Macro } from "@/schema/records";

import { type Environment, getEpochMs } from "../environment";
import type { GridItem } from "../layout/types";
import { isPassword } from "../policy";
import { getClipStore } from "../storage/clipActions";
import { readRecentEmoji } from "../storage/recentEmoji";

/**
 * Removes expired clips, then lists the rest with pinned ones first. An item's
 * output is the id of its clip.
 */
export const listClipItems = (environment: Environment): GridItem[] => {
  const store = getClipStore(environment);
  if (store === null) return [];
  const clips =
    removeExpiredClips(store, getEpochMs(environment)) ??
    readClipSummaries(store) ??
    [];
  return [
    ...clips.filter((clip) => clip.pinned),
    ...clips.filter((clip) => !clip.pinned),
  ].map((clip, index) => ({
    id: `clip:${index}`,
    label: clip.excerpt,
    outputs: [clip.id],
    kind: clip.pinned ? "pinnedClip" : "clip",
  }));
};

/** `variants` has every skin tone of `emoji`, starting with the default. */
export const createEmojiItem = (
  emoji: string,
  variants: string[],
): GridItem => ({
  id: emoji,
  label: null,
  // The popup starts with `emoji`, so a slow tap still types it.
  outputs:
    variants.length > 1
      ? [emoji, emoji, ...variants.filter((variant) => variant !== emoji)]
      : [emoji],
  kind: "emoji",
});

/** Lists the newest first. */
export const listRecentEmojiItems = ({
  dependencies,
  host,
}: Environment): GridItem[] => {
  if (isPassword(host)) return [];
  const { resources } = dependencies;
  const recents = readRecentEmoji(dependencies).items.map(({ emoji }) => emoji);
  const variantsByEmoji = new Map(recents.map((emoji) => [emoji, [emoji]]));
  for (const entry of resources.loadSkinTones().entries) {
    const variants = entry.split(" ");
    for (const variant of variants) {
      if (variantsByEmoji.has(variant))
        variantsByEmoji.set(
          variant,
          variants.filter(resources.isEmojiDrawable),
        );
    }
  }
  return recents.map((emoji) =>
    createEmojiItem(emoji, variantsByEmoji.get(emoji) ?? []),
  );
};

export const listEmojiItems = (
  { dependencies }: Environment,
  index: number,
): GridItem[] =>
  dependencies.resources
    .loadEmojiCategory(index)
    .map((variants) => createEmojiItem(variants[0], variants));

/** An item's output is its trigger. Its label is the trigger, a space and a preview. */
export const listMacroItems = (macros: Macro[]): GridItem[] =>
  macros.map(({ trigger, expansion }) => ({
    id: `macro:${trigger}`,
    kind: "macro",
    label: `${trigger} ${createExcerpt(expansion)}`,
    outputs: [trigger],
  }));
