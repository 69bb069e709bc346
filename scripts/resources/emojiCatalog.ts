import emojibase from "emojibase-data/en/data.json";

interface EmojiEntry {
  emoji: string;
  hexcode: string;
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

/** Returns categories of entries: an emoji and its skin tones, by spaces. */
export const buildEmojiCatalog = (): string[][] =>
  GROUPS.map((group) =>
    (emojibase as EmojiEntry[])
      .filter((entry) => entry.group === group)
      .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
      .map((entry) =>
        [entry, ...(entry.skins ?? [])].map(getFullyQualifiedText).join(" "),
      ),
  );
