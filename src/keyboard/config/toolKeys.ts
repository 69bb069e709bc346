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
import type { Command, KeyDefinition } from "@/schema/keyboardConfig";

export const DELETE_WORD = createCommandKey(
  "deleteWord",
  "backspace",
  "Delete word",
  {
    keyEvent: createKeyEvent("w", "ctrl"),
    sound: "delete",
  },
);

export const UTILITY_KEYS: KeyDefinition[] = [
  createCommandKey("wordLeft", "chevron-double-left", "Word left", {
    keyEvent: createKeyEvent("b", "alt"),
  }),
  createCommandKey("wordRight", "chevron-double-right", "Word right", {
    keyEvent: createKeyEvent("f", "alt"),
  }),
  DELETE_WORD,
  createCommandKey(
    "deleteLine",
    "arrow-collapse-left",
    "Delete to line start",
    {
      keyEvent: createKeyEvent("u", "ctrl"),
      sound: "delete",
    },
  ),
  createCommandKey("cycleCase", "format-letter-case", "Change case", {
    restrictions: ["terminal"],
  }),
  createCommandKey("copy", "content-copy", "Copy", {
    restrictions: ["noFullAccess", "password", "terminal"],
  }),
  createCommandKey("paste", "content-paste", "Paste", {
    restrictions: ["noFullAccess", "deviceLocked"],
  }),
  createCommandKey("undo", "undo", "Undo", {
    restrictions: ["password", "terminal"],
    swipe: createSwipeKey("redo", "Redo"),
  }),
  createKey(
    "clips",
    "toggleClips",
    createToggleVariants(
      createIconVariant("clipboard-text-clock-outline", "Clips"),
      {
        "panel:clips": true,
      },
    ),
    { restrictions: ["noFullAccess", "password", "deviceLocked"] },
  ),
];

const createWrapKey = (
  id: string,
  icon: string,
  spokenName: string,
  delimiter: string,
): KeyDefinition =>
  createCommandKey("wrap", icon, spokenName, { id, output: delimiter });

// In a terminal these would insert line breaks, which run the command line.
export const MARKDOWN_KEYS: KeyDefinition[] = [
  createCommandKey("heading", "format-header-pound", "Heading", {
    variants: [createTextVariant("H", "Heading", { size: 16 })],
  }),
  createWrapKey("bold", "format-bold", "Bold", "**"),
  createWrapKey("italic", "format-italic", "Italic", "*"),
  createCommandKey("codeBlock", "code-braces", "Code block"),
  createCommandKey("link", "link-variant", "Link"),
  createCommandKey("list", "format-list-bulleted", "List"),
  createCommandKey("rule", "minus", "Horizontal rule"),
  createWrapKey("inlineCode", "code-tags", "Inline code", "`"),
  createCommandKey("outdent", "format-indent-decrease", "Outdent"),
  createCommandKey("indent", "format-indent-increase", "Indent"),
].map((key) => ({ ...key, restrictions: ["terminal"] }));

const createCursorKey = (
  command: Command,
  icon: string,
  spokenName: string,
  eventKey: string = command,
): KeyDefinition =>
  createCommandKey(command, icon, spokenName, {
    behavior: "repeat",
    keyEvent: createKeyEvent(eventKey),
  });

export const LEFT = createCursorKey("left", "arrow-left", "Cursor left");
export const RIGHT = createCursorKey("right", "arrow-right", "Cursor right");
export const UP = createCursorKey("up", "arrow-up", "Cursor up");
export const DOWN = createCursorKey("down", "arrow-down", "Cursor down");
export const LINE_START = createCursorKey(
  "lineStart",
  "page-first",
  "Line start",
  "home",
);
export const LINE_END = createCursorKey(
  "lineEnd",
  "page-last",
  "Line end",
  "end",
);
export const DELETE_FORWARD = createCursorKey(
  "deleteForward",
  "backspace-reverse-outline",
  "Delete forward",
);

export const TERMINAL_KEYS: KeyDefinition[] = [
  createKey("escape", "sendKey", [createTextVariant("Esc", "Escape")], {
    keyEvent: createKeyEvent("escape"),
  }),
  createKey(
    "ctrl",
    "ctrl",
    createToggleVariants(createTextVariant("Ctrl", "Control"), { ctrl: true }),
  ),
  createKey(
    "alt",
    "alt",
    createToggleVariants(createTextVariant("Alt", "Alt"), { alt: true }),
  ),
];

export const LAYOUT_KEYS: KeyDefinition[] = LAYOUTS.map((layout) =>
  createKey(
    `layout:${layout}`,
    "setLayout",
    createToggleVariants(
      createTextVariant(LAYOUT_NAMES[layout], `${LAYOUT_NAMES[layout]} layout`),
      { [`layout:${layout}`]: true },
    ),
    { output: layout },
  ),
);

export const ROWS = createKey("rows", "toggleRows", [
  createTextVariant("5 rows", "5 rows, switch to 6", {
    condition: { "rows:5": true },
  }),
  createTextVariant("6 rows", "6 rows, switch to 5"),
]);

export const SHORTER = createCommandKey(
  "shorter",
  "arrow-collapse-vertical",
  "Shorter keyboard",
  {
    restrictions: ["minHeight"],
  },
);

export const TALLER = createCommandKey(
  "taller",
  "arrow-expand-vertical",
  "Taller keyboard",
  {
    restrictions: ["maxHeight"],
  },
);

export const RAW = createKey(
  "raw",
  "toggleRaw",
  createToggleVariants(createTextVariant("Raw", "Raw mode"), { raw: true }),
);
