import { readClipSummaries } from "@/records/clips";
import type { Macro } from "@/schema/records";

import type { Environment } from "../environment";
import type { GridItem } from "../layout/types";
import { getSharedStore, isPassword } from "../policy";
import { readRecentEmoji } from "../storage/recentEmoji";

/** Lists pinned clips first. An item's output is the id of its clip. */
export const listClipItems = ({
  dependencies,
  host,
}: Environment): GridItem[] => {
  const store = getSharedStore(dependencies, host);
  const clips = (store === null ? null : readClipSummaries(store)) ?? [];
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

const createEmojiItem = (variants: string[]): GridItem => ({
  id: variants[0],
  label: null,
  // The popup starts with the default tone, so a slow tap still types it.
  outputs: variants.length > 1 ? [variants[0], ...variants] : variants,
  kind: "emoji",
});

export const listRecentEmojiItems = ({
  dependencies,
  host,
}: Environment): GridItem[] =>
  isPassword(host)
    ? []
    : readRecentEmoji(dependencies).items.map(({ emoji }) =>
        createEmojiItem([emoji]),
      );

export const listEmojiItems = (
  { dependencies }: Environment,
  index: number,
): GridItem[] =>
  dependencies.resources.loadEmojiCategory(index).map(createEmojiItem);

/** An item's output is its trigger. */
export const listMacroItems = (macros: Macro[]): GridItem[] =>
  macros.map(({ trigger, expansion }) => ({
    id: `macro:${trigger}`,
    kind: "macro",
    label: `${trigger} ${expansion}`,
    outputs: [trigger],
  }));
