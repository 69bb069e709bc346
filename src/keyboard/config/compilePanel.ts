import type { Panel } from "@/schema/commands";
import type {
  Condition,
  Grid,
  PanelConfig,
  Row,
  Slot,
} from "@/schema/keyboardConfig";
import type { Layout } from "@/schema/settings";

import { CHARACTER_KEY, DELETE, SHIFT } from "./functionKeys";
import {
  CLIP_TAB_ROW,
  EMOJI_TAB_ROW,
  GRID_ROWS,
  LANGUAGE_HELP_ROW,
  SEARCH_ROWS,
} from "./gridRows";
import { CLIP_GRID, EMOJI_GRID, LANGUAGE_GRID, SEARCH_GRID } from "./grids";
import {
  BOTTOM_ROW,
  LETTER_ROWS,
  NUMBER_ROW,
  TOOLBAR_ROWS,
  UTILITY_ROWS,
} from "./mainRows";
import { SETTINGS_ROWS } from "./settingsRows";
import { NUMBER_PAD_ROWS, SYMBOL_ROWS } from "./symbolRows";
import { TOOL_ROWS } from "./toolRows";
import type { SourceKey, SourceRow, SourceSlot } from "./types";

interface SourcePanel {
  rows: SourceRow[];
  isBase?: boolean;
  isPrivate?: boolean;
  hasQuery?: boolean;
  grid?: Grid;
}

const PANELS: Record<Panel, SourcePanel> = {
  letters: {
    rows: [...TOOLBAR_ROWS, NUMBER_ROW, ...LETTER_ROWS, BOTTOM_ROW],
    isBase: true,
  },
  numbers: { rows: [...UTILITY_ROWS, ...NUMBER_PAD_ROWS], isBase: true },
  symbols: { rows: [...TOOLBAR_ROWS, NUMBER_ROW, ...SYMBOL_ROWS, BOTTOM_ROW] },
  tools: { rows: [...TOOLBAR_ROWS, ...TOOL_ROWS] },
  settings: { rows: [...TOOLBAR_ROWS, ...SETTINGS_ROWS] },
  languages: { rows: [LANGUAGE_HELP_ROW, ...GRID_ROWS], grid: LANGUAGE_GRID },
  emoji: { rows: [EMOJI_TAB_ROW, ...GRID_ROWS], grid: EMOJI_GRID },
  clips: {
    rows: [...TOOLBAR_ROWS, CLIP_TAB_ROW, ...GRID_ROWS],
    grid: CLIP_GRID,
    isPrivate: true,
  },
  search: {
    rows: SEARCH_ROWS,
    grid: SEARCH_GRID,
    isPrivate: true,
    hasQuery: true,
  },
};

export const PANEL_NAMES = Object.keys(PANELS) as Panel[];

const isStaticFlag = (flag: string): boolean => /^(layout|panel):/.test(flag);

/** Keeps the items that `staticFlags` allow, with only their other conditions. */
const resolveConditions = <Item extends { condition: Condition }>(
  items: Item[],
  staticFlags: string[],
): Item[] =>
  items.flatMap((item) => {
    const entries = Object.entries(item.condition);
    const isExcluded = entries.some(
      ([flag, isSet]) =>
        isStaticFlag(flag) && staticFlags.includes(flag) !== isSet,
    );
    if (isExcluded) return [];
    return {
      ...item,
      condition: Object.fromEntries(
        entries.filter(([flag]) => !isStaticFlag(flag)),
      ),
    };
  });

export const compileSlot = ({ key, ...slot }: SourceSlot): Slot => ({
  ...slot,
  keyId: key?.id ?? null,
});

export const compilePanel = (name: Panel, layout: Layout): PanelConfig => {
  const {
    rows,
    isBase = false,
    isPrivate = false,
    hasQuery = false,
    grid = null,
  } = PANELS[name];
  const staticFlags = [`panel:${name}`, `layout:${layout}`];
  const functionKeys: PanelConfig["functionKeys"] = {};
  const symbols: PanelConfig["symbols"] = {};

  const addKey = (key: SourceKey | null): void => {
    if (key === null) return;
    if ("action" in key) {
      const { id, variants, ...definition } = key;
      functionKeys[id] = {
        ...definition,
        variants: resolveConditions(variants, staticFlags),
      };
    } else if (key.characters !== undefined) {
      symbols[key.id] = key.characters;
    }
  };

  const compileRow = ({ content, ...row }: SourceRow): Row => {
    if (!Array.isArray(content)) {
      if (content.type === "letters") [SHIFT, DELETE].forEach(addKey);
      return { ...row, content };
    }
    const slots = resolveConditions(content, staticFlags);
    slots.forEach(({ key }) => addKey(key));
    return {
      ...row,
      content: { type: "slots", slots: slots.map(compileSlot) },
    };
  };

  return {
    name,
    isBase,
    isPrivate,
    hasQuery,
    rows: resolveConditions(rows, staticFlags).map(compileRow),
    grid,
    functionKeys,
    characterKey: CHARACTER_KEY,
    symbols,
  };
};
