import {
  MATCH_COSTS,
  SEARCH_PARAMETERS,
} from "@/keyboard/config/parameters/search";
import type { KeyboardResources } from "@/keyboard/config/resources";
import type { SearchableEmoji } from "@/schema/search";

import type { GridItem } from "../layout/types";
import { createEmojiItem } from "../panels/gridItems";
import { compareMatches, Matcher } from "./matcher";

/** Ranks emoji by the cost of the match multiplied by their rank in usage. */
export class EmojiIndex {
  private readonly entries: SearchableEmoji[];
  private readonly matcher: Matcher;
  /** Indexed like `entries`. */
  private readonly weights: number[];
  /** By index into `entries`, for those that have been a result. */
  private readonly drawableVariants = new Map<number, string[]>();

  /** The emoji of `recentItems`, in any skin tone, get the top rank. */
  constructor(
    private readonly resources: KeyboardResources,
    recentItems: GridItem[],
  ) {
    const recents = new Set(recentItems.flatMap(({ outputs }) => outputs));
    this.entries = resources.loadEmojiKeywords().entries;
    this.matcher = new Matcher(this.entries.map(({ terms }) => terms));
    this.weights = this.entries.map(
      ({ emoji, rank }) =>
        SEARCH_PARAMETERS.rankOffset + (recents.has(emoji) ? 0 : rank),
    );
  }

  findItems(words: string[]): GridItem[] {
    return this.matcher
      .findMatches(words)
      .filter(({ cost }) => cost < MATCH_COSTS.infix)
      .map(({ index, cost }) => ({ index, cost: cost * this.weights[index] }))
      .sort(compareMatches)
      .slice(0, SEARCH_PARAMETERS.maxEmojiCount)
      .map(({ index }) => this.listDrawableVariants(index))
      .filter((variants) => variants.length > 0)
      .map((variants) => createEmojiItem(variants[0], variants));
  }

  private listDrawableVariants(index: number): string[] {
    const { emoji, skinTones } = this.entries[index];
    const variants =
      this.drawableVariants.get(index) ??
      [emoji, ...skinTones.split(" ")].filter(
        (variant) => variant !== "" && this.resources.isEmojiDrawable(variant),
      );
    this.drawableVariants.set(index, variants);
    return variants;
  }
}
