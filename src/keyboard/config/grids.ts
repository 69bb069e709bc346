import type { ItemOperation, KeyAction } from "@/schema/commands";
import type {
  Grid,
  GridCategory,
  ItemKey,
  ItemKind,
  ItemSource,
  KeyVariant,
  MenuItem,
} from "@/schema/keyboardConfig";

import {
  createAction,
  createDefinition,
  createTextVariant,
  NO_ACTION,
  OUTPUT_VARIANT,
} from "./builders";
import { EMOJI_CATEGORIES } from "./gridRows";
import { SEARCH_PARAMETERS } from "./parameters/search";
import type { FlagCondition } from "./types";

const createItemAction = (operation: ItemOperation): KeyAction =>
  createAction({ type: "item", operation });

const createMessage = (
  message: string,
  condition: FlagCondition = {},
): KeyVariant =>
  createTextVariant(message, "", { condition, size: 14, style: "message" });

const createCategory = (
  source: ItemSource,
  ...emptyMessages: KeyVariant[]
): GridCategory => ({
  source,
  emptyKey: createDefinition(NO_ACTION, emptyMessages, { behavior: "grid" }),
});

const createMenuItem = (operation: ItemOperation, label: string): MenuItem => ({
  label,
  spokenName: label,
  action: createItemAction(operation),
  output: null,
});

const createItemKey = (
  kind: ItemKind,
  operation: ItemOperation,
  variant: Partial<KeyVariant>,
  menu: MenuItem[] = [],
): ItemKey => ({
  kind,
  columnSpan: 1,
  definition: createDefinition(
    createItemAction(operation),
    [{ ...OUTPUT_VARIANT, ...variant }],
    { behavior: "grid", sound: "character", menu },
  ),
});

const EMOJI_KEY = createItemKey("emoji", "typeEmoji", {
  font: "emoji",
  size: 26,
  maxSizePerWidth: 1,
  style: "flat",
});

const TEXT_VARIANT: Partial<KeyVariant> = {
  font: "monospace",
  size: 13,
  labelFormat: "startAndEnd",
};
const DELETE_CLIP = createMenuItem("deleteClip", "Delete");

const TEXT_KEYS = [
  createItemKey("clip", "pasteClip", TEXT_VARIANT, [
    createMenuItem("pinClip", "Pin"),
    DELETE_CLIP,
  ]),
  createItemKey(
    "pinnedClip",
    "pasteClip",
    { ...TEXT_VARIANT, style: "tinted", hintIcon: "pin" },
    [createMenuItem("unpinClip", "Unpin"), DELETE_CLIP],
  ),
  createItemKey("macro", "insertMacro", {
    ...TEXT_VARIANT,
    labelFormat: "titled",
    hintIcon: "flash",
  }),
];

const LANGUAGE_VARIANT: Partial<KeyVariant> = { font: "medium", size: 14 };
const LANGUAGE_MENU = [createMenuItem("removeLanguage", "Remove")];

export const EMOJI_GRID: Grid = {
  categories: EMOJI_CATEGORIES.map((_, index) =>
    index === 0
      ? createCategory(
          { type: "recentEmoji" },
          createMessage("Emoji you use appear here."),
        )
      : createCategory({ type: "emoji", index: index - 1 }),
  ),
  minCellWidth: 42,
  minCellHeight: 36,
  itemKeys: [EMOJI_KEY],
};

export const CLIP_GRID: Grid = {
  categories: [
    createCategory(
      { type: "clips" },
      createMessage("Clips need Full Access.", { noFullAccess: true }),
      createMessage("Nothing copied yet."),
    ),
    createCategory(
      { type: "macros" },
      createMessage("Raw turns macros off.", { raw: true }),
      createMessage("No macros here. Add them in the app."),
    ),
  ],
  minCellWidth: 160,
  minCellHeight: 44,
  itemKeys: TEXT_KEYS,
};

export const SEARCH_GRID: Grid = {
  categories: [
    createCategory(
      { type: "search" },
      createMessage("Type a word, such as fire.", { emptyQuery: true }),
      createMessage("Nothing found."),
    ),
  ],
  minCellWidth: 39,
  minCellHeight: 46,
  itemKeys: [
    EMOJI_KEY,
    ...TEXT_KEYS.map((key) => ({
      ...key,
      columnSpan: SEARCH_PARAMETERS.textColumnSpan,
    })),
  ],
};

export const LANGUAGE_GRID: Grid = {
  categories: [createCategory({ type: "languages" })],
  minCellWidth: 105,
  minCellHeight: 44,
  itemKeys: [
    createItemKey("language", "selectLanguage", LANGUAGE_VARIANT),
    createItemKey(
      "enabledLanguage",
      "selectLanguage",
      { ...LANGUAGE_VARIANT, style: "tinted", hintIcon: "check" },
      LANGUAGE_MENU,
    ),
    createItemKey(
      "activeLanguage",
      "selectLanguage",
      {
        ...LANGUAGE_VARIANT,
        style: "solid",
        hintIcon: "check",
        isSelected: true,
      },
      LANGUAGE_MENU,
    ),
  ],
};
