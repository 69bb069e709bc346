import {
  SEARCH_PARAMETERS,
  SEARCH_NOTICES,
} from "@/keyboard/config/parameters/search";
import type { Macro } from "@/schema/records";

import type { Environment } from "../environment";
import type { InputTarget, KeyInput } from "../inputTarget";
import type { GridItem } from "../layout/types";
import type { Output } from "../output";
import { listRecentEmojiItems } from "../panels/gridItems";
import { EmojiIndex } from "./emojiIndex";
import { mergeResults } from "./results";
import { TextIndex } from "./textIndex";
import { Tokenizer } from "./tokenizer";

/**
 * A search query as an input target. It never reaches the field or a store.
 * The keywords and indexes are built with it and released with it.
 */
export class Search implements InputTarget {
  private query = "";
  private readonly tokenizer = new Tokenizer();
  private readonly recentItems: GridItem[];
  private readonly emojiIndex: EmojiIndex;
  private readonly textIndex: TextIndex;

  constructor(
    private readonly environment: Environment,
    private readonly output: Output,
    macros: Macro[],
  ) {
    const { resources } = environment.dependencies;
    this.recentItems = listRecentEmojiItems(environment);
    this.emojiIndex = new EmojiIndex(resources, this.recentItems);
    this.textIndex = new TextIndex(environment, this.tokenizer, macros);
  }

  handleInput({ command, text, ctrl, alt }: KeyInput): void {
    if (ctrl || alt) return;
    if (command.type === "type") {
      this.appendText(text);
    } else if (command.type === "deleteWords") {
      this.removeSuffix(this.getLastWords(command.count));
    } else if (
      command.type === "text" &&
      command.operation === "delete" &&
      command.direction === "backward"
    ) {
      const { graphemes } = this.environment.dependencies;
      if (command.unit === "character")
        this.removeSuffix(graphemes.getLast(this.query));
      if (command.unit === "word") this.removeSuffix(this.getLastWords(1));
    }
  }

  getQuery(): string {
    return this.query;
  }

  getTextBeforeCursor(): string {
    return this.query;
  }

  getLastWords(count: number): string {
    const { query } = this;
    let start = query.length;
    for (let wordIndex = 0; wordIndex < count; wordIndex += 1) {
      while (start > 0 && query[start - 1] === " ") start -= 1;
      while (start > 0 && query[start - 1] !== " ") start -= 1;
    }
    return query.slice(start);
  }

  hasAutomaticCapital(): boolean {
    return false;
  }

  /** A query has no automatic capitals. */
  setAutomaticCapital(): void {}

  /** Call it after a clip was pinned or deleted. */
  reloadClips(): void {
    this.textIndex.reloadClips();
  }

  /** Returns the recent emoji until the query has a word. */
  listResults(columnCount: number): GridItem[] {
    const words = this.tokenizer.listWords(this.query);
    if (words.length === 0) return this.recentItems;
    return mergeResults(
      this.emojiIndex.findItems(words),
      this.textIndex.findMatches(words),
      this.query,
      columnCount,
    );
  }

  private appendText(text: string): void {
    // A leading space would replace the placeholder with a blank.
    if (this.query === "" && text === " ") return;
    if (this.query.length + text.length > SEARCH_PARAMETERS.maxQueryUnits)
      this.output.notice = SEARCH_NOTICES.queryLimit;
    else this.query += text;
  }

  private removeSuffix(suffix: string): void {
    this.query = this.query.slice(0, this.query.length - suffix.length);
  }
}
