import type { Grid, KeyDefinition, KeyVariant } from "@/schema/keyboardConfig";

import {
  createAction,
  createDefinition,
  createFlexRow,
  createIconKey,
  createIconVariant,
  createKey,
  createRow,
  createSlot,
  createSlots,
  createTextVariant,
  OUTPUT_VARIANT,
  ROW_HEIGHTS,
} from "./builders";
import { DELETE, GLOBE, LETTERS, SPACE } from "./functionKeys";
import type { SourceRow } from "./types";

/** Recents, then the catalogue's categories in order. */
const EMOJI_CATEGORIES = [
  { icon: "clock-outline", name: "Recents" },
  { icon: "emoticon-outline", name: "Smileys" },
  { icon: "hand-wave-outline", name: "People" },
  { icon: "paw-outline", name: "Animals and nature" },
  { icon: "food-apple-outline", name: "Food and drink" },
  { icon: "car-outline", name: "Travel and places" },
  { icon: "basketball", name: "Activities" },
  { icon: "lightbulb-outline", name: "Objects" },
  { icon: "shape-outline", name: "Signs" },
  { icon: "flag-outline", name: "Flags" },
];

const CATEGORY_KEYS = EMOJI_CATEGORIES.map(({ icon, name }, category) =>
  createKey(
    `category:${category}`,
    createAction({ type: "showCategory", category }),
    [
      createIconVariant(icon, name, {
        condition: { [`category:${category}`]: true },
        style: "tinted",
        isSelected: true,
      }),
      createIconVariant(icon, name, { style: "flat" }),
    ],
  ),
);

const NO_ACTION = createAction({ type: "none" });

const createMessageKey = (message: string): KeyDefinition =>
  createDefinition(
    NO_ACTION,
    [createTextVariant(message, "", { size: 14, style: "message" })],
    { behavior: "grid" },
  );

const EMOJI_KEY = createDefinition(
  createAction({ type: "typeEmoji" }),
  [
    {
      ...OUTPUT_VARIANT,
      font: "emoji",
      size: 26,
      maxSizePerWidth: 1,
      style: "flat",
    },
  ],
  { behavior: "grid", sound: "character" },
);

export const EMOJI_GRID: Grid = {
  categories: EMOJI_CATEGORIES.map((_, index) =>
    index === 0 ? { type: "recentEmoji" } : { type: "emoji", index: index - 1 },
  ),
  minCellWidth: 42,
  minCellHeight: 36,
  itemKey: EMOJI_KEY,
  pinnedItemKey: EMOJI_KEY,
  emptyKey: createMessageKey("Emoji you use appear here."),
};

const createClipKey = (overrides: Partial<KeyVariant>): KeyDefinition =>
  createDefinition(
    createAction({ type: "pasteClip" }),
    [
      {
        ...OUTPUT_VARIANT,
        font: "monospace",
        size: 13,
        align: "left",
        ...overrides,
      },
    ],
    { behavior: "grid" },
  );

export const CLIP_GRID: Grid = {
  categories: [{ type: "clips" }],
  minCellWidth: 160,
  minCellHeight: 44,
  itemKey: createClipKey({}),
  pinnedItemKey: createClipKey({ style: "tinted", hintIcon: "pin" }),
  emptyKey: createMessageKey("Nothing copied yet."),
};

export const CATEGORY_ROW = createRow(createSlots(CATEGORY_KEYS), {
  height: ROW_HEIGHTS.numbers,
});

const PAGE_COUNTER = createKey("page", NO_ACTION, [
  createTextVariant("{page}", "Page {page}", { style: "message" }),
]);

export const GRID_ROWS: SourceRow[] = [
  createFlexRow({ type: "grid" }),
  createRow([
    createSlot(LETTERS, 1.35),
    createSlot(GLOBE, 1, { "globe:bottomRow": true }),
    createSlot(
      createIconKey(
        "previousPage",
        createAction({ type: "turnPage", step: -1 }),
        "chevron-left",
        "Previous page",
      ),
      1.35,
    ),
    createSlot(PAGE_COUNTER, 1.7),
    createSlot(
      createIconKey(
        "nextPage",
        createAction({ type: "turnPage", step: 1 }),
        "chevron-right",
        "Next page",
      ),
      1.35,
    ),
    createSlot(SPACE, 2.9),
    createSlot(DELETE, 1.35),
  ]),
];
