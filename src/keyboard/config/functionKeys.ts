import type { KeyVariant, ReturnAction } from "@/schema/keyboardConfig";
import { LAYOUTS } from "@/schema/settings";

import {
  createAction,
  createDefinition,
  createEditAction,
  createIconKey,
  createIconVariant,
  createKey,
  createKeyEvent,
  createPanelAction,
  createTextAction,
  createTextVariant,
  createToggleVariants,
  OUTPUT_VARIANT,
} from "./builders";
import { LAYOUT_NAMES } from "./parameters/strings";
import type { FlagCondition } from "./types";

export const CHARACTER_KEY = createDefinition(
  createEditAction({ type: "type" }),
  [OUTPUT_VARIANT],
  { behavior: "character", sound: "character" },
);

export const SHIFT = createKey(
  "shift",
  createAction({ type: "shift" }),
  [
    createIconVariant("apple-keyboard-caps", "Shift, caps lock", {
      condition: { "shift:locked": true },
      style: "solid",
      isSelected: true,
    }),
    createIconVariant("apple-keyboard-shift", "Shift, shifted", {
      condition: { "shift:shifted": true },
      style: "tinted",
      isSelected: true,
    }),
    createIconVariant("apple-keyboard-shift", "Shift"),
  ],
  { behavior: "shift" },
);

export const DELETE = createIconKey(
  "delete",
  createTextAction("delete", "character", "backward", createKeyEvent("delete")),
  "backspace-outline",
  "Delete",
  { behavior: "delete", sound: "delete" },
);

export const TAB = createIconKey(
  "tab",
  createEditAction({ type: "tab" }, createKeyEvent("tab")),
  "keyboard-tab",
  "Tab",
);

const createSpaceVariant = (
  label: string,
  condition: FlagCondition,
): KeyVariant =>
  createTextVariant(label, condition.raw ? "Space, raw mode" : "Space", {
    condition,
    style: "space",
  });

export const SPACE = createKey(
  "space",
  CHARACTER_KEY.action,
  [
    createSpaceVariant("Space", { "panel:emoji": true }),
    createSpaceVariant("Space", { "panel:clips": true }),
    createSpaceVariant("Raw · {height}", { "panel:tools": true, raw: true }),
    createSpaceVariant("Height {height}", { "panel:tools": true }),
    ...LAYOUTS.flatMap((layout) => [
      createSpaceVariant(`${LAYOUT_NAMES[layout]} · Raw`, {
        [`layout:${layout}`]: true,
        raw: true,
      }),
      createSpaceVariant(LAYOUT_NAMES[layout], { [`layout:${layout}`]: true }),
    ]),
  ],
  {
    output: " ",
    behavior: "space",
    swipes: [
      {
        direction: "up",
        action: createAction({ type: "dismiss" }),
        spokenName: "Hide keyboard",
      },
    ],
  },
);

const createReturnVariant = (action: ReturnAction, name: string): KeyVariant =>
  createTextVariant(name, name, {
    condition: { [`return:${action}`]: true },
    style: "solid",
  });

export const RETURN = createKey(
  "return",
  createEditAction({ type: "return" }, createKeyEvent("enter")),
  [
    createReturnVariant("go", "Go"),
    createReturnVariant("search", "Search"),
    createReturnVariant("send", "Send"),
    createReturnVariant("next", "Next"),
    createReturnVariant("previous", "Back"),
    createReturnVariant("done", "Done"),
    createIconVariant("keyboard-return", "Return", { style: "solid" }),
  ].map((variant) => ({ ...variant, hintIcon: "subdirectory-arrow-right" })),
  {
    swipes: [
      {
        direction: "down",
        action: createEditAction(
          { type: "continueLine" },
          createKeyEvent("enter"),
        ),
        spokenName: "New line with indentation",
      },
    ],
  },
);

export const LETTERS = createKey("letters", createPanelAction("letters"), [
  createTextVariant("ABC", "Letters", { maxSizePerWidth: 0.42 }),
]);

export const SYMBOLS = createKey(
  "symbols",
  createPanelAction("symbols"),
  createToggleVariants(
    createTextVariant("#+=", "Symbols", { maxSizePerWidth: 0.45 }),
    { "panel:symbols": true },
  ),
);

export const EMOJI = createIconKey(
  "emoji",
  createPanelAction("emoji"),
  "emoticon-outline",
  "Emoji",
);

export const TOOLS = createKey(
  "tools",
  createPanelAction("tools"),
  createToggleVariants(createIconVariant("tune-variant", "Tools"), {
    "panel:tools": true,
  }),
);

export const GLOBE = createIconKey(
  "globe",
  createAction({ type: "nextKeyboard" }),
  "web",
  "Next keyboard",
);
