import type { KeyAction } from "@/schema/commands";
import type { TextDirection, TextUnit } from "@/schema/editCommands";
import type { KeySwipe } from "@/schema/keyboardConfig";

import {
  createDownSwipe,
  createEditAction,
  createIconKey,
  createKeyEvent,
  createTextAction,
} from "./builders";
import type { FunctionKey } from "./types";

const createMove = (
  unit: TextUnit,
  direction: TextDirection,
  eventKey: string,
): KeyAction =>
  createTextAction("move", unit, direction, createKeyEvent(eventKey));

const createCursorKey = (
  id: string,
  action: KeyAction,
  icon: string,
  spokenName: string,
  swipes: KeySwipe[] = [],
): FunctionKey =>
  createIconKey(id, action, icon, spokenName, { behavior: "repeat", swipes });

const createPageSwipe = (
  eventKey: string,
  icon: string,
  spokenName: string,
): KeySwipe =>
  createDownSwipe(
    createEditAction({ type: "sendKey" }, createKeyEvent(eventKey)),
    icon,
    spokenName,
    { terminal: true },
  );

export const LINE_START = createCursorKey(
  "lineStart",
  createMove("lineEdge", "backward", "home"),
  "page-first",
  "Line start",
);
export const LINE_END = createCursorKey(
  "lineEnd",
  createMove("lineEdge", "forward", "end"),
  "page-last",
  "Line end",
);
export const LEFT = createCursorKey(
  "left",
  createMove("character", "left", "left"),
  "arrow-left",
  "Cursor left",
  [
    createDownSwipe(LINE_START.action, "page-first", "Home", {
      terminal: true,
    }),
  ],
);
export const RIGHT = createCursorKey(
  "right",
  createMove("character", "right", "right"),
  "arrow-right",
  "Cursor right",
  [createDownSwipe(LINE_END.action, "page-last", "End", { terminal: true })],
);
export const UP = createCursorKey(
  "up",
  createMove("line", "backward", "up"),
  "arrow-up",
  "Cursor up",
  [createPageSwipe("pageUp", "chevron-double-up", "Page Up")],
);
export const DOWN = createCursorKey(
  "down",
  createMove("line", "forward", "down"),
  "arrow-down",
  "Cursor down",
  [createPageSwipe("pageDown", "chevron-double-down", "Page Down")],
);
export const DELETE_FORWARD = createCursorKey(
  "deleteForward",
  createTextAction(
    "delete",
    "character",
    "forward",
    createKeyEvent("deleteForward"),
  ),
  "backspace-reverse-outline",
  "Delete forward",
);
