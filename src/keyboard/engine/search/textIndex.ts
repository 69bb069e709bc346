import { readClip } from "@/records/clips";
import type { Macro } from "@/schema/records";
import type { SearchTerms } from "@/schema/search";

import type { Environment } from "../environment";
import type { GridItem } from "../layout/types";
import { listClipItems, listMacroItems } from "../panels/gridItems";
import { getClipStore } from "../storage/clipActions";
import { compareMatches, Matcher } from "./matcher";
import type { Tokenizer } from "./tokenizer";

export interface TextMatch {
  item: GridItem;
  cost: number;
}

/**
 * The macros and clips that the field permits. It holds each one's distinct
 * words instead of its text, and a query reads nothing from the store.
 */
export class TextIndex {
  private readonly macroItems: GridItem[];
  private readonly macroTerms: SearchTerms[];
  /** By clip id. A clip's text never changes. */
  private readonly clipTerms = new Map<string, SearchTerms>();
  private items: GridItem[] = [];
  private matcher = new Matcher([]);

  constructor(
    private readonly environment: Environment,
    private readonly tokenizer: Tokenizer,
    macros: Macro[],
  ) {
    this.macroItems = listMacroItems(macros);
    this.macroTerms = macros.map(({ trigger, expansion }) => ({
      name: tokenizer.indexText(trigger),
      keywords: tokenizer.indexText(expansion),
    }));
    this.reloadClips();
  }

  reloadClips(): void {
    const clipItems = listClipItems(this.environment);
    this.items = [...this.macroItems, ...clipItems];
    this.matcher = new Matcher([
      ...this.macroTerms,
      ...clipItems.map(({ outputs }) => this.loadClipTerms(outputs[0])),
    ]);
  }

  /** Returns the best match first. Equal matches keep the order of their tabs. */
  findMatches(words: string[]): TextMatch[] {
    return this.matcher
      .findMatches(words)
      .sort(compareMatches)
      .map(({ index, cost }) => ({ item: this.items[index], cost }));
  }

  private loadClipTerms(id: string): SearchTerms {
    const cached = this.clipTerms.get(id);
    if (cached !== undefined) return cached;
    const store = getClipStore(this.environment);
    const clip = store === null ? null : readClip(store, id);
    const keywords = this.tokenizer.indexText(clip?.text ?? "");
    const terms = { name: "", keywords };
    this.clipTerms.set(id, terms);
    return terms;
  }
}
