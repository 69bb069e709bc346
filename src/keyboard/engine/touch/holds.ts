import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import type { Key } from "../board/types";
import { playHaptic } from "../feedback";
import { runKeyCommand } from "../keyCommands";
import type { KeyboardState } from "../state";
import { createPopup } from "./popup";
import type { Touch } from "./types";

const { gestures, gestureKeys } = BLUEPRINT;

const isRepeating = ({ definition }: Key): boolean =>
  definition.behavior === "delete" || definition.behavior === "repeat";

/** Returns when a touch on `key` that starts now becomes a hold, if it can. */
export const getHoldTime = (state: KeyboardState, key: Key): number | null => {
  const { longPressMs } = state.records.settings;
  if (isRepeating(key))
    return state.time + Math.max(longPressMs, gestures.minRepeatDelayMs);
  const canHold = key.definition.behavior === "space" || key.outputs.length > 1;
  return canHold ? state.time + longPressMs : null;
};

/** Schedules from the current time, so a late timer never causes a burst. */
const repeatKey = (state: KeyboardState, touch: Touch): void => {
  const { definition } = touch.key;
  const isRepeat = touch.mode.type === "repeat";
  const wordDeleteTime =
    definition.behavior === "delete"
      ? touch.startTime + gestures.wordDeleteDelayMs
      : Infinity;
  touch.mode = { type: "repeat" };
  if (state.time >= wordDeleteTime) {
    touch.holdTime = state.time + gestures.wordDeleteIntervalMs;
    runKeyCommand(state, gestureKeys.deleteWord, "", isRepeat);
  } else {
    touch.holdTime = Math.min(
      state.time + gestures.repeatIntervalMs,
      wordDeleteTime,
    );
    runKeyCommand(state, definition, "", isRepeat);
  }
};

/** Starts or repeats the hold of the current touch, if it is due. */
export const advanceHold = (state: KeyboardState): void => {
  const { touch } = state;
  if (touch === null || touch.holdTime === null || state.time < touch.holdTime)
    return;
  if (isRepeating(touch.key)) {
    repeatKey(state, touch);
    return;
  }
  touch.holdTime = null;
  state.memory.lastSpaceTime = null;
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
    (Math.abs(travel) + gestures.travelTolerance) / gestures.trackpadStep,
  );
  const key = travel < 0 ? gestureKeys.left : gestureKeys.right;
  for (let step = 0; step < stepCount; step += 1) runKeyCommand(state, key, "");
  touch.mode = {
    type: "trackpad",
    anchorX: anchorX + Math.sign(travel) * stepCount * gestures.trackpadStep,
  };
};
