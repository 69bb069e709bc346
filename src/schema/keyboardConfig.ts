import type { KeyAction, Panel } from "./commands";
import type { Integer } from "./primitives";

export type ReturnAction =
  "newline" | "go" | "search" | "send" | "next" | "previous" | "done";

export type ClickSound = "character" | "delete" | "modifier";

export type LabelFont = "regular" | "medium" | "monospace" | "emoji" | "icon";

export type ShiftState = "off" | "shifted" | "locked";

export type SwipeDirection = "up" | "down" | "left" | "right";

/** A flag that disables keys. Each has a notice that gives the reason. */
export type Restriction =
  | "noFullAccess"
  | "password"
  | "deviceLocked"
  | "terminal"
  | "minHeight"
  | "maxHeight";

/** Holds when each listed flag is set (true) or unset (false). */
export type Condition = Record<string, boolean>;

/**
 * What holding a key does, and which swipes it has besides `swipes`.
 * - `character`: opens the popup; swipes type its other characters
 * - `button`: opens its menu, or else shows its name and cancels the tap
 * - `modifier`: acts at touch-down, and applies to every key while held
 * - `repeat`: repeats
 * - `delete`: repeats, later by word; a slide left marks words
 * - `space`: starts the trackpad, as a slide does
 * - `grid`: opens the popup; any swipe turns the page
 */
export type KeyBehavior =
  "character" | "button" | "modifier" | "repeat" | "delete" | "space" | "grid";

export type KeyStyleName =
  "character" | "function" | "space" | "flat" | "message" | "tinted" | "solid";

export type TextAlignment = "center" | "left";

/**
 * - `centered`: one line
 * - `startAndEnd`: two monospace lines, which omit the middle of a long label
 * - `titled`: two monospace lines, the first word above the start of the rest
 */
export type LabelFormat = "centered" | "startAndEnd" | "titled";

/** One appearance of a key. */
export interface KeyVariant {
  condition: Condition;
  /** "" shows the key's output. It may hold the `PLACEHOLDERS`. */
  label: string;
  /** "" speaks the key's label. */
  spokenName: string;
  font: LabelFont;
  size: number;
  /** The largest font size that fits, as a fraction of the key's width. */
  maxSizePerWidth: number;
  labelFormat: LabelFormat;
  /** The icon at the top right, or "". */
  hintIcon: string;
  style: KeyStyleName;
  isSelected: boolean;
}

export interface KeySwipe {
  condition: Condition;
  direction: SwipeDirection;
  action: KeyAction;
  spokenName: string;
  hintIcon: string;
}

/** A cell of a key's hold popup. */
export interface MenuItem {
  label: string;
  spokenName: string;
  action: KeyAction;
  /** Replaces the key's output, or is null. */
  output: string | null;
}

export interface KeyDefinition {
  action: KeyAction;
  /** The text that the action types or inserts, or "". */
  output: string;
  behavior: KeyBehavior;
  swipes: KeySwipe[];
  menu: MenuItem[];
  restrictions: Restriction[];
  /** A flag that lifts the restrictions, or null. */
  exemption: string | null;
  sound: ClickSound;
  /** The first variant whose condition holds is drawn; with none, nothing is. */
  variants: KeyVariant[];
}

/** What a character key types: the tap's output, then the hold popup's. */
export interface KeyCharacters {
  /** A swipe down types the second. */
  outputs: string[];
  shiftedOutputs: string[];
  /** What a swipe to the right types, then a swipe to the left, if anything. */
  sideOutputs: string[];
  shiftedSideOutputs: string[];
}

export interface Slot {
  condition: Condition;
  /** Null for a gap. A touch in a gap presses the nearest key. */
  keyId: string | null;
  /** A fixed fraction of the keyboard's width. */
  width: number;
  /** The weight by which slots share the remaining width. */
  flex: number;
  rowSpan: Integer;
}

export type RowContent =
  | { type: "slots"; slots: Slot[] }
  /** One of the active language's letter rows. */
  | { type: "letters"; index: Integer }
  /** The panel's grid. */
  | { type: "grid" };

export interface Row {
  condition: Condition;
  /** In pt at 100%. A panel with a flexible row is as high as the letters. */
  height: number;
  /** The weight by which rows share the remaining height. */
  flex: number;
  /** If false, the height setting does not move or resize the row's keys. */
  isScaled: boolean;
  /** Replaces the `function` style in this row. */
  keyStyle: KeyStyleName | null;
  /** Where nothing can be drawn above the keyboard, a notice covers this row. */
  isUnderNotice: boolean;
  content: RowContent;
}

/** Where the items of one category of a grid come from. */
export type ItemSource =
  | { type: "recentEmoji" }
  | { type: "emoji"; index: Integer }
  | { type: "clips" }
  | { type: "macros" }
  | { type: "languages" }
  | { type: "search" };

export type ItemKind =
  | "emoji"
  | "clip"
  | "pinnedClip"
  | "macro"
  | "language"
  | "enabledLanguage"
  | "activeLanguage";

export interface GridCategory {
  source: ItemSource;
  /** Fills the grid while the category has no items. */
  emptyKey: KeyDefinition;
}

export interface ItemKey {
  kind: ItemKind;
  columnSpan: Integer;
  definition: KeyDefinition;
}

/** A paged grid of items, such as emoji or clips. */
export interface Grid {
  /** The grid opens on the first category that has items. */
  categories: GridCategory[];
  minCellWidth: number;
  minCellHeight: number;
  itemKeys: ItemKey[];
}

/**
 * One panel of one layout.
 * @resource
 */
export interface PanelConfig {
  name: Panel;
  /** The other panels close to the base panel that was shown last. */
  isBase: boolean;
  /** It can show clips or macros, so it closes when their permissions change. */
  isPrivate: boolean;
  /** Its keys type into a search query instead of the field. */
  hasQuery: boolean;
  /** Top to bottom. */
  rows: Row[];
  grid: Grid | null;
  /** By key id. Any other id is a character key. */
  functionKeys: Record<string, KeyDefinition>;
  /** The definition that all character keys share. */
  characterKey: KeyDefinition;
  /** By key id. Any other character key is the language's, and can be remapped. */
  symbols: Record<string, KeyCharacters>;
}

/** Each entry is an emoji followed by its skin-tone variants. */
export type EmojiCategory = string[][];
