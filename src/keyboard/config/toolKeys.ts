import type {
  EditCommand,
  TextDirection,
  TextUnit,
} from "@/schema/editCommands";
import { LAYOUTS } from "@/schema/settings";

import {
  createAction,
  createEditAction,
  createIconKey,
  createIconVariant,
  createKey,
  createKeyEvent,
  createPanelAction,
  createTextAction,
  createTextVariant,
  createToggleVariants,
} from "./builders";
import { LAYOUT_NAMES } from "./parameters/strings";
import type { FunctionKey } from "./types";

export const DELETE_WORD = createIconKey(
  "deleteWord",
  createTextAction("delete", "word", "backward", createKeyEvent("w", "ctrl")),
  "backspace",
  "Delete word",
  { sound: "delete" },
);

export const CLIPS = createKey(
  "clips",
  createPanelAction("clips"),
  createToggleVariants(
    createIconVariant("clipboard-text-clock-outline", "Clips"),
    { "panel:clips": true },
  ),
  { restrictions: ["noFullAccess", "password", "deviceLocked"] },
);

export const UTILITY_KEYS: FunctionKey[] = [
  createIconKey(
    "wordLeft",
    createTextAction("move", "word", "backward", createKeyEvent("b", "alt")),
    "chevron-double-left",
    "Word left",
  ),
  createIconKey(
    "wordRight",
    createTextAction("move", "word", "forward", createKeyEvent("f", "alt")),
    "chevron-double-right",
    "Word right",
  ),
  DELETE_WORD,
  createIconKey(
    "deleteLine",
    createTextAction(
      "delete",
      "lineEdge",
      "backward",
      createKeyEvent("u", "ctrl"),
    ),
    "arrow-collapse-left",
    "Delete to line start",
    { sound: "delete" },
  ),
  createIconKey(
    "cycleCase",
    createEditAction({ type: "cycleCase" }),
    "format-letter-case",
    "Change case",
    { restrictions: ["terminal"] },
  ),
  createIconKey(
    "copy",
    createEditAction({ type: "copy" }),
    "content-copy",
    "Copy",
    { restrictions: ["noFullAccess", "password", "terminal"] },
  ),
  createIconKey(
    "paste",
    createEditAction({ type: "paste" }),
    "content-paste",
    "Paste",
    { restrictions: ["noFullAccess", "deviceLocked"] },
  ),
  createIconKey("undo", createEditAction({ type: "undo" }), "undo", "Undo", {
    restrictions: ["password", "terminal"],
    swipes: [
      {
        direction: "down",
        action: createEditAction({ type: "redo" }),
        spokenName: "Redo",
      },
    ],
  }),
  CLIPS,
];

const createMarkdownKey = (
  command: EditCommand,
  icon: string,
  spokenName: string,
): FunctionKey =>
  createIconKey(command.type, createEditAction(command), icon, spokenName);

const createWrapKey = (
  id: string,
  icon: string,
  spokenName: string,
  delimiter: string,
): FunctionKey =>
  createIconKey(id, createEditAction({ type: "wrap" }), icon, spokenName, {
    output: delimiter,
  });

// In a terminal these would insert line breaks, which run the command line.
export const MARKDOWN_KEYS: FunctionKey[] = [
  createKey("heading", createEditAction({ type: "heading" }), [
    createTextVariant("H", "Heading", { size: 16 }),
  ]),
  createWrapKey("bold", "format-bold", "Bold", "**"),
  createWrapKey("italic", "format-italic", "Italic", "*"),
  createMarkdownKey({ type: "codeBlock" }, "code-braces", "Code block"),
  createMarkdownKey({ type: "link" }, "link-variant", "Link"),
  createMarkdownKey({ type: "list" }, "format-list-bulleted", "List"),
  createMarkdownKey({ type: "rule" }, "minus", "Horizontal rule"),
  createWrapKey("inlineCode", "code-tags", "Inline code", "`"),
  createMarkdownKey({ type: "outdent" }, "format-indent-decrease", "Outdent"),
  createMarkdownKey({ type: "indent" }, "format-indent-increase", "Indent"),
].map((key) => ({ ...key, restrictions: ["terminal"] }));

const createCursorKey = (
  id: string,
  unit: TextUnit,
  direction: TextDirection,
  icon: string,
  spokenName: string,
  eventKey = id,
): FunctionKey =>
  createIconKey(
    id,
    createTextAction("move", unit, direction, createKeyEvent(eventKey)),
    icon,
    spokenName,
    { behavior: "repeat" },
  );

export const LEFT = createCursorKey(
  "left",
  "character",
  "backward",
  "arrow-left",
  "Cursor left",
);
export const RIGHT = createCursorKey(
  "right",
  "character",
  "forward",
  "arrow-right",
  "Cursor right",
);
export const UP = createCursorKey(
  "up",
  "line",
  "backward",
  "arrow-up",
  "Cursor up",
);
export const DOWN = createCursorKey(
  "down",
  "line",
  "forward",
  "arrow-down",
  "Cursor down",
);
export const LINE_START = createCursorKey(
  "lineStart",
  "lineEdge",
  "backward",
  "page-first",
  "Line start",
  "home",
);
export const LINE_END = createCursorKey(
  "lineEnd",
  "lineEdge",
  "forward",
  "page-last",
  "Line end",
  "end",
);
export const DELETE_FORWARD = createIconKey(
  "deleteForward",
  createTextAction(
    "delete",
    "character",
    "forward",
    createKeyEvent("deleteForward"),
  ),
  "backspace-reverse-outline",
  "Delete forward",
  { behavior: "repeat" },
);

export const TERMINAL_KEYS: FunctionKey[] = [
  createKey(
    "escape",
    createEditAction({ type: "sendKey" }, createKeyEvent("escape")),
    [createTextVariant("Esc", "Escape")],
  ),
  createKey(
    "ctrl",
    createAction({ type: "ctrl" }),
    createToggleVariants(createTextVariant("Ctrl", "Control"), { ctrl: true }),
    { behavior: "modifier" },
  ),
  createKey(
    "alt",
    createAction({ type: "alt" }),
    createToggleVariants(createTextVariant("Alt", "Alt"), { alt: true }),
    { behavior: "modifier" },
  ),
];

export const LAYOUT_KEYS: FunctionKey[] = LAYOUTS.map((layout) =>
  createKey(
    `layout:${layout}`,
    createAction({ type: "setLayout", layout }),
    createToggleVariants(
      createTextVariant(LAYOUT_NAMES[layout], `${LAYOUT_NAMES[layout]} layout`),
      { [`layout:${layout}`]: true },
    ),
  ),
);

export const ROWS = createKey("rows", createAction({ type: "toggleRows" }), [
  createTextVariant("5 rows", "5 rows, switch to 6", {
    condition: { "rows:5": true },
  }),
  createTextVariant("6 rows", "6 rows, switch to 5"),
]);

export const SHORTER = createIconKey(
  "shorter",
  createAction({ type: "changeHeight", step: -1 }),
  "arrow-collapse-vertical",
  "Shorter keyboard",
  { restrictions: ["minHeight"] },
);

export const TALLER = createIconKey(
  "taller",
  createAction({ type: "changeHeight", step: 1 }),
  "arrow-expand-vertical",
  "Taller keyboard",
  { restrictions: ["maxHeight"] },
);

export const RAW = createKey(
  "raw",
  createAction({ type: "toggleRaw" }),
  createToggleVariants(createTextVariant("Raw", "Raw mode"), { raw: true }),
);
