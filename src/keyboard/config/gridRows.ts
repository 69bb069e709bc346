import type { KeyVariant } from "@/schema/keyboardConfig";

import {
  createAction,
  createFlexRow,
  createIconKey,
  createIconVariant,
  createKey,
  createLabelKey,
  createPanelAction,
  createRow,
  createSlot,
  createSlots,
  createTextVariant,
  NO_ACTION,
  ROW_HEIGHTS,
} from "./builders";
import { DELETE, GLOBE, LETTERS, PLAIN_SPACE, SPACE } from "./functionKeys";
import { createShiftColumn, LETTER_ROWS, NUMBER_ROW } from "./mainRows";
import type { FlagCondition, FunctionKey, SourceRow } from "./types";

/** Recents, then the catalogue's categories in order. */
export const EMOJI_CATEGORIES = [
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

const createCategoryKey = (
  id: string,
  category: number,
  variant: KeyVariant,
): FunctionKey =>
  createKey(id, createAction({ type: "showCategory", category }), [
    {
      ...variant,
      condition: { [`category:${category}`]: true },
      style: "tinted",
      isSelected: true,
    },
    { ...variant, style: "flat" },
  ]);

const SEARCH = createIconKey(
  "search",
  createPanelAction("search"),
  "magnify",
  "Search",
);
const PREVIOUS_PAGE = createIconKey(
  "previousPage",
  createAction({ type: "turnPage", step: -1 }),
  "chevron-left",
  "Previous page",
);
const NEXT_PAGE = createIconKey(
  "nextPage",
  createAction({ type: "turnPage", step: 1 }),
  "chevron-right",
  "Next page",
);

export const EMOJI_TAB_ROW = createRow(
  createSlots(
    EMOJI_CATEGORIES.map(({ icon, name }, index) =>
      createCategoryKey(
        `category:${index}`,
        index,
        createIconVariant(icon, name),
      ),
    ),
  ),
  { height: ROW_HEIGHTS.numbers },
);

export const CLIP_TAB_ROW = createRow(
  createSlots([
    createCategoryKey("clipsTab", 0, createTextVariant("Clips", "Clips tab")),
    createCategoryKey("macros", 1, createTextVariant("Macros", "Macros tab")),
  ]),
  { height: ROW_HEIGHTS.numbers, isUnderNotice: true },
);

export const LANGUAGE_HELP_ROW = createRow(
  [
    createSlot(
      createLabelKey("help", "Tap to use a language. Hold for its options."),
    ),
  ],
  { height: ROW_HEIGHTS.strip },
);

export const GRID_ROWS: SourceRow[] = [
  createFlexRow({ type: "grid" }),
  createRow([
    createSlot(LETTERS, 1.35),
    createSlot(GLOBE, 1, { "globe:bottomRow": true }),
    createSlot(SEARCH, 1.15, { "panel:languages": false }),
    createSlot(PREVIOUS_PAGE, 1.15),
    createSlot(createLabelKey("page", "{page}", "Page {page}"), 1.4),
    createSlot(NEXT_PAGE, 1.15),
    createSlot(PLAIN_SPACE, 2.45),
    createSlot(DELETE, 1.35),
  ]),
];

const QUERY = createKey("query", NO_ACTION, [
  createTextVariant("Search emoji, macros and clips", "", {
    condition: { emptyQuery: true },
    size: 14,
    style: "space",
  }),
  createTextVariant("{query}|", "Search for {query}", {
    size: 15,
    style: "character",
  }),
]);

/** Search shows a page key only while it leads to more results. */
const highlightPageKey = (
  key: FunctionKey,
  condition: FlagCondition,
): FunctionKey => ({
  ...key,
  variants: [{ ...key.variants[0], condition, style: "tinted" }],
});

const CLOSE_ACTION = createAction({ type: "closePanel" });

export const SEARCH_ROWS: SourceRow[] = [
  createRow(
    [
      createSlot(
        createIconKey("closeSearch", CLOSE_ACTION, "close", "Close search"),
      ),
      createSlot(QUERY, 7),
      createSlot(highlightPageKey(PREVIOUS_PAGE, { previousPage: true })),
      createSlot(highlightPageKey(NEXT_PAGE, { nextPage: true })),
    ],
    { height: ROW_HEIGHTS.utility, keyStyle: "flat" },
  ),
  createRow({ type: "grid" }, { height: ROW_HEIGHTS.results }),
  NUMBER_ROW,
  ...LETTER_ROWS,
  createRow([
    ...createShiftColumn(null, {}),
    createSlot(LETTERS, 2),
    createSlot(GLOBE, 0.9, { "globe:bottomRow": true }),
    createSlot(SPACE, 4.5),
    createSlot({ id: "." }, 0.9),
    createSlot(
      createKey("return", CLOSE_ACTION, [
        createTextVariant("Done", "Close search", { style: "solid" }),
      ]),
      1.35,
    ),
  ]),
];
