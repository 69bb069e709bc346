import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { Settings } from "@/schema/settings";

import { playHaptic } from "../feedback";
import type { Keyboard } from "../keyboard";
import { getTravelDirection, hasTravelled } from "./swipes";
import { startTrackpad } from "./trackpad";
import type { Touch } from "./types";

// A sideways slide moves the cursor on the spacebar, and marks words on Delete.

const hasSlidFarEnough = (settings: Settings, touch: Touch): boolean => {
  if (touch.mode.type !== "tap" || !hasTravelled(touch, GESTURES.slideDistance))
    return false;
  const { behavior } = touch.key.definition;
  const direction = getTravelDirection(touch);
  const movesCursor =
    behavior === "space" &&
    settings.spaceSlide &&
    (direction === "left" || direction === "right");
  const marksWords = behavior === "delete" && direction === "left";
  return movesCursor || marksWords;
};

export const countMarkedWords = ({ start, position }: Touch): number =>
  Math.max(
    0,
    Math.floor(
      (start.x - position.x + GESTURES.travelTolerance) /
        GESTURES.slideDistance,
    ),
  );

/** Starts the slide of `touch`, if that is due at `time`. */
export const advanceSlide = (
  keyboard: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { environment, output } = keyboard;
  const slideTime = touch.startTime + GESTURES.minSlideMs;
  if (!hasSlidFarEnough(environment.settings, touch)) return;
  if (time < slideTime) {
    // A timer may mark words, since a late release reverts that. It cannot
    // revert a cursor move.
    if (touch.key.definition.behavior === "delete") touch.holdTime = slideTime;
    return;
  }
  touch.holdTime = null;
  playHaptic(environment, output);
  if (touch.key.definition.behavior === "delete") {
    touch.mode = { type: "markWords" };
    touch.holdStartTime = slideTime;
    return;
  }
  // The first step is at the slide distance.
  const deadZone =
    Math.sign(touch.position.x - touch.start.x) * GESTURES.slideDistance;
  startTrackpad(
    keyboard,
    touch,
    touch.start.x + deadZone,
    Math.sign(deadZone),
    time,
  );
};
