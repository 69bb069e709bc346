import type { Integer } from "./primitives";

export type TextOperation = "move" | "delete";

/** `lineEdge` reaches the end of the line; `line` reaches the adjacent line. */
export type TextUnit = "character" | "word" | "lineEdge" | "line";

/** `backward` and `forward` are in reading order; `left` and `right` are on the screen. */
export type TextDirection = "backward" | "forward" | "left" | "right";

export type ListKind = "bullet" | "task" | "numbered" | "quote";

/** Commands on the text or the cursor. They run in order, through a queue. */
export type EditCommand =
  | {
      type: "text";
      operation: TextOperation;
      unit: TextUnit;
      direction: TextDirection;
    }
  | { type: "type" }
  | { type: "insertText" }
  | { type: "sendKey" }
  | { type: "return" }
  | { type: "continueLine" }
  | { type: "tab" }
  | { type: "backTab" }
  | { type: "insertMacro" }
  | { type: "deleteWords"; count: Integer }
  | { type: "toggleSelecting" }
  | { type: "expandSelection" }
  | { type: "cut" }
  | { type: "cycleCase" }
  | { type: "copy" }
  | { type: "paste" }
  | { type: "undo" }
  | { type: "redo" }
  | { type: "wrap" }
  | { type: "codeBlock" }
  | { type: "link" }
  | { type: "rule" }
  | { type: "heading" }
  | { type: "removeHeading" }
  | { type: "list"; kind: ListKind }
  | { type: "table" }
  | { type: "nextStop" }
  | { type: "duplicateLine" }
  | { type: "moveLine"; direction: TextDirection }
  | { type: "comment" }
  | { type: "indent" }
  | { type: "outdent" };

export interface KeyEvent {
  key: string;
  ctrl: boolean;
  alt: boolean;
}
