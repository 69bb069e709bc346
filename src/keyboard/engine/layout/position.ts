import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Rect } from "@/schema/geometry";
import type { Position } from "@/schema/settings";

import type { Key } from "./types";

/** The keys are laid out in `keysWidth`, and then moved by the spare `gap`. */
export interface Placement {
  position: Position;
  keysWidth: number;
  gap: number;
}

export const computePlacement = (
  position: Position,
  width: number,
): Placement => {
  const maxWidth =
    position === "split" ? METRICS.maxSplitWidth : METRICS.maxOneHandedWidth;
  const keysWidth =
    position === "full"
      ? width
      : Math.min(width * METRICS.narrowWidthShare, maxWidth);
  return { position, keysWidth, gap: width - keysWidth };
};

/** In a split keyboard, the spacebar and labels bridge the gap. */
export const placeCell = (
  { position, keysWidth, gap }: Placement,
  { cell, definition }: Key,
): Rect => {
  const movedCell = { ...cell, x: cell.x + gap };
  if (position !== "split") return position === "right" ? movedCell : cell;
  // A key in the exact middle, such as g, stays with the left hand.
  const middle = keysWidth / 2 + 1;
  const canBridge =
    definition.behavior === "space" ||
    definition.action.command.type === "none";
  if (canBridge && cell.x < middle && cell.x + cell.width > middle)
    return { ...cell, width: cell.width + gap };
  return cell.x + cell.width / 2 > middle ? movedCell : cell;
};

/** Returns an area that holds the gap, whose edges differ from row to row if split. */
export const getGapArea = (
  { position, keysWidth, gap }: Placement,
  height: number,
): Rect | null => {
  switch (position) {
    case "full":
      return null;
    case "left":
      return { x: keysWidth, y: 0, width: gap, height };
    case "right":
      return { x: 0, y: 0, width: gap, height };
    case "split":
      return { x: keysWidth / 4, y: 0, width: keysWidth / 2 + gap, height };
  }
};
