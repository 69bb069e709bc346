import { LAYOUTS } from "@/records/settings";

import {
  createCommandKey,
  createIconVariant,
  createKey,
  createKeyEvent,
  createSwipeKey,
  createTextVariant,
  createToggleVariants,
} from "./builders";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import type { KeyVariant, ReturnAction } from "@/schema/keyboardConfig";

export const SHIFT = createKey(
  "shift",
  "shift",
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

export const DELETE = createCommandKey(
  "delete",
  "backspace-outline",
  "Delete",
  {
    behavior: "delete",
    keyEvent: createKeyEvent("delete"),
    sound: "delete",
  },
);

export const TAB = createCommandKey("tab", "keyboard-tab", "Tab", {
  keyEvent: createKeyEvent("tab"),
});

const createSpaceVariant = (
  label: string,
  condition: KeyVariant["condition"],
): KeyVariant =>
  createTextVariant(label, condition.raw ? "Space, raw mode" : "Space", {
    condition,
    style: "space",
  });

export const SPACE = createKey(
  "space",
  "type",
  [
    createSpaceVariant("{status}", { "panel:emoji": true }),
    createSpaceVariant("{status}", { "panel:clips": true }),
    createSpaceVariant("Raw · {status}", { "panel:tools": true, raw: true }),
    createSpaceVariant("Height {status}", { "panel:tools": true }),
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
    swipe: createSwipeKey("dismiss", "Hide keyboard"),
  },
);

const createReturnVariant = (action: ReturnAction, name: string): KeyVariant =>
  createTextVariant(name, name, {
    condition: { [`return:${action}`]: true },
    style: "solid",
  });

export const RETURN = createKey(
  "return",
  "return",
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
    keyEvent: createKeyEvent("enter"),
    swipe: createSwipeKey("continueLine", "New line with indentation", {
      keyEvent: createKeyEvent("enter"),
    }),
  },
);

export const LETTERS = createKey("letters", "showLetters", [
  createTextVariant("ABC", "Letters", { maxSizePerWidth: 0.42 }),
]);

export const SYMBOLS = createKey(
  "symbols",
  "toggleSymbols",
  createToggleVariants(
    createTextVariant("#+=", "Symbols", { maxSizePerWidth: 0.45 }),
    {
      "panel:symbols": true,
    },
  ),
);

export const EMOJI = createKey("emoji", "toggleEmoji", [
  createIconVariant("emoticon-outline", "Emoji"),
]);

export const TOOLS = createKey(
  "tools",
  "toggleTools",
  createToggleVariants(createIconVariant("tune-variant", "Tools"), {
    "panel:tools": true,
  }),
);

export const GLOBE = createKey("globe", "nextKeyboard", [
  createIconVariant("web", "Next keyboard"),
]);
