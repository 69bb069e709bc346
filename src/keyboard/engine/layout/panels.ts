import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import type { Panel } from "@/schema/keyboardConfig";

import type { Host } from "@/schema/events";
import { isPassword } from "../policy";
import type { KeyboardState, PanelState } from "../state";
import { readRecentEmoji } from "../storage/recentEmoji";
import { getLayout } from "./layout";
import { listClipItems } from "./clipItems";
import type { GridItem } from "./types";

const RECENTS_CATEGORY = 0;

export const getDefaultPanel = (host: Host): Panel =>
  host.fieldKind === "number" || host.fieldKind === "pin"
    ? "numbers"
    : "letters";

export const createPanel = (
  name: Panel,
  items: GridItem[] = [],
): PanelState => ({
  name,
  category: RECENTS_CATEGORY,
  page: 0,
  items,
});

const setPanel = (state: KeyboardState, panel: PanelState): void => {
  state.panel = panel;
  state.layout = null;
};

const listEmoji = (state: KeyboardState, category: number): string[][] => {
  if (category !== RECENTS_CATEGORY)
    return state.environment.dependencies.loadEmojiCategory(category - 1);
  if (isPassword(state.environment.host)) return [];
  return readRecentEmoji(state.environment.dependencies).items.map(
    ({ emoji }) => [emoji],
  );
};

export const showCategory = (state: KeyboardState, category: number): void => {
  const items = listEmoji(state, category).map((variants): GridItem => ({
    id: variants[0],
    label: null,
    // The popup starts with the default tone, so a slow tap still types it.
    outputs: variants.length > 1 ? [variants[0], ...variants] : variants,
    isPinned: false,
  }));
  setPanel(state, { name: "emoji", category, page: 0, items });
};

export const showBasePanel = (
  state: KeyboardState,
  name: Panel = state.basePanel,
): void => {
  state.basePanel = name;
  setPanel(state, createPanel(name));
};

export const togglePanel = (state: KeyboardState, name: Panel): void => {
  if (state.panel.name === name) {
    showBasePanel(state);
  } else if (name === "emoji") {
    showCategory(state, RECENTS_CATEGORY);
    if (state.panel.items.length === 0)
      showCategory(state, RECENTS_CATEGORY + 1);
  } else {
    setPanel(
      state,
      createPanel(name, name === "clips" ? listClipItems(state) : []),
    );
  }
};

/** Turns by `step` (1 or -1). Emoji pages continue into the next category. */
export const turnPage = (state: KeyboardState, step: number): void => {
  const layout = getLayout(state);
  const page = layout.page + step;
  const category = state.panel.category + step;
  if (page >= 0 && page < layout.pageCount) {
    setPanel(state, { ...state.panel, page });
  } else if (
    state.panel.name === "emoji" &&
    category >= 0 &&
    category < KEYBOARD_CONFIG.emojiCategoryCount
  ) {
    showCategory(state, category);
    // The layout clamps this to the category's last page.
    if (step < 0) state.panel.page = state.panel.items.length;
  }
};
