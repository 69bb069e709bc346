import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import { GESTURES } from "@/keyboard/config/parameters/gestures";

import type { Key } from "../layout/types";
import { playHaptic } from "../feedback";
import { runKeyCommand } from "../keyCommands";
import type { KeyboardState } from "../state";
import { createPopup } from "./popup";
import type { Touch } from "./types";

const { gestureKeys } = KEYBOARD_CONFIG;

const isRepeating = ({ definition }: Key): boolean =>
  definition.behavior === "delete" || definition.behavior === "repeat";

/** Returns when a touch on `key` that starts now becomes a hold, if it can. */
export const getHoldTime = (state: KeyboardState, key: Key): number | null => {
  const { longPressMs } = state.environment.settings;
  if (isRepeating(key))
    return (
      state.environment.time + Math.max(longPressMs, GESTURES.minRepeatDelayMs)
    );
  const canHold = key.definition.behavior === "space" || key.outputs.length > 1;
  return canHold ? state.environment.time + longPressMs : null;
};

/** Schedules from the current time, so a late timer never causes a burst. */
const repeatKey = (state: KeyboardState, touch: Touch): void => {
  const { definition } = touch.key;
  const isRepeat = touch.mode.type === "repeat";
  const wordDeleteTime =
    definition.behavior === "delete"
      ? touch.startTime + GESTURES.wordDeleteDelayMs
      : Infinity;
  touch.mode = { type: "repeat" };
  if (state.environment.time >= wordDeleteTime) {
    touch.holdTime = state.environment.time + GESTURES.wordDeleteIntervalMs;
    runKeyCommand(state, gestureKeys.deleteWord, "", isRepeat);
  } else {
    touch.holdTime = Math.min(
      state.environment.time + GESTURES.repeatIntervalMs,
      wordDeleteTime,
    );
    runKeyCommand(state, definition, "", isRepeat);
  }
};

/** Starts or repeats the hold of the current touch, if it is due. */
export const advanceHold = (state: KeyboardState): void => {
  const { touch } = state;
  if (
    touch === null ||
    touch.holdTime === null ||
    state.environment.time < touch.holdTime
  )
    return;
  if (isRepeating(touch.key)) {
    repeatKey(state, touch);
    return;
  }
  touch.holdTime = null;
  state.fieldTarget.cancelDoubleSpace();
  touch.mode =
    touch.key.definition.behavior === "space"
      ? { type: "trackpad", anchorX: touch.position.x }
      : {
          type: "popup",
          popup: createPopup(state, touch.key.cell, touch.outputs.slice(1)),
        };
  playHaptic(state);
};

export const moveTrackpad = (
  state: KeyboardState,
  touch: Touch,
  anchorX: number,
): void => {
  const travel = touch.position.x - anchorX;
  const stepCount = Math.floor(
    (Math.abs(travel) + GESTURES.travelTolerance) / GESTURES.trackpadStep,
  );
  const key = travel < 0 ? gestureKeys.left : gestureKeys.right;
  for (let step = 0; step < stepCount; step += 1) runKeyCommand(state, key, "");
  touch.mode = {
    type: "trackpad",
    anchorX: anchorX + Math.sign(travel) * stepCount * GESTURES.trackpadStep,
  };
};
