import type { Panel } from "@/schema/commands";
import type {
  Condition,
  Grid,
  PanelConfig,
  Restriction,
  Row,
  Slot,
} from "@/schema/keyboardConfig";
import type { Layout } from "@/schema/settings";

import { CHARACTER_KEY, DELETE, SHIFT } from "./functionKeys";
import { CATEGORY_ROW, CLIP_GRID, EMOJI_GRID, GRID_ROWS } from "./gridRows";
import { BOTTOM_ROW, LETTER_ROWS, TOP_ROWS } from "./mainRows";
import { NUMBER_PAD_ROWS, SYMBOL_ROWS, TOOL_ROWS } from "./panelRows";
import { CLIPS } from "./toolKeys";
import type { SourceKey, SourceRow, SourceSlot } from "./types";

interface SourcePanel {
  rows: SourceRow[];
  isBase?: boolean;
  restrictions?: Restriction[];
  grid?: Grid;
}

const PANELS: Record<Panel, SourcePanel> = {
  letters: { rows: [...TOP_ROWS, ...LETTER_ROWS, BOTTOM_ROW], isBase: true },
  numbers: {
    rows: [...TOP_ROWS.slice(0, 2), ...NUMBER_PAD_ROWS],
    isBase: true,
  },
  symbols: { rows: [...TOP_ROWS, ...SYMBOL_ROWS, BOTTOM_ROW] },
  tools: { rows: [...TOP_ROWS, ...TOOL_ROWS] },
  emoji: { rows: [CATEGORY_ROW, ...GRID_ROWS], grid: EMOJI_GRID },
  clips: {
    rows: [...TOP_ROWS, ...GRID_ROWS],
    grid: CLIP_GRID,
    restrictions: CLIPS.restrictions,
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
  const { rows, isBase = false, restrictions = [], grid = null } = PANELS[name];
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
    restrictions,
    rows: resolveConditions(rows, staticFlags).map(compileRow),
    grid,
    functionKeys,
    characterKey: CHARACTER_KEY,
    symbols,
  };
};
