import { SEARCH_PARAMETERS } from "@/keyboard/config/parameters/search";
import { readClip } from "@/records/clips";
import type { Macro } from "@/schema/records";
import type { SearchTerms } from "@/schema/search";

import type { Environment } from "../environment";
import type { GridItem } from "../layout/types";
import { listClipItems, listMacroItems } from "../panels/gridItems";
import { getClipStore } from "../storage/clipActions";
import { compareMatches, Matcher } from "./matcher";
import { joinWords, type Tokenizer } from "./tokenizer";

export interface TextMatch {
  item: GridItem;
  cost: number;
}

/** The macros and clips that the field permits. A query reads no store. */
export class TextIndex {
  private readonly macroItems: GridItem[];
  private readonly macroTerms: SearchTerms[];
  private items: GridItem[] = [];
  private matcher = new Matcher([]);

  constructor(
    private readonly environment: Environment,
    private readonly tokenizer: Tokenizer,
    macros: Macro[],
  ) {
    this.macroItems = listMacroItems(macros);
    this.macroTerms = this.listKeywords(
      this.macroItems,
      (index) => macros[index].expansion,
    ).map((keywords, index) => ({
      name: joinWords(tokenizer.listWords(macros[index].trigger)),
      keywords,
    }));
    this.reloadClips();
  }

  reloadClips(): void {
    const clipItems = listClipItems(this.environment);
    const clipTerms = this.listKeywords(clipItems, (index) =>
      this.readClipText(clipItems[index].outputs[0]),
    ).map((keywords) => ({ name: "", keywords }));
    this.items = [...this.macroItems, ...clipItems];
    this.matcher = new Matcher([...this.macroTerms, ...clipTerms]);
  }

  /** Returns the best match first. Equal matches keep the order of their tabs. */
  findMatches(words: string[]): TextMatch[] {
    return this.matcher
      .findMatches(words)
      .sort(compareMatches)
      .map(({ index, cost }) => ({ item: this.items[index], cost }));
  }

  /** Past `maxWholeTextUnits`, only an item's label is indexed: an excerpt. */
  private listKeywords(
    items: GridItem[],
    readText: (index: number) => string,
  ): string[] {
    let unitCount = 0;
    return items.map(({ label }, index) => {
      const isWhole = unitCount < SEARCH_PARAMETERS.maxWholeTextUnits;
      const text = isWhole ? readText(index) : (label ?? "");
      unitCount += text.length;
      return this.tokenizer.foldText(text);
    });
  }

  private readClipText(id: string): string {
    const store = getClipStore(this.environment);
    return store === null ? "" : (readClip(store, id)?.text ?? "");
  }
}
