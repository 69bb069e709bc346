import type { KeyVariant, ReturnAction } from "@/schema/keyboardConfig";
import { type Layout, LAYOUTS } from "@/schema/settings";

import {
  createAction,
  createDefinition,
  createDownSwipe,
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
  createAction({ type: "modifier", modifier: "shift" }),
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
  { behavior: "modifier" },
);

export const DELETE = createKey(
  "delete",
  createTextAction("delete", "character", "backward", createKeyEvent("delete")),
  [
    createIconVariant("backspace-outline", "Delete", {
      hintIcon: "chevron-double-left",
    }),
  ],
  { behavior: "delete", sound: "delete" },
);

export const TAB = createIconKey(
  "tab",
  createEditAction({ type: "tab" }, createKeyEvent("tab")),
  "keyboard-tab",
  "Tab",
  {
    swipes: [
      createDownSwipe(
        createEditAction({ type: "backTab" }),
        "keyboard-tab-reverse",
        "Outdent",
        { terminal: false },
      ),
    ],
  },
);

const createSpaceVariant = (
  label: string,
  condition: FlagCondition,
): KeyVariant =>
  createTextVariant(label, `Space, ${label.replaceAll(" ·", ",")}`, {
    condition,
    style: "space",
  });

const createLayoutVariants = (layout: Layout): KeyVariant[] => {
  const name = LAYOUT_NAMES[layout];
  const condition = { [`layout:${layout}`]: true };
  return [
    createSpaceVariant(`${name} · Raw`, { ...condition, raw: true }),
    { ...createSpaceVariant(name, condition), spokenName: "Space" },
  ];
};

/** With five rows, Ctrl and Alt are out of sight while they are armed. */
const createModifierVariant = (
  label: string,
  condition: FlagCondition,
): KeyVariant => ({ ...createSpaceVariant(label, condition), style: "tinted" });

export const SPACE = createKey(
  "space",
  CHARACTER_KEY.action,
  [
    createModifierVariant("Ctrl + Alt", {
      "ctrl:off": false,
      "alt:off": false,
    }),
    createModifierVariant("Ctrl", { "ctrl:off": false }),
    createModifierVariant("Alt", { "alt:off": false }),
    createSpaceVariant("{language} · Raw", { multilingual: true, raw: true }),
    createSpaceVariant("{language}", { multilingual: true }),
    ...LAYOUTS.flatMap(createLayoutVariants),
  ],
  {
    output: " ",
    behavior: "space",
    swipes: [
      {
        condition: {},
        direction: "up",
        action: createAction({ type: "dismiss" }),
        spokenName: "Hide keyboard",
        hintIcon: "keyboard-close-outline",
      },
      createDownSwipe(
        createAction({ type: "nextLanguage" }),
        "translate",
        "Next language",
        { multilingual: true },
      ),
    ],
  },
);

/** The spacebar of panels that have no letters. */
export const PLAIN_SPACE = {
  ...SPACE,
  variants: [createTextVariant("Space", "Space", { style: "space" })],
};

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
  ],
  {
    swipes: [
      createDownSwipe(
        createEditAction({ type: "continueLine" }, createKeyEvent("enter")),
        "subdirectory-arrow-right",
        "New line with indentation",
      ),
    ],
  },
);

export const LETTERS = createKey("letters", createPanelAction("letters"), [
  createTextVariant("ABC", "Letters"),
]);

export const SYMBOLS = createKey(
  "symbols",
  createPanelAction("symbols"),
  createToggleVariants(createTextVariant("#+=", "Symbols"), {
    "panel:symbols": true,
  }),
);

export const EMOJI = createIconKey(
  "emoji",
  createPanelAction("emoji"),
  "emoticon-outline",
  "Emoji",
  {
    swipes: [createDownSwipe(createPanelAction("search"), "magnify", "Search")],
  },
);

export const TOOLS = createKey(
  "tools",
  createPanelAction("tools"),
  createToggleVariants(createIconVariant("tune-variant", "Tools"), {
    "panel:tools": true,
  }),
  {
    swipes: [
      createDownSwipe(
        createEditAction({ type: "paste" }),
        "content-paste",
        "Paste",
        {
          "rows:5": true,
          terminal: true,
          noFullAccess: false,
          deviceLocked: false,
        },
      ),
    ],
  },
);

export const GLOBE = createIconKey(
  "globe",
  createAction({ type: "nextKeyboard" }),
  "web",
  "Next keyboard",
);

export const NUMBERS = createKey("numbers", createPanelAction("numbers"), [
  createTextVariant("123", "Number pad"),
]);

export const HIDE = createIconKey(
  "hide",
  createAction({ type: "dismiss" }),
  "keyboard-close-outline",
  "Hide keyboard",
);

export const NEXT_STOP = createKey(
  "next",
  createEditAction({ type: "nextStop" }),
  [
    createIconVariant("debug-step-over", "Next place to fill in", {
      style: "tinted",
    }),
  ],
);
