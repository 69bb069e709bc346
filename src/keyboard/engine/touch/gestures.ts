import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { NOTICES } from "@/keyboard/config/parameters/strings";
import type { KeyAction } from "@/schema/commands";
import type { Point } from "@/schema/geometry";

import { playClick, playHaptic } from "../feedback";
import { getAxisDistance } from "../geometry";
import { type Keyboard, runKeyAction } from "../keyCommands";
import type { Key } from "../layout/types";
import { advanceHold, getHoldDelay, revertEarlyHold } from "./holds";
import { findPopupSelection } from "./popup";
import { findKeySwipe, getPendingOutput, updateSwipe } from "./swipes";
import { moveTrackpad } from "./trackpad";
import type { Touch } from "./types";

// The gesture of one pointer on one key.

const runAction = (
  keyboard: Keyboard,
  action: KeyAction,
  text: string,
  time: number,
): void => runKeyAction(keyboard, action, { text, time, isRepeat: false });

/** Gives feedback for a press. Returns false, with a notice, if `key` is disabled. */
const pressKey = (
  { environment, output, inputTarget }: Keyboard,
  { definition, restriction }: Key,
): boolean => {
  output.notice = restriction === null ? null : NOTICES[restriction];
  if (restriction !== null) return false;
  if (definition.behavior !== "space") inputTarget.cancelDoubleSpace();
  if (definition.action.command.type !== "none") {
    playHaptic(environment, output);
    playClick(environment, output, definition.sound);
  }
  return true;
};

/** Returns null if the press needs no tracking: `key` is disabled, or is Shift. */
export const startTouch = (
  keyboard: Keyboard,
  key: Key,
  pointerId: number,
  point: Point,
  time: number,
): Touch | null => {
  if (!pressKey(keyboard, key)) return null;
  if (key.definition.behavior === "shift") {
    keyboard.modifiers.pressShift(pointerId);
    return null;
  }
  const holdDelay = getHoldDelay(keyboard.environment.settings, key);
  return {
    pointerId,
    key,
    outputs: keyboard.modifiers.getOutputs(key),
    start: point,
    startTime: time,
    position: point,
    restPosition: point,
    restTime: time,
    hasLeftStart: false,
    mode: { type: "tap" },
    holdTime: holdDelay === null ? null : time + holdDelay,
  };
};

export const moveTouch = (
  keyboard: Keyboard,
  touch: Touch,
  point: Point,
  time: number,
): void => {
  revertEarlyHold(keyboard, touch, time);
  advanceHold(keyboard, touch, time);
  const distance = getAxisDistance(touch.position, point);
  touch.position = point;
  if (getAxisDistance(touch.restPosition, point) >= GESTURES.touchSlop) {
    touch.restPosition = point;
    touch.restTime = time;
  }
  updateSwipe(touch, time);
  const { mode } = touch;
  if (mode.type === "trackpad")
    moveTrackpad(keyboard, touch, mode.trackpad, distance, time);
  else if (mode.type === "popup")
    mode.popup.selectedIndex = findPopupSelection(mode.popup, touch);
};

/** Runs what releasing `touch` does. */
export const commitTouch = (
  keyboard: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { mode, key } = touch;
  const { action, behavior } = key.definition;
  if (
    mode.type === "tap" ||
    (mode.type === "swipe" && behavior === "character")
  ) {
    runAction(keyboard, action, getPendingOutput(touch), time);
  } else if (mode.type === "swipe" && behavior === "grid") {
    keyboard.panels.turnPage(
      mode.direction === "left" || mode.direction === "up" ? 1 : -1,
    );
  } else if (mode.type === "swipe") {
    const swipe = findKeySwipe(key, mode.direction);
    if (swipe !== undefined) runAction(keyboard, swipe.action, "", time);
  } else if (mode.type === "popup" && mode.popup.selectedIndex !== null) {
    runAction(
      keyboard,
      action,
      mode.popup.characters[mode.popup.selectedIndex],
      time,
    );
  }
};

/** Presses a key for a screen reader. `actionIndex` indexes `KeyDrawing.actions`. */
export const activateKey = (
  keyboard: Keyboard,
  key: Key,
  actionIndex: number | null,
  time: number,
): void => {
  if (!pressKey(keyboard, key)) return;
  const { action, swipes } = key.definition;
  const [output, ...alternates] = keyboard.modifiers.getOutputs(key);
  if (actionIndex === null) return runAction(keyboard, action, output, time);
  const swipe = swipes[actionIndex];
  const alternate = alternates[actionIndex - swipes.length];
  if (swipe !== undefined) runAction(keyboard, swipe.action, "", time);
  else if (alternate !== undefined)
    runAction(keyboard, action, alternate, time);
};
