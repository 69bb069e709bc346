import {
  GESTURES,
  TRACKPAD_LEFT_ACTION,
  TRACKPAD_RIGHT_ACTION,
} from "@/keyboard/config/parameters/gestures";

import { type Keyboard, runKeyAction } from "../keyCommands";
import type { Touch, Trackpad } from "./types";

const countSteps = (touch: Touch, { anchorX }: Trackpad): number =>
  Math.floor(
    (Math.abs(touch.position.x - anchorX) + GESTURES.travelTolerance) /
      GESTURES.trackpadStep,
  );

/** Moves the cursor to follow `touch.position`. */
export const stepTrackpad = (
  keyboard: Keyboard,
  touch: Touch,
  trackpad: Trackpad,
  time: number,
): void => {
  const stepCount = countSteps(touch, trackpad);
  const isLeft = touch.position.x < trackpad.anchorX;
  touch.holdTime = null;
  if (stepCount === 0) return;
  trackpad.anchorX += (isLeft ? -stepCount : stepCount) * GESTURES.trackpadStep;
  trackpad.stepTime = time;
  for (let step = 0; step < stepCount; step += 1) {
    runKeyAction(
      keyboard,
      isLeft ? TRACKPAD_LEFT_ACTION : TRACKPAD_RIGHT_ACTION,
      { text: "", time, isRepeat: false },
    );
  }
};

/**
 * A finger rolls as it lifts. So after a pause, the single step of a short move
 * of `distance` pt is postponed, and dropped if the touch ends first.
 */
export const moveTrackpad = (
  keyboard: Keyboard,
  touch: Touch,
  trackpad: Trackpad,
  distance: number,
  time: number,
): void => {
  const mayBeLifting =
    countSteps(touch, trackpad) === 1 &&
    distance < GESTURES.liftDistance &&
    time - trackpad.stepTime >= GESTURES.trackpadPauseMs;
  if (mayBeLifting) touch.holdTime ??= time + GESTURES.liftTimeoutMs;
  else stepTrackpad(keyboard, touch, trackpad, time);
};
