import {
  createCommandKey,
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
import type {
  Grid,
  KeyDefinition,
  KeyVariant,
  Panel,
  Row,
} from "@/schema/keyboardConfig";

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

export const EMOJI_CATEGORY_COUNT = EMOJI_CATEGORIES.length;

const CATEGORY_KEYS = EMOJI_CATEGORIES.map(({ icon, name }, index) =>
  createKey(
    `category:${index}`,
    "showCategory",
    [
      createIconVariant(icon, name, {
        condition: { [`category:${index}`]: true },
        style: "tinted",
        isSelected: true,
      }),
      createIconVariant(icon, name, { style: "flat" }),
    ],
    { output: String(index) },
  ),
);

const EMOJI_KEY = createKey(
  "emojiItem",
  "typeEmoji",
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

const createClipKey = (overrides: Partial<KeyVariant>): KeyDefinition =>
  createKey(
    "clipItem",
    "pasteClip",
    [{ ...OUTPUT_VARIANT, font: "monospace", size: 13, ...overrides }],
    { behavior: "grid" },
  );

/** The row's one key lies behind the items and shows only in an empty grid. */
const createGridRow = (panel: Panel, emptyMessage: string, grid: Grid): Row => {
  const variant = createTextVariant(emptyMessage, emptyMessage, {
    condition: { emptyGrid: true },
    size: 14,
    style: "message",
  });
  const background = createKey("grid", "none", [variant], { behavior: "grid" });
  return createRow([panel], [createSlot(background)], {
    height: 0,
    flex: 1,
    grid,
  });
};

export const GRID_ROWS: Row[] = [
  createRow(["emoji"], createSlots(CATEGORY_KEYS), {
    height: ROW_HEIGHTS.numbers,
  }),
  createGridRow("emoji", "Emoji you use appear here.", {
    minCellWidth: 42,
    minCellHeight: 36,
    itemKey: EMOJI_KEY,
    pinnedItemKey: EMOJI_KEY,
  }),
  createGridRow("clips", "Nothing copied yet.", {
    minCellWidth: 160,
    minCellHeight: 44,
    itemKey: createClipKey({}),
    pinnedItemKey: createClipKey({ style: "tinted", hintIcon: "pin" }),
  }),
  createRow(
    ["emoji", "clips"],
    [
      createSlot(LETTERS, 1.35),
      createSlot(GLOBE, 1, { "globe:bottomRow": true }),
      createSlot(
        createCommandKey("previousPage", "chevron-left", "Previous page"),
        1.35,
      ),
      createSlot(SPACE, 4.6),
      createSlot(
        createCommandKey("nextPage", "chevron-right", "Next page"),
        1.35,
      ),
      createSlot(DELETE, 1.35),
    ],
  ),
];
