import type { EmojiCategory } from "@/schema/keyboardConfig";
import type { EmojiKeywords, SkinTones } from "@/schema/search";

import catalog from "./emojiCatalog.json";
import keywordRows from "./emojiKeywords.json";

/** `index` counts the catalogue's categories, which exclude Recents. */
export const loadEmojiCategory = (index: number): EmojiCategory =>
  catalog[index].map((entry) => entry.split(" "));

export const loadSkinTones = (): SkinTones => ({
  entries: catalog.flat().filter((entry) => entry.includes(" ")),
});

export const loadEmojiKeywords = (): EmojiKeywords => ({
  entries: catalog.flat().map((entry, index) => {
    const [emoji, ...skinTones] = entry.split(" ");
    const [rank, name, keywords] = keywordRows[index].split("|");
    return {
      emoji,
      skinTones: skinTones.join(" "),
      rank: Number(rank),
      terms: { name, keywords },
    };
  }),
});
