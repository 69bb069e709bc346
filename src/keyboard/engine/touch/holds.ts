import {
  GESTURES,
  HELD_DELETE_ACTION,
} from "@/keyboard/config/parameters/gestures";
import type { Settings } from "@/schema/settings";

import { playHaptic } from "../feedback";
import { type Keyboard, runKeyAction } from "../keyCommands";
import type { Key } from "../layout/types";
import { getSpokenName } from "../layout/variants";
import { createPopup } from "./popup";
import { stepTrackpad } from "./trackpad";
import type { Touch } from "./types";

/** Returns how long a touch on `key` takes to become a hold, if it can. */
export const getHoldDelay = (
  { longPressMs }: Settings,
  key: Key,
): number | null => {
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
    text: "",
    time,
    isRepeat,
  });
};

const startHold = (
  { environment, output, panels, inputTarget }: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { key } = touch;
  const layout = panels.getLayout();
  if (key.definition.behavior === "space") {
    touch.mode = {
      type: "trackpad",
      trackpad: { anchorX: touch.position.x, stepTime: time },
    };
    inputTarget.cancelDoubleSpace();
  } else if (key.definition.behavior === "button") {
    touch.mode = { type: "name" };
    output.notice = getSpokenName(
      environment.settings,
      layout,
      layout.flags,
      key,
      touch.outputs,
    );
  } else {
    touch.mode = {
      type: "popup",
      popup: createPopup(
        environment,
        layout.height,
        key.cell,
        touch.outputs.slice(1),
      ),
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
  if (behavior === "delete" || behavior === "repeat")
    repeatKey(keyboard, touch, holdTime, time);
  else if (mode.type === "trackpad")
    stepTrackpad(keyboard, touch, mode.trackpad, time);
  else startHold(keyboard, touch, time);
};

/** Reverts a hold that a timer started ahead of a touch event stamped `time`. */
export const revertEarlyHold = (
  { environment, output }: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { type } = touch.mode;
  if (type !== "popup" && type !== "trackpad" && type !== "name") return;
  const holdTime =
    touch.startTime + (getHoldDelay(environment.settings, touch.key) ?? 0);
  if (time >= holdTime) return;
  if (type === "name") output.notice = null;
  touch.mode = { type: "tap" };
  touch.holdTime = holdTime;
};
