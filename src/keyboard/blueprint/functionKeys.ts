import { LAYOUTS } from "@/records/settings";

import {
  createCommandKey,
  createIconFace,
  createKey,
  createKeyEvent,
  createSwipeKey,
  createTextFace,
  createToggleFaces,
} from "./builders";
import { LAYOUT_NAMES } from "./strings";
import type { KeyFace, ReturnAction } from "./types";

export const SHIFT = createKey(
  "shift",
  "shift",
  [
    createIconFace("apple-keyboard-caps", "Shift, caps lock", {
      condition: { "shift:locked": true },
      style: "solid",
      isSelected: true,
    }),
    createIconFace("apple-keyboard-shift", "Shift, shifted", {
      condition: { "shift:shifted": true },
      style: "tinted",
      isSelected: true,
    }),
    createIconFace("apple-keyboard-shift", "Shift"),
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

const createSpaceFace = (
  label: string,
  condition: KeyFace["condition"],
): KeyFace =>
  createTextFace(label, condition.raw ? "Space, raw mode" : "Space", {
    condition,
    style: "space",
  });

export const SPACE = createKey(
  "space",
  "type",
  [
    createSpaceFace("{status}", { "panel:emoji": true }),
    createSpaceFace("{status}", { "panel:clips": true }),
    createSpaceFace("Raw · {status}", { "panel:tools": true, raw: true }),
    createSpaceFace("Height {status}", { "panel:tools": true }),
    ...LAYOUTS.flatMap((layout) => [
      createSpaceFace(`${LAYOUT_NAMES[layout]} · Raw`, {
        [`layout:${layout}`]: true,
        raw: true,
      }),
      createSpaceFace(LAYOUT_NAMES[layout], { [`layout:${layout}`]: true }),
    ]),
  ],
  {
    output: " ",
    behavior: "space",
    swipe: createSwipeKey("dismiss", "Hide keyboard"),
  },
);

const createReturnFace = (action: ReturnAction, name: string): KeyFace =>
  createTextFace(name, name, {
    condition: { [`return:${action}`]: true },
    style: "solid",
  });

export const RETURN = createKey(
  "return",
  "return",
  [
    createReturnFace("go", "Go"),
    createReturnFace("search", "Search"),
    createReturnFace("send", "Send"),
    createReturnFace("next", "Next"),
    createReturnFace("previous", "Back"),
    createReturnFace("done", "Done"),
    createIconFace("keyboard-return", "Return", { style: "solid" }),
  ].map((face) => ({ ...face, hintIcon: "subdirectory-arrow-right" })),
  {
    keyEvent: createKeyEvent("enter"),
    swipe: createSwipeKey("continueLine", "New line with indentation", {
      keyEvent: createKeyEvent("enter"),
    }),
  },
);

export const LETTERS = createKey("letters", "showLetters", [
  createTextFace("ABC", "Letters", { maxSizePerWidth: 0.42 }),
]);

export const SYMBOLS = createKey(
  "symbols",
  "toggleSymbols",
  createToggleFaces(
    createTextFace("#+=", "Symbols", { maxSizePerWidth: 0.45 }),
    {
      "panel:symbols": true,
    },
  ),
);

export const EMOJI = createKey("emoji", "toggleEmoji", [
  createIconFace("emoticon-outline", "Emoji"),
]);

export const TOOLS = createKey(
  "tools",
  "toggleTools",
  createToggleFaces(createIconFace("tune-variant", "Tools"), {
    "panel:tools": true,
  }),
);

export const GLOBE = createKey("globe", "nextKeyboard", [
  createIconFace("web", "Next keyboard"),
]);
