import type { Rect } from "@/schema/geometry";
import type {
  KeyDefinition,
  KeyStyleName,
  ItemKind,
  KeySwipe,
  PanelConfig,
  Restriction,
} from "@/schema/keyboardConfig";
import type { KeyRemap } from "@/schema/records";

import type { Environment } from "../environment";

/** Where a key is, whatever its letter and the keyboard's size. */
export interface KeyPosition {
  /** Counted upward: 0 has the spacebar, 1 to 3 the letters and 4 the digits. */
  row: number;
  /** The key's centre, as a fraction of the row's width. */
  x: number;
}

export interface Key {
  id: string;
  definition: KeyDefinition;
  /** The key with its share of the gaps. */
  cell: Rect;
  /** Null for an item of a grid. */
  position: KeyPosition | null;
  /** Shown instead of the output, or null. */
  label: string | null;
  /** The tap's output, followed by the alternates. Remaps are applied. */
  outputs: string[];
  shiftedOutputs: string[];
  sideOutputs: string[];
  shiftedSideOutputs: string[];
  /** The swipes of the definition whose conditions hold. */
  swipes: KeySwipe[];
  isRemappable: boolean;
  /** The style of the key's row, or null. */
  style: KeyStyleName | null;
  /** Why the key is disabled, or null. */
  restriction: Restriction | null;
}

/** An emoji, a clip, a macro or a language. */
export interface GridItem {
  id: string;
  label: string | null;
  outputs: string[];
  kind: ItemKind;
}

export interface PanelState {
  config: PanelConfig;
  /** An index into the grid's categories. */
  category: number;
  page: number;
  /** Fixed while the category is shown, so items do not move under a finger. */
  items: GridItem[];
}

/** Everything that a computed layout depends on. */
export interface LayoutInput {
  environment: Environment;
  panel: PanelState;
  /** Its rows set the height of every panel. */
  lettersPanel: PanelConfig;
  /** The flags that depend on more than the host and the settings. */
  stateFlags: string[];
  query: string;
  remaps: KeyRemap[];
}

/** The current panel, laid out for the current host and settings. */
export interface ComputedLayout {
  height: number;
  flags: Set<string>;
  keys: Key[];
  /** The cells of `keys`, in the same order. */
  cells: Rect[];
  /** A touch that starts in one of these, outside any key, presses nothing. */
  inactiveAreas: Rect[];
  /** The width of a letter key in pt, whichever panel is shown. */
  letterWidth: number;
  /** The height relative to that of a phone in portrait at 100%. */
  heightScale: number;
  /** The height in effect, as the height setting counts it. */
  heightPct: number;
  /** Labels are larger on a tablet. */
  labelScale: number;
  languageName: string;
  query: string;
  /** True if `keys` includes the letter rows. */
  hasLetters: boolean;
  tapModelId: string;
  /** What a notice covers where nothing can be drawn above the keyboard. */
  noticeFrame: Rect;
  page: number;
  pageCount: number;
  /** Of the grid. */
  columnCount: number;
}
