import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { NOTICES } from "@/keyboard/config/parameters/strings";

import { getLayout } from "../layout/layout";
import { turnPage } from "../layout/panels";
import type { Key } from "../layout/types";
import { playClick, playHaptic } from "../feedback";
import type { Point } from "@/schema/geometry";
import { runKeyCommand } from "../keyCommands";
import type { KeyboardState } from "../state";
import { advanceHold, getHoldTime, moveTrackpad } from "./holds";
import { cycleShift, getActiveOutputs, releaseShift } from "./modifiers";
import { findPopupSelection } from "./popup";
import { detectSwipe, getPendingOutput, getTravelDirection } from "./swipes";
import type { SwipeDirection, Touch } from "./types";

/** Gives feedback for a press. Returns false, with a notice, if `key` is disabled. */
const pressKey = (state: KeyboardState, key: Key): boolean => {
  state.output.notice =
    key.restriction === null ? null : NOTICES[key.restriction];
  if (key.restriction !== null) return false;
  if (key.definition.behavior !== "space")
    state.fieldTarget.cancelDoubleSpace();
  if (key.definition.command !== "none") {
    playHaptic(state);
    playClick(state, key.definition.sound);
  }
  return true;
};

const commitSwipe = (
  state: KeyboardState,
  touch: Touch,
  direction: SwipeDirection,
): void => {
  const { definition } = touch.key;
  if (definition.behavior === "character") {
    runKeyCommand(state, definition, getPendingOutput(touch));
  } else if (definition.behavior === "grid") {
    turnPage(state, direction === "left" || direction === "up" ? 1 : -1);
  } else if (definition.swipe !== null) {
    runKeyCommand(state, definition.swipe, "");
  }
};

/** Ends the current touch, if any, as if its pointer were released. */
const commitTouch = (state: KeyboardState): void => {
  advanceHold(state);
  const { touch } = state;
  if (touch === null) return;
  state.touch = null;
  const { mode, key } = touch;
  if (mode.type === "tap") {
    runKeyCommand(state, key.definition, getPendingOutput(touch));
  } else if (mode.type === "swipe") {
    commitSwipe(state, touch, mode.direction);
  } else if (mode.type === "popup" && mode.popup.selectedIndex !== null) {
    runKeyCommand(
      state,
      key.definition,
      mode.popup.characters[mode.popup.selectedIndex],
    );
  }
};

export const handleTouchCancel = (
  state: KeyboardState,
  pointerId: number,
): void => {
  if (state.modifiers.shiftPointerId === pointerId)
    releaseShift(state.modifiers);
  if (state.touch?.pointerId === pointerId) state.touch = null;
};

export const cancelAllTouches = (state: KeyboardState): void => {
  releaseShift(state.modifiers);
  state.touch = null;
};

export const handleTouchDown = (
  state: KeyboardState,
  pointerId: number,
  point: Point,
): void => {
  commitTouch(state);
  // A reused id means that the shell lost the end of the earlier touch.
  handleTouchCancel(state, pointerId);
  const key = state.tapResolver.resolveTap(getLayout(state), {
    point,
    time: state.environment.time,
    textBeforeCursor: state.fieldTarget.getTextBeforeCursor(),
    isChord: state.modifiers.ctrl || state.modifiers.alt,
  });
  if (!pressKey(state, key)) return;
  if (key.definition.behavior === "shift") {
    cycleShift(state.modifiers);
    state.modifiers.shiftPointerId = pointerId;
    return;
  }
  state.touch = {
    pointerId,
    key,
    outputs: getActiveOutputs(state.modifiers, key),
    start: point,
    startTime: state.environment.time,
    position: point,
    mode: { type: "tap" },
    holdTime: getHoldTime(state, key),
  };
};

export const handleTouchMove = (
  state: KeyboardState,
  pointerId: number,
  point: Point,
): void => {
  const { touch } = state;
  if (touch?.pointerId !== pointerId) return;
  advanceHold(state);
  touch.position = point;
  const { mode } = touch;
  if (mode.type === "trackpad") {
    moveTrackpad(state, touch, mode.anchorX);
  } else if (touch.key.definition.behavior === "space") {
    if (getTravelDirection(touch, GESTURES.dismissDistance) !== "up") return;
    state.touch = null;
    commitSwipe(state, touch, "up");
  } else if (mode.type === "tap" || mode.type === "popup") {
    const direction = detectSwipe(touch, state.environment.time);
    if (direction !== null) {
      touch.mode = { type: "swipe", direction };
      touch.holdTime = null;
    } else if (mode.type === "popup") {
      mode.popup.selectedIndex = findPopupSelection(mode.popup, touch);
    }
  }
};

export const handleTouchUp = (
  state: KeyboardState,
  pointerId: number,
  point: Point,
): void => {
  handleTouchMove(state, pointerId, point);
  if (state.touch?.pointerId === pointerId) commitTouch(state);
  if (state.modifiers.shiftPointerId === pointerId)
    releaseShift(state.modifiers);
};

/** Presses a key for a screen reader, bypassing tap resolution and gestures. */
export const activateKey = (
  state: KeyboardState,
  keyId: string,
  actionIndex: number | null,
): void => {
  commitTouch(state);
  const key = getLayout(state).keys.find(({ id }) => id === keyId);
  if (key === undefined || !pressKey(state, key)) return;
  const { definition } = key;
  if (actionIndex !== null && definition.swipe !== null) {
    runKeyCommand(state, definition.swipe, "");
    return;
  }
  const outputs = getActiveOutputs(state.modifiers, key);
  const outputIndex = actionIndex === null ? 0 : actionIndex + 1;
  if (outputIndex >= 0 && outputIndex < outputs.length) {
    runKeyCommand(state, definition, outputs[outputIndex]);
  }
};
