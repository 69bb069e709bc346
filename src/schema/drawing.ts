import type { Panel } from "./commands";
import type { Rect } from "./geometry";
import type {
  KeyStyleName,
  LabelFont,
  ShiftState,
  TextAlignment,
} from "./keyboardConfig";
import type { Integer } from "./primitives";

// Frames are in pt from the keyboard's top left corner. Colours are #rrggbb.

/**
 * One line of text, vertically centred in `frame` and truncated with an
 * ellipsis if it is wider. In the "icon" font, `text` is the name of a
 * Material Community icon.
 */
export interface Label {
  text: string;
  frame: Rect;
  font: LabelFont;
  size: number;
  color: string;
  align: TextAlignment;
}

/** A rounded rectangle and its labels. */
export interface Box {
  frame: Rect;
  radius: number;
  fill: string | null;
  /** Stroked inside `frame`, `METRICS.borderWidth` wide. */
  border: string | null;
  /** The same shape, unblurred, `METRICS.shadowOffset` lower and behind. */
  shadow: string | null;
  labels: Label[];
}

export interface KeyDrawing {
  id: string;
  /** The key with its share of the gaps. */
  cell: Rect;
  box: Box;
  /** What a tap types, followed by the hold popup's characters. */
  outputs: string[];
  /** What a swipe to the right types, then a swipe to the left. */
  sideOutputs: string[];
  spokenName: string;
  /** Spoken names of the key's gestures, indexed by `activateKey`. */
  actions: string[];
  isEnabled: boolean;
  isSelected: boolean;
  isRemappable: boolean;
}

export interface Drawing {
  height: number;
  background: string;
  panel: Panel;
  shift: ShiftState;
  /** Ids are unique, except that Coding has two `tab` keys in a terminal. */
  keys: KeyDrawing[];
  /** Changes whenever `keys` may have. A plain keystroke leaves it alone. */
  keysRevision: Integer;
  /**
   * The pressed key, its preview or popup, and the notice, painted in order
   * over `keys`. With `Host.allowsOverflow` they reach up to
   * `METRICS.overflowHeight` above the keyboard.
   */
  overlays: Box[];
  /** The text of the visible notice, for screen readers to announce. */
  notice: string | null;
  /** The text of the bar that shows marked text. Announced like `notice`. */
  status: string | null;
  /** The active language, as a BCP 47 tag. */
  languageTag: string;
}

export type Appearance = "light" | "dark";

export interface KeyStyle {
  fill: string | null;
  shadow: string | null;
  text: string;
  hint: string;
}

export interface KeyboardTheme {
  background: string;
  outline: string;
  disabledText: string;
  pressed: KeyStyle;
  styles: Record<KeyStyleName, KeyStyle>;
}
