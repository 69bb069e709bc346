import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { KeySwipe, SwipeDirection } from "@/schema/keyboardConfig";

import { containsPoint, getAxisDistance } from "../geometry";
import type { Key } from "../layout/types";
import type { Touch } from "./types";

export const hasTravelled = (
  { start, position }: Touch,
  distance: number,
): boolean =>
  getAxisDistance(start, position) + GESTURES.travelTolerance >= distance;

/** Returns the dominant direction of the travel. */
const getTravelDirection = ({ start, position }: Touch): SwipeDirection => {
  const dx = position.x - start.x;
  const dy = position.y - start.y;
  if (Math.abs(dy) + GESTURES.travelTolerance >= Math.abs(dx))
    return dy > 0 ? "down" : "up";
  return dx > 0 ? "right" : "left";
};

export const findKeySwipe = (
  key: Key,
  direction: SwipeDirection,
): KeySwipe | undefined =>
  key.definition.swipes.find((swipe) => swipe.direction === direction);

/** Returns whether travel in the current direction is a swipe at `time`. */
const acceptsSwipe = (touch: Touch, time: number): boolean => {
  const { key, mode } = touch;
  const direction = getTravelDirection(touch);
  const isQuick = time - touch.startTime <= GESTURES.swipeTimeoutMs;
  switch (key.definition.behavior) {
    case "character":
      if (direction === "down") return isQuick && key.outputs.length > 1;
      // The way to an open popup leads upward too.
      return (
        isQuick &&
        direction === "up" &&
        mode.type === "tap" &&
        key.shiftedOutputs[0] !== key.outputs[0]
      );
    case "delete":
      return mode.type === "tap" && direction === "down";
    case "grid":
      return mode.type === "tap";
    default:
      return mode.type === "tap" && findKeySwipe(key, direction) !== undefined;
  }
};

/** Returns whether `touch` has begun a swipe that it can still finish. */
export const isSwipeInProgress = (touch: Touch, time: number): boolean =>
  touch.mode.type === "tap" &&
  hasTravelled(touch, GESTURES.touchSlop) &&
  acceptsSwipe(touch, time);

/** Fast typing slides, so only keys that type nothing are cancelled by sliding. */
const hasSlidOff = (touch: Touch): boolean => {
  const { behavior } = touch.key.definition;
  if (behavior === "character" || behavior === "space" || !touch.hasLeftStart)
    return false;
  return (
    !containsPoint(touch.key.cell, touch.position) ||
    !hasTravelled(touch, GESTURES.returnDistance)
  );
};

/** Starts, reverts or cancels the gesture after `touch.position` has changed. */
export const updateSwipe = (touch: Touch, time: number): void => {
  const { behavior } = touch.key.definition;
  const distance =
    behavior === "space" ? GESTURES.dismissDistance : GESTURES.swipeDistance;
  touch.hasLeftStart ||= hasTravelled(touch, distance);
  if (touch.mode.type === "swipe") {
    if (hasTravelled(touch, GESTURES.returnDistance)) return;
    touch.mode = { type: behavior === "character" ? "tap" : "cancelled" };
  } else if (hasTravelled(touch, distance) && acceptsSwipe(touch, time)) {
    touch.mode = { type: "swipe", direction: getTravelDirection(touch) };
    touch.holdTime = null;
  } else if (touch.mode.type === "tap" && hasSlidOff(touch)) {
    touch.mode = { type: "cancelled" };
    touch.holdTime = null;
  }
};

/** Returns what a character key types if `touch` is released in tap or swipe mode. */
export const getPendingOutput = ({ key, mode, outputs }: Touch): string => {
  if (mode.type !== "swipe") return outputs[0];
  return mode.direction === "up" ? key.shiftedOutputs[0] : outputs[1];
};
