export type ReturnAction =
  "newline" | "go" | "search" | "send" | "next" | "previous" | "done";

export type ClickSound = "character" | "delete" | "modifier";

export type LabelFont = "regular" | "medium" | "monospace" | "emoji" | "icon";
