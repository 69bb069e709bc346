import {
  GESTURES,
  TRACKPAD_LEFT_ACTION,
  TRACKPAD_RIGHT_ACTION,
} from "@/keyboard/config/parameters/gestures";

import { createPress, type Keyboard } from "../keyboard";
import { runKeyAction } from "../keyCommands";
import type { Touch, Trackpad } from "./types";

const countSteps = (touch: Touch, { anchorX, stepWidth }: Trackpad): number =>
  Math.floor(
    (Math.abs(touch.position.x - anchorX) + GESTURES.travelTolerance) /
      stepWidth,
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
  trackpad.anchorX += (isLeft ? -stepCount : stepCount) * trackpad.stepWidth;
  trackpad.stepTime = time;
  for (let step = 0; step < stepCount; step += 1) {
    runKeyAction(
      keyboard,
      isLeft ? TRACKPAD_LEFT_ACTION : TRACKPAD_RIGHT_ACTION,
      createPress(time),
    );
  }
};

/** The cursor has made `stepCount` steps, negative to the left, when the pointer is at `x`. */
export const startTrackpad = (
  keyboard: Keyboard,
  touch: Touch,
  x: number,
  stepCount: number,
  time: number,
): void => {
  const stepWidth =
    (GESTURES.trackpadStep * 100) /
    keyboard.environment.settings.trackpadSpeedPct;
  const trackpad = {
    anchorX: x - stepCount * stepWidth,
    stepWidth,
    stepTime: time,
  };
  touch.mode = { type: "trackpad", trackpad };
  keyboard.fieldTarget.cancelDoubleSpace();
  stepTrackpad(keyboard, touch, trackpad, time);
};

/**
 * A finger rolls as it lifts. So after a pause, the steps of a short move
 * of `distance` pt are postponed, and dropped if the touch ends first.
 */
export const moveTrackpad = (
  keyboard: Keyboard,
  touch: Touch,
  trackpad: Trackpad,
  distance: number,
  time: number,
): void => {
  const mayBeLifting =
    countSteps(touch, trackpad) > 0 &&
    distance < GESTURES.liftDistance &&
    time - trackpad.stepTime >= GESTURES.trackpadPauseMs;
  if (mayBeLifting) touch.holdTime ??= time + GESTURES.liftTimeoutMs;
  else stepTrackpad(keyboard, touch, trackpad, time);
};
