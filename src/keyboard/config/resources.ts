import type { Panel } from "@/schema/commands";
import type { EmojiCategory, PanelConfig } from "@/schema/keyboardConfig";
import type { LanguageConfig } from "@/schema/language";
import type { Layout } from "@/schema/settings";
import type { TapModel } from "@/schema/tapModel";

import { compilePanel } from "./compilePanel";
import { loadEmojiCategory } from "./emoji";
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
};
