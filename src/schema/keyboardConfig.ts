import type { Layout } from "@/records/settings";

import type { KeyEvent } from "./editCommands";

export type Panel =
  "letters" | "symbols" | "emoji" | "tools" | "clips" | "numbers";

export type ReturnAction =
  "newline" | "go" | "search" | "send" | "next" | "previous" | "done";

export type ClickSound = "character" | "delete" | "modifier";

export type LabelFont = "regular" | "medium" | "monospace" | "emoji" | "icon";

export type ShiftState = "off" | "shifted" | "locked";

/** A flag that disables keys. Each has a notice that gives the reason. */
export type Restriction =
  | "noFullAccess"
  | "password"
  | "deviceLocked"
  | "terminal"
  | "minHeight"
  | "maxHeight";

/** A fact about the keyboard's state that selects rows, slots and variants. */
export type Flag =
  | Restriction
  | "raw"
  | "keyEvents"
  | "ctrl"
  | "alt"
  | "emptyGrid"
  | `layout:${Layout}`
  | `rows:${number}`
  | `panel:${Panel}`
  | `category:${number}`
  | `globe:${string}`
  | `return:${ReturnAction}`
  | `shift:${ShiftState}`;

/** Holds when each listed flag is set (true) or unset (false). */
export type Condition = Partial<Record<Flag, boolean>>;

/** Commands on the keyboard itself. They run at once. */
type KeyboardCommand =
  | "none"
  | "shift"
  | "ctrl"
  | "alt"
  | "pasteClip"
  | "typeEmoji"
  | "showLetters"
  | "toggleSymbols"
  | "toggleEmoji"
  | "toggleTools"
  | "toggleClips"
  | "showCategory"
  | "previousPage"
  | "nextPage"
  | "setLayout"
  | "toggleRows"
  | "shorter"
  | "taller"
  | "toggleRaw"
  | "nextKeyboard"
  | "dismiss";

export type Command = EditCommandName | KeyboardCommand;

/**
 * The gestures that a key has besides a tap.
 * - `character`: swipe down, swipe up, hold for the popup
 * - `button`: swipe down, if it has a `swipe`
 * - `repeat`, `delete`: hold to repeat
 * - `space`: hold for the trackpad, swipe up
 * - `shift`: acts at touch-down, and as a modifier while held
 * - `grid`: swipe sideways for the next page, hold for the popup
 */
type KeyBehavior =
  "character" | "button" | "repeat" | "delete" | "space" | "shift" | "grid";

export type KeyStyleName =
  "character" | "function" | "space" | "flat" | "message" | "tinted" | "solid";

/** One appearance of a key. */
export interface KeyVariant {
  condition: Condition;
  /** "" shows the key's output. "{status}" stands for the page or height. */
  label: string;
  /** "" speaks the key's output. */
  spokenName: string;
  font: LabelFont;
  size: number;
  /** The largest font size that fits, as a fraction of the key's width. */
  maxSizePerWidth: number;
  /** The icon at the top right, or "". */
  hintIcon: string;
  style: KeyStyleName;
  isSelected: boolean;
}

export interface KeyDefinition {
  id: string;
  command: Command;
  /** The command's argument: a character, delimiter, layout or category. */
  output: string;
  /** The hold popup's characters. A swipe down types the first. */
  alternates: string[];
  behavior: KeyBehavior;
  /** The key that a swipe presses instead. It is never drawn. */
  swipe: KeyDefinition | null;
  /** Sent instead of `command` in a terminal, and with Ctrl or Alt. */
  keyEvent: KeyEvent | null;
  restrictions: Restriction[];
  isRemappable: boolean;
  sound: ClickSound;
  /** The first variant whose condition holds is drawn; with none, nothing is. */
  variants: KeyVariant[];
}

export interface Slot {
  condition: Condition;
  /** Null for a spacer. */
  key: KeyDefinition | null;
  /** A fixed fraction of the keyboard's width. */
  width: number;
  /** The weight by which slots share the remaining width. */
  flex: number;
  rowSpan: number;
}

/** A paged grid of emoji or clips, laid over its row's slots. */
export interface Grid {
  minCellWidth: number;
  minCellHeight: number;
  itemKey: KeyDefinition;
  pinnedItemKey: KeyDefinition;
}

export interface Row {
  panels: Panel[];
  condition: Condition;
  /** In pt at 100%. The letters panel's rows set every panel's height. */
  height: number;
  /** The weight by which rows share the remaining height. */
  flex: number;
  slots: Slot[];
  grid: Grid | null;
}

/** Each entry is an emoji followed by its skin-tone variants. */
export type EmojiCategory = string[][];

/** Commands on the text or the cursor. They run in order, through a queue. */
export type EditCommandName =
  | "type"
  | "insertText"
  | "sendKey"
  | "delete"
  | "deleteForward"
  | "deleteWord"
  | "deleteLine"
  | "left"
  | "right"
  | "up"
  | "down"
  | "wordLeft"
  | "wordRight"
  | "lineStart"
  | "lineEnd"
  | "return"
  | "continueLine"
  | "tab"
  | "cycleCase"
  | "copy"
  | "paste"
  | "undo"
  | "redo"
  | "wrap"
  | "codeBlock"
  | "link"
  | "rule"
  | "heading"
  | "list"
  | "indent"
  | "outdent";
