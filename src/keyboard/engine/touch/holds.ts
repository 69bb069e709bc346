import {
  GESTURES,
  HELD_DELETE_ACTION,
} from "@/keyboard/config/parameters/gestures";
import type { Settings } from "@/schema/settings";

import { playHaptic } from "../feedback";
import { createPress, type Keyboard } from "../keyboard";
import { runKeyAction } from "../keyCommands";
import type { Key } from "../layout/types";
import { getSpokenName } from "../layout/variants";
import type { Output } from "../output";
import { createPopup } from "./popup";
import { startTrackpad, stepTrackpad } from "./trackpad";
import type { Touch } from "./types";

/** Returns how long a touch on `key` takes to become a hold, if it can. */
export const getHoldDelay = (
  { longPressMs }: Settings,
  key: Key,
): number | null => {
  if (key.definition.menu.length > 0) return longPressMs;
  switch (key.definition.behavior) {
    case "delete":
    case "repeat":
      return Math.max(longPressMs, GESTURES.minRepeatDelayMs);
    case "button":
      return Math.max(longPressMs, GESTURES.minNameDelayMs);
    case "space":
      return longPressMs;
    default:
      return key.outputs.length > 1 ? longPressMs : null;
  }
};

/**
 * Schedules from `time`, so a late timer causes no burst. The first repetition
 * is always the tap's own action, because the touch may have ended already.
 */
const repeatKey = (
  keyboard: Keyboard,
  touch: Touch,
  dueTime: number,
  time: number,
): void => {
  const { mode } = touch;
  const { action, behavior } = touch.key.definition;
  const wordDelayMs =
    behavior === "delete" ? GESTURES.wordDeleteDelayMs : Infinity;
  const isRepeat = mode.type === "repeat";
  const wordTime = isRepeat
    ? mode.wordTime
    : touch.startTime + wordDelayMs + (time - dueTime);
  const takesWord = time >= wordTime;
  touch.mode = { type: "repeat", wordTime };
  touch.holdTime = takesWord
    ? time + GESTURES.wordDeleteIntervalMs
    : Math.min(time + GESTURES.repeatIntervalMs, wordTime);
  runKeyAction(keyboard, takesWord ? HELD_DELETE_ACTION : action, {
    ...createPress(time),
    isRepeat,
  });
};

const startHold = (keyboard: Keyboard, touch: Touch, time: number): void => {
  const { environment, output, panels } = keyboard;
  const { behavior, menu } = touch.key.definition;
  const layout = panels.getLayout();
  if (behavior === "space") {
    startTrackpad(keyboard, touch, touch.position.x, 0, time);
  } else if (behavior === "button" && menu.length === 0) {
    touch.mode = { type: "name" };
    output.notice = getSpokenName(
      layout,
      layout.flags,
      touch.key,
      touch.outputs,
    );
  } else {
    touch.mode = {
      type: "popup",
      popup: createPopup(environment, layout.height, touch),
    };
  }
  playHaptic(environment, output);
};

/** Starts or continues the hold of `touch`, if that is due at `time`. */
export const advanceHold = (
  keyboard: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { holdTime, mode } = touch;
  if (holdTime === null || time < holdTime) return;
  touch.holdTime = null;
  const { behavior } = touch.key.definition;
  if (behavior === "delete" || behavior === "repeat") {
    // A slow slide from Delete must not delete before it has marked a word.
    const isSliding =
      behavior === "delete" &&
      touch.start.x - touch.position.x >= GESTURES.deleteSlop;
    if (mode.type === "repeat" || !isSliding)
      repeatKey(keyboard, touch, holdTime, time);
  } else if (mode.type === "trackpad") {
    stepTrackpad(keyboard, touch, mode.trackpad, time);
  } else {
    touch.holdStartTime = holdTime;
    startHold(keyboard, touch, time);
  }
};

/** Reverts a hold that a timer started ahead of a touch event stamped `time`. */
export const revertEarlyHold = (
  output: Output,
  touch: Touch,
  time: number,
): void => {
  const { holdStartTime, mode } = touch;
  if (holdStartTime === null || time >= holdStartTime) return;
  if (mode.type === "name") output.notice = null;
  touch.mode = { type: "tap" };
  touch.holdTime = holdStartTime;
  touch.holdStartTime = null;
};
