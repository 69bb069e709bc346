import type { Point, Rect } from "@/schema/geometry";
import type { SwipeDirection } from "@/schema/keyboardConfig";

import type { Choice } from "../layout/choices";
import type { Key } from "../layout/types";

/** One touch event. `time` is the touch's own timestamp. */
export type PointerEvent = { pointerId: number; time: number } & (
  { phase: "down" | "move" | "up"; point: Point } | { phase: "cancel" }
);

export interface Popup {
  frame: Rect;
  choices: Choice[];
  /** A menu has words in its cells. */
  isMenu: boolean;
  /** The cells of `choices`, in the same order. */
  cells: Rect[];
  /** Null while the pointer is outside the popup. */
  selectedIndex: number | null;
}

export interface Trackpad {
  /** The pointer's x at the last cursor step. */
  anchorX: number;
  stepWidth: number;
  stepTime: number;
}

type TouchMode =
  | { type: "tap" }
  | { type: "swipe"; direction: SwipeDirection }
  | { type: "popup"; popup: Popup }
  | { type: "trackpad"; trackpad: Trackpad }
  /** `wordTime` is when Delete starts to take words. */
  | { type: "repeat"; wordTime: number }
  /** The key's name is shown, and the release does nothing. */
  | { type: "name" }
  /** A slide to the left from Delete. */
  | { type: "markWords" }
  | { type: "cancelled" };

export interface Touch {
  pointerId: number;
  /** Chosen at touch-down, like `outputs`. */
  key: Key;
  /** The key's outputs under the shift state at touch-down. */
  outputs: string[];
  sideOutputs: string[];
  start: Point;
  startTime: number;
  position: Point;
  /** Where and when the pointer last moved by more than the touch slop. */
  restPosition: Point;
  restTime: number;
  /** The pointer has been a swipe's distance from `start`. */
  hasLeftStart: boolean;
  mode: TouchMode;
  /** When the hold starts or next acts. */
  holdTime: number | null;
  /** When the popup, the name or a held trackpad was due, once it has started. */
  holdStartTime: number | null;
}
