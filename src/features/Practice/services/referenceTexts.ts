import type { Panel } from "@/schema/commands";
import type {
  ItemKind,
  KeyBehavior,
  KeyVariant,
} from "@/schema/keyboardConfig";

import type { Gesture } from "./gestures";

// The texts of the key reference that the keyboard's config does not hold.

export interface GestureEntry {
  gesture: Gesture;
  result: string;
}

export const SECTION_TITLES = {
  letters: "Main keys",
  utility: "Utility row",
  markdown: "Markdown layout",
  tools: "Tools",
  settings: "Keyboard settings",
  emoji: "Emoji",
  clips: "Clips and macros",
  search: "Search",
  languages: "Languages",
  symbols: "Symbols",
  numbers: "Number pad",
  terminal: "Terminals",
} satisfies Record<Panel | "utility" | "markdown" | "terminal", string>;

export const BEHAVIOR_GESTURES: Record<KeyBehavior, GestureEntry[]> = {
  character: [
    { gesture: "down", result: "Its symbol" },
    { gesture: "up", result: "Capital" },
    { gesture: "right", result: "Its extra letter" },
    { gesture: "left", result: "A second extra letter" },
    { gesture: "hold", result: "Accents and more" },
  ],
  button: [],
  modifier: [
    { gesture: "tap", result: "Twice to lock" },
    { gesture: "hold", result: "Keep it on for several keys" },
  ],
  repeat: [{ gesture: "hold", result: "Repeat" }],
  delete: [
    { gesture: "hold", result: "Characters, then words" },
    { gesture: "slide", result: "Left to delete words" },
  ],
  space: [
    { gesture: "slide", result: "Move the cursor" },
    { gesture: "hold", result: "Start the trackpad" },
  ],
  grid: [
    { gesture: "left", result: "Next page" },
    { gesture: "right", result: "Previous page" },
  ],
};

/** The gestures that the engine adds to a key's definition, by key id. */
export const EXTRA_GESTURES: Record<string, GestureEntry[] | undefined> = {
  shift: [{ gesture: "hold", result: "Select as you move" }],
  "item:emoji": [{ gesture: "hold", result: "Skin tones" }],
};

/** Keys that show the user's content get a label and a name. Null omits one. */
export const ITEM_VARIANTS: Record<ItemKind, Partial<KeyVariant> | null> = {
  emoji: { label: "👍", spokenName: "An emoji" },
  clip: { label: "text", spokenName: "A clip" },
  pinnedClip: { label: "text", spokenName: "A pinned clip" },
  macro: { label: "brb", spokenName: "A macro" },
  language: null,
  enabledLanguage: { label: "English", spokenName: "One of your languages" },
  activeLanguage: null,
};

/** By key id, for keys whose label or name describes the current settings. */
export const VARIANT_OVERRIDES: Record<
  string,
  Partial<KeyVariant> | undefined
> = {
  space: { label: "keyboard-space", font: "icon", size: 21 },
  rows: { spokenName: "5 or 6 rows" },
  "layout:standard": { style: "function" },
};

export const SWIPE_CONDITION_TEXTS: Record<string, string> = {
  terminal: ", in a terminal",
  multilingual: ", if any",
  "rows:5": ", with 5 rows",
};
