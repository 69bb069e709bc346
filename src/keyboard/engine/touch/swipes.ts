import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { KeySwipe, SwipeDirection } from "@/schema/keyboardConfig";
import type { Settings } from "@/schema/settings";

import { containsPoint, getAxisDistance } from "../geometry";
import type { Key } from "../layout/types";
import type { Touch } from "./types";

export const hasTravelled = (
  { start, position }: Touch,
  distance: number,
): boolean =>
  getAxisDistance(start, position) + GESTURES.travelTolerance >= distance;

/** Returns the dominant direction of the travel. */
export const getTravelDirection = ({
  start,
  position,
}: Touch): SwipeDirection => {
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
  key.swipes.find((swipe) => swipe.direction === direction);

/** Returns what a swipe on a character key types, if anything. */
const findSwipeOutput = (
  { key, outputs, sideOutputs }: Touch,
  direction: SwipeDirection,
): string | undefined => {
  switch (direction) {
    case "down":
      return outputs[1];
    case "up":
      return key.shiftedOutputs[0] === key.outputs[0]
        ? undefined
        : key.shiftedOutputs[0];
    case "right":
      return sideOutputs[0];
    case "left":
      return sideOutputs[1];
  }
};

/** Returns whether travel in the current direction is a swipe at `time`. */
const acceptsSwipe = (touch: Touch, time: number): boolean => {
  const { key, mode } = touch;
  const { behavior } = key.definition;
  const direction = getTravelDirection(touch);
  if (behavior === "character") {
    // Any other direction leads to a cell of the open popup.
    const canSwipe = mode.type === "tap" || direction === "down";
    return (
      canSwipe &&
      time - touch.startTime <= GESTURES.swipeTimeoutMs &&
      findSwipeOutput(touch, direction) !== undefined
    );
  }
  if (mode.type !== "tap") return false;
  if (behavior === "delete") return direction === "down";
  return behavior === "grid" || findKeySwipe(key, direction) !== undefined;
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
  const returnDistance =
    behavior === "delete" ? GESTURES.deleteSlop : GESTURES.returnDistance;
  if (!hasTravelled(touch, returnDistance)) return true;
  const marksWords =
    behavior === "delete" && getTravelDirection(touch) === "left";
  return !marksWords && !containsPoint(touch.key.cell, touch.position);
};

/** The setting never lengthens a swipe whose tap would delete or send. */
const getSwipeDistance = (
  { swipeDistance }: Settings,
  touch: Touch,
): number => {
  switch (touch.key.definition.behavior) {
    case "character":
      return swipeDistance;
    case "space":
      return Math.max(
        swipeDistance,
        getTravelDirection(touch) === "up"
          ? GESTURES.dismissDistance
          : GESTURES.slideDistance,
      );
    default:
      return Math.min(swipeDistance, GESTURES.maxCommandSwipeDistance);
  }
};

/** Starts, reverts or cancels the gesture after `touch.position` has changed. */
export const updateSwipe = (
  settings: Settings,
  touch: Touch,
  time: number,
): void => {
  const isFarEnough = hasTravelled(touch, getSwipeDistance(settings, touch));
  touch.hasLeftStart ||= isFarEnough;
  if (touch.mode.type === "swipe") {
    if (hasTravelled(touch, GESTURES.returnDistance)) return;
    touch.mode = {
      type: touch.key.definition.behavior === "character" ? "tap" : "cancelled",
    };
  } else if (isFarEnough && acceptsSwipe(touch, time)) {
    touch.mode = { type: "swipe", direction: getTravelDirection(touch) };
    touch.holdTime = null;
  } else if (touch.mode.type === "tap" && hasSlidOff(touch)) {
    touch.mode = { type: "cancelled" };
    touch.holdTime = null;
  }
};

/** Returns what a character key types if `touch` is released in tap or swipe mode. */
export const getPendingOutput = (touch: Touch): string => {
  const swipeOutput =
    touch.mode.type === "swipe"
      ? findSwipeOutput(touch, touch.mode.direction)
      : undefined;
  return swipeOutput ?? touch.outputs[0];
};
