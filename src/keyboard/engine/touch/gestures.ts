import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { NOTICES } from "@/keyboard/config/parameters/strings";
import type { KeyAction } from "@/schema/commands";
import type { Point } from "@/schema/geometry";
import type { SwipeDirection } from "@/schema/keyboardConfig";

import { playClick, playHaptic } from "../feedback";
import { getAxisDistance } from "../geometry";
import { createPress, type Keyboard, sendInput } from "../keyboard";
import { runKeyAction } from "../keyCommands";
import { listSpokenChoices } from "../layout/choices";
import type { Key } from "../layout/types";
import { advanceHold, getHoldDelay, revertEarlyHold } from "./holds";
import { findPopupSelection } from "./popup";
import { advanceSlide, countMarkedWords } from "./slides";
import { findKeySwipe, getPendingOutput, updateSwipe } from "./swipes";
import { moveTrackpad } from "./trackpad";
import type { Touch } from "./types";

// The gesture of one pointer on one key.

/** `outputs` are the key's under the shift state of the press. */
const runAction = (
  keyboard: Keyboard,
  key: Key,
  outputs: string[],
  { action, text }: { action: KeyAction; text: string },
  time: number,
): void =>
  runKeyAction(keyboard, action, {
    ...createPress(time, text),
    isShifted: outputs[0] !== key.outputs[0],
  });

/** Gives feedback for a press. Returns false, with a notice, if `key` is disabled. */
const pressKey = (
  { environment, output, fieldTarget }: Keyboard,
  { definition, restriction }: Key,
): boolean => {
  output.notice = restriction === null ? null : NOTICES[restriction];
  if (restriction !== null) return false;
  if (definition.behavior !== "space") fieldTarget.cancelDoubleSpace();
  if (definition.action.command.type !== "none") {
    playHaptic(environment, output);
    playClick(environment, output, definition.sound);
  }
  return true;
};

/** Returns null if the press needs no tracking: `key` is disabled, or a modifier. */
export const startTouch = (
  keyboard: Keyboard,
  key: Key,
  pointerId: number,
  point: Point,
  time: number,
): Touch | null => {
  if (!pressKey(keyboard, key)) return null;
  const { command } = key.definition.action;
  if (command.type === "modifier") {
    keyboard.modifiers.pressModifier(command.modifier, pointerId);
    return null;
  }
  const holdDelay = getHoldDelay(keyboard.environment.settings, key);
  return {
    pointerId,
    key,
    outputs: keyboard.modifiers.getOutputs(key),
    sideOutputs: keyboard.modifiers.getSideOutputs(key),
    start: point,
    startTime: time,
    position: point,
    restPosition: point,
    restTime: time,
    hasLeftStart: false,
    mode: { type: "tap" },
    holdTime: holdDelay === null ? null : time + holdDelay,
    holdStartTime: null,
  };
};

export const moveTouch = (
  keyboard: Keyboard,
  touch: Touch,
  point: Point,
  time: number,
): void => {
  revertEarlyHold(keyboard.output, touch, time);
  advanceHold(keyboard, touch, time);
  const distance = getAxisDistance(touch.position, point);
  touch.position = point;
  if (getAxisDistance(touch.restPosition, point) >= GESTURES.touchSlop) {
    touch.restPosition = point;
    touch.restTime = time;
  }
  updateSwipe(keyboard.environment.settings, touch, time);
  advanceSlide(keyboard, touch, time);
  const { mode } = touch;
  if (mode.type === "trackpad")
    moveTrackpad(keyboard, touch, mode.trackpad, distance, time);
  else if (mode.type === "popup")
    mode.popup.selectedIndex = findPopupSelection(mode.popup, touch);
};

const commitSwipe = (
  keyboard: Keyboard,
  touch: Touch,
  direction: SwipeDirection,
  time: number,
): void => {
  const { key, outputs } = touch;
  const { action, behavior } = key.definition;
  const isQuickSpace =
    behavior === "space" &&
    direction === "down" &&
    time - touch.startTime < GESTURES.minSlideMs;
  const swipe = findKeySwipe(key, direction);
  if (behavior === "character" || isQuickSpace) {
    runAction(
      keyboard,
      key,
      outputs,
      { action, text: getPendingOutput(touch) },
      time,
    );
  } else if (behavior === "grid") {
    keyboard.panels.turnPage(
      direction === "left" || direction === "up" ? 1 : -1,
    );
  } else if (swipe !== undefined) {
    keyboard.fieldTarget.cancelDoubleSpace();
    runKeyAction(keyboard, swipe.action, createPress(time));
  }
};

/** Runs what releasing `touch` does. */
export const commitTouch = (
  keyboard: Keyboard,
  touch: Touch,
  time: number,
): void => {
  const { mode, key, outputs } = touch;
  if (mode.type === "tap") {
    runAction(
      keyboard,
      key,
      outputs,
      { action: key.definition.action, text: outputs[0] },
      time,
    );
  } else if (mode.type === "swipe") {
    commitSwipe(keyboard, touch, mode.direction, time);
  } else if (mode.type === "popup" && mode.popup.selectedIndex !== null) {
    runAction(
      keyboard,
      key,
      outputs,
      mode.popup.choices[mode.popup.selectedIndex],
      time,
    );
  } else if (mode.type === "markWords" && countMarkedWords(touch) > 0) {
    sendInput(
      keyboard,
      keyboard.panels.getInputTarget(),
      { type: "deleteWords", count: countMarkedWords(touch) },
      null,
      createPress(time),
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
  const outputs = keyboard.modifiers.getOutputs(key);
  const choice =
    actionIndex === null
      ? { action: key.definition.action, text: outputs[0] }
      : listSpokenChoices(key, outputs)[actionIndex];
  if (choice !== undefined) runAction(keyboard, key, outputs, choice, time);
};
