import {
  createDownSwipe,
  createEditAction,
  createIconKey,
  createIconVariant,
  createKey,
  createKeyEvent,
  createPanelAction,
  createTextAction,
  createToggleVariants,
} from "./builders";
import type { FunctionKey } from "./types";

export const DELETE_WORD = createIconKey(
  "deleteWord",
  createTextAction("delete", "word", "backward", createKeyEvent("w", "ctrl")),
  "eraser",
  "Delete word",
  { sound: "delete" },
);

export const CUT = createIconKey(
  "cut",
  createEditAction({ type: "cut" }),
  "content-cut",
  "Cut",
  { restrictions: ["noFullAccess", "password", "terminal"] },
);

export const PASTE = createIconKey(
  "paste",
  createEditAction({ type: "paste" }),
  "content-paste",
  "Paste",
  { restrictions: ["noFullAccess", "deviceLocked"] },
);

export const REDO = createIconKey(
  "redo",
  createEditAction({ type: "redo" }),
  "redo",
  "Redo",
  { restrictions: ["password", "terminal"] },
);

export const UTILITY_KEYS: FunctionKey[] = [
  createIconKey(
    "wordLeft",
    createTextAction("move", "word", "left", createKeyEvent("b", "alt")),
    "chevron-double-left",
    "Word left",
    { behavior: "repeat" },
  ),
  createIconKey(
    "wordRight",
    createTextAction("move", "word", "right", createKeyEvent("f", "alt")),
    "chevron-double-right",
    "Word right",
    { behavior: "repeat" },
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
    "playlist-remove",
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
    {
      restrictions: CUT.restrictions,
      swipes: [createDownSwipe(CUT.action, "content-cut", "Cut")],
    },
  ),
  PASTE,
  createIconKey("undo", createEditAction({ type: "undo" }), "undo", "Undo", {
    restrictions: REDO.restrictions,
    swipes: [createDownSwipe(REDO.action, "redo", "Redo")],
  }),
  createKey(
    "clips",
    createPanelAction("clips"),
    createToggleVariants(
      createIconVariant("clipboard-text-clock-outline", "Clips and macros"),
      { "panel:clips": true },
    ),
    {
      restrictions: ["noFullAccess", "password", "deviceLocked"],
      exemption: "macros",
    },
  ),
];
