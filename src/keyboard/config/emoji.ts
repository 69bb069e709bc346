import catalog from "./emojiCatalog.json";
import type { EmojiCategory } from "@/schema/keyboardConfig";

/** `index` counts the catalogue's categories, which exclude Recents. */
export const loadEmojiCategory = (index: number): EmojiCategory =>
  catalog[index].map((entry) => entry.split(" "));
