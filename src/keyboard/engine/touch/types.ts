import type { Key } from "../layout/types";
import type { Point, Rect } from "@/schema/geometry";

export type SwipeDirection = "up" | "down" | "left" | "right";

export interface Popup {
  frame: Rect;
  characters: string[];
  /** The cells of `characters`, in the same order. */
  cells: Rect[];
  /** Null while the pointer is outside the popup. */
  selectedIndex: number | null;
}

type TouchMode =
  | { type: "tap" }
  | { type: "swipe"; direction: SwipeDirection }
  | { type: "popup"; popup: Popup }
  /** `anchorX` is the pointer's x at the last cursor step. */
  | { type: "trackpad"; anchorX: number }
  | { type: "repeat" };

export interface Touch {
  pointerId: number;
  /** Chosen at touch-down, like `outputs`. */
  key: Key;
  /** The key's outputs under the shift state at touch-down. */
  outputs: string[];
  start: Point;
  startTime: number;
  position: Point;
  mode: TouchMode;
  /** When the hold starts or next repeats. */
  holdTime: number | null;
}
