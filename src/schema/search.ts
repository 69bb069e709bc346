import type { Integer } from "./primitives";

/** Each field lists folded words, with a space on both sides of each. */
export interface SearchTerms {
  /** An emoji's name or a macro's trigger. */
  name: string;
  /** An emoji's keywords, or the text of a macro or a clip. */
  keywords: string;
}

export interface SearchableEmoji {
  emoji: string;
  /** Its skin-tone variants, separated by spaces, or "". */
  skinTones: string;
  /** 0 for the most frequently used emoji. */
  rank: Integer;
  terms: SearchTerms;
}

/** @resource */
export interface EmojiKeywords {
  entries: SearchableEmoji[];
}

/** @resource */
export interface SkinTones {
  /** Each is an emoji and its skin-tone variants, separated by spaces. */
  entries: string[];
}
