import emojibase from "emojibase-data/en/data.json";
import shortcodes from "emojibase-data/en/shortcodes/github.json";

import { joinWords, Tokenizer } from "@/keyboard/engine/search/tokenizer";

import { getEmojiRank } from "./emojiFrequency";

interface EmojiEntry {
  emoji: string;
  hexcode: string;
  label: string;
  tags?: string[];
  /** 1 if the character has emoji presentation by default. */
  type: number;
  group?: number;
  order?: number;
  skins?: EmojiEntry[];
}

/** Emojibase's groups, without 2: bare skin-tone and hair components. */
const GROUPS = [0, 1, 3, 4, 5, 6, 7, 8, 9];

// Emojibase's `emoji` field can carry a redundant variation selector.
const getFullyQualifiedText = (entry: EmojiEntry): string =>
  entry.type === 1
    ? String.fromCodePoint(
        ...entry.hexcode.split("-").map((hex) => parseInt(hex, 16)),
      )
    : entry.emoji;

const CATEGORIES = GROUPS.map((group) =>
  (emojibase as EmojiEntry[])
    .filter((entry) => entry.group === group)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0)),
);

/** Returns categories of entries: an emoji and its skin tones, by spaces. */
export const buildEmojiCatalog = (): string[][] =>
  CATEGORIES.map((entries) =>
    entries.map((entry) =>
      [entry, ...(entry.skins ?? [])].map(getFullyQualifiedText).join(" "),
    ),
  );

/**
 * Returns `rank|name|keywords` for each catalogue entry, in the same order. The
 * keywords are Unicode's and GitHub's shortcodes, without the words of the name.
 */
export const buildKeywordRows = (): string[] => {
  const tokenizer = new Tokenizer();
  return CATEGORIES.flat().map((entry) => {
    const nameWords = tokenizer.listWords(entry.label);
    const tags = [entry.tags ?? [], shortcodes[entry.hexcode] ?? []].flat();
    const keywords = tokenizer
      .listWords(tags.join(" "))
      .filter((word) => !nameWords.includes(word));
    const rank = getEmojiRank(getFullyQualifiedText(entry));
    return [rank, joinWords(nameWords), joinWords(keywords)].join("|");
  });
};
