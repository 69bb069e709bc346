import type { Panel } from "@/schema/commands";
import type { EmojiCategory, PanelConfig } from "@/schema/keyboardConfig";
import type { LanguageConfig } from "@/schema/language";
import type { EmojiKeywords, SkinTones } from "@/schema/search";
import type { Layout } from "@/schema/settings";
import type { TapModel } from "@/schema/tapModel";

import { compilePanel } from "./compilePanel";
import { loadEmojiCategory, loadEmojiKeywords, loadSkinTones } from "./emoji";
import { compileLanguage } from "./languages/compileLanguage";
import { compileTapModel } from "./tapModels";

/**
 * The data that the engine loads when it first needs it. The native keyboards
 * decode one bundled file per call; see `scripts/resources/nativeResources.ts`.
 */
export interface KeyboardResources {
  loadPanel: (name: Panel, layout: Layout) => PanelConfig;
  loadLanguage: (id: string) => LanguageConfig;
  loadTapModel: (id: string) => TapModel;
  /** Returns one category, without the emoji that the system cannot draw. */
  loadEmojiCategory: (index: number) => EmojiCategory;
  /** Never cached, so that it is released with the search that loaded it. */
  loadEmojiKeywords: () => EmojiKeywords;
  loadSkinTones: () => SkinTones;
  /** The keywords and skin tones include emoji that the system cannot draw. */
  isEmojiDrawable: (emoji: string) => boolean;
}

const cacheResults = <Names extends string[], Resource>(
  compile: (...names: Names) => Resource,
): ((...names: Names) => Resource) => {
  const cache = new Map<string, Resource>();
  return (...names) => {
    const resource = cache.get(names.join()) ?? compile(...names);
    cache.set(names.join(), resource);
    return resource;
  };
};

export const KEYBOARD_RESOURCES: KeyboardResources = {
  loadPanel: cacheResults(compilePanel),
  loadLanguage: cacheResults(compileLanguage),
  loadTapModel: cacheResults(compileTapModel),
  loadEmojiCategory,
  loadEmojiKeywords,
  loadSkinTones,
  // React Native has no API that tests a font for a glyph.
  isEmojiDrawable: () => true,
};
