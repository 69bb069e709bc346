import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { Settings } from "@/schema/settings";

import { playHaptic } from "../feedback";
import type { Keyboard } from "../keyboard";
import { getTravelDirection, hasTravelled } from "./swipes";
import { startTrackpad } from "./trackpad";
import type { Touch } from "./types";

// A sideways slide moves the cursor on the spacebar, and marks words on Delete.

/** Returns when `touch` becomes a slide, or null if it has not gone far enough. */
export const getSlideTime = (
  settings: Settings,
  touch: Touch,
): number | null => {
  if (touch.mode.type !== "tap" || !hasTravelled(touch, GESTURES.slideDistance))
    return null;
  const { behavior } = touch.key.definition;
  const direction = getTravelDirection(touch);
  const movesCursor =
    behavior === "space" &&
    settings.spaceSlide &&
    (direction === "left" || direction === "right");
  const marksWords = behavior === "delete" && direction === "left";
  return movesCursor || marksWords
    ? touch.startTime + GESTURES.minSlideMs
    : null;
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
  if (time < (getSlideTime(environment.settings, touch) ?? Infinity)) return;
  touch.holdTime = null;
  playHaptic(environment, output);
  if (touch.key.definition.behavior === "delete") {
    touch.mode = { type: "markWords" };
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
