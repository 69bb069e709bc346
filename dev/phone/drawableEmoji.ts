import { loadEmojiCategory } from "@/keyboard/config/emoji";
import type { EmojiCategory } from "@/schema/keyboardConfig";

/** The largest deviation from the width of a known emoji, as a fraction. */
const WIDTH_TOLERANCE = 0.15;

const context = document.createElement("canvas").getContext("2d");
if (context === null) throw new Error("Canvas has no 2d context");
context.font = '32px "Apple Color Emoji", "Noto Color Emoji", sans-serif';
const expectedWidth = context.measureText("😀").width;

/**
 * Rejects emoji that are newer than the computer's font. A missing glyph is
 * narrower than an emoji, and a sequence that falls apart is wider.
 */
export const isEmojiDrawable = (emoji: string): boolean =>
  Math.abs(context.measureText(emoji).width / expectedWidth - 1) <
  WIDTH_TOLERANCE;

export const loadDrawableEmoji = (index: number): EmojiCategory =>
  loadEmojiCategory(index)
    .map((variants) => variants.filter(isEmojiDrawable))
    .filter((variants) => variants.length > 0);
