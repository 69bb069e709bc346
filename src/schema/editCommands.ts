export type TextOperation = "move" | "delete";

/** `lineEdge` reaches the end of the line; `line` reaches the adjacent line. */
export type TextUnit = "character" | "word" | "lineEdge" | "line";

/** In reading order. */
export type TextDirection = "backward" | "forward";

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
  | { type: "list" }
  | { type: "indent" }
  | { type: "outdent" };

export interface KeyEvent {
  key: string;
  ctrl: boolean;
  alt: boolean;
}
