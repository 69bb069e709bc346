import { GESTURES } from "@/keyboard/config/parameters/gestures";

import type { Key } from "../layout/types";
import type { SwipeDirection, Touch } from "./types";

/** Returns the dominant direction, or null if the travel is under `distance`. */
export const getTravelDirection = (
  touch: Touch,
  distance: number,
): SwipeDirection | null => {
  const dx = touch.position.x - touch.start.x;
  const dy = touch.position.y - touch.start.y;
  const { travelTolerance } = GESTURES;
  if (Math.max(Math.abs(dx), Math.abs(dy)) + travelTolerance < distance)
    return null;
  if (Math.abs(dy) + travelTolerance >= Math.abs(dx))
    return dy > 0 ? "down" : "up";
  return dx > 0 ? "right" : "left";
};

const acceptsSwipeDown = ({ definition, outputs }: Key): boolean =>
  definition.behavior === "delete" ||
  (definition.behavior === "character" && outputs.length > 1) ||
  (definition.behavior === "button" && definition.swipe !== null);

const acceptsSwipeUp = (key: Key): boolean =>
  key.shiftedOutputs[0] !== key.outputs[0];

/** Returns the swipe that `touch` has made by `time`, if its key has one. */
export const detectSwipe = (
  touch: Touch,
  time: number,
): SwipeDirection | null => {
  const { key, mode } = touch;
  if (key.definition.behavior === "grid") {
    const direction = getTravelDirection(touch, GESTURES.pageSwipeDistance);
    return mode.type === "tap" ? direction : null;
  }
  if (time - touch.startTime > GESTURES.swipeTimeoutMs) return null;
  const direction = getTravelDirection(touch, GESTURES.swipeDistance);
  if (direction === "down" && acceptsSwipeDown(key)) return direction;
  return direction === "up" && acceptsSwipeUp(key) ? direction : null;
};

/** Returns what a character key types if `touch` is released in tap or swipe mode. */
export const getPendingOutput = ({ key, mode, outputs }: Touch): string => {
  if (mode.type !== "swipe") return outputs[0];
  return mode.direction === "up" ? key.shiftedOutputs[0] : outputs[1];
};
